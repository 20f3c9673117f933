import type {Page} from '@playwright/test';

const STEP_DELAY_MS = 600;

/** Keeps a task's progress on screen, by delaying the zero-length timer that `reportProgress` awaits after each step. */
export async function runWithSlowTasks(
  page: Page,
  runSteps: () => Promise<void>,
): Promise<void> {
  await page.evaluate(`{
    const setUndelayedTimeout = setTimeout;
    window.restoreTimers = () => (window.setTimeout = setUndelayedTimeout);
    window.setTimeout = (callback, delayMs, ...rest) =>
      setUndelayedTimeout(callback, delayMs === 0 ? ${STEP_DELAY_MS} : delayMs, ...rest);
    undefined;
  }`);
  await runSteps();
  await page.evaluate('void restoreTimers()');
}
