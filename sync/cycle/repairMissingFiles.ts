import {ensureThumbnail} from '../../catalog/images/ensureFiles';
import {getData} from '../../catalog/records/readRecords';
import {purgeRecords} from '../../catalog/records/writeRecords';
import type {RecordKey} from '../protocol/types';
import {commitChanges} from './commitChanges';
import type {SyncSession} from './SyncSession';

/** Renders a version's lost thumbnail from its raw file. Returns false on failure, and a later cycle tries again. */
export async function repairThumbnail(
  {catalog}: SyncSession,
  {id}: RecordKey,
): Promise<boolean> {
  try {
    await ensureThumbnail(
      catalog,
      await getData(catalog.database, 'imageVersion', id),
    );
    return true;
  } catch {
    return false;
  }
}

/**
 * Abandons the attempt to bring back a purged work's child whose file no longer exists anywhere.
 * Returns false for any other record.
 */
export async function acceptPurge(
  session: SyncSession,
  {type, id}: RecordKey,
): Promise<boolean> {
  let paths: string[] = [];
  if (type !== 'conflict') {
    await commitChanges(session, async (transaction, releasedPaths) => {
      paths = await purgeRecords(
        transaction,
        type,
        "id = ? AND writeReason = 'resend' AND baseRevision > 0",
        [id],
        'workPurge',
      );
      releasedPaths.push(...paths);
    });
  }
  return paths.length > 0;
}
