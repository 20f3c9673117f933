import type {Catalog} from '../../catalog/Catalog';
import {renameDuplicateCollections} from '../../catalog/collections/renameDuplicateCollections';
import {runTransaction} from '../../catalog/database/runTransaction';
import {runInTemporaryDirectory} from '../../catalog/files/commitFiles';
import {listRemotePaths} from '../../catalog/files/listRemotePaths';
import {RAW_PATH_PATTERN} from '../../catalog/files/paths';
import {getFilePaths, type RecordType} from '../../catalog/records/recordTypes';
import {
  getUnsentState,
  putRecord,
  saveRecord,
} from '../../catalog/records/writeRecords';
import type {Archiver} from '../../services/Archiver';
import type {FileStorage} from '../../services/FileStorage';
import type {TaskControl} from '../../services/task';
import {planRestore, type RecordChange} from './planRestore';
import {unpackArchive, type UnpackedArchive} from './unpackArchive';

export interface RestoreSummary {
  exportedAt: string;
  hasChanges: boolean;
  counts: {
    newWorks: number;
    updatedWorks: number;
    unchangedWorks: number;
    photos: number;
    collections: number;
    certificates: number;
    presets: number;
  };
}

export interface RestoreRequest extends TaskControl {
  archiveUri: string;
  /** Shows what would change. The library is changed only if this resolves with true. */
  confirmRestore(summary: RestoreSummary): Promise<boolean>;
}

/** Returns the archived originals that the library refers to but lacks, as after an unfinished restore from the cloud. */
async function listMissingOriginals(
  catalog: Catalog,
  {unpackedPaths}: UnpackedArchive,
): Promise<string[]> {
  const remotePaths = await listRemotePaths(catalog, 'originals');
  return remotePaths.filter(path => unpackedPaths.has(path));
}

function summarizeChanges(
  {manifest}: UnpackedArchive,
  changes: RecordChange[],
  missingPaths: string[],
): RestoreSummary {
  const missingPhotoCount = missingPaths.filter(path =>
    RAW_PATH_PATTERN.test(path),
  ).length;
  const countChanges = (type: RecordType): number =>
    changes.filter(change => change.type === type).length;
  const updatedWorks = changes.filter(
    ({type, action}) => type === 'work' && action === 'update',
  ).length;
  return {
    exportedAt: manifest.exportedAt,
    hasChanges: changes.length + missingPaths.length > 0,
    counts: {
      newWorks: countChanges('work') - updatedWorks,
      updatedWorks,
      unchangedWorks:
        manifest.records.filter(({type}) => type === 'work').length -
        countChanges('work'),
      photos: countChanges('stage') + missingPhotoCount,
      collections: countChanges('collection'),
      certificates:
        countChanges('certificate') + missingPaths.length - missingPhotoCount,
      presets: countChanges('preset'),
    },
  };
}

async function storeFiles(
  files: FileStorage,
  {unpackedPaths}: UnpackedArchive,
  requiredPaths: Set<string>,
): Promise<void> {
  const movedPaths = new Map<string, string>();
  for (const [path, unpackedPath] of unpackedPaths) {
    if (!requiredPaths.has(path) || (await files.hasFile(path))) {
      continue;
    }
    // Two paths with the same content share one unpacked file.
    const earlierPath = movedPaths.get(unpackedPath);
    if (earlierPath) {
      await files.copyFile(earlierPath, unpackedPath);
    }
    await files.moveFile(unpackedPath, path);
    movedPaths.set(unpackedPath, path);
  }
}

function applyArchive(
  catalog: Catalog,
  archive: UnpackedArchive,
  missingPaths: string[],
): Promise<void> {
  return runTransaction(catalog, async transaction => {
    // Sync may have changed the library while the user read the summary.
    const changes = await planRestore(transaction, archive.manifest.records);
    for (const {action, type, data, updatedAt, baseRevision} of changes) {
      if (action === 'revive') {
        // As a new edit, it also wins over the tombstone on the sync server.
        await saveRecord(transaction, type, data);
      } else {
        await putRecord(transaction, {
          type,
          id: data.id,
          data,
          updatedAt,
          baseRevision,
          syncState: getUnsentState(baseRevision),
        });
      }
    }
    await renameDuplicateCollections(transaction);
    const changedPaths = changes.flatMap(({type, data}) =>
      getFilePaths(type, data),
    );
    await storeFiles(
      catalog.files,
      archive,
      new Set([...changedPaths, ...missingPaths]),
    );
  });
}

/** Verifies a library ZIP, asks for confirmation, and merges it in one transaction. Resolves with whether it was merged. */
export function restoreLibrary(
  catalog: Catalog,
  archiver: Archiver,
  {archiveUri, confirmRestore, ...control}: RestoreRequest,
): Promise<boolean> {
  return runInTemporaryDirectory(catalog, async directory => {
    const archive = await unpackArchive(
      catalog,
      archiver,
      archiveUri,
      directory,
      control,
    );
    const changes = await planRestore(
      catalog.database,
      archive.manifest.records,
    );
    const missingPaths = await listMissingOriginals(catalog, archive);
    const isConfirmed = await confirmRestore(
      summarizeChanges(archive, changes, missingPaths),
    );
    if (isConfirmed) {
      await applyArchive(catalog, archive, missingPaths);
    }
    return isConfirmed;
  });
}
