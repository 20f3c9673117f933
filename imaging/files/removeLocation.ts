import {filterExif} from './filterExif';
import {parseContainer} from './parseContainer';

/**
 * Returns a copy of a JPEG, PNG or WebP file without anything that can hold a location:
 * GPS tags, maker notes, XMP, IPTC, comments, secondary images and trailing video.
 * The encoded pixels, color profile, orientation, camera settings and date are kept.
 */
export function removeLocation(bytes: Uint8Array): Uint8Array {
  const container = parseContainer(bytes);
  return container.replaceMetadata(
    container.exif && filterExif(container.exif),
  );
}
