import type { RecordOf, RecordType } from '@/schemas/records';

import type { Database } from './database';
import {
  selectRecordPages,
  type BaseRecordQuery,
  type RecordPage,
  type RecordQuery,
} from './recordQueries';
import type { RecordRepository } from './recordRepository';

/** SQLite allows 500 terms in a compound statement. */
export const MAX_BATCH_SIZE = 100;

interface Batch {
  queries: BaseRecordQuery[];
  pages: Promise<RecordPage[]>;
}

/**
 * Returns `repository` with simultaneous reads combined into one statement. A screen starts many,
 * and each statement costs several native calls and a render.
 */
export function batchRecordReads(
  repository: RecordRepository,
  database: Database
): RecordRepository {
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const queries: BaseRecordQuery[] = [];
    // The batch closes before it joins the queue, so no read precedes a write that was queued earlier.
    const pages = Promise.resolve().then(() => {
      openBatch = null;
      return database.runExclusive(connection => selectRecordPages(connection, queries));
    });
    return { queries, pages };
  }

  async function getRecordPage<T extends RecordType>(
    query: RecordQuery<T>
  ): Promise<RecordPage<RecordOf<T>>> {
    // A batch waits for the whole transaction, and one child's query can run inside it.
    if (query.childId !== undefined && database.hasPendingTransaction()) {
      return repository.getRecordPage(query);
    }
    if (!openBatch || openBatch.queries.length === MAX_BATCH_SIZE) {
      openBatch = createBatch();
    }
    const { queries, pages } = openBatch;
    const index = queries.push(query) - 1;
    try {
      return (await pages)[index] as RecordPage<RecordOf<T>>;
    } catch (error) {
      if (queries.length === 1) {
        throw error;
      }
      // A corrupt row fails only the query that reads it.
      return repository.getRecordPage(query);
    }
  }

  return {
    ...repository,
    getRecordPage,
    listRecords: async query => (await getRecordPage(query)).records,
  };
}
