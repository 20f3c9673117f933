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
  importing: {
    id: 'addPhoto.importing',
    defaultMessage:
      '{count, plural, one {Importing your photo} other {Importing # photos}}',
  },
  importStopped: {
    id: 'addPhoto.importStopped',
    defaultMessage:
      'Import stopped. Photos already imported are waiting in the Library.',
  },
  deniedTitle: {
    id: 'addPhoto.deniedTitle',
    defaultMessage: 'Recto can’t see your photos',
  },
  deniedDescription: {
    id: 'addPhoto.deniedDescription',
    defaultMessage:
      'To import, allow photo access in your phone’s settings. Recto reads only the photos you choose.',
  },
  pickerFailed: {
    id: 'addPhoto.pickerFailed',
    defaultMessage:
      'Your photos didn’t open. Try again, or choose fewer at a time.',
  },
  failuresTitle: {
    id: 'addPhoto.failuresTitle',
    defaultMessage:
      '{count, plural, one {# file wasn’t} other {# files weren’t}} imported',
  },
  continueImport: {
    id: 'addPhoto.continueImport',
    defaultMessage:
      'Continue with {count, plural, one {# photo} other {# photos}}',
  },
} satisfies MessageTable;
