import { t } from 'i18next';

import { getAgeInMonths, type ChildProfile } from '@/domain/children/childProfile';
import { getRecordVariants } from '@/domain/records/fieldValues';
import type { Allergen } from '@/schemas/allergenKeys';
import { getAllergyKind, type Allergy, type KindFields } from '@/schemas/allergy';
import type { Child } from '@/schemas/child';
import type { PlanLanguage } from '@/schemas/languages';
import { fromKilograms, getWeightEntry } from '@/schemas/weight';
import { isolateText } from '@/translations/isolateText';

import { formatCustomName } from './catalogText';

const MAX_AGE_SHOWN_IN_MONTHS = 23;

/** Returns "a, b and c" without duplicates. Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  const uniqueItems = [...new Set(items)];
  const lastItem = uniqueItems.pop() ?? '';
  return uniqueItems.length === 0
    ? lastItem
    : t('common.list', { items: uniqueItems.join(', '), lastItem });
}

/** Joins the distinct non-empty `values` of a field on which two phones disagree. */
export function formatAlternatives(values: string[]): string {
  return [...new Set(values)].filter(Boolean).join(t('conflicts.valueSeparator'));
}

/** Joins the non-empty `details` with a middle dot. */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.flatMap(detail => (detail ? isolateText(detail) : [])).join(' · ');
}

/** Lists the names of `profiles`, or only of those with one of `childIds`. */
export function formatChildNames(profiles: ChildProfile[], childIds?: string[]): string {
  return formatList(
    profiles
      .filter(({ child }) => childIds?.includes(child.id) ?? true)
      .map(({ child }) => child.name)
  );
}

export function formatAllergen({ allergenKey, customName }: Allergen): string {
  return allergenKey === 'custom' && customName
    ? formatCustomName(customName)
    : t(`allergens.${allergenKey}`);
}

/** Returns lower-case names for use inside a sentence: "milk and tree nuts". */
export function formatAllergenList(allergens: Allergen[]): string {
  return formatList(allergens.map(allergen => formatAllergen(allergen).toLowerCase()));
}

export function formatSeverity(allergy: KindFields & Pick<Allergy, 'severity'>): string {
  const type = t(`allergies.kindNouns.${getAllergyKind(allergy)}`);
  return t(`allergies.summaries.${allergy.severity}`, { type });
}

function formatAge(ageInMonths: number, lng: PlanLanguage): string {
  return ageInMonths <= MAX_AGE_SHOWN_IN_MONTHS
    ? t('plan.age.months', { lng, count: ageInMonths })
    : t('plan.age.years', { lng, count: Math.floor(ageInMonths / 12) });
}

/** Doses are prescribed by the kilogram, so a weight in pounds shows both units. */
function formatWeightValue(child: Child): string {
  const { weightKg } = child;
  if (weightKg === null) {
    return '';
  }
  return getWeightEntry(child)?.unit === 'lb'
    ? t('children.weightValueInPounds', {
        weightLb: fromKilograms(weightKg, 'lb'),
        weightKg: Number(weightKg.toFixed(1)),
      })
    : t('children.weightValue', { weightKg });
}

/** Returns "16.5 kg", "52 lb (23.6 kg)", or "26 kg or 15 kg" while two phones disagree. */
export function formatWeight(child: Child, language: PlanLanguage = 'en'): string {
  return getRecordVariants(child, ['weightKg'])
    .map(formatWeightValue)
    .filter(Boolean)
    .join(t('plan.details.doseSeparator', { lng: language }));
}

/** Returns "4 years · 16.5 kg" or "4 años / 4 years · 16.5 kg", leaving out what is not recorded. */
export function formatAgeAndWeight(child: Child, now: Date, language: PlanLanguage = 'en'): string {
  const ageInMonths = getAgeInMonths(child, now);
  const languages = [...new Set([language, 'en'] as const)];
  return joinDetails(
    ageInMonths !== null && languages.map(lng => formatAge(ageInMonths, lng)).join(' / '),
    formatWeight(child, language)
  );
}
