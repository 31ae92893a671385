import { memoize } from '../memoize';
import type { CompoundRules } from '../vocabulary/vocabulary';
import type { VocabularyIndex } from '../vocabulary/vocabularyIndex';

interface Search {
  word: string;
  index: VocabularyIndex;
  rules: CompoundRules;
  /** The offsets from which the rest of `word` cannot be split. */
  failedOffsets: number[];
}

const MAX_WORD_LENGTH = 48;
const MIN_PART_LENGTH = 3;

/** Returns `words`, longest first, keyed by their first `MIN_PART_LENGTH` letters. */
function groupByPrefix(words: string[]): Map<string, string[]> {
  const wordsByPrefix = new Map<string, string[]>();
  const parts = words.filter(word => word.length >= MIN_PART_LENGTH);
  for (const part of parts.sort((first, second) => second.length - first.length)) {
    const prefix = part.slice(0, MIN_PART_LENGTH);
    wordsByPrefix.set(prefix, [...(wordsByPrefix.get(prefix) ?? []), part]);
  }
  return wordsByPrefix;
}

const getPartLookup = memoize((index: VocabularyIndex) =>
  memoize((partitionKey: string) => groupByPrefix(index.getWords(partitionKey)))
);

/** Returns the known words that share their first letters with `word` at `start`, longest first. */
function getCandidateParts({ word, index, rules }: Search, start: number): string[] {
  const partitionKey = word.slice(start, start + 2);
  if (!index.getPartitionKeys().has(partitionKey)) {
    return [];
  }
  const prefix = word.slice(start, start + MIN_PART_LENGTH);
  const parts = getPartLookup(index)(partitionKey).get(prefix) ?? [];
  return rules.shortParts.includes(partitionKey) ? [...parts, partitionKey] : parts;
}

/** Splits the letters after the part that ends at `offset`, which can start with its ending. */
function splitRemainder(search: Search, offset: number): string[] | null {
  const { word, rules } = search;
  return rules.partEndings.reduce(
    (parts, ending) =>
      parts ?? (word.startsWith(ending, offset) ? splitFrom(search, offset + ending.length) : null),
    splitFrom(search, offset)
  );
}

function splitFrom(search: Search, start: number): string[] | null {
  const { word, failedOffsets } = search;
  if (start === word.length) {
    return [];
  }
  if (failedOffsets.includes(start)) {
    return null;
  }
  for (const part of getCandidateParts(search, start)) {
    const otherParts = word.startsWith(part, start) && splitRemainder(search, start + part.length);
    if (otherParts) {
      return [part].concat(otherParts);
    }
  }
  failedOffsets.push(start);
  return null;
}

/**
 * Returns the known words that make up all of `word`, preferring long ones, or null when there are
 * none: "magermilchpulver" is "mager", "milch" and "pulver".
 */
export function splitCompoundWord(
  word: string,
  index: VocabularyIndex,
  rules: CompoundRules
): string[] | null {
  return word.length > MAX_WORD_LENGTH
    ? null
    : splitFrom({ word, index, rules, failedOffsets: [] }, 0);
}
