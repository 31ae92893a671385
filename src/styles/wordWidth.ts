/** A longer run of characters is a link or a code, not a name, and may break anywhere. */
export const MAX_WORD_LENGTH = 24;

export const MEASURED_CHARACTERS =
  'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ.,:;!?()-’“”/@%&©®—…½¼¾ÆŒØæœ';

/** The advance width of each of `MEASURED_CHARACTERS` in the font files, in hundredths of an em. */
const ADVANCE_WIDTHS: Record<string, number[]> = {
  Figtree_400Regular: [
    51, 59, 55, 59, 55, 37, 59, 56, 24, 27, 49, 22, 86, 56, 58, 60, 58, 34, 47, 38, 56, 52, 79, 48,
    53, 50, 68, 62, 73, 69, 60, 55, 76, 76, 28, 52, 61, 52, 85, 78, 78, 58, 78, 63, 62, 56, 71, 70,
    96, 62, 61, 65, 21, 23, 26, 26, 30, 51, 36, 36, 42, 19, 33, 33, 39, 99, 79, 65, 82, 63, 110, 62,
    86, 83, 91, 101, 114, 79, 88, 99,
  ],
  Figtree_600SemiBold: [
    53, 60, 55, 60, 56, 39, 60, 57, 25, 29, 52, 24, 87, 57, 59, 60, 59, 37, 47, 40, 57, 55, 82, 52,
    56, 49, 70, 62, 73, 70, 59, 55, 75, 75, 29, 54, 65, 53, 86, 78, 79, 60, 79, 64, 61, 58, 71, 72,
    98, 66, 63, 64, 24, 25, 29, 29, 31, 51, 37, 37, 42, 21, 39, 39, 42, 100, 81, 65, 81, 62, 110,
    68, 87, 84, 91, 102, 113, 79, 88, 100,
  ],
  Lora_600SemiBold: [
    53, 58, 53, 60, 54, 36, 56, 62, 32, 29, 58, 30, 92, 63, 58, 60, 58, 47, 48, 41, 62, 53, 81, 55,
    55, 52, 66, 65, 70, 76, 63, 57, 76, 80, 37, 43, 71, 60, 96, 77, 78, 63, 78, 67, 59, 65, 76, 69,
    101, 69, 66, 61, 24, 26, 25, 27, 27, 50, 30, 30, 48, 20, 42, 39, 70, 80, 90, 68, 91, 91, 85, 78,
    80, 77, 81, 94, 103, 78, 78, 89,
  ],
};

/** Covers the digits, and the average letter of the Cyrillic, Greek, Hebrew and Arabic scripts. */
const DEFAULT_ADVANCE_WIDTH = 68;

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** The Latin, Greek and Cyrillic letters that can have an accent, and the combining marks. */
const ACCENTED_TEXT_PATTERN = /[\u00c0-\u04ff\u1e00-\u1fff]+/g;

/** Excludes Thai, Lao and the East Asian scripts, in which a line can break without a space. */
const WORD_PATTERN = /[^\s\u200b\u0e00-\u0eff\u2e80-\uffff]+/g;

/** Normalizing all of `text` would also split each Hangul syllable into two or three letters. */
function removeAccents(text: string): string {
  return text.replace(ACCENTED_TEXT_PATTERN, match =>
    match.normalize('NFD').replace(COMBINING_MARK_PATTERN, '')
  );
}

/** Returns the width in em of the widest word of `text` that has at most `maxLength` characters. */
export function getMaxWordWidth(text: string, family: string, maxLength = Infinity): number {
  const advanceWidths = ADVANCE_WIDTHS[family] ?? [];
  const words = removeAccents(text).match(WORD_PATTERN) ?? [];
  let maxWidth = 0;
  for (const word of words.filter(({ length }) => length <= maxLength)) {
    let width = 0;
    for (const character of word) {
      width += advanceWidths[MEASURED_CHARACTERS.indexOf(character)] ?? DEFAULT_ADVANCE_WIDTH;
    }
    maxWidth = Math.max(maxWidth, width);
  }
  return maxWidth / 100;
}
