import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { joinSegments } from '@/domain/recipes/adaptation/textEdits';
import { listOtherOptions } from '@/domain/recipes/checking/suggestSubstitutes';
import { swapRecipe } from '@/domain/recipes/checking/swapRecipe';
import { toSavedResult } from '@/domain/recipes/saved/savedResult';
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

export function checkText(text, allergies, settings = {}) {
  return swapRecipe(text, [createProfile(allergies)], [], settings);
}

export function swapText(text, allergies) {
  return toSavedResult(checkText(text, allergies));
}

/** Returns the text of each line and step with the preselected choices applied. */
export function adaptText(text, allergies, settings = {}) {
  const { lines, steps } = adaptRecipe(checkText(text, allergies, settings));
  const getTexts = items => items.map(item => joinSegments(item.segments));
  return { lines: getTexts(lines), steps: getTexts(steps) };
}

export function getSuggestions(text, allergies) {
  return swapText(text, allergies).lines.flatMap(line => line.suggestions);
}

export function getSuggestionNames(text, allergies) {
  return getSuggestions(text, allergies).map(suggestion => suggestion.name);
}

/** Returns the suggestions and the other options of the first line. */
export function getOptions(line, profiles, siblings = [], settings = {}) {
  const { lines, context } = swapRecipe(line, profiles, siblings, settings);
  return lines[0].swaps.flatMap(({ target, suggestions }) =>
    target ? [...suggestions, ...listOtherOptions(target, suggestions, context)] : []
  );
}
