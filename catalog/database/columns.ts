import type {SqlValue} from '../../services/SqlConnection';
import type {SqlExecutor} from './openDatabase';

export type SqlRow = Record<string, SqlValue>;

type ColumnEncoding = 'scalar' | 'boolean' | 'json';

/** One column per property of `Data`, under the property's name. */
export type Columns<Data> = Record<keyof Data, ColumnEncoding>;

/** Follows `IN`, and takes a list of any length as one JSON parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  if (value === null || encoding === 'scalar') {
    return value as SqlValue;
  }
  return encoding === 'json' ? JSON.stringify(value) : Number(value);
}

function decodeValue(value: SqlValue, encoding: ColumnEncoding): unknown {
  if (value === null || encoding === 'scalar') {
    return value;
  }
  return encoding === 'json' ? JSON.parse(String(value)) : value === 1;
}

export function encodeRow<Data>(columns: Columns<Data>, data: Data): SqlRow {
  const row: SqlRow = {};
  for (const name in columns) {
    row[name] = encodeValue(data[name], columns[name]);
  }
  return row;
}

export function decodeRow<Data>(columns: Columns<Data>, row: SqlRow): Data {
  const data: Record<string, unknown> = {};
  for (const name in columns) {
    data[name] = decodeValue(row[name], columns[name]);
  }
  return data as Data;
}

/** Inserts `row`, replacing any row with the same primary key. */
export function replaceRow(
  executor: SqlExecutor,
  table: string,
  row: SqlRow,
): Promise<void> {
  const names = Object.keys(row).map(name => `"${name}"`);
  const placeholders = names.map(() => '?');
  return executor.runStatement(
    `INSERT OR REPLACE INTO ${table} (${names.join()}) VALUES (${placeholders.join()})`,
    Object.values(row),
  );
}
