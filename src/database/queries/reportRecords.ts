import { endOfDay } from 'date-fns/endOfDay';

import {
  MAX_REPORT_RECORD_COUNT,
  type ReportPeriod,
  type ReportRecords,
} from '@/domain/clinic/clinicReport';
import { parseCalendarDate } from '@/domain/dates/calendarDate';
import type { SortKeyRange } from '@/domain/diary/reaction';
import type { RecordOf, RecordType } from '@/schemas/records';

import { readMedicinePage } from './medicineStock';
import { hasUnreadableRows, type RecordPage, type RecordQuery } from '../recordQueries';
import type { RecordRepository } from '../recordRepository';

function getInstantRange({ startDate, endDate }: ReportPeriod): Partial<SortKeyRange> {
  return {
    minSortKey: startDate ? parseCalendarDate(startDate).toISOString() : undefined,
    maxSortKey: endOfDay(parseCalendarDate(endDate)).toISOString(),
  };
}

/** Returns null when `period` holds more than `MAX_REPORT_RECORD_COUNT` records of one type. */
export async function readReportRecords(
  repository: RecordRepository,
  childId: string,
  period: ReportPeriod
): Promise<ReportRecords | null> {
  const instantRange = getInstantRange(period);
  const dateRange = { minSortKey: period.startDate ?? undefined, maxSortKey: period.endDate };
  const ranges = [
    ['reaction', instantRange],
    ['doseLog', instantRange],
    ['oitDose', instantRange],
    ['trialEntry', dateRange],
  ] as const;
  for (const [recordType, range] of ranges) {
    const query = { recordType, childId, ...range, limit: MAX_REPORT_RECORD_COUNT + 1 };
    if ((await repository.countRecords(query)) > MAX_REPORT_RECORD_COUNT) {
      return null;
    }
  }

  const pages: RecordPage[] = [];
  async function listRecords<T extends RecordType>(
    recordType: T,
    filter: Partial<RecordQuery<T>> = {}
  ): Promise<RecordOf<T>[]> {
    const page = await repository.getRecordPage({ ...filter, recordType, childId });
    pages.push(page);
    return page.records;
  }

  const reactions = (await listRecords('reaction', instantRange)).reverse();
  const reactionDoses = await Promise.all(
    reactions.map(({ id }) => listRecords('doseLog', { fieldValues: { reactionId: id } }))
  );
  const medicinePage = await readMedicinePage(repository, { childId });
  pages.push(medicinePage);
  return {
    reactions,
    doseLogs: await listRecords('doseLog', instantRange),
    reactionDoses: reactionDoses.flat(),
    medicines: medicinePage.records,
    testResults: (await listRecords('testResult', { maxSortKey: period.endDate })).reverse(),
    questions: await listRecords('clinicQuestion'),
    trials: await listRecords('foodTrial'),
    trialEntries: await listRecords('trialEntry', dateRange),
    ladderSteps: await listRecords('ladderStep'),
    oitPlans: await listRecords('oitPlan'),
    oitDoses: await listRecords('oitDose', instantRange),
    hasUnreadableRecords: pages.some(hasUnreadableRows),
  };
}
