import {getDistance, isConvexQuad, mapQuad} from '../../imaging/geometry/quad';
import type {Point, Quad} from '../../imaging/types';

/** Edge `index` runs from corner `index` to the next corner clockwise. */
export interface Handle {
  kind: 'corner' | 'edge';
  index: number;
}

export interface Drag {
  handle: Handle;
  startCorners: Quad;
  /** The finger's position in the view. */
  touch: Point;
}

/** Covers a square target of 48 pt. */
const CENTER_HIT_RADIUS_PT = 34;
const EDGE_HIT_RADIUS_PT = 24;

function listHandles(kind: Handle['kind']): Handle[] {
  return [0, 1, 2, 3].map(index => ({kind, index}));
}

const EDGE_HANDLES = listHandles('edge');
const ALL_HANDLES = [...listHandles('corner'), ...EDGE_HANDLES];

function clampToUnit(value: number): number {
  'worklet';
  return Math.min(1, Math.max(0, value));
}

function getVector(from: Point, to: Point): Point {
  'worklet';
  return {x: to.x - from.x, y: to.y - from.y};
}

function getCrossProduct(first: Point, second: Point): number {
  'worklet';
  return first.x * second.y - first.y * second.x;
}

function translatePoint(point: Point, vector: Point, factor: number): Point {
  'worklet';
  return {x: point.x + vector.x * factor, y: point.y + vector.y * factor};
}

function getSegmentDistance(start: Point, end: Point, point: Point): number {
  'worklet';
  const segment = getVector(start, end);
  const offset = getVector(start, point);
  const squaredLength = segment.x ** 2 + segment.y ** 2;
  const fraction =
    squaredLength === 0
      ? 0
      : (offset.x * segment.x + offset.y * segment.y) / squaredLength;
  return getDistance(
    translatePoint(start, segment, clampToUnit(fraction)),
    point,
  );
}

export function getHandleCenter(corners: Quad, {kind, index}: Handle): Point {
  'worklet';
  const corner = corners[index];
  return kind === 'corner'
    ? corner
    : translatePoint(corner, getVector(corner, corners[(index + 1) % 4]), 0.5);
}

function findNearestHandle(
  handles: Handle[],
  distances: number[],
  maxDistance: number,
): Handle | null {
  'worklet';
  const distance = Math.min(...distances);
  return distance <= maxDistance ? handles[distances.indexOf(distance)] : null;
}

/** Returns the nearest handle whose center is within reach of `touch`, or else the nearest edge. Both arguments are in view points. */
export function findHandle(corners: Quad, touch: Point): Handle | null {
  'worklet';
  const centerDistances = ALL_HANDLES.map(handle =>
    getDistance(getHandleCenter(corners, handle), touch),
  );
  const edgeDistances = corners.map((corner, index) =>
    getSegmentDistance(corner, corners[(index + 1) % 4], touch),
  );
  return (
    findNearestHandle(ALL_HANDLES, centerDistances, CENTER_HIT_RADIUS_PT) ??
    findNearestHandle(EDGE_HANDLES, edgeDistances, EDGE_HIT_RADIUS_PT)
  );
}

/** The edge's corners slide along the adjacent edges, so the three other sides stay on the work. */
function moveEdge(corners: Quad, startIndex: number, offset: Point): Quad {
  'worklet';
  const endIndex = (startIndex + 1) % 4;
  const edge = getVector(corners[startIndex], corners[endIndex]);
  return mapQuad(corners, (corner, index) => {
    if (index !== startIndex && index !== endIndex) {
      return corner;
    }
    // An adjacent edge of a non-convex quad can be parallel to this one.
    if (!isConvexQuad(corners)) {
      return translatePoint(corner, offset, 1);
    }
    const neighbor = corners[(index + (index === startIndex ? 3 : 1)) % 4];
    const adjacentEdge = getVector(corner, neighbor);
    return translatePoint(
      corner,
      adjacentEdge,
      getCrossProduct(edge, offset) / getCrossProduct(edge, adjacentEdge),
    );
  });
}

/** Moves a handle of normalized `corners` by `offset`, without leaving the photo. */
export function moveHandle(corners: Quad, handle: Handle, offset: Point): Quad {
  'worklet';
  const movedCorners =
    handle.kind === 'edge'
      ? moveEdge(corners, handle.index, offset)
      : mapQuad(corners, (corner, index) =>
          index === handle.index ? translatePoint(corner, offset, 1) : corner,
        );
  return mapQuad(movedCorners, ({x, y}) => ({
    x: clampToUnit(x),
    y: clampToUnit(y),
  }));
}
