import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subHours } from 'date-fns/subHours';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import { isImplausibleTime } from '@/domain/dates/futureTime';
import { isDoseOfMedicine, listMedicineSlots } from '@/domain/medicines/doses';
import { listDoseSlots, type DoseSlot } from '@/domain/medicines/doseSlots';
import { isDoseTaken } from '@/domain/oit/prescriptions';
import { normalizeSearchText } from '@/domain/records/searchText';
import { MAX_REST_HOURS } from '@/schemas/forms/oitPlanForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';
import type { OitDose, OitPlan } from '@/schemas/oit';

const APPOINTMENT_LOOKAHEAD_DAYS = 7;

/** Only an OIT dose has a `status`. */
export type RecordedDose = Pick<DoseLog, 'id' | 'givenAt' | 'givenBy'> &
  Partial<Pick<OitDose, 'status'>>;

export interface DoseItem extends DoseSlot<RecordedDose> {
  id: string;
  source: OitPlan | Medicine;
  /** A dose of today's date that counts for no slot of today, such as last night's at 00:10. */
  unmatchedDose: RecordedDose | undefined;
  hasExtraDose: boolean;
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

/** Returns the earliest `takenAt` whose rest period can reach the date of `now`. */
export function getOitRangeStart(now: Date): string {
  return subHours(startOfDay(now), MAX_REST_HOURS).toISOString();
}

export function getAppointmentRange(now: Date): { minSortKey: string; maxSortKey: string } {
  return {
    minSortKey: toCalendarDate(now),
    maxSortKey: toCalendarDate(addDays(now, APPOINTMENT_LOOKAHEAD_DAYS)),
  };
}

function findUnmatchedDose(
  doses: RecordedDose[],
  slots: DoseSlot<RecordedDose>[],
  now: Date
): RecordedDose | undefined {
  return doses
    .filter(dose => isSameDay(dose.givenAt, now) && !slots.some(slot => slot.doses.includes(dose)))
    .at(-1);
}

function listOitItems(plan: OitPlan, oitDoses: OitDose[], now: Date): DoseItem[] {
  const doses = oitDoses
    .filter(dose => dose.parentId === plan.id)
    .map(dose => ({ ...dose, givenAt: dose.takenAt }));
  const slots = listDoseSlots(plan.doseTimes, doses, now);
  const takenDoses = slots.flatMap(slot => slot.doses).filter(isDoseTaken);
  const extraDoses = takenDoses.slice(plan.dailyDoseCount);
  // After the day's last prescribed dose, an empty slot would suggest one more.
  const visibleSlots = slots.filter(
    slot => slot.doses.length > 0 || takenDoses.length < plan.dailyDoseCount
  );
  return visibleSlots.map((slot, index) => ({
    ...slot,
    id: `${plan.id}.${slot.dueAt}`,
    source: plan,
    unmatchedDose: index === 0 ? findUnmatchedDose(doses, slots, now) : undefined,
    hasExtraDose: slot.doses.some(dose => extraDoses.includes(dose)),
  }));
}

function listMedicineItems(medicine: Medicine, doseLogs: DoseLog[], now: Date): DoseItem[] {
  const doses = doseLogs.filter(dose => isDoseOfMedicine(dose, medicine));
  const slots = listMedicineSlots(medicine, doses, now);
  return slots.map((slot, index) => ({
    ...slot,
    // Two packs of one drug share their doses, so they share an item.
    id: `${medicine.childId}.${normalizeSearchText(medicine.name)}.${slot.dueAt}`,
    source: medicine,
    unmatchedDose: index === 0 ? findUnmatchedDose(doses, slots, now) : undefined,
    hasExtraDose: false,
  }));
}

/** Returns one item for each of today's dose times, in time order. `plans` must be active. */
export function listDoseItems(
  { plans, oitDoses, medicines, doseLogs }: DoseRecords,
  now: Date
): DoseItem[] {
  const items = [
    ...plans.flatMap(plan => listOitItems(plan, oitDoses, now)),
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
