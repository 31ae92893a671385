import type { ChildProfile } from '@/domain/children/childProfile';
import { isAdrenalineDevice } from '@/domain/medicines/medicineStatus';
import type { StepListName } from '@/schemas/actionPlan';
import { getAllergyKind, type Allergy, type AllergyKind } from '@/schemas/allergy';
import type { Medicine } from '@/schemas/medicine';

import type { PlanFields } from './actionPlan';
import { getCustomSteps } from './planSteps';

/** The sections for reactions other than anaphylaxis, in display order. They are not editable. */
export const KIND_SECTIONS = {
  fpiesSevere: { kinds: ['fpies'], stepKeys: ['fpiesCall', 'parentCall'] },
  fpiesMild: { kinds: ['fpies'], stepKeys: ['clearFluids', 'parentCall', 'watch'] },
  delayed: { kinds: ['delayed'], stepKeys: ['stopFood', 'parentCall', 'delayedDoctor'] },
  digestive: {
    kinds: ['coeliac', 'intolerance'],
    stepKeys: ['rest', 'parentCall', 'digestiveDoctor'],
  },
} as const;

export type KindSectionId = keyof typeof KIND_SECTIONS;

export type SectionId = StepListName | KindSectionId | 'suddenSigns' | 'customSteps';

/** `medicines` is undefined until it has loaded. */
export interface PlanRecords {
  profile: ChildProfile;
  plan: PlanFields;
  medicines: Medicine[] | undefined;
  hasUnreadableRecords: boolean;
}

export function getSectionAllergies(id: KindSectionId, { allergies }: ChildProfile): Allergy[] {
  const kinds: readonly AllergyKind[] = KIND_SECTIONS[id].kinds;
  return allergies.filter(allergy => kinds.includes(getAllergyKind(allergy)));
}

/** True unless complete records show that the child has only other kinds of reaction. */
export function needsAnaphylaxisSteps({
  profile,
  medicines,
  hasUnreadableRecords,
}: PlanRecords): boolean {
  const { allergies, isAllergyListIncomplete } = profile;
  if (medicines === undefined || hasUnreadableRecords || isAllergyListIncomplete) {
    return true;
  }
  return (
    allergies.length === 0 ||
    medicines.some(isAdrenalineDevice) ||
    allergies.some(
      allergy => getAllergyKind(allergy) === 'immediate' || allergy.severity === 'anaphylaxisRisk'
    )
  );
}

export function getSectionIds(records: PlanRecords): SectionId[] {
  const kindSectionIds = (Object.keys(KIND_SECTIONS) as KindSectionId[]).filter(
    id => getSectionAllergies(id, records.profile).length > 0
  );
  if (needsAnaphylaxisSteps(records)) {
    return ['severeSteps', 'mildSteps', ...kindSectionIds];
  }
  // Custom steps stay on the plan when the lists that contain them are omitted.
  return getCustomSteps(records.plan).length > 0
    ? [...kindSectionIds, 'suddenSigns', 'customSteps']
    : [...kindSectionIds, 'suddenSigns'];
}
