import {getDistance} from '../geometry/quad';
import type {Quad} from '../types';

/** Returns the largest distance between corresponding corners. */
export function getCornerShift(from: Quad, to: Quad): number {
  'worklet';
  return Math.max(
    ...from.map((corner, index) => getDistance(corner, to[index])),
  );
}
