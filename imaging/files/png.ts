import {buf as computeCrc32} from 'crc-32';
import {CorruptImageError} from '../errors';
import {concatBytes, createDataView, encodeUtf8, readLatin1} from './bytes';
import {skipExifSignature} from './exifSignature';
import type {PhotoContainer} from './PhotoContainer';

const SIGNATURE_LENGTH = 8;
const CHUNK_TYPE_OFFSET = 4;
const CHUNK_HEADER_LENGTH = 8;
const CRC_LENGTH = 4;
const CHUNK_OVERHEAD = CHUNK_HEADER_LENGTH + CRC_LENGTH;
const IMAGE_HEADER_LENGTH = 13;

const PERCEPTUAL_RENDERING_INTENT = 0;
/** The keyword, then empty compression, language and translation fields. */
const XMP_TEXT_HEADER = 'XML:com.adobe.xmp\0\0\0\0\0';

const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'tRNS', 'pHYs', 'IDAT', 'IEND'];
const COLOR_CHUNK_TYPES = ['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'];

interface Chunk {
  type: string;
  /** With the header and the CRC. */
  bytes: Uint8Array;
}

function readChunks(bytes: Uint8Array): Chunk[] {
  const view = createDataView(bytes);
  const chunks: Chunk[] = [];
  let offset = SIGNATURE_LENGTH;
  while (offset + CHUNK_OVERHEAD <= bytes.length) {
    const type = readLatin1(bytes, offset + CHUNK_TYPE_OFFSET, 4);
    const endOffset = offset + CHUNK_OVERHEAD + view.getUint32(offset);
    chunks.push({type, bytes: bytes.subarray(offset, endOffset)});
    if (type === 'IEND') {
      return chunks;
    }
    offset = endOffset;
  }
  throw new CorruptImageError(`PNG is truncated at ${bytes.length} bytes`);
}

function getPayload(chunk: Chunk): Uint8Array {
  return chunk.bytes.subarray(CHUNK_HEADER_LENGTH, -CRC_LENGTH);
}

function createChunk(type: string, payload: Uint8Array): Uint8Array {
  const chunk = new Uint8Array(CHUNK_OVERHEAD + payload.length);
  const view = createDataView(chunk);
  const crcOffset = chunk.length - CRC_LENGTH;
  view.setUint32(0, payload.length);
  chunk.set(encodeUtf8(type), CHUNK_TYPE_OFFSET);
  chunk.set(payload, CHUNK_HEADER_LENGTH);
  view.setInt32(
    crcOffset,
    computeCrc32(chunk.subarray(CHUNK_TYPE_OFFSET, crcOffset)),
  );
  return chunk;
}

function rebuildFile(
  bytes: Uint8Array,
  keptTypes: string[],
  newChunks: Uint8Array[],
): Uint8Array {
  const [imageHeader, ...keptChunks] = readChunks(bytes)
    .filter(({type}) => keptTypes.includes(type))
    .map(chunk => chunk.bytes);
  return concatBytes([
    bytes.subarray(0, SIGNATURE_LENGTH),
    imageHeader,
    ...newChunks,
    ...keptChunks,
  ]);
}

export function createPngSrgbTags(xmp?: string): Uint8Array {
  return concatBytes([
    createChunk('sRGB', Uint8Array.of(PERCEPTUAL_RENDERING_INTENT)),
    ...(xmp ? [createChunk('iTXt', encodeUtf8(XMP_TEXT_HEADER + xmp))] : []),
  ]);
}

/** Inserts the result of `createPngSrgbTags` in place of any existing color profile. */
export function insertPngTags(bytes: Uint8Array, tags: Uint8Array): Uint8Array {
  return rebuildFile(bytes, PIXEL_CHUNK_TYPES, [tags]);
}

export function parsePng(bytes: Uint8Array): PhotoContainer {
  const chunks = readChunks(bytes);
  const header = getPayload(chunks[0]);
  if (chunks[0].type !== 'IHDR' || header.length !== IMAGE_HEADER_LENGTH) {
    throw new CorruptImageError('PNG does not start with a valid IHDR chunk');
  }
  const headerView = createDataView(header);
  const exifChunk = chunks.find(({type}) => type === 'eXIf');
  return {
    format: 'png',
    storedSize: {
      width: headerView.getUint32(0),
      height: headerView.getUint32(4),
    },
    exif: exifChunk ? skipExifSignature(getPayload(exifChunk)) : null,
    replaceMetadata: exif =>
      rebuildFile(
        bytes,
        [...PIXEL_CHUNK_TYPES, ...COLOR_CHUNK_TYPES],
        exif ? [createChunk('eXIf', exif)] : [],
      ),
  };
}
