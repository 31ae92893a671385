const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;

/** Removes invisible characters, converts full-width ones and collapses whitespace. */
export function normalizeLine(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
}
