import { toCalendarDate } from '@/domain/dates/calendarDate';
import type { OitDose, OitPlan } from '@/schemas/oit';

import { getPrescriptionAt, isDoseTaken } from './prescriptions';

interface DoseHistory {
  takenDoses: OitDose[];
  reactionDoses: OitDose[];
  skippedCount: number;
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

/** Returns the taken doses beyond the prescribed count of their local day. `doses` are oldest first. */
export function findExtraDoses(plan: OitPlan, doses: OitDose[]): OitDose[] {
  const countsByDate = new Map<string, number>();
  return doses.filter(isDoseTaken).filter(({ takenAt }) => {
    const date = toCalendarDate(new Date(takenAt));
    const doseCount = (countsByDate.get(date) ?? 0) + 1;
    countsByDate.set(date, doseCount);
    return doseCount > 1 && doseCount > getPrescriptionAt(plan, takenAt).dailyDoseCount;
  });
}
