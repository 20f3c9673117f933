import {getCornerShift} from '../imaging/frames/getCornerShift';
import type {Quad} from '../imaging/types';

const AUTO_CAPTURE_DELAY_MS = 1000;
/** A quad is stable while its corners stay within this fraction of the frame from where they were. */
const MAX_STABLE_SHIFT = 0.02;

/** The start of an unbroken period in which a photo could have been taken. */
export interface Countdown {
  startTimeMs: number;
  corners: Quad;
}

/** `readyCorners` is null while any condition for auto-capture other than stability fails. */
export function updateCountdown(
  previous: Countdown | null,
  readyCorners: Quad | null,
  timeMs: number,
): Countdown | null {
  if (!readyCorners) {
    return null;
  }
  const isStable =
    previous !== null &&
    getCornerShift(previous.corners, readyCorners) <= MAX_STABLE_SHIFT;
  return isStable ? previous : {startTimeMs: timeMs, corners: readyCorners};
}

/** Returns 0 to 1. Auto-capture fires at 1. */
export function getCountdownProgress(
  countdown: Countdown | null,
  timeMs: number,
): number {
  return countdown
    ? Math.min(1, (timeMs - countdown.startTimeMs) / AUTO_CAPTURE_DELAY_MS)
    : 0;
}
