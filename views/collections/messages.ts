import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'collections.title', defaultMessage: 'Collections'},
  emptyTitle: {
    id: 'collections.emptyTitle',
    defaultMessage: 'No collections yet',
  },
  emptyDescription: {
    id: 'collections.emptyDescription',
    defaultMessage:
      'Group works by series, show or child. A work can be in several collections.',
  },
  noMatchesDescription: {
    id: 'collections.noMatchesDescription',
    defaultMessage: 'No collection has that in its name.',
  },
  showActions: {
    id: 'collections.showActions',
    defaultMessage: 'Actions for {name}',
  },
  renameTitle: {
    id: 'collections.renameTitle',
    defaultMessage: 'Rename collection',
  },
  deleteTitle: {
    id: 'collections.deleteTitle',
    defaultMessage: 'Delete “{name}”?',
  },
  deleteDescription: {
    id: 'collections.deleteDescription',
    defaultMessage: 'Its works stay in your library.',
  },
  deleteCollection: {
    id: 'collections.deleteCollection',
    defaultMessage: 'Delete collection',
  },
  deleted: {id: 'collections.deleted', defaultMessage: '“{name}” was deleted'},
} satisfies MessageTable;
