import {createTestConnection} from '../../test/createTestConnection';
import {NewerSchemaError} from '../errors';
import {CREATE_CATALOG_TABLES} from './migrations/001-createCatalogTables';
import {openDatabase} from './openDatabase';

let connection;

beforeEach(async () => {
  connection = await createTestConnection();
});

function insertCollection(executor, id: string) {
  return executor.runStatement(
    "INSERT INTO collections (id, updatedAt, purged, syncState, baseRevision) VALUES (?, '', 0, 'local', 0)",
    [id],
  );
}

async function listTableNames() {
  const rows = await connection.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  return rows.map(row => row.name);
}

it('upgrades an older schema and keeps its rows', async () => {
  await connection.executeScript(
    `${CREATE_CATALOG_TABLES} PRAGMA user_version = 1`,
  );
  await insertCollection(connection, 'kept');

  const database = await openDatabase(connection);

  expect(await listTableNames()).toContain('presets');
  expect(await database.selectRows('SELECT id FROM collections')).toEqual([
    {id: 'kept'},
  ]);
});

it('rolls back a migration that fails partway', async () => {
  await connection.executeScript('CREATE TABLE entitlement (id)');

  await expect(openDatabase(connection)).rejects.toThrow();

  expect(await listTableNames()).not.toContain('presets');
  expect(await connection.selectRows('PRAGMA user_version')).toEqual([
    {user_version: 1},
  ]);
});

it('leaves a newer schema untouched', async () => {
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow(NewerSchemaError);

  expect(await listTableNames()).toEqual([]);
});

it('keeps a concurrent statement out of a transaction that rolls back', async () => {
  const database = await openDatabase(connection);

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await insertCollection(transaction, 'rolled back');
      throw new Error('Injected failure');
    }),
    insertCollection(database, 'kept'),
  ]);

  expect(await database.selectRows('SELECT id FROM collections')).toEqual([
    {id: 'kept'},
  ]);
});

it('reports the original error when SQLite has already rolled back', async () => {
  const database = await openDatabase(connection);
  const error = new Error('Injected I/O error');

  const result = database.runTransaction(async transaction => {
    await transaction.runStatement('ROLLBACK');
    throw error;
  });

  await expect(result).rejects.toBe(error);
});

it('notifies a listener of commits until it is removed', async () => {
  const database = await openDatabase(connection);
  const listener = jest.fn();
  const removeListener = database.addCommitListener(listener);

  await database.runTransaction(transaction =>
    insertCollection(transaction, 'first'),
  );
  removeListener();
  await database.runTransaction(transaction =>
    insertCollection(transaction, 'second'),
  );

  expect(listener).toHaveBeenCalledTimes(1);
});
