import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  position: {
    id: 'photoViewer.position',
    defaultMessage: '{number, number} of {count, number}',
  },
  previous: {id: 'photoViewer.previous', defaultMessage: 'Previous photo'},
  next: {id: 'photoViewer.next', defaultMessage: 'Next photo'},
  imageLabel: {id: 'photoViewer.imageLabel', defaultMessage: '{title}, {name}'},
  moreActions: {id: 'photoViewer.moreActions', defaultMessage: 'More actions'},
  export: {id: 'photoViewer.export', defaultMessage: 'Export'},
  recorrect: {id: 'photoViewer.recorrect', defaultMessage: 'Re-correct'},
  compare: {id: 'photoViewer.compare', defaultMessage: 'Compare'},
  mainImageChosen: {
    id: 'photoViewer.mainImageChosen',
    defaultMessage: '“{name}” is the main image',
  },
  renameTitle: {
    id: 'photoViewer.renameTitle',
    defaultMessage: 'Rename “{name}”',
  },
  name: {id: 'photoViewer.name', defaultMessage: 'Name'},
  changeDate: {id: 'photoViewer.changeDate', defaultMessage: 'Change date'},
  deleteTitle: {
    id: 'photoViewer.deleteTitle',
    defaultMessage: 'Delete “{name}”?',
  },
  deleteDescription: {
    id: 'photoViewer.deleteDescription',
    defaultMessage:
      'The photo is deleted for good. The work and its other photos stay.',
  },
  deletePhoto: {id: 'photoViewer.deletePhoto', defaultMessage: 'Delete photo'},
  deleted: {id: 'photoViewer.deleted', defaultMessage: '“{name}” was deleted'},
  emptyTitle: {
    id: 'photoViewer.emptyTitle',
    defaultMessage: 'No photo to show',
  },
  emptyDescription: {
    id: 'photoViewer.emptyDescription',
    defaultMessage: 'It was deleted, here or on another device.',
  },
} satisfies MessageTable;
