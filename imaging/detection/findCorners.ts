import type {Point, Size} from '../types';
import {getSampleIndex, type Trace} from './createTraces';
import {intersectLines} from './lineGeometry';
import {getBorderDistance, getImageScale} from './pixelCoordinates';
import {getRangeMean} from './prefixSums';
import {SAMPLE_SPACING_PX} from './sampleLine';

/** A clockwise turn from sample `endSample` of one trace to sample `startSample` of another. */
export interface Corner extends Point {
  incomingIndex: number;
  outgoingIndex: number;
  endSample: number;
  startSample: number;
  /** 0 when both edges reach the corner, and 2 when neither does. */
  gap: number;
  /** 0 when both edges stop at the corner, and 2 when both continue past it. */
  overshoot: number;
}

/** Sine of the smallest corner angle (40°). */
const MIN_CORNER_SINE = 0.64;
const MAX_OUTSIDE_PX = 4;
/** Lengths over which support is averaged, as fractions of the image scale. */
const GAP_WINDOW_FRACTION = 0.035;
const OVERSHOOT_WINDOW_FRACTION = 0.1;
const APPROACH_WINDOW_FRACTION = 0.35;
/** Discards the many intersections that lie far from any edge, but not the far corner of a bent side. */
const MIN_APPROACH_SUPPORT = 0.1;

interface WindowLengths {
  gap: number;
  overshoot: number;
  approach: number;
}

function getWindowLengths(size: Size): WindowLengths {
  'worklet';
  const samplesPerScale = getImageScale(size) / SAMPLE_SPACING_PX;
  const getLength = (fraction: number): number =>
    Math.max(1, Math.round(fraction * samplesPerScale));
  return {
    gap: getLength(GAP_WINDOW_FRACTION),
    overshoot: getLength(OVERSHOOT_WINDOW_FRACTION),
    approach: getLength(APPROACH_WINDOW_FRACTION),
  };
}

function createCorner(
  traces: Trace[],
  incomingIndex: number,
  outgoingIndex: number,
  windows: WindowLengths,
): Corner | null {
  'worklet';
  const incoming = traces[incomingIndex];
  const outgoing = traces[outgoingIndex];
  const incomingSums = incoming.supportSums;
  const outgoingSums = outgoing.supportSums;
  const point = intersectLines(incoming, outgoing);
  const end = getSampleIndex(incoming, point);
  const start = getSampleIndex(outgoing, point) + 1;
  if (
    getRangeMean(incomingSums, end - windows.approach, end) <
      MIN_APPROACH_SUPPORT ||
    getRangeMean(outgoingSums, start, start + windows.approach) <
      MIN_APPROACH_SUPPORT
  ) {
    return null;
  }
  return {
    x: point.x,
    y: point.y,
    incomingIndex,
    outgoingIndex,
    endSample: end,
    startSample: start,
    gap:
      (1 - getRangeMean(incomingSums, end - windows.gap, end)) ** 2 +
      (1 - getRangeMean(outgoingSums, start, start + windows.gap)) ** 2,
    overshoot:
      getRangeMean(incomingSums, end + 1, end + 1 + windows.overshoot) ** 2 +
      getRangeMean(outgoingSums, start - 1 - windows.overshoot, start - 1) ** 2,
  };
}

/** Intersects each pair of traces that can be consecutive sides of a work. */
export function findCorners(traces: Trace[], size: Size): Corner[] {
  'worklet';
  const windows = getWindowLengths(size);
  const corners: Corner[] = [];
  traces.forEach(({normalX, normalY}, incomingIndex) => {
    for (let index = 0; index < traces.length; index++) {
      const turnSine =
        normalX * traces[index].normalY - normalY * traces[index].normalX;
      const corner =
        turnSine >= MIN_CORNER_SINE &&
        createCorner(traces, incomingIndex, index, windows);
      if (corner && getBorderDistance(corner, size) >= -MAX_OUTSIDE_PX) {
        corners.push(corner);
      }
    }
  });
  return corners;
}
