import {Appearance} from 'react-native';
import {resolveTheme} from '../helpers/theme';
import type {Services} from '../services/Services';
import {createAppContext} from '../store/createAppContext';
import {selectAllSettings} from '../store/settings';
import {startBackgroundTasks} from '../store/startBackgroundTasks';
import {createAppStore, type AppStore} from '../store/store';
import {StartupFailure} from '../views/startup-failure/StartupFailure';
import {getScreenAppearance, type Router} from './createRouter';
import {registerScreens} from './registerScreens';

export interface AppSession {
  store: AppStore;
  router: Router;
  stopBackgroundTasks: () => void;
}

async function openSession(services: Services): Promise<AppSession> {
  const context = await createAppContext(services);
  const store = await createAppStore(context);
  return {
    store,
    router: registerScreens(services, store),
    stopBackgroundTasks: startBackgroundTasks(store, context),
  };
}

/** Opens the catalog and shows the first screen. Resolves with `null` if that screen reports a failure. */
export function startApp(services: Services): Promise<AppSession | null> {
  const {navigator} = services;
  navigator.registerScreen('StartupFailure', StartupFailure);

  return new Promise(resolve => {
    let sessionPromise: Promise<AppSession> | null = null;

    async function showFirstScreen(): Promise<void> {
      try {
        sessionPromise ??= openSession(services).catch(error => {
          // Only a session that failed to open is opened again on a retry.
          sessionPromise = null;
          throw error;
        });
        const session = await sessionPromise;
        const {onboarded} = selectAllSettings(session.store.getState());
        await session.router.showRoot(onboarded ? 'Library' : 'Welcome');
        resolve(session);
      } catch (error) {
        const theme = resolveTheme('system', Appearance.getColorScheme());
        await navigator.showSingleRoot({
          name: 'StartupFailure',
          props: {error, theme, onRetry: showFirstScreen},
          appearance: getScreenAppearance(theme),
        });
        resolve(null);
      }
    }

    navigator.subscribeToLaunch(showFirstScreen);
  });
}
