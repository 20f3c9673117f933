import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {
    id: 'export.title',
    defaultMessage: '{count, plural, one {Export} other {Export # works}}',
  },
  format: {id: 'export.format', defaultMessage: 'Format'},
  png: {id: 'export.png', defaultMessage: 'PNG for your archive'},
  pngDescription: {
    id: 'export.pngDescription',
    defaultMessage: 'Lossless, the largest file',
  },
  jpeg: {id: 'export.jpeg', defaultMessage: 'JPEG for sharing'},
  jpegDescription: {
    id: 'export.jpegDescription',
    defaultMessage: 'Smaller, for email and the web',
  },
  submission: {id: 'export.submission', defaultMessage: 'For a submission'},
  submissionDescription: {
    id: 'export.submissionDescription',
    defaultMessage: 'Fits an open call’s size and naming rules',
  },
  longEdge: {id: 'export.longEdge', defaultMessage: 'Long edge'},
  original: {id: 'export.original', defaultMessage: 'Original'},
  pixels: {id: 'export.pixels', defaultMessage: '{longEdgePx} px'},
  printSize: {
    id: 'export.printSize',
    defaultMessage:
      '{width, number} × {height, number} px · prints up to {printWidth, number, ::@@} {unit} wide at {ppi} ppi',
  },
  originalSizes: {
    id: 'export.originalSizes',
    defaultMessage: 'One file per work, each at its full size',
  },
  limitedSizes: {
    id: 'export.limitedSizes',
    defaultMessage: 'One file per work · smaller images aren’t enlarged',
  },
  share: {id: 'export.share', defaultMessage: 'Share'},
} satisfies MessageTable;
