import {randomUUID} from 'node:crypto';
import {createElement} from 'react';
import {View} from 'react-native';
import {createSimulatedCamera} from '../../dev/camera/createSimulatedCamera';
import {FakeBilling} from '../../dev/FakeBilling';
import {createSimulatedAr} from '../../dev/room/createSimulatedAr';
import {RoomSimulator} from '../../dev/room/RoomSimulator';
import {createFetchFileTransfer} from '../../dev/services/createFetchFileTransfer';
import {createMemoryArchiver} from '../../dev/services/createMemoryArchiver';
import {FakeNetworkStatus} from '../../dev/services/FakeNetworkStatus';
import {FakePermissions} from '../../dev/services/FakePermissions';
import {inlineWorkerRuntime} from '../../dev/services/inlineWorkerRuntime';
import {MemoryFileStorage} from '../../dev/services/MemoryFileStorage';
import {nodeFontFiles} from '../../dev/services/nodeFonts';
import {screenNavigator} from '../../services/native/screenNavigator';
import {systemFallbackFonts} from '../../services/native/systemFallbackFonts';
import {createTestCameraSimulator} from '../createTestCameraSimulator';
import {createTestConnection} from '../createTestConnection';
import {createMemorySecureStorage} from '../sync/createMemorySecureStorage';

/** Runs in real time, and can also be moved forward. */
function createAdjustableClock() {
  let offsetMs = 0;
  return {
    getTimeMs: () => Date.now() + offsetMs,
    advance: durationMs => {
      offsetMs += durationMs;
    },
  };
}

function createMemorySettingsStorage() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async key => items.delete(key),
  };
}

/** The library's mock does not notice a change to a modal's stack, so the modal is reopened instead. */
async function replaceModal(componentId, screen) {
  await screenNavigator.dismissModal(componentId);
  await screenNavigator.showModal(screen);
}

/** A test sends the view's events with `fireEvent`, such as `fireEvent(scanner, 'scan', text)`. */
function createViewService(testID) {
  return {View: props => createElement(View, {...props, testID})};
}

/** A PNG of one pixel replaces the room's large textures. */
const TEXTURE_URI =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

/** The services of one simulated phone, with the real navigation adapter, and the simulators behind them. */
export async function createTestServices() {
  const connection = await createTestConnection();
  const clock = createAdjustableClock();
  const files = new MemoryFileStorage();
  const settingsStorage = createMemorySettingsStorage();
  const cameraSimulator = createTestCameraSimulator();
  const roomSimulator = new RoomSimulator(() => TEXTURE_URI);
  return {
    archiver: createMemoryArchiver(files, jest.fn()),
    augmentedReality: createSimulatedAr(roomSimulator),
    billing: new FakeBilling(clock, settingsStorage),
    camera: createSimulatedCamera(cameraSimulator),
    cameraSimulator,
    clock,
    createId: randomUUID,
    datePicker: {kind: 'dialog', pickDate: jest.fn(async () => {})},
    defaultSyncServerUrl: '',
    deviceName: 'iPhone',
    fallbackFonts: systemFallbackFonts,
    files,
    fileTransfer: createFetchFileTransfer(files),
    fontFiles: nodeFontFiles,
    haptics: {playEffect: jest.fn()},
    motionSensors: cameraSimulator.motionSensors,
    navigator: {...screenNavigator, replaceModal},
    networkStatus: new FakeNetworkStatus(),
    openSqlConnection: async () => connection,
    pdfViewer: createViewService('pdf-viewer'),
    permissions: new FakePermissions(),
    photoPicker: {pickPhotos: jest.fn(async () => ({status: 'cancelled'}))},
    qrScanner: createViewService('qr-scanner'),
    roomSimulator,
    secureStorage: createMemorySecureStorage(),
    settingsStorage,
    shareSheet: {shareFiles: jest.fn(async () => {})},
    shareText: jest.fn(async () => {}),
    workerRuntime: inlineWorkerRuntime,
  };
}
