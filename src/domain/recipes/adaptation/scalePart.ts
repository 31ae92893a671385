import { formatAmount } from '@/domain/amounts/formatAmount';
import type { Amount } from '@/domain/amounts/parseAmount';
import { findUnitModifiers } from '@/domain/amounts/readMeasure';
import { scaleServings } from '@/domain/amounts/scaleAmount';
import type { FoodMatch } from '@/domain/foods/types';
import { localizeFoodNames } from '@/domain/substitutes/regionalWords';

import type { TextEdit } from './textEdits';
import type { ListedPart } from '../checking/listedParts';
import type { SwapContext } from '../checking/swapTarget';
import { PLURAL_REPLACEMENTS, SINGULAR_REPLACEMENTS } from '../vocabulary/inflections';
import { COUNTED_NOUN_PATTERN } from '../vocabulary/lineWords';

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

export function scalePart(
  { amount, amountSpan, foods: [food], lineText }: ListedPart,
  { scale, measures }: SwapContext,
  isFirstPartReplaced = false
): TextEdit[] {
  const isShared = amountSpan.start === amountSpan.end;
  if (!amount || (isShared ? !isFirstPartReplaced : scale === 1)) {
    return [];
  }
  const scaled = scaleServings(amount, scale, measures);
  const hasSameUnit = scaled.unit === amount.unit && !amount.packageSize && !amount.expression;
  const modifiers = hasSameUnit
    ? findUnitModifiers(lineText.slice(amountSpan.start, amountSpan.end))
    : '';
  const text = localizeFoodNames(formatAmount(scaled), measures.kitchen).replace(
    ' ',
    ` ${modifiers}`
  );
  if (isShared) {
    return [{ ...amountSpan, text: `${text} `, mark: null }];
  }
  const hasNewNumber = amount.unit === null && isPlural(scaled) !== isPlural(amount);
  return [
    { ...amountSpan, text, mark: null },
    ...(food && hasNewNumber ? inflectNoun(lineText, food, scaled) : []),
  ];
}
