import {hasSignature} from './bytes';

export const EXIF_SIGNATURE = 'Exif\0\0';

/** Only JPEG specifies the signature, but some encoders copy it into PNG and WebP chunks. */
export function skipExifSignature(payload: Uint8Array): Uint8Array {
  return hasSignature(payload, EXIF_SIGNATURE)
    ? payload.subarray(EXIF_SIGNATURE.length)
    : payload;
}
