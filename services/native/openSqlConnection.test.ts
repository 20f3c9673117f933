import {openDatabaseAsync} from 'expo-sqlite';
import {openSqlConnection} from './openSqlConnection';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));

let database;

beforeEach(() => {
  database = {
    execAsync: jest.fn(),
    runAsync: jest.fn().mockResolvedValue({lastInsertRowId: 1, changes: 1}),
    getAllAsync: jest.fn().mockResolvedValue([{title: 'Marsh'}]),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
});

it('enables write-ahead logging', async () => {
  await openSqlConnection();

  expect(database.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

it('binds the parameters of a statement', async () => {
  const connection = await openSqlConnection();

  await connection.runStatement('UPDATE works SET year = ?', [null]);

  expect(database.runAsync).toHaveBeenCalledWith('UPDATE works SET year = ?', [
    null,
  ]);
});

it('returns the rows of a query', async () => {
  const connection = await openSqlConnection();

  const rows = await connection.selectRows('SELECT title FROM works');

  expect(rows).toEqual([{title: 'Marsh'}]);
});

it('closes a file that is not a database', async () => {
  const error = Object.assign(new Error('file is not a database'), {
    code: 'ERR_INTERNAL_SQLITE_ERROR',
  });
  database.execAsync.mockRejectedValue(error);

  await expect(openSqlConnection()).rejects.toBe(error);
  expect(database.closeAsync).toHaveBeenCalled();
});
