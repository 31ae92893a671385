import type { ChildProfile } from '@/domain/children/childProfile';
import { checkLabelReading } from '@/domain/labels/checkLabel';
import {
  COMMON_ALLERGEN_KEYS,
  getAllergenId,
  type CommonAllergenKey,
} from '@/schemas/allergenKeys';
import type { LabelResult, LabelWarning } from '@/schemas/labelResult';
import type { ScanSummary, WarningKind } from '@/schemas/scan';

import type { LabelOrigin, ScanReading } from './readScan';
import { compareWarningKinds, getWarningKind } from './scanFindings';

/** `unconfirmed` replaces `noMatch` until a parent has confirmed the product. */
export type ScanVerdict = ScanSummary['verdict'] | WarningKind | 'unconfirmed';

export type AllergyProfile = Pick<ChildProfile, 'isAllergyListIncomplete'> & {
  allergies: LabelWarning['allergen'][];
};

export type CheckedLabel = LabelResult & LabelOrigin;

export type ScanWarning = LabelWarning & LabelOrigin & { kind: WarningKind };

interface InsufficientLabel extends Pick<LabelResult, 'unmatchableAllergens'> {
  insufficientReason: LabelResult['insufficientReason'] | 'unreadableRecord';
}

const UNREADABLE_RECORD_LABEL: InsufficientLabel = {
  insufficientReason: 'unreadableRecord',
  unmatchableAllergens: [],
};

export interface ScanResult {
  verdict: ScanVerdict;
  /** The most serious warning for each allergen on any label, in the order of their kinds. */
  warnings: ScanWarning[];
  labels: CheckedLabel[];
  /** The label whose `insufficientReason` applies to the whole scan. */
  insufficientLabel: InsufficientLabel | null;
  /** The unknown ingredients of the labels that were otherwise read. */
  unrecognizedIngredients: string[];
  otherAllergens: CommonAllergenKey[];
  otherTraces: CommonAllergenKey[];
}

function mergeWarnings(labels: CheckedLabel[]): ScanWarning[] {
  const allWarnings = labels
    .flatMap(({ source, age, warnings }) =>
      warnings.map(warning => ({ ...warning, source, age, kind: getWarningKind(warning) }))
    )
    .sort((first, second) => compareWarningKinds(first.kind, second.kind));
  const warningsByAllergenId = new Map<string, ScanWarning>();
  for (const warning of allWarnings) {
    const allergenId = getAllergenId(warning.allergen);
    const first = warningsByAllergenId.get(allergenId) ?? warning;
    const isOnBothVersions =
      first.age === 'newer' && warning.age !== 'newer' && first.kind === warning.kind;
    warningsByAllergenId.set(allergenId, isOnBothVersions ? { ...first, age: 'current' } : first);
  }
  return [...warningsByAllergenId.values()];
}

/** Only the first source counts: a readable listing does not complete an unreadable pack label. */
function findInsufficientLabel(labels: CheckedLabel[]): CheckedLabel | null {
  return (
    labels.find(
      ({ source, age, insufficientReason }) =>
        source === labels[0]?.source && age !== 'earlier' && insufficientReason
    ) ?? null
  );
}

function getVerdict(
  { warnings, labels, insufficientLabel }: Omit<ScanResult, 'verdict'>,
  { status, needsConfirmation }: ScanReading,
  profile: AllergyProfile
): ScanVerdict {
  if (labels.length === 0) {
    return status === 'unresolved' ? 'notFound' : 'pending';
  }
  if (warnings[0]) {
    return warnings[0].kind;
  }
  if (insufficientLabel) {
    return 'insufficientData';
  }
  if (profile.isAllergyListIncomplete) {
    return 'incompleteAllergies';
  }
  if (profile.allergies.length === 0) {
    return 'noAllergies';
  }
  return needsConfirmation ? 'unconfirmed' : 'noMatch';
}

/** Returns the union of the findings on every label of `scanReading`. */
export function checkScan(scanReading: ScanReading, profile: AllergyProfile): ScanResult {
  const labels = scanReading.labels.map(({ reading, ...origin }) => ({
    ...checkLabelReading(reading, profile.allergies),
    ...origin,
  }));
  const otherAllergens = COMMON_ALLERGEN_KEYS.filter(key =>
    labels.some(label => label.otherAllergens.includes(key))
  );
  const otherTraces = COMMON_ALLERGEN_KEYS.filter(
    key => !otherAllergens.includes(key) && labels.some(label => label.otherTraces.includes(key))
  );
  const unrecognizedIngredients = labels.flatMap(label =>
    label.insufficientReason ? [] : label.unrecognizedIngredients
  );
  const findings = {
    labels,
    warnings: mergeWarnings(labels),
    insufficientLabel: scanReading.hasUnreadableRecords
      ? UNREADABLE_RECORD_LABEL
      : findInsufficientLabel(labels),
    unrecognizedIngredients: [...new Set(unrecognizedIngredients)],
    otherAllergens,
    otherTraces,
  };
  return { ...findings, verdict: getVerdict(findings, scanReading, profile) };
}
