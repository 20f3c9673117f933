import {Directory, Paths} from 'expo-file-system';
import BlobUtil from 'react-native-blob-util';
import type {FileEntry} from '../FileStorage';
import {resolveAbsolutePath, resolveFileUri} from './storagePaths';

/** Small enough that one batch of results does not delay a frame. */
const STAT_BATCH_SIZE = 100;

async function listPath(
  path: string,
  absolutePath: string,
): Promise<FileEntry[]> {
  try {
    const {type, size} = await BlobUtil.fs.stat(absolutePath);
    return type === 'directory'
      ? await listFiles(path)
      : [{path, sizeBytes: size}];
  } catch (error) {
    // The error has no code that distinguishes a file deleted during the listing.
    if (Paths.info(resolveFileUri(path)).exists) {
      throw error;
    }
    return [];
  }
}

/**
 * Implements `FileStorage.listFiles` with one `stat` call per file. `Directory.list`
 * blocks the JavaScript thread, and `fs.lstat` crashes iOS if a file is deleted while it runs.
 */
export async function listFiles(directory: string): Promise<FileEntry[]> {
  if (!new Directory(resolveFileUri(directory)).exists) {
    return [];
  }
  const absolutePath = resolveAbsolutePath(directory);
  const names = await BlobUtil.fs.ls(absolutePath);

  const entryLists: FileEntry[][] = [];
  for (let index = 0; index < names.length; index += STAT_BATCH_SIZE) {
    const batch = names
      .slice(index, index + STAT_BATCH_SIZE)
      .map(name => listPath(`${directory}/${name}`, `${absolutePath}/${name}`));
    entryLists.push(...(await Promise.all(batch)));
  }
  return entryLists.flat();
}
