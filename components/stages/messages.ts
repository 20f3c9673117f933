import type {MessageTable} from '../../i18n/MessageTable';

export const messages = {
  stageNumber: {id: 'stages.stageNumber', defaultMessage: 'Stage {number}'},
  mainImage: {id: 'stages.mainImage', defaultMessage: 'Main image'},
} satisfies MessageTable;

export const photoKindMessages = {
  back: {id: 'photoKind.back', defaultMessage: 'Back'},
  signature: {id: 'photoKind.signature', defaultMessage: 'Signature'},
  detail: {id: 'photoKind.detail', defaultMessage: 'Detail'},
} satisfies MessageTable;
