import type { Measurement, TestResult } from '../clinic';

const NUMBER = String.raw`(\d*[.,]?\d+)`;
const COMPARATOR = '(<=?|>=?|≤|≥|=)?';

/** The patterns match lower-case text without spaces. */
const RESULT_PATTERNS: Partial<Record<TestResult['kind'], RegExp>> = {
  skinPrick: new RegExp(`^${COMPARATOR}${NUMBER}(?:(?:mm)?[x×*]${NUMBER})?(?:mm)?$`),
  specificIge: new RegExp(`^${COMPARATOR}${NUMBER}(?:k(?:ua?|iu)/l|iu/ml)?$`),
};

/** Matches "1,250" and "7 5", whose separator can be read in several ways. */
const AMBIGUOUS_NUMBER_PATTERN = /[1-9]\d*,\d{3}(?!\d)|\d\s+\d/;

const COMPARATORS_BY_SYMBOL: Record<string, Measurement['comparator']> = {
  '<': '<',
  '<=': '≤',
  '≤': '≤',
  '>': '>',
  '>=': '≥',
  '≥': '≥',
};

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns null unless all of `text` is a result. A weal of "7x5" has its mean diameter, 6. */
export function parseMeasurement(text: string, kind: TestResult['kind']): Measurement | null {
  const normalizedText = text.normalize('NFKC').toLowerCase();
  const compactText = normalizedText.replace(/\s/g, '');
  const [, symbol = '', length, width] = RESULT_PATTERNS[kind]?.exec(compactText) ?? [];
  if (length === undefined || AMBIGUOUS_NUMBER_PATTERN.test(normalizedText)) {
    return null;
  }
  return {
    comparator: COMPARATORS_BY_SYMBOL[symbol] ?? '=',
    value: (parseDecimal(length) + parseDecimal(width ?? length)) / 2,
  };
}
