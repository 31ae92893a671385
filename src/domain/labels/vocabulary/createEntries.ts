import { splitList } from '@/domain/foods/tokenizeText';
import type { FoodKey } from '@/domain/foods/types';
import type { KeywordType, VocabularyEntry } from '@/domain/foods/vocabulary/vocabulary';

/** Comma-separated phrases. "oil|fat of coconut" expands to "oil of coconut, fat of coconut". */
export type FoodPhrases = Partial<Record<FoodKey, string>>;
export type KeywordPhrases = Partial<Record<KeywordType, string>>;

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

function parsePhrases(list: string): string[] {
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

export function createNeutralEntry(words: string): VocabularyEntry {
  return { phrases: words.trim().split(/\s+/), meaning: { type: 'neutral' } };
}
