import { z } from 'zod';

import { instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';
import { swapResultSchema } from './swapResult';

export const recipeSchema = baseRecordSchema.extend({
  recordType: z.literal('recipe'),
  title: z.string(),
  sourceUrl: z.string().nullable(),
  rawText: z.string(),
  savedAt: instantSchema,
  result: swapResultSchema,
});

export type Recipe = z.infer<typeof recipeSchema>;
