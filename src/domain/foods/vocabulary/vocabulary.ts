import type { WordRules } from '../tokenizeText';
import type { FoodKey } from '../types';

export type KeywordType =
  /** Names no food: a unit, a preparation, a utensil. */
  | 'neutral'
  /** A form of the food that the same phrase names: "powder". */
  | 'form'
  /** A product with unknown ingredients, whatever food precedes it: "sauce". */
  | 'product'
  /** Phrase delimiters. */
  | 'and'
  | 'or'
  | 'comma'
  | 'openBracket'
  | 'closeBracket'
  | 'delimiter'
  /** "dairy free" */
  | 'freeSuffix'
  /** "free from dairy" */
  | 'freePrefix'
  /** "without nuts", "size of a walnut" */
  | 'negation'
  /** "walnut-sized" */
  | 'comparisonSuffix'
  /** "butter substitute" */
  | 'imitationSuffix';

export type Meaning =
  | { type: 'food'; key: FoodKey }
  | { type: 'qualifier'; clearedKeys: readonly FoodKey[]; imitatedKeys: readonly FoodKey[] }
  | { type: KeywordType | 'number' | 'unknown' };

export interface VocabularyEntry {
  phrases: string[];
  meaning: Meaning;
}

/** Everything that the matcher knows about one language. */
export interface Vocabulary extends WordRules {
  /** Called once, on first use. When two entries have the same phrase, the first one applies. */
  getEntries: () => VocabularyEntry[];
  /** True when a food name inside a longer word is a definite match, as in "Vollmilchpulver". */
  hasCompoundWords: boolean;
  /** Stemmed words that name an allergen in a claim but are not ingredients: "dairy". */
  claimWords: readonly string[];
  /** Stemmed words that stand for the usual form of a food, as in "oat milk (or regular)". */
  standardWords: readonly string[];
  /** Returns the stems that a stemmed word can be derived from: "slicing" from "slice". */
  getBaseForms: (word: string) => string[];
}
