import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'duplicateNumbers.title', defaultMessage: 'Duplicate numbers'},
  description: {
    id: 'duplicateNumbers.description',
    defaultMessage:
      'Choose the work that keeps each number. If you’ve printed a label for one that gets a new number, print it again.',
  },
  keeps: {id: 'duplicateNumbers.keeps', defaultMessage: 'Keeps this number'},
  becomes: {
    id: 'duplicateNumbers.becomes',
    defaultMessage: 'Becomes {inventoryNumber}',
  },
  renumber: {
    id: 'duplicateNumbers.renumber',
    defaultMessage: 'Renumber {count, plural, one {# work} other {# works}}',
  },
  renumbered: {
    id: 'duplicateNumbers.renumbered',
    defaultMessage: '{count, plural, one {# work} other {# works}} renumbered',
  },
  emptyTitle: {
    id: 'duplicateNumbers.emptyTitle',
    defaultMessage: 'No duplicates',
  },
  emptyDescription: {
    id: 'duplicateNumbers.emptyDescription',
    defaultMessage: 'Every inventory number belongs to one work.',
  },
} satisfies MessageTable;
