import type { Allergen, CommonAllergenKey } from './allergenKeys';

export interface LabelData {
  ingredientsText: string;
  /** The ISO 639-1 code of `ingredientsText`, or an empty string when it is unknown. */
  language: string;
  englishText: string;
  /** Tags keep the server's form: "en:sesame-seeds". */
  allergenTags: string[];
  traceTags: string[];
  ingredientTags: string[];
}

/** `mayContain` is the maker's statement, and `possible` an inference. */
export type WarningLevel = 'contains' | 'mayContain' | 'possible';

/** The level of each reason for a warning, in order of precedence. */
export const WARNING_LEVELS_BY_REASON = {
  ingredient: 'contains',
  tag: 'contains',
  statedWarning: 'mayContain',
  traceTag: 'mayContain',
  /** A listed group of allergens whose members are not named: "nuts". */
  generalTerm: 'mayContain',
  /** A word that resembles the allergen: "mozarela", "skimmed mill powder". */
  nearMiss: 'possible',
  /** Two words that can be one food or two: "coconut" and "milk" on consecutive lines. */
  ambiguousJoin: 'possible',
  /** "Nuts" for a peanut allergy: in labelling law it means tree nuts, but not to every maker. */
  ambiguousGroup: 'possible',
  imitation: 'possible',
  /** A flavour that the label's own claim contradicts: "cheese flavour. Free from milk". */
  flavourName: 'possible',
  closeRelative: 'possible',
  /** A compound ingredient or a broad group without a list of its own: "stock", "spices". */
  brandDependent: 'possible',
  /** An additive that is made from one of several foods, none of which is named: "lecithin". */
  unnamedSource: 'possible',
} as const satisfies Record<string, WarningLevel>;

export type WarningReason = keyof typeof WARNING_LEVELS_BY_REASON;

/** Returns true for a `possible` warning whose label may itself name the allergen. */
export function isUncertainReading(reason: WarningReason): boolean {
  return reason === 'nearMiss' || reason === 'ambiguousJoin' || reason === 'ambiguousGroup';
}

export interface LabelWarning {
  allergen: Allergen;
  level: WarningLevel;
  reason: WarningReason;
  /** The whole ingredient or statement as written, or null when the reason comes from a tag. */
  cause: string | null;
  /** Sorted, disjoint character ranges of the result's `text`. */
  spans: { start: number; end: number }[];
}

export interface LabelResult {
  /** The highest-severity finding. `insufficientReason` can also be set beside warnings. */
  verdict: WarningLevel | 'insufficientData' | 'noMatch';
  /** At most one for each allergen, in the order of `WARNING_LEVELS_BY_REASON`. */
  warnings: LabelWarning[];
  /** `truncatedText`: a statement names no food, or the text ends in a bracket or mid-sentence. */
  insufficientReason:
    | 'noIngredients'
    | 'unreadableText'
    | 'truncatedText'
    | 'unsupportedLanguage'
    | 'unmatchableAllergy'
    | null;
  unmatchableAllergens: Allergen[];
  /** Common allergens on the label that are not among the checked allergens. */
  otherAllergens: CommonAllergenKey[];
  otherTraces: CommonAllergenKey[];
  unrecognizedIngredients: string[];
  /** The cleaned ingredient list, which `spans` refer to. */
  text: string;
}
