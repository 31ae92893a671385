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

/** Returns the forms that every one of the child's entries for `allergen` lists. */
export function findToleratedForms(
  { allergies }: Pick<ChildProfile, 'allergies'>,
  allergen: Allergen
): ToleratedForm[] {
  const [forms = [], ...otherLists] = allergies
    .filter(allergy => getAllergenId(allergy) === getAllergenId(allergen))
    .map(allergy => allergy.toleratedForms);
  // A format 1 release can change the food and leave its forms.
  const validKeys = [...getSuggestedFormKeys(allergen), 'custom'];
  return forms.filter(
    form =>
      validKeys.includes(form.formKey) &&
      otherLists.every(list => list.map(getToleratedFormId).includes(getToleratedFormId(form)))
  );
}

/** Free text that names several foods has none: "baked" must not extend from egg to peanut. */
export function getSuggestedFormKeys(allergen: Allergen): ToleratedForm['formKey'][] {
  const [foodKey, ...otherKeys] = resolveAllergen(allergen).foodKeys;
  return foodKey && otherKeys.length === 0 ? (FORM_KEYS_BY_FOOD[foodKey] ?? []) : [];
}
