export interface TrackingSample {
  platform: 'ios' | 'android';
  state: 'unavailable' | 'limited' | 'normal';
  reason:
    'none' | 'excessiveMotion' | 'insufficientFeatures' | 'insufficientLight';
  /** On the platform's own scale. Null before the first estimate. */
  lightIntensity: number | null;
}

export type TrackingIssue =
  'tooDark' | 'lowDetail' | 'movingTooFast' | 'mapping';

/** ARKit reports 1000 for a well-lit room. Android reports the mean pixel value, from 0 to 2000. */
const MIN_LIGHT_INTENSITY = {ios: 250, android: 300};

/**
 * Returns the one reason why a work cannot be placed or may drift.
 * A reason counts in any state but `normal`, because Android never reports `limited`.
 */
export function getTrackingIssue(
  {platform, state, reason, lightIntensity}: TrackingSample,
  hasWall: boolean,
): TrackingIssue | null {
  if (state === 'normal' && hasWall) {
    return null;
  }
  // Darkness comes first: it also blurs motion and hides detail, and iOS reports it only as those.
  const isDim =
    lightIntensity !== null && lightIntensity < MIN_LIGHT_INTENSITY[platform];
  if (isDim || reason === 'insufficientLight') {
    return 'tooDark';
  }
  if (reason === 'excessiveMotion') {
    return 'movingTooFast';
  }
  return reason === 'insufficientFeatures' ? 'lowDetail' : 'mapping';
}
