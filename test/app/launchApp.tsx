import {act, render} from '@testing-library/react-native';
import {
  ApplicationMock,
  mockNativeComponents,
} from 'react-native-navigation/Mock';
import {writeSettings} from '../../dev/writeSettings';
import {startApp} from '../../navigation/startApp';
import {api} from '../../store/api';
import {createAppContext} from '../../store/createAppContext';
import * as backgroundTasks from '../../store/startBackgroundTasks';
import {createTestServices} from './createTestServices';

const {startBackgroundTasks} = backgroundTasks;

let stopRunningApp = null;

afterEach(() => stopRunningApp?.());

/** Returns `{services, catalog}` of a phone that has finished Welcome, for a test to fill before `launchApp`. */
export async function createTestPhone(settings = {}) {
  const services = await createTestServices();
  await writeSettings(services.settingsStorage, {onboarded: true, ...settings});
  return createAppContext(services);
}

/** Starts the whole app on `phone`. If it is running, it is stopped first, as when the system ends it. */
export async function launchApp({services}) {
  await stopRunningApp?.();
  mockNativeComponents();
  // The app also updates from timers and background tasks, so tests wait for what they expect instead of using act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  // `startApp` resolves with null after a startup failure, so it never returns the session that a retry opens.
  let store;
  let stopBackgroundTasks;
  jest
    .spyOn(backgroundTasks, 'startBackgroundTasks')
    .mockImplementation((sessionStore, context) => {
      store = sessionStore;
      stopBackgroundTasks = startBackgroundTasks(store, context);
      return stopBackgroundTasks;
    });

  const session = await startApp(services);
  const view = render(<ApplicationMock entryPoint={() => {}} />);

  stopRunningApp = async () => {
    stopRunningApp = null;
    await store?.flushSettings();
    stopBackgroundTasks?.();
    await act(async () => resetNavigationMock(services.navigator));
    view.unmount();
    store?.dispatch(api.util.resetApiState());
  };
  return session;
}

/** The mock's layout and open menu are module state, which would reach the next test. */
async function resetNavigationMock(navigator) {
  navigator.registerScreen('Blank', () => null);
  const blankScreen = {name: 'Blank', props: {}, appearance: {}};
  await navigator.showMenuRoot(blankScreen, blankScreen);
  navigator.setMenuVisible(false);
}
