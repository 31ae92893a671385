import { findIdSourceOwner } from '@/domain/records/derivedIds';
import { mapPhotoName } from '@/domain/records/recordReferences';
import { groupDeletions, type ImportPreview } from '@/domain/sync/importPreview';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import { MERGED_PARENT_ID, type StoredRecord } from '@/schemas/recordEnvelope';
import { getRecordRules } from '@/schemas/records';

import { readCompletePhoto } from '../photoFiles';
import type { TransferContext } from '../syncRun';
import { compareRecords, type Comparison } from './compareRecords';
import { groupRemovals } from './groupRemovals';
import { readRecordEntry, type VerifiedBackup } from './verifyBackup';

async function countAddedPhotos(
  { services }: TransferContext,
  backup: VerifiedBackup,
  comparison: Comparison
): Promise<number> {
  const { incoming } = comparison;
  let photoCount = 0;
  for (const photoName of listPhotoNames(comparison.current ? comparison.merged : incoming)) {
    const isInBackup = backup.photoEntries.has(mapPhotoName(photoName, () => incoming.id));
    if (isInBackup && !(await readCompletePhoto(services.photoStorage, photoName))) {
      photoCount += 1;
    }
  }
  return photoCount;
}

function addRecord(preview: ImportPreview, record: StoredRecord): void {
  const { recordType } = record;
  if (record.mergedIntoId) {
    return;
  }
  if (recordType === 'allergy') {
    preview.addedAllergies.push(record);
  } else if (recordType === 'child') {
    preview.addedChildren.push(record);
  } else if (!getRecordRules(recordType).isDisposable) {
    preview.addedCounts[recordType] = (preview.addedCounts[recordType] ?? 0) + 1;
  }
}

/** Compares `backup` with this device, one entry at a time, without changing anything. */
export async function previewImport(
  context: TransferContext,
  backup: VerifiedBackup
): Promise<ImportPreview> {
  const preview: ImportPreview = {
    childNames: new Map(backup.children.map(child => [child.id, String(child.name)])),
    addedChildren: [],
    addedAllergies: [],
    addedCounts: {},
    addedPhotoCount: 0,
    changes: [],
    deletedInBackup: [],
    deletedOnDevice: [],
  };
  const removedRecords: StoredRecord[] = [];
  const deletedRecords: StoredRecord[] = [];
  const restoredIds = new Set<string>();

  for (const [index, entry] of backup.recordEntries.entries()) {
    const records = await readRecordEntry(backup.file, entry);
    const comparisons = await context.database.runExclusive(connection =>
      compareRecords(connection, records)
    );
    for (const comparison of comparisons) {
      const { effect, incoming, current } = comparison;
      if (effect === 'deletedOnDevice') {
        deletedRecords.push(incoming);
        continue;
      }
      if (effect === 'add') {
        addRecord(preview, incoming);
      } else if (effect === 'remove') {
        removedRecords.push(current);
      } else if (effect === 'change' || effect === 'conflict') {
        preview.changes.push({
          current,
          merged: comparison.merged,
          hasConflict: effect === 'conflict',
        });
      }
      if (current && current.id !== incoming.id) {
        restoredIds.add(current.id);
      }
      preview.addedPhotoCount += await countAddedPhotos(context, backup, comparison);
    }
    context.onProgress(index / backup.recordEntries.length);
  }

  // A restoration or a merge leaves tombstones, but the content stays under other ids.
  const mergedChildIds = backup.children.filter(child => child.mergedIntoId).map(child => child.id);
  const isRelocated = (record: StoredRecord): boolean =>
    restoredIds.has(record.id) ||
    (record.recordType !== 'child' && record.parentId === MERGED_PARENT_ID) ||
    mergedChildIds.includes(findIdSourceOwner(record) ?? '');
  return {
    ...preview,
    deletedInBackup: await groupRemovals(
      context,
      backup,
      removedRecords.filter(record => !isRelocated(record))
    ),
    deletedOnDevice: groupDeletions(deletedRecords),
  };
}
