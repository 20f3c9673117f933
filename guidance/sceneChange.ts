import type {SceneSignature} from '../imaging/frames/types';
import type {RgbColor} from '../imaging/types';

/** Equal patterns are 0 apart, and unrelated ones about 1.4. */
const MAX_PATTERN_DISTANCE = 0.6;
/** In luma levels. It keeps the noise on a blank sheet from counting as a pattern. */
const MIN_PATTERN_CONTRAST = 4;
/** The largest change in a channel's share of the mean color. */
const MAX_CHROMATICITY_DISTANCE = 0.08;

function getRootMeanSquare(values: number[]): number {
  return Math.hypot(...values) / Math.sqrt(values.length);
}

function getVectorDistance(a: number[], b: number[]): number {
  return getRootMeanSquare(a.map((value, index) => value - b[index]));
}

/** Removes brightness and contrast, which change with the exposure. */
function getPattern(lumaCells: number[]): number[] {
  const mean = lumaCells.reduce((sum, luma) => sum + luma) / lumaCells.length;
  const deviations = lumaCells.map(luma => luma - mean);
  const contrast = Math.max(
    MIN_PATTERN_CONTRAST,
    getRootMeanSquare(deviations),
  );
  return deviations.map(deviation => deviation / contrast);
}

function getChromaticity({red, green, blue}: RgbColor): number[] {
  const sum = Math.max(1, red + green + blue);
  return [red / sum, green / sum, blue / sum];
}

/** True for the same work, also after the camera or the exposure has moved. */
export function isSameScene(a: SceneSignature, b: SceneSignature): boolean {
  return (
    getVectorDistance(getPattern(a.lumaCells), getPattern(b.lumaCells)) <=
      MAX_PATTERN_DISTANCE &&
    getVectorDistance(
      getChromaticity(a.meanColor),
      getChromaticity(b.meanColor),
    ) <= MAX_CHROMATICITY_DISTANCE
  );
}
