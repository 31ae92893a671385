import { photoNameSchema } from '@/schemas/primitives';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { ReadableFile } from '@/services/sync';

import { decodeJson, parseExternalRecord } from '../recordFiles';
import type { TransferContext } from '../syncRun';
import {
  BACKUP_FORMAT_VERSION,
  BackupError,
  MANIFEST_PATH,
  manifestSchema,
  MAX_BACKUP_SIZE,
  PHOTO_DIRECTORY,
  RECORD_DIRECTORY,
} from './backupFormat';
import { hasEntryAt, readZipEntries, readZipEntry, type ZipEntry } from './zipReader';

/** A backup in which every checksum, path and record is valid. */
export interface VerifiedBackup {
  file: ReadableFile;
  recordEntries: ZipEntry[];
  photoEntries: (ZipEntry & { photoName: string })[];
  /** The child records, without tombstones. */
  children: StoredRecord[];
  deletedChildIds: string[];
  childIdsByRecordId: Map<string, string>;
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

async function verifyManifest(file: ReadableFile, entry: ZipEntry | undefined): Promise<void> {
  const manifest =
    entry && manifestSchema.safeParse(decodeJson(await readZipEntry(file, entry))).data;
  if (!manifest) {
    throw new BackupError('corrupt', `invalid ${MANIFEST_PATH}`);
  }
  if (manifest.formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerFormat', `formatVersion=${manifest.formatVersion}`);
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
  if (!(await hasEntryAt(file, 0, MANIFEST_PATH))) {
    throw new BackupError('unknownFormat', `first entry is not ${MANIFEST_PATH}`);
  }
  const [manifestEntry, ...entries] = await readZipEntries(file);
  await verifyManifest(file, manifestEntry);

  const backup: VerifiedBackup = {
    file,
    recordEntries: [],
    photoEntries: [],
    children: [],
    deletedChildIds: [],
    childIdsByRecordId: new Map(),
  };
  for (const entry of entries) {
    const photoName = entry.path.slice(PHOTO_DIRECTORY.length);
    if (entry.path.startsWith(RECORD_DIRECTORY)) {
      const records = await readRecordEntry(file, entry);
      records.forEach(record => backup.childIdsByRecordId.set(record.id, record.childId));
      backup.children.push(...records.filter(isLiveChild));
      backup.deletedChildIds.push(...records.filter(isDeletedChild).map(child => child.id));
      backup.recordEntries.push(entry);
    } else if (
      entry.path.startsWith(PHOTO_DIRECTORY) &&
      photoNameSchema.safeParse(photoName).success
    ) {
      await readZipEntry(file, entry);
      backup.photoEntries.push({ ...entry, photoName });
    } else {
      throw new BackupError('corrupt', `unexpected path=${entry.path}`);
    }
    onProgress(entry.headerOffset / file.size);
  }
  return backup;
}

function isDeletedChild(record: StoredRecord): boolean {
  return record.recordType === 'child' && record.deleted;
}

export function isLiveChild(record: StoredRecord): boolean {
  return record.recordType === 'child' && !record.deleted;
}
