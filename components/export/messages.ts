import type {MessageTable} from '../../i18n/MessageTable';

export const exportMessages = {
  preparing: {
    id: 'shareExport.preparing',
    defaultMessage: 'Preparing your export',
  },
  failed: {
    id: 'shareExport.failed',
    defaultMessage:
      'The export didn’t finish. Your library is unchanged, so try again.',
  },
  missingImage: {
    id: 'shareExport.missingImage',
    defaultMessage:
      'The image of “{title}” hasn’t synced to this phone yet. Try again when sync has finished.',
  },
  sizeCapExceeded: {
    id: 'shareExport.sizeCapExceeded',
    defaultMessage:
      '“{title}” needs at least {sizeMb, number}\u00A0MB. Raise the limit or lower the long edge.',
  },
  emptyTitle: {
    id: 'shareExport.emptyTitle',
    defaultMessage: 'Nothing to export',
  },
  emptyDescription: {
    id: 'shareExport.emptyDescription',
    defaultMessage: 'What you chose was deleted, here or on another device.',
  },
} satisfies MessageTable;
