import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  moreActions: {id: 'workDetail.moreActions', defaultMessage: 'More actions'},
  viewImage: {
    id: 'workDetail.viewImage',
    defaultMessage: 'View {title} full screen',
  },
  imagePending: {
    id: 'workDetail.imagePending',
    defaultMessage:
      'The image hasn’t reached this phone yet. It appears after the next sync.',
  },
  export: {id: 'workDetail.export', defaultMessage: 'Export'},
  placeOnWall: {id: 'workDetail.placeOnWall', defaultMessage: 'Place on Wall'},
  recorrect: {id: 'workDetail.recorrect', defaultMessage: 'Re-correct'},
  documents: {id: 'workDetail.documents', defaultMessage: 'Documents'},
  stages: {id: 'workDetail.stages', defaultMessage: 'Stages'},
  addStage: {id: 'workDetail.addStage', defaultMessage: 'Add stage'},
  compareStages: {
    id: 'workDetail.compareStages',
    defaultMessage: 'Compare stages',
  },
  additionalPhotos: {
    id: 'workDetail.additionalPhotos',
    defaultMessage: 'Additional photos',
  },
  additionalPhotosEmpty: {
    id: 'workDetail.additionalPhotosEmpty',
    defaultMessage: 'Add the back, the signature or a detail.',
  },
  addPhoto: {id: 'workDetail.addPhoto', defaultMessage: 'Add photo'},
  photoKindTitle: {
    id: 'workDetail.photoKindTitle',
    defaultMessage: 'What does the photo show?',
  },
  added: {id: 'workDetail.added', defaultMessage: 'Added'},
  saveAsPreset: {
    id: 'workDetail.saveAsPreset',
    defaultMessage: 'Save as preset',
  },
  deleteWork: {id: 'workDetail.deleteWork', defaultMessage: 'Delete work'},
  trashedTitle: {
    id: 'workDetail.trashedTitle',
    defaultMessage: 'This work is in the trash',
  },
  trashedDescription: {
    id: 'workDetail.trashedDescription',
    defaultMessage: 'Restore “{title}” to see and edit it.',
  },
  restore: {id: 'workDetail.restore', defaultMessage: 'Restore'},
} satisfies MessageTable;

export const photoKindDescriptions = {
  back: {
    id: 'workDetail.photoKind.back',
    defaultMessage: 'Labels, stamps, or the reverse of a card',
  },
  signature: {
    id: 'workDetail.photoKind.signature',
    defaultMessage: 'A close-up of the signature or mark',
  },
  detail: {
    id: 'workDetail.photoKind.detail',
    defaultMessage: 'Brushwork, texture or damage',
  },
} satisfies MessageTable;
