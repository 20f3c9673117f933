import type {SqlValue} from '../../services/SqlConnection';
import {decodeRow, type SqlRow} from '../database/columns';
import type {SqlExecutor} from '../database/openDatabase';
import {RecordNotFoundError} from '../errors';
import type {SyncState} from '../types';
import {
  RECORD_DEFINITIONS,
  type RecordData,
  type RecordType,
} from './recordTypes';

export interface SyncMetadata {
  id: string;
  updatedAt: string;
  /** `conflict` is never stored. It is derived when a work is read, so an edit cannot clear it. */
  syncState: Exclude<SyncState, 'conflict'>;
  /** The server revision that the content started from, or 0. */
  baseRevision: number;
  /** Absent for a user's edit. `workPurge` marks a tombstone that followed its work's, and `resend` content that the server needs again. */
  writeReason?: 'workPurge' | 'resend';
}

export interface StoredRecord<
  Type extends RecordType = RecordType,
> extends SyncMetadata {
  type: Type;
  /** Null for a tombstone. */
  data: RecordData[Type] | null;
}

/** Includes tombstones. `condition` is the SQL after WHERE, and may end with ORDER BY and LIMIT. */
export async function selectRecords<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<StoredRecord<Type>[]> {
  const {table, columns} = RECORD_DEFINITIONS[type];
  const rows = await executor.selectRows<SqlRow & SyncMetadata>(
    `SELECT * FROM ${table} WHERE ${condition}`,
    parameters,
  );
  return rows.map(row => ({
    type,
    id: row.id,
    updatedAt: row.updatedAt,
    syncState: row.syncState,
    baseRevision: row.baseRevision,
    writeReason: row.writeReason ?? undefined,
    data: row.purged ? null : decodeRow<RecordData[Type]>(columns, row),
  }));
}

/** Returns the content of the matching records, without tombstones. */
export async function selectData<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  condition = 'TRUE',
  parameters: SqlValue[] = [],
): Promise<RecordData[Type][]> {
  const records = await selectRecords(executor, type, condition, parameters);
  return records.map(record => record.data).filter(data => data !== null);
}

/** Throws `RecordNotFoundError` for an unknown ID or a tombstone. */
export async function getData<Type extends RecordType>(
  executor: SqlExecutor,
  type: Type,
  id: string,
): Promise<RecordData[Type]> {
  const [data] = await selectData(executor, type, 'id = ?', [id]);
  if (!data) {
    throw new RecordNotFoundError(type, id);
  }
  return data;
}
