import type { TextSpan } from '@/domain/foods/types';

/** Punctuation, and the blocks of arrows, shapes and dingbats that packs use as bullets. */
const SEPARATOR_PATTERN = /[,;:.()[\]{}\n\t|•·—\u2190-\u2bff]/;
/** Bounds the result in text without punctuation. */
const MAX_CONTEXT_LENGTH = 40;
const DECIMAL_PATTERN = /^\d[.,]\d$/;
const EDGE_PATTERN = /^[\s*-]+|[\s*-]+$/g;

function trimIngredient(text: string): string {
  return text.replace(EDGE_PATTERN, '');
}

function isSeparator(text: string, offset: number): boolean {
  const character = text.charAt(offset);
  if (character >= 'a' && character <= 'z') {
    return false;
  }
  if (character === '-') {
    return text[offset - 1] === ' ' && text[offset + 1] === ' ';
  }
  return (
    SEPARATOR_PATTERN.test(character) && !DECIMAL_PATTERN.test(text.slice(offset - 1, offset + 2))
  );
}

/**
 * Returns the offset of the nearest separator in `direction`, or of the farthest space in range.
 */
function findBoundary(text: string, startOffset: number, direction: 1 | -1): number {
  let spaceOffset = startOffset;
  for (let distance = 0; distance <= MAX_CONTEXT_LENGTH; distance++) {
    const offset = startOffset + distance * direction;
    if (offset < 0 || offset >= text.length || isSeparator(text, offset)) {
      return offset;
    }
    if (text[offset] === ' ') {
      spaceOffset = offset;
    }
  }
  return spaceOffset;
}

/** Returns the whole ingredient around `span`: "dried egg white", "lecithin (soya)". */
export function getIngredientText(text: string, span: TextSpan): string {
  let startBoundary = findBoundary(text, span.start - 1, -1);
  let endBoundary = findBoundary(text, span.end, 1);
  if (text[startBoundary] === '(' && text[endBoundary] === ')') {
    const headBoundary = findBoundary(text, startBoundary - 1, -1);
    if (text.slice(headBoundary + 1, startBoundary).trim() !== '') {
      startBoundary = headBoundary;
      endBoundary++;
    }
  }
  return trimIngredient(text.slice(startBoundary + 1, endBoundary));
}

/** Splits `text` into its ingredients, with those in brackets as items of their own. */
export function splitIngredients(text: string): string[] {
  const characters = text
    .split('')
    .map((character, offset) => (isSeparator(text, offset) ? '\n' : character));
  return characters.join('').split('\n').map(trimIngredient);
}
