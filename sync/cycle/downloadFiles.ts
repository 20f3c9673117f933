import type {Catalog} from '../../catalog/Catalog';
import {StorageFullError} from '../../catalog/errors';
import {runInTemporaryDirectory} from '../../catalog/files/commitFiles';
import {detectFullStorage} from '../../catalog/files/detectFullStorage';
import {
  listRemotePaths,
  type FileKind,
} from '../../catalog/files/listRemotePaths';
import {getFileHash} from '../../catalog/files/paths';
import {isStorageLow} from '../../catalog/maintenance';
import {DigestMismatchError, hasStatusCode} from '../errors';
import type {SyncTransport} from '../transport/SyncTransport';
import type {SyncSession} from './SyncSession';

/** The file reaches `path` only when it is complete and has the digest that `path` names. */
export function downloadFile(
  catalog: Catalog,
  transport: SyncTransport,
  path: string,
): Promise<void> {
  const {database, files} = catalog;
  const expectedHash = getFileHash(path);
  return runInTemporaryDirectory(catalog, async directory => {
    const temporaryPath = `${directory}/${expectedHash}`;
    await detectFullStorage(files, 0, () =>
      transport.downloadFile(expectedHash, temporaryPath),
    );
    const hash = await files.hashFile(temporaryPath);
    if (hash !== expectedHash) {
      throw new DigestMismatchError(expectedHash, hash);
    }
    // The transaction excludes a second download of the same file.
    await database.runTransaction(async () => {
      if (!(await files.hasFile(path))) {
        await files.moveFile(temporaryPath, path);
      }
    });
  });
}

/** Downloads remote files while `canContinue` holds. Returns how many stay remote. */
export async function downloadRemoteFiles(
  session: SyncSession,
  kind: FileKind,
  canContinue: () => Promise<boolean>,
): Promise<number> {
  const {catalog, transport} = session;
  const paths = await listRemotePaths(catalog, kind);
  let completedCount = 0;
  for (const path of paths) {
    if (!(await canContinue())) {
      break;
    }
    if (kind === 'originals' && (await isStorageLow(catalog))) {
      throw new StorageFullError(await catalog.files.getFreeBytes(), undefined);
    }
    session.onProgress({phase: kind, completedCount, totalCount: paths.length});
    try {
      // A screen may have requested the file meanwhile.
      if (!(await catalog.files.hasFile(path))) {
        await downloadFile(catalog, transport, path);
      }
      completedCount += 1;
    } catch (error) {
      // A file that the server lost or damaged does not block the others.
      if (
        !hasStatusCode(error, 404) &&
        !(error instanceof DigestMismatchError)
      ) {
        throw error;
      }
    }
  }
  return paths.length - completedCount;
}
