import type {UnsupportedFormat} from './files/detectFormat';
import {MAX_PHOTO_PIXEL_COUNT, MAX_PHOTO_SIZE_BYTES} from './limits';

export class UnsupportedImageError extends Error {
  readonly name = 'UnsupportedImageError';

  constructor(readonly format: UnsupportedFormat) {
    super(`Expected JPEG, PNG or WebP, received format "${format}"`);
  }
}

export class CorruptImageError extends Error {
  readonly name = 'CorruptImageError';
}

const LIMITS = {
  pixelCount: MAX_PHOTO_PIXEL_COUNT,
  sizeBytes: MAX_PHOTO_SIZE_BYTES,
};

export class OversizedImageError extends Error {
  readonly name = 'OversizedImageError';

  constructor(
    readonly quantity: keyof typeof LIMITS,
    readonly value: number,
  ) {
    super(`${quantity} ${value} exceeds the limit of ${LIMITS[quantity]}`);
  }
}
