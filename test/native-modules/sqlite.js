/** The part of expo-sqlite's native module that `openSqlConnection` reaches, on sql.js. */
import initializeSqlJs from 'sql.js';
import {expoModules} from './expoRuntime';

const sqlJsPromise = initializeSqlJs();

class NativeDatabase {
  async initAsync() {
    const {Database} = await sqlJsPromise;
    this.database = new Database();
  }

  async execAsync(sql) {
    this.database.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.database.prepare(sql);
  }
}

class NativeStatement {
  async runAsync(_nativeDatabase, parametersByIndex) {
    this.statement.bind(Object.values(parametersByIndex));
    return {firstRowValues: this.statement.step() ? this.statement.get() : []};
  }

  async getAllAsync() {
    const remainingRows = [];
    while (this.statement.step()) {
      remainingRows.push(this.statement.get());
    }
    return remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

expoModules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
