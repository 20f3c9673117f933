import {create, type Font} from '@cantoo/fontkit';

/**
 * Substitutions and mark positioning triple the cost of layout on Hermes.
 * Without them, each code point is exactly one glyph.
 */
export const DISABLED_FONT_FEATURES = Object.fromEntries(
  'calt ccmp clig curs dnom frac kern liga locl mark mkmk numr rclt rlig rvrn'
    .split(' ')
    .map(tag => [tag, false]),
);

/** Coverage, widths and kerning of one font. Lengths are in ems. */
export class FontMetrics {
  private readonly font: Font;
  private readonly widths = new Map<string, number | null>();
  private readonly kerningPairs = new Map<string, number>();

  constructor(fontFile: Uint8Array) {
    const font = create(fontFile);
    if ('fonts' in font) {
      throw new Error('Expected fontFile to hold one font, not a collection');
    }
    this.font = font;
  }

  /** Returns the advance width of `grapheme`, or null if the font has no single glyph for it. */
  getWidth(grapheme: string): number | null {
    let width = this.widths.get(grapheme);
    if (width === undefined) {
      const [glyph] = this.font.glyphsForString(grapheme);
      const isCovered = [...grapheme].length === 1 && glyph.id !== 0;
      width = isCovered ? glyph.advanceWidth / this.font.unitsPerEm : null;
      this.widths.set(grapheme, width);
    }
    return width;
  }

  /** Returns the adjustment between two characters, which is negative when it narrows the gap. */
  getKerning(left: string, right: string): number {
    const pair = left + right;
    let kerning = this.kerningPairs.get(pair);
    if (kerning === undefined) {
      const {advanceWidth, glyphs} = this.font.layout(pair, {
        ...DISABLED_FONT_FEATURES,
        kern: true,
      });
      const unkernedWidth = glyphs[0].advanceWidth + glyphs[1].advanceWidth;
      kerning = (advanceWidth - unkernedWidth) / this.font.unitsPerEm;
      this.kerningPairs.set(pair, kerning);
    }
    return kerning;
  }
}
