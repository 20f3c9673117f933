import type {Point, Quad, Size} from '../types';
import {
  createLine,
  findCollinearPoints,
  fitLine,
  intersectSides,
  type Line,
} from './lineGeometry';
import {
  denormalizeQuad,
  getImageScale,
  normalizeQuad,
} from './pixelCoordinates';

/**
 * An upright view of one 8-bit channel: pixel (x, y) is `data[offset + x * columnStride + y * rowStride]`.
 * Strides may be negative, so a rotated or padded camera plane needs no copy.
 */
export interface LumaImage extends Size {
  data: Uint8Array | Uint8ClampedArray;
  offset: number;
  columnStride: number;
  rowStride: number;
}

export interface CornerTrack {
  corners: Quad;
  /** Luma derivatives across the outline at detection, by side and profile. They tell an edge from its parallel neighbors. */
  templates: number[][][];
}

/** Fraction of the image scale. */
const STEP_FRACTION = 0.0025;
const SEARCH_RADIUS_STEPS = 10;
const TEMPLATE_RADIUS_STEPS = 6;
const INLIER_RADIUS_STEPS = 2;
const PROFILES_PER_SIDE = 12;
const MIN_INLIER_COUNT = 6;

function getProfileCenters(start: Point, end: Point): Point[] {
  'worklet';
  return Array.from({length: PROFILES_PER_SIDE}, (_, index) => {
    const fraction = (index + 1) / (PROFILES_PER_SIDE + 1);
    return {
      x: start.x + fraction * (end.x - start.x),
      y: start.y + fraction * (end.y - start.y),
    };
  });
}

/** The vector between two samples of a profile across `side`. */
function getProfileStep(side: Line, size: Size): Point {
  'worklet';
  const stepPx = STEP_FRACTION * getImageScale(size);
  return {x: side.normalX * stepPx, y: side.normalY * stepPx};
}

/** Central differences of luma at `2 * radiusSteps + 1` positions around `center`. */
function sampleDerivatives(
  image: LumaImage,
  center: Point,
  step: Point,
  radiusSteps: number,
): number[] {
  'worklet';
  const {data, width, height, offset, columnStride, rowStride} = image;
  const derivatives: number[] = [];
  let previousLuma = NaN;
  let earlierLuma = NaN;
  for (let shift = -radiusSteps - 1; shift <= radiusSteps + 1; shift++) {
    const x = (center.x + shift * step.x + 0.5) | 0;
    const y = (center.y + shift * step.y + 0.5) | 0;
    const isInside = x >= 0 && y >= 0 && x < width && y < height;
    const luma = isInside
      ? data[offset + x * columnStride + y * rowStride]
      : NaN;
    if (shift > -radiusSteps) {
      derivatives.push(luma - earlierLuma || 0);
    }
    earlierLuma = previousLuma;
    previousLuma = luma;
  }
  return derivatives;
}

/** The shift in steps with the least squared error, or null when a flat profile matches `template` better. */
function findTemplateShift(
  derivatives: number[],
  template: number[],
): number | null {
  'worklet';
  const templateLength = template.length;
  let bestShift: number | null = null;
  let bestScore = 0;
  for (let start = 0; start <= 2 * SEARCH_RADIUS_STEPS; start++) {
    // The squared error of a flat profile minus the squared error at this shift.
    let score = 0;
    for (let index = 0; index < templateLength; index++) {
      const derivative = derivatives[start + index];
      score += derivative * (2 * template[index] - derivative);
    }
    if (score > bestScore) {
      bestScore = score;
      bestShift = start - SEARCH_RADIUS_STEPS;
    }
  }
  return bestShift;
}

function trackSide(
  image: LumaImage,
  start: Point,
  end: Point,
  templates: number[][],
): Line | null {
  'worklet';
  const side = createLine(start, end);
  const step = getProfileStep(side, image);
  const matches = getProfileCenters(start, end).flatMap((center, index) => {
    const derivatives = sampleDerivatives(
      image,
      center,
      step,
      SEARCH_RADIUS_STEPS + TEMPLATE_RADIUS_STEPS,
    );
    const shift = findTemplateShift(derivatives, templates[index]);
    return shift === null
      ? []
      : [{x: center.x + shift * step.x, y: center.y + shift * step.y}];
  });
  const inliers = findCollinearPoints(
    matches,
    INLIER_RADIUS_STEPS * Math.hypot(step.x, step.y),
  );
  return inliers.length < MIN_INLIER_COUNT ? null : fitLine(inliers, side);
}

/** Starts a track on the frame in which `corners` were detected. */
export function createCornerTrack(
  image: LumaImage,
  corners: Quad,
): CornerTrack {
  'worklet';
  const quad = denormalizeQuad(corners, image);
  const templates = quad.map((start, index) => {
    const end = quad[(index + 1) % 4];
    const step = getProfileStep(createLine(start, end), image);
    return getProfileCenters(start, end).map(center =>
      sampleDerivatives(image, center, step, TEMPLATE_RADIUS_STEPS),
    );
  });
  return {corners, templates};
}

/** Moves the corners of `previous` onto the matching edges of `image`. Returns null when a side is lost. */
export function trackCorners(
  image: LumaImage,
  previous: CornerTrack,
): CornerTrack | null {
  'worklet';
  const {templates} = previous;
  const quad = denormalizeQuad(previous.corners, image);
  const sides = quad
    .map((start, index) =>
      trackSide(image, start, quad[(index + 1) % 4], templates[index]),
    )
    .filter(side => side !== null);
  return sides.length < 4
    ? null
    : {corners: normalizeQuad(intersectSides(sides), image), templates};
}
