import { sortBySeverity, type ChildProfile } from '@/domain/children/childProfile';
import { findSuspectsInLabels, findSuspectsInName } from '@/domain/diary/findSuspects';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { getAllergenId } from '@/schemas/allergenKeys';
import type { Allergy } from '@/schemas/allergy';
import type { WarningKind } from '@/schemas/scan';

import { checkScan, type ScanResult, type ScanWarning } from './checkScan';
import type { LabelItem } from './compareLabels';
import type { ScanReading } from './readScan';
import { compareWarningKinds } from './scanFindings';

export interface ChildResult {
  profile: ChildProfile;
  result: ScanResult;
  /** The listed foods that the child's diary suspects. */
  suspects: SuspectedFood[];
  /** True when the diary could not be read. "None listed" is then withheld, but never a warning. */
  isDiaryUnread: boolean;
}

export interface FamilyWarning {
  profile: ChildProfile;
  allergy: Allergy;
  warning: ScanWarning;
}

export function checkFamily(
  reading: ScanReading,
  profiles: ChildProfile[],
  loadedSuspects: SuspectedFood[] | undefined
): ChildResult[] {
  const suspects = loadedSuspects ?? [];
  const labelReadings = reading.labels.map(label => label.reading);
  const listedSuspects = [
    ...new Set([
      ...findSuspectsInLabels(suspects, labelReadings),
      ...reading.productNames.flatMap(name => findSuspectsInName(suspects, name)),
    ]),
  ];
  return profiles.map(profile => ({
    profile,
    result: checkScan(reading, profile),
    suspects: listedSuspects.filter(({ reaction }) => reaction.childId === profile.child.id),
    isDiaryUnread: loadedSuspects === undefined,
  }));
}

/** Returns every child's warnings, ordered by kind and then by the allergy's severity. */
export function listFamilyWarnings(childResults: ChildResult[]): FamilyWarning[] {
  const warnings = childResults.flatMap(({ profile, result }) =>
    result.warnings.flatMap(warning => {
      const allergy = sortBySeverity(profile.allergies).find(
        entry => getAllergenId(entry) === getAllergenId(warning.allergen)
      );
      return allergy ? { profile, allergy, warning } : [];
    })
  );
  const allergies = sortBySeverity(warnings.map(({ allergy }) => allergy));
  return warnings.sort(
    (first, second) =>
      compareWarningKinds(first.warning.kind, second.warning.kind) ||
      allergies.indexOf(first.allergy) - allergies.indexOf(second.allergy)
  );
}

/** Returns true when the first child's check is complete and no child has a red or amber card. */
export function hasNoFamilyMatch(childResults: ChildResult[]): boolean {
  const { verdict, insufficientLabel } = childResults[0]?.result ?? {};
  return (
    (verdict === 'noMatch' || verdict === 'worthChecking') &&
    !insufficientLabel &&
    childResults.every(
      ({ result, suspects }) =>
        suspects.length === 0 && result.warnings.every(({ kind }) => kind === 'worthChecking')
    )
  );
}

function isCausedByItem({ allergen, cause, kind }: ScanWarning, item: LabelItem): boolean {
  return 'allergenKey' in item
    ? item.allergenKey === allergen.allergenKey && item.type === kind
    : kind !== 'worthChecking' && (cause ?? '').toLowerCase().includes(item.text.toLowerCase());
}

/** Returns the kind of the most serious red or amber warning that `item` gives any child. */
export function findItemWarningKind(
  item: LabelItem,
  childResults: ChildResult[]
): WarningKind | undefined {
  return listFamilyWarnings(childResults).find(({ warning }) => isCausedByItem(warning, item))
    ?.warning.kind;
}
