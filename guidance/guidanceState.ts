import type {FrameAnalysis, SceneSignature} from '../imaging/frames/types';
import type {Quad} from '../imaging/types';
import type {MotionSample, Vector3} from '../services/MotionSensors';
import {
  getCountdownProgress,
  updateCountdown,
  type Countdown,
} from './autoCapture';
import {getFraming, type Framing} from './framing';
import {hasGlare} from './glare';
import {getLevel, type Level} from './level';
import {isSameScene} from './sceneChange';
import {smoothMotion, smoothQuad} from './smoothing';
import {getTipConfidences, updateTipOnsets, type TipTimes} from './tips';

export interface GuidanceState {
  analysis: FrameAnalysis | null;
  frameTimeMs: number;
  /** The smoothed outline, normalized to the upright frame. */
  corners: Quad | null;
  lastSeenCorners: Quad | null;
  framing: Framing;
  hasGlare: boolean;
  tipOnsets: TipTimes;

  hasMotionSensors: boolean;
  /** Smoothed. */
  motion: MotionSample | null;
  motionTimeMs: number;
  easelGravity: Vector3 | null;
  level: Level | null;

  /** The work in the latest photo, on which auto-capture does not fire again. */
  capturedScene: SceneSignature | null;
  isSceneCaptured: boolean;
  countdown: Countdown | null;
  /** 0 to 1. Auto-capture fires at 1. */
  autoCaptureProgress: number;
}

export const INITIAL_GUIDANCE_STATE: GuidanceState = {
  analysis: null,
  frameTimeMs: 0,
  corners: null,
  lastSeenCorners: null,
  framing: 'absent',
  hasGlare: false,
  tipOnsets: {},
  hasMotionSensors: true,
  motion: null,
  motionTimeMs: 0,
  easelGravity: null,
  level: null,
  capturedScene: null,
  isSceneCaptured: false,
  countdown: null,
  autoCaptureProgress: 0,
};

/** True when the whole work is in view, square and free of glare. Without sensors, tilt is not checked. */
export function isReadyToCapture(state: GuidanceState): boolean {
  const isLevel = !state.hasMotionSensors || state.level?.isLevel === true;
  return (
    state.corners !== null &&
    state.framing !== 'cutOff' &&
    isLevel &&
    !state.hasGlare
  );
}

function advanceAutoCapture(state: GuidanceState): GuidanceState {
  const work = state.analysis?.work;
  const isSceneCaptured = Boolean(
    work &&
    state.capturedScene &&
    isSameScene(work.signature, state.capturedScene),
  );
  const countdown = updateCountdown(
    state.countdown,
    isReadyToCapture(state) && !isSceneCaptured ? state.corners : null,
    state.frameTimeMs,
  );
  return {
    ...state,
    isSceneCaptured,
    countdown,
    autoCaptureProgress: getCountdownProgress(countdown, state.frameTimeMs),
  };
}

export function applyFrame(
  state: GuidanceState,
  analysis: FrameAnalysis,
  timeMs: number,
): GuidanceState {
  const {work, histogram} = analysis;
  const corners =
    work &&
    smoothQuad(
      state.corners ?? work.corners,
      work.corners,
      timeMs - state.frameTimeMs,
    );
  const framing = getFraming(corners, state.lastSeenCorners);
  const glareFraction = work?.glareFraction ?? 0;
  const tipConfidences = getTipConfidences({
    framing,
    glareFraction,
    meanLuminance: histogram.meanLuminance,
    rotationRate: state.motion?.rotationRate ?? 0,
  });
  return advanceAutoCapture({
    ...state,
    analysis,
    frameTimeMs: timeMs,
    corners,
    lastSeenCorners: corners ?? state.lastSeenCorners,
    framing,
    hasGlare: hasGlare(glareFraction),
    tipOnsets: updateTipOnsets(state.tipOnsets, tipConfidences, timeMs),
  });
}

export function applyMotionSample(
  state: GuidanceState,
  sample: MotionSample,
  timeMs: number,
): GuidanceState {
  const motion = smoothMotion(
    state.motion ?? sample,
    sample,
    timeMs - state.motionTimeMs,
  );
  return {
    ...state,
    motion,
    motionTimeMs: timeMs,
    level: getLevel(motion.gravity, state.easelGravity),
  };
}

/** Takes the current angle as the reference for an easel, or returns to wall and table. */
export function toggleEaselReference(state: GuidanceState): GuidanceState {
  if (!state.motion) {
    return state;
  }
  const easelGravity = state.easelGravity ? null : state.motion.gravity;
  return {
    ...state,
    easelGravity,
    level: getLevel(state.motion.gravity, easelGravity),
  };
}

export function restartCountdown(state: GuidanceState): GuidanceState {
  return {...state, countdown: null, autoCaptureProgress: 0};
}

/** Holds auto-capture back until a different work is in view. */
export function markSceneCaptured(state: GuidanceState): GuidanceState {
  const work = state.analysis?.work;
  return work
    ? restartCountdown({
        ...state,
        capturedScene: work.signature,
        isSceneCaptured: true,
      })
    : state;
}

/** Lets auto-capture fire on the same work again, for a retake. */
export function rearmAutoCapture(state: GuidanceState): GuidanceState {
  return restartCountdown({
    ...state,
    capturedScene: null,
    isSceneCaptured: false,
  });
}

/** Drops what a stopped camera last saw, so that no delay counts the time without frames. */
export function clearFrames(state: GuidanceState): GuidanceState {
  const {hasMotionSensors, easelGravity, capturedScene} = state;
  return {
    ...INITIAL_GUIDANCE_STATE,
    hasMotionSensors,
    easelGravity,
    capturedScene,
  };
}
