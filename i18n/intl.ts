import {createIntl, createIntlCache} from 'react-intl';

const LOCALE = 'en-US';

/** Shared by all screens, so each message is parsed once. English is each message's `defaultMessage`. */
export const appIntl = createIntl(
  {locale: LOCALE, defaultLocale: LOCALE},
  createIntlCache(),
);
