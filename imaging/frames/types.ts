import type {Quad, RgbColor, Size} from '../types';

/** Sample (x, y) of the unrotated buffer is `data[x * pixelStride + y * rowStride]`. */
export interface FramePlane {
  data: Uint8Array;
  pixelStride: number;
  rowStride: number;
}

/** The side of the buffer that holds the top of the upright picture. */
export type FrameOrientation = 'up' | 'right' | 'down' | 'left';

/** `full` luma spans 0 to 255, and `video` luma 16 to 235. */
export type ColorRange = 'full' | 'video';

/** An 8-bit YUV 4:2:0 camera buffer. The size is that of the unrotated luma plane. */
export interface CameraFrame extends Size {
  /** From a monotonic clock with an arbitrary origin. */
  timeMs: number;
  orientation: FrameOrientation;
  colorRange: ColorRange;
  luma: FramePlane;
  chromaBlue: FramePlane;
  chromaRed: FramePlane;
}

export interface Histogram {
  /** The fraction of the frame in each of equally wide luminance bins, darkest first. */
  bins: number[];
  /** 0 to 255. */
  meanLuminance: number;
  clippedShadowFraction: number;
  clippedHighlightFraction: number;
}

/** A summary of a work's picture that does not depend on its position in the frame. */
export interface SceneSignature {
  /** The mean luma of each cell of a grid over the work. */
  lumaCells: number[];
  meanColor: RgbColor;
}

export interface DetectedWork {
  /** Normalized to the upright frame. */
  corners: Quad;
  /** 0 to 1. */
  confidence: number;
  glareFraction: number;
  signature: SceneSignature;
}

export interface FrameAnalysis {
  /** Upright. */
  frameSize: Size;
  work: DetectedWork | null;
  histogram: Histogram;
  /** The color under the eyedropper, if one was requested. */
  colorSample: RgbColor | null;
}

/** A worklet that receives consecutive frames of one camera. */
export type FrameAnalyzer = (frame: CameraFrame) => FrameAnalysis;
