import {AppState} from 'react-native';
import {shallowEqual} from 'react-redux';
import type {SyncSettings} from '../sync/SyncEngine';
import {api, CATALOG_TAGS} from './api';
import type {AppContext} from './AppContext';
import {selectAllSettings, updateSettings} from './settings';
import type {AppStore} from './store';
import {selectSyncStatus, setSyncStatus} from './syncStatus';

/** A restore commits many pages, and each refresh reloads every open list. */
const REFRESH_THROTTLE_MS = 300;

/** Attaches the sync engine to the store, and runs its scheduler while sync is on. */
export function startSync(
  store: AppStore,
  {services, syncEngine, syncScheduler}: AppContext,
): () => void {
  let refreshTimer: ReturnType<typeof setTimeout> | undefined;
  let appliedSettings: SyncSettings | undefined;

  function getSettings(): SyncSettings {
    const settings = selectAllSettings(store.getState());
    return {
      isEnabled: settings.syncEnabled,
      serverUrl: settings.syncServerUrl ?? services.defaultSyncServerUrl,
      uploadsOnWifiOnly: settings.uploadsOnWifiOnly,
    };
  }

  function applySettings(): void {
    const settings = getSettings();
    if (!shallowEqual(settings, appliedSettings)) {
      appliedSettings = settings;
      syncScheduler.stop();
      if (settings.isEnabled) {
        syncScheduler.start();
      }
    }
  }

  syncEngine.host = {
    getSettings,
    updateSettings(changes) {
      const {isEnabled, serverUrl, uploadsOnWifiOnly} = {
        ...getSettings(),
        ...changes,
      };
      const syncServerUrl =
        serverUrl === services.defaultSyncServerUrl ? null : serverUrl;
      store.dispatch(
        updateSettings({
          syncEnabled: isEnabled,
          syncServerUrl,
          uploadsOnWifiOnly,
        }),
      );
    },
    onStatusChange(status) {
      const {recoveryKeyState} = selectSyncStatus(store.getState());
      store.dispatch(setSyncStatus(status));
      if (
        status.recoveryKeyState === 'unsaved' &&
        recoveryKeyState !== 'unsaved'
      ) {
        store.dispatch(api.util.invalidateTags(['Sync']));
      }
    },
    onCatalogChange() {
      refreshTimer ??= setTimeout(() => {
        refreshTimer = undefined;
        store.dispatch(api.util.invalidateTags([...CATALOG_TAGS]));
      }, REFRESH_THROTTLE_MS);
    },
  };

  const unsubscribeFromStore = store.subscribe(applySettings);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      syncScheduler.requestCycle();
    }
  });
  applySettings();

  return () => {
    unsubscribeFromStore();
    appStateSubscription.remove();
    clearTimeout(refreshTimer);
    syncScheduler.stop();
  };
}
