/**
 * Loads the real expo-file-system over the in-memory native module that Expo
 * publishes with it. Import this file before the adapter under test.
 */
import * as nativeModule from '../../node_modules/expo-file-system/mocks/FileSystem';
import {expoModules} from './expoRuntime';
// The package's `exports` field omits its mocks.

expoModules.FileSystem = nativeModule;

beforeEach(() => nativeModule.__resetMockFileSystem());
