export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` locate the top left corner. */
export interface Rectangle extends Point, Size {}

/** Four corners, clockwise from the top left. Stored quads are normalized to 0–1 of the upright photo. */
export type Quad = [Point, Point, Point, Point];

/** 8-bit sRGB pixels in RGBA order, without row padding. */
export interface RgbaImage extends Size {
  data: Uint8ClampedArray;
}

export type RotationDegrees = 0 | 90 | 180 | 270;

/** The light that a photo was taken under. */
export interface WhiteBalance {
  /** Kelvin, 2000 to 10000. */
  whiteTemp: number;
  /** −150 to 150. */
  whiteTint: number;
}

export interface ColorAdjustments extends WhiteBalance {
  /** EV, −2 to 2. */
  exposure: number;
  /** −1 to 1. */
  contrast: number;
  /** −1 to 1. */
  saturation: number;
}

/** The parameters that the user edits in Correct. */
export interface Correction extends ColorAdjustments {
  corners: Quad;
  /** Clockwise, applied after rectification. */
  rotationDegrees: RotationDegrees;
}

export const FULL_FRAME: Quad = [
  {x: 0, y: 0},
  {x: 1, y: 0},
  {x: 1, y: 1},
  {x: 0, y: 1},
];

export const NEUTRAL_ADJUSTMENTS: ColorAdjustments = {
  exposure: 0,
  contrast: 0,
  saturation: 0,
  whiteTemp: 6500,
  whiteTint: 0,
};

export const NEUTRAL_CORRECTION: Correction = {
  ...NEUTRAL_ADJUSTMENTS,
  corners: FULL_FRAME,
  rotationDegrees: 0,
};

/** An sRGB color with channels from 0 to 255. */
export interface RgbColor {
  red: number;
  green: number;
  blue: number;
}

export const ADJUSTMENT_RANGES: Record<
  keyof ColorAdjustments,
  {min: number; max: number}
> = {
  exposure: {min: -2, max: 2},
  contrast: {min: -1, max: 1},
  saturation: {min: -1, max: 1},
  whiteTemp: {min: 2000, max: 10000},
  whiteTint: {min: -150, max: 150},
};
