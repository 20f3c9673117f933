import {clampValue} from './statistics';
import type {WorkingImage} from './workingImage';

/** Per color bin, the likelihood (0–1) that the color is lit or shadowed background. */
export type BackgroundModel = Float32Array;

/** Added to luma before chroma is divided by it, so that noise in dark pixels stays bounded. */
const LUMA_OFFSET_LEVELS = 20;
const BORDER_WIDTH_PX = 3;
const SAMPLE_STRIDE_PX = 5;
const LUMA_BIN_COUNT = 10;
const CHROMA_BIN_COUNT = 16;
const LUMA_BIN_STRIDE = CHROMA_BIN_COUNT * CHROMA_BIN_COUNT;
/** Keeps a color that is rare everywhere from counting as background. */
const FREQUENCY_PRIOR = 0.001;
/** A shadow keeps at least this fraction of the luma of the lit surface. */
const MIN_SHADOW_RATIO = 0.35;
/** Widths of the luma ratio ranges over which the shadow likelihood falls to 0. */
const DARK_RATIO_FALLOFF = 0.2;
const LIGHT_RATIO_FALLOFF = 0.08;
/** Chromaticity shift tolerated per unit of darkening, because ambient light tints a shadow. */
const SHADOW_TINT = 0.4;
const CHROMATICITY_NOISE = 0.05;

/** Likelihood (0–1) that the pixel at `darkIndex` shows the surface at `litIndex` in shadow. */
export function getShadowLikelihood(
  image: WorkingImage,
  darkIndex: number,
  litIndex: number,
): number {
  'worklet';
  const {luma, blueChroma, redChroma} = image;
  const ratio = luma[darkIndex] / (luma[litIndex] + 1);
  if (ratio >= 1) {
    return 0;
  }
  const darkLuma = luma[darkIndex] + LUMA_OFFSET_LEVELS;
  const litLuma = luma[litIndex] + LUMA_OFFSET_LEVELS;
  const tint = Math.hypot(
    blueChroma[darkIndex] / darkLuma - blueChroma[litIndex] / litLuma,
    redChroma[darkIndex] / darkLuma - redChroma[litIndex] / litLuma,
  );
  const toleratedTint = CHROMATICITY_NOISE + SHADOW_TINT * (1 - ratio);
  const ratioLikelihood = Math.min(
    1 + (ratio - MIN_SHADOW_RATIO) / DARK_RATIO_FALLOFF,
    (1 - ratio) / LIGHT_RATIO_FALLOFF,
  );
  return (
    clampValue(ratioLikelihood, 0, 1) *
    clampValue(1.5 - tint / toleratedTint, 0, 1)
  );
}

function getColorBin(image: WorkingImage, index: number): number {
  'worklet';
  const luma = image.luma[index];
  const neutralBin = CHROMA_BIN_COUNT / 2;
  const scale = neutralBin / (luma + LUMA_OFFSET_LEVELS);
  const blueBin = clampValue(
    (image.blueChroma[index] * scale + neutralBin + 0.5) | 0,
    0,
    CHROMA_BIN_COUNT - 1,
  );
  const redBin = clampValue(
    (image.redChroma[index] * scale + neutralBin + 0.5) | 0,
    0,
    CHROMA_BIN_COUNT - 1,
  );
  const lumaBin =
    luma < 256
      ? (Math.sqrt(luma / 256) * LUMA_BIN_COUNT) | 0
      : LUMA_BIN_COUNT - 1;
  return lumaBin * LUMA_BIN_STRIDE + blueBin * CHROMA_BIN_COUNT + redBin;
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

/** A color is background when it is more frequent on the image border than in the interior. */
export function createBackgroundModel(image: WorkingImage): BackgroundModel {
  'worklet';
  const {width, height} = image;
  const model = new Float32Array(LUMA_BIN_COUNT * LUMA_BIN_STRIDE);
  const border = {counts: new Int32Array(model.length), total: 0};
  const interior = {counts: new Int32Array(model.length), total: 0};
  for (let y = 0; y < height; y++) {
    // Staggered rows sample every column.
    for (let x = (2 * y) % SAMPLE_STRIDE_PX; x < width; x += SAMPLE_STRIDE_PX) {
      const isBorder =
        Math.min(x, y, width - 1 - x, height - 1 - y) < BORDER_WIDTH_PX;
      const histogram = isBorder ? border : interior;
      histogram.counts[getColorBin(image, y * width + x)]++;
      histogram.total++;
    }
  }
  border.counts.forEach((count, bin) => {
    if (count > 0) {
      const borderFrequency = count / border.total;
      const interiorFrequency = interior.counts[bin] / interior.total;
      addBackgroundColor(
        model,
        bin,
        borderFrequency /
          (borderFrequency + interiorFrequency + FREQUENCY_PRIOR),
      );
    }
  });
  return model;
}

export function getBackgroundLikelihood(
  model: BackgroundModel,
  image: WorkingImage,
  pixelIndex: number,
): number {
  'worklet';
  return model[getColorBin(image, pixelIndex)];
}
