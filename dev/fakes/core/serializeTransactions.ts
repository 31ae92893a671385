import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/services/core';

/**
 * Makes `BEGIN` wait for an open transaction. After a simulated restart, the previous app instance
 * can still be finishing one on the same `connection`.
 */
export function serializeTransactions(connection: SqlConnection): SqlConnection {
  const mutex = new Mutex();
  return {
    ...connection,
    executeScript: async sql => {
      if (sql.startsWith('BEGIN')) {
        await mutex.acquire();
      }
      await connection.executeScript(sql);
      if (/\b(COMMIT|ROLLBACK)\b/.test(sql)) {
        mutex.release();
      }
    },
  };
}
