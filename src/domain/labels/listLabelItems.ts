import { splitIngredients } from './getIngredientText';
import { hasListPunctuation } from './lineBreaks';
import type { LabelReading } from './readLabel';
import type { TextReading } from './readLabelText';
import { HEADING_PATTERN } from './splitSections';

const SENTENCE_PATTERN = /(?:\d\.\d|[^.!?\n])+/g;
const LETTER_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;
/** The heading with the product name before it, or alone on its line. */
const TITLE_PATTERN = new RegExp(
  `^[^,;:(]*(?:${HEADING_PATTERN.source})\\w* ?:|^(?:${HEADING_PATTERN.source})\\w*`,
  'i'
);

/** Returns the text with each statement replaced by separators of the same length. */
function maskStatements({ text, statementSpans }: TextReading): string {
  return statementSpans.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + ';'.repeat(end - start) + masked.slice(end),
    text
  );
}

/**
 * Returns a label's ingredients as written, with sub-ingredients flattened, and its "contains" and
 * "may contain" statements. A sentence without a food, such as storage advice, is omitted.
 */
export function listLabelItems({ mainText }: LabelReading): {
  ingredients: string[];
  statements: string[];
} {
  const { text, status, foods, statementSpans } = mainText;
  const offsets = foods.map(food => food.span.start);
  // An unknown ingredient can be a whole line of a list, or a whole sentence of an unread label.
  const shouldKeepAll = status !== 'read' || !hasListPunctuation(text);
  const hasFood = (start: number, end: number): boolean =>
    offsets.some(offset => offset >= start && offset < end);

  return {
    ingredients: [...maskStatements(mainText).matchAll(SENTENCE_PATTERN)]
      .filter(match => shouldKeepAll || hasFood(match.index, match.index + match[0].length))
      .flatMap(match => splitIngredients(match[0].replace(TITLE_PATTERN, '')))
      .filter(item => LETTER_PATTERN.test(item)),
    statements: statementSpans
      .filter(({ type }) => type === 'warning' || type === 'declaration')
      .filter(({ start, end }) => hasFood(start, end))
      .map(({ start, end }) => text.slice(start, end)),
  };
}
