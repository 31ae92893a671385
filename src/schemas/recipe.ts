import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';
import { swapResultSchema } from './swapResult';

export const recipeSchema = baseRecordSchema.extend({
  recordType: z.literal('recipe'),
  title: z.string(),
  sourceUrl: z.url({ protocol: /^https?$/ }).nullable(),
  rawText: z.string(),
  /** The other children who are eating. */
  siblingIds: z.array(idSchema),
  /** The chosen suggestion's `ruleId` by line key. */
  choices: z.record(z.string(), z.string()),
  savedAt: instantSchema,
  /** The result at the time of saving. Screens show a new check and only compare it with this. */
  result: swapResultSchema,
});

export type Recipe = z.infer<typeof recipeSchema>;

/** The inputs of a swap, which a recipe has before it is saved. */
export type RecipeDraft = Pick<
  Recipe,
  'id' | 'childId' | 'siblingIds' | 'title' | 'rawText' | 'sourceUrl' | 'photoNames'
>;

export type SwapChoices = Recipe['choices'];
