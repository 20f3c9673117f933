import type {Size} from '../types';
import type {ColorPlanes} from './colorPlanes';
import type {EdgeMap, EdgePoint} from './findEdges';
import type {EdgeLine} from './findLines';
import type {Line} from './lineGeometry';

/** Evenly spaced samples along a line's tangent (normalY, −normalX), from border to border. */
export interface LineSamples {
  /** Position of sample 0 along the tangent. */
  origin: number;
  /** Per sample, the pixel of the matching edge, or that of the line where there is none. */
  pixelIndexes: number[];
  /** Per sample, the evidence (0–1) for an edge. */
  supports: number[];
}

export const SAMPLE_SPACING_PX = 2;
/** Colors are read this far from an edge, beyond blur and sharpening halos. */
export const COLOR_OFFSET_PX = 2.4;
const SEARCH_OFFSETS_PX = [0, -1, 1, -2, 2];
/** Cosines of the angles (35° and 15°) between a gradient and the line's normal. */
const ZERO_SUPPORT_ALIGNMENT = 0.82;
const FULL_SUPPORT_ALIGNMENT = 0.966;
const ZERO_SUPPORT_DISTANCE_PX = 3.5;
/** Fraction of the line's magnitude from which an edge point has full support. */
const FULL_SUPPORT_RATIO = 0.35;
/** On a patterned surface, an outline is lighter than its surroundings in parts and darker in others. */
const OPPOSITE_POLARITY_SUPPORT = 0.75;
/** A ragged edge, such as a carved frame, has no aligned gradient but still has a luma step. */
const LUMA_STEP_SUPPORT = 0.7;
const MIN_LUMA_STEP_LEVELS = 40;

/** The difference between the indexes of two pixels that are `distancePx` apart along the normal. */
function getNormalStride(line: Line, distancePx: number, size: Size): number {
  'worklet';
  return (
    Math.round(line.normalY * distancePx) * size.width +
    Math.round(line.normalX * distancePx)
  );
}

/** Moves each pixel along the normal of `line`, as far as the border of the image. */
export function shiftPixels(
  pixelIndexes: number[],
  line: Line,
  distancePx: number,
  {width, height}: Size,
): number[] {
  'worklet';
  const shiftX = Math.round(line.normalX * distancePx);
  const shiftY = Math.round(line.normalY * distancePx);
  return pixelIndexes.map(index => {
    const x = (index % width) + shiftX;
    const y = ((index / width) | 0) + shiftY;
    // Calls to clampValue would double the time of this loop on Hermes.
    const column = x < 0 ? 0 : x < width ? x : width - 1;
    const row = y < 0 ? 0 : y < height ? y : height - 1;
    return row * width + column;
  });
}

/** The positions along the tangent at which `line` enters and leaves the image. */
function clipLine(
  {normalX, normalY, distance}: Line,
  size: Size,
): {start: number; end: number} {
  'worklet';
  const left = (-0.5 - normalX * distance) / normalY;
  const right = (size.width - 0.5 - normalX * distance) / normalY;
  const top = (normalY * distance + 0.5) / normalX;
  const bottom = (normalY * distance + 0.5 - size.height) / normalX;
  return {
    start: Math.max(Math.min(left, right), Math.min(top, bottom)),
    end: Math.min(Math.max(left, right), Math.max(top, bottom)),
  };
}

function getPointSupport(point: EdgePoint, line: EdgeLine): number {
  'worklet';
  const {normalX, normalY} = line;
  const cosine = point.directionX * normalX + point.directionY * normalY;
  if (cosine < ZERO_SUPPORT_ALIGNMENT && cosine > -ZERO_SUPPORT_ALIGNMENT) {
    return 0;
  }
  const alignment =
    (Math.abs(cosine) - ZERO_SUPPORT_ALIGNMENT) /
    (FULL_SUPPORT_ALIGNMENT - ZERO_SUPPORT_ALIGNMENT);
  const strength = point.magnitude / (FULL_SUPPORT_RATIO * line.magnitude);
  const offset =
    (point.x * normalX + point.y * normalY - line.distance) /
    ZERO_SUPPORT_DISTANCE_PX;
  const polarity = cosine > 0 ? 1 : OPPOSITE_POLARITY_SUPPORT;
  return Math.min(1, alignment, strength) * (1 - offset * offset) * polarity;
}

export function sampleLine(
  image: ColorPlanes,
  edges: EdgeMap,
  line: EdgeLine,
): LineSamples {
  'worklet';
  const {width, luma} = image;
  const {normalX, normalY, distance} = line;
  const {start, end} = clipLine(line, image);
  const origin = start + SAMPLE_SPACING_PX / 2;
  const searchStrides = SEARCH_OFFSETS_PX.map(offset =>
    getNormalStride(line, offset, image),
  );
  const colorStride = getNormalStride(line, COLOR_OFFSET_PX, image);
  const pixelIndexes: number[] = [];
  const supports: number[] = [];

  for (let position = origin; position < end; position += SAMPLE_SPACING_PX) {
    const x = (normalX * distance + normalY * position + 0.5) | 0;
    const y = (normalY * distance - normalX * position + 0.5) | 0;
    const linePixel = y * width + x;
    const lumaStep =
      luma[linePixel + colorStride] - luma[linePixel - colorStride];
    let bestSupport = lumaStep >= MIN_LUMA_STEP_LEVELS ? LUMA_STEP_SUPPORT : 0;
    let bestPixel = linePixel;
    for (let index = 0; index < searchStrides.length; index++) {
      const point = edges.pointsByPixel[linePixel + searchStrides[index]];
      const support = point ? getPointSupport(point, line) : 0;
      if (support > bestSupport) {
        bestSupport = support;
        bestPixel = linePixel + searchStrides[index];
      }
    }
    pixelIndexes.push(bestPixel);
    supports.push(bestSupport);
  }
  return {origin, pixelIndexes, supports};
}
