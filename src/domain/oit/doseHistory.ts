import { isSameDay } from 'date-fns/isSameDay';

import { isImplausibleTime } from '@/domain/dates/futureTime';
import { getDoseDay } from '@/domain/medicines/doseSlots';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { getPrescriptionAt, isDoseTaken } from './prescriptions';

interface DoseHistory {
  takenDoses: OitDose[];
  reactionDoses: OitDose[];
  skippedCount: number;
}

export interface DoseDaySummary {
  date: Date;
  doses: OitDose[];
  /** Doses of the current calendar date that count for another day, or whose time looks wrong. */
  uncountedDoses: OitDose[];
}

/** A skipped dose is no evidence of tolerance, although its `reaction` is null. */
export function isDoseTakenWithoutReaction(dose: OitDose): boolean {
  return isDoseTaken(dose) && dose.reaction === null;
}

/** Each list keeps the order of `doses`. */
export function summarizeDoseHistory(doses: OitDose[]): DoseHistory {
  const takenDoses = doses.filter(isDoseTaken);
  return {
    takenDoses,
    reactionDoses: doses.filter(dose => dose.reaction !== null),
    skippedCount: doses.length - takenDoses.length,
  };
}

/** Returns the taken doses beyond the prescribed count of their dose day. `doses` are oldest first. */
export function findExtraDoses(plan: OitPlan, doses: OitDose[]): OitDose[] {
  let dayEnd = -Infinity;
  let doseCount = 0;
  return doses.filter(isDoseTaken).filter(({ takenAt }) => {
    if (Date.parse(takenAt) >= dayEnd) {
      dayEnd = getDoseDay(plan.doseTimes, new Date(takenAt)).end;
      doseCount = 0;
    }
    doseCount += 1;
    return doseCount > 1 && doseCount > getPrescriptionAt(plan, takenAt).dailyDoseCount;
  });
}

/** Selects the entries of the dose day of `now`. Each list keeps the order of `doses`. */
export function summarizeDoseDay(plan: OitPlan, doses: OitDose[], now: Date): DoseDaySummary {
  const { date, start, end } = getDoseDay(plan.doseTimes, now);
  const isCounted = ({ takenAt }: OitDose): boolean =>
    Date.parse(takenAt) >= start && Date.parse(takenAt) < end && !isImplausibleTime(takenAt, now);
  return {
    date,
    doses: doses.filter(isCounted),
    uncountedDoses: doses.filter(dose => isSameDay(dose.takenAt, now) && !isCounted(dose)),
  };
}
