import {replaceRow} from '../../catalog/database/columns';
import type {SqlExecutor} from '../../catalog/database/openDatabase';
import {formatRecordKey} from '../protocol/records';
import type {PulledRecord} from '../protocol/types';

/** Keeps a record that this version of the app cannot read, for a later version to apply. */
export function putInvalidRecord(
  executor: SqlExecutor,
  record: PulledRecord,
): Promise<void> {
  return replaceRow(executor, 'sync_invalid_records', {
    recordKey: formatRecordKey(record),
    record: JSON.stringify(record),
  });
}

export function deleteInvalidRecord(
  executor: SqlExecutor,
  record: PulledRecord,
): Promise<void> {
  return executor.runStatement(
    'DELETE FROM sync_invalid_records WHERE recordKey = ?',
    [formatRecordKey(record)],
  );
}

export async function listInvalidRecords(
  executor: SqlExecutor,
): Promise<PulledRecord[]> {
  const rows = await executor.selectRows<{record: string}>(
    'SELECT record FROM sync_invalid_records',
  );
  return rows.map(row => JSON.parse(row.record));
}

export async function countInvalidRecords(
  executor: SqlExecutor,
): Promise<number> {
  const [{recordCount}] = await executor.selectRows<{recordCount: number}>(
    'SELECT count(*) AS recordCount FROM sync_invalid_records',
  );
  return recordCount;
}
