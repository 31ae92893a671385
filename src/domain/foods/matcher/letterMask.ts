/** Returns a bit set with one bit for each letter of the alphabet that `word` has. */
export function getLetterMask(word: string): number {
  let mask = 0;
  for (let index = 0; index < word.length; index++) {
    mask |= 1 << (word.charCodeAt(index) & 31);
  }
  return mask;
}

function countBits(mask: number): number {
  let bitCount = 0;
  for (let bits = mask; bits !== 0; bits &= bits - 1) {
    bitCount++;
  }
  return bitCount;
}

/**
 * Returns the `candidates` whose letters allow at most `editCount` edits from `letterMask`, so that
 * most pairs need no distance. Each candidate is `lengthDifference` letters longer than the word.
 * That many edits only insert or delete, and any other adds one letter and removes one.
 */
export function filterByLetterMask<Item extends { letterMask: number }>(
  candidates: readonly Item[],
  letterMask: number,
  editCount: 1 | 2,
  lengthDifference: number
): Item[] {
  const maxAddedCount = editCount + Math.min(lengthDifference, 0);
  const maxRemovedCount = editCount - Math.max(lengthDifference, 0);
  const absentMask = ~letterMask;
  const matches: Item[] = [];
  for (let index = 0, candidate = candidates[0]; candidate; candidate = candidates[++index]) {
    // Each step clears one bit. Most candidates fail here, so this test is written without a call.
    let added = candidate.letterMask & absentMask;
    if (maxAddedCount > 0) {
      added &= added - 1;
      if (maxAddedCount > 1) {
        added &= added - 1;
      }
    }
    if (added === 0 && countBits(letterMask & ~candidate.letterMask) <= maxRemovedCount) {
      matches.push(candidate);
    }
  }
  return matches;
}
