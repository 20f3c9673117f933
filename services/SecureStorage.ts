export interface SecretOptions {
  /** Keeps the secret out of backups that can be restored on another device. */
  isThisDeviceOnly: boolean;
}

/** The system keychain. */
export interface SecureStorage {
  readSecret(name: string): Promise<string | null>;
  writeSecret(
    name: string,
    value: string,
    options: SecretOptions,
  ): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}
