import { z } from 'zod';

import { reactionSchema } from '../reaction';
import type { RecordFields } from '../records';
import { createPastInstantSchema, lineSchema, notesSchema } from './fields';

export type ReactionFields = Required<RecordFields<'reaction'>>;

/** Only the time is required, so that an entry can be saved during a reaction. */
export function createReactionFormSchema(
  getNow: () => Date
): z.ZodType<ReactionFields, ReactionFields> {
  const { symptoms, severity, photoNames } = reactionSchema.shape;
  return z.object({
    occurredAt: createPastInstantSchema(getNow),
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
