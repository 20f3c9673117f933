import {randomUUID} from 'node:crypto';
import {FakePermissions} from '../../dev/services/FakePermissions';
import {inlineWorkerRuntime} from '../../dev/services/inlineWorkerRuntime';
import {MemoryFileStorage} from '../../dev/services/MemoryFileStorage';
import {screenNavigator} from '../../services/native/screenNavigator';
import {createTestConnection} from '../createTestConnection';
import {createArchiveTestServices} from './groups/archive';
import {createBillingTestServices} from './groups/billing';
import {createCaptureTestServices} from './groups/capture';
import {createDocumentsTestServices} from './groups/documents';
import {createSyncTestServices} from './groups/sync';
import {createWallTestServices} from './groups/wall';
import {createWorksTestServices} from './groups/works';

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

/** The services of one simulated phone, with the real navigation adapter. */
export async function createTestServices() {
  const connection = await createTestConnection();
  const core = {
    clock: createAdjustableClock(),
    createId: randomUUID,
    files: new MemoryFileStorage(),
    haptics: {playEffect: jest.fn()},
    navigator: {...screenNavigator, replaceModal},
    openSqlConnection: async () => connection,
    permissions: new FakePermissions(),
    photoPicker: {pickPhotos: jest.fn(async () => ({status: 'cancelled'}))},
    settingsStorage: createMemorySettingsStorage(),
    shareSheet: {shareFiles: jest.fn(async () => {})},
    workerRuntime: inlineWorkerRuntime,
  };
  return {
    ...core,
    ...(await createArchiveTestServices(core)),
    ...(await createBillingTestServices(core)),
    ...(await createCaptureTestServices(core)),
    ...(await createDocumentsTestServices(core)),
    ...(await createSyncTestServices(core)),
    ...(await createWallTestServices(core)),
    ...(await createWorksTestServices(core)),
  };
}
