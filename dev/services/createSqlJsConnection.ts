import type {Database} from 'sql.js';
import type {SqlConnection, SqlValue} from '../../services/SqlConnection';

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
