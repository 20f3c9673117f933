import type {Point, Quad} from '../types';

/** The points where x * normalX + y * normalY = distance. The normal has unit length. */
export interface Line {
  normalX: number;
  normalY: number;
  distance: number;
}

/** The normal points into a quad when `start` and `end` are consecutive clockwise corners. */
export function createLine(start: Point, end: Point): Line {
  'worklet';
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = (start.y - end.y) / length;
  const normalY = (end.x - start.x) / length;
  return {normalX, normalY, distance: start.x * normalX + start.y * normalY};
}

export function getSignedDistance(line: Line, point: Point): number {
  'worklet';
  return point.x * line.normalX + point.y * line.normalY - line.distance;
}

/** Intersects two non-parallel lines after moving each along its normal by its offset. */
export function intersectLines(
  first: Line,
  second: Line,
  firstOffset = 0,
  secondOffset = 0,
): Point {
  'worklet';
  const determinant =
    first.normalX * second.normalY - first.normalY * second.normalX;
  const firstDistance = first.distance + firstOffset;
  const secondDistance = second.distance + secondOffset;
  return {
    x:
      (firstDistance * second.normalY - secondDistance * first.normalY) /
      determinant,
    y:
      (secondDistance * first.normalX - firstDistance * second.normalX) /
      determinant,
  };
}

/** Total least squares fit. The normal points to the same side as that of `reference`. */
export function fitLine(points: Point[], reference: Line): Line {
  'worklet';
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (let index = 0; index < points.length; index++) {
    const {x, y} = points[index];
    sumX += x;
    sumY += y;
    sumXY += x * y;
    sumSquareDifference += x * x - y * y;
  }
  const meanX = sumX / points.length;
  const meanY = sumY / points.length;
  const covariance = sumXY - sumX * meanY;
  const varianceDifference = sumSquareDifference - sumX * meanX + sumY * meanY;
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const isReversed =
    Math.cos(angle) * reference.normalY < Math.sin(angle) * reference.normalX;
  const sign = isReversed ? -1 : 1;
  const normalX = -sign * Math.sin(angle);
  const normalY = sign * Math.cos(angle);
  return {normalX, normalY, distance: meanX * normalX + meanY * normalY};
}

/** Deterministic RANSAC over ordered points: each hypothesis joins two points that are half the list apart. */
export function findCollinearPoints(
  points: Point[],
  tolerancePx: number,
): Point[] {
  'worklet';
  const halfCount = points.length >> 1;
  return points
    .slice(0, halfCount)
    .map((start, index) => createLine(start, points[index + halfCount]))
    .map(line =>
      points.filter(
        point => Math.abs(getSignedDistance(line, point)) <= tolerancePx,
      ),
    )
    .reduce(
      (best, inliers) => (inliers.length > best.length ? inliers : best),
      [],
    );
}

/** Builds a quad from a function of the corner index. */
export function createQuad(getCorner: (index: number) => Point): Quad {
  'worklet';
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/** Side `index` runs from corner `index` to the next corner. */
export function intersectSides(sides: Line[]): Quad {
  'worklet';
  return createQuad(index =>
    intersectLines(sides[(index + 3) % 4], sides[index]),
  );
}

/** Positive for clockwise corners. */
export function getQuadArea(quad: Quad): number {
  'worklet';
  return (
    ((quad[2].x - quad[0].x) * (quad[3].y - quad[1].y) -
      (quad[2].y - quad[0].y) * (quad[3].x - quad[1].x)) /
    2
  );
}
