import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  failedTitle: {
    id: 'qrScanner.failedTitle',
    defaultMessage: 'The camera didn’t start',
  },
  failedDescription: {
    id: 'qrScanner.failedDescription',
    defaultMessage: 'Close any other app that uses the camera, then try again.',
  },
} satisfies MessageTable;
