import { distance } from 'fastest-levenshtein';

import { memoize } from './memoize';
import type { FoodKey } from './types';
import type { VocabularyIndex } from './vocabulary/vocabularyIndex';

interface Candidate {
  word: string;
  key: FoodKey;
}

const MAX_WORD_LENGTH = 48;
const MIN_EMBEDDED_LENGTH = 4;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const SHARED_PREFIX_LENGTH = 4;
const LENGTH_DIFFERENCES = [0, -1, 1, -2, 2];

function getBucketKey(word: string, length: number): string {
  return word.charAt(0) + length;
}

/** One-word food names by first letter and length, which bounds the comparisons for each word. */
const getCandidateBuckets = memoize((index: VocabularyIndex): Map<string, Candidate[]> => {
  const buckets = new Map<string, Candidate[]>();
  index.meanings.forEach((meaning, word) => {
    if (meaning.type !== 'food' || word.includes(' ')) return;
    const bucketKey = getBucketKey(word, word.length);
    const bucket = buckets.get(bucketKey) ?? [];
    bucket.push({ word, key: meaning.key });
    buckets.set(bucketKey, bucket);
  });
  return buckets;
});

function hasSameLetters(first: string, second: string): boolean {
  return (
    first.split('').every(letter => second.includes(letter)) &&
    second.split('').every(letter => first.includes(letter))
  );
}

/** Short words tolerate only swapped or doubled letters, since one edit turns "mild" into "milk". */
function isNearMiss(word: string, candidate: string, editCount: number): boolean {
  if (editCount > 2) return false;
  if (hasSameLetters(word, candidate)) return true;
  const length = Math.max(word.length, candidate.length);
  if (editCount === 1) return length >= MIN_LENGTH_FOR_ONE_EDIT;
  return (
    length >= MIN_LENGTH_FOR_TWO_EDITS ||
    word.slice(0, SHARED_PREFIX_LENGTH) === candidate.slice(0, SHARED_PREFIX_LENGTH)
  );
}

/** Returns the foods whose names are closest to the unknown `word`: "mozarela" is mozzarella. */
export function findNearMissKeys(word: string, index: VocabularyIndex): FoodKey[] {
  const buckets = getCandidateBuckets(index);
  const nearMisses: { key: FoodKey; editCount: number }[] = [];
  for (const difference of LENGTH_DIFFERENCES) {
    for (const candidate of buckets.get(getBucketKey(word, word.length + difference)) ?? []) {
      const editCount = distance(word, candidate.word);
      if (!isNearMiss(word, candidate.word, editCount)) continue;
      // Levenshtein distance counts a transposition as two edits, but it is one typing error.
      nearMisses.push({
        key: candidate.key,
        editCount: hasSameLetters(word, candidate.word) ? 1 : editCount,
      });
    }
  }
  const minEditCount = Math.min(...nearMisses.map(nearMiss => nearMiss.editCount));
  const closest = nearMisses.filter(nearMiss => nearMiss.editCount === minEditCount);
  return [...new Set(closest.map(nearMiss => nearMiss.key))];
}

/** Returns the foods named inside the unknown `word`, taking the longest name at each letter. */
export function findEmbeddedKeys(word: string, index: VocabularyIndex): FoodKey[] {
  if (word.length > MAX_WORD_LENGTH) return [];
  const keys: FoodKey[] = [];
  let start = 0;
  while (start + MIN_EMBEDDED_LENGTH <= word.length) {
    let end = word.length;
    while (end - start > MIN_EMBEDDED_LENGTH && !index.meanings.has(word.slice(start, end))) end--;
    const meaning = index.meanings.get(word.slice(start, end));
    if (meaning?.type === 'food') keys.push(meaning.key);
    start = meaning?.type === 'food' ? end : start + 1;
  }
  return keys;
}
