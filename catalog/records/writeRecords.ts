import type {SqlValue} from '../../services/SqlConnection';
import {encodeRow, replaceRow} from '../database/columns';
import type {SqlExecutor} from '../database/openDatabase';
import type {Transaction} from '../database/runTransaction';
import {selectData, type StoredRecord, type SyncMetadata} from './readRecords';
import {
  getFilePaths,
  RECORD_DEFINITIONS,
  type RecordData,
  type RecordType,
} from './recordTypes';

/** Returns `now`, or 1 ms after `previousTime` if the clock is not past it. */
export function getTimeAfter(previousTime: string, now: string): string {
  const timeMs = Math.max(Date.parse(now), Date.parse(previousTime) + 1);
  return new Date(timeMs).toISOString();
}

export function getUnsentState(baseRevision: number): 'local' | 'pending' {
  return baseRevision === 0 ? 'local' : 'pending';
}

/** Stores `record` exactly as given, sync metadata included. */
export function putRecord<Type extends RecordType>(
  executor: SqlExecutor,
  record: StoredRecord<Type>,
): Promise<void> {
  const {type, id, updatedAt, syncState, baseRevision, data} = record;
  const {table, columns, deriveColumns} = RECORD_DEFINITIONS[type];
  return replaceRow(executor, table, {
    ...(data && encodeRow<RecordData[Type]>(columns, data)),
    ...(data && deriveColumns?.(data)),
    id,
    updatedAt,
    syncState,
    baseRevision,
    writeReason: record.writeReason ?? null,
    purged: data ? 0 : 1,
  });
}

async function writeLocalChange<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  id: string,
  data: RecordData[Type] | null,
  writeReason?: SyncMetadata['writeReason'],
): Promise<void> {
  const {now} = transaction;
  const [previous] = await transaction.selectRows<
    Pick<SyncMetadata, 'updatedAt' | 'baseRevision'> | undefined
  >(
    `SELECT updatedAt, baseRevision FROM ${RECORD_DEFINITIONS[type].table} WHERE id = ?`,
    [id],
  );
  const baseRevision = previous?.baseRevision ?? 0;
  await putRecord(transaction, {
    type,
    id,
    data,
    baseRevision,
    writeReason,
    updatedAt: previous ? getTimeAfter(previous.updatedAt, now) : now,
    syncState: getUnsentState(baseRevision),
  });
}

/** Creates or replaces a record as a local edit, which sync has yet to send. */
export function saveRecord<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  data: RecordData[Type],
): Promise<void> {
  return writeLocalChange(transaction, type, data.id, data);
}

/**
 * Replaces the matching records with tombstones, as a local edit.
 * Returns their file paths, to pass to `deleteUnreferencedFiles` after the commit.
 */
export async function purgeRecords(
  transaction: Transaction,
  type: RecordType,
  condition: string,
  parameters: SqlValue[],
  writeReason?: SyncMetadata['writeReason'],
): Promise<string[]> {
  const matches = await selectData(transaction, type, condition, parameters);
  for (const {id} of matches) {
    await writeLocalChange(transaction, type, id, null, writeReason);
  }
  return matches.flatMap(data => getFilePaths(type, data));
}
