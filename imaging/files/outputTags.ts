import type {ImageEncoding} from '../ImageProcessor';
import {createSrgbProfile} from './iccProfiles';
import {createJpegTags, insertJpegTags} from './jpeg';
import {createPngSrgbTags, insertPngTags} from './png';

/** The metadata that Skia's encoders cannot write. */
export interface OutputTags {
  sizeBytes: number;
  insertInto(encodedImage: Uint8Array): Uint8Array;
}

/** Prepares the sRGB tag and the optional XMP packet of one output file. */
export function createOutputTags(
  format: ImageEncoding['format'],
  xmp?: string,
): OutputTags {
  const [tags, insertTags] =
    format === 'png'
      ? [createPngSrgbTags(xmp), insertPngTags]
      : [createJpegTags(createSrgbProfile(), xmp), insertJpegTags];
  return {
    sizeBytes: tags.length,
    insertInto: encodedImage => insertTags(encodedImage, tags),
  };
}
