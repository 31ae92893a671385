import { countStoredRecords, selectStoredRecordsAfter } from '@/database/recordRows';
import {
  selectUnnamedMissingAllergies,
  selectUnverifiedListIds,
} from '@/database/sync/missingRecords';
import { listPhotoNames } from '@/domain/sync/recordVersions';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';
import type { AppendBytes } from '@/services/sync';

import { readCompletePhoto } from '../photoFiles';
import { encodeJson } from '../recordFiles';
import { BATCH_SIZE, type TransferContext } from '../syncRun';
import {
  BACKUP_FORMAT_VERSION,
  MANIFEST_PATH,
  PHOTO_DIRECTORY,
  RECORD_DIRECTORY,
  type Manifest,
} from './backupFormat';
import { createZipWriter } from './zipWriter';

async function buildManifest(connection: SqlConnection): Promise<Manifest> {
  return {
    formatVersion: BACKUP_FORMAT_VERSION,
    recordCount: await countStoredRecords(connection),
    unverifiedChildIds: await selectUnverifiedListIds(connection),
    missingAllergies: await selectUnnamedMissingAllergies(connection),
  };
}

/** Writes every record and tombstone, and the photos that are on this device, as one archive. */
export async function writeBackup(
  context: TransferContext,
  appendBytes: AppendBytes
): Promise<{ missingPhotoCount: number }> {
  const { database, services } = context;
  const readBatch = (previousRecord?: StoredRecord): Promise<StoredRecord[]> =>
    database.runExclusive(connection =>
      selectStoredRecordsAfter(connection, previousRecord?.id ?? null, BATCH_SIZE)
    );
  const zipWriter = createZipWriter(appendBytes);
  const manifest = await database.runExclusive(buildManifest);
  await zipWriter.addEntry(MANIFEST_PATH, encodeJson(manifest));

  let missingPhotoCount = 0;
  let writtenCount = 0;
  let records = await readBatch();
  while (records.length > 0) {
    await zipWriter.addEntry(`${RECORD_DIRECTORY}${writtenCount}.json`, encodeJson(records));
    for (const photoName of records.flatMap(listPhotoNames)) {
      const bytes = await readCompletePhoto(services.photoStorage, photoName);
      if (bytes) {
        await zipWriter.addEntry(PHOTO_DIRECTORY + photoName, bytes);
      } else {
        missingPhotoCount += 1;
      }
    }
    writtenCount += records.length;
    context.onProgress(Math.min(writtenCount / manifest.recordCount, 1));
    records = await readBatch(records.at(-1));
  }
  await zipWriter.finishArchive();
  return { missingPhotoCount };
}
