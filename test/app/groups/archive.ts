export function createArchiveTestServices(_core) {
  return {};
}
