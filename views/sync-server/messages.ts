import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'syncServer.title', defaultMessage: 'Sync server'},
  description: {
    id: 'syncServer.description',
    defaultMessage:
      'Your cloud copy is kept on a Recto sync server. Enter its address.',
  },
  changeHint: {
    id: 'syncServer.changeHint',
    defaultMessage:
      'After a change, you’ll be asked to reconnect. Nothing on this phone is deleted.',
  },
  useDefault: {
    id: 'syncServer.useDefault',
    defaultMessage: 'Use the standard server',
  },
  turnOn: {id: 'syncServer.turnOn', defaultMessage: 'Turn on'},
} satisfies MessageTable;
