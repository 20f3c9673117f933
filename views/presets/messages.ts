import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'presets.title', defaultMessage: 'Presets'},
  add: {id: 'presets.add', defaultMessage: 'New preset'},
  description: {
    id: 'presets.description',
    defaultMessage: 'Tap “Apply preset” in a work’s details to fill these in.',
  },
  emptyTitle: {id: 'presets.emptyTitle', defaultMessage: 'No presets yet'},
  emptyDescription: {
    id: 'presets.emptyDescription',
    defaultMessage:
      'Save the details that your works share, such as medium and size, and fill them in with one tap.',
  },
} satisfies MessageTable;
