import {GLARE_LUMINANCE_THRESHOLD} from '../../guidance/glare';
import {scaleQuad} from '../geometry/quad';
import type {Quad} from '../types';
import type {Histogram} from './types';
import {
  getColumnOffsets,
  getRowOffsets,
  type UprightFrame,
} from './uprightFrame';

const SAMPLES_PER_SIDE = 64;
const HISTOGRAM_BIN_COUNT = 32;
const MAX_CLIPPED_SHADOW_LUMINANCE = 5;

/** Counts the samples of each stored luma value on a grid over the whole frame. */
function countLumaValues({luma}: UprightFrame): Uint16Array {
  'worklet';
  const {data} = luma;
  const columnOffsets = getColumnOffsets(luma, SAMPLES_PER_SIDE);
  const counts = new Uint16Array(256);
  for (const rowOffset of getRowOffsets(luma, SAMPLES_PER_SIDE)) {
    for (let column = 0; column < SAMPLES_PER_SIDE; column++) {
      counts[data[rowOffset + columnOffsets[column]]]++;
    }
  }
  return counts;
}

export function measureHistogram(frame: UprightFrame): Histogram {
  'worklet';
  const histogram: Histogram = {
    bins: new Array<number>(HISTOGRAM_BIN_COUNT).fill(0),
    meanLuminance: 0,
    clippedShadowFraction: 0,
    clippedHighlightFraction: 0,
  };
  countLumaValues(frame).forEach((count, storedLuma) => {
    const expandedLuma = (storedLuma - frame.lumaOffset) * frame.lumaScale;
    const luminance = Math.min(255, Math.max(0, expandedLuma));
    const fraction = count / SAMPLES_PER_SIDE ** 2;
    histogram.bins[Math.floor((luminance * HISTOGRAM_BIN_COUNT) / 256)] +=
      fraction;
    histogram.meanLuminance += fraction * luminance;
    if (luminance <= MAX_CLIPPED_SHADOW_LUMINANCE) {
      histogram.clippedShadowFraction += fraction;
    } else if (luminance >= GLARE_LUMINANCE_THRESHOLD) {
      histogram.clippedHighlightFraction += fraction;
    }
  });
  return histogram;
}

/** Returns the x coordinates at which the horizontal line at `y` crosses the sides of `quad`. */
function getRowCrossings(quad: Quad, y: number): number[] {
  'worklet';
  return quad.flatMap((start, index) => {
    const end = quad[(index + 1) % 4];
    const fraction = (y - start.y) / (end.y - start.y);
    return fraction >= 0 && fraction <= 1
      ? [start.x + fraction * (end.x - start.x)]
      : [];
  });
}

/** Returns the fraction of the area inside `corners` whose luminance counts as glare. */
export function measureGlareFraction(
  frame: UprightFrame,
  corners: Quad,
): number {
  'worklet';
  const {data, offset, columnStride, rowStride} = frame.luma;
  const storedThreshold =
    GLARE_LUMINANCE_THRESHOLD / frame.lumaScale + frame.lumaOffset;
  const quad = scaleQuad(corners, frame.luma);
  const top = Math.min(...quad.map(corner => corner.y));
  const bottom = Math.max(...quad.map(corner => corner.y));
  let totalArea = 0;
  let glareArea = 0;
  for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
    const y = top + ((row + 0.5) * (bottom - top)) / SAMPLES_PER_SIDE;
    const crossings = getRowCrossings(quad, y);
    const left = Math.min(...crossings);
    const step = (Math.max(...crossings) - left) / SAMPLES_PER_SIDE;
    const rowOffset = offset + Math.floor(y) * rowStride;
    for (let column = 0; column < SAMPLES_PER_SIDE; column++) {
      const x = (left + (column + 0.5) * step) | 0;
      if (data[rowOffset + x * columnStride] >= storedThreshold) {
        glareArea += step;
      }
    }
    totalArea += step * SAMPLES_PER_SIDE;
  }
  return totalArea > 0 ? glareArea / totalArea : 0;
}
