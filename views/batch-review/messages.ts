import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'batchReview.title', defaultMessage: 'Review'},
  captureMore: {id: 'batchReview.captureMore', defaultMessage: 'Capture more'},
  summary: {
    id: 'batchReview.summary',
    defaultMessage:
      '{count, plural, one {# photo} other {# photos}}{flaggedCount, plural, =0 {} other {, # to check}}',
  },
  instructions: {
    id: 'batchReview.instructions',
    defaultMessage:
      'Tap a photo to correct it. Its menu can apply its light and color to all the others.',
  },
  photo: {id: 'batchReview.photo', defaultMessage: 'Photo {number, number}'},
  photoOptions: {
    id: 'batchReview.photoOptions',
    defaultMessage: 'Options for photo {number, number}',
  },
  uncertainCorners: {
    id: 'batchReview.uncertainCorners',
    defaultMessage: 'Check corners',
  },
  blur: {id: 'batchReview.blur', defaultMessage: 'Blurred'},
  glare: {id: 'batchReview.glare', defaultMessage: 'Glare'},
  reducedSize: {
    id: 'batchReview.reducedSize',
    defaultMessage: 'Reduced to {maxLongEdgePx, number} px',
  },
  noPreview: {id: 'batchReview.noPreview', defaultMessage: 'No preview'},
  correct: {id: 'batchReview.correct', defaultMessage: 'Correct'},
  applyToAll: {
    id: 'batchReview.applyToAll',
    defaultMessage: 'Apply light and color to all',
  },
  applyToAllDescription: {
    id: 'batchReview.applyToAllDescription',
    defaultMessage:
      'Replaces the others’ light and white point. Corners stay as they are.',
  },
  appliedToAll: {
    id: 'batchReview.appliedToAll',
    defaultMessage: 'Light and color applied to all photos',
  },
  discard: {id: 'batchReview.discard', defaultMessage: 'Discard photo'},
  saveAll: {
    id: 'batchReview.saveAll',
    defaultMessage: '{count, plural, one {Save} other {Save all}}',
  },
  saving: {
    id: 'batchReview.saving',
    defaultMessage:
      '{count, plural, one {Saving # photo} other {Saving # photos}}',
  },
  saveFailed: {
    id: 'batchReview.saveFailed',
    defaultMessage:
      'Saving stopped. The photos still shown here aren’t saved yet, so try again.',
  },
  emptyTitle: {
    id: 'batchReview.emptyTitle',
    defaultMessage: 'No photos to review',
  },
  emptyDescription: {
    id: 'batchReview.emptyDescription',
    defaultMessage: 'Every photo of this batch has been saved or discarded.',
  },
} satisfies MessageTable;
