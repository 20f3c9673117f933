/**
 * Wall coordinates are meters, with x to the right and y down. AR and the photo mode each
 * supply a homography from them to the view, whose third coordinate is positive in front of the camera.
 */
import {clampValue} from '../imaging/detection/statistics';
import {projectPoint} from '../imaging/geometry/homography';
import {
  invertMatrix,
  transformVector,
  type Matrix3,
} from '../imaging/geometry/matrix3';
import {mapQuad} from '../imaging/geometry/quad';
import {
  FULL_FRAME,
  type Point,
  type Quad,
  type Rectangle,
  type Size,
} from '../imaging/types';

export interface Placement {
  /** In wall coordinates. */
  center: Point;
  /** 1 is true size. */
  scale: number;
}

export const INITIAL_PLACEMENT: Placement = {center: {x: 0, y: 0}, scale: 1};

const MIN_SCALE = 0.25;
const MAX_SCALE = 4;
const SNAP_SCALE_TOLERANCE = 0.06;
/** Near the wall's vanishing line, one point of the view spans many meters. */
const MAX_OFFSET_METERS = 15;

/** Returns null for a point behind the camera, or beyond the wall's vanishing line. */
export function projectVisiblePoint(
  homography: Matrix3,
  point: Point,
): Point | null {
  'worklet';
  const [x, y, w] = transformVector(homography, [point.x, point.y, 1]);
  return w > 0 ? {x: x / w, y: y / w} : null;
}

/** Limits a pinched scale, and returns exactly 1 near true size. */
export function snapScale(scale: number): number {
  'worklet';
  return Math.abs(scale - 1) <= SNAP_SCALE_TOLERANCE
    ? 1
    : clampValue(scale, MIN_SCALE, MAX_SCALE);
}

/** Returns the area that the work covers, in wall coordinates. */
export function getWorkBounds(
  {center, scale}: Placement,
  sizeMeters: Size,
): Rectangle {
  'worklet';
  const width = sizeMeters.width * scale;
  const height = sizeMeters.height * scale;
  return {x: center.x - width / 2, y: center.y - height / 2, width, height};
}

/** Returns the corners of `bounds` in the view, or null if one is behind the camera. */
export function projectBounds(
  wallToView: Matrix3,
  bounds: Rectangle,
): Quad | null {
  'worklet';
  const corners = mapQuad(FULL_FRAME, ({x, y}) => ({
    x: bounds.x + x * bounds.width,
    y: bounds.y + y * bounds.height,
  }));
  return corners.every(corner => projectVisiblePoint(wallToView, corner))
    ? mapQuad(corners, corner => projectPoint(wallToView, corner))
    : null;
}

/** Moves the work along the wall so that its center moves by `viewOffset`, but not out of the view. */
export function dragPlacement(
  placement: Placement,
  viewOffset: Point,
  wallToView: Matrix3,
  viewSize: Size,
): Placement {
  'worklet';
  const start = projectVisiblePoint(wallToView, placement.center);
  if (!start) {
    return placement;
  }
  // In AR the center can already be outside the view, and must not jump into it.
  const moveWithin = (value: number, offset: number, limit: number): number =>
    clampValue(value + offset, Math.min(0, value), Math.max(limit, value));
  const center = projectVisiblePoint(invertMatrix(wallToView), {
    x: moveWithin(start.x, viewOffset.x, viewSize.width),
    y: moveWithin(start.y, viewOffset.y, viewSize.height),
  });
  return center && Math.hypot(center.x, center.y) <= MAX_OFFSET_METERS
    ? {...placement, center}
    : placement;
}

/** Like `dragPlacement`, for an offset in wall coordinates. */
export function shiftPlacement(
  placement: Placement,
  wallOffset: Point,
  wallToView: Matrix3,
  viewSize: Size,
): Placement {
  const {center} = placement;
  const start = projectVisiblePoint(wallToView, center);
  const end = projectVisiblePoint(wallToView, {
    x: center.x + wallOffset.x,
    y: center.y + wallOffset.y,
  });
  if (!start || !end) {
    return placement;
  }
  const viewOffset = {x: end.x - start.x, y: end.y - start.y};
  return dragPlacement(placement, viewOffset, wallToView, viewSize);
}
