import {detectCorners} from '../detection/detectCorners';
import {LIVE_DETECTION_OPTIONS} from '../detection/detectionOptions';
import {
  createCornerTrack,
  trackCorners,
  type CornerTrack,
} from '../detection/trackCorners';
import {getCornerShift} from './getCornerShift';
import {sampleRgbaImage} from './sampleFrame';
import type {UprightFrame} from './uprightFrame';

/** The time between detections while an outline is tracked. */
export const DETECTION_INTERVAL_MS = 400;
/** The time between detections while there is no outline. */
const SEARCH_INTERVAL_MS = 150;
/** A detection within this fraction of the frame from the track has found the same outline. */
const MAX_CONFIRMING_SHIFT = 0.03;

export interface OutlineState {
  track: CornerTrack | null;
  confidence: number;
  detectionTimeMs: number;
  /** Whether the latest detection found the tracked outline. */
  isConfirmed: boolean;
}

export const INITIAL_OUTLINE_STATE: OutlineState = {
  track: null,
  confidence: 0,
  detectionTimeMs: -Infinity,
  isConfirmed: false,
};

/** Tracks the outline into `frame`, and runs the much slower detector only when it is due. */
export function followOutline(
  previous: OutlineState,
  frame: UprightFrame,
  timeMs: number,
): OutlineState {
  'worklet';
  const track = previous.track && trackCorners(frame.luma, previous.track);
  const intervalMs = track ? DETECTION_INTERVAL_MS : SEARCH_INTERVAL_MS;
  if (timeMs - previous.detectionTimeMs < intervalMs) {
    return {...previous, track};
  }

  const detection = detectCorners(
    sampleRgbaImage(frame, LIVE_DETECTION_OPTIONS.workingPixelCount),
    LIVE_DETECTION_OPTIONS,
  );
  const contradictsTrack =
    track !== null &&
    (detection === null ||
      getCornerShift(track.corners, detection.corners) > MAX_CONFIRMING_SHIFT);
  // It takes two detections in a row to overrule a track, so one miss does not move the outline.
  if (contradictsTrack && previous.isConfirmed) {
    return {...previous, track, detectionTimeMs: timeMs, isConfirmed: false};
  }
  return {
    track: detection && createCornerTrack(frame.luma, detection.corners),
    confidence: detection?.confidence ?? 0,
    detectionTimeMs: timeMs,
    isConfirmed: detection !== null,
  };
}
