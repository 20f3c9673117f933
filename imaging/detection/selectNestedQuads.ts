import type {Quad} from '../types';
import {createLine, getQuadArea, getSignedDistance} from './lineGeometry';
import type {RankedQuad} from './rankCandidates';

/** The mat and the canvas. */
const MAX_NESTED_COUNT = 2;
const MAX_OUTLINE_COST = 6;
/** Fraction of the square root of the outer quad's area. */
const MIN_MARGIN_FRACTION = 0.015;
/** Largest ratio of the widest margin to the narrowest. */
const MAX_MARGIN_RATIO = 3;
/** Favors the innermost quad over the many moldings of a frame. */
const AREA_RATIO_WEIGHT = 10;

/** Whether `inner` lies inside `outer` with a similar margin at both ends of all four sides. */
function isNested(inner: Quad, outer: Quad): boolean {
  'worklet';
  const margins = outer.flatMap((corner, index) => {
    const side = createLine(corner, outer[(index + 1) % 4]);
    return inner
      .map(point => getSignedDistance(side, point))
      .sort((left, right) => left - right)
      .slice(0, 2);
  });
  const minMargin = Math.min(...margins);
  return (
    minMargin >= MIN_MARGIN_FRACTION * Math.sqrt(getQuadArea(outer)) &&
    Math.max(...margins) <= MAX_MARGIN_RATIO * minMargin
  );
}

/** Selects the mutually nested quads inside `outer`, outermost first. */
export function selectNestedQuads(
  quads: RankedQuad[],
  outer: Quad,
): RankedQuad[] {
  'worklet';
  const outerArea = getQuadArea(outer);
  const selectedQuads: RankedQuad[] = [];
  quads
    .filter(quad => quad.outlineCost <= MAX_OUTLINE_COST)
    .map(quad => ({
      quad,
      cost:
        quad.outlineCost +
        (AREA_RATIO_WEIGHT * getQuadArea(quad.corners)) / outerArea,
    }))
    .sort((left, right) => left.cost - right.cost)
    .forEach(({quad}) => {
      if (
        selectedQuads.length < MAX_NESTED_COUNT &&
        isNested(quad.corners, outer) &&
        selectedQuads.every(
          other =>
            isNested(quad.corners, other.corners) ||
            isNested(other.corners, quad.corners),
        )
      ) {
        selectedQuads.push(quad);
      }
    });
  return selectedQuads.sort(
    (left, right) => getQuadArea(right.corners) - getQuadArea(left.corners),
  );
}
