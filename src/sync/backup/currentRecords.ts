import { selectLocalVersions } from '@/database/recordRows';
import { planRestoration } from '@/database/writes/restoreRecords';
import { listPreviousIds, type OwnedRecord } from '@/domain/records/derivedIds';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';

/**
 * Returns the live record on this device that stands for each of a backup's `records`, by the id in
 * the backup. Its own id differs if either device has restored the record after a deletion.
 */
export async function selectCurrentRecords(
  connection: SqlConnection,
  records: OwnedRecord[]
): Promise<Map<string, StoredRecord>> {
  const restoredIds = await planRestoration(connection, records);
  const listCandidateIds = ({ id }: OwnedRecord): string[] => [
    id,
    restoredIds.get(id)!,
    ...listPreviousIds(id),
  ];
  const versions = await selectLocalVersions(connection, records.flatMap(listCandidateIds));
  return new Map(
    records.flatMap(record => {
      const current = listCandidateIds(record)
        .map(id => versions.get(id)?.record)
        .find(candidate => candidate?.deleted === false);
      return current ? [[record.id, current] as const] : [];
    })
  );
}
