import type {RgbaImage, Size} from '../types';
import type {ColorPlanes} from './colorPlanes';

/** A photo with the mapping, (value − blackLevel) × gain, that stretches its tones to 0–255. */
export interface SourceImage extends Size {
  /** Little-endian RGBA. */
  pixels: Int32Array;
  blackLevel: number;
  gain: number;
}

/** Each cell is the mean of the source pixels at its entry of `pixelIndexes` plus each of `offsets`. */
interface SamplingGrid extends Size {
  pixelIndexes: Int32Array;
  offsets: number[];
}

/** ITU-R BT.601. */
const RED_WEIGHT = 0.299;
const GREEN_WEIGHT = 0.587;
const BLUE_WEIGHT = 0.114;
/** Chroma is amplified because, unlike luma, it changes little with illumination. */
const CHROMA_GAIN = 1.7;
const LEVEL_SAMPLES_PER_AXIS = 32;
/** The samples miss the darkest pixels. */
const BLACK_MARGIN_LEVELS = 6;
/** Limits the amplification of noise on an empty surface. */
const MAX_GAIN = 3;

/** Measures the tones of `image`: haze raises even its darkest channel, and dim light lowers its brightest. */
export function createSourceImage({
  data,
  width,
  height,
}: RgbaImage): SourceImage {
  'worklet';
  let minLevel = 255;
  let maxLevel = 0;
  for (let row = 0; row < LEVEL_SAMPLES_PER_AXIS; row++) {
    const y = (((row + 0.5) * height) / LEVEL_SAMPLES_PER_AXIS) | 0;
    for (let column = 0; column < LEVEL_SAMPLES_PER_AXIS; column++) {
      const x = (((column + 0.5) * width) / LEVEL_SAMPLES_PER_AXIS) | 0;
      const offset = 4 * (y * width + x);
      const red = data[offset];
      const green = data[offset + 1];
      const blue = data[offset + 2];
      minLevel = Math.min(minLevel, red, green, blue);
      maxLevel = Math.max(maxLevel, red, green, blue);
    }
  }
  const pixels = new Int32Array(data.buffer, data.byteOffset, width * height);
  const blackLevel = Math.max(0, minLevel - BLACK_MARGIN_LEVELS);
  const gain = Math.min(MAX_GAIN, 255 / (maxLevel - blackLevel));
  return {pixels, width, height, blackLevel, gain};
}

export function samplePlanes(
  {pixels, blackLevel, gain}: SourceImage,
  {width, height, pixelIndexes, offsets}: SamplingGrid,
): ColorPlanes {
  'worklet';
  const cellCount = width * height;
  const sampleCount = offsets.length;
  const chromaScale = (CHROMA_GAIN * gain) / sampleCount;
  const luma = new Float32Array(cellCount);
  const blueChroma = new Float32Array(cellCount);
  const redChroma = new Float32Array(cellCount);

  for (let index = 0; index < cellCount; index++) {
    const pixelIndex = pixelIndexes[index];
    // One addition sums red in bits 0–15 and blue in bits 16–31.
    let redAndBlue = 0;
    let green = 0;
    for (let sample = 0; sample < sampleCount; sample++) {
      const pixel = pixels[pixelIndex + offsets[sample]];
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
  return {width, height, luma, blueChroma, redChroma};
}
