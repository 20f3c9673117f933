import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'compareStages.title', defaultMessage: 'Compare'},
  divider: {id: 'compareStages.divider', defaultMessage: 'Divider'},
  dividerValue: {
    id: 'compareStages.dividerValue',
    defaultMessage:
      '{leftShare, number, percent} {leftName}, {rightShare, number, percent} {rightName}',
  },
  leftSide: {id: 'compareStages.leftSide', defaultMessage: 'Left side'},
  rightSide: {id: 'compareStages.rightSide', defaultMessage: 'Right side'},
  sideValue: {id: 'compareStages.sideValue', defaultMessage: '{side}: {name}'},
  emptyTitle: {
    id: 'compareStages.emptyTitle',
    defaultMessage: 'Nothing to compare yet',
  },
  emptyDescription: {
    id: 'compareStages.emptyDescription',
    defaultMessage: 'Add another stage to see how the work has changed.',
  },
} satisfies MessageTable;
