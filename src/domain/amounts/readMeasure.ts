import { numericQuantity } from 'numeric-quantity';

import { findUnit, getUnitSize, TWO_WORD_SPELLINGS, type Measure, type Unit } from './units';

/** A value read from a text, and the index after its last character. */
export interface ReadResult<Value> {
  value: Value;
  end: number;
}

const NUMBER_WORDS: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  half: 1 / 2,
  third: 1 / 3,
  quarter: 1 / 4,
  'two thirds': 2 / 3,
  'three quarters': 3 / 4,
  'three fourths': 3 / 4,
  couple: 2,
  dozen: 12,
};

/** A larger second measure repeats the first: "¼ cup 4 tbsp". */
const MAX_REMAINDER_RATIO = 0.99;
const REMAINDER_UNITS: Partial<Record<Unit, Unit>> = {
  lb: 'oz',
  kg: 'g',
  l: 'ml',
  pint: 'fl oz',
  cup: 'tbsp',
};

// Every pattern is sticky and every quantifier is bounded, so a read takes constant time.
const FRACTION = '(?:\\d{1,2} ?[/⁄] ?\\d{1,2}(?!\\d)|[¼-¾⅐-⅞])';
const FRACTION_PATTERN = new RegExp(
  `(?:(\\d{1,3})(?: and | ?[&+] ?|[ -]|(?=\\D)))?(${FRACTION})`,
  'y'
);
/** A full stop separates thousands only before a unit that is too small to have three decimals. */
const THOUSANDS_PATTERN =
  /[1-9]\d?(?:,\d{3}(?!\d| ?(?:kg|l)\b)|(?:[.'’]\d{3}| 000)(?= ?(?:g|gr|gms?|gram(?:me)?s?|ml|millilit\w+)\b))/iy;
const DECIMAL_PATTERN = /(?:\d{1,5}(?:[.,]\d{1,17})?|\.\d{1,3})(?!\d)/y;
/** Reversed, so that "two thirds" is tried before "two". */
const NUMBER_WORD = Object.keys(NUMBER_WORDS).reverse().join('|').replaceAll(' ', '[ -]');
const NUMBER_WORD_PATTERN = new RegExp(`(?:a |one[ -])?(${NUMBER_WORD})(?= )`, 'iy');
const AND_PATTERN = / (?:and|&) /iy;
/** Follows a number that is part of a name or a size: "2% milk", "five spice", "9-inch". */
const NON_QUANTITY_SUFFIX_PATTERN =
  /[ -]?(?:[%°"”]|(?:percent|spice|(?:and|&|n) half|inch(?:es)?|cm|mm|minutes?|mins?|hours?)\b)/iy;
const DOZEN_PATTERN = / (?:a )?dozen\b/iy;
const RANGE_SEPARATOR_PATTERN = / ?[-‐‑‒–—−~] ?(?:to )?| (?:to|or) /iy;
/** A closed list, because any other word can be the food: "2 celery sticks". */
const UNIT_MODIFIER =
  `big bushy chunky cut decent extra fat firmly full generous generously gently good
  heaped heaping hefty huge large leafy level lightly little long loose loosely medium metric packed
  plump rounded scant short size sized slightly small thick thickly thin thinly tightly tiny us very well`
    .split(/\s+/)
    .join('|');
const UNIT_PREFIX_PATTERN = new RegExp(`[ -]?(?:(?:of|an?|${UNIT_MODIFIER})[ -]){0,4}`, 'iy');
const UNIT_MODIFIERS_PATTERN = new RegExp(
  `[^(]{0,20}?\\b((?:(?:${UNIT_MODIFIER})[ -]){1,4})`,
  'iy'
);
const TWO_WORD_UNIT = TWO_WORD_SPELLINGS.join('|').replaceAll(' ', '(?:\\. ?| )');
const UNIT_SPELLING_PATTERN = new RegExp(
  `(?:(?:${TWO_WORD_UNIT})\\b|[a-z]{1,14}(?![a-zà-ÿ'’]|-[a-z]))\\.?`,
  'iy'
);
const PLURAL_MARKER_PATTERN = /\(e?s\)/y;
const NEXT_ARTICLE_PATTERN = / (?:an?|the) /iy;
const SPACE_PATTERN = / /y;

function matchAt(pattern: RegExp, text: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(text);
}

/** Returns the index after the sticky `pattern` at `index`, or `index` when it does not match. */
export function skipPattern(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}

function readNumeral(text: string, index: number): ReadResult<number> | null {
  const fraction = matchAt(FRACTION_PATTERN, text, index);
  if (fraction) {
    const [source, integerPart = '', part = ''] = fraction;
    const value = numericQuantity(`${integerPart} ${part.replace(/ /g, '')}`, { round: false });
    return { value, end: index + source.length };
  }
  const thousands = matchAt(THOUSANDS_PATTERN, text, index)?.[0];
  if (thousands) {
    return { value: Number(thousands.replace(/\D/g, '')), end: index + thousands.length };
  }

  const decimal = matchAt(DECIMAL_PATTERN, text, index)?.[0];
  return decimal ? { value: Number(decimal.replace(',', '.')), end: index + decimal.length } : null;
}

function readNumberWord(text: string, index: number): ReadResult<number> | null {
  const result = matchAt(NUMBER_WORD_PATTERN, text, index);
  const value = NUMBER_WORDS[result?.[1]?.toLowerCase().replace('-', ' ') ?? ''];
  return result && value ? { value, end: index + result[0].length } : null;
}

/** Adds the fraction of "two and a half" or "a cup and a half" to `whole`. */
function addFractionWords(text: string, whole: ReadResult<number>): ReadResult<number> {
  const start = skipPattern(AND_PATTERN, text, whole.end);
  const fraction =
    start > whole.end && Number.isInteger(whole.value) && readNumberWord(text, start);
  // In "1 cup and half an onion" the fraction belongs to the next food.
  return fraction && fraction.value < 1 && !matchAt(NEXT_ARTICLE_PATTERN, text, fraction.end)
    ? { value: whole.value + fraction.value, end: fraction.end }
    : whole;
}

function readQuantity(text: string, index: number): ReadResult<number> | null {
  const isLetter = text.charAt(index) >= 'A' && text.charAt(index) <= 'z';
  const numeral = isLetter ? readNumberWord(text, index) : readNumeral(text, index);
  if (!numeral || !Number.isFinite(numeral.value) || numeral.value <= 0) {
    return null;
  }
  if (matchAt(NON_QUANTITY_SUFFIX_PATTERN, text, numeral.end)) {
    return null;
  }
  const end = skipPattern(DOZEN_PATTERN, text, numeral.end);
  return end > numeral.end ? { value: numeral.value * 12, end } : addFractionWords(text, numeral);
}

/** Returns the "lightly packed " of the `amountText` "2 lightly packed cups", or an empty string. */
export function findUnitModifiers(amountText: string): string {
  return matchAt(UNIT_MODIFIERS_PATTERN, amountText, 0)?.[1] ?? '';
}

/** Reads a unit and the modifiers before it: "heaped tbsp", "of a cup". */
export function readUnit(text: string, index: number): ReadResult<Unit> | null {
  const start = skipPattern(UNIT_PREFIX_PATTERN, text, index);
  const end = skipPattern(UNIT_SPELLING_PATTERN, text, start);
  const unit = findUnit(text.slice(start, end));
  return unit && { value: unit, end: skipPattern(PLURAL_MARKER_PATTERN, text, end) };
}

/** Returns `quantity` of `unit`, with any fraction after it that has no unit of its own. */
export function joinMeasure(
  text: string,
  quantity: number,
  unit: ReadResult<Unit>
): ReadResult<Measure> {
  const whole = { value: quantity, end: unit.end };
  const sum = addFractionWords(text, whole);
  const { value, end } = sum !== whole && readUnit(text, sum.end) ? whole : sum;
  return { value: { quantity: value, quantityMax: null, unit: unit.value }, end };
}

function readSimpleMeasure(text: string, index: number): ReadResult<Measure> | null {
  const quantity = readQuantity(text, index);
  if (!quantity) {
    return null;
  }
  const unit = readUnit(text, quantity.end);
  return unit
    ? joinMeasure(text, quantity.value, unit)
    : { value: { quantity: quantity.value, quantityMax: null, unit: null }, end: quantity.end };
}

/** Extends `lower` to a range: "2-3 tbsp", "100 g to 150 g". */
function readRange(text: string, lower: ReadResult<Measure>): ReadResult<Measure> | null {
  const start = skipPattern(RANGE_SEPARATOR_PATTERN, text, lower.end);
  const upper = start > lower.end ? readSimpleMeasure(text, start) : null;
  if (!upper || upper.value.quantity <= lower.value.quantity) {
    return null;
  }
  if (lower.value.unit !== null && lower.value.unit !== upper.value.unit) {
    return null;
  }
  // "1 - 14 oz can" is a count and a package size.
  if (
    lower.value.unit === null &&
    upper.value.quantity > 5 * lower.value.quantity &&
    readUnit(text, upper.end)
  ) {
    return null;
  }
  return {
    value: { ...upper.value, quantity: lower.value.quantity, quantityMax: upper.value.quantity },
    end: upper.end,
  };
}

/** Adds the second measure of "1 lb 2 oz" or "1 kg 200 g" to `first`. */
function readRemainder(text: string, first: ReadResult<Measure>): ReadResult<Measure> | null {
  const { quantity, unit } = first.value;
  const smallerUnit = unit && REMAINDER_UNITS[unit];
  const second =
    smallerUnit && readSimpleMeasure(text, skipPattern(SPACE_PATTERN, text, first.end));
  if (!second || second.value.unit !== smallerUnit) {
    return null;
  }
  const addend = (second.value.quantity * getUnitSize(smallerUnit)) / getUnitSize(unit);
  return addend < Math.min(1, quantity * MAX_REMAINDER_RATIO)
    ? { value: { quantity: quantity + addend, quantityMax: null, unit }, end: second.end }
    : null;
}

/** Reads the measure that starts exactly at `index` of a whitespace-normalized `text`. */
export function readMeasure(text: string, index: number): ReadResult<Measure> | null {
  const first = readSimpleMeasure(text, index);
  return first && (readRange(text, first) ?? readRemainder(text, first) ?? first);
}
