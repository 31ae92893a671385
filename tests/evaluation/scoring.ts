import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface Metric {
  name: string;
  /** A ratio from 0 to 1, as is `target`. */
  value: number;
  target?: number;
}

export interface SetScore {
  setName: string;
  rowCount: number;
  metrics: Metric[];
  /** One line for each failing row. */
  failures: string[];
}

/** One corpus row, with the allergen keys that it expects and those that the engine returned. */
interface AllergenOutcome {
  text: string;
  expected: string[];
  /** Allergens that count as neither a hit nor a false positive. */
  ignored?: string[];
  contains: string[];
  possible?: string[];
  isRecognized?: boolean;
}

export type AllergenTargets = Partial<
  Record<'recall' | 'warningRecall' | 'precision' | 'flaggedRate' | 'recognizedRate', number>
>;

export function readRows<TRow>(directory: string, fileName: string): TRow[] {
  return readFileSync(join(directory, fileName), 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => JSON.parse(line));
}

export function readJson<TValue>(directory: string, fileName: string): TValue {
  return JSON.parse(readFileSync(join(directory, fileName), 'utf8'));
}

export function extractWords(text: string) {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

interface RowCheck<TRow> {
  name: string;
  target: number;
  isApplicable?: (row: TRow) => boolean;
  /** Returns null when `row` passes. */
  findFailure: (row: TRow) => string | null;
}

export function scoreRows<TRow>(setName: string, rows: TRow[], checks: RowCheck<TRow>[]): SetScore {
  const results = checks.map(({ name, target, isApplicable = () => true, findFailure }) => {
    const scoredRows = rows.filter(isApplicable);
    const failures = scoredRows.flatMap(row => findFailure(row) ?? []);
    return { metric: { name, target, value: 1 - failures.length / scoredRows.length }, failures };
  });
  return {
    setName,
    rowCount: rows.length,
    metrics: results.map(result => result.metric),
    failures: results.flatMap(result => result.failures),
  };
}

function getPassRate<TItem>(items: TItem[], isPassing: (item: TItem) => boolean) {
  return items.filter(isPassing).length / items.length;
}

function compareAllergens(outcome: AllergenOutcome) {
  const { text, expected, ignored = [], contains, possible = [], isRecognized = true } = outcome;
  const returned = contains.filter(key => expected.includes(key) || !ignored.includes(key));
  const missed = expected.filter(key => !contains.includes(key));
  return {
    text,
    isRecognized,
    expected,
    returned,
    missed,
    unwarned: missed.filter(key => !possible.includes(key)),
    unexpected: returned.filter(key => !expected.includes(key)),
  };
}

/** Scores (row, allergen) pairs. The result has one metric for each entry of `targets`. */
export function scoreAllergens(
  setName: string,
  outcomes: AllergenOutcome[],
  targets: AllergenTargets
): SetScore {
  const rows = outcomes.map(compareAllergens);
  const countPairs = (field: 'expected' | 'returned' | 'missed' | 'unwarned' | 'unexpected') =>
    rows.flatMap(row => row[field]).length;
  const values: Required<AllergenTargets> = {
    recall: 1 - countPairs('missed') / countPairs('expected'),
    warningRecall: 1 - countPairs('unwarned') / countPairs('expected'),
    precision: 1 - countPairs('unexpected') / countPairs('returned'),
    flaggedRate: getPassRate(
      rows.filter(row => row.expected.length > 0),
      row => row.unwarned.length === 0 || !row.isRecognized
    ),
    recognizedRate: getPassRate(rows, row => row.isRecognized),
  };

  return {
    setName,
    rowCount: rows.length,
    metrics: Object.entries(targets).map(([name, target]) => ({
      name,
      value: values[name as keyof AllergenTargets],
      target,
    })),
    failures: rows
      .filter(row => row.missed.length > 0 || row.unexpected.length > 0)
      .map(
        ({ text, missed, unwarned, unexpected, isRecognized }) =>
          `missed=[${missed}] unwarned=[${unwarned}] unexpected=[${unexpected}] ` +
          `isRecognized=${isRecognized} ${JSON.stringify(text)}`
      ),
  };
}
