import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  locked: {
    id: 'studioRow.locked',
    defaultMessage: 'Needs a Studio subscription',
  },
} satisfies MessageTable;
