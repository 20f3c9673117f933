require('react-native-gesture-handler/jestSetup');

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
