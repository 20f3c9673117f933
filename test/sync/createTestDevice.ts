import {selectRecords} from '../../catalog/records/readRecords';
import {RECORD_DEFINITIONS} from '../../catalog/records/recordTypes';
import {createFetchFileTransfer} from '../../dev/services/createFetchFileTransfer';
import {FakeNetworkStatus} from '../../dev/services/FakeNetworkStatus';
import {connectLibrary, findRecoveryKey} from '../../sync/cloudLibrary';
import {SyncEngine} from '../../sync/SyncEngine';
import {HttpTransport} from '../../sync/transport/HttpTransport';
import {createTestCatalog} from '../createTestCatalog';
import {createDirectTransport} from './createDirectTransport';
import {createMemorySecureStorage} from './createMemorySecureStorage';

/**
 * Creates a catalog with a sync engine, and with sync turned on. The result can be passed to every
 * catalog function. Nothing is sent until the test runs a cycle. With `store`, it bypasses HTTP.
 */
export async function createTestDevice(
  serverUrl,
  {
    catalog,
    timeoutMs,
    store,
    sendRequest = handleRequest => handleRequest(),
  } = {},
) {
  const device = catalog ?? (await createTestCatalog());
  const settings = {isEnabled: true, serverUrl, uploadsOnWifiOnly: true};
  const dependencies = {
    catalog: device,
    deviceName: 'Test phone',
    networkStatus: new FakeNetworkStatus(),
    secureStorage: createMemorySecureStorage(),
    openTransport: options =>
      store
        ? createDirectTransport(store, device.files, options.token, sendRequest)
        : new HttpTransport(
            createFetchFileTransfer(device.files),
            options,
            timeoutMs,
          ),
  };
  const host = {
    getSettings: () => settings,
    updateSettings: changes => Object.assign(settings, changes),
    onStatusChange() {},
    onCatalogChange() {},
  };

  /** Replaces everything that the app keeps only in memory. */
  function restartEngine() {
    device.engine = new SyncEngine(dependencies);
    device.engine.host = host;
    device.remoteLibrary = device.engine;
  }
  restartEngine();

  return Object.assign(device, {
    settings,
    secureStorage: dependencies.secureStorage,
    restartEngine,
    setConnectionType: type =>
      dependencies.networkStatus.connectionType.setValue(type),
  });
}

/** Runs one cycle on each device, in order. */
export async function runCycles(...devices) {
  for (const device of devices) {
    await device.engine.runCycle();
  }
}

export async function joinLibrary(device, registeredDevice) {
  await connectLibrary(device.engine, {
    serverUrl: device.settings.serverUrl,
    recoveryKey: await findRecoveryKey(registeredDevice.engine),
  });
}

/** Returns two synchronized devices of one new library. */
export async function createDevicePair(serverUrl, options) {
  const phone = await createTestDevice(serverUrl, options);
  const tablet = await createTestDevice(serverUrl, options);
  await runCycles(phone);
  await joinLibrary(tablet, phone);
  return [phone, tablet];
}

/** Returns every record, with tombstones but without conflict copies, which each device derives itself. */
export async function listAllRecords({database}) {
  const records = [];
  for (const type of Object.keys(RECORD_DEFINITIONS)) {
    records.push(...(await selectRecords(database, type, 'TRUE ORDER BY id')));
  }
  return records
    .filter(({data}) => !data?.conflictingWork)
    .map(({type, id, updatedAt, syncState, data}) => ({
      type,
      id,
      updatedAt,
      syncState,
      data,
    }));
}
