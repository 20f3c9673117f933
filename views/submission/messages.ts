import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'submission.title', defaultMessage: 'Submission'},
  description: {
    id: 'submission.description',
    defaultMessage:
      'Enter the open call’s rules. You get a JPEG of each work and an image list.',
  },
  longEdge: {id: 'submission.longEdge', defaultMessage: 'Long edge (px)'},
  longEdgeError: {
    id: 'submission.longEdgeError',
    defaultMessage: 'Enter a whole number from {min} to {max}.',
  },
  sizeCap: {id: 'submission.sizeCap', defaultMessage: 'Size limit (MB)'},
  sizeCapError: {
    id: 'submission.sizeCapError',
    defaultMessage: 'Enter a number from {min, number} to {max, number}.',
  },
  namePattern: {id: 'submission.namePattern', defaultMessage: 'File names'},
  namePatternHint: {
    id: 'submission.namePatternHint',
    defaultMessage: 'First file: {fileName}',
  },
  namePatternError: {
    id: 'submission.namePatternError',
    defaultMessage: 'Build the name from your own text and the parts below.',
  },
  invalidRules: {
    id: 'submission.invalidRules',
    defaultMessage: 'One of the rules at the top needs correcting.',
  },
  addToken: {
    id: 'submission.addToken',
    defaultMessage: 'Add to file names: {token}',
  },
  padding: {id: 'submission.padding', defaultMessage: 'Pad to a square'},
  asciiOnly: {id: 'submission.asciiOnly', defaultMessage: 'Plain letters only'},
  asciiOnlyDescription: {
    id: 'submission.asciiOnlyDescription',
    defaultMessage: 'ASCII file names: Zoë becomes Zoe',
  },
  anonymous: {id: 'submission.anonymous', defaultMessage: 'Anonymous'},
  anonymousDescription: {
    id: 'submission.anonymousDescription',
    defaultMessage: 'No artist in names, list or metadata',
  },
  anonymousFootnote: {
    id: 'submission.anonymousFootnote',
    defaultMessage: 'A signature on the work itself stays visible.',
  },
  order: {id: 'submission.order', defaultMessage: 'Order'},
  orderDescription: {
    id: 'submission.orderDescription',
    defaultMessage: 'Drag a work to change its number',
  },
  pixelSize: {
    id: 'submission.pixelSize',
    defaultMessage: '{width, number} × {height, number} px',
  },
  undersizedTitle: {
    id: 'submission.undersizedTitle',
    defaultMessage:
      '{count, plural, one {# image is} other {# images are}} under {longEdgePx, number} px',
  },
  undersizedDescription: {
    id: 'submission.undersizedDescription',
    defaultMessage:
      'Recto never enlarges. For more pixels, fill the frame with the work.',
  },
  missingArtistTitle: {
    id: 'submission.missingArtistTitle',
    defaultMessage:
      '{count, plural, one {# work has} other {# works have}} no artist',
  },
  missingArtistDescription: {
    id: 'submission.missingArtistDescription',
    defaultMessage: 'File names and the image list need it.',
  },
  missingCaptionTitle: {
    id: 'submission.missingCaptionTitle',
    defaultMessage:
      '{count, plural, one {# work lacks} other {# works lack}} details',
  },
  missingCaptionDescription: {
    id: 'submission.missingCaptionDescription',
    defaultMessage: 'A jury expects a title, year, medium and size.',
  },
  fillIn: {id: 'submission.fillIn', defaultMessage: 'Fill in'},
  share: {
    id: 'submission.share',
    defaultMessage: 'Share files',
  },
} satisfies MessageTable;

export const tokenMessages = {
  number: {id: 'submission.token.number', defaultMessage: 'Number'},
  last: {id: 'submission.token.last', defaultMessage: 'Last name'},
  first: {id: 'submission.token.first', defaultMessage: 'First name'},
  title: {id: 'submission.token.title', defaultMessage: 'Title'},
  year: {id: 'submission.token.year', defaultMessage: 'Year'},
  medium: {id: 'submission.token.medium', defaultMessage: 'Medium'},
} satisfies MessageTable;

export const paddingMessages = {
  none: {id: 'submission.padding.none', defaultMessage: 'Off'},
  black: {id: 'submission.padding.black', defaultMessage: 'Black'},
  white: {id: 'submission.padding.white', defaultMessage: 'White'},
} satisfies MessageTable;
