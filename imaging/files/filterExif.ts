import {concatBytes, createDataView, hasSignature} from './bytes';

const TIFF_HEADER_LENGTH = 8;
const ENTRY_COUNT_LENGTH = 2;
const ENTRY_LENGTH = 12;
const ENTRY_VALUE_OFFSET = 8;
const POINTER_LENGTH = 4;
/** No retained tag needs more, and the result must fit in one JPEG segment. */
const MAX_VALUE_LENGTH = 256;

/** Bytes per value of the TIFF types ASCII, SHORT, LONG, RATIONAL, SRATIONAL and IFD. */
const TYPE_LENGTHS: Record<number, number | undefined> = {
  2: 1,
  3: 2,
  4: 4,
  5: 8,
  10: 8,
  13: 4,
};

interface DirectoryFilter {
  tags: number[];
  /** The directory that the entry with `pointerTag` refers to. */
  child?: DirectoryFilter & {pointerTag: number};
}

/** An allowlist, because maker notes, comments and the thumbnail can hold a location too. */
const RETAINED_TAGS: DirectoryFilter = {
  tags: [
    0x010f, // Make
    0x0110, // Model
    0x0112, // Orientation
  ],
  child: {
    pointerTag: 0x8769, // Exif IFD
    tags: [
      0x829a, // ExposureTime
      0x829d, // FNumber
      0x8827, // ISO
      0x9003, // DateTimeOriginal
      0x9011, // OffsetTimeOriginal
      0x9204, // ExposureBiasValue
      0x920a, // FocalLength
      0xa001, // ColorSpace
      0xa405, // FocalLengthIn35mmFilm
      0xa434, // LensModel
    ],
    child: {
      pointerTag: 0xa005, // Interoperability IFD
      tags: [0x0001], // InteroperabilityIndex
    },
  },
};

interface Entry {
  tag: number;
  /** The tag, type and count fields. */
  header: Uint8Array;
  value: Uint8Array;
}

function isLittleEndian(exif: Uint8Array): boolean {
  return hasSignature(exif, 'II');
}

/** Skips malformed entries, which editors often leave in photos that are otherwise intact. */
function readEntries(exif: Uint8Array, directoryOffset: number): Entry[] {
  const firstOffset = directoryOffset + ENTRY_COUNT_LENGTH;
  if (firstOffset > exif.length) {
    return [];
  }
  const view = createDataView(exif);
  const littleEndian = isLittleEndian(exif);
  const entryCount = Math.min(
    view.getUint16(directoryOffset, littleEndian),
    Math.floor((exif.length - firstOffset) / ENTRY_LENGTH),
  );
  const entriesByTag = new Map<number, Entry>();
  for (let index = 0; index < entryCount; index++) {
    const offset = firstOffset + index * ENTRY_LENGTH;
    const tag = view.getUint16(offset, littleEndian);
    const type = view.getUint16(offset + 2, littleEndian);
    const count = view.getUint32(offset + 4, littleEndian);
    const length = (TYPE_LENGTHS[type] ?? 0) * count;
    const inlineOffset = offset + ENTRY_VALUE_OFFSET;
    const valueOffset =
      length <= POINTER_LENGTH
        ? inlineOffset
        : view.getUint32(inlineOffset, littleEndian);
    const value = exif.subarray(valueOffset, valueOffset + length);
    if (length > 0 && length <= MAX_VALUE_LENGTH && value.length === length) {
      const header = exif.subarray(offset, inlineOffset);
      entriesByTag.set(tag, {tag, header, value});
    }
  }
  return [...entriesByTag.values()];
}

/** Returns the filtered directory and its values, with pointers that are valid at `targetOffset`. */
function copyDirectory(
  exif: Uint8Array,
  pointer: Uint8Array,
  targetOffset: number,
  {tags, child}: DirectoryFilter,
): Uint8Array {
  const littleEndian = isLittleEndian(exif);
  const sourceOffset = createDataView(pointer).getUint32(0, littleEndian);
  const entries = readEntries(exif, sourceOffset).filter(
    ({tag, value}) =>
      tags.includes(tag) ||
      (tag === child?.pointerTag && value.length === POINTER_LENGTH),
  );
  const table = new Uint8Array(
    ENTRY_COUNT_LENGTH + entries.length * ENTRY_LENGTH + POINTER_LENGTH,
  );
  const view = createDataView(table);
  view.setUint16(0, entries.length, littleEndian);

  const parts: Uint8Array[] = [table];
  let valueOffset = targetOffset + table.length;
  entries.forEach((entry, index) => {
    const offset = ENTRY_COUNT_LENGTH + index * ENTRY_LENGTH;
    const value =
      entry.tag === child?.pointerTag
        ? copyDirectory(exif, entry.value, valueOffset, child)
        : entry.value;
    table.set(entry.header, offset);
    if (value.length <= POINTER_LENGTH) {
      table.set(value, offset + ENTRY_VALUE_OFFSET);
    } else {
      const padding = new Uint8Array(value.length % 2);
      view.setUint32(offset + ENTRY_VALUE_OFFSET, valueOffset, littleEndian);
      parts.push(value, padding);
      valueOffset += value.length + padding.length;
    }
  });
  return concatBytes(parts);
}

/** Returns an EXIF block with only the camera, exposure, orientation and date, or null if `exif` has no valid header. */
export function filterExif(exif: Uint8Array): Uint8Array | null {
  const hasHeader = hasSignature(exif, 'II*\0') || hasSignature(exif, 'MM\0*');
  if (!hasHeader || exif.length < TIFF_HEADER_LENGTH) {
    return null;
  }
  const header = Uint8Array.from(exif.subarray(0, TIFF_HEADER_LENGTH));
  const pointer = header.subarray(-POINTER_LENGTH);
  const directory = copyDirectory(exif, pointer, header.length, RETAINED_TAGS);
  createDataView(pointer).setUint32(0, header.length, isLittleEndian(exif));
  return concatBytes([header, directory]);
}
