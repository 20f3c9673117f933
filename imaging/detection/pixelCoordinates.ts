import {mapQuad} from '../geometry/quad';
import type {Point, Quad, Size} from '../types';
import {clampValue, getMean} from './statistics';

/** The side of a square with the area of `size`. Lengths relative to it do not depend on the aspect ratio. */
export function getImageScale(size: Size): number {
  'worklet';
  return Math.sqrt(size.width * size.height);
}

/** Converts pixel coordinates, where integers are pixel centers, to the range 0–1. */
export function normalizeQuad(quad: Quad, size: Size): Quad {
  'worklet';
  return mapQuad(quad, corner => ({
    x: clampValue((corner.x + 0.5) / size.width, 0, 1),
    y: clampValue((corner.y + 0.5) / size.height, 0, 1),
  }));
}

export function denormalizeQuad(quad: Quad, size: Size): Quad {
  'worklet';
  return mapQuad(quad, corner => ({
    x: corner.x * size.width - 0.5,
    y: corner.y * size.height - 0.5,
  }));
}

/** Distance in pixels to the nearest border of the image; negative outside it. */
export function getBorderDistance(
  {x, y}: Point,
  {width, height}: Size,
): number {
  'worklet';
  return Math.min(x, y, width - 1 - x, height - 1 - y);
}

/** Distance between the centers of `quad` and the image, in normalized coordinates. */
export function getCenterOffset(quad: Quad, size: Size): number {
  'worklet';
  const centerX = getMean(quad.map(corner => corner.x)) / size.width;
  const centerY = getMean(quad.map(corner => corner.y)) / size.height;
  return Math.hypot(centerX - 0.5, centerY - 0.5);
}

/** The pixel indexes of the top, bottom, left and right borders. */
export function getBorderIndexes({width, height}: Size): number[][] {
  'worklet';
  const top = Array.from({length: width}, (_, x) => x);
  const left = Array.from({length: height}, (_, y) => y * width);
  const bottom = top.map(index => index + (height - 1) * width);
  const right = left.map(index => index + width - 1);
  return [top, bottom, left, right];
}
