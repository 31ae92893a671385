import type { WordRules } from '../tokenizeText';
import type { FoodKey, Qualifiers } from '../types';

export type KeywordType =
  /** Names no food: a unit, a preparation, a utensil. */
  | 'neutral'
  /** A form of the food that the same phrase names: "powder". */
  | 'form'
  /** A product with unknown ingredients, whatever food precedes it: "sauce". */
  | 'product'
  /** Names a product after a food, as in "coconut balls", and is neutral otherwise. */
  | 'shape'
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
  | 'imitationSuffix'
  | LabelKeywordType;

/** Keywords of label vocabularies. `domain/labels` resolves them before foods are matched. */
type LabelKeywordType =
  /** "may contain nuts" */
  | 'warningPrefix'
  /** "nuts may be present" */
  | 'warningSuffix'
  /** A warning that also overrides a claim after it: "cannot guarantee free from nuts". */
  | 'disclaimer'
  /** "not", which reverses a claim and never removes a food: "free from nuts but not milk". */
  | 'denial'
  /** "contains no nuts" */
  | 'claimPrefix'
  /** "suitable for", which is a claim only with a `condition`. */
  | 'suitability'
  /** "allergy", "intolerant to" */
  | 'condition'
  /** "contains" */
  | 'declaration'
  /** "ingredients", "except": the foods after it are outside the statement before it. */
  | 'statementEnd'
  /** The "de" of "farine de riz". */
  | 'sourceConnector'
  /** "typical values" */
  | 'nutritionHeading'
  /** "preservative", after which a number can be an additive code. */
  | 'additiveClass';

export type Meaning =
  | { type: 'food'; key: FoodKey }
  | ({ type: 'qualifier' } & Qualifiers)
  /** A qualifier that follows its food: "avoine sans gluten". */
  | ({ type: 'postfixQualifier' } & Qualifiers)
  | { type: KeywordType | 'number' | 'unknown' };

export interface VocabularyEntry {
  phrases: string[];
  meaning: Meaning;
}

/** The matcher's phrases and word rules for one language. */
export interface Vocabulary extends WordRules {
  /** Called once, on first use. When two entries have the same phrase, the first one applies. */
  getEntries: () => VocabularyEntry[];
  /** A vocabulary with the same word rules, whose phrases apply unless `getEntries` has them. */
  baseVocabulary?: Vocabulary;
  /** True when a food name inside a longer word is a definite match, as in "Vollmilchpulver". */
  hasCompoundWords: boolean;
  /** Stemmed words that name an allergen in a claim but are not ingredients: "dairy". */
  claimWords: readonly string[];
  /** Stemmed words that stand for the usual form of a food, as in "oat milk (or regular)". */
  standardWords: readonly string[];
  /** Returns the stems that a stemmed word can be derived from: "slicing" from "slice". */
  getBaseForms: (word: string) => string[];
}
