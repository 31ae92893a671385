import type { CompoundRules } from './vocabulary/vocabulary';
import type { VocabularyIndex } from './vocabulary/vocabularyIndex';

const MAX_WORD_LENGTH = 48;
const MIN_PART_LENGTH = 3;

/**
 * Returns the known words that make up all of `word`, preferring long ones, or null when there are
 * none: "magermilchpulver" is "mager", "milch" and "pulver".
 */
export function splitCompoundWord(
  word: string,
  index: VocabularyIndex,
  { shortParts, partEndings }: CompoundRules
): string[] | null {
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
      if (!index.getMeaning(part)) {
        continue;
      }
      if (part.length < MIN_PART_LENGTH && !shortParts.includes(part)) {
        continue;
      }
      for (const ending of ['', ...partEndings]) {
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
