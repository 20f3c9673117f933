import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'syncReview.title', defaultMessage: 'Review'},
  description: {
    id: 'syncReview.description',
    defaultMessage: 'These were changed on two devices before they could sync.',
  },
  emptyTitle: {
    id: 'syncReview.emptyTitle',
    defaultMessage: 'Nothing to review',
  },
  emptyDescription: {
    id: 'syncReview.emptyDescription',
    defaultMessage: 'Your devices agree on everything.',
  },
  conflictedWorks: {
    id: 'syncReview.conflictedWorks',
    defaultMessage: 'Edited on two devices',
  },
  inventoryNumbers: {
    id: 'syncReview.inventoryNumbers',
    defaultMessage: 'Inventory numbers',
  },
  duplicates: {
    id: 'syncReview.duplicates',
    defaultMessage:
      '{count, plural, one {# number is} other {# numbers are}} used twice',
  },
  replacedEdits: {
    id: 'syncReview.replacedEdits',
    defaultMessage: 'Replaced by a later change',
  },
  replacedFootnote: {
    id: 'syncReview.replacedFootnote',
    defaultMessage:
      'The later change was kept. Enter a replaced value again if you prefer it.',
  },
  dismissEdit: {
    id: 'syncReview.dismissEdit',
    defaultMessage: 'Dismiss {title}',
  },
  work: {id: 'syncReview.work', defaultMessage: 'Work “{name}”'},
  stage: {id: 'syncReview.stage', defaultMessage: 'Stage “{name}”'},
  unnamedStage: {
    id: 'syncReview.unnamedStage',
    defaultMessage: 'Unnamed stage',
  },
  imageVersion: {
    id: 'syncReview.imageVersion',
    defaultMessage: 'A corrected image',
  },
  collection: {
    id: 'syncReview.collection',
    defaultMessage: 'Collection “{name}”',
  },
  workCollection: {
    id: 'syncReview.workCollection',
    defaultMessage: 'A work’s place in a collection',
  },
  preset: {id: 'syncReview.preset', defaultMessage: 'Preset “{name}”'},
  certificate: {
    id: 'syncReview.certificate',
    defaultMessage: 'Certificate {name}',
  },
  nowDeleted: {
    id: 'syncReview.nowDeleted',
    defaultMessage: 'Deleted on another device',
  },
  nowNamed: {id: 'syncReview.nowNamed', defaultMessage: 'Now “{name}”'},
  nowChanged: {
    id: 'syncReview.nowChanged',
    defaultMessage: 'Changed on another device',
  },
} satisfies MessageTable;
