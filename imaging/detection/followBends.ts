import type {Point, Quad} from '../types';
import {getSampleIndex, type Trace} from './createTraces';
import type {Side} from './findCandidates';
import {createQuad, intersectLines} from './lineGeometry';
import {getRangeMean} from './prefixSums';

/** Cosine of the largest bend (22°). A sharper one is a dog-ear, whose missing corner is kept. */
const MIN_BEND_COSINE = 0.927;
/** Shortest part on either side of a bend, as a fraction of the side. */
const MIN_PART_FRACTION = 0.15;
const MIN_EVIDENCE_GAIN = 0.25;

function getMeanBetween(
  trace: Trace,
  prefixSums: Float32Array,
  from: Point,
  to: Point,
): number {
  'worklet';
  return getRangeMean(
    prefixSums,
    getSampleIndex(trace, from),
    getSampleIndex(trace, to),
  );
}

/** The evidence (0–2) for an outline along `trace` from `bend` to its corner with `adjacent`. */
function getEvidence(trace: Trace, bend: Point, adjacent: Trace): number {
  'worklet';
  const corner = intersectLines(trace, adjacent);
  return (
    getMeanBetween(trace, trace.supportSums, bend, corner) +
    getMeanBetween(trace, trace.contrastSums, bend, corner)
  );
}

/** The trace on which `side` reaches `adjacent`: its own, or one that branches off with more evidence. */
function findEndTrace(side: Side, adjacent: Trace, traces: Trace[]): Trace {
  'worklet';
  const {startSample} = side.start;
  const sampleCount = side.end.endSample - startSample;
  let bestTrace = side.trace;
  let bestGain = MIN_EVIDENCE_GAIN;
  for (const trace of traces) {
    const cosine =
      trace.normalX * side.trace.normalX + trace.normalY * side.trace.normalY;
    if (trace === side.trace || cosine < MIN_BEND_COSINE) {
      continue;
    }
    const bend = intersectLines(side.trace, trace);
    const fraction =
      (getSampleIndex(side.trace, bend) - startSample) / sampleCount;
    const gain =
      getEvidence(trace, bend, adjacent) -
      getEvidence(side.trace, bend, adjacent);
    if (
      Math.min(fraction, 1 - fraction) >= MIN_PART_FRACTION &&
      gain > bestGain
    ) {
      bestTrace = trace;
      bestGain = gain;
    }
  }
  return bestTrace;
}

/** The corners of a sheet that is creased or curled, where one side may consist of two traces. */
export function followBends(sides: Side[], traces: Trace[]): Quad {
  'worklet';
  return createQuad(index => {
    const incoming = sides[(index + 3) % 4];
    const outgoing = sides[index];
    return intersectLines(
      findEndTrace(incoming, outgoing.trace, traces),
      findEndTrace(outgoing, incoming.trace, traces),
    );
  });
}
