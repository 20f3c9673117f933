import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'archive.title', defaultMessage: 'Library ZIP'},
  packing: {
    id: 'archive.packing',
    defaultMessage:
      'Packing {workNumber, number} of {totalCount, plural, one {# work} other {# works}}',
  },
  preparing: {id: 'archive.preparing', defaultMessage: 'Preparing…'},
  finishing: {id: 'archive.finishing', defaultMessage: 'Writing the ZIP…'},
  cancelled: {id: 'archive.cancelled', defaultMessage: 'Library ZIP canceled'},
  exportFailed: {
    id: 'archive.exportFailed',
    defaultMessage: 'The ZIP couldn’t be created. Try again.',
  },
  insufficientSpace: {
    id: 'archive.insufficientSpace',
    defaultMessage:
      'There isn’t enough free storage. Free up {size} more, then try again.',
  },
  missingOriginal: {
    id: 'archive.missingOriginal',
    defaultMessage:
      'An original photo of “{title}” isn’t on this phone. Connect with cloud sync on, or delete that photo, then try again.',
  },
  damaged: {
    id: 'archive.damaged',
    defaultMessage:
      'The file is damaged or incomplete, or isn’t a ZIP. Copy or download it again.',
  },
  foreign: {
    id: 'archive.foreign',
    defaultMessage:
      'This ZIP wasn’t exported from Recto. Choose a file named “Recto library” with a date.',
  },
  newerVersion: {
    id: 'archive.newerVersion',
    defaultMessage:
      'This ZIP comes from a newer version of Recto. Update the app, then try again.',
  },
  unsafeEntry: {
    id: 'archive.unsafeEntry',
    defaultMessage:
      'This ZIP tries to place a file outside your library, so Recto didn’t open it. Use another copy.',
  },
} satisfies MessageTable;
