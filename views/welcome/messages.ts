import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {
    id: 'welcome.title',
    defaultMessage: 'Every work you make, on record.',
  },
  description: {
    id: 'welcome.description',
    defaultMessage:
      'Photograph it square and true to color, and keep its story with it.',
  },
  start: {id: 'welcome.start', defaultMessage: 'Start'},
  privacy: {
    id: 'welcome.privacy',
    defaultMessage: 'No account. Your work stays on this phone.',
  },
} satisfies MessageTable;
