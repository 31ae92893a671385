import { endOfDay } from 'date-fns/endOfDay';
import { subHours } from 'date-fns/subHours';

import { isImplausibleTime } from '@/domain/dates/futureTime';
import { getActiveDailyTimes } from '@/domain/medicines/dailySchedules';
import {
  getDrugKey,
  isDoseOfMedicine,
  isSameDrug,
  RECENT_DOSE_HOURS,
} from '@/domain/medicines/doses';
import { getMedicineStatus } from '@/domain/medicines/medicineStatus';
import type { DoseLog, Medicine } from '@/schemas/medicine';

/** One child's recent doses of a drug that has no daily time. */
export interface AsNeededItem {
  /** Future-dated only if every dose of the item is. */
  lastDose: DoseLog;
  pastDoseCount: number;
  /** Excludes `lastDose`. */
  futureDoses: DoseLog[];
  /** Undefined for a drug that is not in the child's medicines. */
  medicine: Medicine | undefined;
}

function hasDailyTime(medicine: Medicine): boolean {
  return getActiveDailyTimes(medicine).length > 0;
}

/** `doseLogs` are oldest first. Adrenaline is omitted, because it has its own banner. */
export function listAsNeededItems(
  medicines: Medicine[],
  doseLogs: DoseLog[],
  now: Date
): AsNeededItem[] {
  const dailyMedicines = medicines.filter(hasDailyTime);
  const minGivenAt = subHours(now, RECENT_DOSE_HOURS).toISOString();
  const maxGivenAt = endOfDay(now).toISOString();
  const isFutureDose = (dose: DoseLog): boolean => isImplausibleTime(dose.givenAt, now);
  const doses = doseLogs
    .filter(
      dose => dose.givenAt >= minGivenAt && (dose.givenAt <= maxGivenAt || !isFutureDose(dose))
    )
    .filter(dose => !dose.isAdrenaline)
    .filter(dose => !dailyMedicines.some(medicine => isDoseOfMedicine(dose, medicine)));

  return doses.flatMap(dose => {
    const drugDoses = doses.filter(
      otherDose => otherDose.childId === dose.childId && isSameDrug(otherDose, dose)
    );
    const pastDoses = drugDoses.filter(otherDose => !isFutureDose(otherDose));
    if (dose !== (pastDoses.at(-1) ?? drugDoses[0])) {
      return [];
    }
    return {
      lastDose: dose,
      pastDoseCount: pastDoses.length,
      futureDoses: drugDoses.slice(drugDoses.indexOf(dose) + 1),
      medicine: medicines.find(medicine => isDoseOfMedicine(dose, medicine)),
    };
  });
}

/** Returns one unfinished pack of each antihistamine without a daily time, unexpired if possible. */
export function listAsNeededAntihistamines(medicines: Medicine[], now: Date): Medicine[] {
  const dailyDrugKeys = medicines.filter(hasDailyTime).map(getDrugKey);
  const packsByDrugKey = new Map<string, Medicine>();
  for (const pack of medicines.filter(({ kind, usedAt }) => kind === 'antihistamine' && !usedAt)) {
    const drugKey = getDrugKey(pack);
    const selectedPack = packsByDrugKey.get(drugKey);
    const isPreferred = !selectedPack || getMedicineStatus(selectedPack, now) === 'expired';
    if (isPreferred && !dailyDrugKeys.includes(drugKey)) {
      packsByDrugKey.set(drugKey, pack);
    }
  }
  return [...packsByDrugKey.values()];
}
