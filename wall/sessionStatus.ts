import {
  getTrackingIssue,
  type TrackingIssue,
  type TrackingSample,
} from './tracking';

/** What the AR screen tells the user, and the times that delay each change. */
export interface SessionStatus {
  banner: TrackingIssue | null;
  isInterrupted: boolean;
  hasSearchTimedOut: boolean;
  hasTracked: boolean;
  bannerShownAtMs: number;
  /** Each of these is null while its condition is false. */
  bannerStaleSinceMs: number | null;
  trackingLostSinceMs: number | null;
  wallMissingSinceMs: number | null;
}

const BANNER_DEBOUNCE_MS = 500;
const MIN_BANNER_DURATION_MS = 1500;
const INTERRUPTION_TIMEOUT_MS = 3000;
const WALL_SEARCH_TIMEOUT_MS = 10_000;

export function createSessionStatus(timeMs: number): SessionStatus {
  return {
    banner: 'mapping',
    isInterrupted: false,
    hasSearchTimedOut: false,
    hasTracked: false,
    bannerShownAtMs: timeMs,
    bannerStaleSinceMs: null,
    trackingLostSinceMs: null,
    wallMissingSinceMs: timeMs,
  };
}

export function updateSessionStatus(
  status: SessionStatus,
  sample: TrackingSample,
  hasWall: boolean,
  timeMs: number,
): SessionStatus {
  function getStartMs(isTrue: boolean, startMs: number | null): number | null {
    return isTrue ? (startMs ?? timeMs) : null;
  }

  function hasElapsed(startMs: number | null, durationMs: number): boolean {
    return startMs !== null && timeMs - startMs >= durationMs;
  }

  const issue = getTrackingIssue(sample, hasWall);
  const bannerStaleSinceMs = getStartMs(
    issue !== status.banner,
    status.bannerStaleSinceMs,
  );
  const replacesBanner =
    hasElapsed(bannerStaleSinceMs, BANNER_DEBOUNCE_MS) &&
    hasElapsed(status.bannerShownAtMs, MIN_BANNER_DURATION_MS);

  // Viro has no interruption event. After one, tracking is lost without a reason.
  const isTrackingLost =
    status.hasTracked && sample.state !== 'normal' && issue === 'mapping';
  const trackingLostSinceMs = getStartMs(
    isTrackingLost,
    status.trackingLostSinceMs,
  );
  const wallMissingSinceMs = getStartMs(!hasWall, status.wallMissingSinceMs);

  return {
    banner: replacesBanner ? issue : status.banner,
    isInterrupted: hasElapsed(trackingLostSinceMs, INTERRUPTION_TIMEOUT_MS),
    hasSearchTimedOut: hasElapsed(wallMissingSinceMs, WALL_SEARCH_TIMEOUT_MS),
    hasTracked: status.hasTracked || sample.state === 'normal',
    bannerShownAtMs: replacesBanner ? timeMs : status.bannerShownAtMs,
    bannerStaleSinceMs: replacesBanner ? null : bannerStaleSinceMs,
    trackingLostSinceMs,
    wallMissingSinceMs,
  };
}
