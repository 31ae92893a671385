import { z } from 'zod';

import { COMMON_ALLERGEN_KEYS } from './allergenKeys';
import { baseRecordSchema } from './recordEnvelope';

export const ALLERGY_TYPES = ['allergy', 'intolerance'] as const;

export const SEVERITIES = ['mild', 'moderate', 'severe', 'anaphylaxisRisk'] as const;

export const allergySchema = baseRecordSchema.extend({
  recordType: z.literal('allergy'),
  allergenKey: z.enum([...COMMON_ALLERGEN_KEYS, 'custom']),
  customName: z.string().nullable(),
  type: z.enum(ALLERGY_TYPES),
  severity: z.enum(SEVERITIES),
  confirmed: z.boolean(),
  notes: z.string(),
});

export type Allergy = z.infer<typeof allergySchema>;
