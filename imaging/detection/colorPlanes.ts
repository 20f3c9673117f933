import type {Size} from '../types';
import {clampValue} from './statistics';

/** Row-major planes in 8-bit levels. Both chroma planes are 0 for gray. */
export interface ColorPlanes extends Size {
  luma: Float32Array;
  blueChroma: Float32Array;
  redChroma: Float32Array;
}

/** Added to luma before chroma is divided by it, so that noise in dark pixels stays bounded. */
export const LUMA_OFFSET_LEVELS = 20;
/** A typical shadow keeps at least this fraction of the luma of the lit surface. */
export const MIN_SHADOW_RATIO = 0.35;
/** Widths of the luma ratio ranges over which the shadow likelihood falls to 0. */
const DARK_RATIO_FALLOFF = 0.25;
const LIGHT_RATIO_FALLOFF = 0.08;
/** Chromaticity shift tolerated per unit of darkening, because ambient light tints a shadow. */
const SHADOW_TINT = 0.6;
const CHROMATICITY_NOISE = 0.08;
/** The multiple of the tolerated shift at which the shadow likelihood is 0. */
const MAX_TINT_RATIO = 1.5;

export function getColorDistance(
  planes: ColorPlanes,
  firstIndex: number,
  secondIndex: number,
): number {
  'worklet';
  const {luma, blueChroma, redChroma} = planes;
  const lumaDelta = luma[firstIndex] - luma[secondIndex];
  const blueDelta = blueChroma[firstIndex] - blueChroma[secondIndex];
  const redDelta = redChroma[firstIndex] - redChroma[secondIndex];
  return Math.sqrt(
    lumaDelta * lumaDelta + blueDelta * blueDelta + redDelta * redDelta,
  );
}

/** Likelihood (0–1) that the pixel at `darkIndex` shows the surface at `litIndex` in shadow. */
export function getShadowLikelihood(
  planes: ColorPlanes,
  darkIndex: number,
  litIndex: number,
): number {
  'worklet';
  const {luma, blueChroma, redChroma} = planes;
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
    clampValue(MAX_TINT_RATIO - tint / toleratedTint, 0, 1)
  );
}
