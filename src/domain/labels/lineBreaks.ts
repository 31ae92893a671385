import { mergeOverlappingSpans } from '@/domain/foods/findAllergenMatch';
import { getFoodKey, hasType, type Term } from '@/domain/foods/findTerms';
import { getFoodContents } from '@/domain/foods/foodContents';
import { isBaseFood } from '@/domain/foods/foodGraph';
import { splitJoinedTerms } from '@/domain/foods/matcher/resolveJoins';
import type { FoodKey, TextSpan } from '@/domain/foods/types';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import { createUncertainFood, type LabelFood } from './labelFood';
import { CLAIM_TYPES, isAllergenName, isListEnd, type MeaningType } from './labelTerms';
import type { SequenceReading } from './readTermSequence';
import { hasSourceInCompound, SOURCE_DEPENDENT_KEYS } from './resolveLabelTerms';
import type { Section } from './splitSections';

const CAPITALIZED_WORD_PATTERN = /^[A-ZÀ-Þ][a-zß-ÿ]/;
const BRACKET_OR_DECIMAL_PATTERN = /\([^()]*\)|\d,\d/g;
/** Keywords that exclude the foods near them, and whose scope a line break can end. */
const SCOPED_TYPES = new Set<MeaningType>([...CLAIM_TYPES, 'suitability', 'nutritionHeading']);
/** "Cocoa butter" is on most chocolate labels, and cocoa is almost never listed before butter. */
const UNSPLIT_KEY: FoodKey = 'cocoa';

/** Returns false for a list with one ingredient on each line. */
export function hasListPunctuation(text: string): boolean {
  return /[,;]/.test(text.replace(BRACKET_OR_DECIMAL_PATTERN, ''));
}

/** Returns true for the break in "may contain soya⏎Keep cool", and for a blank line. */
function isSentenceBreak(food: TextSpan, nextTerm: TextSpan, text: string): boolean {
  const gap = text.slice(food.end, nextTerm.start);
  if (gap !== '\n') {
    return gap.includes('\n\n');
  }
  const foodText = text.slice(food.start, food.end);
  return (
    foodText === foodText.toLowerCase() &&
    CAPITALIZED_WORD_PATTERN.test(text.slice(nextTerm.start, nextTerm.end))
  );
}

export function createBreakTerm(start: number): Term {
  return { start, end: start + 1, value: '\n', meaning: { type: 'delimiter' } };
}

/** Adds a term for each line break that ends a sentence to `wrappedTerms`, which have none. */
export function restoreSentenceBreaks(
  wrappedTerms: Term[],
  text: string,
  vocabulary: Vocabulary
): Term[] {
  const splitTerms = splitJoinedTerms(wrappedTerms, vocabulary, (first, second) =>
    isSentenceBreak(first, second, text)
  );
  const terms: Term[] = [];
  let isInWarning = false;
  splitTerms.forEach((term, index) => {
    terms.push(term);
    const { type } = term.meaning;
    isInWarning = type === 'warningPrefix' || (isInWarning && !isListEnd(term));
    const nextTerm = type === 'food' && splitTerms[index + 1];
    if (!nextTerm || nextTerm.start <= term.end || !isSentenceBreak(term, nextTerm, text)) {
      return;
    }
    // A warning can list one allergen on each line: "may contain nuts⏎Sesame".
    const continuesWarning =
      isInWarning &&
      nextTerm.start === term.end + 1 &&
      isAllergenName(getFoodKey(nextTerm)) &&
      !hasType(splitTerms[index + 2], 'comma');
    if (!continuesWarning) {
      isInWarning = false;
      terms.push(createBreakTerm(text.indexOf('\n', term.end)));
    }
  });
  return terms;
}

/** Returns the offset of the first `character` at or after `offset`, or else the end of `text`. */
function findNextOffset(text: string, character: string, offset: number): number {
  const nextOffset = text.indexOf(character, offset);
  return nextOffset < 0 ? text.length : nextOffset;
}

/**
 * Returns the parts of `section` that can have other foods when a line break is a separator: each
 * item that `wrapped` joined across lines, and each line in which it excluded or qualified a food.
 */
export function findAmbiguousSpans(
  section: Section,
  wrapped: SequenceReading,
  text: string,
  isLineList: boolean
): TextSpan[] {
  const wholeKeysByOffset = new Map<number, FoodKey[]>();
  wrapped.foods.forEach(({ key, contents, span: { start } }) => {
    if (contents === getFoodContents(key)) {
      wholeKeysByOffset.set(start, wholeKeysByOffset.get(start)?.concat(key) ?? [key]);
    }
  });
  const spans: TextSpan[] = [];

  function addSpan(term: Term, index: number, terms: Term[]): void {
    const { meaning, start, end } = term;
    const isFood = meaning.type === 'food';
    const isWholeFood = isFood && wholeKeysByOffset.get(start)?.includes(meaning.key);
    const isJoined = term.tokens !== undefined && text.slice(start, end).includes('\n');
    if (!isJoined && (isFood ? isWholeFood : !SCOPED_TYPES.has(meaning.type))) {
      return;
    }
    // No line break can separate the flour of "Reismehl" from its source.
    const isCompoundPart = isFood && !isJoined && wholeKeysByOffset.has(start);
    if (
      isCompoundPart &&
      SOURCE_DEPENDENT_KEYS.includes(meaning.key) &&
      hasSourceInCompound(terms, index, text)
    ) {
      return;
    }
    const isListItem = isWholeFood && !wrapped.statementsByOffset.has(start);
    if (isListItem && meaning.key === UNSPLIT_KEY && text[end] === ',' && !isLineList) {
      return;
    }
    const lineStart = Math.max(text.lastIndexOf('\n', start) + 1, section.start);
    const lineEnd = Math.min(findNextOffset(text, '\n', end), section.end);
    spans.push(
      isListItem
        ? { start, end: Math.min(findNextOffset(text, ',', end), lineEnd) }
        : { start: lineStart, end: lineEnd }
    );
  }

  // Only `section` has the foods with a named source, and only `wrapped` has the loanwords.
  section.terms.forEach(addSpan);
  wrapped.terms.forEach((term, index, terms) => {
    if (term !== section.terms[index]) {
      addSpan(term, index, terms);
    }
  });
  return mergeOverlappingSpans(spans.sort((first, second) => first.start - second.start));
}

/** Returns a lookup of the definite foods of `reading` that overlap a span. */
function createOverlapLookup(
  { foods }: SequenceReading,
  textLength: number
): (span: TextSpan) => LabelFood[] {
  const foodsByOffset = new Array<LabelFood[] | undefined>(textLength).fill(undefined);
  for (const food of foods.filter(({ uncertainty }) => !uncertainty)) {
    const singleFood = [food];
    const { start, end } = food.span;
    for (let offset = start; offset < end; offset++) {
      foodsByOffset[offset] = foodsByOffset[offset]?.concat(food) ?? singleFood;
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
function findConnectedOffsets({ terms }: SequenceReading): number[] {
  const words = terms.filter(term => term.value !== '\n');
  return words
    .filter((_, index) => hasType(words[index + 1], 'sourceConnector'))
    .map(term => term.start);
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
  text: string,
  isLineList: boolean
): LabelFood[] {
  const findWrappedFoods = createOverlapLookup(wrapped, text.length);
  const findSeparatedFoods = createOverlapLookup(separated, text.length);
  const connectedOffsets = new Set(
    isLineList ? [wrapped, separated].flatMap(findConnectedOffsets) : []
  );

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
    const isLineStart = start === 0 || text[start - 1] === '\n';
    const isListItem = isLineList && isLineStart && !isClaimed && !connectedOffsets.has(start);
    if (!hasExtraFood(food, joinedFoods)) {
      // In "Rice⏎Lecithin", the lecithin has no source and keeps its inferences.
      return isListItem && joinedFoods.length === 0 ? food : [];
    }
    const isStated = joinedFoods.length === 0 && separated.statementsByOffset.has(start);
    if (isListItem || isStated) {
      return food;
    }
    return joinedFoods.some(({ key }) => key === UNSPLIT_KEY) ? [] : markAmbiguous(food);
  });
  return [...wrappedFoods, ...hiddenFoods];
}
