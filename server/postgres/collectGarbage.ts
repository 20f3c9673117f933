import {sql} from 'kysely';
import {type Database, runWithLibraryLock} from './database';
import type {FileVolume} from './FileVolume';

const DAY_MS = 24 * 60 * 60 * 1000;
const FILE_RETENTION_MS = 30 * DAY_MS;
const INCOMPLETE_UPLOAD_RETENTION_MS = DAY_MS;

/**
 * Deletes expired files and abandoned uploads. It visits only the libraries that the
 * database lists, so a wrong `DATABASE_URL` cannot empty the volume.
 */
export async function collectGarbage(
  database: Database,
  volume: FileVolume,
  now: Date,
): Promise<void> {
  const cutoff = new Date(now.getTime() - FILE_RETENTION_MS);
  const libraries = await database
    .selectFrom('libraries')
    .select('id')
    .execute();
  for (const {id} of libraries) {
    // Two transactions, so that a crash leaves a file without a row and never the reverse.
    await deleteExpiredRows(database, id, cutoff);
    await deleteUnlistedFiles(database, volume, id, cutoff);
  }
  await volume.deleteUploads(
    new Date(now.getTime() - INCOMPLETE_UPLOAD_RETENTION_MS),
  );
}

function deleteExpiredRows(
  database: Database,
  libraryId: string,
  cutoff: Date,
): Promise<void> {
  return runWithLibraryLock(
    database,
    libraryId,
    async (transaction, library) => {
      const referencedHashes = transaction
        .selectFrom('records')
        .select(sql<string>`unnest(file_hashes)`.as('sha256'))
        .where('library_id', '=', libraryId);
      const expiredHashes = transaction
        .selectFrom('files')
        .select('sha256')
        .where('library_id', '=', libraryId)
        .where('released_at', '<', cutoff)
        .except(referencedHashes);
      const deletedRows = await transaction
        .deleteFrom('files')
        .where('library_id', '=', libraryId)
        .where('sha256', 'in', expiredHashes)
        .returning('size_bytes')
        .execute();
      const freedBytes = deletedRows.reduce(
        (sum, row) => sum + row.size_bytes,
        0,
      );
      await transaction
        .updateTable('libraries')
        .set({used_bytes: library.used_bytes - freedBytes})
        .where('id', '=', libraryId)
        .execute();
    },
  );
}

async function deleteUnlistedFiles(
  database: Database,
  volume: FileVolume,
  libraryId: string,
  cutoff: Date,
): Promise<void> {
  const candidateHashes = await volume.listHashes(libraryId, cutoff);
  await runWithLibraryLock(database, libraryId, async transaction => {
    const rows = await transaction
      .selectFrom('files')
      .select('sha256')
      .where('library_id', '=', libraryId)
      .execute();
    const listedHashes = new Set(rows.map(row => row.sha256));
    for (const sha256 of candidateHashes) {
      if (!listedHashes.has(sha256)) {
        await volume.deleteFile(libraryId, sha256);
      }
    }
  });
}
