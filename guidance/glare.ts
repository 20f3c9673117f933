/** A pixel counts as glare from this luminance, on a scale of 0 to 255. */
export const GLARE_LUMINANCE_THRESHOLD = 250;

/** Glare is flagged when at least this fraction of the pixels inside the quad counts as glare. */
export const GLARE_FRACTION_THRESHOLD = 0.02;

export function hasGlare(glareFraction: number): boolean {
  'worklet';
  return glareFraction >= GLARE_FRACTION_THRESHOLD;
}
