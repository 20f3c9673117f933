import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  newCollection: {
    id: 'collection.newCollection',
    defaultMessage: 'New collection',
  },
  name: {id: 'collection.name', defaultMessage: 'Name'},
  create: {id: 'collection.create', defaultMessage: 'Create'},
  search: {id: 'collection.search', defaultMessage: 'Search collections'},
  hiddenCount: {
    id: 'collection.hiddenCount',
    defaultMessage: 'Search to find {count, number} more.',
  },
  showMore: {id: 'collection.showMore', defaultMessage: '{count, number} more'},
} satisfies MessageTable;
