import { parseAmount, type ParsedIngredient } from '@/domain/amounts/parseAmount';
import type { Unit } from '@/domain/amounts/units';
import { matchFoods } from '@/domain/foods/matchFoods';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import { findRecipeRoles } from '@/domain/substitutes/inferRole';
import type { UnitSystem } from '@/domain/substitutes/measureSubstitute';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { IngredientLine, LineWarning, SwapResult } from '@/schemas/swapResult';

import {
  findHeadingWarnings,
  findTitleWarnings,
  findUnlistedWarnings,
  getListCoverage,
  type CheckedIngredient,
} from './findUnlistedWarnings';
import { findWarnings } from './findWarnings';
import { getParsedRecipe } from './parseRecipeText';
import { suggestSubstitutes, type SwapContext } from './suggestSubstitutes';

export type { DietaryProfile };

const IMPERIAL_UNITS: Unit[] = ['cup', 'oz', 'lb', 'fl oz'];
const METRIC_UNITS: Unit[] = ['g', 'kg', 'ml', 'l'];
/** Bounds the text that is searched for role patterns once for each line of a section. */
const MAX_HEADING_SEARCH_LENGTH = 80;

function checkIngredient(text: string, profiles: DietaryProfile[]): CheckedIngredient {
  const analysis = matchFoods(text);
  return { ...parseAmount(text), analysis, warnings: findWarnings(analysis, profiles) };
}

function detectUnitSystem(ingredients: ParsedIngredient[]): UnitSystem {
  const countLines = (units: Unit[]): number =>
    ingredients.filter(({ amount }) => amount?.unit && units.includes(amount.unit)).length;
  return countLines(IMPERIAL_UNITS) > countLines(METRIC_UNITS) ? 'imperial' : 'metric';
}

function getWarningState(warnings: LineWarning[]): 'clash' | 'possible' | null {
  if (warnings.length === 0) {
    return null;
  }
  return warnings.some(warning => warning.level === 'contains') ? 'clash' : 'possible';
}

function createIngredientLine(
  { amount, name, analysis, warnings }: CheckedIngredient,
  heading: string,
  context: SwapContext
): IngredientLine {
  return {
    text: analysis.text,
    state: getWarningState(warnings) ?? (analysis.isRecognized ? 'noMatch' : 'unrecognized'),
    qty: amount?.quantity ?? null,
    unit: amount?.unit ?? null,
    name,
    hasUnrecognizedText: !analysis.isRecognized,
    warnings,
    suggestions: warnings.length > 0 ? suggestSubstitutes(analysis, heading, context) : [],
  };
}

function createHeadingLine(text: string, warnings: LineWarning[]): IngredientLine {
  return {
    text,
    state: 'heading',
    qty: null,
    unit: null,
    name: text,
    hasUnrecognizedText: false,
    warnings,
    suggestions: [],
  };
}

function getUncheckedInputs(
  profiles: DietaryProfile[]
): Pick<SwapResult, 'uncheckedAllergies' | 'uncheckedChildIds' | 'unresolvedTerms'> {
  const unresolvedTerms = profiles
    .flatMap(profile => profile.allergies)
    .flatMap(allergy => (allergy.confirmed ? resolveAllergen(allergy).unresolvedTerms : []));
  return {
    uncheckedAllergies: profiles.flatMap(({ childId, allergies }) =>
      allergies
        .filter(allergy => !allergy.confirmed)
        .map(({ allergenKey, customName }) => ({ childId, allergen: { allergenKey, customName } }))
    ),
    uncheckedChildIds: profiles
      .filter(({ allergies }) => !allergies.some(allergy => allergy.confirmed))
      .map(profile => profile.childId),
    unresolvedTerms: [...new Set(unresolvedTerms)],
  };
}

/**
 * Checks pasted text against the confirmed allergies of `selectedProfiles`, and suggests substitutes
 * that suit all of them. `siblingProfiles` only fill each suggestion's `unsuitableChildIds`.
 */
export function swapRecipe(
  text: string,
  selectedProfiles: DietaryProfile[],
  siblingProfiles: DietaryProfile[]
): SwapResult {
  const recipe = getParsedRecipe(text);
  const { title, isTitleCertain, steps } = recipe;
  const checkedLines = recipe.lines.map(line => ({
    text: line.text,
    ingredient: line.isHeading ? null : checkIngredient(line.text, selectedProfiles),
  }));
  const ingredients = checkedLines.flatMap(line => line.ingredient ?? []);
  const coverage = getListCoverage(recipe, ingredients);
  const context: SwapContext = {
    selectedProfiles,
    siblingProfiles,
    recipeRoles: findRecipeRoles(
      title ?? '',
      ingredients.map(({ analysis }) => analysis.text),
      steps
    ),
    unitSystem: detectUnitSystem(ingredients),
  };

  const lines: IngredientLine[] = [];
  let heading = '';
  for (const line of checkedLines) {
    if (line.ingredient) {
      lines.push(createIngredientLine(line.ingredient, heading, context));
    } else {
      heading = line.text.slice(0, MAX_HEADING_SEARCH_LENGTH);
      const warnings = findHeadingWarnings(line.text, coverage, selectedProfiles);
      lines.push(createHeadingLine(line.text, warnings));
    }
  }

  return {
    title,
    titleWarnings: findTitleWarnings(title ?? '', isTitleCertain, coverage, selectedProfiles),
    lines,
    method: steps.map(step => ({
      text: step,
      warnings: findUnlistedWarnings(step, coverage, selectedProfiles),
    })),
    ...getUncheckedInputs(selectedProfiles),
  };
}
