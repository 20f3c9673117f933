import '../native-modules/allModules';
import {render} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {
  ApplicationMock,
  mockNativeComponents,
} from 'react-native-navigation/Mock';
import {findText, pressControl} from '../app/interactions';

// index.js offers no way to stop the app, and real timers would outlive the test.
jest.useFakeTimers({advanceTimers: true});

/** Evaluates the entry module, and resolves when it has sent its first navigation command. */
function runPhoneEntry() {
  // As in a release build. In development, Expo would connect to Metro.
  globalThis.__DEV__ = false;
  mockNativeComponents();
  return new Promise(resolve => {
    Navigation.events().registerCommandListener(resolve);
    require('../../index');
  });
}

it('index.js starts on the phone adapters and reaches the Library', async () => {
  await runPhoneEntry();
  render(<ApplicationMock entryPoint={() => {}} />);

  await pressControl('Start');

  expect(await findText('No works yet')).toBeOnTheScreen();
});
