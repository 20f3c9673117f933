import {requireOptionalNativeModule} from 'expo';
import {Platform} from 'react-native';
import {haptics} from './haptics';

jest.mock('expo-modules-core', () => ({
  Platform: require('react-native').Platform,
}));
jest.mock('expo', () => {
  const nativeModule = {
    selectionAsync: jest.fn(),
    impactAsync: jest.fn(),
    notificationAsync: jest.fn(),
    performHapticsAsync: jest.fn(),
  };
  return {requireOptionalNativeModule: () => nativeModule};
});

const nativeModule = requireOptionalNativeModule('ExpoHaptics');

it.each([
  ['ios', 'selection', 'selectionAsync', []],
  ['ios', 'impact', 'impactAsync', ['light']],
  ['ios', 'success', 'notificationAsync', ['success']],
  ['android', 'selection', 'performHapticsAsync', ['clock-tick']],
  ['android', 'impact', 'performHapticsAsync', ['virtual-key']],
  ['android', 'success', 'performHapticsAsync', ['long-press']],
])('on %s plays %s through %s', (os, effect, method, expectedArguments) => {
  Platform.OS = os;

  haptics.playEffect(effect);

  expect(nativeModule[method]).toHaveBeenLastCalledWith(...expectedArguments);
});
