import type {Catalog} from '../Catalog';
import {StorageFullError} from '../errors';

/**
 * Downloads a raw file, thumbnail or certificate that only the sync server has.
 * Returns whether the file is now on the device. Throws `StorageFullError`, which reconnecting does not resolve.
 */
export async function tryEnsureFile(
  {files, remoteLibrary}: Catalog,
  path: string,
): Promise<boolean> {
  if (await files.hasFile(path)) {
    return true;
  }
  if (!remoteLibrary || !(await remoteLibrary.isSyncEnabled())) {
    return false;
  }
  try {
    await remoteLibrary.downloadFile(path);
    return true;
  } catch (error) {
    if (error instanceof StorageFullError) {
      throw error;
    }
    return false;
  }
}
