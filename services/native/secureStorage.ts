import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecureStorage} from '../SecureStorage';

function getService(name: string): string {
  return `app.recto.${name}`;
}

export const secureStorage: SecureStorage = {
  async readSecret(name) {
    const item = await getGenericPassword({service: getService(name)});
    return item ? item.password : null;
  },

  async writeSecret(name, value, {isThisDeviceOnly}) {
    const result = await setGenericPassword(name, value, {
      service: getService(name),
      // A sync cycle can still be running just after the screen locks.
      accessible: isThisDeviceOnly
        ? ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
        : ACCESSIBLE.AFTER_FIRST_UNLOCK,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store ${name}`);
    }
  },

  async deleteSecret(name) {
    await resetGenericPassword({service: getService(name)});
  },
};
