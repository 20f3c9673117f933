import {getDistance, scaleQuad} from '../../imaging/geometry/quad';
import type {Quad, Size} from '../../imaging/types';

/** A detection passes when getCornerError is at most this. */
export const MAX_CORNER_ERROR = 0.02;

/** The largest distance between corresponding normalized corners, as a fraction of the image diagonal. */
export function getCornerError(
  actual: Quad | undefined,
  expected: Quad,
  size: Size,
): number {
  if (!actual) {
    return Infinity;
  }
  const expectedPixels = scaleQuad(expected, size);
  const distances = scaleQuad(actual, size).map((corner, index) =>
    getDistance(corner, expectedPixels[index]),
  );
  return Math.max(...distances) / Math.hypot(size.width, size.height);
}
