import {createPersistoid} from 'redux-persist';
import type {SettingsStorage} from '../services/SettingsStorage';
import {settingsSlice, type Settings} from '../store/settings';

/** Replaces the saved settings, as if an earlier launch had written them. */
export async function writeSettings(
  storage: SettingsStorage,
  settings: Partial<Settings>,
): Promise<void> {
  const persistoid = createPersistoid({key: settingsSlice.name, storage});
  persistoid.update(settings);
  await persistoid.flush();
}
