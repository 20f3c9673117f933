import type {Size} from '../types';
import type {PhotoFormat} from './detectFormat';

/** The structure of a photo file, read without decoding its pixels. */
export interface PhotoContainer {
  format: PhotoFormat;
  /** Before EXIF orientation is applied. */
  storedSize: Size;
  /** A view of the file's EXIF block, from its TIFF header on. */
  exif: Uint8Array | null;
  /** Returns a file with the same encoded pixels and color profile, and no metadata but `exif`. */
  replaceMetadata(exif: Uint8Array | null): Uint8Array;
}
