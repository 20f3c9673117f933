import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  capture: {id: 'addPhoto.capture', defaultMessage: 'Capture'},
  captureDescription: {
    id: 'addPhoto.captureDescription',
    defaultMessage: 'Photograph it with guidance',
  },
  import: {id: 'addPhoto.import', defaultMessage: 'Import'},
  importDescription: {
    id: 'addPhoto.importDescription',
    defaultMessage: 'Choose from photos you already have',
  },
} satisfies MessageTable;
