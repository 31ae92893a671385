import { insertMissingAllergies, insertUnverifiedLists } from '@/database/sync/missingRecords';
import { updateSyncState } from '@/database/sync/syncState';
import { insertImportedChildren } from '@/database/writes/importedChildren';
import { startRetention } from '@/database/writes/recentlyDeleted';
import {
  planRestoration,
  restoreDeletedItem,
  restoreRecords,
} from '@/database/writes/restoreRecords';
import {
  mergeWriteResults,
  runWriteTransactions,
  type Write,
  type WriteContext,
  type WriteResult,
} from '@/database/writes/writeContext';
import { getNextDerivedId, toOwnedRecord, type OwnedRecord } from '@/domain/records/derivedIds';
import { isHighPriorityType } from '@/domain/records/transferPriority';
import type { ImportPreview, OneSidedDeletion } from '@/domain/sync/importPreview';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import type { Manifest } from './backupFormat';
import { createMergePublisher } from '../mergePublisher';
import { mergeRecords } from '../mergeRecords';
import type { TransferContext } from '../syncRun';
import { importPhotos } from './importPhotos';
import { readRecordEntry, type VerifiedBackup } from './verifyBackup';

export interface PreviewedBackup {
  backup: VerifiedBackup;
  preview: ImportPreview;
}

/** The treatment of the backup's records that this device has deleted. */
interface Restoration {
  /** Those that the user leaves deleted. */
  skippedIds: Set<string>;
  /** The ids under which the others are restored. */
  idMap: Map<string, string>;
}

function listRecords(deletions: OneSidedDeletion[]): OwnedRecord[] {
  return deletions.flatMap(({ record, ownedRecords }) => [record, ...ownedRecords]);
}

/** Returns the tombstones of the ids under which the record with `id` was restored before. */
function listDerivedTombstones(backup: VerifiedBackup, id: string): StoredRecord[] {
  const tombstone = backup.tombstones.get(getNextDerivedId(id));
  return tombstone ? [tombstone, ...listDerivedTombstones(backup, tombstone.id)] : [];
}

/** Applies `deletion` and restores its records. If it were only skipped, sync would apply it later. */
async function keepRecord(
  context: WriteContext,
  backup: VerifiedBackup,
  deletion: OneSidedDeletion
): Promise<WriteResult> {
  const { id } = deletion.record;
  const tombstones = [
    backup.tombstones.get(id)!,
    ...listRecords([deletion]).flatMap(record => listDerivedTombstones(backup, record.id)),
  ];
  return mergeWriteResults([
    await mergeRecords(context, tombstones),
    await restoreDeletedItem(context, id),
  ]);
}

async function mergeBatch(
  context: WriteContext,
  records: StoredRecord[],
  { skippedIds, idMap }: Restoration
): Promise<WriteResult> {
  // A restored record is merged first, so that its old id gets a tombstone and is never used again.
  const mergedRecords = records.filter(({ id }) => !skippedIds.has(id));
  const restoredRecords = records.filter(({ id }) => idMap.has(id));
  return mergeWriteResults([
    await mergeRecords(context, mergedRecords),
    await restoreRecords(context, restoredRecords, idMap),
  ]);
}

/** Makes each allergy list that was incomplete on the exporting device incomplete on this one. */
async function markIncompleteLists(
  { connection }: WriteContext,
  { unverifiedChildIds, missingAllergies }: Manifest,
  { idMap }: Restoration
): Promise<WriteResult> {
  await insertUnverifiedLists(connection, unverifiedChildIds);
  await insertMissingAllergies(
    connection,
    missingAllergies.map(({ id, childId }) => ({ id, childId: idMap.get(childId) ?? childId }))
  );
  return { recordTypes: missingAllergies.length > 0 ? ['allergy'] : [], removedPhotoNames: [] };
}

/** Returns the backup's records that list photos. */
async function importRecords(
  context: TransferContext,
  { backup, preview }: PreviewedBackup,
  keptIds: ReadonlySet<string>
): Promise<OwnedRecord[]> {
  const { database } = context;
  const publisher = createMergePublisher(context);
  const runWrite = (write: Write): Promise<void> =>
    runWriteTransactions(context, write, publisher.addResult);

  const isKept = ({ record }: OneSidedDeletion): boolean => keptIds.has(record.id);
  const skippedDeletions = preview.deletedOnDevice.filter(deletion => !isKept(deletion));
  const restoration: Restoration = {
    skippedIds: new Set(listRecords(skippedDeletions).map(record => record.id)),
    idMap: await database.runExclusive(connection =>
      planRestoration(connection, listRecords(preview.deletedOnDevice.filter(isKept)))
    ),
  };
  const newChildIds = [
    ...preview.addedChildren.map(child => child.id),
    ...backup.children.flatMap(child => restoration.idMap.get(child.id) ?? []),
  ];
  const photoRecords: OwnedRecord[] = [];
  const highPriorityRecords: StoredRecord[] = [];

  try {
    for (const deletion of preview.deletedInBackup.filter(isKept)) {
      await runWrite(writeContext => keepRecord(writeContext, backup, deletion));
    }
    for (const [index, entry] of backup.recordEntries.entries()) {
      const records = await readRecordEntry(backup.file, entry);
      highPriorityRecords.push(...records.filter(record => isHighPriorityType(record.recordType)));
      const otherRecords = records.filter(record => !isHighPriorityType(record.recordType));
      await runWrite(writeContext => mergeBatch(writeContext, otherRecords, restoration));
      photoRecords.push(
        ...records.filter(record => listPhotoNames(record).length > 0).map(toOwnedRecord)
      );
      context.onProgress(index / backup.recordEntries.length);
    }
    // Children, allergies and plans change together, so that an interruption leaves them consistent.
    await runWrite(async writeContext => {
      await insertImportedChildren(writeContext, newChildIds);
      return mergeWriteResults([
        await markIncompleteLists(writeContext, backup.manifest, restoration),
        await mergeBatch(writeContext, highPriorityRecords, restoration),
      ]);
    });
  } finally {
    await publisher.flushResults();
  }
  return photoRecords;
}

/**
 * Merges a backup by the rules of sync. `keptIds` are the records, among the preview's deletions on
 * either side, that the user chose to keep or restore.
 */
export async function mergeBackup(
  context: TransferContext,
  previewedBackup: PreviewedBackup,
  keptIds: ReadonlySet<string>
): Promise<void> {
  const { database, services } = context;
  const { backup, preview } = previewedBackup;
  const now = services.clock.getNow();
  await database.runExclusive(connection =>
    updateSyncState(connection, { importStartedAt: now.toISOString() })
  );

  const recordShare =
    backup.recordEntries.length / (backup.recordEntries.length + backup.photoEntries.size);
  const photoRecords = await importRecords(
    { ...context, onProgress: fraction => context.onProgress(fraction * recordShare) },
    previewedBackup,
    keptIds
  );
  for (const [index, record] of photoRecords.entries()) {
    await importPhotos(context, backup, record);
    context.onProgress(recordShare + ((1 - recordShare) * index) / photoRecords.length);
  }

  await database.runTransaction(async connection => {
    // The preview has shown these deletions, so they need no notice on Home.
    await startRetention(
      connection,
      preview.deletedInBackup.map(({ record }) => record.id),
      now
    );
    await updateSyncState(connection, { importStartedAt: null });
  });
}
