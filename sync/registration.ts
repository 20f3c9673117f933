import {InvalidResponseError, MissingCredentialsError} from './errors';
import {
  type RecoveryKeyState,
  readCheckpoint,
  updateCheckpoint,
} from './storage/checkpoint';
import {
  deleteSecrets,
  readCredentials,
  writeCredentials,
  writeRecoveryKey,
} from './storage/credentials';
import {markAllUnsent} from './storage/unsentRecords';
import type {SyncDependencies} from './SyncDependencies';
import type {SyncTransport, TransportOptions} from './transport/SyncTransport';

type ServerOptions = Omit<TransportOptions, 'token'>;

/**
 * Keeps the cursor and `commitId`. Another library answers 409 to that ID, which makes the next
 * cycle upload everything. The same library continues, so stale rows do not become conflicts.
 */
function recordRegistration(
  {catalog}: SyncDependencies,
  deviceId: string | null,
  recoveryKeyState: RecoveryKeyState,
): Promise<void> {
  return updateCheckpoint(catalog.database, {
    deviceId,
    recoveryKeyState,
    lastSyncedAt: null,
  });
}

/** Joins the library of `recoveryKey`, or starts a new one without it. */
export async function registerDevice(
  dependencies: SyncDependencies,
  server: ServerOptions,
  recoveryKey?: string,
): Promise<void> {
  const {deviceName, openTransport, secureStorage} = dependencies;
  const response = await openTransport(server).registerDevice({
    deviceName,
    recoveryKey,
  });
  const {deviceId, token, recoveryKey: libraryKey = recoveryKey} = response;
  if (!libraryKey) {
    throw new InvalidResponseError(
      'The registration of a new library returned no recoveryKey',
    );
  }
  await writeRecoveryKey(secureStorage, libraryKey);
  await writeCredentials(secureStorage, {
    serverUrl: server.serverUrl,
    deviceId,
    token,
  });
  await recordRegistration(
    dependencies,
    deviceId,
    recoveryKey ? 'saved' : 'unsaved',
  );
}

/** Registers a device that has never been registered. Any later registration is the user's decision. */
export async function ensureFirstRegistration(
  dependencies: SyncDependencies,
  server: ServerOptions,
): Promise<void> {
  const {deviceId} = await readCheckpoint(dependencies.catalog.database);
  const credentials = await readCredentials(dependencies.secureStorage);
  if (credentials?.serverUrl !== server.serverUrl) {
    if (deviceId === null) {
      await registerDevice(dependencies, server);
    }
  } else if (credentials.deviceId !== deviceId) {
    // The app was terminated during a registration, or the iOS keychain outlived a reinstallation.
    await recordRegistration(dependencies, credentials.deviceId, 'unsaved');
  }
}

/** Throws `MissingCredentialsError` unless the keychain holds a token that this server issued. */
export async function openAuthorizedTransport(
  {openTransport, secureStorage}: SyncDependencies,
  server: ServerOptions,
): Promise<SyncTransport> {
  const credentials = await readCredentials(secureStorage);
  if (credentials?.serverUrl !== server.serverUrl) {
    throw new MissingCredentialsError(server.serverUrl);
  }
  return openTransport({...server, token: credentials.token});
}

/** Replaces the recovery key if a revocation has left that to do. */
export async function finishKeyReplacement(
  {catalog, secureStorage}: SyncDependencies,
  transport: SyncTransport,
): Promise<void> {
  const {recoveryKeyState} = await readCheckpoint(catalog.database);
  if (recoveryKeyState === 'replacing') {
    await writeRecoveryKey(secureStorage, await transport.replaceRecoveryKey());
    await updateCheckpoint(catalog.database, {recoveryKeyState: 'unsaved'});
  }
}

export async function forgetRegistration(
  dependencies: SyncDependencies,
): Promise<void> {
  await deleteSecrets(dependencies.secureStorage);
  await recordRegistration(dependencies, null, 'unsaved');
  await dependencies.catalog.database.runTransaction(markAllUnsent);
}
