import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  purgedTitle: {
    id: 'workPlaceholder.purgedTitle',
    defaultMessage: 'This work is gone',
  },
  purgedDescription: {
    id: 'workPlaceholder.purgedDescription',
    defaultMessage: 'It was permanently deleted, here or on another device.',
  },
} satisfies MessageTable;
