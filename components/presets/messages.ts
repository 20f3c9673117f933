import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  apply: {id: 'preset.apply', defaultMessage: 'Apply preset'},
  newPreset: {id: 'preset.newPreset', defaultMessage: 'New preset'},
  purpose: {
    id: 'preset.purpose',
    defaultMessage:
      'Save the details that your works share, such as medium and size, and fill them in with one tap.',
  },
} satisfies MessageTable;
