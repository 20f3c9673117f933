import type {Point} from '../types';
import {getColorDistance, type ColorPlanes} from './colorPlanes';
import {createLine, fitLine, type Line} from './lineGeometry';
import {getImageScale} from './pixelCoordinates';
import {samplePlanes, type SourceImage} from './sourceImage';

/** Maps a strip to the source image. Its rows run from `start` to `end`, and `columnStep` points inward. */
interface StripAxes {
  start: Point;
  end: Point;
  columnStep: Point;
}

/** The surroundings of one side of a quad, sampled finely across the side, which lies at SIDE_COLUMN. */
export interface SideStrip {
  axes: StripAxes;
  planes: ColorPlanes;
}

/** A straight edge in a strip, in columns. */
export interface StripEdge {
  /** Inward distance from the side, at its middle. */
  shift: number;
  /** Change of that distance from the start of the side to its end. */
  slope: number;
  /** 0–1. */
  strength: number;
}

/** Fraction of the image scale. */
const COLUMN_SPACING_FRACTION = 0.0015;
const ROW_COUNT = 20;
const COLUMN_COUNT = 60;
const SIDE_COLUMN = 15;
const MAX_SLOPE_COLUMNS = 6;
/** Keeps a sloped edge, and the cells that are read beside it, inside the strip. */
const MARGIN_COLUMNS = 10;
/** The color step that gives a strength of 0.5. */
const HALF_STRENGTH_LEVELS = 20;
const MIN_EDGE_STRENGTH = 0.15;
/** In this fraction of the rows, a straight edge is stronger than both cells at FLANK_COLUMNS from it. */
const MIN_PEAK_ROW_FRACTION = 0.8;
const FLANK_COLUMNS = 3;
const CENTROID_RADIUS_COLUMNS = 2;

function getRowFraction(row: number): number {
  'worklet';
  return (row + 1) / (ROW_COUNT + 1);
}

function getSourcePoint(
  {start, end, columnStep}: StripAxes,
  fraction: number,
  shift: number,
): Point {
  'worklet';
  return {
    x: start.x + fraction * (end.x - start.x) + shift * columnStep.x,
    y: start.y + fraction * (end.y - start.y) + shift * columnStep.y,
  };
}

/** The first pixel of the 2 × 2 block around (x, y), clamped to the image. */
function getBlockIndex(
  {width, height}: SourceImage,
  x: number,
  y: number,
): number {
  'worklet';
  const column = Math.max(0, Math.min(width - 2, x | 0));
  const row = Math.max(0, Math.min(height - 2, y | 0));
  return row * width + column;
}

/** `start` and `end` are consecutive clockwise corners in pixels of `source`. */
export function sampleStrip(
  source: SourceImage,
  start: Point,
  end: Point,
): SideStrip {
  'worklet';
  const {normalX, normalY} = createLine(start, end);
  const spacingPx = Math.max(
    1,
    COLUMN_SPACING_FRACTION * getImageScale(source),
  );
  const columnStep = {x: normalX * spacingPx, y: normalY * spacingPx};
  const axes = {start, end, columnStep};
  const pixelIndexes = new Int32Array(ROW_COUNT * COLUMN_COUNT);
  for (let row = 0; row < ROW_COUNT; row++) {
    const {x, y} = getSourcePoint(axes, getRowFraction(row), -SIDE_COLUMN);
    for (let column = 0; column < COLUMN_COUNT; column++) {
      pixelIndexes[row * COLUMN_COUNT + column] = getBlockIndex(
        source,
        x + column * columnStep.x,
        y + column * columnStep.y,
      );
    }
  }
  const offsets = [0, 1, source.width, source.width + 1];
  return {
    axes,
    planes: samplePlanes(source, {
      width: COLUMN_COUNT,
      height: ROW_COUNT,
      pixelIndexes,
      offsets,
    }),
  };
}

/** Per row, the index of the cell on an edge. */
export function getEdgeCells(shift: number, slope: number): number[] {
  'worklet';
  return Array.from(
    {length: ROW_COUNT},
    (_, row) =>
      row * COLUMN_COUNT +
      SIDE_COLUMN +
      shift +
      Math.round(slope * (getRowFraction(row) - 0.5)),
  );
}

/** The column of the center of the color step around `cell`, to a fraction of a column. */
function getStepCentroid(planes: ColorPlanes, cell: number): number {
  'worklet';
  let weightSum = 0;
  let offsetSum = 0;
  for (
    let offset = -CENTROID_RADIUS_COLUMNS;
    offset <= CENTROID_RADIUS_COLUMNS;
    offset++
  ) {
    const index = cell + offset;
    const weight = getColorDistance(planes, index - 1, index + 1) ** 2;
    weightSum += weight;
    offsetSum += weight * offset;
  }
  return (cell % COLUMN_COUNT) + (weightSum > 0 ? offsetSum / weightSum : 0);
}

/** The line of `edge` in the source image. An edge without strength is the side itself. */
export function fitEdgeLine({axes, planes}: SideStrip, edge: StripEdge): Line {
  'worklet';
  const side = createLine(axes.start, axes.end);
  if (edge.strength === 0) {
    return side;
  }
  const points = getEdgeCells(edge.shift, edge.slope).map((cell, row) => {
    const shift = getStepCentroid(planes, cell) - SIDE_COLUMN;
    return getSourcePoint(axes, getRowFraction(row), shift);
  });
  return fitLine(points, side);
}

function measureStrengths(planes: ColorPlanes): Float32Array {
  'worklet';
  const strengths = new Float32Array(ROW_COUNT * COLUMN_COUNT);
  for (let index = strengths.length - 2; index > 0; index--) {
    const step = getColorDistance(planes, index - 1, index + 1);
    strengths[index] = step / (step + HALF_STRENGTH_LEVELS);
  }
  return strengths;
}

function isStraightEdge(edge: StripEdge, strengths: Float32Array): boolean {
  'worklet';
  const peakCells = getEdgeCells(edge.shift, edge.slope).filter(
    cell =>
      strengths[cell] >
      Math.max(
        strengths[cell - FLANK_COLUMNS],
        strengths[cell + FLANK_COLUMNS],
      ),
  );
  return peakCells.length >= MIN_PEAK_ROW_FRACTION * ROW_COUNT;
}

/** Finds the straight edges that are nearly parallel to the side, from outer to inner. */
export function findStripEdges({planes}: SideStrip): StripEdge[] {
  'worklet';
  const strengths = measureStrengths(planes);
  const edges = Array.from(
    {length: COLUMN_COUNT - 2 * MARGIN_COLUMNS},
    (_, index) => ({
      shift: index + MARGIN_COLUMNS - SIDE_COLUMN,
      slope: 0,
      strength: 0,
    }),
  );
  for (let slope = -MAX_SLOPE_COLUMNS; slope <= MAX_SLOPE_COLUMNS; slope++) {
    const cells = getEdgeCells(0, slope);
    for (const edge of edges) {
      const {shift} = edge;
      let sum = 0;
      for (let row = 0; row < ROW_COUNT; row++) {
        sum += strengths[cells[row] + shift];
      }
      if (sum / ROW_COUNT > edge.strength) {
        edge.strength = sum / ROW_COUNT;
        edge.slope = slope;
      }
    }
  }
  return edges
    .filter(
      ({strength}, index) =>
        strength > edges[index - 1]?.strength &&
        strength >= edges[index + 1]?.strength &&
        strength >= MIN_EDGE_STRENGTH,
    )
    .filter(edge => isStraightEdge(edge, strengths));
}
