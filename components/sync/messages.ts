import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  sectionTitle: {id: 'sync.sectionTitle', defaultMessage: 'Cloud sync'},
  toggle: {id: 'sync.toggle', defaultMessage: 'Sync this library'},
  offDescription: {
    id: 'sync.offDescription',
    defaultMessage:
      'Free, with no account. Keeps a copy in case you lose this phone.',
  },
  off: {id: 'sync.off', defaultMessage: 'Sync is off'},
  neverSynced: {id: 'sync.neverSynced', defaultMessage: 'Not synced yet'},
  lastSyncedToday: {
    id: 'sync.lastSyncedToday',
    defaultMessage: 'Last synced today at {time, time, short}',
  },
  lastSyncedEarlier: {
    id: 'sync.lastSyncedEarlier',
    defaultMessage: 'Last synced {time, date, medium}',
  },
  pendingChanges: {
    id: 'sync.pendingChanges',
    defaultMessage: '{count, plural, one {# change} other {# changes}} pending',
  },
  paused: {id: 'sync.paused', defaultMessage: 'Sync is paused'},
  connecting: {id: 'sync.connecting', defaultMessage: 'Connecting'},
  awaitingWifi: {
    id: 'sync.awaitingWifi',
    defaultMessage: 'Photos will upload on Wi-Fi.',
  },
  rejected: {
    id: 'sync.rejected',
    defaultMessage:
      '{count, plural, one {It} other {They}} couldn’t be uploaded. A photo may be damaged or missing.',
  },
  remoteOriginals: {
    id: 'sync.remoteOriginals',
    defaultMessage:
      '{count, plural, one {# original} other {# originals}} not downloaded yet',
  },
  remoteOriginalsDescription: {
    id: 'sync.remoteOriginalsDescription',
    defaultMessage:
      'They download on Wi-Fi, or when you export or re-correct a work.',
  },
  pull: {id: 'sync.pull', defaultMessage: 'Getting changes'},
  push: {id: 'sync.push', defaultMessage: 'Uploading'},
  thumbnails: {id: 'sync.thumbnails', defaultMessage: 'Getting previews'},
  originals: {id: 'sync.originals', defaultMessage: 'Downloading originals'},
  receivedCount: {
    id: 'sync.receivedCount',
    defaultMessage: '{count, number} received',
  },
  retry: {id: 'sync.retry', defaultMessage: 'Retry'},
  reconnect: {id: 'sync.reconnect', defaultMessage: 'Reconnect'},
  review: {id: 'sync.review', defaultMessage: 'Review'},
  needsReview: {id: 'sync.needsReview', defaultMessage: 'Needs your review'},
  invalidRecords: {
    id: 'sync.invalidRecords',
    defaultMessage:
      '{count, plural, one {# item} other {# items}} couldn’t be read',
  },
  invalidRecordsDescription: {
    id: 'sync.invalidRecordsDescription',
    defaultMessage:
      'Another device may have a newer Recto. Update this one to see them.',
  },
  saveKey: {id: 'sync.saveKey', defaultMessage: 'Save your recovery key'},
  saveKeyDescription: {
    id: 'sync.saveKeyDescription',
    defaultMessage: 'You’ll need it if you lose this phone.',
  },
  showKey: {id: 'sync.showKey', defaultMessage: 'Show key'},
  keyAndDevices: {
    id: 'sync.keyAndDevices',
    defaultMessage: 'Recovery key and devices',
  },
  wifiOnly: {
    id: 'sync.wifiOnly',
    defaultMessage: 'Upload photos on Wi-Fi only',
  },
  restore: {id: 'sync.restore', defaultMessage: 'Restore my library'},
  server: {id: 'sync.server', defaultMessage: 'Server'},
  noServer: {id: 'sync.noServer', defaultMessage: 'Not set'},
  turnOffTitle: {id: 'sync.turnOffTitle', defaultMessage: 'Turn off sync?'},
  turnOffDescription: {
    id: 'sync.turnOffDescription',
    defaultMessage:
      '{count, plural, one {# original is} other {# originals are}} only in your cloud copy. You can’t export or re-correct {count, plural, one {that work} other {those works}} until you turn sync back on.',
  },
  turnOff: {id: 'sync.turnOff', defaultMessage: 'Turn off'},
  pending: {id: 'sync.pending', defaultMessage: 'Pending'},
  synced: {id: 'sync.synced', defaultMessage: 'Synced'},
  conflict: {id: 'sync.conflict', defaultMessage: 'Conflict'},
  conflictTitle: {
    id: 'sync.conflictTitle',
    defaultMessage: 'Edited on two devices',
  },
  conflictDescription: {
    id: 'sync.conflictDescription',
    defaultMessage: 'Both versions are safe.',
  },
  duplicateTitle: {
    id: 'sync.duplicateTitle',
    defaultMessage: 'Inventory number used twice',
  },
  duplicateDescription: {
    id: 'sync.duplicateDescription',
    defaultMessage: 'Another work is also {inventoryNumber}.',
  },
  dimensions: {id: 'sync.dimensions', defaultMessage: 'Dimensions'},
  serverAddress: {id: 'sync.serverAddress', defaultMessage: 'Server address'},
  addressRequired: {
    id: 'sync.addressRequired',
    defaultMessage: 'Enter the address of your sync server.',
  },
  addressInvalid: {
    id: 'sync.addressInvalid',
    defaultMessage: 'Enter an address like sync.example.org.',
  },
  addressInsecure: {
    id: 'sync.addressInsecure',
    defaultMessage:
      'The address must start with https:// to keep your work private.',
  },
} satisfies MessageTable;
