import type {Correction, Quad, RgbaImage, Size} from './types';

/** Facts from a photo's header. The size is upright, with EXIF orientation applied. */
export interface PhotoInfo extends Size {
  format: 'jpeg' | 'png' | 'webp';
  focalLength35mm: number | null;
  /** ISO 8601 time of exposure, if the file records one. */
  takenAt: string | null;
}

export interface AnalysisOptions {
  /** An import may be cropped to the work already. A photo from the app's camera never is. */
  isFromCamera?: boolean;
}

export interface PhotoAnalysis {
  /** The detected outline, or the full frame if there is none. */
  corners: Quad;
  hasUncertainCorners: boolean;
  isBlurred: boolean;
  hasGlare: boolean;
}

export interface JpegEncoding {
  format: 'jpeg';
  /** 1 to 100. */
  quality: number;
  /**
   * Lowers `quality` to the highest value at which the whole file fits in `maxBytes`.
   * If even `minQuality` does not fit, the result has that quality and exceeds the limit.
   */
  sizeLimit?: {maxBytes: number; minQuality: number};
}

export type ImageEncoding = {format: 'png'} | JpegEncoding;

export type SquarePadding = 'black' | 'white';

export interface RenderOutput {
  /** Pixel size after rotation and before padding. */
  size: Size;
  encoding: ImageEncoding;
  /** Centers the image on a square of this color, as wide as its long edge. */
  squarePadding?: SquarePadding;
  /** An XMP packet to embed. */
  xmp?: string;
}

/**
 * Decodes and renders stored photos on the worker runtime, one at a time.
 * Paths are relative to the storage root.
 */
export interface ImageProcessor {
  /** Decodes the whole photo, so it rejects with `CorruptImageError` for a damaged file. */
  analyzePhoto(path: string, options?: AnalysisOptions): Promise<PhotoAnalysis>;
  /** Returns up to three nested outlines, from the outside in: frame, mat and canvas. */
  detectOutlines(path: string): Promise<Quad[]>;
  /** Returns the upright photo in sRGB, reduced to at most `maxLongEdgePx`. */
  readPixels(path: string, maxLongEdgePx: number): Promise<RgbaImage>;
  /** Decodes the photo once and returns one sRGB-tagged file per entry of `outputs`. */
  renderCorrected(
    path: string,
    correction: Correction,
    outputs: RenderOutput[],
  ): Promise<Uint8Array[]>;
}
