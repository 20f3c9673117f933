import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'paywall.title', defaultMessage: 'Recto Studio'},
  documentsBenefit: {
    id: 'paywall.documentsBenefit',
    defaultMessage: 'Certificates, spec sheets and portfolios',
  },
  labelsBenefit: {
    id: 'paywall.labelsBenefit',
    defaultMessage: 'Passports with printable QR labels',
  },
  archiveBenefit: {
    id: 'paywall.archiveBenefit',
    defaultMessage: 'Full-library ZIP and metadata presets',
  },
  alwaysFree: {
    id: 'paywall.alwaysFree',
    defaultMessage: 'Capture, cataloging and sync are always free.',
  },
  yearlyTitle: {id: 'paywall.yearlyTitle', defaultMessage: 'Yearly'},
  yearlyPrice: {id: 'paywall.yearlyPrice', defaultMessage: '{price} a year'},
  monthlyTitle: {id: 'paywall.monthlyTitle', defaultMessage: 'Monthly'},
  monthlyPrice: {id: 'paywall.monthlyPrice', defaultMessage: '{price} a month'},
  billedMonthly: {
    id: 'paywall.billedMonthly',
    defaultMessage: 'Billed each month',
  },
  plansFailedTitle: {
    id: 'paywall.plansFailedTitle',
    defaultMessage: 'Plans didn’t load',
  },
  plansFailedDescription: {
    id: 'paywall.plansFailedDescription',
    defaultMessage:
      'Check your connection and that you’re signed in to the store.',
  },
  subscribe: {id: 'paywall.subscribe', defaultMessage: 'Subscribe'},
  restore: {id: 'paywall.restore', defaultMessage: 'Restore'},
  restoring: {id: 'paywall.restoring', defaultMessage: 'Restoring…'},
  renewalTerms: {
    id: 'paywall.renewalTerms',
    defaultMessage: 'Renews automatically until you cancel.',
  },
  terms: {id: 'paywall.terms', defaultMessage: 'Terms'},
  privacy: {id: 'paywall.privacy', defaultMessage: 'Privacy'},
} satisfies MessageTable;

export const outcomeTitles = {
  pending: {
    id: 'paywall.outcomeTitle.pending',
    defaultMessage: 'Waiting for approval',
  },
  cancelled: {
    id: 'paywall.outcomeTitle.cancelled',
    defaultMessage: 'Purchase canceled',
  },
  error: {
    id: 'paywall.outcomeTitle.error',
    defaultMessage: 'The purchase didn’t finish',
  },
  nothingToRestore: {
    id: 'paywall.outcomeTitle.nothingToRestore',
    defaultMessage: 'Nothing to restore',
  },
  restoreFailed: {
    id: 'paywall.outcomeTitle.restoreFailed',
    defaultMessage: 'The store didn’t answer',
  },
} satisfies MessageTable;

export const outcomeDescriptions = {
  pending: {
    id: 'paywall.outcomeDescription.pending',
    defaultMessage: 'Studio unlocks once it’s approved.',
  },
  cancelled: {
    id: 'paywall.outcomeDescription.cancelled',
    defaultMessage: 'You weren’t charged.',
  },
  error: {
    id: 'paywall.outcomeDescription.error',
    defaultMessage: 'Try again. If you were charged, tap Restore.',
  },
  nothingToRestore: {
    id: 'paywall.outcomeDescription.nothingToRestore',
    defaultMessage: 'This store account doesn’t have Studio.',
  },
  restoreFailed: {
    id: 'paywall.outcomeDescription.restoreFailed',
    defaultMessage: 'Check your connection and try again.',
  },
} satisfies MessageTable;
