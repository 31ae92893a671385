import { parseAmount } from '@/domain/amounts/parseAmount';
import { matchFoods } from '@/domain/foods/matchFoods';

/** Brackets, commas outside numbers, semicolons, inline bullets, and "and" or "plus" before an amount. */
const DELIMITER_PATTERN = /[()[\]]|\d,\d|,? (?:and|plus) (?=\d{1,5}(?![\d/]))|[,;•|] ?(?:and )?/g;
const CONTINUATION_PATTERN =
  /^(?:$|(?:extra|more)\b(?: for| to|$)|or|plus|minus|less|see|such as|like|e\.?g|preferably|ideally|about|for|to|at|from|in|with|if|(?:\w+ly )?(?:\w+ed|beaten|cut) (?:with|in|into|to|for))(?!\w)/i;

interface Segment {
  start: number;
  end: number;
}

function findSegments(text: string): Segment[] {
  const segments: Segment[] = [];
  let start = 0;
  let bracketDepth = 0;
  for (const { 0: delimiter, index } of text.matchAll(DELIMITER_PATTERN)) {
    if ('(['.includes(delimiter)) {
      bracketDepth += 1;
    } else if (')]'.includes(delimiter)) {
      bracketDepth = Math.max(0, bracketDepth - 1);
    } else if (bracketDepth === 0 && !/\d/.test(delimiter)) {
      segments.push({ start, end: index });
      start = index + delimiter.length;
    }
  }
  segments.push({ start, end: text.length });
  return segments.filter(segment => text.slice(segment.start, segment.end).trim() !== '');
}

/**
 * Splits "2 eggs, beaten, 100 g butter" into its ingredients. A segment that names no food stays
 * with its neighbour, where the matcher still reports it if it is unrecognized.
 */
export function splitIngredientList(text: string): string[] {
  const segments = findSegments(text);
  if (segments.length < 2) {
    return [text];
  }

  const ingredients: (Segment & { hasFood: boolean })[] = [];
  for (const segment of segments) {
    const segmentText = text.slice(segment.start, segment.end).trim();
    const hasFood = matchFoods(segmentText).matches.length > 0;
    const { amount, description } = parseAmount(segmentText);
    const previous = ingredients.at(-1);
    const isAfterPlus = text.endsWith('plus ', segment.start);
    const isNewIngredient =
      !CONTINUATION_PATTERN.test(segmentText) &&
      !CONTINUATION_PATTERN.test(description) &&
      (hasFood ? previous?.hasFood : amount && !isAfterPlus);
    if (!previous || isNewIngredient) {
      ingredients.push({ ...segment, hasFood });
    } else {
      previous.end = segment.end;
      previous.hasFood ||= hasFood;
    }
  }
  return ingredients.map(({ start, end }) => text.slice(start, end).trim());
}

/** Returns true when punctuation separates at least two foods that each have their own amount. */
export function isIngredientList(text: string): boolean {
  if (!/[,;•|][^,;•|\d]*[\d¼-¾⅐-⅞]/.test(text)) {
    return false;
  }
  const measuredSegments = findSegments(text)
    .filter(
      ({ start }) =>
        !/ (?:and|plus) $/.test(text.slice(Math.max(0, start - ' plus '.length), start))
    )
    .map(({ start, end }) => text.slice(start, end).trim())
    .filter(segment => /[\d¼-¾⅐-⅞]/.test(segment) && !CONTINUATION_PATTERN.test(segment));
  return (
    measuredSegments.length > 1 &&
    measuredSegments.filter(
      segment => parseAmount(segment).amount && matchFoods(segment).matches.length > 0
    ).length > 1
  );
}
