import { toCalendarDate } from '@/domain/dates/calendarDate';
import { getAppointmentRange, type DoseRecords } from '@/domain/home/todayItems';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import type { RecurringFood } from '@/domain/trials/repeatOffers';
import { combineResults, type QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { Appointment } from '@/schemas/clinic';
import { trialsApi } from '@/store/trials/trialsApi';

import { useMedicines } from '../medicines/useMedicines';

interface TodayRecords extends DoseRecords {
  foods: RecurringFood[];
  appointments: Appointment[];
}

/** Covers the whole family. The queries change only with the date of `now`. */
export function useTodayRecords(now: Date): QueryResult<TodayRecords> {
  const { currentData, isError, refetch } = trialsApi.useListRecurringFoodsQuery(
    toCalendarDate(now)
  );
  return combineResults<TodayRecords>({
    plans: useRecords({ recordType: 'oitPlan', fieldValues: { active: true } }),
    oitDoses: useRecords({ recordType: 'oitDose', minSortKey: getDoseRangeStart(now) }),
    medicines: useMedicines(),
    doseLogs: useRecords({ recordType: 'doseLog', minSortKey: getDoseRangeStart(now) }),
    appointments: useRecords({ recordType: 'appointment', ...getAppointmentRange(now) }),
    foods: { data: currentData, isError, refetch },
  });
}
