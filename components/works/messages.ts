import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  deleteTitle: {
    id: 'works.deleteTitle',
    defaultMessage:
      '{count, plural, one {Delete this work?} other {Delete # works?}}',
  },
  deleteDescription: {
    id: 'works.deleteDescription',
    defaultMessage:
      '{count, plural, one {It stays} other {They stay}} in Settings › Trash for 30 days.',
  },
  deleted: {
    id: 'works.deleted',
    defaultMessage:
      '{count, plural, one {Work} other {# works}} moved to the trash',
  },
  numberTakenTitle: {
    id: 'works.numberTakenTitle',
    defaultMessage: '{inventoryNumber} is taken',
  },
  numberTakenDescription: {
    id: 'works.numberTakenDescription',
    defaultMessage:
      '“{otherWorkTitle}” has this inventory number now. You can restore the work with the next free one.',
  },
  useNumber: {
    id: 'works.useNumber',
    defaultMessage: 'Restore as {nextInventoryNumber}',
  },
} satisfies MessageTable;
