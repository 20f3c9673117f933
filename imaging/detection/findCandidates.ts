import type {Size} from '../types';
import type {Trace} from './createTraces';
import type {DetectionOptions} from './detectionOptions';
import {findCorners, type Corner} from './findCorners';
import {getImageScale} from './pixelCoordinates';
import {getRangeMean} from './prefixSums';
import {SAMPLE_SPACING_PX} from './sampleLine';
import {selectLowest} from './statistics';

/** The part of a trace between two corners, with the means of its measures. */
export interface Side {
  trace: Trace;
  start: Corner;
  end: Corner;
  support: number;
  contrast: number;
  background: number;
  cost: number;
}

/** Four sides, clockwise from the top. */
export interface Candidate {
  sides: Side[];
  cost: number;
}

interface CornerGraph {
  traces: Trace[];
  /** Indexed by the incoming trace and keyed by the outgoing trace. */
  cornerMaps: Map<number, Corner>[];
  imageScale: number;
}

/** Cosine of the largest angle between opposite sides (45°). */
const MIN_OPPOSITE_COSINE = 0.7;
/** Fraction of the image scale. */
const MIN_SIDE_FRACTION = 0.1;

// docs/detection.md describes how the weights were chosen.
const CORNER_GAP_WEIGHT = 2.5;
const OVERSHOOT_WEIGHT = 2.5;
const LOW_SUPPORT_WEIGHT = 5;
const LOW_CONTRAST_WEIGHT = 22;
const FOREGROUND_OUTSIDE_WEIGHT = 2.7;
const SHORT_SIDE_WEIGHT = 2.2;

function getCornerCost(corner: Corner): number {
  'worklet';
  return CORNER_GAP_WEIGHT * corner.gap + OVERSHOOT_WEIGHT * corner.overshoot;
}

function createCornerGraph(
  traces: Trace[],
  corners: Corner[],
  size: Size,
): CornerGraph {
  'worklet';
  const cornerMaps = traces.map(() => new Map<number, Corner>());
  for (const corner of corners) {
    cornerMaps[corner.incomingIndex].set(corner.outgoingIndex, corner);
  }
  return {traces, cornerMaps, imageScale: getImageScale(size)};
}

function createSide(
  graph: CornerGraph,
  start: Corner,
  end: Corner,
): Side | null {
  'worklet';
  const {startSample} = start;
  const {endSample} = end;
  const lengthFraction =
    ((endSample - startSample) * SAMPLE_SPACING_PX) / graph.imageScale;
  if (lengthFraction < MIN_SIDE_FRACTION) {
    return null;
  }
  const previous = graph.traces[start.incomingIndex];
  const trace = graph.traces[start.outgoingIndex];
  const next = graph.traces[end.outgoingIndex];
  const oppositeCosine = -(
    previous.normalX * next.normalX +
    previous.normalY * next.normalY
  );
  if (oppositeCosine < MIN_OPPOSITE_COSINE) {
    return null;
  }
  const support = getRangeMean(trace.supportSums, startSample, endSample);
  const contrast = getRangeMean(trace.contrastSums, startSample, endSample);
  const background = getRangeMean(trace.backgroundSums, startSample, endSample);
  const cost =
    (getCornerCost(start) + getCornerCost(end)) / 2 +
    LOW_SUPPORT_WEIGHT * (1 - support) ** 2 +
    LOW_CONTRAST_WEIGHT * (1 - contrast) ** 2 +
    FOREGROUND_OUTSIDE_WEIGHT * (1 - background) ** 2 -
    SHORT_SIDE_WEIGHT * Math.log(lengthFraction);
  return {trace, start, end, support, contrast, background, cost};
}

function findSides(graph: CornerGraph, start: Corner): Side[] {
  'worklet';
  const sides: Side[] = [];
  graph.cornerMaps[start.outgoingIndex].forEach(end => {
    const side = createSide(graph, start, end);
    if (side) {
      sides.push(side);
    }
  });
  return sides;
}

/** A side and its two corners fix three traces of a quad. This tries each trace as the fourth. */
function completeSide(graph: CornerGraph, first: Side): Candidate[] {
  'worklet';
  const {cornerMaps} = graph;
  const candidates: Candidate[] = [];
  cornerMaps[first.end.outgoingIndex].forEach((thirdCorner, oppositeIndex) => {
    const fourthCorner = cornerMaps[oppositeIndex].get(
      first.start.incomingIndex,
    );
    const second = fourthCorner && createSide(graph, first.end, thirdCorner);
    const third = second && createSide(graph, thirdCorner, fourthCorner);
    const fourth = third && createSide(graph, fourthCorner, first.start);
    if (fourth) {
      candidates.push({
        sides: [first, second, third, fourth],
        cost: first.cost + second.cost + third.cost + fourth.cost,
      });
    }
  });
  return candidates;
}

function orderFromTop(sides: Side[]): Side[] {
  'worklet';
  const normalYs = sides.map(side => side.trace.normalY);
  const topIndex = normalYs.indexOf(Math.max(...normalYs));
  return sides.slice(topIndex).concat(sides.slice(0, topIndex));
}

/** A quad is found once from each of its sides that is a seed, and then starts at that side. */
function mergeDuplicates(candidates: Candidate[]): Candidate[] {
  'worklet';
  const candidatesByKey = new Map<string, Candidate>();
  for (const candidate of candidates) {
    const sides = orderFromTop(candidate.sides);
    const key = sides.map(side => side.start.outgoingIndex).join();
    candidatesByKey.set(key, {sides, cost: candidate.cost});
  }
  return Array.from(candidatesByKey.values());
}

/**
 * Lists the convex quads of traces that cost least. The search starts from seeds, the best
 * sides between the best corners, so its time is bounded even on a grid or on plaid.
 */
export function findCandidates(
  traces: Trace[],
  size: Size,
  options: DetectionOptions,
): Candidate[] {
  'worklet';
  const corners = findCorners(traces, size);
  const graph = createCornerGraph(traces, corners, size);
  const seedCorners = selectLowest(
    corners,
    options.seedCornerCount,
    getCornerCost,
  );
  const seedGraph = createCornerGraph(traces, seedCorners, size);
  const seedSides = selectLowest(
    seedCorners.flatMap(corner => findSides(seedGraph, corner)),
    options.seedSideCount,
    side => side.cost,
  );
  const candidates = selectLowest(
    seedSides.flatMap(side => completeSide(graph, side)),
    options.maxCandidateCount,
    candidate => candidate.cost,
  );
  return mergeDuplicates(candidates);
}
