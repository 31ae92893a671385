import type { ChildProfile } from '@/domain/children/childProfile';
import { getAllergenId } from '@/schemas/allergenKeys';
import type { Scan, ScanSummary } from '@/schemas/scan';

import { checkScan, readScan, type ScanResult } from './checkScan';

export function summarizeResult({ verdict, warnings }: ScanResult): ScanSummary {
  return {
    verdict: verdict === 'possible' ? 'mayContain' : verdict,
    warnings: warnings.map(({ allergen: { allergenKey, customName }, level }) => ({
      allergen: { allergenKey, customName },
      level: level === 'possible' ? 'mayContain' : level,
    })),
  };
}

/** Returns true when `summary` warns of an allergen at a level that `previousSummary` does not. */
function hasNewWarning(summary: ScanSummary, previousSummary: ScanSummary): boolean {
  return summary.warnings.some(
    ({ allergen, level }) =>
      !previousSummary.warnings.some(
        previous =>
          previous.level === level && getAllergenId(previous.allergen) === getAllergenId(allergen)
      )
  );
}

/** Returns true when `scan` gives any of `profiles` a warning that `previousScan` did not. */
export function hasNewFamilyWarning(
  scan: Scan,
  previousScan: Scan,
  profiles: ChildProfile[]
): boolean {
  const reading = readScan(scan);
  const previousReading = readScan(previousScan);
  return profiles.some(profile => {
    const previousSummary =
      profile.child.id === scan.childId
        ? previousScan.savedResult
        : summarizeResult(checkScan(previousReading, profile));
    return hasNewWarning(summarizeResult(checkScan(reading, profile)), previousSummary);
  });
}

export function areSummariesEqual(first: ScanSummary, second: ScanSummary): boolean {
  return (
    first.verdict === second.verdict &&
    first.warnings.length === second.warnings.length &&
    !hasNewWarning(first, second)
  );
}
