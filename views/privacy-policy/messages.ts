import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'privacyPolicy.title', defaultMessage: 'Privacy policy'},
  summary: {
    id: 'privacyPolicy.summary',
    defaultMessage:
      'Recto has no account, no advertising and no analytics. Your photos and catalog stay on your phone unless you share them or turn on cloud sync.',
  },
  deviceTitle: {
    id: 'privacyPolicy.deviceTitle',
    defaultMessage: 'On your phone',
  },
  device: {
    id: 'privacyPolicy.device',
    defaultMessage:
      'Recto uses the camera to photograph your work, scan labels and preview a work on a wall, and the motion sensors to show the level. It sees only the photos that you pick. It removes the location from each photo when it stores it. An exported image carries the work’s caption and, unless you make an anonymous submission, the artist’s name and the inventory number. On iPhone, your library is part of the phone’s own backup. On Android, it is part of a direct transfer to a new phone.',
  },
  syncTitle: {id: 'privacyPolicy.syncTitle', defaultMessage: 'Cloud sync'},
  sync: {
    id: 'privacyPolicy.sync',
    defaultMessage:
      'Sync is off until you turn it on or restore from a cloud copy. It then uploads your catalog, photos and certificates to the server shown in Settings, including notes, prices and works in the trash. The server also records each phone’s model and when it first and last connected, and logs each request with your network address. The connection is encrypted, but whoever runs that server can read what it stores, and decides how long to keep its logs and backups.',
  },
  purchasesTitle: {
    id: 'privacyPolicy.purchasesTitle',
    defaultMessage: 'Purchases',
  },
  purchases: {
    id: 'privacyPolicy.purchases',
    defaultMessage:
      'The App Store or Google Play handles the Studio subscription under its own privacy policy. Recto asks the store whether you subscribe each time you open the app, and learns only your plan and its status.',
  },
  componentsTitle: {
    id: 'privacyPolicy.componentsTitle',
    defaultMessage: 'Components from Google',
  },
  components: {
    id: 'privacyPolicy.components',
    defaultMessage:
      'On Android, Recto reads QR codes with ML Kit and finds walls with Google Play Services for AR. Both process camera pictures on the phone, and may send usage and diagnostic data to Google under Google’s privacy policy.',
  },
  deletionTitle: {
    id: 'privacyPolicy.deletionTitle',
    defaultMessage: 'Deleting your data',
  },
  deletion: {
    id: 'privacyPolicy.deletion',
    defaultMessage:
      'A deleted work stays in the trash for 30 days and is then removed with its photos. A saved booklet, or another document of several works, stays until you delete it. The sync server keeps a photo or certificate for 30 more days after your library last uses it. Uninstalling Recto removes your library from the phone, but neither that nor turning off sync removes the cloud copy. Deleting the cloud copy in Settings removes it from the server at once.',
  },
} satisfies MessageTable;
