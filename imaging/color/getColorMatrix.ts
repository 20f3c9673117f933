import {
  createDiagonalMatrix,
  type Matrix3,
  multiplyMatrices,
} from '../geometry/matrix3';
import type {ColorAdjustments} from '../types';
import {getWhiteBalanceMatrix} from './getWhiteBalanceMatrix';
import {LUMINANCE_WEIGHTS} from './srgb';

/** Scales each color's distance from the gray of the same luminance by `1 + saturation`. */
function getSaturationMatrix(saturation: number): Matrix3 {
  'worklet';
  const scale = 1 + saturation;
  const [red, green, blue] = LUMINANCE_WEIGHTS.map(
    weight => -saturation * weight,
  );
  return [
    [red + scale, green, blue],
    [red, green + scale, blue],
    [red, green, blue + scale],
  ];
}

/** Returns white balance, exposure and saturation as one matrix over linear sRGB. */
export function getColorMatrix(adjustments: ColorAdjustments): Matrix3 {
  'worklet';
  const gain = 2 ** adjustments.exposure;
  return multiplyMatrices(
    getSaturationMatrix(adjustments.saturation),
    createDiagonalMatrix(gain, gain, gain),
    getWhiteBalanceMatrix(adjustments),
  );
}
