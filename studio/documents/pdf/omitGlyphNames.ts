// The layout of OpenType's table directory, in bytes.
const TABLE_COUNT_OFFSET = 4;
const FIRST_RECORD_OFFSET = 12;
const RECORD_SIZE = 16;
const TABLE_POINTER_OFFSET = 8;

/** "post" in ASCII. */
const POST_TABLE_TAG = 0x706f7374;
const POST_VERSION_WITHOUT_GLYPH_NAMES = 0x00030000;

/**
 * Returns a copy of `fontFile` whose `post` table declares no glyph names. pdf-lib reads only
 * that table's header, but fontkit decodes every name, which is 30% of a certificate's time on Hermes.
 */
export function omitGlyphNames(fontFile: Uint8Array): Uint8Array {
  const copy = new Uint8Array(fontFile);
  const view = new DataView(copy.buffer);
  for (let index = 0; index < view.getUint16(TABLE_COUNT_OFFSET); index++) {
    const recordOffset = FIRST_RECORD_OFFSET + index * RECORD_SIZE;
    if (view.getUint32(recordOffset) === POST_TABLE_TAG) {
      const tableOffset = view.getUint32(recordOffset + TABLE_POINTER_OFFSET);
      view.setUint32(tableOffset, POST_VERSION_WITHOUT_GLYPH_NAMES);
    }
  }
  return copy;
}
