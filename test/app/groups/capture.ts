export function createCaptureTestServices(_core) {
  return {};
}
