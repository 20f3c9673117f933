import type {SqlExecutor} from '../../catalog/database/openDatabase';
import {
  RECORD_DEFINITIONS,
  type RecordType,
} from '../../catalog/records/recordTypes';
import type {ArchivedRecord} from './manifest';

export interface RecordChange extends ArchivedRecord {
  /** `revive` brings back a work that was deleted for good, or one of its children. */
  action: 'add' | 'update' | 'revive';
  baseRevision: number;
}

interface LocalRow {
  updatedAt: string;
  baseRevision: number;
  purged: number;
}

type FindLocalRow = (type: RecordType, id: string) => LocalRow | undefined;

async function indexLocalRows(executor: SqlExecutor): Promise<FindLocalRow> {
  const rowsByKey = new Map<string, LocalRow>();
  for (const [type, {table}] of Object.entries(RECORD_DEFINITIONS)) {
    const rows = await executor.selectRows<LocalRow & {id: string}>(
      `SELECT id, updatedAt, baseRevision, purged FROM ${table}`,
    );
    rows.forEach(row => rowsByKey.set(`${type}/${row.id}`, row));
  }
  return (type, id) => rowsByKey.get(`${type}/${id}`);
}

function chooseAction(
  {type, updatedAt, data}: ArchivedRecord,
  findLocalRow: FindLocalRow,
): RecordChange['action'] | null {
  if (
    'collectionId' in data &&
    findLocalRow('collection', data.collectionId)?.purged
  ) {
    return null;
  }
  const localRow = findLocalRow(type, data.id);
  if (!localRow) {
    return 'add';
  }
  const workId = 'workId' in data ? data.workId : data.id;
  if (localRow.purged && findLocalRow('work', workId)?.purged) {
    return 'revive';
  }
  // Any other deletion competes by its time, like an edit.
  return updatedAt > localRow.updatedAt ? 'update' : null;
}

/** Returns the archived records that the library lacks, or has only in an older state. */
export async function planRestore(
  executor: SqlExecutor,
  records: ArchivedRecord[],
): Promise<RecordChange[]> {
  const findLocalRow = await indexLocalRows(executor);
  return records.flatMap(record => {
    const action = chooseAction(record, findLocalRow);
    const baseRevision =
      findLocalRow(record.type, record.data.id)?.baseRevision ?? 0;
    return action ? [{...record, action, baseRevision}] : [];
  });
}
