import type { DoseLog } from '@/schemas/medicine';

import type { RecordPage } from '../recordQueries';
import type { RecordRepository } from '../recordRepository';

export const RECENT_DOSE_LIMIT = 100;

export const MEDICINE_DOSE_LIMIT = 5;

/**
 * Returns the child's latest `RECENT_DOSE_LIMIT` doses, and the latest `MEDICINE_DOSE_LIMIT` of each
 * medicine however old they are, newest first.
 */
export async function readRecentDoses(
  recordRepository: RecordRepository,
  childId: string
): Promise<RecordPage<DoseLog>> {
  const query = { recordType: 'doseLog', childId, order: 'descending' } as const;
  const [latestPage, medicines] = await Promise.all([
    recordRepository.getRecordPage({ ...query, limit: RECENT_DOSE_LIMIT }),
    recordRepository.listRecords({ recordType: 'medicine', childId }),
  ]);
  if (latestPage.rowCount < RECENT_DOSE_LIMIT) {
    return latestPage;
  }

  const medicinePages = await Promise.all(
    medicines
      .flatMap(({ id, name }) => [{ medicineId: id }, { drug: name }])
      .map(fieldValues =>
        recordRepository.getRecordPage({ ...query, fieldValues, limit: MEDICINE_DOSE_LIMIT })
      )
  );
  const pages = [latestPage, ...medicinePages];
  const doses = pages.flatMap(page => page.records);
  const unreadableCount = pages.reduce((sum, page) => sum + page.rowCount, 0) - doses.length;
  const records = [...new Map(doses.map(dose => [dose.id, dose])).values()].sort(
    (first, second) => Date.parse(second.givenAt) - Date.parse(first.givenAt)
  );
  return { records, rowCount: records.length + unreadableCount };
}
