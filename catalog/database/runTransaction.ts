import type {Catalog} from '../Catalog';
import {detectFullStorage} from '../files/detectFullStorage';
import type {SqlExecutor} from './openDatabase';

export interface Transaction extends SqlExecutor {
  /** The ISO 8601 time at which the transaction began. */
  now: string;
}

/** Runs a local edit atomically. Rejects with `StorageFullError` on a full disk. */
export function runTransaction<Result>(
  {database, files, clock}: Catalog,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return detectFullStorage(files, 0, () =>
    database.runTransaction(executor =>
      operation({
        now: new Date(clock.getTimeMs()).toISOString(),
        runStatement: (sql, parameters) =>
          executor.runStatement(sql, parameters),
        selectRows: (sql, parameters) => executor.selectRows(sql, parameters),
      }),
    ),
  );
}
