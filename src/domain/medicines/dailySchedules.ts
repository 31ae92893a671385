import type { DoseLog, Medicine } from '@/schemas/medicine';

import { getDrugKey, isDoseOfMedicine } from './doses';
import { listDoseSlots, type DoseSlot } from './doseSlots';
import { isAdrenalineDevice } from './medicineStatus';

/** The distinct daily times of all of a child's packs of one drug, earliest first. */
export type DailySchedule = { timeOfDay: string; medicine: Medicine }[];

interface MedicineSlot extends DoseSlot<DoseLog> {
  dueAt: string;
  medicine: Medicine;
}

/** Adrenaline is never a routine dose, so `dailyTimes` left from another `kind` are ignored. */
export function getActiveDailyTimes(medicine: Medicine): string[] {
  return medicine.usedAt !== null || isAdrenalineDevice(medicine) ? [] : medicine.dailyTimes;
}

/** A time that several packs have is assigned to the last of them in `medicines`. */
export function listDailySchedules(medicines: Medicine[]): DailySchedule[] {
  const schedulesByDrugKey = new Map<string, DailySchedule>();
  for (const medicine of medicines) {
    for (const timeOfDay of getActiveDailyTimes(medicine)) {
      const drugKey = getDrugKey(medicine);
      const schedule = schedulesByDrugKey.get(drugKey) ?? [];
      schedulesByDrugKey.set(drugKey, [
        ...schedule.filter(entry => entry.timeOfDay < timeOfDay),
        { timeOfDay, medicine },
        ...schedule.filter(entry => entry.timeOfDay > timeOfDay),
      ]);
    }
  }
  return [...schedulesByDrugKey.values()];
}

export function filterScheduleDoses(schedule: DailySchedule, doses: DoseLog[]): DoseLog[] {
  return doses.filter(dose => schedule.some(({ medicine }) => isDoseOfMedicine(dose, medicine)));
}

/** Returns one slot for each entry of `schedule`, in the dose day of `now`. */
export function listMedicineSlots(
  schedule: DailySchedule,
  doses: DoseLog[],
  now: Date
): MedicineSlot[] {
  const timesOfDay = schedule.map(entry => entry.timeOfDay);
  return listDoseSlots(timesOfDay, filterScheduleDoses(schedule, doses), now).map(
    (slot, index) => ({ ...slot, dueAt: slot.dueAt!, medicine: schedule[index]!.medicine })
  );
}

/** Returns the slot of the dose day's latest elapsed time if no dose is recorded for it. */
export function findOverdueSlot(
  schedule: DailySchedule,
  doses: DoseLog[],
  now: Date
): MedicineSlot | undefined {
  const slot = listMedicineSlots(schedule, doses, now)
    .filter(({ dueAt }) => dueAt <= now.toISOString())
    .at(-1);
  return slot?.doses.length === 0 ? slot : undefined;
}
