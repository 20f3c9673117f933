import type {Point, Size} from '../types';

const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];
const X_REVERSED_ORIENTATIONS = [2, 3, 7, 8];
const Y_REVERSED_ORIENTATIONS = [3, 4, 6, 7];

export function getUprightSize(storedSize: Size, orientation: number): Size {
  return TRANSPOSED_ORIENTATIONS.includes(orientation)
    ? {width: storedSize.height, height: storedSize.width}
    : storedSize;
}

/** Maps a normalized point of the upright photo to its normalized position in the stored pixels. */
export function getStoredPoint(point: Point, orientation: number): Point {
  'worklet';
  const {x, y} = TRANSPOSED_ORIENTATIONS.includes(orientation)
    ? {x: point.y, y: point.x}
    : point;
  return {
    x: X_REVERSED_ORIENTATIONS.includes(orientation) ? 1 - x : x,
    y: Y_REVERSED_ORIENTATIONS.includes(orientation) ? 1 - y : y,
  };
}
