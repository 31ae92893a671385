import { subMonths } from 'date-fns/subMonths';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import type { FoodTrial, LadderStep, TrialEntry } from '@/schemas/foodTrial';
import type { ClinicReportFormValues } from '@/schemas/forms/clinicReportForm';
import type { DoseLog } from '@/schemas/medicine';
import type { OitDose, OitPlan } from '@/schemas/oit';
import type { Reaction } from '@/schemas/reaction';

/** Each photo adds a few hundred kilobytes to one HTML string that a web view has to load. */
export const MAX_REPORT_PHOTO_COUNT = 30;

/** The limit for each record type. */
export const MAX_REPORT_RECORD_COUNT = 3000;

/** Inclusive local dates. A null `startDate` has no lower bound. */
export interface ReportPeriod {
  startDate: string | null;
  endDate: string;
}

export interface ReportRecords {
  /** Newest first. The other lists are in ascending order. */
  reactions: Reaction[];
  doseLogs: DoseLog[];
  /** The doses of `reactions`, including those given outside the period. */
  reactionDoses: DoseLog[];
  trials: FoodTrial[];
  trialEntries: TrialEntry[];
  ladderSteps: LadderStep[];
  oitPlans: OitPlan[];
  oitDoses: OitDose[];
  hasUnreadableRecords: boolean;
}

export function getReportPeriod(values: ClinicReportFormValues, now: Date): ReportPeriod {
  const endDate = toCalendarDate(now);
  switch (values.periodName) {
    case 'threeMonths':
      return { startDate: toCalendarDate(subMonths(now, 3)), endDate };
    case 'year':
      return { startDate: toCalendarDate(subMonths(now, 12)), endDate };
    case 'all':
      return { startDate: null, endDate };
    case 'custom':
      return { startDate: values.startDate, endDate: values.endDate };
  }
}

export interface OitDoseRun {
  firstDose: OitDose;
  lastDose: OitDose;
  doseCount: number;
}

function isMergeableDose({ status, reaction, cofactors, notes }: OitDose): boolean {
  return status === 'given' && reaction === null && cofactors.length === 0 && !notes;
}

/** Merges consecutive given `doses` with equal `doseMg` and no reaction, cofactor or note. */
export function groupOitDoses(doses: OitDose[]): OitDoseRun[] {
  const runs: OitDoseRun[] = [];
  for (const dose of doses) {
    const run = runs.at(-1);
    if (
      run?.lastDose.doseMg === dose.doseMg &&
      isMergeableDose(run.lastDose) &&
      isMergeableDose(dose)
    ) {
      run.lastDose = dose;
      run.doseCount += 1;
    } else {
      runs.push({ firstDose: dose, lastDose: dose, doseCount: 1 });
    }
  }
  return runs;
}
