import { t } from 'i18next';
import { z } from 'zod';

import { oitDoseSchema, type OitDose } from '../oit';
import type { RecordFields } from '../records';
import { formatDecimalInput } from './decimal';
import { createPastInstantSchema, notesSchema } from './fields';
import { createDoseMgSchema } from './oitPlanForm';

export type OitDoseFields = Omit<RecordFields<'oitDose'>, 'givenBy'>;

export type OitDoseFormValues = Pick<OitDose, 'takenAt' | 'status' | 'cofactors' | 'notes'> & {
  /** One amount for each status, so that a partial dose never inherits the full amount. */
  doseMgByStatus: Record<Exclude<OitDose['status'], 'skipped'>, string>;
  hasReaction: boolean;
  reaction: string;
};

export function createOitDoseFormSchema(
  getNow: () => Date
): z.ZodType<OitDoseFields, OitDoseFormValues> {
  const doseMgSchema = createDoseMgSchema();

  return oitDoseSchema
    .pick({ status: true, cofactors: true })
    .extend({
      takenAt: createPastInstantSchema(getNow),
      doseMgByStatus: z.object({ given: z.string(), partial: z.string() }),
      hasReaction: z.boolean(),
      reaction: notesSchema,
      notes: notesSchema,
    })
    .refine(({ hasReaction, reaction }) => !hasReaction || reaction !== '', {
      path: ['reaction'],
      error: () => t('oit.errors.reaction'),
    })
    .transform(({ doseMgByStatus, hasReaction, reaction, ...values }, context) => {
      const fields = { ...values, reaction: hasReaction ? reaction : null };
      if (values.status === 'skipped') {
        return { ...fields, doseMg: 0 };
      }
      const { data: doseMg, error } = doseMgSchema.safeParse(doseMgByStatus[values.status]);
      if (error) {
        const path = ['doseMgByStatus', values.status];
        context.addIssue({ code: 'custom', path, message: error.issues[0]?.message });
        return z.NEVER;
      }
      return { ...fields, doseMg };
    });
}

export function getOitDoseFormValues(
  dose: Partial<OitDoseFields> & Pick<OitDose, 'takenAt'>,
  prescribedDoseMg: number | null
): OitDoseFormValues {
  const { takenAt, status = 'given', doseMg = prescribedDoseMg, reaction = null } = dose;
  return {
    takenAt,
    status,
    doseMgByStatus: {
      given: formatDecimalInput(status === 'given' ? doseMg : prescribedDoseMg),
      partial: formatDecimalInput(status === 'partial' ? doseMg : null),
    },
    hasReaction: reaction !== null,
    reaction: reaction ?? '',
    cofactors: dose.cofactors ?? [],
    notes: dose.notes ?? '',
  };
}
