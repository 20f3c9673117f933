import {AppState} from 'react-native';
import type {AppContext} from './AppContext';
import {startEntitlementVerification} from './entitlement';
import {startSync} from './startSync';
import {startCatalogCleanup} from './storage';
import type {AppStore} from './store';

/** Starts work that belongs to no screen, and returns the function that stops it. */
type BackgroundTask = (store: AppStore, context: AppContext) => () => void;

/** Android pauses timers in the background, where the system can end the app at any time. */
function startSettingsFlush(store: AppStore): () => void {
  const subscription = AppState.addEventListener('change', store.flushSettings);
  return () => subscription.remove();
}

// Sync comes first, because purging the trash depends on whether it is on.
const BACKGROUND_TASKS: BackgroundTask[] = [
  startSync,
  startCatalogCleanup,
  startEntitlementVerification,
  startSettingsFlush,
];

export function startBackgroundTasks(
  store: AppStore,
  context: AppContext,
): () => void {
  const stopFunctions = BACKGROUND_TASKS.map(startTask =>
    startTask(store, context),
  );
  return () => stopFunctions.forEach(stopTask => stopTask());
}
