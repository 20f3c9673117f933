import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'conflictReview.title', defaultMessage: 'Choose a version'},
  description: {
    id: 'conflictReview.description',
    defaultMessage:
      'This work was edited on two devices. The copy is from {time, date, medium} at {time, time, short}.',
  },
  noDifferences: {
    id: 'conflictReview.noDifferences',
    defaultMessage: 'The two versions now have the same details.',
  },
  current: {id: 'conflictReview.current', defaultMessage: 'Current'},
  copy: {id: 'conflictReview.copy', defaultMessage: 'Copy'},
  empty: {id: 'conflictReview.empty', defaultMessage: 'None'},
  image: {id: 'conflictReview.image', defaultMessage: 'Image'},
  keptIn: {id: 'conflictReview.keptIn', defaultMessage: 'Kept in'},
  library: {id: 'conflictReview.library', defaultMessage: 'Library'},
  trash: {id: 'conflictReview.trash', defaultMessage: 'Trash'},
  comparison: {
    id: 'conflictReview.comparison',
    defaultMessage: '{label}. Current: {current}. Copy: {copy}.',
  },
  keepCurrent: {
    id: 'conflictReview.keepCurrent',
    defaultMessage: 'Keep current',
  },
  useCopy: {id: 'conflictReview.useCopy', defaultMessage: 'Use this copy'},
  resolvedTitle: {
    id: 'conflictReview.resolvedTitle',
    defaultMessage: 'Nothing left to choose',
  },
  resolvedDescription: {
    id: 'conflictReview.resolvedDescription',
    defaultMessage: 'This work has one version on all your devices.',
  },
} satisfies MessageTable;
