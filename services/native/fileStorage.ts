import {Directory, File, Paths} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import type {FileStorage} from '../FileStorage';
import {listFiles} from './listFiles';
import {resolveAbsolutePath, resolveFileUri} from './storagePaths';

function getFile(path: string): File {
  return new File(resolveFileUri(path));
}

/** On iOS, `move` and `copy` delete the target before they detect a missing source. */
function getExistingFile(uri: string): File {
  const file = new File(uri);
  if (!file.exists) {
    throw new Error(`File ${uri} does not exist`);
  }
  return file;
}

function prepareTargetFile(path: string): File {
  const file = getFile(path);
  new Directory(file, '..').create({intermediates: true, idempotent: true});
  return file;
}

async function importFile(sourceUri: string, path: string): Promise<void> {
  const source = getExistingFile(sourceUri);
  await source.move(prepareTargetFile(path), {overwrite: true});
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const fileStorage: FileStorage = {
  getUri: resolveFileUri,

  async hasFile(path) {
    return getFile(path).exists;
  },

  async getSizeBytes(path) {
    return getExistingFile(resolveFileUri(path)).size ?? 0;
  },

  async hashFile(path) {
    return BlobUtil.fs.hash(resolveAbsolutePath(path), 'sha256');
  },

  async readBytes(path) {
    return getFile(path).bytes();
  },

  async writeBytes(path, bytes) {
    const file = prepareTargetFile(path);
    file.write(bytes);
    // Android makes one write call and ignores the short count that a full disk returns.
    if (file.size !== bytes.length) {
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes to ${path}`);
    }
  },

  importFile,

  async moveFile(sourcePath, targetPath) {
    await importFile(resolveFileUri(sourcePath), targetPath);
  },

  async copyFile(sourcePath, targetPath) {
    const source = getExistingFile(resolveFileUri(sourcePath));
    await source.copy(prepareTargetFile(targetPath), {overwrite: true});
  },

  async deleteFile(path) {
    deleteIfExists(getFile(path));
  },

  async deleteDirectory(path) {
    deleteIfExists(new Directory(resolveFileUri(path)));
  },

  listFiles,

  async getFreeBytes() {
    return Paths.availableDiskSpace;
  },
};
