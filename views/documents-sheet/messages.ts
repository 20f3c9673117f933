import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'documentsSheet.title', defaultMessage: 'Documents'},
  selection: {
    id: 'documentsSheet.selection',
    defaultMessage: 'One PDF for {count, number} works',
  },
  passport: {
    id: 'documentsSheet.passport',
    defaultMessage: 'The full record, with labels for the back',
  },
  labels: {
    id: 'documentsSheet.labels',
    defaultMessage: 'Scan one to open its work',
  },
  specSheet: {
    id: 'documentsSheet.specSheet',
    defaultMessage: 'Image and facts for a gallery or buyer',
  },
  certificate: {
    id: 'documentsSheet.certificate',
    defaultMessage: 'Numbered, dated and ready to sign',
  },
  booklet: {
    id: 'documentsSheet.booklet',
    defaultMessage: 'A cover and one work on each page',
  },
} satisfies MessageTable;
