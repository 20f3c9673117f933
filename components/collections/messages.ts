import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  newCollection: {
    id: 'collectionName.newCollection',
    defaultMessage: 'New collection',
  },
  name: {id: 'collectionName.name', defaultMessage: 'Name'},
  create: {id: 'collectionName.create', defaultMessage: 'Create'},
} satisfies MessageTable;
