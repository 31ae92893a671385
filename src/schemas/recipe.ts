import { z } from 'zod';

import { idSchema, instantSchema } from './primitives';
import { baseRecordSchema } from './recordEnvelope';
import { swapResultSchema } from './swapResult';

export const LINE_CLASSES = ['title', 'heading', 'ingredient', 'step'] as const;

export const SUBSTITUTE_AMOUNTS = ['same', 'threeQuarters', 'half', 'pack'] as const;

export const recipeSchema = baseRecordSchema.extend({
  recordType: z.literal('recipe'),
  title: z.string(),
  sourceUrl: z.url({ protocol: /^https?$/ }).nullable(),
  rawText: z.string(),
  /** The other children who are eating. */
  siblingIds: z.array(idSchema),
  /** The chosen option's `ruleId`, or the choice to omit or keep the food, by part key. */
  choices: z.record(z.string(), z.string()),
  /** The parent's corrections to how the text is read, by line key. */
  lineClasses: z.record(z.string(), z.enum(LINE_CLASSES)).default({}),
  notes: z.string().default(''),
  isFavourite: z.boolean().default(false),
  savedAt: instantSchema,
  /** The result at the time of saving. Screens show a new check and only compare it with this. */
  result: swapResultSchema,
});

/** Holds a copy of the labels, so that deleting the scans does not remove their warnings. */
const scannedProductSchema = z.looseObject({
  productKey: z.string(),
  barcode: z.string().nullable(),
  labels: z.array(
    z.object({
      ingredientsText: z.string(),
      language: z.string(),
      englishText: z.string(),
      allergenTags: z.array(z.string()),
      traceTags: z.array(z.string()),
      ingredientTags: z.array(z.string()),
    })
  ),
});

/** A product that the family uses in place of one food. */
export const familySubstituteSchema = baseRecordSchema.extend({
  recordType: z.literal('familySubstitute'),
  /** The id of the replaced food's rule set, or its catalog key when it has none. */
  foodId: z.string(),
  foodName: z.string(),
  name: z.string().min(1),
  ingredientsText: z.string(),
  amount: z.enum(SUBSTITUTE_AMOUNTS),
  /** Set when the ingredients come from a scanned product, whose later scans are screened too. */
  scannedProduct: scannedProductSchema.nullable(),
});

/** "Always use this" for one food in one role. */
export const swapPreferenceSchema = baseRecordSchema.extend({
  recordType: z.literal('swapPreference'),
  foodId: z.string(),
  role: z.string().nullable(),
  /** The result of `getProductId`. */
  productId: z.string(),
});

export type Recipe = z.infer<typeof recipeSchema>;
export type FamilySubstitute = z.infer<typeof familySubstituteSchema>;
export type SwapPreference = z.infer<typeof swapPreferenceSchema>;

/** The inputs of a swap, which a recipe has before it is saved. */
export type RecipeDraft = Pick<
  Recipe,
  | 'id'
  | 'childId'
  | 'siblingIds'
  | 'title'
  | 'rawText'
  | 'sourceUrl'
  | 'photoNames'
  | 'choices'
  | 'lineClasses'
  | 'notes'
>;

export type SwapChoices = Recipe['choices'];
export type LineClasses = Recipe['lineClasses'];
export type LineClass = (typeof LINE_CLASSES)[number];

/**
 * A `ruleId` is "set:role:name", with "#id" added for a product that the app's rules do not name.
 * Returns the part that identifies the product whatever its role and region.
 */
export function getProductId(ruleId: string): string {
  return ruleId.replace(/^.*[:#]/, '');
}

/** Returns undefined for a `choice` that is not a `ruleId`. */
export function getProductName(choice: string): string | undefined {
  return /^[^#\n]*:([^#]+)/.exec(choice)?.[1];
}

/** Returns the line's text from a key of `SwapChoices` or `LineClasses`. */
export function getKeyText(key: string): string {
  return key.replace(/^\d+:|\n\d+$/g, '');
}

/** Returns the names of the substitutes that a saved recipe uses, from its stored fields alone. */
export function listSubstituteNames({
  result,
  choices,
}: Pick<Recipe, 'result' | 'choices'>): string[] {
  const namesByRuleId = new Map(
    result.lines.flatMap(line => line.suggestions).map(({ ruleId, name }) => [ruleId, name])
  );
  const chosenTexts = new Set(Object.keys(choices).map(getKeyText));
  const defaultIds = result.lines.flatMap(({ state, text, suggestions }) =>
    state === 'clash' && !chosenTexts.has(text) ? (suggestions[0]?.ruleId ?? []) : []
  );
  return [...defaultIds, ...Object.values(choices)].flatMap(
    choice => namesByRuleId.get(choice) ?? getProductName(choice) ?? []
  );
}

const searchedFieldsSchema = recipeSchema.pick({ result: true, choices: true });

/** Returns the text that a search finds besides the recipe's own fields. */
export function getRecipeSearchText(payload: object): string {
  const { data } = searchedFieldsSchema.safeParse(payload);
  return data ? listSubstituteNames(data).join(' ') : '';
}
