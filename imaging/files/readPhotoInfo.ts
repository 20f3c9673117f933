import {CorruptImageError, OversizedImageError} from '../errors';
import {getUprightSize} from '../geometry/exifOrientation';
import type {PhotoInfo} from '../ImageProcessor';
import {MAX_PHOTO_PIXEL_COUNT, MAX_PHOTO_SIZE_BYTES} from '../limits';
import {parseContainer} from './parseContainer';
import {readExif} from './readExif';

/**
 * Validates a whole file without decoding its pixels.
 *
 * Throws `UnsupportedImageError`, `CorruptImageError` or `OversizedImageError`.
 */
export function readPhotoInfo(bytes: Uint8Array): PhotoInfo {
  if (bytes.length > MAX_PHOTO_SIZE_BYTES) {
    throw new OversizedImageError('sizeBytes', bytes.length);
  }
  const {format, storedSize, exif} = parseContainer(bytes);
  const pixelCount = storedSize.width * storedSize.height;
  if (pixelCount === 0) {
    throw new CorruptImageError('The header declares a width or height of 0');
  }
  if (pixelCount > MAX_PHOTO_PIXEL_COUNT) {
    throw new OversizedImageError('pixelCount', pixelCount);
  }
  const {orientation, focalLength35mm, takenAt} = readExif(exif);
  return {
    format,
    ...getUprightSize(storedSize, orientation),
    focalLength35mm,
    takenAt,
  };
}
