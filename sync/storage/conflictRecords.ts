import {replaceRow} from '../../catalog/database/columns';
import type {SqlExecutor} from '../../catalog/database/openDatabase';
import type {Transaction} from '../../catalog/database/runTransaction';
import {getTimeAfter} from '../../catalog/records/writeRecords';
import type {SqlValue} from '../../services/SqlConnection';
import {toSyncRecord} from '../protocol/records';
import type {PushedRecord} from '../protocol/types';

export const CONFLICTS_TABLE = 'sync_conflicts';

export async function selectConflictRecords(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<PushedRecord[]> {
  const rows = await executor.selectRows<{
    record: string;
    baseRevision: number;
  }>(
    `SELECT record, baseRevision FROM ${CONFLICTS_TABLE} WHERE ${condition}`,
    parameters,
  );
  return rows.map(({record, baseRevision}) => ({
    ...JSON.parse(record),
    baseRevision,
  }));
}

/** A tombstone also removes the conflict copy, which has the record's ID. */
export async function putConflictRecord(
  executor: SqlExecutor,
  record: PushedRecord,
  syncState: 'pending' | 'synced',
): Promise<void> {
  const {id, baseRevision, purged} = record;
  await replaceRow(executor, CONFLICTS_TABLE, {
    id,
    syncState,
    baseRevision,
    purged: Number(purged),
    record: JSON.stringify(toSyncRecord(record)),
  });
  if (purged) {
    await executor.runStatement(
      'DELETE FROM image_versions WHERE id = ? AND conflictingWork IS NOT NULL',
      [id],
    );
  }
}

/** Replaces a conflict record with a tombstone, as a local edit. */
export async function purgeConflictRecord(
  transaction: Transaction,
  conflictId: string,
): Promise<void> {
  const [record] = await selectConflictRecords(
    transaction,
    'id = ? AND purged = 0',
    [conflictId],
  );
  if (record) {
    const updatedAt = getTimeAfter(record.updatedAt, transaction.now);
    await putConflictRecord(
      transaction,
      {...record, updatedAt, purged: true, fileHashes: [], data: null},
      'pending',
    );
  }
}

/** Returns the unresolved conflicts that Work Detail does not show. */
export function selectConflictsWithoutCopy(
  executor: SqlExecutor,
): Promise<PushedRecord[]> {
  return selectConflictRecords(
    executor,
    'purged = 0 AND id NOT IN (SELECT id FROM image_versions)',
  );
}
