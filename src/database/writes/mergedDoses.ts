import {
  getDeviceIndex,
  getMovedDoseFields,
  isUsedSinceReplacement,
} from '@/domain/sync/mergedStock';
import type { StoredRecord } from '@/schemas/recordEnvelope';

import { writeDerivedEdits } from './derivedEdits';
import {
  EMPTY_WRITE_RESULT,
  mergeWriteResults,
  writeInSteps,
  type WriteContext,
  type WriteResult,
} from './writeContext';
import { splitByPageSize } from './writePages';
import { selectRecordPage } from '../recordQueries';

/** Returns the doses of a medicine or an OIT plan, newest first. */
export async function selectDoseIds(
  { connection }: WriteContext,
  { id, childId }: StoredRecord
): Promise<string[]> {
  const rows = await connection.selectRows<{ id: string }>(
    `SELECT id, sort_key FROM records WHERE deleted = 0 AND parent_id = ?1
     UNION ALL SELECT id, sort_key FROM records
     WHERE deleted = 0 AND child_id = ?2 AND record_type = 'doseLog' AND payload ->> 'medicineId' = ?1
     ORDER BY sort_key DESC`,
    [id, childId]
  );
  return rows.map(row => row.id);
}

export async function moveDoses(
  context: WriteContext,
  duplicate: StoredRecord,
  survivor: StoredRecord
): Promise<WriteResult> {
  const getDoseFields = (dose: StoredRecord): object =>
    dose.recordType === 'doseLog'
      ? getMovedDoseFields(dose, duplicate, survivor)
      : { childId: survivor.childId, parentId: survivor.id };
  return writeInSteps(
    context,
    splitByPageSize(await selectDoseIds(context, duplicate)).map(
      ids => pageContext => writeDerivedEdits(pageContext, ids, getDoseFields)
    )
  );
}

/**
 * Detaches the current device of a merged `medicine` from the uses that precede its replacement.
 * Replacing one of two duplicates does not raise the `deviceIndex` that the other's doses hold.
 */
export async function releaseReplacedDevice(
  context: WriteContext,
  medicine: StoredRecord
): Promise<WriteResult> {
  const { id, childId, replacedAt, usedAt } = medicine;
  if (typeof replacedAt !== 'string') {
    return EMPTY_WRITE_RESULT;
  }
  const { records: doses } = await selectRecordPage(context.connection, {
    recordType: 'doseLog',
    childId,
    fieldValues: { medicineId: id, deviceIndex: getDeviceIndex(medicine) },
  });
  const earlierIds = doses.filter(dose => dose.createdAt < replacedAt).map(dose => dose.id);
  const isUsed = isUsedSinceReplacement(medicine);
  // The dose of that use only looks earlier, because of a wrong clock.
  if (isUsed && earlierIds.length === doses.length) {
    return EMPTY_WRITE_RESULT;
  }
  return mergeWriteResults([
    await writeDerivedEdits(context, earlierIds, () => ({ deviceIndex: null })),
    usedAt && !isUsed
      ? await writeDerivedEdits(context, [id], () => ({ usedAt: null, mirroredUsedAt: null }))
      : EMPTY_WRITE_RESULT,
  ]);
}
