import type {SecureStorage} from '../../services/SecureStorage';

const CREDENTIALS_SECRET = 'syncCredentials';
const RECOVERY_KEY_SECRET = 'syncRecoveryKey';

export interface SyncCredentials {
  /** The only server that may receive `token`. */
  serverUrl: string;
  deviceId: string;
  token: string;
}

export async function readCredentials(
  storage: SecureStorage,
): Promise<SyncCredentials | null> {
  const json = await storage.readSecret(CREDENTIALS_SECRET);
  return json === null ? null : JSON.parse(json);
}

/** A phone that is restored from this one's backup must not share its device ID. */
export function writeCredentials(
  storage: SecureStorage,
  credentials: SyncCredentials,
): Promise<void> {
  return storage.writeSecret(CREDENTIALS_SECRET, JSON.stringify(credentials), {
    isThisDeviceOnly: true,
  });
}

export function readRecoveryKey(
  storage: SecureStorage,
): Promise<string | null> {
  return storage.readSecret(RECOVERY_KEY_SECRET);
}

export function writeRecoveryKey(
  storage: SecureStorage,
  recoveryKey: string,
): Promise<void> {
  return storage.writeSecret(RECOVERY_KEY_SECRET, recoveryKey, {
    isThisDeviceOnly: false,
  });
}

export async function deleteSecrets(storage: SecureStorage): Promise<void> {
  await storage.deleteSecret(CREDENTIALS_SECRET);
  await storage.deleteSecret(RECOVERY_KEY_SECRET);
}
