import type {Point, Size} from '../types';
import type {ColorPlanes} from './colorPlanes';

export interface EdgePoint extends Point {
  /** The unit vector along the gradient. */
  directionX: number;
  directionY: number;
  /** In 8-bit levels. */
  magnitude: number;
  /** Weight in the Hough transform, 0–1. */
  vote: number;
}

export interface EdgeMap {
  points: EdgePoint[];
  pointsByPixel: (EdgePoint | undefined)[];
}

interface Gradients extends Size {
  gradientX: Float32Array;
  gradientY: Float32Array;
  magnitudes: Float32Array;
}

/** The magnitude at which an edge beside a smooth region casts half a vote. */
const HALF_VOTE_LEVELS = 8;
/** An edge exceeds the minimum magnitude by this multiple of the texture beside it. */
const MIN_TEXTURE_RATIO = 0.5;
const NEAR_TEXTURE_OFFSET_PX = 3;
const FAR_TEXTURE_OFFSET_PX = 5;
const DIRECTION_RADIUS_PX = 3;
/** Rounding a unit vector of this length selects the nearest of 8 directions. */
const OCTANT_SCALE = 1.3;
/** Halves the votes at the image border, where sides are long and clutter is frequent. */
const CENTER_BIAS = 4;

/** The gradient of the plane where it is steepest: Sobel on luma, and central differences on the smoother chroma. */
function computeGradients(image: ColorPlanes, minMagnitude: number): Gradients {
  'worklet';
  const {width, height, luma, blueChroma, redChroma} = image;
  const gradientX = new Float32Array(width * height);
  const gradientY = new Float32Array(width * height);
  const magnitudes = new Float32Array(width * height);
  const minEnergy = minMagnitude * minMagnitude;
  for (let row = 1; row < height - 1; row++) {
    const rowEnd = (row + 1) * width - 1;
    for (let index = row * width + 1; index < rowEnd; index++) {
      const above = index - width;
      const below = index + width;
      const left = index - 1;
      const right = index + 1;
      const diagonal = luma[below + 1] - luma[above - 1];
      const antidiagonal = luma[above + 1] - luma[below - 1];
      let x = (diagonal + antidiagonal + 2 * (luma[right] - luma[left])) / 4;
      let y = (diagonal - antidiagonal + 2 * (luma[below] - luma[above])) / 4;
      const blueX = blueChroma[right] - blueChroma[left];
      const blueY = blueChroma[below] - blueChroma[above];
      if (blueX * blueX + blueY * blueY > x * x + y * y) {
        x = blueX;
        y = blueY;
      }
      const redX = redChroma[right] - redChroma[left];
      const redY = redChroma[below] - redChroma[above];
      if (redX * redX + redY * redY > x * x + y * y) {
        x = redX;
        y = redY;
      }
      const energy = x * x + y * y;
      if (energy >= minEnergy) {
        gradientX[index] = x;
        gradientY[index] = y;
        magnitudes[index] = Math.sqrt(energy);
      }
    }
  }
  return {width, height, gradientX, gradientY, magnitudes};
}

/** Measured on the smoother side: an outline has one, whereas text and fabric are textured on both. */
function measureTexture(
  magnitudes: Float32Array,
  index: number,
  normalStride: number,
): number {
  'worklet';
  const near = NEAR_TEXTURE_OFFSET_PX * normalStride;
  const far = FAR_TEXTURE_OFFSET_PX * normalStride;
  // A read outside the image gives NaN, which counts as smooth.
  const before = magnitudes[index - near] + magnitudes[index - far] || 0;
  const after = magnitudes[index + near] + magnitudes[index + far] || 0;
  return before < after ? before : after;
}

/** Sums the gradient along the edge, which stabilizes its direction on carved frames. */
function getSmoothedDirection(gradients: Gradients, index: number): Point {
  'worklet';
  const {width, gradientX, gradientY, magnitudes} = gradients;
  const scale = OCTANT_SCALE / magnitudes[index];
  const tangentStride =
    Math.round(gradientX[index] * scale) * width -
    Math.round(gradientY[index] * scale);
  let sumX = 0;
  let sumY = 0;
  for (let step = -DIRECTION_RADIUS_PX; step <= DIRECTION_RADIUS_PX; step++) {
    const neighbor = index + step * tangentStride;
    sumX += gradientX[neighbor] || 0;
    sumY += gradientY[neighbor] || 0;
  }
  const length = Math.sqrt(sumX * sumX + sumY * sumY) || 1;
  return {x: sumX / length, y: sumY / length};
}

function createEdgePoint(
  gradients: Gradients,
  index: number,
  normalStride: number,
  texture: number,
): EdgePoint {
  'worklet';
  const {width, height, magnitudes} = gradients;
  const magnitude = magnitudes[index];
  const before = magnitudes[index - normalStride];
  const after = magnitudes[index + normalStride];
  // The vertex of the parabola through the three magnitudes.
  const shift = (after - before) / (2 * (2 * magnitude - before - after));
  const x = (index % width) + (normalStride === 1 ? shift : 0);
  const y = ((index / width) | 0) + (normalStride === 1 ? 0 : shift);
  const direction = getSmoothedDirection(gradients, index);
  const offsetX = x / width - 0.5;
  const offsetY = y / height - 0.5;
  const strength = magnitude / (magnitude + HALF_VOTE_LEVELS + texture);
  const vote =
    strength / (1 + CENTER_BIAS * (offsetX * offsetX + offsetY * offsetY));
  return {
    x,
    y,
    directionX: direction.x,
    directionY: direction.y,
    magnitude,
    vote,
  };
}

/** Finds the pixels where the gradient magnitude is a local maximum across the edge. */
export function findEdges(image: ColorPlanes, minMagnitude: number): EdgeMap {
  'worklet';
  const {width, height} = image;
  const gradients = computeGradients(image, minMagnitude);
  const {gradientX, gradientY, magnitudes} = gradients;
  const points: EdgePoint[] = [];
  const pointsByPixel = new Array<EdgePoint | undefined>(width * height).fill(
    undefined,
  );
  const endIndex = width * (height - 1);

  for (let index = width; index < endIndex; index++) {
    const magnitude = magnitudes[index];
    if (magnitude === 0) {
      continue;
    }
    const x = gradientX[index];
    const y = gradientY[index];
    const normalStride = x * x > y * y ? 1 : width;
    if (
      magnitude < magnitudes[index - normalStride] ||
      magnitude <= magnitudes[index + normalStride]
    ) {
      continue;
    }
    const texture = measureTexture(magnitudes, index, normalStride);
    if (magnitude >= minMagnitude + MIN_TEXTURE_RATIO * texture) {
      const point = createEdgePoint(gradients, index, normalStride, texture);
      pointsByPixel[index] = point;
      points.push(point);
    }
  }
  return {points, pointsByPixel};
}
