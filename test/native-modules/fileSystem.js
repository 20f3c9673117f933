/**
 * Loads the real expo-file-system over the in-memory native module that Expo
 * publishes with it. Import this file before the adapter under test.
 */
import {expoModules} from './expoRuntime';

// The mock reads a global that expoRuntime installs, and the package's `exports` field omits it.
const nativeModule = require('../../node_modules/expo-file-system/mocks/FileSystem');

expoModules.FileSystem = nativeModule;

beforeEach(() => nativeModule.__resetMockFileSystem());
