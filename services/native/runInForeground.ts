import {AppState} from 'react-native';

function waitForAppStateChange(): Promise<void> {
  return new Promise(resolve => {
    const subscription = AppState.addEventListener('change', () => {
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Settles like the first call of `runTask` during which the app stays in the foreground.
 * The results and errors of earlier calls are discarded, so `runTask` must be safe to repeat.
 */
export async function runInForeground<Result>(
  runTask: () => Promise<Result>,
): Promise<Result> {
  while (AppState.currentState === 'background') {
    await waitForAppStateChange();
  }

  let hasEnteredBackground = false;
  const subscription = AppState.addEventListener('change', state => {
    hasEnteredBackground ||= state === 'background';
  });
  const result = runTask();
  await Promise.allSettled([result]);
  subscription.remove();

  return hasEnteredBackground ? runInForeground(runTask) : result;
}
