import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'sharedFields.title', defaultMessage: 'Shared details'},
  newDescription: {
    id: 'sharedFields.newDescription',
    defaultMessage: 'Fill in what they have in common.',
  },
  editDescription: {
    id: 'sharedFields.editDescription',
    defaultMessage:
      'What you fill in replaces that field in each work, and tags and collections are added. Blank fields stay as they are.',
  },
  captionEach: {
    id: 'sharedFields.captionEach',
    defaultMessage: 'Title and size of each work',
  },
  captionEachDescription: {
    id: 'sharedFields.captionEachDescription',
    defaultMessage: 'Saves this form, then goes one by one',
  },
  otherCount: {
    id: 'sharedFields.otherCount',
    defaultMessage: '+{count, number}',
  },
  inventoryNumbers: {
    id: 'sharedFields.inventoryNumbers',
    defaultMessage: 'Inventory numbers',
  },
  numberRange: {
    id: 'sharedFields.numberRange',
    defaultMessage:
      '{count, plural, one {{firstNumber}} other {{firstNumber} to {lastNumber}}}',
  },
  saved: {
    id: 'sharedFields.saved',
    defaultMessage:
      'Details saved for {count, plural, one {# work} other {# works}}',
  },
} satisfies MessageTable;
