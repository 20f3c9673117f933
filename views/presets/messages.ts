import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'presets.title', defaultMessage: 'Presets'},
  description: {
    id: 'presets.description',
    defaultMessage: 'When you edit a work, tap “Apply preset” to use one.',
  },
  emptyTitle: {id: 'presets.emptyTitle', defaultMessage: 'No presets yet'},
} satisfies MessageTable;
