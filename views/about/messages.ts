import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'about.title', defaultMessage: 'About'},
  description: {
    id: 'about.description',
    defaultMessage:
      'Recto photographs flat artwork square and true to color, and keeps your catalog on this phone, with no account.',
  },
  version: {id: 'about.version', defaultMessage: 'Version'},
  privacyPolicy: {id: 'about.privacyPolicy', defaultMessage: 'Privacy policy'},
  licenses: {id: 'about.licenses', defaultMessage: 'Open-source licenses'},
} satisfies MessageTable;
