export function createSyncTestServices(_core) {
  return {};
}
