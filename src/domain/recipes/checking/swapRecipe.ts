import type { Kitchen } from '@/domain/amounts/kitchen';
import type { MeasureConventions } from '@/domain/amounts/scaleAmount';
import type { Unit } from '@/domain/amounts/units';
import { resolveAllergen } from '@/domain/foods/resolveAllergen';
import type { FamilyRule } from '@/domain/substitutes/familyRule';
import { findRecipeRoles } from '@/domain/substitutes/inferRole';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineClasses } from '@/schemas/recipe';
import type { SwapResult } from '@/schemas/swapResult';

import { checkHeading, checkIngredient, checkStep, type CheckedLine } from './checkLine';
import { checkLineParts } from './listedParts';
import { createRecipeScope } from './recipeScope';
import type { SwapContext } from './swapTarget';
import { mapKeyedLines } from '../parsing/indexLines';
import { readLineParts } from '../parsing/lineParts';
import { parseRecipeText, type ParsedRecipe, type RecipeLine } from '../parsing/parseRecipeText';
import { SEPARATING_STEP_PATTERN } from '../vocabulary/methodWords';

export interface SwapSettings {
  kitchen?: Kitchen;
  scale?: number;
  lineClasses?: LineClasses;
  familyRules?: FamilyRule[];
}

type UncheckedInputs = Pick<
  SwapResult,
  'uncheckedAllergies' | 'uncheckedChildIds' | 'unresolvedTerms'
>;

/** A recipe with its warnings and options. `adaptRecipe` applies the choices to it. */
export interface RecipeCheck
  extends Omit<ParsedRecipe, 'title' | 'lines' | 'steps'>, UncheckedInputs {
  title: CheckedLine | null;
  lines: CheckedLine[];
  steps: CheckedLine[];
  context: SwapContext;
}

const IMPERIAL_UNITS: Unit[] = ['cup', 'oz', 'lb', 'fl oz'];
const METRIC_UNITS: Unit[] = ['g', 'kg', 'ml', 'l'];
/** Bounds the text that is searched for role patterns once for each line of a section. */
const MAX_HEADING_SEARCH_LENGTH = 80;

function detectUnitSystem(lines: RecipeLine[]): MeasureConventions['unitSystem'] {
  const countLines = (units: Unit[]): number =>
    lines.filter(({ ingredient: { amount } }) => amount?.unit && units.includes(amount.unit))
      .length;
  return countLines(IMPERIAL_UNITS) > countLines(METRIC_UNITS) ? 'imperial' : 'metric';
}

function hasSeparatedEggs({ lines, steps }: ParsedRecipe): boolean {
  const hasYolk = (line: RecipeLine): boolean =>
    line.analysis.matches.some(({ key }) => key === 'eggYolk');
  return (
    steps.some(hasYolk) &&
    !lines.some(hasYolk) &&
    steps.some(step => SEPARATING_STEP_PATTERN.test(step.text))
  );
}

function getUncheckedInputs(profiles: DietaryProfile[]): UncheckedInputs {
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
 * that suit all of them. `siblingProfiles` only fill each option's `unsuitableChildIds`.
 */
export function swapRecipe(
  text: string,
  selectedProfiles: DietaryProfile[],
  siblingProfiles: DietaryProfile[],
  { kitchen = 'uk', scale = 1, lineClasses, familyRules = [] }: SwapSettings = {}
): RecipeCheck {
  const recipe = parseRecipeText(text, lineClasses);
  const { title, steps } = recipe;
  const lineContext = { profiles: selectedProfiles, hasSeparatedEggs: hasSeparatedEggs(recipe) };
  const names = [title?.text ?? ''];
  let heading = '';

  const entries = mapKeyedLines(recipe.lines, (line, lineKey) => {
    const reading = line.lineClass === 'ingredient' ? readLineParts(line, kitchen) : null;
    const name = reading ? reading.label : line.text;
    if (name !== '') {
      names.push(name);
      heading = line.lineClass === 'metadata' ? heading : name.slice(0, MAX_HEADING_SEARCH_LENGTH);
    }
    const parts = reading ? checkLineParts(reading, lineKey, heading, lineContext) : [];
    return { line, reading, parts };
  });

  const stepTexts = steps.map(step => step.text);
  const scope = createRecipeScope(
    entries.flatMap(entry => entry.parts),
    names,
    stepTexts.join('\n'),
    selectedProfiles
  );
  const ingredientLines = recipe.lines.filter(line => line.lineClass === 'ingredient');
  const context: SwapContext = {
    selectedProfiles,
    siblingProfiles,
    recipeRoles: findRecipeRoles(
      title?.text ?? '',
      ingredientLines.map(line => line.text),
      stepTexts
    ),
    measures: { unitSystem: detectUnitSystem(ingredientLines), kitchen },
    scale,
    familyRules,
  };
  const lines = entries.map(({ line, reading, parts }) =>
    reading
      ? checkIngredient(line, reading.analysis, parts, scope, context)
      : checkHeading(line, scope)
  );

  return {
    ...recipe,
    title: title && checkHeading(title, scope),
    lines,
    steps: steps.map(step => checkStep(step, scope, scale !== 1)),
    context,
    ...getUncheckedInputs(selectedProfiles),
  };
}
