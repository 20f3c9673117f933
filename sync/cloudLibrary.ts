import {listRemotePaths} from '../catalog/files/listRemotePaths';
import {getFileHash} from '../catalog/files/paths';
import {pullChanges} from './cycle/pullChanges';
import {RemoteFilesError, hasStatusCode} from './errors';
import {formatRecoveryKey} from './protocol/recoveryKey';
import type {Device} from './protocol/types';
import {
  finishKeyReplacement,
  forgetRegistration,
  registerDevice,
} from './registration';
import {readCheckpoint, updateCheckpoint} from './storage/checkpoint';
import {readRecoveryKey} from './storage/credentials';
import type {SyncEngine} from './SyncEngine';

export interface LibraryAddress {
  serverUrl: string;
  recoveryKey?: string;
}

export interface LibraryDevice extends Device {
  isThisDevice: boolean;
}

/** Joins the library of `recoveryKey`, or starts a new cloud copy without it, and turns sync on. Local works are kept. */
export function connectLibrary(
  engine: SyncEngine,
  {serverUrl, recoveryKey}: LibraryAddress,
): Promise<void> {
  return engine.runExclusive(async () => {
    await registerDevice(engine.dependencies, {serverUrl}, recoveryKey);
    engine.host.updateSettings({isEnabled: true, serverUrl});
  });
}

export async function findRecoveryKey({
  dependencies,
}: SyncEngine): Promise<string | null> {
  const recoveryKey = await readRecoveryKey(dependencies.secureStorage);
  return recoveryKey && formatRecoveryKey(recoveryKey);
}

export async function markRecoveryKeySaved(engine: SyncEngine): Promise<void> {
  await updateCheckpoint(engine.dependencies.catalog.database, {
    recoveryKeyState: 'saved',
  });
  await engine.refreshStatus();
}

export async function listDevices(
  engine: SyncEngine,
): Promise<LibraryDevice[]> {
  const {catalog, transport} = await engine.openSession();
  const {deviceId} = await readCheckpoint(catalog.database);
  const devices = await transport.listDevices();
  return devices.map(device => ({
    ...device,
    isThisDevice: device.id === deviceId,
  }));
}

/** Also replaces the recovery key, with which the revoked device could register again. */
export function revokeDevice(
  engine: SyncEngine,
  deviceId: string,
): Promise<void> {
  return engine.runExclusive(async () => {
    const {catalog, transport} = await engine.openSession();
    // Stored first, so that the next cycle replaces the key if a response is lost.
    await updateCheckpoint(catalog.database, {recoveryKeyState: 'replacing'});
    await transport.revokeDevice(deviceId).catch((error: unknown) => {
      if (!hasStatusCode(error, 404)) {
        throw error;
      }
    });
    await finishKeyReplacement(engine.dependencies, transport);
  });
}

/** Turns sync off. Throws `RemoteFilesError` while the server has an original that this device lacks. */
export function deleteCloudCopy(engine: SyncEngine): Promise<void> {
  return engine.runExclusive(async () => {
    const session = await engine.openSession();
    await pullChanges(session);
    const remotePaths = await listRemotePaths(session.catalog, 'originals');
    for (const path of remotePaths) {
      if (await session.transport.hasFile(getFileHash(path))) {
        throw new RemoteFilesError(remotePaths.length);
      }
    }
    await session.transport.deleteLibrary();
    engine.host.updateSettings({isEnabled: false});
    await forgetRegistration(engine.dependencies);
  });
}
