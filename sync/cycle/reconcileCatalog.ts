import {renameDuplicateCollections} from '../../catalog/collections/renameDuplicateCollections';
import type {Transaction} from '../../catalog/database/runTransaction';
import {selectData} from '../../catalog/records/readRecords';
import {putRecord} from '../../catalog/records/writeRecords';
import {purgeChildrenOfPurgedWorks} from '../../catalog/trash/purge';
import type {WorkData} from '../../catalog/types';
import type {SyncRecord} from '../protocol/types';
import {parseLosingRecord} from '../recordConversion';
import {
  purgeConflictRecord,
  selectConflictsWithoutCopy,
} from '../storage/conflictRecords';
import {commitChanges} from './commitChanges';
import type {SyncSession} from './SyncSession';

/** Applies the rules that span several records. It needs a complete pull, since records arrive in any order. */
export function reconcileCatalog(session: SyncSession): Promise<void> {
  return commitChanges(session, async (transaction, releasedPaths) => {
    releasedPaths.push(
      ...(await purgeChildrenOfPurgedWorks(
        transaction,
        "syncState = 'synced'",
      )),
    );
    await renameDuplicateCollections(transaction);
    for (const conflict of await selectConflictsWithoutCopy(transaction)) {
      await reconcileConflict(transaction, conflict);
    }
  });
}

async function reconcileConflict(
  transaction: Transaction,
  conflict: SyncRecord,
): Promise<void> {
  const loser = parseLosingRecord(conflict);
  if (!loser) {
    return;
  }
  const isImmutable =
    loser.type === 'imageVersion' || loser.type === 'certificate';
  if (!loser.data || isImmutable) {
    // The losing side holds no edit that the user could miss.
    await purgeConflictRecord(transaction, conflict.id);
  } else if (loser.type === 'work') {
    await addConflictCopy(
      transaction,
      conflict.id,
      loser.updatedAt,
      loser.data,
    );
  }
}

/** A purged work, or one whose images have not arrived, gets no copy. Its conflict is listed under sync status. */
async function addConflictCopy(
  transaction: Transaction,
  id: string,
  updatedAt: string,
  conflictingWork: WorkData,
): Promise<void> {
  const [version] = await selectData(
    transaction,
    'imageVersion',
    'workId = ? AND conflictingWork IS NULL ORDER BY id = ? DESC, createdAt DESC LIMIT 1',
    [conflictingWork.id, conflictingWork.currentVersionId],
  );
  if (version) {
    await putRecord(transaction, {
      type: 'imageVersion',
      id,
      updatedAt,
      syncState: 'synced',
      baseRevision: 0,
      data: {
        ...version,
        id,
        stageId: null,
        conflictingWork,
        createdAt: updatedAt,
      },
    });
  }
}
