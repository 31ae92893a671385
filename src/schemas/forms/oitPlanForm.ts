import { t } from 'i18next';
import type { z } from 'zod';

import { oitPlanSchema, type OitPlan } from '../oit';
import type { RecordFields } from '../records';
import { createDecimalSchema, formatDecimalInput } from './decimal';
import { createRequiredLineSchema, lineSchema, notesSchema, requireValue } from './fields';

const MIN_DOSE_MG = 0.0001;
const MAX_DOSE_MG = 50_000;

export type OitPlanFields = Omit<RecordFields<'oitPlan'>, 'previousPrescriptions'>;

export type OitPlanFormValues = Omit<OitPlanFields, 'doseMg'> & { doseMg: string };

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
    })
    .refine(({ doseTimes, dailyDoseCount }) => doseTimes.length <= dailyDoseCount, {
      path: ['doseTimes'],
      error: () => t('oit.errors.doseTimes'),
    });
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
    active: plan?.active ?? true,
  };
}
