import { toCalendarDate } from '@/domain/dates/calendarDate';
import { getAppointmentRange, type DoseRecords } from '@/domain/home/todayItems';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import { listPromptableFoods, type RecurringFood } from '@/domain/trials/repeatOffers';
import { combineResults, type QueryResult } from '@/hooks/queryResult';
import { useRecords } from '@/hooks/useRecords';
import type { Appointment } from '@/schemas/clinic';
import { trialsApi } from '@/store/trials/trialsApi';

import { useMedicines } from '../medicines/useMedicines';
import { useChildProfiles } from '../useFamily';

interface TodayRecords extends DoseRecords {
  foods: RecurringFood[];
  appointments: Appointment[];
}

function useRecurringFoods(now: Date): QueryResult<RecurringFood[]> {
  const profiles = useChildProfiles();
  const { currentData, isError, refetch } = trialsApi.useGetRecurringFoodsQuery(
    toCalendarDate(now)
  );
  return { data: currentData && listPromptableFoods(currentData, profiles), isError, refetch };
}

/** Covers the whole family. The queries change only with the date of `now`. */
export function useTodayRecords(now: Date): QueryResult<TodayRecords> {
  return combineResults<TodayRecords>({
    plans: useRecords({ recordType: 'oitPlan', fieldValues: { active: true } }),
    oitDoses: useRecords({ recordType: 'oitDose', minSortKey: getDoseRangeStart(now) }),
    medicines: useMedicines(),
    doseLogs: useRecords({ recordType: 'doseLog', minSortKey: getDoseRangeStart(now) }),
    appointments: useRecords({ recordType: 'appointment', ...getAppointmentRange(now) }),
    foods: useRecurringFoods(now),
  });
}
