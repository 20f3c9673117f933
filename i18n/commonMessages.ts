import type {MessageTable} from './MessageTable';

export const commonMessages = {
  appName: {id: 'common.appName', defaultMessage: 'Recto'},
  back: {id: 'common.back', defaultMessage: 'Back'},
  cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
  clearSearch: {id: 'common.clearSearch', defaultMessage: 'Clear search'},
  clearSearchText: {id: 'common.clearSearchText', defaultMessage: 'Clear text'},
  close: {id: 'common.close', defaultMessage: 'Close'},
  closeSheet: {id: 'common.closeSheet', defaultMessage: 'Dismiss sheet'},
  delete: {id: 'common.delete', defaultMessage: 'Delete'},
  discard: {id: 'common.discard', defaultMessage: 'Discard'},
  discardTitle: {
    id: 'common.discardTitle',
    defaultMessage: 'Discard your changes?',
  },
  discardDescription: {
    id: 'common.discardDescription',
    defaultMessage: 'What you changed here has not been saved.',
  },
  done: {id: 'common.done', defaultMessage: 'Done'},
  edit: {id: 'common.edit', defaultMessage: 'Edit'},
  goBack: {id: 'common.goBack', defaultMessage: 'Go back'},
  keepEditing: {id: 'common.keepEditing', defaultMessage: 'Keep editing'},
  loading: {id: 'common.loading', defaultMessage: 'Loading'},
  loadFailedTitle: {
    id: 'common.loadFailedTitle',
    defaultMessage: 'This didn’t load',
  },
  loadFailedDescription: {
    id: 'common.loadFailedDescription',
    defaultMessage:
      'Your work is safe. Try again, and restart Recto if it keeps happening.',
  },
  moveLeft: {id: 'common.moveLeft', defaultMessage: 'Move left'},
  moveRight: {id: 'common.moveRight', defaultMessage: 'Move right'},
  moveUp: {id: 'common.moveUp', defaultMessage: 'Move up'},
  moveDown: {id: 'common.moveDown', defaultMessage: 'Move down'},
  noMatches: {id: 'common.noMatches', defaultMessage: 'No matches'},
  openMenu: {id: 'common.openMenu', defaultMessage: 'Open menu'},
  openSettings: {id: 'common.openSettings', defaultMessage: 'Open settings'},
  progress: {
    id: 'common.progress',
    defaultMessage: '{completedCount, number} of {totalCount, number}',
  },
  rename: {id: 'common.rename', defaultMessage: 'Rename'},
  retry: {id: 'common.retry', defaultMessage: 'Try again'},
  save: {id: 'common.save', defaultMessage: 'Save'},
  search: {id: 'common.search', defaultMessage: 'Search'},
  undo: {id: 'common.undo', defaultMessage: 'Undo'},
  workCount: {
    id: 'common.workCount',
    defaultMessage: '{count, plural, one {# work} other {# works}}',
  },
} satisfies MessageTable;
