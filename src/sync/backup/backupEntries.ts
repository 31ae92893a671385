import { photoNameSchema } from '@/schemas/primitives';
import type { ReadableFile } from '@/services/sync';

import {
  BackupError,
  MANIFEST_PATH,
  MAX_BACKUP_SIZE,
  PHOTO_DIRECTORY,
  RECORD_DIRECTORY,
} from './backupFormat';
import { readContentOffset, readZipEntries, type ZipEntry } from './zipReader';

const RECORD_PATH_PATTERN = new RegExp(`^${RECORD_DIRECTORY}(\\d+)\\.json$`);

export interface BackupEntries {
  manifestEntry: ZipEntry;
  /** Sorted by `recordOffset`, the number of records in the preceding entries. */
  recordEntries: (ZipEntry & { recordOffset: number })[];
  photoEntries: (ZipEntry & { photoName: string })[];
}

/** Some Windows archivers separate directories with a backslash. */
function getAbsolutePath({ path }: ZipEntry): string {
  return `/${path.replaceAll('\\', '/')}`;
}

function findManifestEntry(entries: ZipEntry[]): ZipEntry {
  const [entry, ...otherEntries] = entries.filter(candidate =>
    getAbsolutePath(candidate).endsWith(`/${MANIFEST_PATH}`)
  );
  if (!entry) {
    throw new BackupError('unknownFormat', `no entry is named ${MANIFEST_PATH}`);
  }
  if (otherEntries.length > 0) {
    throw new BackupError('multipleBackups', `manifestCount=${otherEntries.length + 1}`);
  }
  return entry;
}

/**
 * Finds the backup in any directory of the archive, so that one that was unpacked and zipped again
 * opens. Whatever the archiver added, such as `.DS_Store`, is ignored.
 */
export async function listBackupEntries(file: ReadableFile): Promise<BackupEntries> {
  const entries = await readZipEntries(file);
  const manifestEntry = findManifestEntry(entries);
  const unpackedSize = entries.reduce((size, entry) => size + entry.size, 0);
  if (unpackedSize > MAX_BACKUP_SIZE) {
    throw new BackupError('tooLarge', `unpackedSize=${unpackedSize}`);
  }

  const rootDirectory = getAbsolutePath(manifestEntry).slice(0, -MANIFEST_PATH.length);
  const backupEntries: BackupEntries = { manifestEntry, recordEntries: [], photoEntries: [] };
  for (const entry of entries) {
    const absolutePath = getAbsolutePath(entry);
    const path = absolutePath.startsWith(rootDirectory)
      ? absolutePath.slice(rootDirectory.length)
      : '';
    const recordOffset = RECORD_PATH_PATTERN.exec(path)?.[1];
    const photoName = path.slice(PHOTO_DIRECTORY.length);
    if (recordOffset !== undefined) {
      backupEntries.recordEntries.push({ ...entry, recordOffset: Number(recordOffset) });
    } else if (path.startsWith(PHOTO_DIRECTORY) && photoNameSchema.safeParse(photoName).success) {
      backupEntries.photoEntries.push({ ...entry, photoName });
    } else {
      // Rejects an entry that looks foreign only because its path is corrupt.
      await readContentOffset(file, entry);
    }
  }
  backupEntries.recordEntries.sort((first, second) => first.recordOffset - second.recordOffset);
  return backupEntries;
}
