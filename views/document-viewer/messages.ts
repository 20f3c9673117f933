import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  page: {
    id: 'documentViewer.page',
    defaultMessage: 'Page {pageNumber, number} of {pageCount, number}',
  },
  failedTitle: {
    id: 'documentViewer.failedTitle',
    defaultMessage: 'This PDF didn’t open',
  },
  damaged: {
    id: 'documentViewer.damaged',
    defaultMessage:
      'The file may be damaged. Try again, or delete it and create a new one.',
  },
  printHint: {
    id: 'documentViewer.printHint',
    defaultMessage: 'Print at 100% so that the labels line up.',
  },
} satisfies MessageTable;
