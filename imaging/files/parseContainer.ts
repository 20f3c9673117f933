import {CorruptImageError, UnsupportedImageError} from '../errors';
import {detectFormat} from './detectFormat';
import {parseJpeg} from './jpeg';
import type {PhotoContainer} from './PhotoContainer';
import {parsePng} from './png';
import {parseWebp} from './webp';

/** Also rejects a truncated file, which Skia would decode with blank rows and no error. */
export function parseContainer(bytes: Uint8Array): PhotoContainer {
  if (bytes.length === 0) {
    throw new CorruptImageError('The file is empty');
  }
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
