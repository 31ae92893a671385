import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { ReadableFile } from '@/services/sync';

import { isTruncatedPhoto } from '../photoFiles';
import { decodeJson, parseExternalRecord } from '../recordFiles';
import type { TransferContext } from '../syncRun';
import { listBackupEntries } from './backupEntries';
import {
  BACKUP_FORMAT_VERSION,
  BackupError,
  MANIFEST_PATH,
  manifestSchema,
  MAX_BACKUP_SIZE,
  type Manifest,
} from './backupFormat';
import { readZipEntry, type ZipEntry } from './zipReader';

/** A backup in which every checksum, path and record is valid. */
export interface VerifiedBackup {
  file: ReadableFile;
  manifest: Manifest;
  recordEntries: ZipEntry[];
  /** By photo name. Excludes truncated photos. */
  photoEntries: Map<string, ZipEntry>;
  /** The child records, without tombstones. */
  children: StoredRecord[];
  tombstones: Map<string, StoredRecord>;
}

export async function readRecordEntry(
  file: ReadableFile,
  entry: ZipEntry
): Promise<StoredRecord[]> {
  const values = decodeJson(await readZipEntry(file, entry));
  const records = Array.isArray(values) ? values.map(parseExternalRecord) : null;
  if (!records?.every(record => record !== null)) {
    throw new BackupError('corrupt', `invalid record in path=${entry.path}`);
  }
  return records;
}

async function readManifest(file: ReadableFile, entry: ZipEntry): Promise<Manifest> {
  const manifest = manifestSchema.safeParse(decodeJson(await readZipEntry(file, entry))).data;
  if (!manifest) {
    throw new BackupError('corrupt', `invalid ${MANIFEST_PATH}`);
  }
  if (manifest.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerFormat', `formatVersion=${manifest.formatVersion}`);
  }
  return manifest;
}

function assertRecordCount(recordCount: number, expectedCount: number): void {
  if (recordCount < expectedCount) {
    throw new BackupError('corrupt', `recordCount=${recordCount} expected=${expectedCount}`);
  }
}

/** Reads all of `file`, one entry at a time, and rejects with a `BackupError` at the first fault. */
export async function verifyBackup(
  file: ReadableFile,
  onProgress: TransferContext['onProgress']
): Promise<VerifiedBackup> {
  if (file.size > MAX_BACKUP_SIZE) {
    throw new BackupError('tooLarge', `size=${file.size}`);
  }
  const { manifestEntry, recordEntries, photoEntries } = await listBackupEntries(file);
  const manifest = await readManifest(file, manifestEntry);
  const entryCount = recordEntries.length + photoEntries.length;
  const backup: VerifiedBackup = {
    file,
    manifest,
    recordEntries,
    photoEntries: new Map(),
    children: [],
    tombstones: new Map(),
  };

  let recordCount = 0;
  for (const [index, entry] of recordEntries.entries()) {
    assertRecordCount(recordCount, entry.recordOffset);
    const records = await readRecordEntry(file, entry);
    recordCount += records.length;
    records
      .filter(record => record.deleted)
      .forEach(record => backup.tombstones.set(record.id, record));
    backup.children.push(
      ...records.filter(record => record.recordType === 'child' && !record.deleted)
    );
    onProgress(index / entryCount);
  }
  assertRecordCount(recordCount, manifest.recordCount);

  for (const [index, entry] of photoEntries.entries()) {
    if (!isTruncatedPhoto(await readZipEntry(file, entry))) {
      backup.photoEntries.set(entry.photoName, entry);
    }
    onProgress((recordEntries.length + index) / entryCount);
  }
  return backup;
}
