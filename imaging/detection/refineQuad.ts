import type {Quad} from '../types';
import {getColorDistance, getShadowLikelihood} from './colorPlanes';
import {intersectSides, type Line} from './lineGeometry';
import {
  findStripEdges,
  getEdgeCells,
  fitEdgeLine,
  sampleStrip,
  type SideStrip,
  type StripEdge,
} from './sideStrip';
import type {SourceImage} from './sourceImage';
import {getMean, saturateValue} from './statistics';

/** An edge, with measures of the band just inside it. */
interface MeasuredEdge {
  line: Line;
  luma: number;
  /** Likelihood (0–1) that the band is the outside surface in shadow. */
  shadow: number;
}

/** The edge at a side of the quad, and the next one further inside. */
interface SideEdges {
  outer: MeasuredEdge;
  inner: MeasuredEdge | undefined;
}

/** A bent or hidden side has no straight edge and stays where it is. */
const UNMOVED_EDGE: StripEdge = {shift: 0, slope: 0, strength: 0};
/** About one working pixel. */
const MAX_SNAP_COLUMNS = 4;
/** Colors are read this far from an edge, beyond its blur. */
const COLOR_OFFSET_COLUMNS = 2;
/** The color change along a band at which its shadow likelihood halves. */
const HALF_BAND_TEXTURE_LEVELS = 12;
const MIN_INNER_STRENGTH_RATIO = 0.6;
/** How much more a band must resemble a shadow than the opposite band does. */
const MIN_SHADOW_EXCESS = 0.4;

function measureEdge(strip: SideStrip, edge: StripEdge): MeasuredEdge {
  'worklet';
  const {planes} = strip;
  const cells = getEdgeCells(edge.shift + COLOR_OFFSET_COLUMNS, edge.slope);
  const shadows = cells.slice(1).map((cell, index) => {
    const texture = getColorDistance(planes, cell, cells[index]);
    const smoothness = 1 - saturateValue(texture, HALF_BAND_TEXTURE_LEVELS);
    const outerCell = cell - 2 * COLOR_OFFSET_COLUMNS;
    return smoothness * getShadowLikelihood(planes, cell, outerCell);
  });
  return {
    line: fitEdgeLine(strip, edge),
    luma: getMean(cells.map(cell => planes.luma[cell])),
    shadow: getMean(shadows),
  };
}

function findSideEdges(strip: SideStrip): SideEdges {
  'worklet';
  const edges = findStripEdges(strip);
  const outer = edges
    .filter(edge => Math.abs(edge.shift) <= MAX_SNAP_COLUMNS)
    .reduce(
      (best, edge) => (edge.strength > best.strength ? edge : best),
      UNMOVED_EDGE,
    );
  const inner = edges.find(
    edge =>
      edge.shift > outer.shift + COLOR_OFFSET_COLUMNS &&
      edge.strength >= MIN_INNER_STRENGTH_RATIO * outer.strength,
  );
  return {
    outer: measureEdge(strip, outer),
    inner: inner && measureEdge(strip, inner),
  };
}

/** Skips a band that resembles a shadow, if the side then looks more like the opposite side. */
function selectEdge(
  {outer, inner}: SideEdges,
  opposite: MeasuredEdge,
): MeasuredEdge {
  'worklet';
  const isShadow =
    inner !== undefined &&
    outer.shadow - opposite.shadow >= MIN_SHADOW_EXCESS &&
    Math.abs(inner.luma - opposite.luma) < Math.abs(outer.luma - opposite.luma);
  return isShadow ? inner : outer;
}

/** Moves each side of `quad`, in pixels of `source`, onto the nearest straight edge and past a narrow shadow. */
export function refineQuad(source: SourceImage, quad: Quad): Quad {
  'worklet';
  const [top, right, bottom, left] = quad.map((corner, index) =>
    findSideEdges(sampleStrip(source, corner, quad[(index + 1) % 4])),
  );
  // Light comes from above, so the top side has no shadow.
  const edges = [
    top.outer,
    selectEdge(right, left.outer),
    selectEdge(bottom, top.outer),
    selectEdge(left, right.outer),
  ];
  return intersectSides(edges.map(edge => edge.line));
}
