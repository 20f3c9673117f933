import {getUprightSize} from '../geometry/exifOrientation';
import type {PhotoInfo} from '../ImageProcessor';
import {parseContainer} from './parseContainer';
import {readExif} from './readExif';

/** Validates a whole file without decoding its pixels. Throws the errors of `parseContainer`. */
export function readPhotoInfo(bytes: Uint8Array): PhotoInfo {
  const {format, storedSize, exif} = parseContainer(bytes);
  const {orientation, focalLength35mm, takenAt} = readExif(exif);
  return {
    format,
    ...getUprightSize(storedSize, orientation),
    focalLength35mm,
    takenAt,
  };
}
