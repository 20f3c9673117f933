export function createMemorySecureStorage() {
  const secrets = new Map();
  return {
    secrets,
    readSecret: async name => secrets.get(name)?.value ?? null,
    writeSecret: async (name, value, options) => {
      secrets.set(name, {value, ...options});
    },
    deleteSecret: async name => {
      secrets.delete(name);
    },
  };
}
