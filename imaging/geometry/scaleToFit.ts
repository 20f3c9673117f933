import type {RotationDegrees, Size} from '../types';

/** Enlarges or reduces `size` proportionally to the largest size inside `bounds`, in whole units of at least 1. */
export function scaleToFit(size: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function rotateSize(
  {width, height}: Size,
  rotationDegrees: RotationDegrees,
): Size {
  return rotationDegrees % 180 === 0
    ? {width, height}
    : {width: height, height: width};
}
