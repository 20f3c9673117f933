import {get, set} from 'idb-keyval';
import initializeSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqlConnection} from '../../../services/SqlConnection';
import type {ObservableValue} from '../../ObservableValue';
import {createSqlJsConnection} from '../../services/createSqlJsConnection';

/** The last two show a screen's loading and error states. */
export type ReadBehavior = 'normal' | 'stalled' | 'failing';

const STALL_POLL_INTERVAL_MS = 100;
const DATABASE_KEY = 'recto-database';

/** Opens SQLite in memory, and saves it to IndexedDB after each transaction so that it survives a reload. */
export async function openIndexedDbConnection(
  readBehavior: ObservableValue<ReadBehavior>,
): Promise<SqlConnection> {
  const {Database} = await initializeSqlJs({locateFile: () => sqliteWasmUrl});
  const database = new Database(await get<Uint8Array>(DATABASE_KEY));
  const connection = createSqlJsConnection(database);
  let isInTransaction = false;

  async function saveAfterStatement(sql: string): Promise<void> {
    if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) {
      isInTransaction = sql.startsWith('BEGIN');
    }
    // Exporting reopens the database, which would end a transaction.
    if (!isInTransaction) {
      await set(DATABASE_KEY, database.export());
    }
  }

  return {
    async selectRows(sql, parameters) {
      while (readBehavior.getValue() === 'stalled') {
        await new Promise(resolve =>
          setTimeout(resolve, STALL_POLL_INTERVAL_MS),
        );
      }
      if (readBehavior.getValue() === 'failing') {
        throw new Error('The "Database reads" control is set to "failing"');
      }
      return connection.selectRows(sql, parameters);
    },
    async executeScript(sql) {
      await connection.executeScript(sql);
      await saveAfterStatement(sql);
    },
    async runStatement(sql, parameters) {
      await connection.runStatement(sql, parameters);
      await saveAfterStatement(sql);
    },
  };
}
