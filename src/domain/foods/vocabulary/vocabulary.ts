import type { WordRules } from '../tokenizeText';
import type { FoodKey, Qualifiers, TextSpan } from '../types';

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
  /** Starts a warning only when its sentence names a food: "factory". */
  | 'warningContext'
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

export type Cue =
  /** Names an allergen in a claim, but is not an ingredient: "dairy". */
  | 'claim'
  /** Stands for the usual form of a food: "oat milk (or regular)". */
  | 'standard'
  /** Marks a clause that names an alternative to the preceding food: "whole works too". */
  | 'alternative'
  /** Precedes a food that is not the line's main ingredient: "with". */
  | 'accompaniment'
  /** Precedes what an ingredient is used for: "for". */
  | 'purpose'
  /** Precedes a brand or a variety: "such as". */
  | 'example'
  /** Makes a line without a food complete: "toothpicks". */
  | 'equipment'
  /** Makes a dish of the meat or fish after it: "sticky". */
  | 'dishAdjective'
  /** Makes a coated dish of the meat, fish or vegetable after it: "fried". */
  | 'coating'
  /** Makes a dish of the food before it: "mess". */
  | 'dishNoun'
  /** A cut of the food before it in the plural, but a baked dish in the singular: "slice". */
  | 'singularDishNoun'
  /** An ingredient in the singular, but a product in the plural: "creams". */
  | 'pluralDishNoun'
  /** A portion of a baked dish: "tray". */
  | 'portion'
  /** Joins the foods in the name of a dish: "beef in ale". */
  | 'dishConnector'
  /** Shows that meat or fish is a plain ingredient: "diced". */
  | 'rawState'
  /** Holds a product that a line can name by its flavour alone: "1 carton leek and potato". */
  | 'container'
  /** Precedes the food that an imitation replaces: the "to" of "alternative to cream". */
  | 'imitationConnector'
  /** Names a fish product, or a part of the shellfish before it: "roe". */
  | 'shellfishPart'
  /** States whether a part is kept: the "on" of "roe on". */
  | 'attachment'
  /** A unit that pasted text can join to the next word: "250mlcream". */
  | 'unit'
  /** A food name of three letters that starts few other words: "egg". */
  | 'shortPrefix'
  | LabelCue;

type LabelCue =
  /** Cannot be the last word of a label: "of". */
  | 'continuation'
  /** Reverses the claim before it: "Dairy free? No". */
  | 'negativeAnswer'
  /** Confirms the claim before it: "Dairy free? Yes". */
  | 'positiveAnswer'
  /** Shows that an unknown last word after it is cut off: "may conta". */
  | 'modal'
  /** Starts a clause whose verb follows its list of foods: German "kann". */
  | 'verbFinalStart'
  /** Completes such a clause: "enthalten". */
  | 'finalVerb'
  /** Stands for allergens without naming one: "may contain other allergens". */
  | 'allergens'
  /** Completes a statement without being a food: "may contain bones". */
  | 'nonFood'
  /** Can follow its food: "milk traces". */
  | 'trace'
  /** A word of a warning that can apply to the claim before it: "cannot guarantee". */
  | 'retraction'
  /** Starts a clause that limits the claim before it: "but". */
  | 'contrast'
  /** Ends a clause that refers to the claim before it: "but our suppliers do". */
  | 'backReference'
  /** Can stand for a claim's food in a list: "handles them and milk". */
  | 'pronoun'
  /** Ends a list item or a subclause without punctuation: "them along with milk". */
  | 'clauseConnector'
  /** A verb whose pronoun is a food, not the product: "our suppliers handle them". */
  | 'handling'
  /** Shows that a sentence is about a maker's other products: "also", "same". */
  | 'sharedUse'
  /** Adds nothing to the allergen beside it in a claim: "derivatives", and an article after it. */
  | 'derivative'
  /** Makes the food beside it the name of a flavour. */
  | 'flavour'
  /** Describes an additive in a claim: "free from artificial colours". */
  | 'additive'
  /** A food in an ingredient list, but a nutrient in a nutrition table: German "Eiweiß". */
  | 'nutrient';

/** A word that stands for the food `key` when one of `cueWords` is near: "goat, crumbled". */
export interface ShortName {
  key: FoodKey;
  cueWords: readonly string[];
  /** When set, `key` is possible without a cue unless one of these is near: "goat, cubed". */
  literalCueWords?: readonly string[];
  /** `key` is possible when one of these is near: "1 pint vanilla". */
  possibleCueWords?: readonly string[];
  /** What the plural means whatever the cues: "bourbons" are `key`, and "strawberries" are not. */
  pluralMeaning?: 'shortName' | 'literal';
}

export interface CompoundRules {
  /** Two-letter words that are common in compounds. Others would make any word splittable. */
  shortParts: readonly string[];
  /** The inflections and linking elements that can follow any part. */
  partEndings: readonly string[];
}

/** The matcher's phrases and word rules for one language. */
export interface Vocabulary extends WordRules {
  /** When two entries have the same phrase, the first one applies. */
  getEntries: () => Iterable<VocabularyEntry>;
  /** A vocabulary with the same word rules, whose phrases apply unless `getEntries` has them. */
  baseVocabulary?: Vocabulary;
  /** Set when a food name inside a longer word is a definite match, as in "Vollmilchpulver". */
  compoundRules?: CompoundRules;
  /** Matches a plural noun as it is written. */
  pluralPattern?: RegExp;
  /** Stemmed words. A cue keeps its own meaning, and changes how the terms near it are read. */
  cueWords: Partial<Record<Cue, readonly string[]>>;
  /** Keyed by the stemmed word. */
  shortNames?: ReadonlyMap<string, ShortName>;
  /** Returns the stems that a stemmed word can be derived from: "slicing" from "slice". */
  getBaseForms: (word: string) => string[];
}

export function isCue(
  term: { value: string } | undefined,
  cue: Cue,
  { cueWords }: Vocabulary
): boolean {
  return term !== undefined && (cueWords[cue]?.includes(term.value) ?? false);
}

export function isPlural(
  { start, end }: TextSpan,
  text: string,
  { pluralPattern }: Vocabulary
): boolean {
  return pluralPattern?.test(text.slice(start, end)) ?? false;
}
