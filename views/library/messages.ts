import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  title: {id: 'library.title', defaultMessage: 'Library'},
  search: {id: 'library.search', defaultMessage: 'Search title, medium, tag'},
  scanLabel: {id: 'library.scanLabel', defaultMessage: 'Scan a label'},
  add: {id: 'library.add', defaultMessage: 'Add a work'},
  capture: {id: 'library.capture', defaultMessage: 'Capture'},
  import: {id: 'library.import', defaultMessage: 'Import'},
  emptyTitle: {id: 'library.emptyTitle', defaultMessage: 'No works yet'},
  emptyDescription: {
    id: 'library.emptyDescription',
    defaultMessage:
      'Photograph a painting, drawing or print, or start from photos you already have.',
  },
  restore: {id: 'library.restore', defaultMessage: 'Restore my library'},
  restoreFromCloud: {
    id: 'library.restoreFromCloud',
    defaultMessage: 'From cloud sync',
  },
  restoreFromCloudDescription: {
    id: 'library.restoreFromCloudDescription',
    defaultMessage: 'You need your recovery key',
  },
  restoreFromArchive: {
    id: 'library.restoreFromArchive',
    defaultMessage: 'From a library ZIP',
  },
  restoreFromArchiveDescription: {
    id: 'library.restoreFromArchiveDescription',
    defaultMessage: 'A file that you exported from Recto',
  },
  emptyCollectionTitle: {
    id: 'library.emptyCollectionTitle',
    defaultMessage: 'Nothing here yet',
  },
  emptyCollectionDescription: {
    id: 'library.emptyCollectionDescription',
    defaultMessage:
      'Choose works from your library. A work can be in several collections.',
  },
  addWorks: {id: 'library.addWorks', defaultMessage: 'Add works'},
  addSelectedWorks: {
    id: 'library.addSelectedWorks',
    defaultMessage: 'Add to collection',
  },
  nothingToAddDescription: {
    id: 'library.nothingToAddDescription',
    defaultMessage: 'Capture or import a work in the Library first.',
  },
  exportCollection: {
    id: 'library.exportCollection',
    defaultMessage: 'Export collection',
  },
  noMatchesDescription: {
    id: 'library.noMatchesDescription',
    defaultMessage: 'Check the spelling, or try fewer words.',
  },
  noFilterMatchesDescription: {
    id: 'library.noFilterMatchesDescription',
    defaultMessage: 'No work fits these filters.',
  },
  clearFilters: {id: 'library.clearFilters', defaultMessage: 'Clear filters'},
  collection: {id: 'library.collection', defaultMessage: 'Collection'},
  allCollections: {
    id: 'library.allCollections',
    defaultMessage: 'All collections',
  },
  noCollections: {
    id: 'library.noCollections',
    defaultMessage:
      'You have no collections yet. Select some works and tap Collection to start one.',
  },
  status: {id: 'library.status', defaultMessage: 'Status'},
  anyStatus: {id: 'library.anyStatus', defaultMessage: 'Any status'},
  sortBy: {id: 'library.sortBy', defaultMessage: 'Sort by'},
  sortedBy: {id: 'library.sortedBy', defaultMessage: 'Sort by: {order}'},
  select: {id: 'library.select', defaultMessage: 'Select'},
  selectAll: {id: 'library.selectAll', defaultMessage: 'Select all'},
  selectNone: {id: 'library.selectNone', defaultMessage: 'Select none'},
  selectedCount: {
    id: 'library.selectedCount',
    defaultMessage: '{count, number} selected',
  },
  export: {id: 'library.export', defaultMessage: 'Export'},
  documents: {id: 'library.documents', defaultMessage: 'Documents'},
  addToCollection: {
    id: 'library.addToCollection',
    defaultMessage: 'Add to a collection',
  },
  removeFromCollection: {
    id: 'library.removeFromCollection',
    defaultMessage: 'Remove from “{name}”',
  },
  addedToCollection: {
    id: 'library.addedToCollection',
    defaultMessage: 'Added to “{name}”',
  },
  removedFromCollection: {
    id: 'library.removedFromCollection',
    defaultMessage: 'Removed from “{name}”',
  },
} satisfies MessageTable;

export const sortMessages = {
  updated: {id: 'library.sort.updated', defaultMessage: 'Updated'},
  title: {id: 'library.sort.title', defaultMessage: 'Title'},
  year: {id: 'library.sort.year', defaultMessage: 'Year'},
} satisfies MessageTable;
