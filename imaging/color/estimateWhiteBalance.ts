import {transformVector, type Vector3} from '../geometry/matrix3';
import {ADJUSTMENT_RANGES, type RgbColor, type WhiteBalance} from '../types';
import {getWhiteBalanceMatrix, TINT_PER_STOP} from './getWhiteBalanceMatrix';
import {decodeSrgb} from './srgb';

/** Below this 8-bit value, noise and rounding outweigh the color of the light. */
const MIN_BRIGHTEST_CHANNEL = 40;
const CLIPPED_CHANNEL = 253;
/** The largest ratio between two linear channels of a color that still looks gray. */
const MAX_RESIDUAL_CHANNEL_RATIO = 1.25;

export type WhiteBalanceEstimate =
  | {status: 'ok'; whiteBalance: WhiteBalance}
  | {status: 'tooDark' | 'clipped' | 'notNeutral'};

/** Bisects for the temperature whose correction makes red equal to blue. */
function findTemperature(linearColor: Vector3): number {
  let {min, max} = ADJUSTMENT_RANGES.whiteTemp;
  while (max - min > 0.5) {
    const whiteTemp = (min + max) / 2;
    const [red, , blue] = transformVector(
      getWhiteBalanceMatrix({whiteTemp, whiteTint: 0}),
      linearColor,
    );
    if (red > blue) {
      max = whiteTemp;
    } else {
      min = whiteTemp;
    }
  }
  return Math.round((min + max) / 2);
}

function findTint(linearColor: Vector3, whiteTemp: number): number {
  const [red, green, blue] = transformVector(
    getWhiteBalanceMatrix({whiteTemp, whiteTint: 0}),
    linearColor,
  );
  const tint = TINT_PER_STOP * Math.log2(green / ((red + blue) / 2));
  const {min, max} = ADJUSTMENT_RANGES.whiteTint;
  // Adding 0 turns −0 into 0.
  return Math.round(Math.min(max, Math.max(min, tint))) + 0;
}

/** Returns the white balance that turns `sample`, an uncorrected white or gray area, neutral. */
export function estimateWhiteBalance(sample: RgbColor): WhiteBalanceEstimate {
  const brightestChannel = Math.max(sample.red, sample.green, sample.blue);
  if (brightestChannel < MIN_BRIGHTEST_CHANNEL) {
    return {status: 'tooDark'};
  }
  if (brightestChannel >= CLIPPED_CHANNEL) {
    return {status: 'clipped'};
  }
  const linearColor: Vector3 = [
    decodeSrgb(sample.red),
    decodeSrgb(sample.green),
    decodeSrgb(sample.blue),
  ];
  const whiteTemp = findTemperature(linearColor);
  const whiteBalance = {whiteTemp, whiteTint: findTint(linearColor, whiteTemp)};
  const corrected = transformVector(
    getWhiteBalanceMatrix(whiteBalance),
    linearColor,
  );
  const isNeutral =
    Math.max(...corrected) <=
    MAX_RESIDUAL_CHANNEL_RATIO * Math.min(...corrected);
  return isNeutral ? {status: 'ok', whiteBalance} : {status: 'notNeutral'};
}
