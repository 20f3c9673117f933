import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  handle: {id: 'reorderableList.handle', defaultMessage: 'Reorder {label}'},
  position: {
    id: 'reorderableList.position',
    defaultMessage: 'Position {position, number} of {count, number}',
  },
  first: {id: 'reorderableList.first', defaultMessage: 'Move to the top'},
  up: {id: 'reorderableList.up', defaultMessage: 'Move up'},
  down: {id: 'reorderableList.down', defaultMessage: 'Move down'},
  last: {id: 'reorderableList.last', defaultMessage: 'Move to the end'},
} satisfies MessageTable;
