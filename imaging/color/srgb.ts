import type {Matrix3} from '../geometry/matrix3';

export const LINEAR_SRGB_TO_XYZ: Matrix3 = [
  [0.4123908, 0.3575843, 0.1804808],
  [0.212639, 0.7151687, 0.0721923],
  [0.0193308, 0.1191948, 0.9505322],
];

export const LUMINANCE_WEIGHTS = LINEAR_SRGB_TO_XYZ[1];

/** Converts a channel value from 0 to 255 into linear light from 0 to 1. */
export function decodeSrgb(value: number): number {
  const encoded = value / 255;
  return encoded <= 0.04045
    ? encoded / 12.92
    : ((encoded + 0.055) / 1.055) ** 2.4;
}
