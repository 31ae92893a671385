import { z } from 'zod';

import { COMMON_ALLERGEN_KEYS } from './allergenKeys';

const commonAllergenKeysSchema = z.array(z.enum(COMMON_ALLERGEN_KEYS));

const allergenSchema = z.object({
  allergenKey: z.enum([...COMMON_ALLERGEN_KEYS, 'custom']),
  customName: z.string().nullable(),
});

export const labelDataSchema = z.looseObject({
  ingredientsText: z.string(),
  /** The ISO 639-1 code of `ingredientsText`, or an empty string when it is unknown. */
  language: z.string(),
  englishText: z.string(),
  /** Tags keep the server's form: "en:sesame-seeds". */
  allergenTags: z.array(z.string()),
  traceTags: z.array(z.string()),
  ingredientTags: z.array(z.string()),
});

const labelWarningSchema = z.looseObject({
  allergen: allergenSchema,
  level: z.enum(['contains', 'mayContain']),
  /** `ingredient` and `tag` have the level `contains`, and every other reason `mayContain`. */
  reason: z.enum([
    'ingredient',
    'tag',
    'statedWarning',
    'traceTag',
    'imitation',
    'closeRelative',
    'generalTerm',
    'brandDependent',
    'nearMiss',
  ]),
  /** The whole ingredient or statement as written, or null when the only evidence is a tag. */
  cause: z.string().nullable(),
  /** Sorted, disjoint character ranges of the result's `text`. */
  spans: z.array(z.object({ start: z.number(), end: z.number() })),
});

export const labelResultSchema = z.looseObject({
  /** The most serious finding. `insufficientReason` can also be set beside warnings. */
  verdict: z.enum(['contains', 'mayContain', 'insufficientData', 'noMatch']),
  /** At most one for each allergen, with the level `contains` first. */
  warnings: z.array(labelWarningSchema),
  insufficientReason: z
    .enum(['noIngredients', 'unreadableText', 'unsupportedLanguage', 'unmatchableAllergy'])
    .nullable(),
  unmatchableAllergens: z.array(allergenSchema),
  /** Common allergens on the label that are not among the checked allergens. */
  otherAllergens: commonAllergenKeysSchema,
  otherTraces: commonAllergenKeysSchema,
  unrecognizedIngredients: z.array(z.string()),
  /** The ingredient list without emphasis marks, which `spans` refer to. */
  text: z.string(),
});

export type LabelData = z.infer<typeof labelDataSchema>;
export type LabelWarning = z.infer<typeof labelWarningSchema>;
export type LabelResult = z.infer<typeof labelResultSchema>;
