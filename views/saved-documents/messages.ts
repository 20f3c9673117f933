import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'savedDocuments.title', defaultMessage: 'Saved documents'},
  description: {
    id: 'savedDocuments.description',
    defaultMessage: 'Yours to keep, with or without Studio.',
  },
  search: {
    id: 'savedDocuments.search',
    defaultMessage: 'Search title, type, serial',
  },
  noMatches: {
    id: 'savedDocuments.noMatches',
    defaultMessage: 'No document has that title, type or serial.',
  },
  emptyTitle: {
    id: 'savedDocuments.emptyTitle',
    defaultMessage: 'No documents yet',
  },
  emptyDescription: {
    id: 'savedDocuments.emptyDescription',
    defaultMessage:
      'Passports, certificates and booklets that you create in Studio are kept here.',
  },
  create: {id: 'savedDocuments.create', defaultMessage: 'Create a document'},
} satisfies MessageTable;
