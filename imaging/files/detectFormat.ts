import {readLatin1} from './bytes';

export type PhotoFormat = 'jpeg' | 'png' | 'webp';

/** `tiff` includes DNG and most other camera raw formats. */
export type UnsupportedFormat =
  'avif' | 'bmp' | 'gif' | 'heic' | 'pdf' | 'psd' | 'tiff' | 'unknown';

const SIGNATURE_LENGTH = 12;

const SIGNATURES: [PhotoFormat | UnsupportedFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['avif', /^.{4}ftypavi[fs]/s],
  ['heic', /^.{4}ftyp(?:he[iv][cmsx]|m[is]f1)/s],
  ['tiff', /^(?:II[*+]\0|MM\0[*+])/],
  ['gif', /^GIF8/],
  ['bmp', /^BM/],
  ['pdf', /^%PDF/],
  ['psd', /^8BPS/],
];

/** Identifies a file by its first 12 bytes, because pickers report wrong names and MIME types. */
export function detectFormat(
  bytes: Uint8Array,
): PhotoFormat | UnsupportedFormat {
  const signature = readLatin1(bytes, 0, SIGNATURE_LENGTH);
  const match = SIGNATURES.find(([, pattern]) => pattern.test(signature));
  return match ? match[0] : 'unknown';
}
