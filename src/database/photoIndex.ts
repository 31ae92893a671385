import type { SqlConnection } from '@/services/core';

/** A photo that its record no longer lists is not missing. */
export const SELECT_MISSING_PHOTOS = `
  SELECT name FROM missing_photos WHERE is_dismissed = 0 AND EXISTS (
    SELECT 1 FROM records, json_each(payload, '$.photoNames') AS photo
    WHERE records.id = substr(name, 1, instr(name, '.') - 1) AND photo.value = name)`;

/** Stores that a version on this device has listed `photoNames`. */
export function insertReferencedPhotos(
  connection: SqlConnection,
  photoNames: string[]
): Promise<void> {
  return connection.runStatement(
    'INSERT OR IGNORE INTO referenced_photos (name) SELECT value FROM json_each(?)',
    [JSON.stringify(photoNames)]
  );
}

/** Returns those of `photoNames` that a version on this device has ever listed. */
export async function selectReferencedPhotos(
  connection: SqlConnection,
  photoNames: string[]
): Promise<Set<string>> {
  const rows = await connection.selectRows<{ name: string }>(
    'SELECT name FROM referenced_photos WHERE name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoNames)]
  );
  return new Set(rows.map(row => row.name));
}

export function insertMissingPhotos(
  connection: SqlConnection,
  photoNames: string[]
): Promise<void> {
  return connection.runStatement(
    'INSERT OR IGNORE INTO missing_photos (name) SELECT value FROM json_each(?)',
    [JSON.stringify(photoNames)]
  );
}

export function deleteMissingPhotos(
  connection: SqlConnection,
  photoNames: string[]
): Promise<void> {
  return connection.runStatement(
    'DELETE FROM missing_photos WHERE name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(photoNames)]
  );
}

export function dismissMissingPhotos(connection: SqlConnection): Promise<void> {
  return connection.runStatement('UPDATE missing_photos SET is_dismissed = 1', []);
}

/** Returns the cloud photos whose records have yet to be compared. */
export async function selectQueuedPhotoNames(connection: SqlConnection): Promise<Set<string>> {
  const rows = await connection.selectRows<{ name: string }>(
    "SELECT name FROM cloud_files CROSS JOIN sync_queue USING (record_id) WHERE status = 'listed'",
    []
  );
  return new Set(rows.map(row => row.name));
}
