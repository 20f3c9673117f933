import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  create: {id: 'newDocument.create', defaultMessage: 'Create PDF'},
  issue: {id: 'newDocument.issue', defaultMessage: 'Issue certificate'},
  chooseWork: {id: 'newDocument.chooseWork', defaultMessage: 'Choose a work'},
  chooseWorks: {id: 'newDocument.chooseWorks', defaultMessage: 'Choose works'},
  search: {
    id: 'newDocument.search',
    defaultMessage: 'Search title, medium, tag',
  },
  allWorks: {id: 'newDocument.allWorks', defaultMessage: 'All works'},
  selectAll: {id: 'newDocument.selectAll', defaultMessage: 'Select all'},
  deselectAll: {id: 'newDocument.deselectAll', defaultMessage: 'Deselect all'},
  continue: {
    id: 'newDocument.continue',
    defaultMessage:
      'Continue with {count, plural, one {# work} other {# works}}',
  },
  limit: {
    id: 'newDocument.limit',
    defaultMessage: '{kindName} · up to {max, number} works',
  },
  overLimit: {
    id: 'newDocument.overLimit',
    defaultMessage:
      'One PDF holds up to {max, number} works. Remove {count, number} to continue.',
  },
  noMatches: {
    id: 'newDocument.noMatches',
    defaultMessage: 'Try fewer words or another collection.',
  },
  showAll: {id: 'newDocument.showAll', defaultMessage: 'Show all works'},
  noWorksTitle: {
    id: 'newDocument.noWorksTitle',
    defaultMessage: 'No works yet',
  },
  noWorksDescription: {
    id: 'newDocument.noWorksDescription',
    defaultMessage:
      'Capture or import a work, then come back to create its documents.',
  },
  openLibrary: {
    id: 'newDocument.openLibrary',
    defaultMessage: 'Go to the Library',
  },
  missingWorksTitle: {
    id: 'newDocument.missingWorksTitle',
    defaultMessage: 'Nothing to print',
  },
  missingWorksDescription: {
    id: 'newDocument.missingWorksDescription',
    defaultMessage: 'The chosen work is no longer in your library.',
  },
  change: {id: 'newDocument.change', defaultMessage: 'Change'},
  changeWorks: {id: 'newDocument.changeWorks', defaultMessage: 'Change works'},
  include: {id: 'newDocument.include', defaultMessage: 'Include'},
  price: {
    id: 'newDocument.price',
    defaultMessage: '{count, plural, one {Price} other {Prices}}',
  },
  notes: {id: 'newDocument.notes', defaultMessage: 'Notes'},
  notesDescription: {
    id: 'newDocument.notesDescription',
    defaultMessage: 'Notes stay private unless you turn this on.',
  },
  artistName: {id: 'newDocument.artistName', defaultMessage: 'Artist’s name'},
  artistNameHint: {
    id: 'newDocument.artistNameHint',
    defaultMessage:
      'A certificate names its artist. This name is also saved to the work.',
  },
  certificateNote: {
    id: 'newDocument.certificateNote',
    defaultMessage:
      'The serial number and the facts on a certificate are fixed once it’s issued.',
  },
  certifiedTitle: {
    id: 'newDocument.certifiedTitle',
    defaultMessage: 'Already certified',
  },
  certifiedDescription: {
    id: 'newDocument.certifiedDescription',
    defaultMessage: '{serial}. A new certificate gets its own serial.',
  },
  open: {id: 'newDocument.open', defaultMessage: 'Open'},
  labelSheet: {id: 'newDocument.labelSheet', defaultMessage: 'Label sheet'},
  sheetName: {id: 'newDocument.sheetName', defaultMessage: 'Avery {name}'},
  sheetDescription: {
    id: 'newDocument.sheetDescription',
    defaultMessage: '{count, number} per sheet · {size}',
  },
  denseCodeTitle: {
    id: 'newDocument.denseCodeTitle',
    defaultMessage: 'A long title makes the code hard to scan',
  },
  denseCodeDescription: {
    id: 'newDocument.denseCodeDescription',
    defaultMessage: 'Avery {name} has room for a larger code.',
  },
  switchSheet: {id: 'newDocument.switchSheet', defaultMessage: 'Use {name}'},
  copyCount: {id: 'newDocument.copyCount', defaultMessage: 'Labels per work'},
  decrease: {id: 'newDocument.decrease', defaultMessage: 'Fewer labels'},
  increase: {id: 'newDocument.increase', defaultMessage: 'More labels'},
  cutLines: {id: 'newDocument.cutLines', defaultMessage: 'Cut lines'},
  cutLinesDescription: {
    id: 'newDocument.cutLinesDescription',
    defaultMessage: 'For printing on plain paper.',
  },
  startPosition: {
    id: 'newDocument.startPosition',
    defaultMessage: 'Start position',
  },
  startPositionHint: {
    id: 'newDocument.startPositionHint',
    defaultMessage: 'Using a partly used sheet? Tap its first free label.',
  },
  startAt: {
    id: 'newDocument.startAt',
    defaultMessage: 'Start at row {row, number}, column {column, number}',
  },
  labelTotal: {
    id: 'newDocument.labelTotal',
    defaultMessage:
      '{labelCount, plural, one {# label} other {# labels}} on {pageCount, plural, one {# sheet} other {# sheets}}',
  },
  defaultBookletTitle: {
    id: 'newDocument.defaultBookletTitle',
    defaultMessage: 'Selected Works',
  },
  bookletTitle: {id: 'newDocument.bookletTitle', defaultMessage: 'Title'},
  contact: {id: 'newDocument.contact', defaultMessage: 'Contact (optional)'},
  contactHint: {
    id: 'newDocument.contactHint',
    defaultMessage: 'Website or email, for the cover',
  },
  statement: {
    id: 'newDocument.statement',
    defaultMessage: 'Statement (optional)',
  },
  otherWorks: {
    id: 'newDocument.otherWorks',
    defaultMessage:
      'and {count, plural, one {# other work} other {# other works}}',
  },
  invalidFields: {
    id: 'newDocument.invalidFields',
    defaultMessage: 'Check the marked field under “Cover and text”.',
  },
  orderTab: {id: 'newDocument.orderTab', defaultMessage: 'Page order'},
  textTab: {id: 'newDocument.textTab', defaultMessage: 'Cover and text'},
  pageOrderHint: {
    id: 'newDocument.pageOrderHint',
    defaultMessage: 'Drag to reorder. The first is the cover.',
  },
} satisfies MessageTable;
