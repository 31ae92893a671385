import { hasType, type Term } from '@/domain/foods/findTerms';
import { isBaseFood } from '@/domain/foods/foodGraph';
import { splitJoinedFoods } from '@/domain/foods/resolveJoins';
import type { TextSpan } from '@/domain/foods/types';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import { createUncertainFood, type LabelFood } from './labelFood';
import type { SequenceReading } from './readTermSequence';

const CAPITALIZED_WORD_PATTERN = /^[A-ZÀ-Þ][a-zß-ÿ]/;
const BRACKET_OR_DECIMAL_PATTERN = /\([^()]*\)|\d,\d/g;

/** Returns false for a list with one ingredient on each line. */
export function hasListPunctuation(text: string): boolean {
  return /[,;]/.test(text.replace(BRACKET_OR_DECIMAL_PATTERN, ''));
}

/** Returns true for the break in "may contain soya⏎Keep cool", and for a blank line. */
function isSentenceBreak(food: TextSpan, nextTerm: TextSpan, text: string): boolean {
  const gap = text.slice(food.end, nextTerm.start);
  const foodText = text.slice(food.start, food.end);
  return (
    gap.includes('\n\n') ||
    (gap === '\n' &&
      foodText === foodText.toLowerCase() &&
      CAPITALIZED_WORD_PATTERN.test(text.slice(nextTerm.start, nextTerm.end)))
  );
}

/** Adds a term for each line break that ends a sentence to `wrappedTerms`, which have none. */
export function restoreSentenceBreaks(
  wrappedTerms: Term[],
  text: string,
  vocabulary: Vocabulary
): Term[] {
  const isBreak = (first: TextSpan, second: TextSpan): boolean =>
    isSentenceBreak(first, second, text);
  const terms = wrappedTerms.flatMap(
    term => (term.tokens && splitJoinedFoods(term, vocabulary, isBreak)) ?? term
  );
  return terms.flatMap((term, index): Term | Term[] => {
    const nextTerm = terms[index + 1];
    if (!hasType(term, 'food') || !nextTerm || !isBreak(term, nextTerm)) {
      return term;
    }
    const start = text.indexOf('\n', term.end);
    return [term, { start, end: start + 1, value: '\n', meaning: { type: 'delimiter' } }];
  });
}

/** Returns a lookup of the definite foods of `reading` that overlap a span. */
function createOverlapLookup({ foods }: SequenceReading): (span: TextSpan) => LabelFood[] {
  const foodsByOffset: LabelFood[][] = [];
  for (const food of foods.filter(({ uncertainty }) => !uncertainty)) {
    for (let offset = food.span.start; offset < food.span.end; offset++) {
      (foodsByOffset[offset] ??= []).push(food);
    }
  }
  return ({ start, end }) => [...(foodsByOffset[start] ?? []), ...(foodsByOffset[end - 1] ?? [])];
}

/** Returns true when `food` certainly contains a base food that none of `otherFoods` does. */
function hasExtraFood({ contents }: LabelFood, otherFoods: LabelFood[]): boolean {
  return (
    !otherFoods.some(other => other.contents === contents) &&
    [...contents].some(
      ([key, reason]) =>
        reason === 'ingredient' &&
        isBaseFood(key) &&
        !otherFoods.some(other => other.contents.get(key) === 'ingredient')
    )
  );
}

/** Returns the offsets of the words before a connector. No list item starts or ends with "de". */
function findConnectedOffsets(terms: Term[]): Set<number> {
  const words = terms.filter(term => term.value !== '\n');
  return new Set(
    words.filter((_, index) => hasType(words[index + 1], 'sourceConnector')).map(term => term.start)
  );
}

function markAmbiguous({ key, span }: LabelFood): LabelFood {
  return createUncertainFood(key, span, 'ambiguousJoin');
}

/**
 * Returns the foods of both readings of `text`: `wrapped`, where a line break is a space, and
 * `separated`, where it ends an item. A food that only one of them has is possible, unless that
 * reading has it in a whole statement or in a list with one ingredient on each line.
 */
export function mergeLineReadings(
  wrapped: SequenceReading,
  separated: SequenceReading,
  text: string
): LabelFood[] {
  const findWrappedFoods = createOverlapLookup(wrapped);
  const findSeparatedFoods = createOverlapLookup(separated);
  const connectedOffsets = findConnectedOffsets(separated.terms);
  const isLineList = !hasListPunctuation(text);

  const wrappedFoods = wrapped.foods.map(food => {
    const { span } = food;
    const isClaimedOnItsLine =
      separated.statementsByOffset.get(span.start)?.type === 'claim' &&
      findSeparatedFoods(span).length === 0;
    return isClaimedOnItsLine && !wrapped.statementsByOffset.has(span.start)
      ? markAmbiguous(food)
      : food;
  });

  const hiddenFoods = separated.foods.flatMap(food => {
    const { start } = food.span;
    const joinedFoods = findWrappedFoods(food.span);
    const isClaimed = wrapped.statementsByOffset.get(start)?.type === 'claim';
    if (!hasExtraFood(food, joinedFoods) || (connectedOffsets.has(start) && !isClaimed)) {
      return [];
    }
    const isListItem = isLineList && (start === 0 || text[start - 1] === '\n') && !isClaimed;
    const isStated = joinedFoods.length === 0 && separated.statementsByOffset.has(start);
    if (isListItem || isStated) {
      return food;
    }
    // "Cocoa butter" is on most chocolate labels, and cocoa is almost never listed before butter.
    return joinedFoods.some(({ key }) => key === 'cocoa') ? [] : markAmbiguous(food);
  });
  return [...wrappedFoods, ...hiddenFoods];
}
