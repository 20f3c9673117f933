import type {Point, Size} from '../types';
import {getRangeMean, type Trace} from './createTraces';
import {getSampleIndex, SAMPLE_SPACING_PX} from './followEdge';
import {intersectLines} from './lineGeometry';
import {getImageScale} from './pixelCoordinates';

/** A clockwise turn from sample `endSample` of one trace to sample `startSample` of another. */
interface Corner extends Point {
  incomingIndex: number;
  outgoingIndex: number;
  endSample: number;
  startSample: number;
  cost: number;
}

export interface Side {
  trace: Trace;
  start: Corner;
  end: Corner;
  cost: number;
}

export interface Candidate {
  sides: Side[];
  /** 0 when edges cover all four sides and stop at the corners. */
  outlineCost: number;
}

/** Entry `previousIndex * traceCount + nextIndex` maps a trace index to its side between those two traces. */
type SideTable = (Map<number, Side> | undefined)[];

/** Sine of the smallest corner angle (40°). */
const MIN_CORNER_SINE = 0.64;
/** Cosine of the largest angle between opposite sides (45°). */
const MIN_OPPOSITE_COSINE = 0.7;
const MAX_OUTSIDE_PX = 4;
/** Reading the edge offsets at these distances from a corner converges on the intersection of bent edges. */
const CORNER_INSET_SAMPLES = [5, 2];
/** Blur extends an edge this far past its corner. */
const OVERSHOOT_MARGIN_SAMPLES = 2;
/** Fractions of the image scale. */
const MIN_SIDE_FRACTION = 0.1;
const CORNER_WINDOW_FRACTION = 0.035;
const MIN_SIDE_SUPPORT = 0.4;
const SIDE_GAP_WEIGHT = 12;
const CORNER_GAP_WEIGHT = 3;
const OVERSHOOT_WEIGHT = 1;
const MAX_OUTLINE_COST = 9;

function intersectTraces(incoming: Trace, outgoing: Trace): Point {
  'worklet';
  let point = intersectLines(incoming.line, outgoing.line);
  for (const inset of CORNER_INSET_SAMPLES) {
    point = intersectLines(
      incoming.line,
      outgoing.line,
      incoming.offsets[getSampleIndex(incoming.line, point) - inset],
      outgoing.offsets[getSampleIndex(outgoing.line, point) + inset],
    );
  }
  return point;
}

/** Cost of missing support in the window at `innerStart` and of support in the window at `outerStart`. */
function getEndpointCost(
  trace: Trace,
  innerStart: number,
  outerStart: number,
  windowLength: number,
): number {
  'worklet';
  const gap =
    1 - getRangeMean(trace.supportSums, innerStart, innerStart + windowLength);
  const overshoot = getRangeMean(
    trace.supportSums,
    outerStart,
    outerStart + windowLength,
  );
  return (
    CORNER_GAP_WEIGHT * gap * gap + OVERSHOOT_WEIGHT * overshoot * overshoot
  );
}

/** The corners at which trace `incomingIndex` can end. */
function findCorners(
  traces: Trace[],
  incomingIndex: number,
  size: Size,
): Corner[] {
  'worklet';
  const incoming = traces[incomingIndex];
  const windowLength = Math.round(
    (CORNER_WINDOW_FRACTION * getImageScale(size)) / SAMPLE_SPACING_PX,
  );
  const corners: Corner[] = [];
  traces.forEach((outgoing, outgoingIndex) => {
    const turnSine =
      incoming.line.normalX * outgoing.line.normalY -
      incoming.line.normalY * outgoing.line.normalX;
    if (turnSine < MIN_CORNER_SINE) {
      return;
    }
    const point = intersectTraces(incoming, outgoing);
    const {x, y} = point;
    if (
      Math.min(x, y, size.width - 1 - x, size.height - 1 - y) < -MAX_OUTSIDE_PX
    ) {
      return;
    }
    const endSample = getSampleIndex(incoming.line, point);
    const startSample = getSampleIndex(outgoing.line, point) + 1;
    const cost =
      getEndpointCost(
        incoming,
        endSample - windowLength,
        endSample + OVERSHOOT_MARGIN_SAMPLES,
        windowLength,
      ) +
      getEndpointCost(
        outgoing,
        startSample,
        startSample - OVERSHOOT_MARGIN_SAMPLES - windowLength,
        windowLength,
      );
    corners.push({
      x,
      y,
      incomingIndex,
      outgoingIndex,
      endSample,
      startSample,
      cost,
    });
  });
  return corners;
}

function findSides(traces: Trace[], size: Size): Side[] {
  'worklet';
  const cornersByIncoming = traces.map((_, index) =>
    findCorners(traces, index, size),
  );
  const minSampleCount =
    (MIN_SIDE_FRACTION * getImageScale(size)) / SAMPLE_SPACING_PX;
  const sides: Side[] = [];
  for (const start of cornersByIncoming.flat()) {
    const previous = traces[start.incomingIndex].line;
    const trace = traces[start.outgoingIndex];
    for (const end of cornersByIncoming[start.outgoingIndex]) {
      if (end.endSample - start.startSample < minSampleCount) {
        continue;
      }
      const next = traces[end.outgoingIndex].line;
      if (
        previous.normalX * next.normalX + previous.normalY * next.normalY >
        -MIN_OPPOSITE_COSINE
      ) {
        continue;
      }
      const support = getRangeMean(
        trace.supportSums,
        start.startSample,
        end.endSample,
      );
      if (support >= MIN_SIDE_SUPPORT) {
        sides.push({
          trace,
          start,
          end,
          cost: SIDE_GAP_WEIGHT * (1 - support) * (1 - support),
        });
      }
    }
  }
  return sides;
}

function createSideTable(sides: Side[], traceCount: number): SideTable {
  'worklet';
  const table: SideTable = new Array(traceCount * traceCount).fill(undefined);
  for (const side of sides) {
    const key = side.start.incomingIndex * traceCount + side.end.outgoingIndex;
    table[key] = (table[key] ?? new Map<number, Side>()).set(
      side.start.outgoingIndex,
      side,
    );
  }
  return table;
}

/** Lists the convex cycles of four traces, lowest `outlineCost` first. */
export function findCandidates(traces: Trace[], size: Size): Candidate[] {
  'worklet';
  const traceCount = traces.length;
  const sides = findSides(traces, size);
  const table = createSideTable(sides, traceCount);
  const candidates: Candidate[] = [];
  sides.forEach(first => {
    const firstIndex = first.start.outgoingIndex;
    const secondIndex = first.end.outgoingIndex;
    const fourthIndex = first.start.incomingIndex;
    // Each cycle is listed once, starting from its lowest trace index.
    if (secondIndex < firstIndex || fourthIndex < firstIndex) {
      return;
    }
    table[secondIndex * traceCount + fourthIndex]?.forEach(
      (third, thirdIndex) => {
        if (thirdIndex < firstIndex) {
          return;
        }
        const second =
          table[firstIndex * traceCount + thirdIndex]?.get(secondIndex);
        const fourth =
          table[thirdIndex * traceCount + firstIndex]?.get(fourthIndex);
        if (!second || !fourth) {
          return;
        }
        const sideCost = first.cost + second.cost + third.cost + fourth.cost;
        const outlineCost =
          sideCost +
          first.start.cost +
          first.end.cost +
          third.start.cost +
          third.end.cost;
        if (outlineCost <= MAX_OUTLINE_COST) {
          candidates.push({sides: [first, second, third, fourth], outlineCost});
        }
      },
    );
  });
  return candidates.sort((left, right) => left.outlineCost - right.outlineCost);
}
