export function createDocumentsTestServices(_core) {
  return {};
}
