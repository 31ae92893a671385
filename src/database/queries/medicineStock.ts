import { deriveStock } from '@/domain/medicines/deviceStock';
import { isAdrenalineDevice, listExpiries } from '@/domain/medicines/medicineStatus';
import type { Medicine } from '@/schemas/medicine';

import type { RecordPage, RecordQuery } from '../recordQueries';
import type { RecordRepository } from '../recordRepository';

export type MedicineQuery = Pick<RecordQuery<'medicine'>, 'id' | 'childId'>;

/** Returns the query for the doses that used the current physical device of `medicine`. */
export function getDeviceDoseQuery({ id, childId, deviceIndex }: Medicine): RecordQuery<'doseLog'> {
  return { recordType: 'doseLog', childId, fieldValues: { medicineId: id, deviceIndex } };
}

/**
 * Reads medicines with `usedAt` derived from the dose log. A disputed `expiry` is its earliest value,
 * so that a conflict cannot suppress a warning.
 */
export async function readMedicinePage(
  recordRepository: RecordRepository,
  query: MedicineQuery = {}
): Promise<RecordPage<Medicine>> {
  const page = await recordRepository.getRecordPage({ ...query, recordType: 'medicine' });
  const records = await Promise.all(
    page.records.map(async medicine => {
      const [dose] = isAdrenalineDevice(medicine)
        ? await recordRepository.listRecords(getDeviceDoseQuery(medicine))
        : [];
      return { ...deriveStock(medicine, dose), expiry: listExpiries(medicine)[0] ?? null };
    })
  );
  return { ...page, records };
}
