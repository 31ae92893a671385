import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import { isImplausibleTime } from '@/domain/dates/futureTime';
import { getDrugKey, isDoseOfMedicine, listMedicineSlots } from '@/domain/medicines/doses';
import { listDoseSlots, type DoseSlot } from '@/domain/medicines/doseSlots';
import { findExtraDoses } from '@/domain/oit/doseHistory';
import { isDoseTaken } from '@/domain/oit/prescriptions';
import { isPossibleDuplicatePlan } from '@/domain/sync/duplicateRecords';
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
  // Plans that may be duplicates share their doses, and an item if they prescribe the same amount.
  const samePlans = plans.filter(other => other === plan || isPossibleDuplicatePlan(plan, other));
  const { id } = samePlans.find(other => other.doseMg === plan.doseMg)!;
  const doses = oitDoses
    .filter(dose => samePlans.some(other => other.id === dose.parentId))
    .map(dose => ({ ...dose, givenAt: dose.takenAt }));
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

function listMedicineItems(medicine: Medicine, doseLogs: DoseLog[], now: Date): DoseItem[] {
  const doses = doseLogs.filter(dose => isDoseOfMedicine(dose, medicine));
  const slots = listMedicineSlots(medicine, doses, now);
  return slots.map((slot, index) => ({
    ...slot,
    // Two packs of one drug share their doses, so they share an item.
    id: `${getDrugKey(medicine)}.${slot.dueAt}`,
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
    ...medicines.flatMap(medicine => listMedicineItems(medicine, doseLogs, now)),
  ];
  const getDueTime = ({ dueAt }: DoseItem): number => (dueAt === null ? 0 : Date.parse(dueAt));
  return [...new Map(items.map(item => [item.id, item])).values()].sort(
    (first, second) => getDueTime(first) - getDueTime(second)
  );
}

export function listRestPeriods({ plans, oitDoses }: DoseRecords, now: Date): RestPeriod[] {
  return plans.flatMap(plan => {
    const lastDose = oitDoses
      .filter(dose => dose.parentId === plan.id && isDoseTaken(dose))
      .filter(dose => !isImplausibleTime(dose.takenAt, now))
      .at(-1);
    if (!lastDose || plan.restHours === null) {
      return [];
    }
    const end = new Date(Date.parse(lastDose.takenAt) + plan.restHours * millisecondsInHour);
    return end > now ? { plan, endsAt: end.toISOString() } : [];
  });
}
