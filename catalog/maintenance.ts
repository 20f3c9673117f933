import type {FileEntry} from '../services/FileStorage';
import type {Catalog} from './Catalog';
import {deleteUnreferencedFiles} from './files/deleteUnreferencedFiles';
import {LIBRARY_DIRECTORIES, TEMPORARY_DIRECTORY} from './files/paths';
import {purgeExpiredTrash} from './trash/purge';

export interface StorageUsage {
  /** Images and documents, those in the trash included. */
  usedBytes: number;
  freeBytes: number;
  isLow: boolean;
}

const LOW_STORAGE_BYTES = 200e6;

async function listLibraryFiles({files}: Catalog): Promise<FileEntry[]> {
  const listings = await Promise.all(
    LIBRARY_DIRECTORIES.map(directory => files.listFiles(directory)),
  );
  return listings.flat();
}

async function deleteEarlierTemporaryFiles({
  files,
  temporaryDirectory,
}: Catalog): Promise<void> {
  const entries = await files.listFiles(TEMPORARY_DIRECTORY);
  for (const {path} of entries) {
    if (!path.startsWith(`${temporaryDirectory}/`)) {
      await files.deleteFile(path);
    }
  }
}

/**
 * Removes expired trash, and the files that an interrupted operation left behind.
 * It is safe beside other operations. Its time grows with the library, so run it after the first screen has loaded.
 */
export async function cleanUpCatalog(catalog: Catalog): Promise<void> {
  await deleteEarlierTemporaryFiles(catalog);
  await purgeExpiredTrash(catalog);
  const entries = await listLibraryFiles(catalog);
  await deleteUnreferencedFiles(
    catalog,
    entries.map(entry => entry.path),
  );
}

export async function isStorageLow({files}: Catalog): Promise<boolean> {
  return (await files.getFreeBytes()) < LOW_STORAGE_BYTES;
}

export async function getStorageUsage(catalog: Catalog): Promise<StorageUsage> {
  const entries = await listLibraryFiles(catalog);
  return {
    usedBytes: entries.reduce((total, entry) => total + entry.sizeBytes, 0),
    freeBytes: await catalog.files.getFreeBytes(),
    isLow: await isStorageLow(catalog),
  };
}
