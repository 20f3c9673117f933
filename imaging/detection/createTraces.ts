import type {Point} from '../types';
import {
  createBackgroundModel,
  getBackgroundLikelihood,
  type BackgroundModel,
} from './backgroundModel';
import {getColorDistance, type ColorPlanes} from './colorPlanes';
import type {EdgeMap} from './findEdges';
import type {EdgeLine} from './findLines';
import type {Line} from './lineGeometry';
import {createPrefixSums} from './prefixSums';
import {
  COLOR_OFFSET_PX,
  SAMPLE_SPACING_PX,
  sampleLine,
  shiftPixels,
  type LineSamples,
} from './sampleLine';

/**
 * A line as a possible side of a work: the normal points inward and the samples run clockwise.
 * Each `Sums` array holds the prefix sums of a measure from 0 to 1.
 */
export interface Trace extends Line, Omit<LineSamples, 'supports'> {
  supportSums: Float32Array;
  contrastSums: Float32Array;
  /** Measures whether the outside has a color of the background. */
  backgroundSums: Float32Array;
}

/** A color step has a contrast of 0.5 when it equals TEXTURE_WEIGHT × texture + NOISE_LEVELS. */
const TEXTURE_WEIGHT = 2;
const NOISE_LEVELS = 2;

export function getSampleIndex(trace: Trace, point: Point): number {
  'worklet';
  return Math.round(
    (point.x * trace.normalY - point.y * trace.normalX - trace.origin) /
      SAMPLE_SPACING_PX,
  );
}

/** Per pixel of a path, the color distance between its two neighbors on the path. */
function measureTextures(image: ColorPlanes, pixelIndexes: number[]): number[] {
  'worklet';
  return pixelIndexes.map((pixel, index) =>
    getColorDistance(
      image,
      pixelIndexes[index - 1] ?? pixel,
      pixelIndexes[index + 1] ?? pixel,
    ),
  );
}

/** The color step relative to the texture of the smoother side, so that pale paper on a pale table has a high contrast. */
function measureContrasts(
  image: ColorPlanes,
  frontPixels: number[],
  backPixels: number[],
): number[] {
  'worklet';
  const frontTextures = measureTextures(image, frontPixels);
  const backTextures = measureTextures(image, backPixels);
  return frontPixels.map((pixel, index) => {
    const step = getColorDistance(image, pixel, backPixels[index]);
    const texture = Math.min(frontTextures[index], backTextures[index]);
    return step / (step + TEXTURE_WEIGHT * texture + NOISE_LEVELS);
  });
}

function createTracePair(
  image: ColorPlanes,
  model: BackgroundModel,
  line: Line,
  samples: LineSamples,
): Trace[] {
  'worklet';
  const {origin, pixelIndexes, supports} = samples;
  const frontPixels = shiftPixels(pixelIndexes, line, COLOR_OFFSET_PX, image);
  const backPixels = shiftPixels(pixelIndexes, line, -COLOR_OFFSET_PX, image);
  const contrasts = measureContrasts(image, frontPixels, backPixels);
  const lastPosition = origin + (supports.length - 1) * SAMPLE_SPACING_PX;

  return [1, -1].map(sign => {
    const orderSamples = (values: number[]): number[] =>
      sign > 0 ? values : values.slice().reverse();
    const outerPixels = orderSamples(sign > 0 ? backPixels : frontPixels);
    return {
      normalX: sign * line.normalX,
      normalY: sign * line.normalY,
      distance: sign * line.distance,
      origin: sign > 0 ? origin : -lastPosition,
      pixelIndexes: orderSamples(pixelIndexes),
      supportSums: createPrefixSums(orderSamples(supports)),
      contrastSums: createPrefixSums(orderSamples(contrasts)),
      backgroundSums: createPrefixSums(
        outerPixels.map(pixel => getBackgroundLikelihood(model, image, pixel)),
      ),
    };
  });
}

/** Returns two traces per line, one for each side on which the work may lie. */
export function createTraces(
  image: ColorPlanes,
  edges: EdgeMap,
  lines: EdgeLine[],
): Trace[] {
  'worklet';
  const model = createBackgroundModel(image);
  return lines.flatMap(line =>
    createTracePair(image, model, line, sampleLine(image, edges, line)),
  );
}
