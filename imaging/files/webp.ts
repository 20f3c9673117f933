import {CorruptImageError} from '../errors';
import type {Size} from '../types';
import {concatBytes, createDataView, encodeUtf8, readLatin1} from './bytes';
import {skipExifSignature} from './exifSignature';
import type {PhotoContainer} from './PhotoContainer';

const FILE_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_LENGTH_OFFSET = 4;
const XMP_FLAG = 0x04;
const EXIF_FLAG = 0x08;
const LOW_14_BITS = 0x3fff;

const PIXEL_AND_COLOR_CHUNK_TYPES = new Set([
  'ICCP',
  'ANIM',
  'ANMF',
  'ALPH',
  'VP8 ',
  'VP8L',
]);

interface Chunk {
  type: string;
  payload: Uint8Array;
}

function readChunks(bytes: Uint8Array): Chunk[] {
  const view = createDataView(bytes);
  const fileLength =
    CHUNK_HEADER_LENGTH + view.getUint32(CHUNK_LENGTH_OFFSET, true);
  if (fileLength > bytes.length) {
    throw new CorruptImageError(`WebP is truncated at ${bytes.length} bytes`);
  }
  const chunks: Chunk[] = [];
  let offset = FILE_HEADER_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= fileLength) {
    const length = view.getUint32(offset + CHUNK_LENGTH_OFFSET, true);
    const payloadOffset = offset + CHUNK_HEADER_LENGTH;
    chunks.push({
      type: readLatin1(bytes, offset, 4),
      payload: bytes.subarray(payloadOffset, payloadOffset + length),
    });
    offset = payloadOffset + length + (length % 2);
  }
  return chunks;
}

function createChunk({type, payload}: Chunk): Uint8Array {
  const paddedLength = payload.length + (payload.length % 2);
  const chunk = new Uint8Array(CHUNK_HEADER_LENGTH + paddedLength);
  chunk.set(encodeUtf8(type));
  createDataView(chunk).setUint32(CHUNK_LENGTH_OFFSET, payload.length, true);
  chunk.set(payload, CHUNK_HEADER_LENGTH);
  return chunk;
}

/** The extended, lossy and lossless layouts of RFC 9649 each pack the size differently. */
function readSize({type, payload}: Chunk): Size {
  const view = createDataView(payload);
  if (type === 'VP8X' && payload.length >= 10) {
    return {
      width: (view.getUint32(3, true) >>> 8) + 1,
      height: (view.getUint32(6, true) >>> 8) + 1,
    };
  }
  if (type === 'VP8 ' && payload.length >= 10) {
    return {
      width: view.getUint16(6, true) & LOW_14_BITS,
      height: view.getUint16(8, true) & LOW_14_BITS,
    };
  }
  if (type === 'VP8L' && payload.length >= 5) {
    const sizeBits = view.getUint32(1, true);
    return {
      width: (sizeBits & LOW_14_BITS) + 1,
      height: ((sizeBits >>> 14) & LOW_14_BITS) + 1,
    };
  }
  throw new CorruptImageError(`WebP starts with an invalid "${type}" chunk`);
}

function replaceMetadataChunks(
  [header, ...otherChunks]: Chunk[],
  exif: Uint8Array | null,
): Chunk[] {
  if (header.type !== 'VP8X') {
    return [header];
  }
  const payload = Uint8Array.from(header.payload);
  payload[0] = (payload[0] & ~(XMP_FLAG | EXIF_FLAG)) | (exif ? EXIF_FLAG : 0);
  return [
    {type: 'VP8X', payload},
    ...otherChunks.filter(({type}) => PIXEL_AND_COLOR_CHUNK_TYPES.has(type)),
    ...(exif ? [{type: 'EXIF', payload: exif}] : []),
  ];
}

export function parseWebp(bytes: Uint8Array): PhotoContainer {
  const chunks = readChunks(bytes);
  if (chunks.length === 0) {
    throw new CorruptImageError('WebP has no chunks');
  }
  const exifChunk = chunks.find(({type}) => type === 'EXIF');
  return {
    format: 'webp',
    storedSize: readSize(chunks[0]),
    exif: exifChunk ? skipExifSignature(exifChunk.payload) : null,
    replaceMetadata: exif =>
      createChunk({
        type: 'RIFF',
        payload: concatBytes([
          encodeUtf8('WEBP'),
          ...replaceMetadataChunks(chunks, exif).map(createChunk),
        ]),
      }),
  };
}
