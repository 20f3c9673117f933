import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  topLeft: {id: 'cornerEditor.topLeft', defaultMessage: 'Top left corner'},
  topRight: {id: 'cornerEditor.topRight', defaultMessage: 'Top right corner'},
  bottomRight: {
    id: 'cornerEditor.bottomRight',
    defaultMessage: 'Bottom right corner',
  },
  bottomLeft: {
    id: 'cornerEditor.bottomLeft',
    defaultMessage: 'Bottom left corner',
  },
  position: {
    id: 'cornerEditor.position',
    defaultMessage:
      '{x, number, percent} from the left, {y, number, percent} from the top',
  },
} satisfies MessageTable;
