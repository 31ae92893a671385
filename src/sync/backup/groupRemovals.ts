import { selectOwnedRecords } from '@/database/queries/ownedRecords';
import { selectLiveRecords } from '@/database/recordRows';
import { selectSuccessors } from '@/database/successorIds';
import { getNextDerivedId, type OwnedRecord } from '@/domain/records/derivedIds';
import { listSiblingIds } from '@/domain/records/recordReferences';
import { groupDeletions, type OneSidedDeletion } from '@/domain/sync/importPreview';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';
import type { SqlConnection } from '@/services/core';

import type { TransferContext } from '../syncRun';
import type { VerifiedBackup } from './verifyBackup';

/** True when the backup deleted `record` before its child, or after it had passed to a sibling. */
function isDeletedSeparately({ tombstones }: VerifiedBackup, record: OwnedRecord): boolean {
  const tombstone = tombstones.get(record.id);
  return (
    tombstones.has(getNextDerivedId(record.id)) ||
    (tombstone !== undefined && tombstone.changeTag !== tombstones.get(record.childId)?.changeTag)
  );
}

/** A removal also covers the owned records that the backup's device never received. */
async function selectRemoval(
  connection: SqlConnection,
  backup: VerifiedBackup,
  record: StoredRecord
): Promise<OneSidedDeletion> {
  const ownedRecords = await selectOwnedRecords(connection, record.id);
  const sharedIds = ownedRecords
    .filter(({ recordType }) => getRecordRules(recordType).sharedWithField)
    .filter(ownedRecord => !isDeletedSeparately(backup, ownedRecord))
    .map(({ id }) => id);
  const sharedRecords = await selectLiveRecords(connection, sharedIds);
  const siblings = await selectSuccessors(connection, sharedRecords.flatMap(listSiblingIds));
  const siblingIdsByRecordId = new Map(
    sharedRecords.map(sharedRecord => [
      sharedRecord.id,
      listSiblingIds(sharedRecord).filter(id => siblings.get(id)!.isLive),
    ])
  );
  return { record, ownedRecords, siblingIdsByRecordId };
}

/** Groups this device's `records`, which `backup` has deleted, under their outermost owners. */
export function groupRemovals(
  { database }: TransferContext,
  backup: VerifiedBackup,
  records: StoredRecord[]
): Promise<OneSidedDeletion[]> {
  return Promise.all(
    groupDeletions(records).map(({ record }) =>
      database.runExclusive(connection => selectRemoval(connection, backup, record))
    )
  );
}
