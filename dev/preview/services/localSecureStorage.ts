import type {SecureStorage} from '../../../services/SecureStorage';

export const localSecureStorage: SecureStorage = {
  readSecret: async name => localStorage.getItem(name),
  writeSecret: async (name, value) => localStorage.setItem(name, value),
  deleteSecret: async name => localStorage.removeItem(name),
};
