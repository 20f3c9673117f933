import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'recoveryKey.title', defaultMessage: 'Recovery key'},
  description: {
    id: 'recoveryKey.description',
    defaultMessage:
      'This key is the only way to get your library back on another phone. Anyone who has it can open your library, so keep it private.',
  },
  qrCode: {
    id: 'recoveryKey.qrCode',
    defaultMessage: 'Recovery key as a QR code',
  },
  saveCopy: {id: 'recoveryKey.saveCopy', defaultMessage: 'Save a copy'},
  confirmSaved: {
    id: 'recoveryKey.confirmSaved',
    defaultMessage: 'I’ve saved it',
  },
  sharedText: {
    id: 'recoveryKey.sharedText',
    defaultMessage: 'Recto recovery key: {recoveryKey} (server: {serverUrl})',
  },
  pendingTitle: {
    id: 'recoveryKey.pendingTitle',
    defaultMessage: 'Your key isn’t ready yet',
  },
  pendingDescription: {
    id: 'recoveryKey.pendingDescription',
    defaultMessage:
      'It appears here as soon as this phone reaches the sync server.',
  },
  replacedTitle: {
    id: 'recoveryKey.replacedTitle',
    defaultMessage: 'The key has changed',
  },
  replacedDescription: {
    id: 'recoveryKey.replacedDescription',
    defaultMessage:
      'A device was removed, which replaces the key. Find the new one on the device that removed it.',
  },
  unreadableTitle: {
    id: 'recoveryKey.unreadableTitle',
    defaultMessage: 'The key couldn’t be read',
  },
  devices: {id: 'recoveryKey.devices', defaultMessage: 'Devices'},
  devicesFailed: {
    id: 'recoveryKey.devicesFailed',
    defaultMessage: 'Devices didn’t load',
  },
  devicesFootnote: {
    id: 'recoveryKey.devicesFootnote',
    defaultMessage: 'To add a device, choose “Restore my library” on it.',
  },
  thisDevice: {id: 'recoveryKey.thisDevice', defaultMessage: 'This device'},
  lastSeen: {
    id: 'recoveryKey.lastSeen',
    defaultMessage: 'Seen {time, date, medium}, {time, time, short}',
  },
  remove: {id: 'recoveryKey.remove', defaultMessage: 'Remove'},
  removeDevice: {
    id: 'recoveryKey.removeDevice',
    defaultMessage: 'Remove {name}',
  },
  removeTitle: {
    id: 'recoveryKey.removeTitle',
    defaultMessage: 'Remove {name}?',
  },
  removeDescription: {
    id: 'recoveryKey.removeDescription',
    defaultMessage:
      'It keeps the works it has, but stops syncing. You’ll get a new recovery key to save, and the old one will stop working.',
  },
  removed: {
    id: 'recoveryKey.removed',
    defaultMessage: 'Device removed. Save your new key.',
  },
  deleteCopy: {
    id: 'recoveryKey.deleteCopy',
    defaultMessage: 'Delete cloud copy',
  },
  deleteTitle: {
    id: 'recoveryKey.deleteTitle',
    defaultMessage: 'Delete your cloud copy?',
  },
  deleteDescription: {
    id: 'recoveryKey.deleteDescription',
    defaultMessage:
      'Your works stay on this phone. Sync stops on all your devices, and the recovery key stops working. This can’t be undone.',
  },
  deleteBlocked: {
    id: 'recoveryKey.deleteBlocked',
    defaultMessage:
      '{count, plural, one {# original is} other {# originals are}} only in the cloud copy. Let sync finish on Wi-Fi first.',
  },
  deleted: {id: 'recoveryKey.deleted', defaultMessage: 'Cloud copy deleted'},
} satisfies MessageTable;
