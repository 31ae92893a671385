import { normalizeLine } from './normalizeLine';
import { joinMeasure, readMeasure, type ReadResult, readUnit, skipPattern } from './readMeasure';
import { getDimension, getUnitSize, type Measure, type Unit } from './units';

export interface Amount extends Measure {
  /** The same amount in another unit: the 240 ml of "1 cup (240 ml)". */
  secondaryAmount: Measure | null;
  /** The size of each counted item: the 400 g of "2 x 400 g tins". */
  packageSize: Measure | null;
  /** The two terms of "1 cup plus 2 tbsp". `quantity` includes both if their dimensions are equal. */
  expression?: AmountExpression;
}

export interface AmountExpression {
  first: Amount;
  operator: 'plus' | 'minus';
  second: Amount;
}

export interface ParsedIngredient {
  amount: Amount | null;
  /** The range of `amount` in the whitespace-normalized line. It is empty without an amount. */
  amountSpan: { start: number; end: number };
  /** The line without its amount. */
  description: string;
  /** The description up to its first comma or bracket. */
  name: string;
}

/** Count units after which a second measure is the total, as in "2 sticks (225 g)". */
const PORTION_UNITS = new Set<Unit | null>([
  'stick',
  'slice',
  'stalk',
  'clove',
  'handful',
  'scoop',
  'square',
]);

const APPROXIMATION =
  '(?:about|approximately|approx\\.?|around|roughly|up to|scant|generous|heaped|heaping|~) ?';
const LINE_PREFIX_PATTERN = new RegExp(
  `(?:[-–—*•·] ?)?(?:optional:? )?(?:(?:an? )?${APPROXIMATION})?`,
  'iy'
);
const SECOND_MEASURE_PREFIX_PATTERN = new RegExp(
  ` ?(?:[(\\[]{1,2}|[/|=x×*,;-]|or )? ?(?:${APPROXIMATION})?`,
  'iy'
);
const SECOND_MEASURE_SUFFIX_PATTERN = /(?: (?:each|total))? ?[)\]]{1,2}/iy;
const DESCRIPTION_PREFIX_PATTERN = /[,;:.]? ?(?:[-–x×] )?(?:of )?(?:an? )?/iy;
const PART_OF_FRUIT_PATTERN =
  /(?:(?:the|finely|freshly|grated|squeezed|pared|juice|zest|rind|peel|seeds|and|&) ){1,6}(?:of|from) /iy;
const OPERATOR_PATTERN = /,? \(?(?:plus|and|minus|less) | ?\+ ?/iy;
const SHORTFALL_PATTERN = / (?:short of|shy of|less than) /iy;
const CLOSING_BRACKET_PATTERN = /\)/y;
const ARTICLE_PATTERN = /an? /iy;
const NAME_PATTERN = /[^,;(]*/y;
const FIRST_NUMBER_PATTERN = /[ (:=x×-][\d¼-¾⅐-⅞]/;
const TRAILING_SEPARATOR_PATTERN = /(?: ?[,:=(–—-]| [x×])? ?$/;
const AFTER_TRAILING_AMOUNT_PATTERN = /^\)?(?:\.?$|,| \()/;

/** Returns true when a second measure after a count of `unit` can be the size of each item. */
export function isPackageCount(unit: Unit | null): boolean {
  return getDimension(unit) === 'count' && !PORTION_UNITS.has(unit);
}

export function createAmount({ quantity, quantityMax, unit }: Measure): Amount {
  return { quantity, quantityMax, unit, secondaryAmount: null, packageSize: null };
}

export const SINGLE_ITEM = createAmount({ quantity: 1, quantityMax: null, unit: null });

export function evaluateExpression(expression: AmountExpression): Amount {
  const { first, operator, second } = expression;
  const { quantity, unit } = first;
  const isConvertible = getDimension(unit) === getDimension(second.unit);
  const term = isConvertible ? (second.quantity * getUnitSize(second.unit)) / getUnitSize(unit) : 0;
  const total = operator === 'plus' ? quantity + term : quantity - term;
  return { ...createAmount({ quantity: total, quantityMax: null, unit }), expression };
}

/** Reads the previous measure's equivalent in another unit, or its package size. */
function readSecondMeasure(text: string, index: number): ReadResult<Measure> | null {
  const start = skipPattern(SECOND_MEASURE_PREFIX_PATTERN, text, index);
  const measure = readMeasure(text, start);
  if (!measure?.value.unit) {
    return null;
  }
  if (!/[([]/.test(text.slice(index, start))) {
    return measure;
  }

  // A bracket may hold a third measure, as in "(2 sticks / 225 g)".
  const third = readMeasure(text, skipPattern(SECOND_MEASURE_PREFIX_PATTERN, text, measure.end));
  const contentEnd = third?.end ?? measure.end;
  const end = skipPattern(SECOND_MEASURE_SUFFIX_PATTERN, text, contentEnd);
  if (end === contentEnd) {
    return null;
  }
  const isCount = getDimension(measure.value.unit) === 'count';
  return { value: isCount && third?.value.unit ? third.value : measure.value, end };
}

function readTerm(text: string, index: number): ReadResult<Amount> | null {
  const first = readMeasure(text, index);
  if (!first) {
    return null;
  }
  const amount = createAmount(first.value);
  const second = readSecondMeasure(text, first.end);
  const end = second?.end ?? first.end;
  const nextUnit = amount.unit || second ? readUnit(text, end) : null;
  // A unit word that ends the line is the ingredient itself, as in "1 tsp cloves".
  const container =
    nextUnit && getDimension(nextUnit.value) === 'count' && text[nextUnit.end] === ' '
      ? nextUnit
      : null;

  if (second && isPackageCount(amount.unit)) {
    amount.packageSize = second.value;
    amount.unit ??= container?.value ?? null;
  } else if (second) {
    amount.secondaryAmount = second.value;
  }
  return { value: amount, end: container?.end ?? end };
}

/** Reads the amount that starts exactly at `index` of a whitespace-normalized `text`. */
export function readAmount(
  text: string,
  index: number,
  maxTermCount = 3
): ReadResult<Amount> | null {
  const first = readTerm(text, index);
  if (!first?.value.unit || maxTermCount === 1) {
    return first;
  }
  const start = skipPattern(OPERATOR_PATTERN, text, first.end);
  if (start === first.end) {
    return first;
  }
  const operator = /minus|less/i.test(text.slice(first.end, start)) ? 'minus' : 'plus';
  const second = readAmount(text, start, operator === 'plus' ? maxTermCount - 1 : 1);
  if (!second || getDimension(second.value.unit) === 'count') {
    return first;
  }
  const value = evaluateExpression({ first: first.value, operator, second: second.value });
  const end = skipPattern(CLOSING_BRACKET_PATTERN, text, second.end);
  return value.quantity > 0 ? { value, end } : first;
}

/** Reads a unit that has no number: "a pinch of", "knob of". */
function readImplicitAmount(text: string, index: number): ReadResult<Amount> | null {
  const unit = readUnit(text, index);
  if (!unit) {
    return null;
  }
  const hasArticle = skipPattern(ARTICLE_PATTERN, text, index) > index;
  const isSingular = text[unit.end - 1] !== 's';
  if (!hasArticle && !(isSingular && text.startsWith(' of ', unit.end))) {
    return null;
  }
  const { value, end } = joinMeasure(text, 1, unit);
  return { value: createAmount(value), end };
}

/** Reads the rest of "2 tbsp short of a cup". Without it, returns `amount`. */
function readShortfall(text: string, amount: ReadResult<Amount>): ReadResult<Amount> {
  const start = skipPattern(SHORTFALL_PATTERN, text, amount.end);
  const whole = start > amount.end && (readTerm(text, start) ?? readImplicitAmount(text, start));
  if (!whole) {
    return amount;
  }
  const value = evaluateExpression({ first: whole.value, operator: 'minus', second: amount.value });
  return value.quantity > 0 ? { value, end: whole.end } : amount;
}

function createIngredient(
  description: string,
  amount?: ReadResult<Amount>,
  start = 0
): ParsedIngredient {
  const name =
    description.slice(0, skipPattern(NAME_PATTERN, description, 0)).trim() || description;
  const amountSpan = { start, end: amount?.end ?? start };
  return { amount: amount?.value ?? null, amountSpan, description, name };
}

/** Parses a line whose amount follows the name: "Butter: 100 g", "eggs x 2". */
function parseTrailingAmount(text: string, nameStart: number): ParsedIngredient | null {
  const start = text.search(FIRST_NUMBER_PATTERN) + 1;
  const amount = start > 0 ? readAmount(text, start) : null;
  if (!amount) {
    return null;
  }
  const name = text.slice(nameStart, start).replace(TRAILING_SEPARATOR_PATTERN, '');
  const remainder = text.slice(amount.end);
  if (/[,(]/.test(name) || !AFTER_TRAILING_AMOUNT_PATTERN.test(remainder)) {
    return null;
  }
  return createIngredient(name + remainder.replace(/^\)/, ''), amount, start);
}

/** Splits an ingredient line into its amount and its description. */
export function parseAmount(line: string): ParsedIngredient {
  const text = normalizeLine(line);
  const start = skipPattern(LINE_PREFIX_PATTERN, text, 0);
  const articleEnd = skipPattern(ARTICLE_PATTERN, text, start);

  const leading =
    readAmount(text, start) ??
    (articleEnd > start ? readAmount(text, articleEnd) : null) ??
    readImplicitAmount(text, start);
  if (leading) {
    const amount = readShortfall(text, leading);
    const descriptionStart = skipPattern(DESCRIPTION_PREFIX_PATTERN, text, amount.end);
    return createIngredient(text.slice(descriptionStart), amount, start);
  }

  const description = text.slice(start);
  const fruitStart = skipPattern(PART_OF_FRUIT_PATTERN, text, start);
  const fruitCount = fruitStart > start ? readAmount(text, fruitStart) : null;
  if (fruitCount) {
    return createIngredient(description, fruitCount, fruitStart);
  }
  return parseTrailingAmount(text, start) ?? createIngredient(description);
}
