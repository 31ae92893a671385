import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/core';

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    executeScript: sql => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
