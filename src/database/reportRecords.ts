import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';

import {
  MAX_REPORT_RECORD_COUNT,
  type ReportPeriod,
  type ReportRecords,
} from '@/domain/clinic/clinicReport';
import { parseCalendarDate } from '@/domain/dates/calendarDate';
import type { RecordOf, RecordType } from '@/schemas/records';

import { hasUnreadableRows } from './recordQueries';
import type { RecordPage, BaseRecordQuery } from './recordQueries';
import type { RecordRepository } from './recordRepository';

/** A reaction near either end of the period can have doses on the days beyond it. */
const REACTION_DOSE_MARGIN_DAYS = 7;

type SortKeyRange = Pick<BaseRecordQuery, 'minSortKey' | 'maxSortKey'>;

function getInstantRange({ startDate, endDate }: ReportPeriod, marginDays = 0): SortKeyRange {
  return {
    minSortKey: startDate
      ? addDays(parseCalendarDate(startDate), -marginDays).toISOString()
      : undefined,
    maxSortKey: endOfDay(addDays(parseCalendarDate(endDate), marginDays)).toISOString(),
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
    range: SortKeyRange = {}
  ): Promise<RecordOf<T>[]> {
    const page = await repository.getRecordPage({ recordType, childId, ...range });
    pages.push(page);
    return page.records;
  }

  const nearbyDoses = await listRecords(
    'doseLog',
    getInstantRange(period, REACTION_DOSE_MARGIN_DAYS)
  );
  const { minSortKey = '', maxSortKey = '' } = instantRange;
  return {
    reactions: (await listRecords('reaction', instantRange)).reverse(),
    doseLogs: nearbyDoses.filter(dose => dose.givenAt >= minSortKey && dose.givenAt <= maxSortKey),
    reactionDoses: nearbyDoses.filter(dose => dose.reactionId !== null),
    trials: await listRecords('foodTrial'),
    trialEntries: await listRecords('trialEntry', dateRange),
    ladderSteps: await listRecords('ladderStep'),
    oitPlans: await listRecords('oitPlan'),
    oitDoses: await listRecords('oitDose', instantRange),
    hasUnreadableRecords: pages.some(hasUnreadableRows),
  };
}
