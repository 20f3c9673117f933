import {openDatabaseAsync} from 'expo-sqlite';
import type {SqlConnection} from '../SqlConnection';

const DATABASE_NAME = 'catalog.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    await database.execAsync('PRAGMA journal_mode = WAL');
  } catch (error) {
    // expo-sqlite caches an open connection, so a retry would get the failed one.
    await database.closeAsync();
    throw error;
  }

  return {
    executeScript: sql => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
