/** The native side of every library that index.js loads, as far as a launch uses it. */
import {randomUUID} from 'node:crypto';
import {NativeModules} from 'react-native';
import {expoModules} from './expoRuntime';
import './fileSystem';
import './sqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Metro loads this package's source. Its CommonJS build has a broken import.
jest.mock('react-native-nitro-image', () =>
  require('react-native-nitro-image/src'),
);

// Creates the native objects of VisionCamera and nitro-image.
jest.mock('react-native-nitro-modules', () => {
  const deviceFactory = {
    cameraDevices: [],
    addOnCameraDevicesChangedListener: jest.fn(),
  };
  const hybridObjects = {
    CameraFactory: {createDeviceFactory: async () => deviceFactory},
    ImageUtils: {
      thumbHashToBase64String: jest.fn(),
      thumbhashFromBase64String: jest.fn(),
    },
  };
  return {
    NitroModules: {createHybridObject: name => hybridObjects[name] ?? {}},
    getHostComponent: name => name,
  };
});

function createTurboModule(members) {
  return {
    getConstants: () => ({}),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    ...members,
  };
}

Object.assign(NativeModules, {
  ImagePicker: createTurboModule(),
  ReactNativeBlobUtil: createTurboModule({
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
  }),
  RNKeychainManager: createTurboModule({
    getGenericPasswordForOptions: async () => false,
  }),
  RNPermissions: createTurboModule(),
  RNShare: createTurboModule(),
  RNZipArchive: createTurboModule(),
});

function createExpoModule(members) {
  return Object.assign(new globalThis.expo.NativeModule(), members);
}

Object.assign(expoModules, {
  ExpoAsset: createExpoModule(),
  ExpoBarometer: createExpoModule(),
  ExpoCrypto: createExpoModule({randomUUID}),
  ExpoCryptoAES: createExpoModule({
    EncryptionKey: class {},
    SealedData: class {},
  }),
  ExpoFetchModule: createExpoModule({NativeResponse: class {}}),
  ExpoKeepAwake: createExpoModule(),
  ExpoLightSensor: createExpoModule(),
  ExpoNetwork: createExpoModule({
    getNetworkStateAsync: async () => ({type: 'WIFI'}),
  }),
  ExponentAccelerometer: createExpoModule(),
  ExponentConstants: createExpoModule({executionEnvironment: 'bare'}),
  ExponentDeviceMotion: createExpoModule(),
  ExponentGyroscope: createExpoModule(),
  ExponentMagnetometer: createExpoModule(),
  ExponentMagnetometerUncalibrated: createExpoModule(),
  ExponentPedometer: createExpoModule(),
  StoreBilling: createExpoModule({
    getProducts: async () => [],
    getSubscriptions: async () => [],
  }),
});
