import type {Quad, Size} from '../types';
import {createQuad} from './lineGeometry';
import {clampValue} from './statistics';

/** Row-major index of the pixel nearest to (x, y), clamped to the image. */
export function getPixelIndex(size: Size, x: number, y: number): number {
  'worklet';
  const {width, height} = size;
  // Calls to clampValue would triple the time of this function on Hermes.
  const column = x < 0 ? 0 : x > width - 1 ? width - 1 : (x + 0.5) | 0;
  const row = y < 0 ? 0 : y > height - 1 ? height - 1 : (y + 0.5) | 0;
  return row * width + column;
}

/** The side of a square with the area of `size`. Lengths relative to it do not depend on the aspect ratio. */
export function getImageScale(size: Size): number {
  'worklet';
  return Math.sqrt(size.width * size.height);
}

/** Converts pixel coordinates, where integers are pixel centers, to the range 0–1. */
export function normalizeQuad(quad: Quad, size: Size): Quad {
  'worklet';
  return createQuad(index => ({
    x: clampValue((quad[index].x + 0.5) / size.width, 0, 1),
    y: clampValue((quad[index].y + 0.5) / size.height, 0, 1),
  }));
}

export function denormalizeQuad(quad: Quad, size: Size): Quad {
  'worklet';
  return createQuad(index => ({
    x: quad[index].x * size.width - 0.5,
    y: quad[index].y * size.height - 0.5,
  }));
}
