import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/services/core';

import { applyRecordDefinitions } from './applyRecordDefinitions';
import { applyMigrations } from './migrations';

type Operation<TResult> = (connection: SqlConnection) => Promise<TResult>;

/** Runs the waiting queries of every child other than those that the transaction has changed. */
export type RunWaitingQueries = (changedChildIds: string[]) => Promise<void>;

interface WaitingQuery {
  childId: string;
  runQuery: () => Promise<void>;
}

/**
 * Serializes all access to one connection. Otherwise an unrelated statement could join an open
 * transaction and be discarded by its rollback. Operations must not nest: the mutex is not reentrant.
 */
export interface Database {
  runExclusive<TResult>(operation: Operation<TResult>): Promise<TResult>;
  /** Like `runExclusive`, for a read that may also run inside another child's long transaction. */
  runChildQuery<TResult>(childId: string, operation: Operation<TResult>): Promise<TResult>;
  runTransaction<TResult>(
    operation: (connection: SqlConnection, runWaitingQueries: RunWaitingQueries) => Promise<TResult>
  ): Promise<TResult>;
  /** True while a transaction is open or queued. */
  hasPendingTransaction(): boolean;
  close(): Promise<void>;
}

async function runInTransaction<TResult>(
  connection: SqlConnection,
  operation: Operation<TResult>
): Promise<TResult> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK would mask `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Closes `connection` if it rejects. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex();
  const waitingQueries = new Set<WaitingQuery>();
  let pendingTransactionCount = 0;

  async function runQueryOnce(query: WaitingQuery): Promise<void> {
    if (waitingQueries.delete(query)) {
      await query.runQuery();
    }
  }

  function createQueryRunner(): RunWaitingQueries {
    // A rollback would leave a screen of one of these children without records that still exist.
    const excludedIds = new Set<string>();
    return async changedChildIds => {
      changedChildIds.forEach(childId => excludedIds.add(childId));
      for (const query of [...waitingQueries].filter(({ childId }) => !excludedIds.has(childId))) {
        await runQueryOnce(query);
      }
    };
  }

  const database: Database = {
    runExclusive: operation => mutex.runExclusive(() => operation(connection)),
    runChildQuery: (childId, operation) =>
      new Promise((resolve, reject) => {
        const query = { childId, runQuery: () => operation(connection).then(resolve, reject) };
        waitingQueries.add(query);
        database.runExclusive(() => runQueryOnce(query)).catch(reject);
      }),
    runTransaction: operation => {
      pendingTransactionCount += 1;
      return mutex.runExclusive(async () => {
        try {
          return await runInTransaction(connection, () =>
            operation(connection, createQueryRunner())
          );
        } finally {
          pendingTransactionCount -= 1;
        }
      });
    },
    hasPendingTransaction: () => pendingTransactionCount > 0,
    close: () => mutex.runExclusive(() => connection.close()),
  };
  try {
    // Overwrites freed pages, so that a deleted child's payloads do not remain in the file.
    await connection.executeScript('PRAGMA secure_delete = ON');
    await database.runTransaction(async () => {
      await applyMigrations(connection);
      await applyRecordDefinitions(connection);
    });
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}
