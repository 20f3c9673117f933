import type {Catalog} from '../../catalog/Catalog';
import {detectFullStorage} from '../../catalog/files/detectFullStorage';
import {CORRECTED_PATH_PATTERN, getFileHash} from '../../catalog/files/paths';
import {getFilePaths} from '../../catalog/records/recordTypes';
import type {Archiver} from '../../services/Archiver';
import type {FileEntry, FileStorage} from '../../services/FileStorage';
import {
  reportProgress,
  TaskCancelledError,
  type TaskControl,
} from '../../services/task';
import {assertFreeSpace} from './assertFreeSpace';
import {InvalidArchiveError} from './errors';
import {decodeManifest, MANIFEST_NAME, type Manifest} from './manifest';

export interface UnpackedArchive {
  manifest: Manifest;
  /** Maps each path that a record uses to the verified file in the temporary directory. */
  unpackedPaths: Map<string, string>;
}

/** An absolute path, a Windows drive, or a `..` segment. */
const UNSAFE_ENTRY_NAME = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

function throwAsDamaged(error: unknown): never {
  throw error instanceof TaskCancelledError
    ? error
    : new InvalidArchiveError(
        'damaged',
        'The file is not a complete ZIP',
        error,
      );
}

/** Unzipping on a computer and zipping again puts everything in one more directory. */
function isManifestPath(path: string): boolean {
  return path.split(/[/\\]/).at(-1) === MANIFEST_NAME;
}

/** Checks the entry names and the free space, extracts the archive, and returns the extracted files. */
async function extractEntries(
  files: FileStorage,
  archiver: Archiver,
  archivePath: string,
  directory: string,
  {signal}: TaskControl,
): Promise<FileEntry[]> {
  const entries = await archiver.listEntries(archivePath).catch(throwAsDamaged);
  const unsafeEntry = entries.find(({name}) => UNSAFE_ENTRY_NAME.test(name));
  if (unsafeEntry) {
    throw new InvalidArchiveError(
      'unsafeEntry',
      `Entry "${unsafeEntry.name}" lies outside the target directory`,
    );
  }
  if (!entries.some(({name}) => isManifestPath(name))) {
    throw new InvalidArchiveError(
      'foreign',
      `The archive has no ${MANIFEST_NAME}`,
    );
  }
  await assertFreeSpace(
    files,
    entries.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0),
  );
  await archiver
    .extractArchive(archivePath, directory, signal)
    .catch(throwAsDamaged);
  return files.listFiles(directory);
}

/** The path can differ from the entry name: Android extracts a backslash as a separator, and iOS does not. */
async function readManifest(
  files: FileStorage,
  extractedFiles: FileEntry[],
): Promise<Manifest> {
  const manifestFile = extractedFiles.find(({path}) => isManifestPath(path));
  if (!manifestFile) {
    throw new InvalidArchiveError(
      'damaged',
      `${MANIFEST_NAME} was not extracted`,
    );
  }
  return decodeManifest(await files.readBytes(manifestFile.path));
}

/** Finds files by checksum, so it does not matter if a computer renamed them or changed their Unicode form. */
async function verifyFiles(
  files: FileStorage,
  manifest: Manifest,
  extractedFiles: FileEntry[],
  control: TaskControl,
): Promise<Map<string, string>> {
  const pathsByHash = new Map<string, string>();
  for (const [index, {path}] of extractedFiles.entries()) {
    await reportProgress(control, index, extractedFiles.length);
    pathsByHash.set(await files.hashFile(path), path);
  }

  const listedHashes = new Map(
    manifest.files.map(file => [file.path, file.sha256]),
  );
  const unpackedPaths = new Map<string, string>();
  for (const path of manifest.records.flatMap(({type, data}) =>
    getFilePaths(type, data),
  )) {
    const sha256 = CORRECTED_PATH_PATTERN.test(path)
      ? listedHashes.get(path)
      : getFileHash(path);
    const unpackedPath = sha256 && pathsByHash.get(sha256);
    if (!unpackedPath) {
      throw new InvalidArchiveError(
        'damaged',
        `No entry has the checksum of ${path}`,
      );
    }
    unpackedPaths.set(path, unpackedPath);
  }
  return unpackedPaths;
}

/** Extracts the picked file into `directory` and verifies it. The library is not changed. */
export async function unpackArchive(
  {files}: Catalog,
  archiver: Archiver,
  archiveUri: string,
  directory: string,
  control: TaskControl,
): Promise<UnpackedArchive> {
  const archivePath = `${directory}/library.zip`;
  const contentsDirectory = `${directory}/contents`;
  await detectFullStorage(files, 0, () =>
    files.importFile(archiveUri, archivePath),
  );
  const extractedFiles = await extractEntries(
    files,
    archiver,
    archivePath,
    contentsDirectory,
    control,
  );
  await files.deleteFile(archivePath);
  const manifest = await readManifest(files, extractedFiles);
  return {
    manifest,
    unpackedPaths: await verifyFiles(files, manifest, extractedFiles, control),
  };
}
