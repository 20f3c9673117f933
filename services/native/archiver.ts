import {File} from 'expo-file-system';
import {
  ErrorCodes,
  listContents,
  NO_COMPRESSION,
  unzip,
  zip,
} from 'react-native-zip-archive';
import {assertFreeSpace} from '../../studio/archive/assertFreeSpace';
import type {Archiver} from '../Archiver';
import {CACHE_DIRECTORY} from '../FileStorage';
import {TaskCancelledError} from '../task';
import {fileStorage} from './fileStorage';
import {resolveAbsolutePath, resolveFileUri} from './storagePaths';

const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed'];
const PICKED_ARCHIVE_PATH = `${CACHE_DIRECTORY}/picked-archive.zip`;

function translateCancellation(error: {code?: string}): never {
  throw error.code === ErrorCodes.CANCELLED ? new TaskCancelledError() : error;
}

/** Returns the URI of the copy. */
async function copyToCache(archive: File): Promise<string> {
  // The copy and its extracted entries exist at the same time.
  await assertFreeSpace(fileStorage, 2 * (archive.size ?? 0));
  const copy = new File(resolveFileUri(PICKED_ARCHIVE_PATH));
  try {
    await archive.copy(copy, {overwrite: true});
    return copy.uri;
  } catch (error) {
    // A failed copy leaves the bytes that it has written.
    await fileStorage.deleteFile(PICKED_ARCHIVE_PATH);
    throw error;
  }
}

export const archiver: Archiver = {
  async pickArchive() {
    const {result: file} = await File.pickFileAsync({
      mimeTypes: ZIP_MIME_TYPES,
    });
    // iOS returns a temporary copy. Android returns the user's own document, which must not be moved.
    if (!file?.uri.startsWith('content:')) {
      return file?.uri ?? null;
    }
    return copyToCache(file);
  },

  async createArchive(directory, archivePath, signal) {
    await zip(
      resolveAbsolutePath(directory),
      resolveAbsolutePath(archivePath),
      {compressionLevel: NO_COMPRESSION, signal},
    ).catch(translateCancellation);
  },

  async listEntries(archivePath) {
    const entries = await listContents(resolveAbsolutePath(archivePath));
    return entries.map(({path, size}) => ({name: path, sizeBytes: size}));
  },

  async extractArchive(archivePath, directory, signal) {
    await unzip(
      resolveAbsolutePath(archivePath),
      resolveAbsolutePath(directory),
      {signal},
    ).catch(translateCancellation);
  },
};
