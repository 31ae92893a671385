import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/core';

export async function openSqliteConnection(databaseName: string): Promise<SqlConnection> {
  // A cached connection is shared with earlier handles and could carry their open transaction.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  return {
    executeScript: sql => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
