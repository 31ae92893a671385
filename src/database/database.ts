import { Mutex } from 'async-mutex';

import type { SqlConnection } from '@/services/core';

import { applyRecordDefinitions } from './applyRecordDefinitions';
import { applyMigrations } from './migrations';

type Operation<TResult> = (connection: SqlConnection) => Promise<TResult>;

/**
 * Serializes all access to one connection. Otherwise an unrelated statement could join an open
 * transaction and be discarded by its rollback. Operations must not nest: the mutex is not reentrant.
 */
export interface Database {
  runExclusive<TResult>(operation: Operation<TResult>): Promise<TResult>;
  runTransaction<TResult>(operation: Operation<TResult>): Promise<TResult>;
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
  const database: Database = {
    runExclusive: operation => mutex.runExclusive(() => operation(connection)),
    runTransaction: operation => mutex.runExclusive(() => runInTransaction(connection, operation)),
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
