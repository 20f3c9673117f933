import {
  createBackgroundModel,
  getBackgroundLikelihood,
  getShadowLikelihood,
  type BackgroundModel,
} from './appearance';
import type {EdgeMap} from './findEdges';
import type {EdgeLine} from './findLines';
import {
  COLOR_OFFSET_PX,
  createSampledLine,
  followEdge,
  type EdgeSample,
  type SampledLine,
} from './followEdge';
import type {Line} from './lineGeometry';
import {getPixelIndex} from './pixelCoordinates';
import {clampValue} from './statistics';
import {getColorDistance, type WorkingImage} from './workingImage';

/**
 * A line as a possible side of a work: the normal points inward and the samples run clockwise.
 * Each `Sums` array holds the prefix sums of a measure from 0 to 1.
 */
export interface Trace {
  line: SampledLine;
  /** Per sample, the signed distance in pixels from `line` to the followed edge. */
  offsets: number[];
  supportSums: Float32Array;
  contrastSums: Float32Array;
  /** The outside has a background color. */
  backgroundSums: Float32Array;
  /** The inside is the outside surface in shadow. */
  shadowSums: Float32Array;
}

/** The color distance that gives a contrast of 0.5. */
const HALF_CONTRAST_LEVELS = 20;
/** A shadow varies less than this along its edge. */
const MAX_SHADOW_TEXTURE_LEVELS = 12;

/** Mean over the samples from `start` to `end` (exclusive). Samples outside the trace count as 0. */
export function getRangeMean(
  prefixSums: Float32Array,
  start: number,
  end: number,
): number {
  'worklet';
  const lastIndex = prefixSums.length - 1;
  return (
    (prefixSums[clampValue(end, 0, lastIndex)] -
      prefixSums[clampValue(start, 0, lastIndex)]) /
    (end - start)
  );
}

function accumulateValues(values: Float32Array): Float32Array {
  'worklet';
  const count = values.length;
  const sums = new Float32Array(count + 1);
  for (let index = 0, sum = 0; index < count; index++) {
    sum += values[index];
    sums[index + 1] = sum;
  }
  return sums;
}

function createTrace(
  image: WorkingImage,
  model: BackgroundModel,
  line: Line,
  samples: (EdgeSample | undefined)[],
): Trace {
  'worklet';
  const stepX = COLOR_OFFSET_PX * line.normalX;
  const stepY = COLOR_OFFSET_PX * line.normalY;
  const supports = new Float32Array(samples.length);
  const contrasts = new Float32Array(samples.length);
  const backgrounds = new Float32Array(samples.length);
  const shadows = new Float32Array(samples.length);
  samples.forEach((sample, index) => {
    if (!sample) {
      return;
    }
    const innerX = sample.x + stepX;
    const innerY = sample.y + stepY;
    const innerIndex = getPixelIndex(image, innerX, innerY);
    const outerIndex = getPixelIndex(image, sample.x - stepX, sample.y - stepY);
    const colorDistance = getColorDistance(image, innerIndex, outerIndex);
    supports[index] = sample.support;
    contrasts[index] = colorDistance / (colorDistance + HALF_CONTRAST_LEVELS);
    backgrounds[index] = getBackgroundLikelihood(model, image, outerIndex);
    const shadow =
      sample.support > 0
        ? getShadowLikelihood(image, innerIndex, outerIndex)
        : 0;
    if (shadow > 0) {
      const texture = getColorDistance(
        image,
        getPixelIndex(image, innerX + stepY, innerY - stepX),
        getPixelIndex(image, innerX - stepY, innerY + stepX),
      );
      shadows[index] =
        shadow * Math.max(0, 1 - texture / MAX_SHADOW_TEXTURE_LEVELS);
    }
  });
  return {
    line: createSampledLine(line, image),
    offsets: samples.map(sample => sample?.offset ?? 0),
    supportSums: accumulateValues(supports),
    contrastSums: accumulateValues(contrasts),
    backgroundSums: accumulateValues(backgrounds),
    shadowSums: accumulateValues(shadows),
  };
}

/** Returns two traces per line, one for each side on which the work may lie. */
export function createTraces(
  image: WorkingImage,
  edges: EdgeMap,
  lines: EdgeLine[],
): Trace[] {
  'worklet';
  const model = createBackgroundModel(image);
  return lines.flatMap(line => {
    const samples = followEdge(image, edges, line);
    const reversedLine = {
      normalX: -line.normalX,
      normalY: -line.normalY,
      distance: -line.distance,
    };
    const reversedSamples = samples
      .map(
        sample =>
          sample && {
            x: sample.x,
            y: sample.y,
            offset: -sample.offset,
            support: sample.support,
          },
      )
      .reverse();
    return [
      createTrace(image, model, line, samples),
      createTrace(image, model, reversedLine, reversedSamples),
    ];
  });
}
