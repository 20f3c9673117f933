/**
 * Loads the real expo-file-system over the in-memory native module that Expo
 * publishes with it. Import this file before the adapter under test.
 */
globalThis.expo ??= {SharedObject: class {}, modules: {}};

// The package's `exports` field omits its mocks.
const nativeModule = require('../../node_modules/expo-file-system/mocks/FileSystem');

globalThis.expo.modules.FileSystem = nativeModule;

beforeEach(() => nativeModule.__resetMockFileSystem());
