import { getNextUpdatedAt, type VersionStamp } from '@/domain/sync/versionOrder';
import type { CoreServices, SqlConnection } from '@/services/core';

export type WriteServices = Pick<CoreServices, 'clock' | 'idGenerator' | 'photoStorage'>;

/** `connection` is inside a transaction. */
export interface WriteContext extends WriteServices {
  connection: SqlConnection;
}

export interface WriteResult {
  recordTypes: string[];
  /** Photos of the replaced versions. The caller deletes those that nothing references any more. */
  removedPhotoNames: string[];
  /** Photos that were copied to a record's new id. */
  copiedPhotoNames?: string[];
}

export const EMPTY_WRITE_RESULT: WriteResult = { recordTypes: [], removedPhotoNames: [] };

export function mergeWriteResults(results: WriteResult[]): WriteResult {
  return {
    recordTypes: [...new Set(results.flatMap(result => result.recordTypes))],
    removedPhotoNames: results.flatMap(result => result.removedPhotoNames),
    copiedPhotoNames: results.flatMap(result => result.copiedPhotoNames ?? []),
  };
}

/** Calls `writeItem` for each of `items` in order. */
export async function writeEach<TItem>(
  items: Iterable<TItem>,
  writeItem: (item: TItem) => Promise<WriteResult>
): Promise<WriteResult> {
  const results: WriteResult[] = [];
  for (const item of items) {
    results.push(await writeItem(item));
  }
  return mergeWriteResults(results);
}

export function createNextStamp(
  { clock, idGenerator }: WriteServices,
  previous: VersionStamp
): VersionStamp {
  return {
    changeTag: idGenerator.createId(),
    updatedAt: getNextUpdatedAt(previous, clock.getNow()),
  };
}
