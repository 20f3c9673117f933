import {Mutex} from 'async-mutex';
import type {SqlConnection} from '../../services/SqlConnection';
import {NewerSchemaError} from '../errors';
import {CREATE_CATALOG_TABLES} from './migrations/001-createCatalogTables';
import {CREATE_STUDIO_TABLES} from './migrations/002-createStudioTables';
import {CREATE_SYNC_TABLES} from './migrations/003-createSyncTables';

/** The schema version is the number of migrations applied. Released entries never change. */
const MIGRATIONS = [
  CREATE_CATALOG_TABLES,
  CREATE_STUDIO_TABLES,
  CREATE_SYNC_TABLES,
];

export type SqlExecutor = Pick<SqlConnection, 'runStatement' | 'selectRows'>;

/** Runs one statement or transaction at a time on one connection. */
export interface Database extends SqlExecutor {
  /** `operation` must use `transaction`: a call on the database would wait for it forever. */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  /** Calls `listener` after each committed transaction. Returns a function that removes it. */
  addCommitListener(listener: () => void): () => void;
}

async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after a full disk or an I/O error, and then rejects ROLLBACK.
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
    throw error;
  }
}

async function migrateSchema(connection: SqlConnection): Promise<void> {
  const [{user_version: storedVersion}] = await connection.selectRows<{
    user_version: number;
  }>('PRAGMA user_version');
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(storedVersion, MIGRATIONS.length);
  }
  for (let index = storedVersion; index < MIGRATIONS.length; index++) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(MIGRATIONS[index]);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export async function openDatabase(
  connection: SqlConnection,
): Promise<Database> {
  await migrateSchema(connection);
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();

  return {
    runStatement(sql, parameters) {
      return mutex.runExclusive(() => connection.runStatement(sql, parameters));
    },
    selectRows(sql, parameters) {
      return mutex.runExclusive(() => connection.selectRows(sql, parameters));
    },
    async runTransaction(operation) {
      const result = await mutex.runExclusive(() =>
        runInTransaction(connection, operation),
      );
      commitListeners.forEach(listener => listener());
      return result;
    },
    addCommitListener(listener) {
      commitListeners.add(listener);
      return () => {
        commitListeners.delete(listener);
      };
    },
  };
}
