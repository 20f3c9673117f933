import type {MessageTable} from '../../i18n/MessageTable';

export const captionMessages = {
  position: {
    id: 'captionForm.position',
    defaultMessage: '{number, number} of {count, number}',
  },
  next: {id: 'captionForm.next', defaultMessage: 'Next'},
  previous: {id: 'captionForm.previous', defaultMessage: 'Previous work'},
  hint: {
    id: 'captionForm.hint',
    defaultMessage: 'Next saves this work. You can stop at any time.',
  },
} satisfies MessageTable;
