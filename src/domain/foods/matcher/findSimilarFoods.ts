import { distance } from 'fastest-levenshtein';

import { filterByLetterMask, getLetterMask } from './letterMask';
import { PRIORITY_FOOD_KEYS } from '../catalog/priorityFoods';
import { memoize } from '../memoize';
import type { FoodKey } from '../types';
import type { Vocabulary } from '../vocabulary/vocabulary';
import { getVocabularyIndex, type VocabularyIndex } from '../vocabulary/vocabularyIndex';

interface Candidate {
  word: string;
  key: FoodKey;
  letterMask: number;
}

const MAX_WORD_LENGTH = 48;
const MIN_EMBEDDED_LENGTH = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const SHARED_PREFIX_LENGTH = 4;
const MAX_EDIT_COUNT = 2;
const LENGTH_DIFFERENCES = [0, -1, 1, -2, 2];

/** Returns the one-word food names that start with `initial`, keyed by their length. */
function groupCandidates(index: VocabularyIndex, initial: string): Map<number, Candidate[]> {
  const buckets = new Map<number, Candidate[]>();
  for (const partitionKey of [...index.getPartitionKeys()].filter(key => key[0] === initial)) {
    index.getWords(partitionKey).forEach(word => {
      const key = index.getFoodKey(word);
      if (!key) {
        return;
      }
      const bucket = buckets.get(word.length) ?? [];
      bucket.push({ word, key, letterMask: getLetterMask(word) });
      buckets.set(word.length, bucket);
    });
  }
  return buckets;
}

const getCandidateLookup = memoize((index: VocabularyIndex) =>
  memoize((initial: string) => groupCandidates(index, initial))
);

export function* prepareNearMissIndex(index: VocabularyIndex): Generator<void> {
  for (const partitionKey of index.getPartitionKeys()) {
    getCandidateLookup(index)(partitionKey.charAt(0));
    yield;
  }
}

/** Keyed by the name without its first letter, because a bucket lookup requires that letter. */
const KEYS_BY_NAME_SUFFIX = new Map(
  PRIORITY_FOOD_KEYS.filter(key => key.length >= MIN_LENGTH_FOR_ONE_EDIT).map(key => [
    key.slice(1),
    key,
  ])
);

/** Returns the typing errors between `word` and `candidate`, or null when they are not similar. */
function countTypingErrors(word: string, letterMask: number, candidate: Candidate): number | null {
  // Swapped or doubled letters are one error in a word of any length: "mlik", "eggg".
  if (letterMask === candidate.letterMask) {
    return distance(word, candidate.word) <= MAX_EDIT_COUNT ? 1 : null;
  }

  const length = Math.max(word.length, candidate.word.length);
  const allowsTwoEdits =
    length >= MIN_LENGTH_FOR_TWO_EDITS ||
    (word.length >= SHARED_PREFIX_LENGTH &&
      candidate.word.startsWith(word.slice(0, SHARED_PREFIX_LENGTH)));
  const lengthDifference = candidate.word.length - word.length;
  // A short word allows no edit, since one turns "mill" into "milk".
  const canBeSimilar =
    allowsTwoEdits ||
    (length >= MIN_LENGTH_FOR_ONE_EDIT &&
      Math.abs(lengthDifference) <= 1 &&
      filterByLetterMask([candidate], letterMask, 1, lengthDifference).length > 0);
  if (!canBeSimilar) {
    return null;
  }
  const editCount = distance(word, candidate.word);
  return editCount <= (allowsTwoEdits ? MAX_EDIT_COUNT : 1) ? editCount : null;
}

/** Returns the foods whose names are closest to the unknown `word`: "mozarela" is mozzarella. */
export function findNearMissKeys(word: string, index: VocabularyIndex): FoodKey[] {
  const buckets = getCandidateLookup(index)(word.charAt(0));
  const letterMask = getLetterMask(word);
  const nearMisses: { key: FoodKey; errorCount: number }[] = [];
  for (const difference of LENGTH_DIFFERENCES) {
    const bucket = buckets.get(word.length + difference) ?? [];
    const candidates =
      word.length < SHARED_PREFIX_LENGTH
        ? bucket.filter(candidate => candidate.letterMask === letterMask)
        : filterByLetterMask(bucket, letterMask, MAX_EDIT_COUNT, difference);
    for (const candidate of candidates) {
      const errorCount = countTypingErrors(word, letterMask, candidate);
      if (errorCount !== null) {
        nearMisses.push({ key: candidate.key, errorCount });
      }
    }
  }
  const suffixKey = KEYS_BY_NAME_SUFFIX.get(word) ?? KEYS_BY_NAME_SUFFIX.get(word.slice(1));
  if (suffixKey) {
    nearMisses.push({ key: suffixKey, errorCount: 1 });
  }
  if (nearMisses.length === 0) {
    return [];
  }
  const minErrorCount = Math.min(...nearMisses.map(nearMiss => nearMiss.errorCount));
  const closest = nearMisses.filter(nearMiss => nearMiss.errorCount === minErrorCount);
  return [...new Set(closest.map(nearMiss => nearMiss.key))];
}

/**
 * Returns the foods named inside the compound `word`, taking the longest known word at each letter.
 */
export function findEmbeddedKeys(word: string, index: VocabularyIndex): FoodKey[] {
  if (word.length > MAX_WORD_LENGTH) {
    return [];
  }
  const keys: FoodKey[] = [];
  let start = 0;
  while (start + MIN_EMBEDDED_LENGTH <= word.length) {
    let end = word.length;
    while (end - start > MIN_EMBEDDED_LENGTH && !index.getMeaning(word.slice(start, end))) {
      end--;
    }
    const key = index.getFoodKey(word.slice(start, end));
    if (key) {
      keys.push(key);
    }
    start = key ? end : start + 1;
  }
  return keys;
}

/** Returns the foods whose names start or end `word`: "wheatstarch", but not "imported". */
export function findAffixKeys(word: string, vocabulary: Vocabulary): FoodKey[] {
  const index = getVocabularyIndex(vocabulary);
  const affixes = (vocabulary.cueWords.shortPrefix ?? []).filter(prefix => word.startsWith(prefix));
  for (
    let length = MIN_EMBEDDED_LENGTH;
    length < Math.min(word.length, MAX_WORD_LENGTH);
    length++
  ) {
    affixes.push(word.slice(0, length), word.slice(-length));
  }
  return affixes.map(affix => index.getFoodKey(affix)).filter(key => key !== null);
}
