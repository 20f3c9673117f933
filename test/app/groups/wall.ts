export function createWallTestServices(_core) {
  return {};
}
