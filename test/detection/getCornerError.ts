import {getDistance, scaleQuad} from '../../imaging/geometry/quad';
import type {Quad, Size} from '../../imaging/types';

/** A detection passes when getCornerError is at most this. */
export const MAX_CORNER_ERROR = 0.02;

export function getMaxCornerDistance(actual: Quad, expected: Quad): number {
  return Math.max(
    ...actual.map((corner, index) => getDistance(corner, expected[index])),
  );
}

/** The largest distance between corresponding normalized corners, as a fraction of the image diagonal. */
export function getCornerError(
  actual: Quad | undefined,
  expected: Quad,
  size: Size,
): number {
  if (!actual) {
    return Infinity;
  }
  const distancePx = getMaxCornerDistance(
    scaleQuad(actual, size),
    scaleQuad(expected, size),
  );
  return distancePx / Math.hypot(size.width, size.height);
}
