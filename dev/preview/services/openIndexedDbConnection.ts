import {get, set} from 'idb-keyval';
import initializeSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqlConnection} from '../../../services/SqlConnection';
import {createSqlJsConnection} from '../../services/createSqlJsConnection';

const DATABASE_KEY = 'recto-database';

/** Opens SQLite in memory, and saves it to IndexedDB after each transaction so that it survives a reload. */
export async function openIndexedDbConnection(): Promise<SqlConnection> {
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
    selectRows: connection.selectRows,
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
