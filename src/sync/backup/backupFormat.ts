import { z } from 'zod';

import { idSchema } from '@/schemas/primitives';

export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_GIGABYTES = 2;
export const MAX_BACKUP_SIZE = MAX_BACKUP_GIGABYTES * 1e9;

/** The other paths are relative to the directory of this entry. */
export const MANIFEST_PATH = 'pipkin-backup.json';
export const RECORD_DIRECTORY = 'records/';
export const PHOTO_DIRECTORY = 'photos/';

export const manifestSchema = z.object({
  formatVersion: z.int().positive(),
  /** A lower bound, which reveals a removed entry. The first release did not write it. */
  recordCount: z.int().default(0),
  /** The children whose allergy lists the exporting device had not verified. */
  unverifiedChildIds: z.array(idSchema).default([]),
  /** The allergies that the exporting device lacked, apart from those that their child names. */
  missingAllergies: z.array(z.object({ id: idSchema, childId: idSchema })).default([]),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type BackupFailure =
  | 'unknownFormat'
  | 'corrupt'
  | 'tooLarge'
  | 'newerFormat'
  | 'unsupportedArchive'
  | 'multipleBackups';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailure,
    detail: string
  ) {
    super(`Backup refused: reason=${reason} ${detail}`);
  }
}
