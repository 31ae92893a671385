import { getAllergenId } from '@/schemas/allergenKeys';
import type { ScanSummary } from '@/schemas/scan';

import type { ScanResult } from './checkScan';

export function summarizeResult({ verdict, warnings }: ScanResult): ScanSummary {
  return {
    verdict,
    warnings: warnings.map(({ allergen: { allergenKey, customName }, level }) => ({
      allergen: { allergenKey, customName },
      level,
    })),
  };
}

/** Returns true when `summary` warns of an allergen at a level that `previousSummary` does not. */
export function hasNewWarning(summary: ScanSummary, previousSummary: ScanSummary): boolean {
  return summary.warnings.some(
    ({ allergen, level }) =>
      !previousSummary.warnings.some(
        previous =>
          previous.level === level && getAllergenId(previous.allergen) === getAllergenId(allergen)
      )
  );
}

export function areSummariesEqual(first: ScanSummary, second: ScanSummary): boolean {
  return (
    first.verdict === second.verdict &&
    first.warnings.length === second.warnings.length &&
    !hasNewWarning(first, second)
  );
}
