import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'studio.title', defaultMessage: 'Studio'},
  forOneWork: {id: 'studio.forOneWork', defaultMessage: 'For one work'},
  forLibrary: {id: 'studio.forLibrary', defaultMessage: 'For your library'},
  presets: {id: 'studio.presets', defaultMessage: 'Presets'},
  savedDocuments: {
    id: 'studio.savedDocuments',
    defaultMessage: 'Saved documents',
  },
} satisfies MessageTable;
