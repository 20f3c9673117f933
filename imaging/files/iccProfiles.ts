import {decodeSrgb} from '../color/srgb';
import type {Matrix3, Vector3} from '../geometry/matrix3';
import {concatBytes, createDataView, encodeUtf8} from './bytes';

const HEADER_LENGTH = 128;
const TAG_COUNT_LENGTH = 4;
const TAG_ENTRY_LENGTH = 12;
const VERSION_2_1 = 0x02100000;
/** 1 January 2027, as two words of 16-bit fields: year and month, day and hour. */
const CREATION_DATE = [(2027 << 16) | 1, 1 << 16];
/** The empty Unicode and ScriptCode parts of a description, after its terminator. */
const DESCRIPTION_TRAILER_LENGTH = 79;
const D50_WHITE: Vector3 = [0.9642, 1, 0.82491];

/** Encodes text as is, and numbers as big-endian 32-bit words. */
function encodeFields(...fields: (string | number)[]): Uint8Array {
  return concatBytes(
    fields.map(field =>
      typeof field === 'string'
        ? encodeUtf8(field)
        : Uint8Array.of(field >> 24, field >> 16, field >> 8, field),
    ),
  );
}

function convertToFixedPoint(xyz: Vector3): number[] {
  return xyz.map(value => Math.round(value * 0x10000));
}

function createXyzTag(xyz: Vector3): Uint8Array {
  return encodeFields('XYZ ', 0, ...convertToFixedPoint(xyz));
}

/** Has one point for each 8-bit value. */
function createCurveTag(decodeValue: (value: number) => number): Uint8Array {
  const pointCount = 256;
  const points = new Uint8Array(2 * pointCount);
  const view = createDataView(points);
  for (let value = 0; value < pointCount; value++) {
    view.setUint16(2 * value, Math.round(decodeValue(value) * 0xffff));
  }
  return concatBytes([encodeFields('curv', 0, pointCount), points]);
}

function createHeader(profileLength: number): Uint8Array {
  const header = new Uint8Array(HEADER_LENGTH);
  header.set(
    encodeFields(profileLength, 0, VERSION_2_1, 'mntr', 'RGB ', 'XYZ '),
  );
  header.set(encodeFields(...CREATION_DATE, 0, 'acsp'), 24);
  header.set(encodeFields(...convertToFixedPoint(D50_WHITE)), 68);
  return header;
}

/** Builds a matrix profile as ICC.1:2001-04 defines it. The primaries are XYZ values under D50. */
function createProfile(
  description: string,
  [red, green, blue]: Matrix3,
  decodeValue: (value: number) => number,
): Uint8Array {
  const curve = createCurveTag(decodeValue);
  const trailer = '\0'.repeat(DESCRIPTION_TRAILER_LENGTH);
  const tags = Object.entries({
    desc: encodeFields('desc', 0, description.length + 1, description, trailer),
    cprt: encodeFields('text', 0, 'Public domain\0'),
    wtpt: createXyzTag(D50_WHITE),
    rXYZ: createXyzTag(red),
    gXYZ: createXyzTag(green),
    bXYZ: createXyzTag(blue),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
  const table = [encodeFields(tags.length)];
  const contents: Uint8Array[] = [];
  let offset =
    HEADER_LENGTH + TAG_COUNT_LENGTH + tags.length * TAG_ENTRY_LENGTH;
  for (const [signature, tag] of tags) {
    const padding = new Uint8Array((4 - (tag.length % 4)) % 4);
    table.push(encodeFields(signature, offset, tag.length));
    contents.push(tag, padding);
    offset += tag.length + padding.length;
  }
  return concatBytes([createHeader(offset), ...table, ...contents]);
}

export function createSrgbProfile(): Uint8Array {
  return createProfile(
    'sRGB IEC61966-2.1',
    [
      [0.43607, 0.22249, 0.01392],
      [0.38515, 0.71687, 0.09708],
      [0.14307, 0.06061, 0.7141],
    ],
    decodeSrgb,
  );
}

export function createAdobeRgbProfile(): Uint8Array {
  return createProfile(
    'Compatible with Adobe RGB (1998)',
    [
      [0.60974, 0.31111, 0.01947],
      [0.20528, 0.62567, 0.06087],
      [0.14919, 0.06322, 0.74457],
    ],
    value => (value / 255) ** (563 / 256),
  );
}
