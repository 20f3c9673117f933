import {
  CorruptImageError,
  OversizedImageError,
  UnsupportedImageError,
} from '../errors';
import {MAX_PHOTO_PIXEL_COUNT, MAX_PHOTO_SIZE_BYTES} from '../limits';
import {detectFormat} from './detectFormat';
import {parseJpeg} from './jpeg';
import type {PhotoContainer} from './PhotoContainer';
import {parsePng} from './png';
import {parseWebp} from './webp';

function parseDetectedFormat(bytes: Uint8Array): PhotoContainer {
  const format = detectFormat(bytes);
  switch (format) {
    case 'jpeg':
      return parseJpeg(bytes);
    case 'png':
      return parsePng(bytes);
    case 'webp':
      return parseWebp(bytes);
    default:
      throw new UnsupportedImageError(format);
  }
}

/**
 * Throws `UnsupportedImageError`, `OversizedImageError` or `CorruptImageError`. The last
 * includes a truncated file, which Skia would decode with blank rows and no error.
 */
export function parseContainer(bytes: Uint8Array): PhotoContainer {
  if (bytes.length === 0) {
    throw new CorruptImageError('The file is empty');
  }
  if (bytes.length > MAX_PHOTO_SIZE_BYTES) {
    throw new OversizedImageError('sizeBytes', bytes.length);
  }
  const container = parseDetectedFormat(bytes);
  const pixelCount = container.storedSize.width * container.storedSize.height;
  if (pixelCount === 0) {
    throw new CorruptImageError('The header declares a width or height of 0');
  }
  if (pixelCount > MAX_PHOTO_PIXEL_COUNT) {
    throw new OversizedImageError('pixelCount', pixelCount);
  }
  return container;
}
