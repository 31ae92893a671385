const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Full-width, circled and mathematical letters. NFKC on a whole line would also split "½". */
const STYLED_CHARACTER_PATTERN = /[\uff01-\uff5e\u24b6-\u24e9\u210a-\u2113]|\ud835[\udc00-\udfff]/g;
const IRREGULAR_TEXT_PATTERN = /[^ -~]| {2}/;

/** Removes invisible characters, converts styled ones and collapses whitespace. */
export function normalizeLine(text: string): string {
  if (!IRREGULAR_TEXT_PATTERN.test(text)) {
    return text.trim();
  }
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(STYLED_CHARACTER_PATTERN, character => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();
}
