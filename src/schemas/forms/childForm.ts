import { t } from 'i18next';
import { z } from 'zod';

import type { Child } from '../child';
import type { RecordFields } from '../records';
import { createDecimalSchema, formatDecimalInput } from './decimal';
import { createPastDateSchema, createRequiredLineSchema } from './fields';

export type ChildFormValues = Pick<Child, 'name' | 'dob' | 'hasAsthma' | 'photoNames'> & {
  weightKg: string;
};

export function createChildFormSchema(
  today: string
): z.ZodType<RecordFields<'child'>, ChildFormValues> {
  return z
    .object({
      name: createRequiredLineSchema(() => t('children.errors.nameRequired')),
      dob: createPastDateSchema(today, () => t('children.errors.futureBirthDate')).nullable(),
      weightKg: createDecimalSchema({ min: 0.5, max: 200, unit: t('children.weightUnit') }),
      hasAsthma: z.boolean(),
      photoNames: z.array(z.string()),
    })
    .transform(fields => ({ ...fields, weightEntry: null }));
}

export function getChildFormValues(child?: Child): ChildFormValues {
  return {
    name: child?.name ?? '',
    dob: child?.dob ?? null,
    weightKg: formatDecimalInput(child?.weightKg ?? null),
    hasAsthma: child?.hasAsthma ?? false,
    photoNames: child?.photoNames ?? [],
  };
}
