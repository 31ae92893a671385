import { formatAmount } from '@/domain/amounts/formatAmount';
import { isPackageCount, readAmount, type Amount } from '@/domain/amounts/parseAmount';
import { findUnitModifiers, readMeasure, readUnit } from '@/domain/amounts/readMeasure';
import { scaleServings } from '@/domain/amounts/scaleAmount';
import { getDimension, getUnitSize, PACKAGE_UNITS } from '@/domain/amounts/units';
import { isKindOfAny } from '@/domain/foods/foodGraph';
import type { FoodKey, FoodMatch, TextSpan } from '@/domain/foods/types';
import { localizeFoodNames } from '@/domain/substitutes/regionalWords';

import type { TextEdit } from './textEdits';
import type { ListedPart } from '../checking/listedParts';
import { getPartScale, type SwapContext } from '../checking/swapTarget';
import { PLURAL_REPLACEMENTS, SINGULAR_REPLACEMENTS } from '../vocabulary/inflections';
import {
  AMOUNT_FOOD_GAP_PATTERN,
  COUNT_START_PATTERN,
  COUNTED_NOUN_PATTERN,
  FIXED_AMOUNT_END_PATTERN,
  FIXED_AMOUNT_START_PATTERN,
  FURTHER_AMOUNT_START_PATTERN,
  ITEM_SIZE_START_PATTERN,
  NUMBER_START_PATTERN,
} from '../vocabulary/lineWords';

type AmountKind = 'scalable' | 'fixed' | 'ambiguous';

interface FurtherAmount extends TextSpan {
  value: Amount;
}

const UNSCALED_NOTE = ' [not scaled]';
/** A weight after a count is the total when, as an item size, it would add up to this or more. */
const IMPLAUSIBLE_TOTAL_GRAMS = 3000;
/** The foods of which a recipe can use more than `IMPLAUSIBLE_TOTAL_GRAMS`. */
const HEAVY_FOOD_KEYS: FoodKey[] = ['meat', 'seafood'];

function isPlural({ quantity, quantityMax }: Amount): boolean {
  return (quantityMax ?? quantity) > 1;
}

function hasNewNumber(amount: Amount, scaled: Amount): boolean {
  return amount.unit === null && isPlural(scaled) !== isPlural(amount);
}

/** Makes the counted noun of `food` agree with `amount`. */
function inflectNoun(lineText: string, food: FoodMatch, amount: Amount): TextEdit[] {
  const result = COUNTED_NOUN_PATTERN.exec(lineText.slice(food.span.start));
  if (!result || result[0].endsWith('ed')) {
    return [];
  }
  const start = food.span.start + result.index;
  const text = (isPlural(amount) ? PLURAL_REPLACEMENTS : SINGULAR_REPLACEMENTS).reduce(
    (noun, [pattern, replacement]) => noun.replace(pattern, replacement),
    result[0]
  );
  return [{ start, end: start + result[0].length, text, mark: null }];
}

/** Formats `scaled`, with the modifiers of `writtenText` if the unit of `amount` is unchanged. */
function formatScaledAmount(
  scaled: Amount,
  amount: Amount,
  writtenText: string,
  { measures }: SwapContext
): string {
  const hasSameUnit = scaled.unit === amount.unit && !amount.packageSize && !amount.expression;
  const modifiers = hasSameUnit ? findUnitModifiers(writtenText) : '';
  return localizeFoodNames(formatAmount(scaled), measures.kitchen).replace(' ', ` ${modifiers}`);
}

/** Scales the amount of `part`. A shared amount is written out once the first part is replaced. */
export function scalePart(
  part: ListedPart,
  context: SwapContext,
  isFirstPartReplaced = false
): TextEdit[] {
  const { amount, amountSpan, foods, lineText } = part;
  const scale = getPartScale(part, context);
  const isShared = amountSpan.start === amountSpan.end;
  if (!amount) {
    return scaleFurtherAmounts(part, context);
  }
  if (isShared ? !isFirstPartReplaced : scale === 1) {
    return [];
  }
  const scaled = scaleServings(amount, scale, context.measures);
  const text = formatScaledAmount(
    scaled,
    amount,
    lineText.slice(amountSpan.start, amountSpan.end),
    context
  );
  if (isShared) {
    return [{ ...amountSpan, text: `${text} `, mark: null }];
  }
  return [
    { ...amountSpan, text, mark: null },
    ...(foods[0] && hasNewNumber(amount, scaled) ? inflectNoun(lineText, foods[0], scaled) : []),
    ...scaleFurtherAmounts(part, context),
  ];
}

/** Classifies the `further` amount that restates a count: "4 steaks (6 oz)". */
function classifyEquivalent(
  further: Amount,
  { quantity, unit }: Amount,
  foods: FoodMatch[],
  isEstimate: boolean
): AmountKind {
  if (PACKAGE_UNITS.has(unit)) {
    return 'fixed';
  }
  if (
    !isPackageCount(unit) ||
    quantity <= 1 ||
    isEstimate ||
    getDimension(further.unit) !== 'mass'
  ) {
    return 'scalable';
  }
  const isTotal =
    quantity > 2 &&
    quantity * further.quantity * getUnitSize(further.unit) >= IMPLAUSIBLE_TOTAL_GRAMS &&
    !foods.some(food => isKindOfAny(food.key, HEAVY_FOOD_KEYS));
  return isTotal ? 'scalable' : 'ambiguous';
}

/** Returns the food of `part` that the amount ending at `amountEnd` measures. */
function findMeasuredFood(
  { foods, lineText }: ListedPart,
  amountEnd: number
): FoodMatch | undefined {
  return foods.find(({ span }) =>
    AMOUNT_FOOD_GAP_PATTERN.test(lineText.slice(amountEnd, span.start))
  );
}

/** Returns true for the 400 g of "from a 400 g tin". */
function isPackageSize(lineText: string, start: number): boolean {
  const measure = readMeasure(lineText, start);
  const nextUnit = measure?.value.unit ? readUnit(lineText, measure.end) : null;
  return nextUnit !== null && PACKAGE_UNITS.has(nextUnit.value);
}

/** Returns true for the 2 tsp of "pork (marinate with 2 tsp soy sauce)". */
function isRemarkQuantity(part: ListedPart, { value, start, end }: FurtherAmount): boolean {
  const {
    amount,
    foods: [mainFood],
    lineText,
  } = part;
  const food = findMeasuredFood(part, end);
  const textBefore = lineText.slice(0, start);
  if (!food || food === mainFood || ITEM_SIZE_START_PATTERN.test(textBefore)) {
    return false;
  }
  // A counted food can be repeated with its item size: "4 steaks (I use 6 oz sirloins)".
  const isRepetition = amount?.unit === null && food.key === mainFood?.key;
  return !isRepetition && (value.unit !== null || COUNT_START_PATTERN.test(textBefore));
}

function classifyFurtherAmount(part: ListedPart, further: FurtherAmount): AmountKind {
  const { amount, foods, lineText } = part;
  const { value, start, end } = further;
  if (
    FIXED_AMOUNT_END_PATTERN.test(lineText.slice(end)) ||
    FIXED_AMOUNT_START_PATTERN.test(lineText.slice(0, start))
  ) {
    return 'fixed';
  }
  if (!isPackageSize(lineText, start)) {
    const [prefix, operator, estimate] =
      [...lineText.matchAll(FURTHER_AMOUNT_START_PATTERN)].find(
        match => match.index + match[0].length === start
      ) ?? [];
    if (amount && (operator !== undefined || lineText.startsWith(' total', end))) {
      return 'scalable';
    }
    if (amount && prefix !== undefined && (value.unit !== null || estimate !== undefined)) {
      return classifyEquivalent(value, amount, foods, estimate !== undefined);
    }
    if (isRemarkQuantity(part, further)) {
      return 'scalable';
    }
  }
  // Between a count and its food is an item size: "1 boneless 3 lb roast".
  const isItemSize = amount && isPackageCount(amount.unit) && start < (foods[0]?.span.start ?? 0);
  // A bare number can be a grade, as in "mince (80/20)", and a count can be "cut into 8 pieces".
  return isItemSize || getDimension(value.unit) === 'count' ? 'fixed' : 'ambiguous';
}

function findFurtherAmounts({ amountSpan, end, lineText }: ListedPart): FurtherAmount[] {
  const amounts: FurtherAmount[] = [];
  for (const { index: start } of lineText.slice(0, end).matchAll(NUMBER_START_PATTERN)) {
    const amount = start >= (amounts.at(-1) ?? amountSpan).end && readAmount(lineText, start);
    if (amount) {
      amounts.push({ ...amount, start });
    }
  }
  return amounts;
}

/**
 * Scales the amounts after the food: "(1 cup)", "or 1 tsp dried", "(toss with 2 tsp oil)". An
 * ambiguous amount keeps its number and gets `UNSCALED_NOTE`.
 */
export function scaleFurtherAmounts(part: ListedPart, context: SwapContext): TextEdit[] {
  const { lineText, warnings } = part;
  const scale = getPartScale(part, context);
  if (scale === 1) {
    return [];
  }
  return findFurtherAmounts(part).flatMap(further => {
    const { value, start, end } = further;
    const kind = classifyFurtherAmount(part, further);
    if (kind === 'fixed') {
      return [];
    }
    if (kind === 'ambiguous') {
      // The edit overlaps the last character, so an edit that rewrites the amount discards it.
      return { start: end - 1, end, text: lineText.charAt(end - 1) + UNSCALED_NOTE, mark: null };
    }
    const scaled = scaleServings(value, scale, context.measures);
    const text = formatScaledAmount(scaled, value, lineText.slice(start, end), context);
    // An edit of the noun would discard its warning mark.
    const food =
      warnings.length === 0 && hasNewNumber(value, scaled) && findMeasuredFood(part, end);
    return [{ start, end, text, mark: null }, ...(food ? inflectNoun(lineText, food, scaled) : [])];
  });
}
