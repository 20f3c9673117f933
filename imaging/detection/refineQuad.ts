import type {Point, Quad, RgbaImage} from '../types';
import {
  createLine,
  findCollinearPoints,
  fitLine,
  intersectSides,
  type Line,
} from './lineGeometry';
import {getImageScale, getPixelIndex} from './pixelCoordinates';

/** Fraction of the image scale. */
const SEARCH_RADIUS_FRACTION = 0.006;
const SEARCH_RADIUS_STEPS = 10;
const INLIER_RADIUS_STEPS = 2;
const PROFILE_COUNT = 32;
const MIN_INLIER_FRACTION = 0.7;
/** Fraction of its strength that an edge loses at the search radius. */
const SHIFT_PENALTY = 0.7;

function getBrightness(image: RgbaImage, x: number, y: number): number {
  'worklet';
  const offset = 4 * getPixelIndex(image, x, y);
  return image.data[offset] + image.data[offset + 1] + image.data[offset + 2];
}

function findStrongestEdge(
  image: RgbaImage,
  center: Point,
  step: Point,
): Point {
  'worklet';
  let bestPoint = center;
  let bestScore = 0;
  for (
    let shift = -SEARCH_RADIUS_STEPS;
    shift <= SEARCH_RADIUS_STEPS;
    shift++
  ) {
    const x = center.x + shift * step.x;
    const y = center.y + shift * step.y;
    const derivative =
      getBrightness(image, x + step.x, y + step.y) -
      getBrightness(image, x - step.x, y - step.y);
    const score =
      Math.abs(derivative) *
      (1 - (SHIFT_PENALTY * Math.abs(shift)) / SEARCH_RADIUS_STEPS);
    if (score > bestScore) {
      bestScore = score;
      bestPoint = {x, y};
    }
  }
  return bestPoint;
}

function refineSide(image: RgbaImage, start: Point, end: Point): Line {
  'worklet';
  const line = createLine(start, end);
  const stepPx =
    (SEARCH_RADIUS_FRACTION * getImageScale(image)) / SEARCH_RADIUS_STEPS;
  const step = {x: line.normalX * stepPx, y: line.normalY * stepPx};
  const edgePoints = Array.from({length: PROFILE_COUNT}, (_, index) => {
    const fraction = (index + 1) / (PROFILE_COUNT + 1);
    const center = {
      x: start.x + fraction * (end.x - start.x),
      y: start.y + fraction * (end.y - start.y),
    };
    return findStrongestEdge(image, center, step);
  });
  const inliers = findCollinearPoints(edgePoints, INLIER_RADIUS_STEPS * stepPx);
  return inliers.length < MIN_INLIER_FRACTION * PROFILE_COUNT
    ? line
    : fitLine(inliers, line);
}

/** Fits the sides of `quad`, in pixels of `image`, to the nearest edges. A bent or hidden side keeps its line. */
export function refineQuad(image: RgbaImage, quad: Quad): Quad {
  'worklet';
  return intersectSides(
    quad.map((corner, index) =>
      refineSide(image, corner, quad[(index + 1) % 4]),
    ),
  );
}
