import initializeSqlJs from 'sql.js';
import {createSqlJsConnection} from '../dev/services/createSqlJsConnection';

const sqlJsPromise = initializeSqlJs();

/** Opens an empty in-memory SQLite database. */
export async function createTestConnection() {
  const {Database} = await sqlJsPromise;
  return createSqlJsConnection(new Database());
}
