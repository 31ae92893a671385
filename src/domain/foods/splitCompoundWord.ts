import type { VocabularyIndex } from './vocabulary/vocabularyIndex';

const MAX_WORD_LENGTH = 48;
const MIN_PART_LENGTH = 3;
/** Two-letter words that are common in compounds. Others would make any word splittable. */
const SHORT_PARTS = ['ol', 'ei'];
/** German inflections and linking elements, which can follow any part. */
const PART_ENDINGS = ['', 'n', 'e', 's', 'en', 'er', 'es', 'em'];

/**
 * Returns the known words that make up all of `word`, preferring long ones, or null when there are
 * none: "magermilchpulver" is "mager", "milch" and "pulver".
 */
export function splitCompoundWord(word: string, { meanings }: VocabularyIndex): string[] | null {
  if (word.length > MAX_WORD_LENGTH) {
    return null;
  }
  const failedOffsets = new Set<number>();

  function splitFrom(start: number): string[] | null {
    if (start === word.length) {
      return [];
    }
    if (failedOffsets.has(start)) {
      return null;
    }
    for (let end = word.length; end > start + 1; end--) {
      const part = word.slice(start, end);
      if (!meanings.has(part)) {
        continue;
      }
      if (part.length < MIN_PART_LENGTH && !SHORT_PARTS.includes(part)) {
        continue;
      }
      for (const ending of PART_ENDINGS) {
        const otherParts = word.startsWith(ending, end) && splitFrom(end + ending.length);
        if (otherParts) {
          return [part, ...otherParts];
        }
      }
    }
    failedOffsets.add(start);
    return null;
  }

  return splitFrom(0);
}
