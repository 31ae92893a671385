import type { RecordChange } from '@/domain/records/recordChanges';
import type { RecordOf, RecordType } from '@/schemas/records';

import type { Database } from './database';
import {
  selectRecordCount,
  selectRecordPage,
  selectUnreferencedPhotoNames,
  type RecordPage,
  type RecordQuery,
} from './recordQueries';
import { selectIncompleteChildIds } from './sync/cloudFileIndex';
import { selectMergedChildIds } from './writes/mergedChildren';
import { applyChanges } from './writes/recordWrites';
import { deleteStagedRecords, updateDeletionStaged } from './writes/stagedDeletions';
import type { WriteContext, WriteResult, WriteServices } from './writes/writeContext';

export interface RecordRepository {
  getRecordPage<T extends RecordType>(query: RecordQuery<T>): Promise<RecordPage<RecordOf<T>>>;
  listRecords<T extends RecordType>(query: RecordQuery<T>): Promise<RecordOf<T>[]>;
  countRecords<T extends RecordType>(query: RecordQuery<T>): Promise<number>;
  filterUnreferencedPhotoNames(photoNames: string[]): Promise<string[]>;
  /** Returns the children who may have an allergy that this device lacks. */
  listIncompleteChildIds(): Promise<string[]>;
  /** Returns the children that were merged into the one with `childId`. */
  listMergedChildIds(childId: string): Promise<string[]>;
  /** Applies all `changes` in one transaction. */
  writeRecords(changes: RecordChange[]): Promise<WriteResult>;
  setDeletionStaged(id: string, isStaged: boolean): Promise<WriteResult>;
  commitStagedDeletions(): Promise<WriteResult>;
}

export function createRecordRepository(
  database: Database,
  services: WriteServices
): RecordRepository {
  const getRecordPage: RecordRepository['getRecordPage'] = query =>
    query.childId === undefined
      ? database.runExclusive(connection => selectRecordPage(connection, query))
      : database.runChildQuery(query.childId, connection => selectRecordPage(connection, query));

  function runWrite(write: (context: WriteContext) => Promise<WriteResult>): Promise<WriteResult> {
    return database.runTransaction((connection, runWaitingQueries) =>
      write({ ...services, connection, runWaitingQueries })
    );
  }

  return {
    getRecordPage,
    listRecords: async query => (await getRecordPage(query)).records,
    countRecords: query =>
      database.runExclusive(connection => selectRecordCount(connection, query)),
    filterUnreferencedPhotoNames: photoNames =>
      database.runExclusive(connection => selectUnreferencedPhotoNames(connection, photoNames)),
    listIncompleteChildIds: () => database.runExclusive(selectIncompleteChildIds),
    listMergedChildIds: childId =>
      database.runExclusive(connection => selectMergedChildIds(connection, childId)),
    writeRecords: changes => runWrite(context => applyChanges(context, changes)),
    setDeletionStaged: (id, isStaged) =>
      runWrite(context => updateDeletionStaged(context.connection, id, isStaged)),
    commitStagedDeletions: () => runWrite(deleteStagedRecords),
  };
}
