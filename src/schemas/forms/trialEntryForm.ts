import { t } from 'i18next';
import { z } from 'zod';

import { trialEntrySchema, type TrialEntry } from '../foodTrial';
import type { RecordFields } from '../records';
import { createPastDateSchema, lineSchema, notesSchema, requireValue } from './fields';

export type TrialEntryFields = RecordFields<'trialEntry'>;

type TrialEntryFormValues = Omit<TrialEntryFields, 'outcome'> & {
  outcome: TrialEntry['outcome'] | null;
};

export function createTrialEntryFormSchema(
  today: string
): z.ZodType<TrialEntryFields, TrialEntryFormValues> {
  return z.object({
    date: createPastDateSchema(today),
    amount: lineSchema,
    outcome: requireValue(trialEntrySchema.shape.outcome.nullable(), () =>
      t('trials.errors.outcome')
    ),
    notes: notesSchema,
  });
}

/** `outcome` has no default, so that an entry is never recorded as reaction-free by omission. */
export function getTrialEntryFormValues(
  entry: TrialEntry | null,
  today: string
): TrialEntryFormValues {
  return {
    date: entry?.date ?? today,
    amount: entry?.amount ?? '',
    outcome: entry?.outcome ?? null,
    notes: entry?.notes ?? '',
  };
}
