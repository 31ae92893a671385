import { deleteMissingPhotos, insertMissingPhotos } from '@/database/photoIndex';
import { enqueueRecord } from '@/database/sync/syncQueue';
import type { OwnedRecord } from '@/domain/records/derivedIds';
import { mapPhotoName } from '@/domain/records/recordReferences';
import { listPhotoNames } from '@/domain/sync/recordVersions';

import { readCompletePhoto } from '../photoFiles';
import type { TransferContext } from '../syncRun';
import { selectCurrentRecords } from './currentRecords';
import type { VerifiedBackup } from './verifyBackup';
import { readZipEntry } from './zipReader';

/** Copies the photos that this device lacks for a merged `record`, or stores them as missing. */
export async function importPhotos(
  context: TransferContext,
  backup: VerifiedBackup,
  record: OwnedRecord
): Promise<void> {
  const { database, services } = context;
  const currentRecords = await database.runExclusive(connection =>
    selectCurrentRecords(connection, [record])
  );
  const current = currentRecords.get(record.id);
  if (!current) {
    return;
  }

  for (const photoName of listPhotoNames(current)) {
    if (await readCompletePhoto(services.photoStorage, photoName)) {
      continue;
    }
    const entry = backup.photoEntries.get(mapPhotoName(photoName, () => record.id));
    if (!entry) {
      await database.runExclusive(connection => insertMissingPhotos(connection, [photoName]));
      continue;
    }
    await services.photoStorage.writeBytes(photoName, await readZipEntry(backup.file, entry));
    await database.runTransaction(async connection => {
      await deleteMissingPhotos(connection, [photoName]);
      // Sync may already have compared the record, while its photo was still missing.
      await enqueueRecord(connection, current.id);
    });
    context.onPhotoStored(photoName);
  }
}
