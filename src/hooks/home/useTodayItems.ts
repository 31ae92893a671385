import { toCalendarDate } from '@/domain/dates/calendarDate';
import { listAsNeededItems, type AsNeededItem } from '@/domain/home/asNeededMedicines';
import {
  getAppointmentRange,
  listDoseItems,
  listRestPeriods,
  type DoseItem,
  type RestPeriod,
} from '@/domain/home/todayItems';
import { getDoseRangeStart } from '@/domain/medicines/doseSlots';
import { listPromptableFoods, type RecurringFood } from '@/domain/trials/repeatOffers';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useActivePlans } from '@/hooks/oit/useActivePlans';
import { useChildProfiles } from '@/hooks/useFamily';
import type { Appointment } from '@/schemas/clinic';
import { trialsApi } from '@/store/trials/trialsApi';

import { combineResults, type QueryResult } from '../queryResult';
import { useRecords } from '../useRecords';

export interface TodayItems {
  doseItems: DoseItem[];
  restPeriods: RestPeriod[];
  asNeededItems: AsNeededItem[];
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

/** Covers the whole family. `data` is null when there is no item. */
export function useTodayItems(now: Date): QueryResult<TodayItems | null> {
  const { data: records, ...result } = combineResults({
    plans: useActivePlans(),
    oitDoses: useRecords({ recordType: 'oitDose', minSortKey: getDoseRangeStart(now) }),
    medicines: useMedicines(),
    doseLogs: useRecords({ recordType: 'doseLog', minSortKey: getDoseRangeStart(now) }),
    appointments: useRecords({ recordType: 'appointment', ...getAppointmentRange(now) }),
    foods: useRecurringFoods(now),
  });
  // After a failed refetch, a stale item could say "none recorded" about a recorded dose.
  if (!records || result.isError) {
    return { ...result, data: undefined };
  }
  const items = {
    doseItems: listDoseItems(records, now),
    restPeriods: listRestPeriods(records, now),
    asNeededItems: listAsNeededItems(records.medicines, records.doseLogs, now),
    foods: records.foods,
    appointments: records.appointments,
  };
  return { ...result, data: Object.values(items).some(list => list.length > 0) ? items : null };
}
