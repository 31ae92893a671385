import { z } from 'zod';

import { COMMON_ALLERGEN_KEYS } from './allergenKeys';

// The objects are loose because a saved recipe stores this JSON, and a newer app may add fields.

const allergenSchema = z.looseObject({
  allergenKey: z.enum([...COMMON_ALLERGEN_KEYS, 'custom']),
  customName: z.string().nullable(),
});

const lineWarningSchema = z.looseObject({
  childId: z.string(),
  allergen: allergenSchema,
  level: z.enum(['contains', 'possible']),
  reason: z.enum([
    'ingredient',
    'brandDependent',
    'closeRelative',
    'generalTerm',
    'nearMiss',
    'imitation',
  ]),
  /** Character ranges of the line's `text` that caused the warning. */
  spans: z.array(z.object({ start: z.number(), end: z.number() })),
});

const suggestionSchema = z.looseObject({
  ruleId: z.string(),
  rank: z.literal([1, 2]),
  name: z.string(),
  qty: z.number().nullable(),
  unit: z.string().nullable(),
  /** A measurable amount such as "¾ cup", or the ratio in words when `qty` is null. */
  amountText: z.string(),
  /** The scaled components of a home-made substitute, or how to use the substitute. */
  preparation: z.string().nullable(),
  /** The substitute's entry for an ingredient list. */
  adaptedText: z.string(),
  tasteNote: z.string(),
  textureNote: z.string(),
  containsCommonAllergens: z.array(z.enum(COMMON_ALLERGEN_KEYS)),
  isShopBought: z.boolean(),
  /** The unselected siblings that the substitute does not suit. */
  unsuitableChildIds: z.array(z.string()),
});

const ingredientLineSchema = z.looseObject({
  text: z.string(),
  state: z.enum(['heading', 'clash', 'possible', 'unrecognized', 'noMatch']),
  qty: z.number().nullable(),
  unit: z.string().nullable(),
  name: z.string(),
  /** Also true for a line with warnings, whose unknown words may name a further food. */
  hasUnrecognizedText: z.boolean(),
  warnings: z.array(lineWarningSchema),
  suggestions: z.array(suggestionSchema).max(2),
});

const methodStepSchema = z.looseObject({
  text: z.string(),
  /** Warnings only for foods that the ingredient list does not cover. */
  warnings: z.array(lineWarningSchema),
});

export const swapResultSchema = z.looseObject({
  title: z.string().nullable(),
  /** Warnings for foods that the title names and the ingredient list lacks. */
  titleWarnings: z.array(lineWarningSchema),
  lines: z.array(ingredientLineSchema),
  method: z.array(methodStepSchema),
  /** Unconfirmed allergies: they screen substitutes, but lines are not matched against them. */
  uncheckedAllergies: z.array(z.looseObject({ childId: z.string(), allergen: allergenSchema })),
  /** Children without a confirmed allergy, for whom nothing was matched. */
  uncheckedChildIds: z.array(z.string()),
  /** Free text of confirmed allergies that is not in the catalog, so only its words were matched. */
  unresolvedTerms: z.array(z.string()),
});

export type LineWarning = z.infer<typeof lineWarningSchema>;
export type Suggestion = z.infer<typeof suggestionSchema>;
export type IngredientLine = z.infer<typeof ingredientLineSchema>;
export type CheckedText = z.infer<typeof methodStepSchema>;
export type SwapResult = z.infer<typeof swapResultSchema>;
