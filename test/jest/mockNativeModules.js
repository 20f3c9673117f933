require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('@shopify/react-native-skia', () => {
  const {View} = require('react-native');
  return {
    ...require('../skia/phoneSkia'),
    ...require('@shopify/react-native-skia/lib/commonjs/renderer/components'),
    Canvas: View,
  };
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('lottie-react-native', () => require('react-native').View);

jest.mock('react-native/Libraries/Utilities/BackHandler', () => {
  const listeners = new Set();
  return {
    __esModule: true,
    default: {
      addEventListener(_eventName, listener) {
        listeners.add(listener);
        return {remove: () => listeners.delete(listener)};
      },
      mockPressBack: () =>
        [...listeners].reverse().some(listener => listener()),
    },
  };
});

// react-native-navigation's mock calls the deprecated `connect`, which prints a warning.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});

// The test renderer has no native views, and the sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// react-native-notifier imports the deprecated SafeAreaView for a component that the app does not use.
jest.mock('react-native/Libraries/Utilities/warnOnce');
