import type { ChildProfile } from '@/domain/children/childProfile';
import { getAllergenId } from '@/schemas/allergenKeys';
import type { Scan, ScanSummary } from '@/schemas/scan';

import { checkScan, type ScanResult, type ScanWarning } from './checkScan';
import type { ScanReading } from './readScan';
import { compareWarningKinds } from './scanFindings';

type WarningSummary = Pick<ScanWarning, 'allergen' | 'kind'>;

function toSavedVerdict(verdict: ScanResult['verdict']): ScanSummary['verdict'] {
  if (verdict === 'maySay' || verdict === 'worthChecking') {
    return 'mayContain';
  }
  return verdict === 'unconfirmed' ? 'noMatch' : verdict;
}

/** Returns `result` in the verdicts and levels that every release can read. */
export function summarizeResult({ verdict, warnings }: ScanResult): ScanSummary {
  return {
    verdict: toSavedVerdict(verdict),
    warnings: warnings.map(({ allergen: { allergenKey, customName }, kind }) => ({
      allergen: { allergenKey, customName },
      level: kind === 'contains' ? kind : 'mayContain',
      kind,
    })),
  };
}

export function listSavedWarnings({ warnings }: ScanSummary): WarningSummary[] {
  return warnings.map(({ allergen, level, kind = level }) => ({ allergen, kind }));
}

function isNewWarning(
  { allergen, kind }: WarningSummary,
  previousWarnings: WarningSummary[]
): boolean {
  return (
    kind !== 'worthChecking' &&
    !previousWarnings.some(
      previous =>
        getAllergenId(previous.allergen) === getAllergenId(allergen) &&
        compareWarningKinds(previous.kind, kind) <= 0
    )
  );
}

/**
 * Returns true when `reading` gives any of `profiles` a red or amber warning that is new or more
 * serious than in `previousReading`, or for the child of `previousScan`, in its saved result.
 */
export function hasNewFamilyWarning(
  reading: ScanReading,
  previousReading: ScanReading,
  profiles: ChildProfile[],
  previousScan?: Scan
): boolean {
  return profiles.some(profile => {
    const previousWarnings =
      profile.child.id === previousScan?.childId
        ? listSavedWarnings(previousScan.savedResult)
        : checkScan(previousReading, profile).warnings;
    return checkScan(reading, profile).warnings.some(warning =>
      isNewWarning(warning, previousWarnings)
    );
  });
}

export function matchesSavedResult(result: ScanResult, savedResult: ScanSummary): boolean {
  const { verdict, warnings } = summarizeResult(result);
  return (
    verdict === savedResult.verdict &&
    warnings.length === savedResult.warnings.length &&
    warnings.every(({ allergen, level, kind }) =>
      savedResult.warnings.some(
        saved =>
          getAllergenId(saved.allergen) === getAllergenId(allergen) &&
          (saved.kind ? saved.kind === kind : saved.level === level)
      )
    )
  );
}
