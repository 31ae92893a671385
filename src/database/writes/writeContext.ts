import { getNextUpdatedAt, type VersionStamp } from '@/domain/sync/versionOrder';
import type { CoreServices, SqlConnection } from '@/services/core';

import type { Database, RunWaitingQueries } from '../database';

export type WriteServices = Pick<CoreServices, 'clock' | 'idGenerator' | 'photoStorage'>;

/** `connection` is inside a transaction. */
export interface WriteContext extends WriteServices {
  connection: SqlConnection;
  /** Queues `write` for a later transaction. Absent when the caller needs a single transaction. */
  deferWrite?: (write: Write) => void;
  runWaitingQueries?: RunWaitingQueries;
}

export type Write = (context: WriteContext) => Promise<WriteResult>;

export interface WriteResult {
  recordTypes: string[];
  /** Photos of the replaced versions. The caller deletes those that nothing references any more. */
  removedPhotoNames: string[];
  /** Photos that were copied to a record's new id. */
  copiedPhotoNames?: string[];
}

export const EMPTY_WRITE_RESULT: WriteResult = { recordTypes: [], removedPhotoNames: [] };

export function mergeWriteResults(results: WriteResult[]): WriteResult {
  return {
    recordTypes: [...new Set(results.flatMap(result => result.recordTypes))],
    removedPhotoNames: results.flatMap(result => result.removedPhotoNames),
    copiedPhotoNames: results.flatMap(result => result.copiedPhotoNames ?? []),
  };
}

/** Calls `writeItem` for each of `items` in order. */
export async function writeEach<TItem>(
  items: Iterable<TItem>,
  writeItem: (item: TItem) => Promise<WriteResult>
): Promise<WriteResult> {
  const results: WriteResult[] = [];
  for (const item of items) {
    results.push(await writeItem(item));
  }
  return mergeWriteResults(results);
}

/** Runs the first of `writes`, and defers the others if `context` allows it. */
export function writeInSteps(context: WriteContext, writes: Write[]): Promise<WriteResult> {
  const { deferWrite } = context;
  if (deferWrite) {
    writes.slice(1).forEach(write => deferWrite(write));
  }
  return writeEach(deferWrite ? writes.slice(0, 1) : writes, write => write(context));
}

/** Runs `write`, and each write that it defers, in a transaction of its own. */
export async function runWriteTransactions(
  { database, services }: { database: Database; services: WriteServices },
  write: Write,
  onCommitted: (result: WriteResult) => Promise<void>
): Promise<void> {
  const queuedWrites = [write];
  const deferWrite = (deferredWrite: Write): void => void queuedWrites.push(deferredWrite);
  for (const queuedWrite of queuedWrites) {
    await onCommitted(
      await database.runTransaction((connection, runWaitingQueries) =>
        queuedWrite({ ...services, connection, deferWrite, runWaitingQueries })
      )
    );
  }
}

export function createNextStamp(
  { clock, idGenerator }: WriteServices,
  previous: VersionStamp
): VersionStamp {
  return {
    changeTag: idGenerator.createId(),
    updatedAt: getNextUpdatedAt(previous, clock.getNow()),
  };
}
