import { matchFoods } from '@/domain/foods/matchFoods';
import { memoize } from '@/domain/foods/memoize';
import type { TextAnalysis } from '@/domain/foods/types';
import { findRecipeRoles } from '@/domain/substitutes/inferRole';
import type { UnitSystem } from '@/domain/substitutes/measureSubstitute';
import { isProductSuitable } from '@/domain/substitutes/screenProduct';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { IngredientLine, LineWarning, SwapResult } from '@/schemas/swapResult';

import {
  findHeadingWarnings,
  findTitleWarnings,
  findUnlistedWarnings,
  getListCoverage,
} from './findUnlistedWarnings';
import { findWarnings } from './findWarnings';
import { parseAmount, type ParsedIngredient } from './parseAmount';
import { parseRecipeText } from './parseRecipeText';
import { suggestSubstitutes, type SwapContext } from './suggestSubstitutes';
import type { Unit } from './units';

export type { DietaryProfile };

interface CheckedIngredient extends ParsedIngredient {
  analysis: TextAnalysis;
  warnings: LineWarning[];
}

const IMPERIAL_UNITS: Unit[] = ['cup', 'oz', 'lb', 'fl oz'];
const METRIC_UNITS: Unit[] = ['g', 'kg', 'ml', 'l'];
/** Bounds the text that is searched for role cues once for each line of a section. */
const MAX_HEADING_CUE_LENGTH = 80;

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
    warnings,
    suggestions: warnings.length > 0 ? suggestSubstitutes(analysis, heading, context) : [],
  };
}

/** A heading with warnings may be a misclassified ingredient, so it takes the warnings' state. */
function createHeadingLine(text: string, warnings: LineWarning[]): IngredientLine {
  const state = getWarningState(warnings) ?? 'heading';
  return { text, state, qty: null, unit: null, name: text, warnings, suggestions: [] };
}

function getUncheckedAllergies(profiles: DietaryProfile[]): SwapResult['uncheckedAllergies'] {
  return profiles.flatMap(({ childId, allergies }) =>
    allergies
      .filter(allergy => !allergy.confirmed)
      .map(({ allergenKey, customName }) => ({ childId, allergen: { allergenKey, customName } }))
  );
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
  const { title, isTitleCertain, lines: recipeLines, steps } = parseRecipeText(text);
  const checkedLines = recipeLines.map(line => ({
    text: line.text,
    ingredient: line.isHeading ? null : checkIngredient(line.text, selectedProfiles),
  }));
  const ingredients = checkedLines.flatMap(line => line.ingredient ?? []);
  const analyses = ingredients.map(ingredient => ingredient.analysis);
  const coverage = getListCoverage(
    analyses,
    ingredients.flatMap(ingredient => ingredient.warnings)
  );
  const context: SwapContext = {
    selectedProfiles,
    siblingProfiles,
    getSuitableRules: memoize(({ rules }) =>
      rules.filter(rule =>
        selectedProfiles.every(profile => isProductSuitable(rule.product, profile))
      )
    ),
    recipeRoles: findRecipeRoles(
      title ?? '',
      analyses.map(analysis => analysis.text),
      steps
    ),
    unitSystem: detectUnitSystem(ingredients),
  };

  const titleWarnings = findTitleWarnings(title ?? '', isTitleCertain, coverage, selectedProfiles);
  const lines = title && titleWarnings.length > 0 ? [createHeadingLine(title, titleWarnings)] : [];
  let heading = '';
  for (const line of checkedLines) {
    if (line.ingredient) {
      lines.push(createIngredientLine(line.ingredient, heading, context));
    } else {
      heading = line.text.slice(0, MAX_HEADING_CUE_LENGTH);
      const warnings = findHeadingWarnings(line.text, coverage, selectedProfiles);
      lines.push(createHeadingLine(line.text, warnings));
    }
  }

  return {
    title,
    lines,
    method: steps.map(step => ({
      text: step,
      warnings: findUnlistedWarnings(step, coverage, selectedProfiles),
    })),
    uncheckedAllergies: getUncheckedAllergies(selectedProfiles),
  };
}
