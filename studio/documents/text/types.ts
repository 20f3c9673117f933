import type {FontName} from '../../../services/FontFiles';

export type DocumentFontName = Exclude<FontName, 'Inter-Medium'>;

export type DocumentFontFiles = Record<DocumentFontName, Uint8Array>;

/** Lengths are in points. */
export interface TextStyle {
  fontName: DocumentFontName;
  fontSize: number;
  lineHeight: number;
  /** 0 is black and 1 is white. */
  gray: number;
  letterSpacing?: number;
}

export interface TextSpan {
  text: string;
  /** Replaces the style's font. */
  fontName?: DocumentFontName;
}

/** Text that is drawn in one operation. */
export interface TextRun {
  text: string;
  style: TextStyle;
  /** The embedded fonts do not cover the text, so the `TextRasterizer` draws it. */
  isRasterized: boolean;
  /** The direction of the surrounding paragraph. */
  isRightToLeft: boolean;
}

export interface RasterizedText {
  /** The text on white. */
  jpeg: Uint8Array;
  /** The image's bounds in points, from the left end of the baseline, with y pointing down. */
  bounds: {x: number; y: number; width: number; height: number};
}

export interface TextRasterizer {
  /** Returns the advance width in points. */
  measureText(run: TextRun): number;
  rasterizeText(run: TextRun): RasterizedText;
}
