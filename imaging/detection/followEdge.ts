import type {Point, Size} from '../types';
import type {EdgeMap, EdgePoint} from './findEdges';
import type {EdgeLine} from './findLines';
import {getSignedDistance, type Line} from './lineGeometry';
import {getPixelIndex} from './pixelCoordinates';
import type {WorkingImage} from './workingImage';

/** A line with evenly spaced samples along its tangent (normalY, −normalX). */
export interface SampledLine extends Line {
  /** Position of sample 0 along the tangent. */
  origin: number;
  sampleCount: number;
}

export interface EdgeSample extends Point {
  /** Signed distance in pixels from the line to the followed edge. */
  offset: number;
  /** Evidence for an edge, 0–1. */
  support: number;
}

export const SAMPLE_SPACING_PX = 2;
/** Colors are read this far from an edge, beyond blur and sharpening halos. */
export const COLOR_OFFSET_PX = 2.5;
const SEARCH_OFFSETS_PX = [0, -1, 1, -1.8, 1.8];
/** Cosine of the largest angle (30°) between a gradient and the line's normal. */
const MIN_ALIGNMENT = 0.866;
/** Fraction of the line's magnitude from which an edge point has full support. */
const FULL_SUPPORT_RATIO = 0.35;
const OPPOSITE_POLARITY_SUPPORT = 0.5;
/** A ragged edge, such as a carved frame, has no aligned gradient but still has a luma step. */
const LUMA_STEP_SUPPORT = 0.7;
const MIN_LUMA_STEP_LEVELS = 40;
const FOLLOW_GAIN = 0.4;
const MAX_GAP_SAMPLES = 4;

/** The samples are centered on the image, so a reversed line has the same samples in reverse order. */
export function createSampledLine(
  {normalX, normalY, distance}: Line,
  {width, height}: Size,
): SampledLine {
  'worklet';
  const sampleCount = Math.ceil(Math.hypot(width, height) / SAMPLE_SPACING_PX);
  const length = (sampleCount - 1) * SAMPLE_SPACING_PX;
  const origin = (width * normalY - height * normalX - length) / 2;
  return {normalX, normalY, distance, origin, sampleCount};
}

export function getSampleIndex(line: SampledLine, point: Point): number {
  'worklet';
  return Math.round(
    (point.x * line.normalY - point.y * line.normalX - line.origin) /
      SAMPLE_SPACING_PX,
  );
}

function getPointSupport(point: EdgePoint, line: EdgeLine): number {
  'worklet';
  const alignment =
    Math.cos(point.angle) * line.normalX + Math.sin(point.angle) * line.normalY;
  const strength = Math.min(
    1,
    point.magnitude / (FULL_SUPPORT_RATIO * line.magnitude),
  );
  if (alignment >= MIN_ALIGNMENT) {
    return strength;
  }
  return alignment <= -MIN_ALIGNMENT ? strength * OPPOSITE_POLARITY_SUPPORT : 0;
}

function hasLumaStep(
  image: WorkingImage,
  line: Line,
  x: number,
  y: number,
): boolean {
  'worklet';
  const stepX = line.normalX * COLOR_OFFSET_PX;
  const stepY = line.normalY * COLOR_OFFSET_PX;
  const lighterLuma = image.luma[getPixelIndex(image, x + stepX, y + stepY)];
  const darkerLuma = image.luma[getPixelIndex(image, x - stepX, y - stepY)];
  return lighterLuma - darkerLuma >= MIN_LUMA_STEP_LEVELS;
}

/** Moves `sample` onto the best edge point along the normal of `line` and sets its support. */
function snapToEdge(
  sample: EdgeSample,
  image: WorkingImage,
  edges: EdgeMap,
  line: EdgeLine,
): void {
  'worklet';
  const {x, y} = sample;
  for (
    let index = 0;
    index < SEARCH_OFFSETS_PX.length && sample.support < 1;
    index++
  ) {
    const shift = SEARCH_OFFSETS_PX[index];
    const pointIndex =
      edges.pointIndexes[
        getPixelIndex(image, x + line.normalX * shift, y + line.normalY * shift)
      ];
    if (pointIndex < 0) {
      continue;
    }
    const point = edges.points[pointIndex];
    const support = getPointSupport(point, line);
    if (support > sample.support) {
      sample.x = point.x;
      sample.y = point.y;
      sample.support = support;
    }
  }
  if (sample.support < LUMA_STEP_SUPPORT && hasLumaStep(image, line, x, y)) {
    sample.support = LUMA_STEP_SUPPORT;
  }
}

/**
 * Walks both ways from the center of `line` and follows its edge where that bends, as paper does.
 * Samples outside the image are undefined.
 */
export function followEdge(
  image: WorkingImage,
  edges: EdgeMap,
  line: EdgeLine,
): (EdgeSample | undefined)[] {
  'worklet';
  const sampledLine = createSampledLine(line, image);
  const {normalX, normalY, distance, origin, sampleCount} = sampledLine;
  const samples = new Array<EdgeSample | undefined>(sampleCount).fill(
    undefined,
  );
  for (const direction of [1, -1]) {
    let offset = 0;
    let gapLength = 0;
    for (
      let index = getSampleIndex(sampledLine, line.center);
      index >= 0 && index < sampleCount;
      index += direction
    ) {
      const position = origin + index * SAMPLE_SPACING_PX;
      const x = normalX * (distance + offset) + normalY * position;
      const y = normalY * (distance + offset) - normalX * position;
      if (x < 0 || y < 0 || x > image.width - 1 || y > image.height - 1) {
        break;
      }
      const sample = {x, y, offset, support: 0};
      snapToEdge(sample, image, edges, line);
      samples[index] = sample;
      if (sample.support === 1) {
        offset += FOLLOW_GAIN * (getSignedDistance(line, sample) - offset);
        gapLength = 0;
      } else if (++gapLength > MAX_GAP_SAMPLES) {
        offset = 0;
      }
    }
  }
  return samples;
}
