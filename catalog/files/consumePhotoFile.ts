import {OversizedImageError} from '../../imaging/errors';
import {MAX_PHOTO_SIZE_BYTES} from '../../imaging/limits';
import type {Catalog} from '../Catalog';
import {runInTemporaryDirectory} from './commitFiles';
import {detectFullStorage} from './detectFullStorage';

/** Reads and deletes the picker's or camera's file, which may hold a location. */
export function consumePhotoFile(
  catalog: Catalog,
  uri: string,
): Promise<Uint8Array> {
  const {files} = catalog;
  return runInTemporaryDirectory(catalog, async directory => {
    const path = `${directory}/photo`;
    await detectFullStorage(files, 0, () => files.importFile(uri, path));
    const sizeBytes = await files.getSizeBytes(path);
    if (sizeBytes > MAX_PHOTO_SIZE_BYTES) {
      throw new OversizedImageError('sizeBytes', sizeBytes);
    }
    return files.readBytes(path);
  });
}
