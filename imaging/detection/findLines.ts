import type {Size} from '../types';
import type {EdgePoint} from './findEdges';
import {fitLine, type Line} from './lineGeometry';
import {getMean} from './statistics';

/** The normal points along the gradient. */
export interface EdgeLine extends Line {
  /** The geometric mean of the magnitudes of the line's edge points. */
  magnitude: number;
}

interface HoughSpace {
  /** One row per angle bin and one column per pixel of distance. A line's votes lie in two adjacent cells. */
  votes: Float32Array;
  rowLength: number;
  /** The column of distance 0. */
  zeroColumn: number;
  cosines: number[];
  sines: number[];
  /** Indexes of the cells that have reached MIN_CELL_VOTES. */
  activeCells: number[];
  /** Per angle bin. */
  pointsByBin: EdgePoint[][];
  /** The points that already belong to a line. */
  assignedPoints: Set<EdgePoint>;
}

/** The bins span 360°, so the two opposite edges of a thin frame vote separately. */
const ANGLE_BIN_COUNT = 180;
const BIN_RADIANS = (2 * Math.PI) / ANGLE_BIN_COUNT;
const VOTE_RADIUS_BINS = 2;
const INLIER_RADIUS_BINS = 6;
const INLIER_DISTANCE_PX = 1.5;
/** Bounds how far a fitted line moves from its Hough cell. */
const NEIGHBOR_DISTANCE_PX = 4.5;
const MIN_INLIER_COUNT = 5;
const MIN_CELL_VOTES = 1.5;
/** Peaks are taken in passes with these thresholds, which keeps the list of cells to scan short. */
const PASS_MIN_VOTES = [16, 8, 5, 3];

function getAngleBin(point: EdgePoint): number {
  'worklet';
  const radians = Math.atan2(point.directionY, point.directionX);
  return (
    ((radians / BIN_RADIANS + ANGLE_BIN_COUNT + 0.5) | 0) % ANGLE_BIN_COUNT
  );
}

function addVotes(
  space: HoughSpace,
  point: EdgePoint,
  centerBin: number,
  vote: number,
): void {
  'worklet';
  const {votes, rowLength, zeroColumn, cosines, sines} = space;
  const {x, y} = point;
  for (let step = -VOTE_RADIUS_BINS; step <= VOTE_RADIUS_BINS; step++) {
    const bin = (centerBin + step + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT;
    const cell =
      bin * rowLength + ((x * cosines[bin] + y * sines[bin] + zeroColumn) | 0);
    const total = (votes[cell] += vote);
    if (total >= MIN_CELL_VOTES && total - vote < MIN_CELL_VOTES) {
      space.activeCells.push(cell);
    }
  }
}

function createHoughSpace(points: EdgePoint[], size: Size): HoughSpace {
  'worklet';
  const zeroColumn = Math.ceil(Math.hypot(size.width, size.height));
  const rowLength = 2 * zeroColumn + 1;
  const angles = Array.from(
    {length: ANGLE_BIN_COUNT},
    (_, bin) => bin * BIN_RADIANS,
  );
  const space: HoughSpace = {
    votes: new Float32Array(ANGLE_BIN_COUNT * rowLength),
    rowLength,
    zeroColumn,
    cosines: angles.map(Math.cos),
    sines: angles.map(Math.sin),
    activeCells: [],
    pointsByBin: angles.map(() => []),
    assignedPoints: new Set(),
  };
  for (const point of points) {
    const bin = getAngleBin(point);
    space.pointsByBin[bin].push(point);
    addVotes(space, point, bin, point.vote);
  }
  return space;
}

function findStrongCells(
  {votes, activeCells}: HoughSpace,
  minVotes: number,
): number[] {
  'worklet';
  const cells: number[] = [];
  for (const cell of activeCells) {
    if (votes[cell] + votes[cell + 1] > minVotes) {
      cells.push(cell);
    }
  }
  return cells;
}

function findPeakCell(
  {votes}: HoughSpace,
  cells: number[],
  minVotes: number,
): number | null {
  'worklet';
  let peakCell: number | null = null;
  let peakVotes = minVotes;
  for (const cell of cells) {
    const lineVotes = votes[cell] + votes[cell + 1];
    if (lineVotes > peakVotes) {
      peakCell = cell;
      peakVotes = lineVotes;
    }
  }
  return peakCell;
}

function selectInliers(
  points: EdgePoint[],
  line: Line,
  maxDistancePx: number,
): EdgePoint[] {
  'worklet';
  const {normalX, normalY, distance} = line;
  const inliers: EdgePoint[] = [];
  for (const point of points) {
    const offset = point.x * normalX + point.y * normalY - distance;
    if (offset <= maxDistancePx && offset >= -maxDistancePx) {
      inliers.push(point);
    }
  }
  return inliers;
}

function findLinePoints(
  space: HoughSpace,
  bin: number,
  cellLine: Line,
): EdgePoint[] {
  'worklet';
  const neighbors: EdgePoint[] = [];
  for (let step = -INLIER_RADIUS_BINS; step <= INLIER_RADIUS_BINS; step++) {
    const binPoints =
      space.pointsByBin[(bin + step + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT];
    for (const point of selectInliers(
      binPoints,
      cellLine,
      NEIGHBOR_DISTANCE_PX,
    )) {
      if (!space.assignedPoints.has(point)) {
        neighbors.push(point);
      }
    }
  }
  const cellInliers = selectInliers(neighbors, cellLine, INLIER_DISTANCE_PX);
  return selectInliers(
    neighbors,
    fitLine(cellInliers, cellLine),
    INLIER_DISTANCE_PX,
  );
}

/** Fits a line to the points of a peak and removes their votes, which prevents duplicates. */
function extractLine(space: HoughSpace, cell: number): EdgeLine | null {
  'worklet';
  space.votes.fill(0, cell, cell + 2);
  const bin = Math.floor(cell / space.rowLength);
  const cellLine = {
    normalX: space.cosines[bin],
    normalY: space.sines[bin],
    distance: (cell % space.rowLength) + 1 - space.zeroColumn,
  };
  const points = findLinePoints(space, bin, cellLine);
  if (points.length < MIN_INLIER_COUNT) {
    return null;
  }
  for (const point of points) {
    space.assignedPoints.add(point);
    addVotes(space, point, getAngleBin(point), -point.vote);
  }
  const {normalX, normalY, distance} = fitLine(points, cellLine);
  const magnitude = Math.exp(
    getMean(points.map(point => Math.log(point.magnitude))),
  );
  return {normalX, normalY, distance, magnitude};
}

/** Gradient-directed Hough transform. Returns the strongest line first. */
export function findLines(
  points: EdgePoint[],
  size: Size,
  maxLineCount: number,
): EdgeLine[] {
  'worklet';
  const space = createHoughSpace(points, size);
  const lines: EdgeLine[] = [];
  for (const minVotes of PASS_MIN_VOTES) {
    const cells = findStrongCells(space, minVotes);
    let cell = findPeakCell(space, cells, minVotes);
    while (cell !== null) {
      const line = extractLine(space, cell);
      if (line) {
        lines.push(line);
      }
      if (lines.length === maxLineCount) {
        return lines;
      }
      cell = findPeakCell(space, cells, minVotes);
    }
  }
  return lines;
}
