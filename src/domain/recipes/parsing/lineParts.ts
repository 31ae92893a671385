import type { Kitchen } from '@/domain/amounts/kitchen';
import { parseAmount, readAmount, SINGLE_ITEM, type Amount } from '@/domain/amounts/parseAmount';
import { isKindOf } from '@/domain/foods/foodGraph';
import type { FoodMatch, TextAnalysis, TextSpan } from '@/domain/foods/types';

import { addOmittedNouns, mergeCompounds } from './foodMatches';
import type { RecipeLine } from './parseRecipeText';
import { findSpans, isInside, maskSpans } from './textSpans';
import {
  ALTERNATIVE_PATTERN,
  CONJUNCTION_PATTERN,
  LABEL_PATTERN,
  PURPOSE_PATTERN,
  PURPOSE_START_PATTERN,
} from '../vocabulary/lineWords';

/** One ingredient of a line. "80 g sugar, plus 1 tsp to dust" has two. */
export interface LinePart extends TextSpan {
  amount: Amount | null;
  /** Empty for an amount that is shared with the first part: "50 g each butter and sugar". */
  amountSpan: TextSpan;
  name: string;
  /** The food, followed by its alternatives and examples. */
  foods: FoodMatch[];
  /** The clauses that say what the food is for. A food inside one is a mention, as in a step. */
  purposes: TextSpan[];
}

export interface LineReading {
  analysis: TextAnalysis;
  /** The "For the icing" that precedes the first part, or an empty string. */
  label: string;
  parts: LinePart[];
}

type AnalyzedLine = Pick<RecipeLine, 'text' | 'ingredient' | 'analysis'>;
type PartRange = Pick<LinePart, 'start' | 'end' | 'foods'>;

const REMARK_PATTERN = /\((?!plus |\+|and \d)[^)]*\)*/gi;
/** A longer line is not one ingredient. It gets its warnings, but no substitute. */
const MAX_LINE_LENGTH = 500;
/** Follows an amount that names no food, in masked text. */
const BARE_AMOUNT_END_PATTERN =
  /^(?: (?:extra|more|beaten|cold|warm|hot|soft|whole|large|small|\w+ed))*(?:$|[,;)]| ?\(| (?:for|to|if|as|at|on|over) )/i;
const ADDITION_PATTERN = /plus|\+|and/i;
const FURTHER_AMOUNT_PATTERN = /^ (?:extra|more)\b/;
const FURTHER_ITEM_PATTERN = /\b(?:another(?: one)?|an (?:extra|additional)|a further) $/i;
const SINGLE_EGG_ARTICLE_PATTERN = /^an?(?= (?:egg|yolk)\b(?![ -]wash))/i;
const LOOKAHEAD_LENGTH = 16;

/** Repeats the previous food after each further amount that names none: "butter, plus 50 g". */
function repeatOmittedFoods(foods: FoodMatch[], maskedText: string): FoodMatch[] {
  return foods.flatMap((food, index) => {
    const gapEnd = foods[index + 1]?.span.start;
    const gap = maskedText.slice(food.span.end, gapEnd);
    const conjunctions = findSpans(CONJUNCTION_PATTERN, gap);
    // The last conjunction before another food introduces that food.
    const repetitions = conjunctions
      .slice(0, gapEnd === undefined ? undefined : -1)
      .flatMap(({ start, end }) => {
        const words = gap.slice(start, end);
        const amountEnd = readAmount(gap, end)?.end ?? (words.includes('another') ? end : null);
        if (amountEnd === null) {
          return [];
        }
        const textAfter = gap.slice(amountEnd);
        // In "1 cup milk for the batter, 2 tbsp for brushing" each amount has its own purpose.
        const isBetweenClauses = gap[start - 1] === '(' && textAfter.startsWith(' (');
        const isAddition =
          isBetweenClauses ||
          ADDITION_PATTERN.test(words) ||
          FURTHER_AMOUNT_PATTERN.test(textAfter);
        if (!isAddition || !BARE_AMOUNT_END_PATTERN.test(textAfter)) {
          return [];
        }
        const offset = food.span.end + amountEnd;
        return { ...food, span: { start: offset, end: offset } };
      });
    return [food, ...repetitions];
  });
}

function splitRanges(foods: FoodMatch[], text: string, start: number): PartRange[] {
  let range: PartRange = { start, end: text.length, foods: [] };
  const ranges = [range];
  if (foods.length < 2) {
    return [{ ...range, foods }];
  }
  let isInAlternatives = false;
  for (const food of foods) {
    const gapStart = range.foods.at(-1)?.span.end ?? food.span.start;
    const gap = text.slice(gapStart, food.span.start);
    const conjunction = findSpans(CONJUNCTION_PATTERN, gap).at(-1);
    const isListComma: boolean =
      gap.slice(conjunction?.start, conjunction?.end) === ', ' &&
      (isInAlternatives ||
        / or /i.test(text.slice(food.span.end, food.span.end + LOOKAHEAD_LENGTH)));
    isInAlternatives = isListComma || ALTERNATIVE_PATTERN.test(gap.slice(conjunction?.end));
    const firstKey = range.foods[0]?.key ?? food.key;
    // After a comma, a member only specifies its group: "cheese, Cheddar is best".
    const isRepetition =
      (food.key === firstKey ||
        (isKindOf(food.key, firstKey) &&
          text[range.foods[0]?.span.end ?? 0] === ',' &&
          !/plus|\+/.test(gap))) &&
      food.span.end > food.span.start &&
      !readAmount(text, gapStart + (conjunction?.end ?? 0));
    if (conjunction && !isInAlternatives && !isRepetition) {
      range.end = gapStart + conjunction.start;
      const bracketIndex = text.indexOf(')', food.span.end);
      range = {
        start: gapStart + conjunction.end,
        end: bracketIndex < 0 ? text.length : bracketIndex,
        foods: [],
      };
      ranges.push(range);
    }
    range.foods.push(food);
  }
  return ranges;
}

/** "Butter: 60 g" and "Milk: whole or oat milk" start with their food, not with a label. */
function findLabel({ text, matches }: TextAnalysis): string {
  const label = LABEL_PATTERN.exec(text)?.[0] ?? '';
  const isLabel =
    label !== '' &&
    matches.some(match => match.span.start >= label.length) &&
    (PURPOSE_START_PATTERN.test(label) ||
      matches.every(match => match.span.start >= label.length) ||
      readAmount(text, label.length));
  return isLabel ? label : '';
}

function readSinglePart({ text, ingredient }: AnalyzedLine, foods: FoodMatch[]): LinePart {
  const { amount, amountSpan, name } = ingredient;
  return { start: 0, end: text.length, foods, amount, amountSpan, name, purposes: [] };
}

function readPart(
  { text, ingredient }: AnalyzedLine,
  range: PartRange,
  purposes: TextSpan[]
): LinePart {
  const partText = text.slice(range.start, range.end);
  const { amount, amountSpan, name } = partText === text ? ingredient : parseAmount(partText);
  const part = {
    ...range,
    amount,
    amountSpan: { start: range.start + amountSpan.start, end: range.start + amountSpan.end },
    name,
    purposes: purposes.filter(purpose => isInside(purpose, range)),
  };
  const article = !amount && SINGLE_EGG_ARTICLE_PATTERN.exec(partText)?.[0];
  if (article) {
    const articleSpan = { start: range.start, end: range.start + article.length };
    return { ...part, amount: SINGLE_ITEM, amountSpan: articleSpan };
  }
  const start = amount ? -1 : text.slice(0, range.start).search(FURTHER_ITEM_PATTERN);
  return start < 0
    ? part
    : { ...part, start, amount: SINGLE_ITEM, amountSpan: { start, end: range.start - 1 } };
}

/** Splits an ingredient line into its parts. */
export function readLineParts(line: AnalyzedLine, kitchen: Kitchen): LineReading {
  const { text } = line;
  if (text.length > MAX_LINE_LENGTH) {
    return { analysis: line.analysis, label: '', parts: [readSinglePart(line, [])] };
  }
  const analysis = addOmittedNouns(line.analysis, kitchen);
  const label = findLabel(analysis);
  // Most lines end with their only food, so they have no purpose and no further amount.
  if (
    label === '' &&
    line.ingredient.amount &&
    analysis.matches.length === 1 &&
    analysis.matches[0]?.span.end === text.length
  ) {
    return { analysis, label, parts: [readSinglePart(line, analysis.matches)] };
  }
  const matches = analysis.matches.filter(match => match.span.start >= label.length);
  const knownMatches = matches.filter(match => match.certainty !== 'nearMiss');
  const candidates = knownMatches.length > 0 ? knownMatches : matches;
  const purposes = findSpans(PURPOSE_PATTERN, text).filter(
    span => span.start >= (candidates[0]?.span.end ?? 0)
  );
  const foods = mergeCompounds(
    candidates.filter(match => !purposes.some(purpose => isInside(match.span, purpose))),
    text
  );
  // A remark or a purpose qualifies the food before it, so nothing in either starts a part.
  const maskedText = maskSpans(text, [...findSpans(REMARK_PATTERN, text), ...purposes]);

  const parts = splitRanges(repeatOmittedFoods(foods, maskedText), maskedText, label.length).map(
    range => readPart(line, range, purposes)
  );
  const sharedAmount = text.startsWith(' each ', parts[0]?.amountSpan.end)
    ? parts[0]?.amount
    : null;
  return {
    analysis,
    label: label.replace(/: ?$/, ''),
    parts: sharedAmount
      ? parts.map(part => ({ ...part, amount: part.amount ?? sharedAmount }))
      : parts,
  };
}
