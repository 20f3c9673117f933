import {getUprightSize} from '../geometry/exifOrientation';
import type {Size} from '../types';
import {createAdobeRgbProfile} from './iccProfiles';
import {createJpegTags, hasJpegProfile, insertJpegTags} from './jpeg';
import {parseContainer} from './parseContainer';
import {readExif} from './readExif';

export interface EncodedPhoto {
  bytes: Uint8Array;
  /** The EXIF orientation, which the renderer must apply. */
  orientation: number;
  uprightSize: Size;
}

/**
 * Validates a photo and erases the EXIF block of `fileBytes` in place. Skia would apply the
 * orientation to only some formats, and would hold the pixels twice to do so.
 */
export function prepareForDecoding(fileBytes: Uint8Array): EncodedPhoto {
  const {format, storedSize, exif} = parseContainer(fileBytes);
  const {orientation, isAdobeRgb} = readExif(exif);
  exif?.fill(0);
  const needsAdobeProfile =
    isAdobeRgb && format === 'jpeg' && !hasJpegProfile(fileBytes);
  return {
    bytes: needsAdobeProfile
      ? insertJpegTags(fileBytes, createJpegTags(createAdobeRgbProfile()))
      : fileBytes,
    orientation,
    uprightSize: getUprightSize(storedSize, orientation),
  };
}
