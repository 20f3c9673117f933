import {CorruptImageError} from '../errors';
import {concatBytes, createDataView, encodeUtf8, hasSignature} from './bytes';
import {EXIF_SIGNATURE, skipExifSignature} from './exifSignature';
import type {PhotoContainer} from './PhotoContainer';

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;
const FRAME_HEADER_LENGTH = 6;

const FIRST_RESTART = 0xd0;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION = 0xe0;
/** Baseline, extended and progressive, with Huffman or arithmetic coding. */
const START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];

const APPLICATION_SEGMENTS = {
  jfif: {marker: 0xe0, signature: 'JFIF\0'},
  exif: {marker: 0xe1, signature: EXIF_SIGNATURE},
  xmp: {marker: 0xe1, signature: 'http://ns.adobe.com/xap/1.0/\0'},
  icc: {marker: 0xe2, signature: 'ICC_PROFILE\0'},
  adobe: {marker: 0xee, signature: 'Adobe'},
};
type SegmentType = keyof typeof APPLICATION_SEGMENTS;

/** These tell a decoder how to interpret the color channels. */
const COLOR_SEGMENT_TYPES: SegmentType[] = ['jfif', 'icc', 'adobe'];

interface Segment {
  marker: number;
  offset: number;
  payload: Uint8Array;
}

function createTruncationError(bytes: Uint8Array): CorruptImageError {
  return new CorruptImageError(`JPEG is truncated at ${bytes.length} bytes`);
}

/** Skips entropy-coded data, in which 0xFF is followed by zero, padding or a restart marker. */
function findMarker(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && offset + 1 < bytes.length) {
    const marker = bytes[offset + 1];
    const isRestart = marker >= FIRST_RESTART && marker < START_OF_IMAGE;
    if (marker !== 0 && marker !== MARKER_PREFIX && !isRestart) {
      return offset;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw createTruncationError(bytes);
}

/** Returns the segments up to and including the first one with `lastMarker`. */
function readSegments(bytes: Uint8Array, lastMarker: number): Segment[] {
  const segments: Segment[] = [];
  let endOffset = MARKER_LENGTH;
  let marker = START_OF_IMAGE;
  while (marker !== lastMarker) {
    const offset = findMarker(bytes, endOffset);
    marker = bytes[offset + 1];
    const length =
      marker === END_OF_IMAGE
        ? 0
        : (bytes[offset + 2] << 8) | bytes[offset + 3];
    endOffset = offset + MARKER_LENGTH + length;
    const payload = bytes.subarray(offset + SEGMENT_HEADER_LENGTH, endOffset);
    segments.push({marker, offset, payload});
  }
  return segments;
}

/** Searches backward, so a complete file costs almost nothing. */
function hasEndMarker(bytes: Uint8Array, scanOffset: number): boolean {
  let offset = bytes.lastIndexOf(END_OF_IMAGE);
  while (offset > scanOffset && bytes[offset - 1] !== MARKER_PREFIX) {
    offset = bytes.lastIndexOf(END_OF_IMAGE, offset - 1);
  }
  return offset > scanOffset;
}

function hasType(segment: Segment, type: SegmentType): boolean {
  const {marker, signature} = APPLICATION_SEGMENTS[type];
  return segment.marker === marker && hasSignature(segment.payload, signature);
}

function isNeededForDecoding(segment: Segment): boolean {
  return (
    segment.marker < FIRST_APPLICATION ||
    COLOR_SEGMENT_TYPES.some(type => hasType(segment, type))
  );
}

function createSegment(type: SegmentType, contents: Uint8Array): Uint8Array {
  const {marker, signature} = APPLICATION_SEGMENTS[type];
  const length = MARKER_LENGTH + signature.length + contents.length;
  if (length > 0xffff) {
    throw new RangeError(`JPEG ${type} segment is too long: ${length} bytes`);
  }
  return concatBytes([
    Uint8Array.of(MARKER_PREFIX, marker, length >> 8, length & 0xff),
    encodeUtf8(signature),
    contents,
  ]);
}

/** Copies the kept segments, each with the scan data that follows it, and adds `newSegments`. */
function rebuildFile(
  bytes: Uint8Array,
  segments: Segment[],
  isKept: (segment: Segment) => boolean,
  newSegments: Uint8Array[],
): Uint8Array {
  const parts = segments.flatMap((segment, index) =>
    isKept(segment)
      ? [bytes.subarray(segment.offset, segments[index + 1]?.offset)]
      : [],
  );
  // A JFIF segment must stay first.
  parts.splice(hasType(segments[0], 'jfif') ? 1 : 0, 0, ...newSegments);
  return concatBytes([bytes.subarray(0, MARKER_LENGTH), ...parts]);
}

/** Also drops what follows the image: gain maps, depth maps and motion-photo video. */
function replaceMetadata(
  bytes: Uint8Array,
  exif: Uint8Array | null,
): Uint8Array {
  const segments = readSegments(bytes, END_OF_IMAGE);
  const imageLength = segments[segments.length - 1].offset + MARKER_LENGTH;
  return rebuildFile(
    bytes.subarray(0, imageLength),
    segments,
    isNeededForDecoding,
    exif ? [createSegment('exif', exif)] : [],
  );
}

export function hasJpegProfile(bytes: Uint8Array): boolean {
  return readSegments(bytes, START_OF_SCAN).some(segment =>
    hasType(segment, 'icc'),
  );
}

export function createJpegTags(
  iccProfile: Uint8Array,
  xmp?: string,
): Uint8Array {
  const partNumberAndCount = Uint8Array.of(1, 1);
  return concatBytes([
    ...(xmp ? [createSegment('xmp', encodeUtf8(xmp))] : []),
    createSegment('icc', concatBytes([partNumberAndCount, iccProfile])),
  ]);
}

/** Inserts the result of `createJpegTags` in place of any existing color profile. */
export function insertJpegTags(
  bytes: Uint8Array,
  tags: Uint8Array,
): Uint8Array {
  const segments = readSegments(bytes, START_OF_SCAN);
  return rebuildFile(bytes, segments, segment => !hasType(segment, 'icc'), [
    tags,
  ]);
}

export function parseJpeg(bytes: Uint8Array): PhotoContainer {
  const segments = readSegments(bytes, START_OF_SCAN);
  if (!hasEndMarker(bytes, segments[segments.length - 1].offset)) {
    throw createTruncationError(bytes);
  }
  const frame = segments.find(({marker}) =>
    START_OF_FRAME_MARKERS.includes(marker),
  );
  if (!frame || frame.payload.length < FRAME_HEADER_LENGTH) {
    throw new CorruptImageError('JPEG has no valid frame header');
  }
  const frameView = createDataView(frame.payload);
  const exifSegment = segments.find(segment => hasType(segment, 'exif'));
  return {
    format: 'jpeg',
    storedSize: {width: frameView.getUint16(3), height: frameView.getUint16(1)},
    exif: exifSegment ? skipExifSignature(exifSegment.payload) : null,
    replaceMetadata: exif => replaceMetadata(bytes, exif),
  };
}
