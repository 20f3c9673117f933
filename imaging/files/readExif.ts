import {isValid} from 'date-fns/isValid';
import {parseISO} from 'date-fns/parseISO';
import {load as loadTags, type Tags} from 'exifreader';

interface ExifInfo {
  /** 1 to 8 in a valid file. */
  orientation: number;
  focalLength35mm: number | null;
  takenAt: string | null;
  /** A camera that is set to Adobe RGB says so here, and embeds no ICC profile. */
  isAdobeRgb: boolean;
}

const TAG_NAMES = [
  'DateTimeOriginal',
  'FocalLengthIn35mmFilm',
  'InteroperabilityIndex',
  'OffsetTimeOriginal',
  'Orientation',
];

const ADOBE_RGB_INDEX = 'R03';

function readTags(exif: Uint8Array): Partial<Tags> {
  try {
    return loadTags(exif, {includeTags: {exif: TAG_NAMES}});
  } catch {
    // Unreadable metadata does not make the pixels unusable.
    return {};
  }
}

/** Parses `YYYY:MM:DD hh:mm:ss`. Without a valid offset, it is in the device's time zone. */
function parseExifTime(dateTime: string, utcOffset: string): string | null {
  const time = parseISO(
    dateTime.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T') +
      (/^[+-]\d\d:\d\d$/.test(utcOffset) ? utcOffset : ''),
  );
  return isValid(time) ? time.toISOString() : null;
}

export function readExif(exif: Uint8Array | null): ExifInfo {
  const tags = exif ? readTags(exif) : {};
  return {
    orientation: Number(tags.Orientation?.value ?? 1),
    // Zero means unknown.
    focalLength35mm: Number(tags.FocalLengthIn35mmFilm?.value) || null,
    takenAt: parseExifTime(
      String(tags.DateTimeOriginal?.description ?? ''),
      String(tags.OffsetTimeOriginal?.description ?? ''),
    ),
    isAdobeRgb: tags.InteroperabilityIndex?.description === ADOBE_RGB_INDEX,
  };
}
