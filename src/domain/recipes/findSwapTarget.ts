import { type Amount, parseAmount } from '@/domain/amounts/parseAmount';
import { findAllergenMatch } from '@/domain/foods/findAllergenMatch';
import { isBaseFood, isKindOf } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import type { FoodMatch, TextAnalysis, TextSpan } from '@/domain/foods/types';
import { findRuleSet } from '@/domain/substitutes/findRuleSet';
import type { DietaryProfile, RuleSet } from '@/domain/substitutes/types';

import { findFoodWarnings, getAllergyId } from './findWarnings';

/** The part of a line that a substitute replaces, and the text that stays on either side of it. */
export interface SwapTarget {
  ruleSet: RuleSet;
  amount: Amount | null;
  prefix: string;
  text: string;
  suffix: string;
}

/** One ingredient of a line, with its alternatives and examples. */
interface LinePart extends TextSpan {
  /** The head noun of each food name: the biscuits of "butter biscuits". */
  foods: FoodMatch[];
}

/** Joins two foods that are both needed. */
const CONJUNCTION_PATTERN =
  /,? (?:(?:lightly )?(?:beaten|whisked|mixed|dissolved|soaked|combined|blended|thinned) )?(?:and|with|in|plus|&|\+) |[,;] /gi;
/** Joins a food to its alternative, its example or a further use of it. */
const ALTERNATIVE_PATTERN =
  /\b(?:or|such as|like|e\.?g|preferably|ideally|either|instead|for|from|i use[d]?)\b|[(/](?!\d)/i;
/** A word after a food's name that makes it another product: "egg powder". */
const FORM_PATTERN =
  /^ (?:powder|paste|extract|essence|flavou?ring|concentrate|protein|juice|zest)\b/i;
const CHOICE_PATTERN = /\b(?:or|such as|like|e\.?g)\b|\/(?!\d)/i;
const BRACKET_PATTERN = /\([^)]*\)*/g;
const LOOKAHEAD_LENGTH = 16;

function findHeadNouns({ matches, text }: TextAnalysis): FoodMatch[] {
  const heads: FoodMatch[] = [];
  const hasKnownFood = matches.some(match => match.certainty !== 'nearMiss');
  for (const match of matches) {
    if (hasKnownFood && match.certainty === 'nearMiss') {
      continue;
    }
    const previous = heads.at(-1);
    // Matches that share a span are alternative parses of the same words.
    const isOverlapping = match.span.start < (previous?.span.end ?? 0);
    if (
      !previous ||
      isOverlapping ||
      !/^[ -]?$/.test(text.slice(previous.span.end, match.span.start))
    ) {
      heads.push(match);
      continue;
    }
    // In "penne pasta" the first word is the more specific one.
    const head = isKindOf(previous.key, match.key) ? previous : match;
    heads[heads.length - 1] = {
      ...head,
      span: { start: previous.span.start, end: match.span.end },
    };
  }
  return heads;
}

function splitLineParts(analysis: TextAnalysis): LinePart[] {
  // Bracketed text qualifies the food before it, so nothing in it starts a part.
  const text = analysis.text.replace(BRACKET_PATTERN, bracket => '('.repeat(bracket.length));
  let part: LinePart = { start: 0, end: text.length, foods: [] };
  const parts = [part];
  let isInAlternatives = false;
  for (const food of findHeadNouns(analysis)) {
    const gapStart = part.foods.at(-1)?.span.end ?? food.span.start;
    const gap = text.slice(gapStart, food.span.start);
    const conjunction = [...gap.matchAll(CONJUNCTION_PATTERN)].at(-1);
    const isListComma: boolean =
      conjunction?.[0] === ', ' &&
      (isInAlternatives ||
        / or /i.test(text.slice(food.span.end, food.span.end + LOOKAHEAD_LENGTH)));
    isInAlternatives = isListComma || ALTERNATIVE_PATTERN.test(gap.slice(conjunction?.index ?? 0));
    const isRepetition = food.key === part.foods[0]?.key && !/\d/.test(gap);
    if (conjunction && !isInAlternatives && !isRepetition) {
      part.end = gapStart + conjunction.index;
      part = { start: part.end + conjunction[0].length, end: text.length, foods: [] };
      parts.push(part);
    }
    part.foods.push(food);
  }
  return parts;
}

/** Returns true when the words after `food` make it a product that its rules are not for. */
function isOtherProduct(
  food: FoodMatch,
  ruleSet: RuleSet,
  { text, unrecognizedSpans }: TextAnalysis
): boolean {
  const { end } = food.span;
  if (unrecognizedSpans.some(span => span.start === end + 1 && text[end] === ' ')) {
    return true;
  }
  return (
    !ruleSet.textPattern &&
    isBaseFood(food.key) &&
    FORM_PATTERN.test(text.slice(end, end + LOOKAHEAD_LENGTH))
  );
}

/** Returns false for a food that only an example names: the peanut of "oil (such as peanut)". */
function isIngredientOfPart(food: FoodMatch, part: LinePart, text: string): boolean {
  const [firstFood = food] = part.foods;
  if (food.span.start < firstFood.span.end) {
    return true;
  }
  const gap = text.slice(firstFood.span.end, food.span.start);
  const isExample = /such as|like|e\.?g/i.test(gap) && isBaseFood(food.key);
  return !isExample && CHOICE_PATTERN.test(gap);
}

/** Returns true when replacing `part` would drop a second ingredient: "100 g butter 2 eggs". */
function hasSecondClash(
  food: FoodMatch,
  part: LinePart,
  analysis: TextAnalysis,
  profiles: DietaryProfile[]
): boolean {
  const choiceIndex = analysis.text.slice(food.span.end, part.end).search(CHOICE_PATTERN);
  const end = choiceIndex < 0 ? part.end : food.span.end + choiceIndex;
  const matches = analysis.matches.filter(
    ({ span }) => span.start >= part.start && span.end <= end
  );
  if (matches.length === 1) {
    return false;
  }
  const allergyIds = findFoodWarnings([food], profiles).map(getAllergyId);
  return findFoodWarnings(matches, profiles).some(
    warning => warning.level === 'contains' && !allergyIds.includes(getAllergyId(warning))
  );
}

/** Returns true when `text` matches any recorded allergy, confirmed or not. */
export function hasRecordedAllergen(text: string, profiles: DietaryProfile[]): boolean {
  if (text === '') {
    return false;
  }
  const analysis = matchFoods(text);
  return profiles.some(({ allergies }) =>
    allergies.some(allergy => findAllergenMatch(analysis, allergy) !== null)
  );
}

/** Finds the first food of a line that has a warning, provided that there are rules for it. */
export function findSwapTarget(
  analysis: TextAnalysis,
  profiles: DietaryProfile[]
): SwapTarget | null {
  const parts = splitLineParts(analysis);
  const food = parts
    .flatMap(({ foods }) => foods)
    .find(candidate => findFoodWarnings([candidate], profiles).length > 0);
  const part = food && parts.find(({ foods }) => foods.includes(food));
  if (!part || !food || !isIngredientOfPart(food, part, analysis.text)) {
    return null;
  }
  if (hasSecondClash(food, part, analysis, profiles)) {
    return null;
  }

  const prefix = analysis.text.slice(0, part.start);
  const text = analysis.text.slice(part.start, part.end);
  const suffix = analysis.text.slice(part.end);
  const { amount, name } = parseAmount(text);
  // A near miss inside a longer name is too uncertain to select a rule set.
  if (food.certainty === 'nearMiss' && name.includes(' ')) {
    return null;
  }
  // The oil of "tuna in sunflower oil" is inside the tin, where a cook cannot replace it.
  if (!amount && / (?:in|with) $/i.test(prefix)) {
    return null;
  }

  const ruleSet = findRuleSet(food.key, [text + suffix, name]);
  if (!ruleSet || isOtherProduct(food, ruleSet, analysis)) {
    return null;
  }
  const isPackingLiquid = /^ in \D*$/i.test(suffix);
  return { ruleSet, amount, prefix, text, suffix: isPackingLiquid ? '' : suffix };
}
