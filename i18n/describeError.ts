import type {IntlShape} from 'react-intl';
import {
  DuplicateCollectionNameError,
  DuplicateInventoryNumberError,
  LastStageError,
  RawFileUnavailableError,
  RecordNotFoundError,
  StorageFullError,
} from '../catalog/errors';
import {InvalidFieldsError, type FieldError} from '../catalog/validation';
import {MissingImageError} from '../exporting/errors';
import {
  CorruptImageError,
  OversizedImageError,
  UnsupportedImageError,
} from '../imaging/errors';
import {MAX_PHOTO_PIXEL_COUNT, MAX_PHOTO_SIZE_BYTES} from '../imaging/limits';
import {DocumentFileUnavailableError} from '../studio/documents/errors';
import {errorMessages, fieldErrorMessages} from './errorMessages';

const MESSAGES_BY_ERROR_CLASS = [
  {ErrorClass: StorageFullError, message: errorMessages.storageFull},
  {ErrorClass: RecordNotFoundError, message: errorMessages.recordNotFound},
  {
    ErrorClass: RawFileUnavailableError,
    message: errorMessages.rawFileUnavailable,
  },
  {ErrorClass: LastStageError, message: errorMessages.lastStage},
  {ErrorClass: CorruptImageError, message: errorMessages.corruptImage},
  {
    ErrorClass: DocumentFileUnavailableError,
    message: errorMessages.documentUnavailable,
  },
];

const IMAGE_LIMITS = {
  pixelCount: {
    message: errorMessages.tooManyPixels,
    limit: MAX_PHOTO_PIXEL_COUNT,
  },
  sizeBytes: {message: errorMessages.tooManyBytes, limit: MAX_PHOTO_SIZE_BYTES},
};

export function describeFieldError(
  {formatMessage}: IntlShape,
  {code, ...values}: FieldError,
): string {
  return formatMessage(fieldErrorMessages[code], values);
}

/** Says in the user's words what went wrong. An error of an unknown type gives `fallbackMessage`. */
export function describeError(
  intl: IntlShape,
  error: unknown,
  fallbackMessage?: string,
): string {
  const {formatMessage} = intl;
  if (error instanceof InvalidFieldsError) {
    return describeFieldError(intl, Object.values(error.fieldErrors)[0]);
  }
  if (error instanceof DuplicateInventoryNumberError) {
    return formatMessage(errorMessages.duplicateInventoryNumber, {
      ...error.clash,
    });
  }
  if (error instanceof DuplicateCollectionNameError) {
    return formatMessage(errorMessages.duplicateCollectionName, {
      name: error.collectionName,
    });
  }
  if (error instanceof MissingImageError) {
    return formatMessage(errorMessages.missingImage, {title: error.workTitle});
  }
  if (error instanceof UnsupportedImageError) {
    return error.format === 'unknown'
      ? formatMessage(errorMessages.unknownImageFormat)
      : formatMessage(errorMessages.unsupportedImage, {
          format: error.format.toUpperCase(),
        });
  }
  if (error instanceof OversizedImageError) {
    const {message, limit} = IMAGE_LIMITS[error.quantity];
    return formatMessage(message, {
      value: Math.ceil(error.value / 1e6),
      limit: limit / 1e6,
    });
  }
  const match = MESSAGES_BY_ERROR_CLASS.find(
    ({ErrorClass}) => error instanceof ErrorClass,
  );
  if (match) {
    return formatMessage(match.message);
  }
  return fallbackMessage ?? formatMessage(errorMessages.unknown);
}
