import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { getAllergenId, type Allergen } from '@/schemas/allergenKeys';
import type { ToleratedForm } from '@/schemas/allergy';

import { FORM_KEYS_BY_FOOD } from './allergenOptions';
import type { ChildProfile } from './childProfile';

/** Returns a string that is equal for two entries of the same form. */
export function getToleratedFormId({
  formKey,
  customName,
}: Pick<ToleratedForm, 'formKey' | 'customName'>): string {
  return formKey === 'custom' ? `custom:${customName.toLowerCase()}` : formKey;
}

export function findToleratedForms(
  { allergies }: Pick<ChildProfile, 'allergies'>,
  allergen: Allergen
): ToleratedForm[] {
  const allergy = allergies.find(item => getAllergenId(item) === getAllergenId(allergen));
  return allergy?.toleratedForms ?? [];
}

/** Omits the forms that a format 1 release leaves when it changes the food of `allergy`. */
export function listValidForms(
  allergy: Allergen & { toleratedForms: ToleratedForm[] }
): ToleratedForm[] {
  return allergy.toleratedForms.filter(
    ({ formKey }) => formKey === 'custom' || getSuggestedFormKeys(allergy).includes(formKey)
  );
}

/** Free text that names several foods has none: "baked" must not extend from egg to peanut. */
export function getSuggestedFormKeys(allergen: Allergen): ToleratedForm['formKey'][] {
  const [foodKey, ...otherKeys] = resolveAllergen(allergen).foodKeys;
  return foodKey && otherKeys.length === 0 ? (FORM_KEYS_BY_FOOD[foodKey] ?? []) : [];
}
