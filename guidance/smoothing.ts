import {getCornerShift} from '../imaging/frames/getCornerShift';
import {mapQuad} from '../imaging/geometry/quad';
import type {Quad} from '../imaging/types';
import type {MotionSample} from '../services/MotionSensors';

const MOTION_TIME_CONSTANT_MS = 80;
const RESTING_QUAD_TIME_CONSTANT_MS = 300;
/** The detector's own noise, as a fraction of the frame. A larger shift is real movement. */
const QUAD_NOISE_SHIFT = 0.008;

/** The weight of the newest value in an exponential moving average. */
function getSmoothingWeight(elapsedMs: number, timeConstantMs: number): number {
  return 1 - Math.exp(-Math.max(0, elapsedMs) / timeConstantMs);
}

function interpolateValue(from: number, to: number, weight: number): number {
  return from + (to - from) * weight;
}

/** Smooths strongly at rest, where jitter shows, and hardly at all in movement, where lag shows. */
export function smoothQuad(
  previous: Quad,
  measured: Quad,
  elapsedMs: number,
): Quad {
  const relativeShift = getCornerShift(previous, measured) / QUAD_NOISE_SHIFT;
  const weight = getSmoothingWeight(
    elapsedMs,
    RESTING_QUAD_TIME_CONSTANT_MS / (1 + relativeShift ** 2),
  );
  return mapQuad(previous, ({x, y}, index) => ({
    x: interpolateValue(x, measured[index].x, weight),
    y: interpolateValue(y, measured[index].y, weight),
  }));
}

/** Removes sensor noise, and bridges the instants at which a shaking hand reverses. */
export function smoothMotion(
  previous: MotionSample,
  measured: MotionSample,
  elapsedMs: number,
): MotionSample {
  const weight = getSmoothingWeight(elapsedMs, MOTION_TIME_CONSTANT_MS);
  return {
    gravity: {
      x: interpolateValue(previous.gravity.x, measured.gravity.x, weight),
      y: interpolateValue(previous.gravity.y, measured.gravity.y, weight),
      z: interpolateValue(previous.gravity.z, measured.gravity.z, weight),
    },
    rotationRate: interpolateValue(
      previous.rotationRate,
      measured.rotationRate,
      weight,
    ),
  };
}
