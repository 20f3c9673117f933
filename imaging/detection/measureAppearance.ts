import {
  getColorDistance,
  getShadowLikelihood,
  type ColorPlanes,
} from './colorPlanes';
import type {Side} from './findCandidates';
import {COLOR_OFFSET_PX, shiftPixels} from './sampleLine';
import {getMean, saturateValue} from './statistics';

/** Means along a side. The lumas are in 8-bit levels, and the other measures are from 0 to 1. */
export interface SideAppearance {
  innerLuma: number;
  outerLuma: number;
  /** The color change across the side. */
  edgeStep: number;
  /** The color change just inside the side, which is high where the work has a narrow frame or border. */
  innerStep: number;
  /** The color change along the outside. */
  outerTexture: number;
  /** Whether the inside is the outside surface in shadow. */
  shadow: number;
}

const MAX_SAMPLE_COUNT = 16;
const INNER_STEP_OFFSET_PX = 6;
/** Texture is the color change over this many samples of a trace. */
const TEXTURE_SPAN_SAMPLES = 2;
/** The color changes at which the measures reach 0.5. */
const HALF_EDGE_STEP_LEVELS = 20;
const HALF_CHANGE_LEVELS = 10;
/** A shadow varies less than this along its edge. */
const MAX_SHADOW_TEXTURE_LEVELS = 12;

function getColorDistances(
  image: ColorPlanes,
  fromPixels: number[],
  toPixels: number[],
): number[] {
  'worklet';
  return fromPixels.map((pixel, index) =>
    getColorDistance(image, pixel, toPixels[index]),
  );
}

function getMeanChange(
  image: ColorPlanes,
  fromPixels: number[],
  toPixels: number[],
  halfLevels: number,
): number {
  'worklet';
  const distances = getColorDistances(image, fromPixels, toPixels);
  return getMean(distances.map(value => saturateValue(value, halfLevels)));
}

export function measureAppearance(
  image: ColorPlanes,
  {trace, start, end}: Side,
): SideAppearance {
  'worklet';
  const sidePixels = trace.pixelIndexes.slice(
    Math.max(0, start.startSample),
    end.endSample,
  );
  const stride = Math.ceil(sidePixels.length / MAX_SAMPLE_COUNT);
  const pixels = sidePixels.filter((_, index) => index % stride === 0);
  const nextPixels = pixels.map(
    (pixel, index) =>
      sidePixels[index * stride + TEXTURE_SPAN_SAMPLES] ?? pixel,
  );
  const inner = shiftPixels(pixels, trace, COLOR_OFFSET_PX, image);
  const outer = shiftPixels(pixels, trace, -COLOR_OFFSET_PX, image);
  const farInner = shiftPixels(pixels, trace, INNER_STEP_OFFSET_PX, image);
  const nextInner = shiftPixels(nextPixels, trace, COLOR_OFFSET_PX, image);
  const nextOuter = shiftPixels(nextPixels, trace, -COLOR_OFFSET_PX, image);
  const shadows = getColorDistances(image, inner, nextInner).map(
    (texture, index) =>
      Math.max(0, 1 - texture / MAX_SHADOW_TEXTURE_LEVELS) *
      getShadowLikelihood(image, inner[index], outer[index]),
  );
  return {
    innerLuma: getMean(inner.map(pixel => image.luma[pixel])),
    outerLuma: getMean(outer.map(pixel => image.luma[pixel])),
    edgeStep: getMeanChange(image, inner, outer, HALF_EDGE_STEP_LEVELS),
    innerStep: getMeanChange(image, inner, farInner, HALF_CHANGE_LEVELS),
    outerTexture: getMeanChange(image, outer, nextOuter, HALF_CHANGE_LEVELS),
    shadow: getMean(shadows),
  };
}
