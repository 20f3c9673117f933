import type {MessageTable} from './MessageTable';

export const errorMessages = {
  unknown: {
    id: 'error.unknown',
    defaultMessage: 'That didn’t work, and nothing was lost. Try again.',
  },
  storageFull: {
    id: 'error.storageFull',
    defaultMessage:
      'Your phone’s storage is full. Free up some space, then try again.',
  },
  recordNotFound: {
    id: 'error.recordNotFound',
    defaultMessage:
      'This is no longer in your library. It may have been deleted on another device.',
  },
  rawFileUnavailable: {
    id: 'error.rawFileUnavailable',
    defaultMessage:
      'The original photo isn’t on this phone yet. Connect to the internet with cloud sync on, then try again.',
  },
  duplicateInventoryNumber: {
    id: 'error.duplicateInventoryNumber',
    defaultMessage:
      '“{otherWorkTitle}” already has the number {inventoryNumber}.',
  },
  duplicateCollectionName: {
    id: 'error.duplicateCollectionName',
    defaultMessage: 'You already have a collection named “{name}”.',
  },
  missingImage: {
    id: 'error.missingImage',
    defaultMessage:
      'The image of “{title}” hasn’t synced to this phone yet. Try again when sync has finished.',
  },
  documentUnavailable: {
    id: 'error.documentUnavailable',
    defaultMessage:
      'A PDF isn’t on this phone. If it was made on another one, turn on sync and connect to the internet.',
  },
  lastStage: {
    id: 'error.lastStage',
    defaultMessage:
      'A work needs at least one stage. To remove this photo, delete the work.',
  },
  corruptImage: {
    id: 'error.corruptImage',
    defaultMessage:
      'The file is damaged or incomplete. Save or download it again.',
  },
  unsupportedImage: {
    id: 'error.unsupportedImage',
    defaultMessage:
      '{format} files aren’t supported here. Save it as JPEG, PNG or WebP.',
  },
  unknownImageFormat: {
    id: 'error.unknownImageFormat',
    defaultMessage: 'The file isn’t a JPEG, PNG or WebP image.',
  },
  tooManyPixels: {
    id: 'error.tooManyPixels',
    defaultMessage:
      'The photo has {value, number} megapixels, and the limit is {limit, number}. Use a smaller copy.',
  },
  tooManyBytes: {
    id: 'error.tooManyBytes',
    defaultMessage:
      'The file is {value, number} MB, and the limit is {limit, number} MB. Use a smaller copy.',
  },
} satisfies MessageTable;

export const fieldErrorMessages = {
  required: {id: 'fieldError.required', defaultMessage: 'Fill in this field.'},
  invalid: {
    id: 'fieldError.invalid',
    defaultMessage: 'This value isn’t valid.',
  },
  notANumber: {id: 'fieldError.notANumber', defaultMessage: 'Enter a number.'},
  notPositive: {
    id: 'fieldError.notPositive',
    defaultMessage: 'Enter a number greater than 0.',
  },
  tooLarge: {
    id: 'fieldError.tooLarge',
    defaultMessage: 'Enter {max, number} or less.',
  },
  tooLong: {
    id: 'fieldError.tooLong',
    defaultMessage: 'Use {max, number} characters or fewer.',
  },
  yearOutOfRange: {
    id: 'fieldError.yearOutOfRange',
    defaultMessage: 'Enter a year from {min} to {max}.',
  },
  tooManyTags: {
    id: 'fieldError.tooManyTags',
    defaultMessage: 'Use {max} tags or fewer.',
  },
  tagTooLong: {
    id: 'fieldError.tagTooLong',
    defaultMessage: 'A tag can have up to {max} characters.',
  },
} satisfies MessageTable;
