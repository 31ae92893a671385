import { t } from 'i18next';
import { z } from 'zod';

import { oitPlanSchema, type OitPlan, type Prescription } from '../oit';
import type { RecordFields } from '../records';
import { createDecimalSchema, formatDecimalInput } from './decimal';
import { createRequiredLineSchema, lineSchema, notesSchema, requireValue } from './fields';

const MIN_DOSE_MG = 0.0001;
const MAX_DOSE_MG = 50_000;
const MIN_REST_HOURS = 0.25;
const MAX_REST_HOURS = 12;

export type OitPlanFields = Omit<RecordFields<'oitPlan'>, 'previousPrescriptions'>;

export type OitPlanFormValues = Omit<OitPlanFields, 'doseMg' | 'restHours'> & {
  doseMg: string;
  restHours: string;
};

export type PrescriptionFormFields = Prescription & Pick<OitPlan, 'doseTimes'>;

export type PrescriptionFormValues = Omit<PrescriptionFormFields, 'doseMg'> & { doseMg: string };

export function createDoseMgSchema(): z.ZodType<number, string> {
  return requireValue(
    createDecimalSchema({ min: MIN_DOSE_MG, max: MAX_DOSE_MG, unit: t('oit.unit') }),
    () => t('oit.errors.doseMg')
  );
}

export function createOitPlanFormSchema(): z.ZodType<OitPlanFields, OitPlanFormValues> {
  return oitPlanSchema
    .pick({ dailyDoseCount: true, doseTimes: true, active: true })
    .extend({
      food: createRequiredLineSchema(() => t('oit.errors.food')),
      doseMg: createDoseMgSchema(),
      measuredAmount: lineSchema,
      schedule: lineSchema,
      clinicRules: notesSchema,
      restHours: createDecimalSchema({
        min: MIN_REST_HOURS,
        max: MAX_REST_HOURS,
        unit: t('oit.plan.hourUnit'),
      }),
    })
    .refine(({ doseTimes, dailyDoseCount }) => doseTimes.length <= dailyDoseCount, {
      path: ['doseTimes'],
      error: () => t('oit.errors.doseTimes'),
    });
}

export function isLatestPrescription(
  { startedAt }: Pick<Prescription, 'startedAt'>,
  otherPrescriptions: Prescription[]
): boolean {
  return otherPrescriptions.every(other => (other.startedAt ?? '') < (startedAt ?? ''));
}

/**
 * Rejects a future `startedAt`: a format 1 release shows the latest prescription as current, and
 * cannot switch doses at a later time.
 */
export function createPrescriptionFormSchema(
  otherPrescriptions: Prescription[],
  getNow: () => Date
): z.ZodType<PrescriptionFormFields, PrescriptionFormValues> {
  return oitPlanSchema
    .pick({ dailyDoseCount: true, doseTimes: true })
    .extend({
      doseMg: createDoseMgSchema(),
      measuredAmount: lineSchema,
      startedAt: z
        .string()
        .refine(instant => instant <= getNow().toISOString(), {
          error: () => t('oit.errors.futureStart'),
        })
        .refine(instant => otherPrescriptions.every(({ startedAt }) => startedAt !== instant), {
          error: () => t('oit.errors.duplicateStart'),
        })
        .nullable(),
    })
    .refine(
      values =>
        values.doseTimes.length <= values.dailyDoseCount ||
        !isLatestPrescription(values, otherPrescriptions),
      { path: ['doseTimes'], error: () => t('oit.errors.doseTimes') }
    );
}

export function getOitPlanFormValues(plan: OitPlan | null): OitPlanFormValues {
  return {
    food: plan?.food ?? '',
    doseMg: formatDecimalInput(plan?.doseMg ?? null),
    dailyDoseCount: plan?.dailyDoseCount ?? 1,
    measuredAmount: plan?.measuredAmount ?? '',
    schedule: plan?.schedule ?? '',
    doseTimes: plan?.doseTimes ?? [],
    clinicRules: plan?.clinicRules ?? '',
    restHours: formatDecimalInput(plan?.restHours ?? null),
    active: plan?.active ?? true,
  };
}
