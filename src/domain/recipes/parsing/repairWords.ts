import { findUnit } from '@/domain/amounts/units';
import { matchFoods } from '@/domain/foods/matchFoods';

const JOINED_UNIT_PATTERN =
  /([\d¼-¾⅐-⅞] ?)(cup|tablespoon|teaspoon|tbsp|tsp|ounce|pound|gram|ml|oz|g)([a-z]{3,20})\b/gi;
const HYPHENATED_WORD_PATTERN = /[-\u00ad](?<=([A-Za-z]{2,20}).) ?\r?\n([a-z]{2,20})/g;
const TABBED_WORD_PATTERN = /\t(?<=([a-z]{3,20}) ?\t)\s*(?=[a-z])/gi;

function isKnownWord(word: string): boolean {
  // A text without a food is always unrecognized, so an adjective needs a food beside it.
  return matchFoods(`${word} salt`).isRecognized;
}

/** Restores the space that copying from some web pages drops: "2 cupswhole milk". */
export function separateUnits(line: string): string {
  return line.replace(
    JOINED_UNIT_PATTERN,
    (source, quantity: string, unit: string, rest: string) => {
      if (isKnownWord(unit + rest)) {
        return source;
      }
      if (isKnownWord(rest)) {
        return `${quantity}${unit} ${rest}`;
      }
      const isPluralUnit = rest.startsWith('s') && isKnownWord(rest.slice(1));
      return isPluralUnit ? `${quantity}${unit}s ${rest.slice(1)}` : source;
    }
  );
}

/** Joins a word that a page's margin broke: "but-" and "ter", but "self-" and "raising" keep the hyphen. */
export function joinHyphenatedWords(text: string): string {
  return text.replace(HYPHENATED_WORD_PATTERN, (_, start: string, end: string) =>
    isKnownWord(start + end) ? end : `-${end}`
  );
}

/** Writes a comma for a tab after a food, so that two cells never join into one food: "rice" and "milk". */
export function separateTabbedFoods(line: string): string {
  if (!line.includes('\t')) {
    return line;
  }
  return line.replace(TABBED_WORD_PATTERN, (tabs, word: string) =>
    !findUnit(word) && matchFoods(word).matches.length > 0 ? ', ' : tabs
  );
}
