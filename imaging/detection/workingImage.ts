import type {RgbaImage, Size} from '../types';
import type {DetectionOptions} from './detectionOptions';

/** A reduced copy of a photo, with its luma range stretched to about 0–255. */
export interface WorkingImage extends Size {
  luma: Float32Array;
  blueChroma: Float32Array;
  redChroma: Float32Array;
}

/** A stretched value is (value − blackLevel) × gain. */
interface Levels {
  blackLevel: number;
  gain: number;
}

/** Rec. 601. */
const RED_WEIGHT = 0.299;
const GREEN_WEIGHT = 0.587;
const BLUE_WEIGHT = 0.114;
/** Chroma is amplified because, unlike luma, it changes little with illumination. */
const CHROMA_GAIN = 1.7;
const LEVELS_GRID_SIZE = 32;
/** Limits the amplification of noise on an empty surface. */
const MAX_LEVELS_GAIN = 3;

function measureLevels({data, width, height}: RgbaImage): Levels {
  'worklet';
  let minLuma = 255;
  let maxLuma = 0;
  for (let row = 0; row < LEVELS_GRID_SIZE; row++) {
    const y = (((row + 0.5) * height) / LEVELS_GRID_SIZE) | 0;
    for (let column = 0; column < LEVELS_GRID_SIZE; column++) {
      const x = (((column + 0.5) * width) / LEVELS_GRID_SIZE) | 0;
      const offset = 4 * (y * width + x);
      const luma =
        RED_WEIGHT * data[offset] +
        GREEN_WEIGHT * data[offset + 1] +
        BLUE_WEIGHT * data[offset + 2];
      minLuma = Math.min(minLuma, luma);
      maxLuma = Math.max(maxLuma, luma);
    }
  }
  return {
    blackLevel: minLuma,
    gain: Math.min(MAX_LEVELS_GAIN, 255 / (maxLuma - minLuma)),
  };
}

/** Index offsets of evenly spread samples within one block of source pixels. */
function getSampleOffsets(
  block: Size,
  sourceWidth: number,
  maxSamplesPerAxis: number,
): number[] {
  'worklet';
  const samplesPerAxis = Math.min(maxSamplesPerAxis, Math.round(block.width));
  const offsets: number[] = [];
  for (let row = 0; row < samplesPerAxis; row++) {
    for (let column = 0; column < samplesPerAxis; column++) {
      const x = Math.floor(((column + 0.5) * block.width) / samplesPerAxis);
      const y = Math.floor(((row + 0.5) * block.height) / samplesPerAxis);
      offsets.push(y * sourceWidth + x);
    }
  }
  return offsets;
}

/** Reads a fixed number of source pixels, so the time does not depend on the size of `source`. */
export function createWorkingImage(
  source: RgbaImage,
  options: DetectionOptions,
): WorkingImage {
  'worklet';
  const sourcePixelCount = source.width * source.height;
  const reduction = Math.max(
    1,
    Math.sqrt(sourcePixelCount / options.workingPixelCount),
  );
  const width = Math.ceil(source.width / reduction);
  const height = Math.ceil(source.height / reduction);
  const blockWidth = source.width / width;
  const blockHeight = source.height / height;
  const offsets = getSampleOffsets(
    {width: blockWidth, height: blockHeight},
    source.width,
    options.maxSamplesPerAxis,
  );
  const sampleCount = offsets.length;
  const {blackLevel, gain} = measureLevels(source);
  const chromaScale = (CHROMA_GAIN * gain) / sampleCount;
  const pixels = new Int32Array(
    source.data.buffer,
    source.data.byteOffset,
    sourcePixelCount,
  );
  const luma = new Float32Array(width * height);
  const blueChroma = new Float32Array(width * height);
  const redChroma = new Float32Array(width * height);

  for (let y = 0, index = 0; y < height; y++) {
    const rowStart = Math.floor(y * blockHeight) * source.width;
    for (let x = 0; x < width; x++, index++) {
      const blockStart = rowStart + ((x * blockWidth) | 0);
      // Pixels are little-endian: redAndBlue sums red in bits 0–15 and blue in bits 16–31.
      let redAndBlue = 0;
      let green = 0;
      for (let sample = 0; sample < sampleCount; sample++) {
        const pixel = pixels[blockStart + offsets[sample]];
        redAndBlue += pixel & 0xff00ff;
        green += pixel & 0xff00;
      }
      const red = redAndBlue & 0xffff;
      const blue = redAndBlue >> 16;
      const lumaSum =
        RED_WEIGHT * red + GREEN_WEIGHT * (green >> 8) + BLUE_WEIGHT * blue;
      const stretchedLuma = (lumaSum / sampleCount - blackLevel) * gain;
      luma[index] = stretchedLuma > 0 ? stretchedLuma : 0;
      blueChroma[index] = (blue - lumaSum) * chromaScale;
      redChroma[index] = (red - lumaSum) * chromaScale;
    }
  }
  return {width, height, luma, blueChroma, redChroma};
}

export function getColorDistance(
  image: WorkingImage,
  firstIndex: number,
  secondIndex: number,
): number {
  'worklet';
  const {luma, blueChroma, redChroma} = image;
  const lumaDelta = luma[firstIndex] - luma[secondIndex];
  const blueDelta = blueChroma[firstIndex] - blueChroma[secondIndex];
  const redDelta = redChroma[firstIndex] - redChroma[secondIndex];
  return Math.sqrt(
    lumaDelta * lumaDelta + blueDelta * blueDelta + redDelta * redDelta,
  );
}
