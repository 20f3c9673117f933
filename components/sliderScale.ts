export interface SliderScale {
  min: number;
  max: number;
  step: number;
  /** The thumb snaps to this value, with a haptic tick. */
  neutralValue?: number;
}

const SNAP_FRACTION_OF_RANGE = 0.015;

/** Returns the value at `fraction` of the track, clamped to the scale and rounded to its step. */
export function getSliderValue(
  {min, max, step, neutralValue}: SliderScale,
  fraction: number,
): number {
  'worklet';
  const range = max - min;
  const value = min + fraction * range;
  if (
    neutralValue !== undefined &&
    Math.abs(value - neutralValue) < range * SNAP_FRACTION_OF_RANGE
  ) {
    return neutralValue;
  }
  // toFixed removes binary residue such as 0.30000000000000004.
  const roundedValue = Number((Math.round(value / step) * step).toFixed(6));
  return Math.min(max, Math.max(min, roundedValue));
}

export function getSliderFraction(
  {min, max}: SliderScale,
  value: number,
): number {
  'worklet';
  return (value - min) / (max - min);
}
