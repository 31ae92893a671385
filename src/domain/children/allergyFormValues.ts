import { getAllergyKind } from '@/schemas/allergy';
import type { AllergyFields, AllergyFormValues } from '@/schemas/forms/allergyForm';

import { ALLERGEN_OPTIONS, isOptionSelected } from './allergenSelection';
import { listValidForms } from './toleratedForms';

export function toAllergyFormValues({
  allergenKey,
  customName = null,
  type = 'allergy',
  subtype = null,
  toleratedForms = [],
  ...fields
}: Partial<AllergyFields> = {}): AllergyFormValues {
  const allergens = allergenKey ? [{ allergenKey, customName }] : [];
  const isInGrid = ALLERGEN_OPTIONS.some(option => isOptionSelected(allergens, option));
  return {
    allergens: isInGrid ? allergens : [],
    customName: isInGrid ? null : customName,
    kind: getAllergyKind({ type, subtype }),
    severity: fields.severity ?? null,
    confirmed: fields.confirmed ?? null,
    toleratedForms: allergens.flatMap(allergen => listValidForms({ ...allergen, toleratedForms })),
    outgrownDate: fields.outgrownDate ?? null,
    notes: fields.notes ?? '',
  };
}
