import type { OwnedRecord } from '@/domain/records/derivedIds';
import { listSiblingIds } from '@/domain/records/recordReferences';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

import { removeDeletedRecords, selectDeletedRecords } from './deletedRecords';
import { selectStoredRecord } from '../recordRows';
import { applyRelocations, updateReferences, updateReferencesTo } from './relocateRecords';
import { selectSuccessors } from '../successorIds';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeEach,
  type WriteContext,
  type WriteResult,
} from './writeContext';
import { mapPages } from './writePages';

async function transferRecord(context: WriteContext, record: StoredRecord): Promise<WriteResult> {
  const { connection } = context;
  const fieldName = getRecordRules(record.recordType).sharedWithField!;
  const siblingIds = listSiblingIds(record);
  const successors = await selectSuccessors(connection, [record.id, ...siblingIds]);
  const siblingId = siblingIds.find(id => successors.get(id)!.isLive);
  const { id, tombstoneIds } = successors.get(record.id)!;
  if (siblingId === undefined || tombstoneIds.length > 1) {
    return EMPTY_WRITE_RESULT;
  }

  await removeDeletedRecords(connection, [record.id]);
  const fields = {
    childId: successors.get(siblingId)!.id,
    // The deleted child stays listed, so that the record is theirs again after a restoration.
    [fieldName]: [...siblingIds.filter(otherId => otherId !== siblingId), record.childId],
  };
  const result = await applyRelocations(context, [{ source: record, targetId: id, fields }]);
  const transferredRecord = (await selectStoredRecord(connection, id))!;
  return mergeWriteResults([result, await updateReferences(context, [transferredRecord])]);
}

async function transferPage(context: WriteContext, page: OwnedRecord[]): Promise<WriteResult> {
  const records = await selectDeletedRecords(
    context.connection,
    page.map(record => record.id)
  );
  return writeEach(
    records.filter(record => listSiblingIds(record).length > 0),
    record => transferRecord(context, record)
  );
}

/**
 * Passes each shared record among `deletedRecords`, which a child's deletion removed, to a live
 * sibling. It takes a derived id, because a format 1 release deletes the original with the child.
 */
export async function transferSharedRecords(
  context: WriteContext,
  deletedRecords: OwnedRecord[]
): Promise<WriteResult> {
  const records = deletedRecords.filter(
    ({ recordType }) => getRecordRules(recordType).sharedWithField
  );
  return mergeWriteResults([
    ...(await mapPages(context, records, page => transferPage(context, page))),
    await updateReferencesTo(
      context,
      records.map(record => record.id)
    ),
  ]);
}
