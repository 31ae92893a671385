import { t } from 'i18next';
import { z } from 'zod';

import { reactionSchema } from '../reaction';
import type { RecordFields } from '../records';
import { createPastInstantSchema, lineSchema, notesSchema } from './fields';

export type ReactionFields = Required<RecordFields<'reaction'>>;

const reactionFieldsSchema = reactionSchema.pick({
  occurredAt: true,
  food: true,
  eatenAt: true,
  amountEaten: true,
  isThroughBreastMilk: true,
  ruledOutAllergenIds: true,
  symptoms: true,
  notes: true,
  severity: true,
  outcome: true,
  photoNames: true,
  source: true,
});

/** Only the time is required, so that an entry can be saved during a reaction. */
export function createReactionFormSchema(
  getNow: () => Date
): z.ZodType<ReactionFields, ReactionFields> {
  const { symptoms, severity, photoNames } = reactionSchema.shape;
  return z
    .object({
      occurredAt: createPastInstantSchema(getNow),
      food: lineSchema,
      eatenAt: createPastInstantSchema(getNow).nullable(),
      amountEaten: notesSchema,
      isThroughBreastMilk: z.boolean(),
      ruledOutAllergenIds: z.array(z.string()),
      source: reactionSchema.shape.source.unwrap(),
      notes: notesSchema,
      symptoms,
      severity,
      photoNames,
      outcome: notesSchema,
    })
    .refine(({ eatenAt, occurredAt }) => eatenAt === null || eatenAt <= occurredAt, {
      path: ['eatenAt'],
      error: () => t('diary.exposure.afterStart'),
    });
}

export function getReactionFormValues(reaction: ReactionFields): ReactionFields {
  return reactionFieldsSchema.parse(reaction);
}
