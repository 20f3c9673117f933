import type {Catalog} from '../Catalog';
import {detectFullStorage} from './detectFullStorage';

/** Returns the path of a new file that the next launch deletes. */
export async function writeTemporaryFile(
  {files, createId, temporaryDirectory}: Catalog,
  bytes: Uint8Array,
): Promise<string> {
  const path = `${temporaryDirectory}/${createId()}`;
  await detectFullStorage(files, bytes.length, () =>
    files.writeBytes(path, bytes),
  );
  return path;
}
