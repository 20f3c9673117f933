import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  apply: {id: 'applyPreset.apply', defaultMessage: 'Apply preset'},
  noPresets: {
    id: 'applyPreset.noPresets',
    defaultMessage:
      'You have no presets yet. Add one under Studio › Presets, or from a work’s menu.',
  },
} satisfies MessageTable;
