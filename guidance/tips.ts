import type {Framing} from './framing';
import {GLARE_FRACTION_THRESHOLD, hasGlare} from './glare';

const MOTION_THRESHOLD_RADIANS_PER_SECOND = 0.3;
const LOW_LIGHT_LUMINANCE_THRESHOLD = 50;
const TIP_CONFIDENCE_THRESHOLD = 0.7;
const TIP_DELAY_MS = 500;
const TIP_DISMISS_DURATION_MS = 60_000;

/** Highest priority first. */
const TIP_KINDS = ['edges', 'motion', 'glare', 'lowLight'] as const;

export type TipKind = (typeof TIP_KINDS)[number];
export type TipConfidences = Record<TipKind, number>;
/** A time in milliseconds for each tip that has one. */
export type TipTimes = Partial<Record<TipKind, number>>;

export interface TipMeasurements {
  framing: Framing;
  /** rad/s. */
  rotationRate: number;
  glareFraction: number;
  meanLuminance: number;
}

/**
 * A flagged condition starts at the confidence threshold and is certain at twice its limit.
 * `severity` is the measurement as a multiple of that limit.
 */
function getConfidence(isFlagged: boolean, severity: number): number {
  return isFlagged
    ? Math.min(
        1,
        TIP_CONFIDENCE_THRESHOLD +
          (1 - TIP_CONFIDENCE_THRESHOLD) * (severity - 1),
      )
    : 0;
}

export function getTipConfidences({
  framing,
  rotationRate,
  glareFraction,
  meanLuminance,
}: TipMeasurements): TipConfidences {
  return {
    edges: framing === 'complete' ? 0 : 1,
    motion: getConfidence(
      rotationRate > MOTION_THRESHOLD_RADIANS_PER_SECOND,
      rotationRate / MOTION_THRESHOLD_RADIANS_PER_SECOND,
    ),
    glare: getConfidence(
      hasGlare(glareFraction),
      glareFraction / GLARE_FRACTION_THRESHOLD,
    ),
    lowLight: getConfidence(
      meanLuminance < LOW_LIGHT_LUMINANCE_THRESHOLD,
      LOW_LIGHT_LUMINANCE_THRESHOLD / meanLuminance,
    ),
  };
}

/** Returns the time since which each condition has been detected without a break. */
export function updateTipOnsets(
  previousOnsets: TipTimes,
  confidences: TipConfidences,
  timeMs: number,
): TipTimes {
  return Object.fromEntries(
    TIP_KINDS.filter(kind => confidences[kind] >= TIP_CONFIDENCE_THRESHOLD).map(
      kind => [kind, previousOnsets[kind] ?? timeMs],
    ),
  );
}

export function selectTip(
  onsets: TipTimes,
  dismissals: TipTimes,
  timeMs: number,
): TipKind | null {
  const isDue = (kind: TipKind): boolean =>
    timeMs - (onsets[kind] ?? Infinity) >= TIP_DELAY_MS &&
    timeMs - (dismissals[kind] ?? -Infinity) >= TIP_DISMISS_DURATION_MS;
  return TIP_KINDS.find(isDue) ?? null;
}
