import { t } from 'i18next';
import { z } from 'zod';

import { instantSchema } from '../primitives';
import { reactionSchema } from '../reaction';
import type { RecordFields } from '../records';
import { lineSchema, notesSchema } from './fields';

export type ReactionFields = Required<RecordFields<'reaction'>>;

/** Only the time is required, so that an entry can be saved during a reaction. */
export function createReactionFormSchema(
  getNow: () => Date
): z.ZodType<ReactionFields, ReactionFields> {
  const { symptoms, severity, photoNames } = reactionSchema.shape;
  return z.object({
    occurredAt: instantSchema.refine(instant => instant <= getNow().toISOString(), {
      error: () => t('validation.futureTime'),
    }),
    food: lineSchema,
    symptoms,
    severity,
    photoNames,
    outcome: notesSchema,
  });
}

export function getReactionFormValues(reaction: ReactionFields): ReactionFields {
  const { occurredAt, food, symptoms, severity, photoNames, outcome } = reaction;
  return { occurredAt, food, symptoms, severity, photoNames, outcome };
}
