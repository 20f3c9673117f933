import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  library: {id: 'menu.library', defaultMessage: 'Library'},
  collections: {id: 'menu.collections', defaultMessage: 'Collections'},
  studio: {id: 'menu.studio', defaultMessage: 'Studio'},
  scanLabel: {id: 'menu.scanLabel', defaultMessage: 'Scan a label'},
  settings: {id: 'menu.settings', defaultMessage: 'Settings'},
} satisfies MessageTable;
