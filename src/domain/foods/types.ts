import type { FoodKey } from './catalog';

export type { FoodKey };

/** UTF-16 offsets into the original text. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface Token extends TextSpan {
  /** A `symbol` is a bullet, a tab or any other character that can separate two items. */
  type: 'word' | 'number' | 'punctuation' | 'symbol';
  /** The normalized text: lowercase, without accents, and stemmed. */
  value: string;
}

export type TextSource = 'recipe' | 'label';

type PossibleReason = 'brandDependent' | 'closeRelative' | 'generalTerm' | 'nearMiss' | 'imitation';

/** `ingredient` is the only reason that makes a match definite. */
export type MatchReason = 'ingredient' | PossibleReason;

/**
 * Every food that a food is, contains or may contain, with the highest-precedence reason for each.
 */
export type FoodContents = ReadonlyMap<FoodKey, MatchReason>;

export interface Qualifiers {
  /** Foods that a claim such as "dairy-free" removes. */
  clearedKeys: readonly FoodKey[];
  /** Foods that a word such as "vegan" lowers to possible. */
  imitatedKeys: readonly FoodKey[];
}

export interface FoodMatch {
  key: FoodKey;
  span: TextSpan;
  /**
   * `qualified`: a qualifier changed the contents, as in "vegan butter". `implied`: the text can be
   * read without this food, as in "regular or light coconut milk".
   */
  certainty: 'exact' | 'qualified' | 'implied' | 'nearMiss';
  contents: FoodContents;
}

export interface TextAnalysis {
  text: string;
  matches: FoodMatch[];
  unrecognizedSpans: TextSpan[];
  /** True when the text names a food or kitchen equipment, and `unrecognizedSpans` is empty. */
  isRecognized: boolean;
}

export type AllergenMatch = {
  spans: TextSpan[];
  /** The matched foods that caused this result, in text order. */
  foodKeys: FoodKey[];
} & ({ level: 'contains'; reason: 'ingredient' } | { level: 'possible'; reason: PossibleReason });

export interface ResolvedAllergen {
  foodKeys: FoodKey[];
  /** Foods that are a possible match for `foodKeys` and are never offered as a substitute. */
  relativeKeys: FoodKey[];
  /** Parts of the free text that are not in the catalog. They are matched as whole words. */
  unresolvedTerms: string[];
}
