import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import { isImplausibleTime } from '@/domain/dates/futureTime';
import {
  filterScheduleDoses,
  listDailySchedules,
  listMedicineSlots,
  type DailySchedule,
} from '@/domain/medicines/dailySchedules';
import { listDoseSlots, type DoseSlot } from '@/domain/medicines/doseSlots';
import { findExtraDoses } from '@/domain/oit/doseHistory';
import { filterPlanDoses, listDuplicatePlans } from '@/domain/oit/duplicatePlans';
import { isDoseTaken } from '@/domain/oit/prescriptions';
import { filterDistinct } from '@/domain/records/digest';
import { getFieldValues } from '@/domain/records/fieldValues';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import type { OitDose, OitPlan } from '@/schemas/oit';

const APPOINTMENT_LOOKAHEAD_DAYS = 7;

/** Only an OIT dose has a `status`. */
export type RecordedDose = Pick<DoseLog, 'id' | 'givenAt' | 'givenBy' | 'conflicts'> &
  Partial<Pick<OitDose, 'status'>>;

export interface DoseItem extends DoseSlot<RecordedDose> {
  id: string;
  source: OitPlan | Medicine;
  /** Doses of today's date that count for no listed slot, such as last night's at 00:10. */
  uncountedDoses: RecordedDose[];
  hasExtraDose: boolean;
  /** True when a dose that is logged now counts for this slot, and is within the schedule. */
  isLoggable: boolean;
}

export interface RestPeriod {
  id: string;
  plan: OitPlan;
  endsAt: string;
}

/** Doses are oldest first. */
export interface DoseRecords {
  plans: OitPlan[];
  oitDoses: OitDose[];
  medicines: Medicine[];
  doseLogs: DoseLog[];
}

export function getAppointmentRange(now: Date): { minSortKey: string; maxSortKey: string } {
  return {
    minSortKey: toCalendarDate(now),
    maxSortKey: toCalendarDate(addDays(now, APPOINTMENT_LOOKAHEAD_DAYS)),
  };
}

function listUncountedDoses(
  doses: RecordedDose[],
  slots: DoseSlot<RecordedDose>[],
  now: Date
): RecordedDose[] {
  return doses.filter(
    dose => isSameDay(dose.givenAt, now) && !slots.some(slot => slot.doses.includes(dose))
  );
}

function listOitItems(plan: OitPlan, { plans, oitDoses }: DoseRecords, now: Date): DoseItem[] {
  const { doseTimes, dailyDoseCount } = plan;
  // Possible duplicates share an item if they prescribe the same amount.
  const [id] = [plan, ...listDuplicatePlans(plan, plans)]
    .filter(otherPlan => otherPlan.doseMg === plan.doseMg)
    .map(otherPlan => otherPlan.id)
    .sort();
  const doses = filterPlanDoses(plan, plans, oitDoses).map(dose => ({
    ...dose,
    givenAt: dose.takenAt,
  }));
  const slots = listDoseSlots(doseTimes, doses, now);
  const dayDoses = slots.flatMap(slot => slot.doses);
  const extraDoses = findExtraDoses(plan, dayDoses);
  // With fewer times than daily doses, one slot holds several.
  const hasUntimedDose = Math.max(slots.length, dayDoses.length) < dailyDoseCount;
  // After the day's last prescribed dose, an empty slot would suggest one more.
  const isDayComplete = dayDoses.filter(isDoseTaken).length >= dailyDoseCount;
  return slots
    .filter(slot => slot.doses.length > 0 || !isDayComplete)
    .map((slot, index) => ({
      ...slot,
      id: `${id}.${slot.dueAt}`,
      source: plan,
      uncountedDoses: index === 0 ? listUncountedDoses(doses, slots, now) : [],
      hasExtraDose: slot.doses.some(dose => extraDoses.includes(dose)),
      isLoggable: slot.isCurrent && (slot.doses.length === 0 || hasUntimedDose),
    }));
}

function listMedicineItems(schedule: DailySchedule, doseLogs: DoseLog[], now: Date): DoseItem[] {
  const doses = filterScheduleDoses(schedule, doseLogs);
  const slots = listMedicineSlots(schedule, doses, now);
  return slots.map(({ medicine, ...slot }, index) => ({
    ...slot,
    id: `${medicine.id}.${slot.dueAt}`,
    source: medicine,
    uncountedDoses: index === 0 ? listUncountedDoses(doses, slots, now) : [],
    hasExtraDose: false,
    isLoggable: slot.isCurrent && slot.doses.length === 0,
  }));
}

/** Returns one item for each of today's dose times, in time order. `plans` must be active. */
export function listDoseItems(records: DoseRecords, now: Date): DoseItem[] {
  const { plans, medicines, doseLogs } = records;
  const items = [
    ...plans.flatMap(plan => listOitItems(plan, records, now)),
    ...listDailySchedules(medicines).flatMap(schedule =>
      listMedicineItems(schedule, doseLogs, now)
    ),
  ];
  const getDueTime = ({ dueAt }: DoseItem): number => (dueAt === null ? 0 : Date.parse(dueAt));
  return filterDistinct(items, item => item.id).sort(
    (first, second) => getDueTime(first) - getDueTime(second)
  );
}

/** A disputed `restHours` counts as its highest value. */
export function listRestPeriods({ plans, oitDoses }: DoseRecords, now: Date): RestPeriod[] {
  const periods = plans.flatMap(plan => {
    const lastDose = filterPlanDoses(plan, plans, oitDoses)
      .filter(dose => isDoseTaken(dose) && !isImplausibleTime(dose.takenAt, now))
      .at(-1);
    const restHours = Math.max(...getFieldValues(plan, 'restHours').map(hours => hours ?? 0));
    if (!lastDose || restHours === 0) {
      return [];
    }
    const end = new Date(Date.parse(lastDose.takenAt) + restHours * millisecondsInHour);
    return end > now ? { id: `${lastDose.id}.${restHours}`, plan, endsAt: end.toISOString() } : [];
  });
  return filterDistinct(periods, period => period.id);
}
