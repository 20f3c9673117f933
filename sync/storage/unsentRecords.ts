import type {SqlExecutor} from '../../catalog/database/openDatabase';
import {selectRecords} from '../../catalog/records/readRecords';
import {RECORD_DEFINITIONS} from '../../catalog/records/recordTypes';
import {CHILD_TYPES} from '../../catalog/trash/purge';
import type {SqlValue} from '../../services/SqlConnection';
import {MAX_PUSH_RECORD_COUNT} from '../protocol/limits';
import {
  type PushedRecord,
  RECORD_TYPES,
  type RecordType,
} from '../protocol/types';
import {getUploadPaths, toPushedRecord} from '../recordConversion';
import {updateCheckpoint} from './checkpoint';
import {CONFLICTS_TABLE, selectConflictRecords} from './conflictRecords';

export interface OutgoingRecord {
  record: PushedRecord;
  uploadPaths: string[];
}

function getTable(type: RecordType): string {
  return type === 'conflict' ? CONFLICTS_TABLE : RECORD_DEFINITIONS[type].table;
}

/** A purged work's children wait for the answer to its tombstone, so that a deleted photo is never uploaded. */
function getUnsentCondition(type: RecordType): string {
  const condition = "syncState != 'synced'";
  return CHILD_TYPES.some(childType => childType === type)
    ? `${condition} AND NOT EXISTS (SELECT 1 FROM works WHERE works.id = workId AND works.purged = 1)`
    : condition;
}

async function selectOutgoingRecords(
  executor: SqlExecutor,
  type: RecordType,
  condition: string,
  parameters: SqlValue[],
): Promise<OutgoingRecord[]> {
  if (type === 'conflict') {
    const records = await selectConflictRecords(
      executor,
      condition,
      parameters,
    );
    return records.map(record => ({record, uploadPaths: []}));
  }
  const records = await selectRecords(executor, type, condition, parameters);
  return records.map(record => ({
    record: toPushedRecord(record),
    uploadPaths: getUploadPaths(record),
  }));
}

/** Returns the next page of unsent records, in order of ID. */
export function listUnsentRecords(
  executor: SqlExecutor,
  type: RecordType,
  afterId: string,
): Promise<OutgoingRecord[]> {
  return selectOutgoingRecords(
    executor,
    type,
    `${getUnsentCondition(type)} AND id > ? ORDER BY id LIMIT ${MAX_PUSH_RECORD_COUNT}`,
    [afterId],
  );
}

export async function countUnsentRecords(
  executor: SqlExecutor,
): Promise<number> {
  const counts = RECORD_TYPES.map(
    type =>
      `(SELECT count(*) FROM ${getTable(type)} WHERE ${getUnsentCondition(type)})`,
  );
  const [{recordCount}] = await executor.selectRows<{recordCount: number}>(
    `SELECT ${counts.join(' + ')} AS recordCount`,
  );
  return recordCount;
}

export async function isEditedSincePush(
  executor: SqlExecutor,
  pushed: PushedRecord,
): Promise<boolean> {
  const [{record}] = await selectOutgoingRecords(
    executor,
    pushed.type,
    'id = ?',
    [pushed.id],
  );
  // Purging a work keeps its `updatedAt`.
  return (
    record.updatedAt !== pushed.updatedAt || record.purged !== pushed.purged
  );
}

/** A row that was edited during the push stays pending, on top of `revision`. */
export async function markApplied(
  executor: SqlExecutor,
  pushed: PushedRecord,
  revision: number,
): Promise<void> {
  const isEdited = await isEditedSincePush(executor, pushed);
  await executor.runStatement(
    `UPDATE ${getTable(pushed.type)} SET baseRevision = ?, syncState = ? WHERE id = ?`,
    [revision, isEdited ? 'pending' : 'synced', pushed.id],
  );
}

/** Forgets what the server was known to store, and deletes no record. */
export async function markAllUnsent(transaction: SqlExecutor): Promise<void> {
  for (const type of RECORD_TYPES) {
    // Conflict copies are never pushed.
    const condition =
      type === 'imageVersion' ? 'conflictingWork IS NULL' : 'TRUE';
    if (type !== 'conflict') {
      await transaction.runStatement(
        `UPDATE ${getTable(type)} SET writeReason = 'resend' WHERE syncState = 'synced' AND purged = 0 AND ${condition}`,
      );
    }
    await transaction.runStatement(
      `UPDATE ${getTable(type)} SET syncState = 'pending', baseRevision = 0 WHERE ${condition}`,
    );
  }
  await transaction.runStatement('DELETE FROM sync_invalid_records');
  await updateCheckpoint(transaction, {cursor: 0, commitId: null});
}
