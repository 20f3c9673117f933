import {installExpoGlobalPolyfill} from 'expo-modules-core/src/polyfill/dangerous-internal';

// Expo's JavaScript implementation of the `expo` global, which jest-expo also uses.
installExpoGlobalPolyfill();

/** The registry that `requireNativeModule` reads. */
export const expoModules = globalThis.expo.modules;
