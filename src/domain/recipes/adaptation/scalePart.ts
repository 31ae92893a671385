import { formatAmount } from '@/domain/amounts/formatAmount';
import { isPackageCount, readAmount, type Amount } from '@/domain/amounts/parseAmount';
import { findUnitModifiers } from '@/domain/amounts/readMeasure';
import { scaleServings } from '@/domain/amounts/scaleAmount';
import { getDimension } from '@/domain/amounts/units';
import type { FoodMatch } from '@/domain/foods/types';
import { localizeFoodNames } from '@/domain/substitutes/regionalWords';

import type { TextEdit } from './textEdits';
import type { ListedPart } from '../checking/listedParts';
import { getPartScale, type SwapContext } from '../checking/swapTarget';
import { PLURAL_REPLACEMENTS, SINGULAR_REPLACEMENTS } from '../vocabulary/inflections';
import {
  COUNTED_NOUN_PATTERN,
  FIXED_AMOUNT_END_PATTERN,
  FURTHER_AMOUNT_START_PATTERN,
} from '../vocabulary/lineWords';

function isPlural({ quantity, quantityMax }: Amount): boolean {
  return (quantityMax ?? quantity) > 1;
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
  if (!amount || (isShared ? !isFirstPartReplaced : scale === 1)) {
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
  const hasNewNumber = amount.unit === null && isPlural(scaled) !== isPlural(amount);
  return [
    { ...amountSpan, text, mark: null },
    ...(foods[0] && hasNewNumber ? inflectNoun(lineText, foods[0], scaled) : []),
    ...scaleFurtherAmounts(part, context),
  ];
}

/** Returns true for the 400 g of "1 can beans (400 g)" and the 6 oz of "4 steaks (6 oz)". */
function isItemSize(further: Amount, { quantity, unit }: Amount, isEstimate: boolean): boolean {
  return unit === null
    ? quantity > 1 && !isEstimate && getDimension(further.unit) === 'mass'
    : isPackageCount(unit);
}

/** Scales the amounts after the food: "(1 cup)", "or 1 tsp dried", "minus 2 tbsp". */
export function scaleFurtherAmounts(part: ListedPart, context: SwapContext): TextEdit[] {
  const { amount, amountSpan, lineText } = part;
  const scale = getPartScale(part, context);
  if (!amount || scale === 1) {
    return [];
  }
  return [...lineText.matchAll(FURTHER_AMOUNT_START_PATTERN)].flatMap(
    ({ 0: prefix, 1: operator, 2: estimate, index }) => {
      const start = index + prefix.length;
      const further = start >= amountSpan.end && start < part.end && readAmount(lineText, start);
      if (!further || FIXED_AMOUNT_END_PATTERN.test(lineText.slice(further.end))) {
        return [];
      }
      const { value, end } = further;
      // A bare number in brackets can be a grade: "mince (80/20)".
      const isEquivalent =
        lineText.startsWith(' total', end) ||
        ((value.unit !== null || estimate !== undefined) &&
          !isItemSize(value, amount, estimate !== undefined));
      if (operator === undefined && !isEquivalent) {
        return [];
      }
      const scaled = scaleServings(value, scale, context.measures);
      const text = formatScaledAmount(scaled, value, lineText.slice(start, end), context);
      return { start, end, text, mark: null };
    }
  );
}
