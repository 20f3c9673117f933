import type {Size} from '../types';
import {
  LUMA_OFFSET_LEVELS,
  MIN_SHADOW_RATIO,
  type ColorPlanes,
} from './colorPlanes';
import {getBorderIndexes} from './pixelCoordinates';

/** Per color bin, the likelihood (0–1) that the color is that of the lit or shadowed surface. */
export type BackgroundModel = Float32Array;

const LUMA_BIN_COUNT = 10;
/** Odd, so that gray lies at the center of a bin. */
const CHROMA_BIN_COUNT = 21;
const LUMA_BIN_STRIDE = CHROMA_BIN_COUNT * CHROMA_BIN_COUNT;
/** The ratio of chroma to luma that lies halfway from gray to the last bin. */
const HALF_RANGE_SATURATION = 0.7;
/** The central region excludes this fraction of the image on each side. */
const CENTER_MARGIN_FRACTION = 0.25;
const CENTER_STRIDE_PX = 3;
/** Keeps a color that is rare everywhere from counting as background. */
const FREQUENCY_PRIOR = 0.001;

function getColorBin(planes: ColorPlanes, index: number): number {
  'worklet';
  const luma = planes.luma[index];
  const blue = planes.blueChroma[index];
  const red = planes.redChroma[index];
  const grayBin = CHROMA_BIN_COUNT / 2;
  const scale =
    grayBin /
    (HALF_RANGE_SATURATION * (luma + LUMA_OFFSET_LEVELS) +
      Math.sqrt(blue * blue + red * red));
  const blueBin = (blue * scale + grayBin) | 0;
  const redBin = (red * scale + grayBin) | 0;
  const lumaBin =
    luma < 256
      ? (Math.sqrt(luma / 256) * LUMA_BIN_COUNT) | 0
      : LUMA_BIN_COUNT - 1;
  return lumaBin * LUMA_BIN_STRIDE + blueBin * CHROMA_BIN_COUNT + redBin;
}

function getColorFrequencies(
  image: ColorPlanes,
  pixelIndexes: number[],
): Map<number, number> {
  'worklet';
  const frequencies = new Map<number, number>();
  for (const index of pixelIndexes) {
    const bin = getColorBin(image, index);
    frequencies.set(bin, (frequencies.get(bin) ?? 0) + 1 / pixelIndexes.length);
  }
  return frequencies;
}

function getCenterIndexes({width, height}: Size): number[] {
  'worklet';
  const left = Math.floor(CENTER_MARGIN_FRACTION * width);
  const top = Math.floor(CENTER_MARGIN_FRACTION * height);
  const indexes: number[] = [];
  for (let y = top; y < height - top; y += CENTER_STRIDE_PX) {
    for (let x = left; x < width - left; x += CENTER_STRIDE_PX) {
      indexes.push(y * width + x);
    }
  }
  return indexes;
}

/** Gives `likelihood` to `bin` and to the darker bins that a shadow on that color can have. */
function addBackgroundColor(
  model: BackgroundModel,
  bin: number,
  likelihood: number,
): void {
  'worklet';
  const litLumaBin = Math.floor(bin / LUMA_BIN_STRIDE);
  const darkestLumaBin = Math.ceil(litLumaBin * Math.sqrt(MIN_SHADOW_RATIO));
  for (let lumaBin = darkestLumaBin; lumaBin <= litLumaBin; lumaBin++) {
    const shadowBin = lumaBin * LUMA_BIN_STRIDE + (bin % LUMA_BIN_STRIDE);
    model[shadowBin] = Math.max(model[shadowBin], likelihood);
  }
}

/** A color is background when it is more frequent on the border of the image than at its center. */
export function createBackgroundModel(image: ColorPlanes): BackgroundModel {
  'worklet';
  const model = new Float32Array(LUMA_BIN_COUNT * LUMA_BIN_STRIDE);
  const borderFrequencies = getColorFrequencies(
    image,
    getBorderIndexes(image).flat(),
  );
  const centerFrequencies = getColorFrequencies(image, getCenterIndexes(image));
  borderFrequencies.forEach((frequency, bin) => {
    const centerFrequency = centerFrequencies.get(bin) ?? 0;
    addBackgroundColor(
      model,
      bin,
      frequency / (frequency + centerFrequency + FREQUENCY_PRIOR),
    );
  });
  return model;
}

export function getBackgroundLikelihood(
  model: BackgroundModel,
  planes: ColorPlanes,
  pixelIndex: number,
): number {
  'worklet';
  return model[getColorBin(planes, pixelIndex)];
}
