import type {MessageTable} from '../../i18n/MessageTable';

export const documentKindMessages = {
  passport: {
    id: 'documentKind.passport',
    defaultMessage: 'Passport and QR labels',
  },
  labels: {id: 'documentKind.labels', defaultMessage: 'QR labels'},
  specSheet: {id: 'documentKind.specSheet', defaultMessage: 'Spec sheet'},
  certificate: {
    id: 'documentKind.certificate',
    defaultMessage: 'Certificate of authenticity',
  },
  booklet: {id: 'documentKind.booklet', defaultMessage: 'Portfolio booklet'},
} satisfies MessageTable;

export const messages = {
  sectionTitle: {id: 'documents.sectionTitle', defaultMessage: 'Documents'},
  title: {
    id: 'documents.title',
    defaultMessage:
      '{otherCount, plural, =0 {{title}} other {{title} and # more}}',
  },
  serial: {id: 'documents.serial', defaultMessage: 'Certificate {serial}'},
  actions: {
    id: 'documents.actions',
    defaultMessage: 'Actions for {name}, {title}',
  },
  share: {id: 'documents.share', defaultMessage: 'Share'},
  loadFailed: {
    id: 'documents.loadFailed',
    defaultMessage: 'The documents didn’t load',
  },
  paper: {id: 'documents.paper', defaultMessage: 'Paper size'},
  a4: {id: 'documents.a4', defaultMessage: 'A4'},
  letter: {id: 'documents.letter', defaultMessage: 'US Letter'},
  creating: {id: 'documents.creating', defaultMessage: 'Creating your PDF'},
  createFailed: {
    id: 'documents.createFailed',
    defaultMessage:
      'The PDF couldn’t be created. Nothing was saved, so try again.',
  },
  shareFailed: {
    id: 'documents.shareFailed',
    defaultMessage: 'The PDF couldn’t be shared. Try again.',
  },
  deleteTitle: {
    id: 'documents.deleteTitle',
    defaultMessage: 'Delete this document?',
  },
  deleteDescription: {
    id: 'documents.deleteDescription',
    defaultMessage:
      'The PDF is removed from this phone. Your works stay as they are.',
  },
  deleteCertificateTitle: {
    id: 'documents.deleteCertificateTitle',
    defaultMessage: 'Delete this certificate?',
  },
  deleteCertificateDescription: {
    id: 'documents.deleteCertificateDescription',
    defaultMessage:
      'Your record of {serial} is removed, and that serial can’t be issued again. Copies that you shared or printed aren’t affected.',
  },
  deleted: {id: 'documents.deleted', defaultMessage: 'Document deleted'},
} satisfies MessageTable;
