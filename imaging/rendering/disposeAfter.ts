/** Frees a Skia object as soon as `callback` ends. The garbage collector would keep its pixels for too long. */
export function disposeAfter<Resource extends {dispose(): void}, Result>(
  resource: Resource,
  callback: (resource: Resource) => Result,
): Result {
  'worklet';
  try {
    return callback(resource);
  } finally {
    resource.dispose();
  }
}
