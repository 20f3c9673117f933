import type {Point, Quad, Rectangle, RotationDegrees, Size} from '../types';

/** The sine of 1°. A corner that is flatter or sharper makes the homography unstable. */
const MIN_CORNER_SINE = 0.0175;

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Positive if the path from `a` through `b` to `c` turns clockwise, with y pointing down. */
function getTurnProduct(a: Point, b: Point, c: Point): number {
  'worklet';
  return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
}

/** False also for counterclockwise corners, which would mirror the image. */
export function isConvexQuad(quad: Quad): boolean {
  'worklet';
  return quad.every((corner, index) => {
    const previous = quad[(index + 3) % 4];
    const next = quad[(index + 1) % 4];
    return (
      getTurnProduct(previous, corner, next) >
      MIN_CORNER_SINE *
        getDistance(previous, corner) *
        getDistance(corner, next)
    );
  });
}

export function mapQuad(
  quad: Quad,
  mapCorner: (corner: Point, index: number) => Point,
): Quad {
  'worklet';
  return [
    mapCorner(quad[0], 0),
    mapCorner(quad[1], 1),
    mapCorner(quad[2], 2),
    mapCorner(quad[3], 3),
  ];
}

/** Converts normalized corners to pixels. */
export function scaleQuad(quad: Quad, size: Size): Quad {
  'worklet';
  return mapQuad(quad, ({x, y}) => ({x: x * size.width, y: y * size.height}));
}

/** Reorders the corners so that the first is at the top left after a clockwise rotation. */
export function rotateQuad(quad: Quad, rotationDegrees: RotationDegrees): Quad {
  'worklet';
  const shift = 4 - rotationDegrees / 90;
  return mapQuad(quad, (_corner, index) => quad[(index + shift) % 4]);
}

/** Returns the mean lengths of the opposite edges. */
export function getMeanEdgeLengths(quad: Quad): Size {
  'worklet';
  const [top, right, bottom, left] = quad.map((corner, index) =>
    getDistance(corner, quad[(index + 1) % 4]),
  );
  return {width: (top + bottom) / 2, height: (left + right) / 2};
}

/** Returns the whole pixels of an image that lie within `marginPx` of the quad's bounding box. */
export function getPixelBounds(
  quad: Quad,
  marginPx: number,
  imageSize: Size,
): Rectangle {
  'worklet';
  const xValues = quad.map(corner => corner.x);
  const yValues = quad.map(corner => corner.y);
  const x = Math.max(0, Math.floor(Math.min(...xValues) - marginPx));
  const y = Math.max(0, Math.floor(Math.min(...yValues) - marginPx));
  const right = Math.ceil(Math.max(...xValues) + marginPx);
  const bottom = Math.ceil(Math.max(...yValues) + marginPx);
  return {
    x,
    y,
    width: Math.min(imageSize.width, right) - x,
    height: Math.min(imageSize.height, bottom) - y,
  };
}
