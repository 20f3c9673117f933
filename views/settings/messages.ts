import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'settings.title', defaultMessage: 'Settings'},
  defaults: {id: 'settings.defaults', defaultMessage: 'Defaults'},
  artist: {id: 'settings.artist', defaultMessage: 'Artist'},
  artistDescription: {
    id: 'settings.artistDescription',
    defaultMessage: 'New works start with this name.',
  },
  artistName: {id: 'settings.artistName', defaultMessage: 'Name'},
  notSet: {id: 'settings.notSet', defaultMessage: 'Not set'},
  unit: {id: 'settings.unit', defaultMessage: 'Unit'},
  captureTips: {id: 'settings.captureTips', defaultMessage: 'Capture tips'},
  appearance: {id: 'settings.appearance', defaultMessage: 'Appearance'},
  library: {id: 'settings.library', defaultMessage: 'Library'},
  storage: {id: 'settings.storage', defaultMessage: 'Storage used'},
  freeStorage: {
    id: 'settings.freeStorage',
    defaultMessage: '{size} free on this phone',
  },
  trash: {id: 'settings.trash', defaultMessage: 'Trash'},
  emptyTrash: {id: 'settings.emptyTrash', defaultMessage: 'Empty'},
  restoreArchive: {
    id: 'settings.restoreArchive',
    defaultMessage: 'Restore from a library ZIP',
  },
  studio: {id: 'settings.studio', defaultMessage: 'Studio'},
  manageSubscription: {
    id: 'settings.manageSubscription',
    defaultMessage: 'Manage subscription',
  },
  about: {id: 'settings.about', defaultMessage: 'About'},
} satisfies MessageTable;

export const appearanceMessages = {
  system: {id: 'settings.appearance.system', defaultMessage: 'System'},
  light: {id: 'settings.appearance.light', defaultMessage: 'Light'},
  dark: {id: 'settings.appearance.dark', defaultMessage: 'Dark'},
} satisfies MessageTable;

export const studioStatusMessages = {
  none: {id: 'settings.studioStatus.none', defaultMessage: 'Not subscribed'},
  expired: {id: 'settings.studioStatus.expired', defaultMessage: 'Expired'},
  active: {id: 'settings.studioStatus.active', defaultMessage: 'Active'},
  renewing: {
    id: 'settings.studioStatus.renewing',
    defaultMessage: 'Renews {date, date, medium}',
  },
  ending: {
    id: 'settings.studioStatus.ending',
    defaultMessage: 'Ends {date, date, medium}',
  },
  unverified: {
    id: 'settings.studioStatus.unverified',
    defaultMessage: 'Active until {date, date, medium}',
  },
} satisfies MessageTable;
