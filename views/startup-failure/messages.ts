import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {
    id: 'startupFailure.title',
    defaultMessage: 'Your library didn’t open',
  },
  description: {
    id: 'startupFailure.description',
    defaultMessage:
      'Nothing was changed or deleted. Check that your phone has free storage, then try again.',
  },
  newerTitle: {id: 'startupFailure.newerTitle', defaultMessage: 'Update Recto'},
  newerDescription: {
    id: 'startupFailure.newerDescription',
    defaultMessage:
      'Your library was saved by a newer version of Recto. It is untouched, and will open once you update the app.',
  },
} satisfies MessageTable;
