import { t } from 'i18next';
import { z } from 'zod';

import { doseLogSchema, type DoseLog } from '../medicine';
import { doseAmountSchema } from './doseAmount';
import { createPastInstantSchema, createRequiredLineSchema } from './fields';

export type DoseSource = Pick<DoseLog, 'medicineId' | 'drug' | 'amount' | 'isAdrenaline'>;

export type DoseLogFormValues = DoseSource &
  Pick<DoseLog, 'givenAt'> & { shouldMarkDeviceUsed: boolean };

export function createDoseLogFormSchema(
  getNow: () => Date
): z.ZodType<DoseLogFormValues, DoseLogFormValues> {
  const { medicineId, isAdrenaline } = doseLogSchema.shape;
  return z.object({
    medicineId,
    drug: createRequiredLineSchema(() => t('medicines.errors.drug')),
    amount: doseAmountSchema,
    isAdrenaline,
    givenAt: createPastInstantSchema(getNow),
    shouldMarkDeviceUsed: z.boolean(),
  });
}

export function getDoseLogFormValues(
  { medicineId, drug, amount, isAdrenaline }: DoseSource,
  givenAt: string
): DoseLogFormValues {
  return { medicineId, drug, amount, isAdrenaline, givenAt, shouldMarkDeviceUsed: true };
}
