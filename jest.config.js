const UNTRANSPILED_PACKAGES = [
  '@formatjs',
  '@gorhom',
  '@kayahr',
  '@react-native',
  '@reactvision',
  '@reduxjs',
  '@shopify',
  'expo',
  'immer',
  'intl-messageformat',
  'linebreak',
  'react-error-boundary',
  'react-intl',
  'react-native',
  'react-redux',
  'unicode-trie',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios)/'],
  // A global lookup in Jest's sandbox is slow enough to dominate pixel loops.
  sandboxInjectedGlobals: ['Math'],
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', {caller: {platform: 'ios'}}],
    '\\.(jpg|png)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};

const axiosForNode = {
  '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
};

module.exports = {
  maxWorkers: '100%',
  testSequencer: '<rootDir>/test/jest/CacheWarmingSequencer.js',
  testTimeout: 60000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'domain',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/native/'],
      testEnvironment: '<rootDir>/test/jest/SkiaEnvironment.js',
      moduleNameMapper: {
        ...axiosForNode,
        '^@shopify/react-native-skia$': '<rootDir>/test/skia/phoneSkia.js',
      },
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/**/*.test.tsx',
        '<rootDir>/services/native/**/*.test.ts',
      ],
      testEnvironment: '<rootDir>/test/jest/SkiaEnvironment.js',
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      resolver: '<rootDir>/test/jest/resolver.js',
      moduleNameMapper: {
        ...axiosForNode,
        '^@gorhom/bottom-sheet$':
          '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      },
      setupFiles: ['<rootDir>/test/jest/mockNativeModules.js'],
    },
  ],
};
