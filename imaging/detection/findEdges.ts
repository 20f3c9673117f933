import type {Point, Size} from '../types';
import type {WorkingImage} from './workingImage';

export interface EdgePoint extends Point {
  /** Direction of the gradient in radians. */
  angle: number;
  /** In 8-bit levels. */
  magnitude: number;
  /** Weight in the Hough transform, 0–1. */
  vote: number;
}

export interface EdgeMap {
  points: EdgePoint[];
  /** Per pixel, an index into `points` or −1. */
  pointIndexes: Int32Array;
}

interface Gradients {
  gradientX: Float32Array;
  gradientY: Float32Array;
  magnitudes: Float32Array;
}

/** Low enough for white paper on a white table. */
const MIN_MAGNITUDE_LEVELS = 2;
/** The magnitude at which an edge beside a smooth region has a strength of 0.5. */
const HALF_STRENGTH_LEVELS = 6;
const MIN_STRENGTH = 0.25;
const NEAR_TEXTURE_OFFSET_PX = 3;
const FAR_TEXTURE_OFFSET_PX = 5;
const DIRECTION_RADIUS_PX = 3;
/** Rounding a unit vector of this length selects the nearest of 8 directions. */
const OCTANT_SCALE = 1.3;
/** Halves the votes at the image border, where sides are long and clutter is frequent. */
const CENTER_BIAS = 4;

/** Stores the Sobel gradient of `plane` wherever it exceeds the gradient already stored. */
function mergeSobelGradients(
  plane: Float32Array,
  {width, height}: Size,
  gradients: Gradients,
): void {
  'worklet';
  const {gradientX, gradientY, magnitudes} = gradients;
  const minSquaredMagnitude = MIN_MAGNITUDE_LEVELS * MIN_MAGNITUDE_LEVELS;
  for (let y = 1; y < height - 1; y++) {
    const rowEnd = (y + 1) * width - 1;
    for (let index = y * width + 1; index < rowEnd; index++) {
      const above = index - width;
      const below = index + width;
      const diagonal = plane[below + 1] - plane[above - 1];
      const antidiagonal = plane[above + 1] - plane[below - 1];
      const horizontal =
        (diagonal + antidiagonal + 2 * (plane[index + 1] - plane[index - 1])) /
        4;
      const vertical =
        (diagonal - antidiagonal + 2 * (plane[below] - plane[above])) / 4;
      const squaredMagnitude = horizontal * horizontal + vertical * vertical;
      if (
        squaredMagnitude >= minSquaredMagnitude &&
        squaredMagnitude > magnitudes[index] * magnitudes[index]
      ) {
        magnitudes[index] = Math.sqrt(squaredMagnitude);
        gradientX[index] = horizontal;
        gradientY[index] = vertical;
      }
    }
  }
}

function computeGradients(image: WorkingImage): Gradients {
  'worklet';
  const pixelCount = image.width * image.height;
  const gradients = {
    gradientX: new Float32Array(pixelCount),
    gradientY: new Float32Array(pixelCount),
    magnitudes: new Float32Array(pixelCount),
  };
  mergeSobelGradients(image.luma, image, gradients);
  mergeSobelGradients(image.blueChroma, image, gradients);
  mergeSobelGradients(image.redChroma, image, gradients);
  return gradients;
}

/** 0–1. An outline is smooth on at least one side, whereas text and fabric are textured on both. */
function getEdgeStrength(
  magnitudes: Float32Array,
  index: number,
  normalStride: number,
): number {
  'worklet';
  const near = NEAR_TEXTURE_OFFSET_PX * normalStride;
  const far = FAR_TEXTURE_OFFSET_PX * normalStride;
  // A read outside the image gives NaN, which counts as smooth.
  const texture = Math.min(
    magnitudes[index - near] + magnitudes[index - far] || 0,
    magnitudes[index + near] + magnitudes[index + far] || 0,
  );
  return (
    magnitudes[index] / (magnitudes[index] + HALF_STRENGTH_LEVELS + texture)
  );
}

/** Sums the gradient along the edge, which stabilizes its direction on carved frames. */
function getSmoothedAngle(
  gradients: Gradients,
  index: number,
  width: number,
): number {
  'worklet';
  const {gradientX, gradientY, magnitudes} = gradients;
  const scale = OCTANT_SCALE / magnitudes[index];
  const tangentStride =
    Math.round(gradientX[index] * scale) * width -
    Math.round(gradientY[index] * scale);
  let sumX = 0;
  let sumY = 0;
  for (let step = -DIRECTION_RADIUS_PX; step <= DIRECTION_RADIUS_PX; step++) {
    sumX += gradientX[index + step * tangentStride] || 0;
    sumY += gradientY[index + step * tangentStride] || 0;
  }
  return Math.atan2(sumY, sumX);
}

function getCenterWeight(size: Size, x: number, y: number): number {
  'worklet';
  const offsetX = x / size.width - 0.5;
  const offsetY = y / size.height - 0.5;
  return 1 / (1 + CENTER_BIAS * (offsetX * offsetX + offsetY * offsetY));
}

/** Finds the pixels where the gradient magnitude is a local maximum across the edge. */
export function findEdges(image: WorkingImage): EdgeMap {
  'worklet';
  const {width, height} = image;
  const gradients = computeGradients(image);
  const {gradientX, gradientY, magnitudes} = gradients;
  const points: EdgePoint[] = [];
  const pointIndexes = new Int32Array(width * height).fill(-1);
  const endIndex = width * (height - 1);

  for (let index = width; index < endIndex; index++) {
    const magnitude = magnitudes[index];
    if (magnitude === 0) {
      continue;
    }
    const normalStride =
      Math.abs(gradientX[index]) > Math.abs(gradientY[index]) ? 1 : width;
    if (
      magnitude < magnitudes[index - normalStride] ||
      magnitude <= magnitudes[index + normalStride]
    ) {
      continue;
    }
    const strength = getEdgeStrength(magnitudes, index, normalStride);
    if (strength >= MIN_STRENGTH) {
      const x = index % width;
      const y = (index - x) / width;
      const angle = getSmoothedAngle(gradients, index, width);
      const vote = strength * getCenterWeight(image, x, y);
      pointIndexes[index] = points.length;
      points.push({x, y, angle, magnitude, vote});
    }
  }
  return {points, pointIndexes};
}
