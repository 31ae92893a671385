import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import { findToleratedForms } from '@/domain/children/toleratedForms';
import type { Allergen } from '@/schemas/allergenKeys';
import type { ToleratedForm } from '@/schemas/allergy';
import type { AllergyFields } from '@/schemas/forms/allergyForm';

import type { DateFormatter } from './dateFormatter';
import { formatAllergenList, formatList, formatSeverity } from './formatters';

type FormName = Pick<ToleratedForm, 'formKey' | 'customName'>;

/** "baked milk" */
export function formatToleratedFormName(
  { formKey, customName }: FormName,
  allergen: Allergen
): string {
  return t(`allergies.tolerated.names.${formKey}`, {
    customName,
    food: formatAllergenList([allergen]),
  });
}

/** "only if baked" */
export function formatToleratedCondition({ formKey, customName }: FormName): string {
  return t(`allergies.tolerated.conditions.${formKey}`, { customName });
}

/** "baked milk (Dr Rao, 3 Nov 2026)" */
export function formatToleratedForm(
  form: ToleratedForm,
  allergen: Allergen,
  dates: DateFormatter
): string {
  return t('allergies.tolerated.summary', {
    form: formatToleratedFormName(form, allergen),
    clinician: form.clinician,
    date: dates.formatDate(form.allowedDate),
  });
}

/** "Ada is allowed baked milk (Dr Rao, 3 Nov 2026)", or null if `allergens` have no such form. */
export function formatToleratedNote(
  profile: ChildProfile,
  allergens: Allergen[],
  dates: DateFormatter
): string | null {
  const forms = allergens.flatMap(allergen =>
    findToleratedForms(profile, allergen).map(form => formatToleratedForm(form, allergen, dates))
  );
  return forms.length > 0
    ? t('allergies.tolerated.note', { name: profile.child.name, forms: formatList(forms) })
    : null;
}

/** "Mild allergy · not confirmed" or "Outgrown on 3 Nov 2026" */
export function formatAllergyStatus(allergy: AllergyFields, dates: DateFormatter): string {
  if (allergy.outgrownDate !== null) {
    return t('allergies.outgrown.status', { date: dates.formatDate(allergy.outgrownDate) });
  }
  const severity = formatSeverity(allergy);
  return allergy.confirmed ? severity : t('allergies.unconfirmedLabel', { name: severity });
}
