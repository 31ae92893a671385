import type { ChildProfile } from '@/domain/children/childProfile';
import { checkLabelReading } from '@/domain/labels/checkLabel';
import { readLabel, type LabelReading } from '@/domain/labels/readLabel';
import {
  COMMON_ALLERGEN_KEYS,
  getAllergenId,
  type CommonAllergenKey,
} from '@/schemas/allergenKeys';
import { WARNING_LEVELS, type LabelResult, type LabelWarning } from '@/schemas/labelResult';
import type { Scan, ScanVerdict } from '@/schemas/scan';

type LabelSource = 'pack' | 'database';

type ScanInputs = Pick<Scan, 'status' | 'allergens' | 'traces' | 'listing' | 'packLabel'>;

export type AllergyProfile = Pick<ChildProfile, 'isAllergyListIncomplete'> & {
  allergies: LabelWarning['allergen'][];
};

/** The part of a check that is the same for every child. */
export interface ScanReading {
  status: Scan['status'];
  labels: { source: LabelSource; reading: LabelReading }[];
}

export type CheckedLabel = LabelResult & { source: LabelSource };

export type ScanWarning = LabelWarning & { source: LabelSource };

export interface ScanResult {
  verdict: ScanVerdict;
  /** The highest-level warning for each allergen on any label, with the level `contains` first. */
  warnings: ScanWarning[];
  labels: CheckedLabel[];
  /** The label whose `insufficientReason` applies to the whole scan. */
  insufficientLabel: CheckedLabel | null;
  /** The unknown ingredients of the labels that were otherwise read. */
  unrecognizedIngredients: string[];
  otherAllergens: CommonAllergenKey[];
  otherTraces: CommonAllergenKey[];
}

export function readScan({
  status,
  allergens,
  traces,
  listing,
  packLabel,
}: ScanInputs): ScanReading {
  const labels: ScanReading['labels'] = [];
  if (packLabel) {
    const emptyFields = { englishText: '', allergenTags: [], traceTags: [], ingredientTags: [] };
    labels.push({ source: 'pack', reading: readLabel({ ...packLabel, ...emptyFields }) });
  }
  if (listing) {
    const reading = readLabel({ ...listing, allergenTags: allergens, traceTags: traces });
    labels.push({ source: 'database', reading });
  }
  return { status, labels };
}

function mergeWarnings(labels: CheckedLabel[]): ScanWarning[] {
  const allWarnings = labels.flatMap(({ source, warnings }) =>
    warnings.map(warning => ({ ...warning, source }))
  );
  const warningsByAllergenId = new Map<string, ScanWarning>();
  for (const level of WARNING_LEVELS) {
    for (const warning of allWarnings) {
      const allergenId = getAllergenId(warning.allergen);
      if (warning.level === level && !warningsByAllergenId.has(allergenId)) {
        warningsByAllergenId.set(allergenId, warning);
      }
    }
  }
  return [...warningsByAllergenId.values()];
}

/** Any readable label suffices, except in a manual scan, whose pack label must be readable. */
function findInsufficientLabel(
  labels: CheckedLabel[],
  status: Scan['status']
): CheckedLabel | null {
  const candidates = status === 'manual' ? labels.filter(label => label.source === 'pack') : labels;
  return candidates.every(label => label.insufficientReason) ? (candidates[0] ?? null) : null;
}

function getVerdict(
  { warnings, labels, insufficientLabel }: Omit<ScanResult, 'verdict'>,
  status: Scan['status'],
  profile: AllergyProfile
): ScanVerdict {
  if (labels.length === 0) {
    return status === 'unresolved' ? 'notFound' : 'pending';
  }
  if (warnings[0]) {
    return warnings[0].level;
  }
  if (insufficientLabel) {
    return 'insufficientData';
  }
  if (profile.isAllergyListIncomplete) {
    return 'incompleteAllergies';
  }
  return profile.allergies.length === 0 ? 'noAllergies' : 'noMatch';
}

/** Returns the union of the findings on the pack's label and in the database's listing. */
export function checkScan(
  { status, labels: readings }: ScanReading,
  profile: AllergyProfile
): ScanResult {
  const labels = readings.map(({ source, reading }) => ({
    ...checkLabelReading(reading, profile.allergies),
    source,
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
    insufficientLabel: findInsufficientLabel(labels, status),
    unrecognizedIngredients: [...new Set(unrecognizedIngredients)],
    otherAllergens,
    otherTraces,
  };
  return { ...findings, verdict: getVerdict(findings, status, profile) };
}
