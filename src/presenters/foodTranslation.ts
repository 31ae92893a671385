import { getFixedT } from 'i18next';

import { capitalizeText } from '@/domain/foods/capitalizeText';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import type { FoodKey } from '@/domain/foods/types';
import { COMMON_TREE_NUT_KEYS, SPLIT_GROUPS } from '@/domain/handover/chefCard';
import type { Allergen } from '@/schemas/allergenKeys';
import type { ChefCardLanguage } from '@/schemas/languages';
import { chefCard } from '@/translations/en/chefCard';

import { formatAllergen } from './formatters';

type TranslatedFoodKey = keyof typeof chefCard.foods;

export interface FoodText {
  /** Null for the parent's own words, which are not translated. */
  key: FoodKey | null;
  name: string;
  /** Examples of the food, or the remark that `name` is not translated. */
  note: string;
}

function isTranslatedFood(key: string): key is TranslatedFoodKey {
  return Object.hasOwn(chefCard.foods, key);
}

function hasExamples(key: string): key is keyof typeof chefCard.examples {
  return Object.hasOwn(chefCard.examples, key);
}

function formatExamples(key: TranslatedFoodKey, language: ChefCardLanguage): string {
  const t = getFixedT(language);
  if (key !== 'treeNuts') {
    return hasExamples(key) ? t(`chefCard.examples.${key}`) : '';
  }
  // In several languages the word for nuts can also mean only walnuts.
  return COMMON_TREE_NUT_KEYS.map(nutKey => t(`chefCard.foods.${nutKey}`)).join(', ');
}

/** Returns the foods of `allergen`, followed by its typed name if they do not cover all of it. */
export function translateAllergen(allergen: Allergen, language: ChefCardLanguage): FoodText[] {
  const t = getFixedT(language);
  const { foodKeys, unresolvedTerms } = resolveAllergen(allergen);
  const keys = foodKeys.flatMap(key => SPLIT_GROUPS[key] ?? key);
  const foods = keys.filter(isTranslatedFood).map(key => ({
    key,
    name: t(`chefCard.foods.${key}`),
    note: formatExamples(key, language),
  }));
  if (foods.length > 0 && foods.length === keys.length && unresolvedTerms.length === 0) {
    return foods;
  }
  const name = capitalizeText(formatAllergen(allergen));
  return [...foods, { key: null, name, note: language === 'en' ? '' : t('chefCard.untranslated') }];
}

/** Lists the names of `allergens`: as typed in English, and otherwise translated or marked. */
export function formatAllergenNames(allergens: Allergen[], language: ChefCardLanguage): string {
  const names =
    language === 'en'
      ? allergens.map(formatAllergen)
      : allergens
          .flatMap(allergen => translateAllergen(allergen, language))
          .map(({ key, name, note }) => (key === null ? `${name} (${note})` : name));
  return [...new Set(names)].join(', ');
}
