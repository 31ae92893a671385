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

export interface LabelWarning {
  allergen: Allergen;
  level: 'contains' | 'mayContain';
  /** `ingredient` and `tag` have the level `contains`, and every other reason `mayContain`. */
  reason:
    | 'ingredient'
    | 'tag'
    | 'statedWarning'
    | 'traceTag'
    | 'imitation'
    | 'closeRelative'
    | 'generalTerm'
    | 'brandDependent'
    | 'nearMiss';
  /** The whole ingredient or statement as written, or null when the reason comes from a tag. */
  cause: string | null;
  /** Sorted, disjoint character ranges of the result's `text`. */
  spans: { start: number; end: number }[];
}

export interface LabelResult {
  /** The highest-severity finding. `insufficientReason` can also be set beside warnings. */
  verdict: 'contains' | 'mayContain' | 'insufficientData' | 'noMatch';
  /** At most one for each allergen, with the level `contains` first. */
  warnings: LabelWarning[];
  insufficientReason:
    'noIngredients' | 'unreadableText' | 'unsupportedLanguage' | 'unmatchableAllergy' | null;
  unmatchableAllergens: Allergen[];
  /** Common allergens on the label that are not among the checked allergens. */
  otherAllergens: CommonAllergenKey[];
  otherTraces: CommonAllergenKey[];
  unrecognizedIngredients: string[];
  /** The cleaned ingredient list, which `spans` refer to. */
  text: string;
}
