import { z } from 'zod';

export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_GIGABYTES = 2;
export const MAX_BACKUP_SIZE = MAX_BACKUP_GIGABYTES * 1e9;

/** The first entry. Its name identifies the file as a backup even when the rest is corrupt. */
export const MANIFEST_PATH = 'pipkin-backup.json';
export const RECORD_DIRECTORY = 'records/';
export const PHOTO_DIRECTORY = 'photos/';

export const manifestSchema = z.object({ formatVersion: z.int().positive() });

export type BackupFailure = 'unknownFormat' | 'corrupt' | 'tooLarge' | 'newerFormat';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailure,
    detail: string
  ) {
    super(`Backup refused: reason=${reason} ${detail}`);
  }
}
