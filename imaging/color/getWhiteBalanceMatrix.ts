import {
  createDiagonalMatrix,
  getDotProduct,
  invertMatrix,
  type Matrix3,
  multiplyMatrices,
  transformVector,
  type Vector3,
} from '../geometry/matrix3';
import {NEUTRAL_ADJUSTMENTS, type WhiteBalance} from '../types';
import {LINEAR_SRGB_TO_XYZ, LUMINANCE_WEIGHTS} from './srgb';

/** The tint of a light that has twice as much green as red and blue. */
export const TINT_PER_STOP = 200;

/** The Bradford chromatic adaptation transform. */
const XYZ_TO_CONE: Matrix3 = [
  [0.8951, 0.2664, -0.1614],
  [-0.7502, 1.7135, 0.0367],
  [0.0389, -0.0685, 1.0296],
];
const LINEAR_SRGB_TO_CONE = multiplyMatrices(XYZ_TO_CONE, LINEAR_SRGB_TO_XYZ);
const CONE_TO_LINEAR_SRGB = invertMatrix(LINEAR_SRGB_TO_CONE);

/** Uses Krystek's (1985) approximation of the Planckian locus in CIE 1960 coordinates. */
function getBlackBodyConeResponse(kelvin: number): Vector3 {
  'worklet';
  const powers: Vector3 = [1, kelvin, kelvin * kelvin];
  const u =
    getDotProduct([0.860117757, 1.54118254e-4, 1.28641212e-7], powers) /
    getDotProduct([1, 8.42420235e-4, 7.08145163e-7], powers);
  const v =
    getDotProduct([0.317398726, 4.22806245e-5, 4.20481691e-8], powers) /
    getDotProduct([1, -2.89741816e-5, 1.61456053e-7], powers);
  const xyz: Vector3 = [(3 * u) / (2 * v), 1, (4 - u - 10 * v) / (2 * v)];
  return transformVector(XYZ_TO_CONE, xyz);
}

/**
 * Returns the linear sRGB matrix that removes the cast of the given light and keeps the
 * luminance of gray. A higher temperature warms the image, and a higher tint adds magenta.
 */
export function getWhiteBalanceMatrix(whiteBalance: WhiteBalance): Matrix3 {
  'worklet';
  const source = getBlackBodyConeResponse(whiteBalance.whiteTemp);
  const target = getBlackBodyConeResponse(NEUTRAL_ADJUSTMENTS.whiteTemp);
  const green = 2 ** (whiteBalance.whiteTint / TINT_PER_STOP);
  const luminance = getDotProduct(LUMINANCE_WEIGHTS, [1, green, 1]);
  return multiplyMatrices(
    createDiagonalMatrix(luminance, luminance / green, luminance),
    CONE_TO_LINEAR_SRGB,
    createDiagonalMatrix(
      target[0] / source[0],
      target[1] / source[1],
      target[2] / source[2],
    ),
    LINEAR_SRGB_TO_CONE,
  );
}
