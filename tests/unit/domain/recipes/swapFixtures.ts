import { swapRecipe } from '@/domain/recipes/swapRecipe';
import { COMMON_ALLERGEN_KEYS } from '@/schemas/allergenKeys';

/** Creates a common allergy from its key, or a free-text allergy from any other name. */
export function createAllergy(name, { confirmed = true } = {}) {
  return COMMON_ALLERGEN_KEYS.includes(name)
    ? { allergenKey: name, customName: null, confirmed }
    : { allergenKey: 'custom', customName: name, confirmed };
}

export function createProfile(allergies, overrides = {}) {
  return {
    childId: 'ada',
    ageInMonths: null,
    allergies: allergies.map(allergy =>
      typeof allergy === 'string' ? createAllergy(allergy) : allergy
    ),
    ...overrides,
  };
}

export function swapText(text, allergies) {
  return swapRecipe(text, [createProfile(allergies)], []);
}

export function getSuggestions(text, allergies) {
  return swapText(text, allergies).lines.flatMap(line => line.suggestions);
}

export function getSuggestionNames(text, allergies) {
  return getSuggestions(text, allergies).map(suggestion => suggestion.name);
}
