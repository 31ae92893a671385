import { subMonths } from 'date-fns/subMonths';

import { toCalendarDate } from '@/domain/dates/calendarDate';
import type { ClinicQuestion, TestResult } from '@/schemas/clinic';
import type { FoodTrial, LadderStep, TrialEntry } from '@/schemas/foodTrial';
import type { ClinicReportFormValues } from '@/schemas/forms/clinicReportForm';
import type { DoseLog, Medicine } from '@/schemas/medicine';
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
  /** Newest first, like `testResults`. The other lists are in ascending order. */
  reactions: Reaction[];
  doseLogs: DoseLog[];
  /** The doses of `reactions`, including those given outside the period. */
  reactionDoses: DoseLog[];
  trials: FoodTrial[];
  trialEntries: TrialEntry[];
  ladderSteps: LadderStep[];
  oitPlans: OitPlan[];
  oitDoses: OitDose[];
  medicines: Medicine[];
  /** Includes those from before the period, with which the clinic compares a new result. */
  testResults: TestResult[];
  questions: ClinicQuestion[];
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

function toLocalDate(instant: string): string {
  return toCalendarDate(new Date(instant));
}

/** True when the ladder had started by the end of the period, and was not complete before it. */
export function isLadderInPeriod(
  trial: FoodTrial,
  steps: LadderStep[],
  { startDate, endDate }: ReportPeriod
): boolean {
  const stepInstants = steps.flatMap(step =>
    [step.doneAt ?? [], step.pauses.map(pause => pause.pausedAt)].flat()
  );
  const dates = [
    trial.prescribedDate ?? toLocalDate(trial.createdAt),
    ...stepInstants.map(toLocalDate),
  ];
  const isCompleteBefore =
    trial.status === 'complete' && dates.every(date => date < (startDate ?? ''));
  return dates.some(date => date <= endDate) && !isCompleteBefore;
}

/** Returns `step` without what happened after the period. */
export function getStepAtEnd(step: LadderStep, { endDate }: ReportPeriod): LadderStep {
  return {
    ...step,
    doneAt: step.doneAt && toLocalDate(step.doneAt) <= endDate ? step.doneAt : null,
    pauses: step.pauses.filter(pause => toLocalDate(pause.pausedAt) <= endDate),
  };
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
