import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'workForm.title', defaultMessage: 'Details'},
  duplicateNumber: {
    id: 'workForm.duplicateNumber',
    defaultMessage: '“{otherWorkTitle}” has this number.',
  },
  useNumber: {
    id: 'workForm.useNumber',
    defaultMessage: 'Use {inventoryNumber}',
  },
} satisfies MessageTable;
