import initSqlJs from 'sql.js';

import type { SqlConnection } from '@/services/core';

const sqlJs = initSqlJs();

/** Opens a new in-memory SQLite database. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const database = new (await sqlJs).Database();
  return {
    executeScript: async sql => void database.exec(sql),
    runStatement: async (sql, parameters) => void database.run(sql, parameters),
    selectRows: async (sql, parameters) => {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, parameters);
      return values.map(
        row => Object.fromEntries(columns.map((column, index) => [column, row[index]])) as never
      );
    },
    close: async () => database.close(),
  };
}
