import {collectGraphemes} from 'unicode-segmenter/grapheme';
import {hasRightToLeftText} from './direction';
import {FontMetrics} from './FontMetrics';
import type {
  DocumentFontFiles,
  DocumentFontName,
  TextRasterizer,
  TextRun,
  TextStyle,
} from './types';

/** Covers more symbols and currency signs than the serif fonts. */
const SYMBOL_FONT_NAME = 'Inter-Regular';

/** Each new kerning pair costs a full layout pass, and the effect shows only in headings and titles. */
const MIN_KERNED_FONT_SIZE_PT = 13;

/** Chooses the font for each character, and measures the result. */
export class TextShaper {
  private readonly metrics: Partial<Record<DocumentFontName, FontMetrics>> = {};
  private readonly rasterizedWidthsEm = new Map<string, number>();

  constructor(
    private readonly fontFiles: DocumentFontFiles,
    private readonly rasterizer: TextRasterizer,
  ) {}

  /** Splits one line of text into runs, in visual order. */
  splitRuns(text: string, style: TextStyle, isRightToLeft: boolean): TextRun[] {
    if (isRightToLeft || hasRightToLeftText(text)) {
      // The bidirectional algorithm reorders the whole line, so Skia must receive all of it.
      return [{text, style, isRasterized: true, isRightToLeft}];
    }
    const runs: TextRun[] = [];
    let previousFontName: DocumentFontName | null | undefined;
    for (const grapheme of collectGraphemes(text)) {
      const fontName = this.findCoveringFont(grapheme, style.fontName);
      if (fontName !== previousFontName) {
        runs.push({
          text: '',
          style: {...style, fontName: fontName ?? style.fontName},
          isRasterized: fontName === null,
          isRightToLeft,
        });
        previousFontName = fontName;
      }
      runs[runs.length - 1].text += grapheme;
    }
    return runs;
  }

  /** Returns the advance width in points. */
  measureRun(run: TextRun): number {
    if (run.isRasterized) {
      return this.measureRasterizedRun(run);
    }
    const {fontName, fontSize, letterSpacing = 0} = run.style;
    const metrics = this.getMetrics(fontName);
    const kerning = this.getKerning(run);
    return [...run.text].reduce((total, character, index) => {
      const widthEm = (metrics.getWidth(character) ?? 0) + kerning[index];
      return total + widthEm * fontSize + letterSpacing;
    }, 0);
  }

  /** Returns the adjustment after each code point, in ems. */
  getKerning({text, style}: TextRun): number[] {
    const metrics = this.getMetrics(style.fontName);
    const isKerned = style.fontSize >= MIN_KERNED_FONT_SIZE_PT;
    return [...text].map((character, index, characters) =>
      isKerned && index + 1 < characters.length
        ? metrics.getKerning(character, characters[index + 1])
        : 0,
    );
  }

  /** Line breaking measures Chinese one character at a time, and most characters repeat. */
  private measureRasterizedRun(run: TextRun): number {
    const {fontName, fontSize} = run.style;
    const key = `${fontName}:${run.text}`;
    const widthEm =
      this.rasterizedWidthsEm.get(key) ??
      this.rasterizer.measureText(run) / fontSize;
    this.rasterizedWidthsEm.set(key, widthEm);
    return widthEm * fontSize;
  }

  private findCoveringFont(
    grapheme: string,
    preferredName: DocumentFontName,
  ): DocumentFontName | null {
    if (this.getMetrics(preferredName).getWidth(grapheme) !== null) {
      return preferredName;
    }
    const isSymbol =
      this.getMetrics(SYMBOL_FONT_NAME).getWidth(grapheme) !== null;
    return isSymbol ? SYMBOL_FONT_NAME : null;
  }

  private getMetrics(fontName: DocumentFontName): FontMetrics {
    this.metrics[fontName] ??= new FontMetrics(this.fontFiles[fontName]);
    return this.metrics[fontName];
  }
}
