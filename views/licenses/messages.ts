import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'licenses.title', defaultMessage: 'Licenses'},
  description: {
    id: 'licenses.description',
    defaultMessage:
      'Recto is built with these open-source libraries and fonts.',
  },
} satisfies MessageTable;
