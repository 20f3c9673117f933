import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'scanLabel.title', defaultMessage: 'Scan a label'},
  purpose: {
    id: 'scanLabel.purpose',
    defaultMessage: 'Recto uses the camera to read a work’s QR label.',
  },
  hint: {
    id: 'scanLabel.hint',
    defaultMessage: 'Point the camera at a work’s QR code.',
  },
  scanAgain: {id: 'scanLabel.scanAgain', defaultMessage: 'Scan another'},
  trashedTitle: {
    id: 'scanLabel.trashedTitle',
    defaultMessage: 'This work is in the trash',
  },
  trashedDescription: {
    id: 'scanLabel.trashedDescription',
    defaultMessage: 'Restore “{title}” to see it in your library again.',
  },
  restore: {id: 'scanLabel.restore', defaultMessage: 'Restore and open'},
  unknownTitle: {
    id: 'scanLabel.unknownTitle',
    defaultMessage: 'Not in this library',
  },
  unknownDescription: {
    id: 'scanLabel.unknownDescription',
    defaultMessage:
      'This label is for “{title}”. It comes from another library, or the work was deleted for good.',
  },
  foreignTitle: {
    id: 'scanLabel.foreignTitle',
    defaultMessage: 'Not a Recto label',
  },
  foreignDescription: {
    id: 'scanLabel.foreignDescription',
    defaultMessage:
      'This QR code doesn’t belong to a work. Look for the code beside the work’s title.',
  },
} satisfies MessageTable;
