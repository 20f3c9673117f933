import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'restoreResult.title', defaultMessage: 'Your library is back'},
  workCount: {
    id: 'restoreResult.workCount',
    defaultMessage:
      '{count, plural, one {# work is} other {# works are}} on this phone.',
  },
  duplicates: {
    id: 'restoreResult.duplicates',
    defaultMessage:
      '{count, plural, one {# inventory number is} other {# inventory numbers are}} used twice',
  },
  duplicatesDescription: {
    id: 'restoreResult.duplicatesDescription',
    defaultMessage: 'Nothing is renumbered until you agree.',
  },
  review: {id: 'restoreResult.review', defaultMessage: 'Review'},
  openLibrary: {
    id: 'restoreResult.openLibrary',
    defaultMessage: 'Go to the Library',
  },
} satisfies MessageTable;
