import { capitalizeText } from '@/domain/foods/capitalizeText';
import { getFoodName } from '@/domain/foods/foodGraph';
import type { FoodKey } from '@/domain/foods/types';
import {
  COMMON_ALLERGEN_KEYS,
  getAllergenId,
  type Allergen,
  type CommonAllergenKey,
} from '@/schemas/allergenKeys';

import { MEMBER_KEYS_BY_GROUP } from './allergenOptions';

/** Wheat is not one of the 14 common allergens, so it is stored as a custom allergen. */
export type AllergenOption = CommonAllergenKey | 'wheat';

function toCustomAllergen(key: FoodKey): Allergen {
  return { allergenKey: 'custom', customName: capitalizeText(getFoodName(key)) };
}

export function getOptionAllergen(option: AllergenOption): Allergen {
  return option === 'wheat' ? toCustomAllergen(option) : { allergenKey: option, customName: null };
}

/** Returns the single nuts, fish or shellfish of a group, commonest first. */
export function getMemberAllergens(option: AllergenOption): Allergen[] {
  return MEMBER_KEYS_BY_GROUP[option]?.map(toCustomAllergen) ?? [];
}

export function includesAllergen(allergens: Allergen[], allergen: Allergen): boolean {
  return allergens.some(other => getAllergenId(other) === getAllergenId(allergen));
}

function excludeAllergens(selection: Allergen[], excluded: Allergen[]): Allergen[] {
  return selection.filter(allergen => !includesAllergen(excluded, allergen));
}

function getGroupAllergens(option: AllergenOption): Allergen[] {
  return [getOptionAllergen(option), ...getMemberAllergens(option)];
}

export function isOptionSelected(selection: Allergen[], option: AllergenOption): boolean {
  return getGroupAllergens(option).some(allergen => includesAllergen(selection, allergen));
}

export function toggleOption(selection: Allergen[], option: AllergenOption): Allergen[] {
  return isOptionSelected(selection, option)
    ? excludeAllergens(selection, getGroupAllergens(option))
    : [...selection, getOptionAllergen(option)];
}

/** Replaces the selected part of the group `option`. No `members` means the whole group. */
export function selectMembers(
  selection: Allergen[],
  option: AllergenOption,
  members: Allergen[]
): Allergen[] {
  return [
    ...excludeAllergens(selection, getGroupAllergens(option)),
    ...(members.length > 0 ? members : [getOptionAllergen(option)]),
  ];
}

export const ALLERGEN_OPTIONS = COMMON_ALLERGEN_KEYS.flatMap<AllergenOption>(key =>
  key === 'gluten' ? ['wheat', key] : key
);
