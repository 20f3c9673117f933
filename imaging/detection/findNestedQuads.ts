import type {Quad, Size} from '../types';
import type {Trace} from './createTraces';
import {STILL_DETECTION_OPTIONS} from './detectionOptions';
import {findCandidates, type Candidate} from './findCandidates';
import {
  createLine,
  createQuad,
  getQuadArea,
  getSignedDistance,
} from './lineGeometry';
import {getMean, getRange} from './statistics';

/** The mat and the canvas. */
const MAX_NESTED_COUNT = 2;
const MAX_CANDIDATE_COUNT = 600;
/** Fractions of the square root of the outer quad's area. */
const MIN_MARGIN_FRACTION = 0.015;
const MAX_MARGIN_FRACTION = 0.4;
/** Largest ratio of the widest margin to the narrowest. */
const MAX_MARGIN_RATIO = 3;
const MIN_NESTED_SUPPORT = 0.6;
/** Relative to the weight of the area, which favors the innermost quad over the many moldings of a frame. */
const UNEVEN_MARGIN_WEIGHT = 0.4;
const WEAK_EDGE_WEIGHT = 1;

function isMarginPlausible(margins: number[], outer: Quad): boolean {
  'worklet';
  const scale = Math.sqrt(getQuadArea(outer));
  const minMargin = Math.min(...margins);
  return (
    minMargin >= MIN_MARGIN_FRACTION * scale &&
    Math.max(...margins) <=
      Math.min(MAX_MARGIN_RATIO * minMargin, MAX_MARGIN_FRACTION * scale)
  );
}

/** Whether `trace` runs inside `outer` along one of its sides. */
function isAlongSide(trace: Trace, outer: Quad): boolean {
  'worklet';
  const margins = outer
    .map(corner => -getSignedDistance(trace, corner))
    .filter(margin => margin > 0);
  return margins.length === 2 && isMarginPlausible(margins, outer);
}

/** For each side of `outer`, the distances to the two nearest corners of `inner`. */
function getMargins(inner: Quad, outer: Quad): number[] {
  'worklet';
  return outer.flatMap((corner, index) => {
    const side = createLine(corner, outer[(index + 1) % 4]);
    return inner
      .map(point => getSignedDistance(side, point))
      .sort((left, right) => left - right)
      .slice(0, 2);
  });
}

function isNested(inner: Quad, outer: Quad): boolean {
  'worklet';
  return isMarginPlausible(getMargins(inner, outer), outer);
}

function scoreNestedQuad(
  {sides}: Candidate,
  outer: Quad,
): {quad: Quad; cost: number} {
  'worklet';
  const quad = createQuad(index => sides[index].start);
  const margins = getMargins(quad, outer);
  const cost =
    getQuadArea(quad) / getQuadArea(outer) +
    (UNEVEN_MARGIN_WEIGHT * getRange(margins)) / getMean(margins) +
    WEAK_EDGE_WEIGHT *
      getMean(sides.map(side => 1 - side.support * side.contrast));
  return {quad, cost};
}

/** Finds the openings of a frame and a mat inside `outer`, outermost first. */
export function findNestedQuads(
  traces: Trace[],
  outer: Quad,
  size: Size,
): Quad[] {
  'worklet';
  const innerTraces = traces.filter(trace => isAlongSide(trace, outer));
  const options = {
    ...STILL_DETECTION_OPTIONS,
    maxCandidateCount: MAX_CANDIDATE_COUNT,
  };
  const nestedQuads: Quad[] = [];
  findCandidates(innerTraces, size, options)
    .filter(({sides}) =>
      sides.every(side => side.support >= MIN_NESTED_SUPPORT),
    )
    .map(candidate => scoreNestedQuad(candidate, outer))
    .sort((left, right) => left.cost - right.cost)
    .forEach(({quad}) => {
      if (
        nestedQuads.length < MAX_NESTED_COUNT &&
        isNested(quad, outer) &&
        nestedQuads.every(
          other => isNested(quad, other) || isNested(other, quad),
        )
      ) {
        nestedQuads.push(quad);
      }
    });
  return nestedQuads.sort(
    (left, right) => getQuadArea(right) - getQuadArea(left),
  );
}
