export function createWorksTestServices(_core) {
  return {};
}
