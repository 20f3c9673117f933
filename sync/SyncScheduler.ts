import {HttpStatusError} from './errors';
import type {SyncEngine} from './SyncEngine';
import {hasSendableRecords} from './SyncStatus';

const COMMIT_THROTTLE_MS = 500;
const POLL_INTERVAL_MS = 60_000;
const INITIAL_BACKOFF_MS = 2000;
const MAX_BACKOFF_MS = 5 * 60_000;

/** Starts cycles after local edits, on a change of connection, after a failure and periodically. */
export class SyncScheduler {
  private cycleTimer?: ReturnType<typeof setTimeout>;
  private commitTimer?: ReturnType<typeof setTimeout>;
  private unsubscribeFunctions: (() => void)[] = [];
  private isStarted = false;
  private isCycleRunning = false;
  private isNextCycleDue = false;
  private failureCount = 0;

  constructor(private readonly engine: SyncEngine) {}

  start(): void {
    const {catalog, networkStatus} = this.engine.dependencies;
    this.isStarted = true;
    this.unsubscribeFunctions = [
      networkStatus.subscribe(() => this.requestCycle()),
      catalog.database.addCommitListener(() => {
        this.commitTimer ??= setTimeout(
          () => this.handleCommits(),
          COMMIT_THROTTLE_MS,
        );
      }),
    ];
    this.retryNow();
  }

  stop(): void {
    this.isStarted = false;
    this.unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    clearTimeout(this.cycleTimer);
    clearTimeout(this.commitTimer);
    this.commitTimer = undefined;
    this.engine.cancelCycle();
  }

  /** Also resets the backoff, and tries refused files again. */
  retryNow(): void {
    this.failureCount = 0;
    this.engine.resetFileState();
    this.requestCycle();
  }

  /** Starts a cycle now, or as soon as the running one ends. */
  requestCycle(): void {
    if (this.isCycleRunning) {
      this.isNextCycleDue = true;
    } else if (this.isStarted) {
      this.runCycle();
    }
  }

  private async runCycle(): Promise<void> {
    clearTimeout(this.cycleTimer);
    this.isCycleRunning = true;
    this.isNextCycleDue = false;
    let delayMs: number;
    try {
      await this.engine.runCycle(() => this.isNextCycleDue);
      this.failureCount = 0;
      delayMs = POLL_INTERVAL_MS;
    } catch (error) {
      this.failureCount += 1;
      delayMs = getRetryDelayMs(this.failureCount, error);
    }
    this.isCycleRunning = false;
    if (this.isStarted) {
      this.cycleTimer = setTimeout(
        () => this.requestCycle(),
        this.isNextCycleDue ? 0 : delayMs,
      );
    }
  }

  private async handleCommits(): Promise<void> {
    this.commitTimer = undefined;
    // A database failure here recurs in the next cycle, which reports it.
    await Promise.allSettled([this.engine.refreshStatus()]);
    if (this.failureCount === 0 && hasSendableRecords(this.engine.status)) {
      this.requestCycle();
    }
  }
}

/** Exponential, with jitter so that devices do not all return at once after an outage. */
function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** (failureCount - 1),
    MAX_BACKOFF_MS,
  );
  const retryAfterMs =
    error instanceof HttpStatusError ? error.retryAfterMs : 0;
  return retryAfterMs + (backoffMs * (1 + Math.random())) / 2;
}
