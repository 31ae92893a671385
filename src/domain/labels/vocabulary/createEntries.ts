import { splitList, splitWords, type WordRules } from '@/domain/foods/tokenizeText';
import type { FoodKey } from '@/domain/foods/types';
import type {
  Cue,
  KeywordType,
  Vocabulary,
  VocabularyEntry,
} from '@/domain/foods/vocabulary/vocabulary';
import { getPhraseValues } from '@/domain/foods/vocabulary/vocabularyIndex';

/** Comma-separated phrases. "oil|fat of coconut" expands to "oil of coconut, fat of coconut". */
export type FoodPhrases = Partial<Record<FoodKey, string>>;
export type KeywordPhrases = Partial<Record<KeywordType, string>>;
export type CuePhrases = Partial<Record<Cue, string>>;

const OPENING_TYPES: KeywordType[] = [
  'warningPrefix',
  'warningContext',
  'disclaimer',
  'declaration',
  'and',
  'or',
];

function expandAlternatives(phrase: string): string[] {
  if (!phrase.includes('|')) {
    return [phrase];
  }
  return phrase
    .split(' ')
    .map(word => word.split('|'))
    .reduce((prefixes, words) =>
      prefixes.flatMap(prefix => words.map(word => `${prefix} ${word}`))
    );
}

export function parsePhrases(list: string): string[] {
  return splitList(list).flatMap(expandAlternatives);
}

export function createFoodEntries(foods: FoodPhrases): VocabularyEntry[] {
  return Object.entries(foods).map(([key, list]) => ({
    phrases: parsePhrases(list),
    meaning: { type: 'food', key: key as FoodKey },
  }));
}

export function createKeywordEntries(keywords: KeywordPhrases): VocabularyEntry[] {
  return Object.entries(keywords).map(([type, list]) => ({
    phrases: parsePhrases(list),
    meaning: { type: type as KeywordType },
  }));
}

/** `sentenceOpenings` are the words that precede a warning's keyword: "this product is made in". */
export function collectOpeningPhrases(
  keywords: KeywordPhrases,
  { continuation = '' }: CuePhrases,
  sentenceOpenings = ''
): string[] {
  const keywordLists = OPENING_TYPES.map(type => keywords[type] ?? '');
  return [...keywordLists, continuation, sentenceOpenings].flatMap(parsePhrases);
}

export function createNeutralEntry(words: string): VocabularyEntry {
  return { phrases: splitWords(words), meaning: { type: 'neutral' } };
}

export function createCueWords(cues: CuePhrases, rules: WordRules): Vocabulary['cueWords'] {
  return Object.fromEntries(
    Object.entries(cues).map(([cue, list]) => [
      cue,
      parsePhrases(list).map(phrase => getPhraseValues(phrase, rules).join(' ')),
    ])
  );
}
