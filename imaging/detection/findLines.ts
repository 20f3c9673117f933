import type {Point, Size} from '../types';
import type {EdgePoint} from './findEdges';
import {fitLine, type Line} from './lineGeometry';
import {getMedian} from './statistics';

/** The normal points along the gradient. `center` and `magnitude` are medians over the line's edge points. */
export interface EdgeLine extends Line {
  center: Point;
  magnitude: number;
}

interface HoughSpace {
  /** One row per angle bin and one column per pixel of distance from the origin. */
  votes: Float32Array;
  rowLength: number;
  /** The column of distance 0. */
  zeroColumn: number;
  cosines: number[];
  sines: number[];
  /** Indexes of the cells that have reached MIN_VOTES. */
  peakCells: number[];
  /** Per angle bin, the points that belong to no line yet. */
  pointsByBin: EdgePoint[][];
}

/** The bins span 360°, so the two opposite edges of a thin frame vote separately. */
const ANGLE_BIN_COUNT = 180;
const BIN_RADIANS = (2 * Math.PI) / ANGLE_BIN_COUNT;
const VOTE_RADIUS_BINS = 2;
const INLIER_RADIUS_BINS = 7;
const INLIER_DISTANCE_PX = 1.5;
/** Bounds how far a fitted line moves from its Hough cell. */
const NEIGHBOR_DISTANCE_PX = 4.5;
const MIN_INLIER_COUNT = 5;
const MIN_VOTES = 5;

function getAngleBin(point: EdgePoint): number {
  'worklet';
  return (
    ((point.angle / BIN_RADIANS + ANGLE_BIN_COUNT + 0.5) | 0) % ANGLE_BIN_COUNT
  );
}

function addVotes(space: HoughSpace, point: EdgePoint, vote: number): void {
  'worklet';
  const {votes, rowLength, zeroColumn, cosines, sines} = space;
  const {x, y} = point;
  const centerBin = getAngleBin(point) + ANGLE_BIN_COUNT;
  for (let step = -VOTE_RADIUS_BINS; step <= VOTE_RADIUS_BINS; step++) {
    const bin = (centerBin + step) % ANGLE_BIN_COUNT;
    const firstCell =
      bin * rowLength + ((x * cosines[bin] + y * sines[bin] + zeroColumn) | 0);
    for (let cell = firstCell; cell <= firstCell + 1; cell++) {
      const total = (votes[cell] += vote);
      if (total >= MIN_VOTES && total - vote < MIN_VOTES) {
        space.peakCells.push(cell);
      }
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
    peakCells: [],
    pointsByBin: angles.map(() => []),
  };
  for (const point of points) {
    space.pointsByBin[getAngleBin(point)].push(point);
    addVotes(space, point, point.vote);
  }
  return space;
}

/** Returns −1 when no cell has more than MIN_VOTES. */
function findPeakCell({votes, peakCells}: HoughSpace): number {
  'worklet';
  const cellCount = peakCells.length;
  let peakCell = -1;
  let peakVotes = MIN_VOTES;
  for (let index = 0; index < cellCount; index++) {
    if (votes[peakCells[index]] > peakVotes) {
      peakCell = peakCells[index];
      peakVotes = votes[peakCell];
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
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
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
  let neighbors: EdgePoint[] = [];
  for (let step = -INLIER_RADIUS_BINS; step <= INLIER_RADIUS_BINS; step++) {
    const binPoints =
      space.pointsByBin[(bin + step + ANGLE_BIN_COUNT) % ANGLE_BIN_COUNT];
    neighbors = neighbors.concat(
      selectInliers(binPoints, cellLine, NEIGHBOR_DISTANCE_PX),
    );
  }
  const cellInliers = selectInliers(neighbors, cellLine, INLIER_DISTANCE_PX);
  return selectInliers(
    neighbors,
    fitLine(cellInliers, cellLine),
    INLIER_DISTANCE_PX,
  );
}

function removePoints(space: HoughSpace, points: EdgePoint[]): void {
  'worklet';
  for (const point of points) {
    const binPoints = space.pointsByBin[getAngleBin(point)];
    binPoints.splice(binPoints.indexOf(point), 1);
    addVotes(space, point, -point.vote);
  }
}

function createEdgeLine(points: EdgePoint[], cellLine: Line): EdgeLine {
  'worklet';
  const {normalX, normalY, distance} = fitLine(points, cellLine);
  const center = {
    x: getMedian(points.map(point => point.x)),
    y: getMedian(points.map(point => point.y)),
  };
  const magnitude = getMedian(points.map(point => point.magnitude));
  return {normalX, normalY, distance, center, magnitude};
}

/** Gradient-directed Hough transform, strongest line first. Removing the votes of each line prevents duplicates. */
export function findLines(
  points: EdgePoint[],
  size: Size,
  maxLineCount: number,
): EdgeLine[] {
  'worklet';
  const space = createHoughSpace(points, size);
  const lines: EdgeLine[] = [];
  while (lines.length < maxLineCount) {
    const cell = findPeakCell(space);
    if (cell < 0) {
      break;
    }
    space.votes[cell] = 0;
    const bin = Math.floor(cell / space.rowLength);
    const cellLine = {
      normalX: space.cosines[bin],
      normalY: space.sines[bin],
      distance: (cell % space.rowLength) - space.zeroColumn,
    };
    const linePoints = findLinePoints(space, bin, cellLine);
    if (linePoints.length >= MIN_INLIER_COUNT) {
      removePoints(space, linePoints);
      lines.push(createEdgeLine(linePoints, cellLine));
    }
  }
  return lines;
}
