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

const PIXEL_AND_COLOR_CHUNK_TYPES = new Set([
  'IHDR',
  'PLTE',
  'IDAT',
  'IEND',
  'tRNS',
  'cHRM',
  'cICP',
  'gAMA',
  'iCCP',
  'sBIT',
  'sRGB',
  'pHYs',
]);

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

export function createPngChunk(type: string, payload: Uint8Array): Uint8Array {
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

/** Inserts after IHDR, which must come first. */
export function insertPngChunks(
  bytes: Uint8Array,
  newChunks: Uint8Array[],
): Uint8Array {
  const offset = SIGNATURE_LENGTH + CHUNK_OVERHEAD + IMAGE_HEADER_LENGTH;
  return concatBytes([
    bytes.subarray(0, offset),
    ...newChunks,
    bytes.subarray(offset),
  ]);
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
    replaceMetadata(exif) {
      const keptChunks = chunks
        .filter(({type}) => PIXEL_AND_COLOR_CHUNK_TYPES.has(type))
        .map(chunk => chunk.bytes);
      return insertPngChunks(
        concatBytes([bytes.subarray(0, SIGNATURE_LENGTH), ...keptChunks]),
        exif ? [createPngChunk('eXIf', exif)] : [],
      );
    },
  };
}
