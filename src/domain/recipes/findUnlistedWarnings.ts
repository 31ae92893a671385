import type { ParsedIngredient } from '@/domain/amounts/parseAmount';
import { getSelfAndAncestorKeys, getSourceKeys, isBaseFood } from '@/domain/foods/foodGraph';
import { matchFoods } from '@/domain/foods/matchFoods';
import type { FoodKey, FoodMatch, TextAnalysis } from '@/domain/foods/types';
import type { DietaryProfile } from '@/domain/substitutes/types';
import type { LineWarning } from '@/schemas/swapResult';

import {
  classifyMention,
  getHeadNoun,
  isRecipeOutput,
  type MentionKind,
  type RecipeTerms,
} from './classifyMention';
import { findFoodWarnings, findWarnings, getAllergyId } from './findWarnings';
import type { ParsedRecipe } from './parseRecipeText';

export interface CheckedIngredient extends ParsedIngredient {
  analysis: TextAnalysis;
  warnings: LineWarning[];
}

/** The foods and warnings that the ingredient list already covers. */
interface ListCoverage extends RecipeTerms {
  /** The highest level of the listed warnings, by the result of `getAllergyId`. */
  levelByAllergyId: Map<string, LineWarning['level']>;
}

/** Captures the sauce or topping that a step or a section prepares. */
const PREPARATION_PATTERN =
  /(?:\bmake|\bwhip up|^for) the ((?:\w+ ){0,2}?(?:aioli|buttercream|custard|dressing|frosting|gravy|hummus|icing|mayonnaise|meringue|pesto|ranch|sauce|tzatziki))\b/gi;

function findPreparedFoodKeys(texts: string[]): Set<FoodKey> {
  const names = texts
    .flatMap(text => [...text.matchAll(PREPARATION_PATTERN)])
    .map(([, name = '']) => name);
  return new Set(
    names.flatMap(name =>
      matchFoods(name)
        .matches.filter(({ key, span }) => span.end === name.length && !isBaseFood(key))
        .map(match => match.key)
    )
  );
}

export function getListCoverage(
  { title, isTitleCertain, lines, steps }: ParsedRecipe,
  ingredients: CheckedIngredient[]
): ListCoverage {
  const matches = ingredients.flatMap(({ analysis }) => analysis.matches);
  const collectKeys = (certainty: FoodMatch['certainty']): Set<FoodKey> =>
    new Set(
      matches
        .filter(match => match.certainty === certainty)
        .flatMap(({ key }) => getSelfAndAncestorKeys(key))
    );
  const listedNames = ingredients.flatMap(({ name, analysis }) => [
    name,
    ...analysis.matches.map(({ span }) => analysis.text.slice(span.start, span.end)),
  ]);
  const sectionHeadings = lines
    .filter((line, index) => line.isHeading && lines[index + 1]?.isHeading === false)
    .map(line => line.text);
  const titleWords = [isTitleCertain ? title : '', ...sectionHeadings].join(' ').split(/\W+/);

  const levelByAllergyId: ListCoverage['levelByAllergyId'] = new Map();
  for (const warning of ingredients.flatMap(({ warnings }) => warnings)) {
    const allergyId = getAllergyId(warning);
    if (levelByAllergyId.get(allergyId) !== 'contains') {
      levelByAllergyId.set(allergyId, warning.level);
    }
  }
  return {
    foodKeys: new Set([...collectKeys('exact'), ...findPreparedFoodKeys(sectionHeadings)]),
    qualifiedFoodKeys: collectKeys('qualified'),
    sourceKeys: new Set(
      matches.flatMap(({ key }) => getSourceKeys(key)).flatMap(getSelfAndAncestorKeys)
    ),
    listedNouns: new Set(listedNames.map(getHeadNoun)),
    titleNouns: new Set(titleWords.map(getHeadNoun)),
    preparedFoodKeys: findPreparedFoodKeys(steps),
    levelByAllergyId,
  };
}

/** Returns true when no listed line warns about the same allergy at `warning.level` or higher. */
function isNewWarning(warning: LineWarning, coverage: ListCoverage): boolean {
  const listedLevel = coverage.levelByAllergyId.get(getAllergyId(warning));
  return listedLevel !== 'contains' && listedLevel !== warning.level;
}

function removeDuplicateWarnings(warnings: LineWarning[]): LineWarning[] {
  const allergyIds = warnings.map(getAllergyId);
  return warnings.filter((warning, index) => allergyIds.indexOf(getAllergyId(warning)) === index);
}

function toPossibleWarning(warning: LineWarning): LineWarning {
  return { ...warning, level: 'possible', reason: 'brandDependent' };
}

/** Returns the warnings of a step or a heading for the foods that the ingredient list lacks. */
export function findUnlistedWarnings(
  text: string,
  coverage: ListCoverage,
  profiles: DietaryProfile[]
): LineWarning[] {
  const analysis = matchFoods(text);
  const mentions = analysis.matches.map(match => classifyMention(match, text, coverage));
  const findKindWarnings = (kind: MentionKind): LineWarning[] =>
    findFoodWarnings(
      analysis.matches.filter((_, index) => mentions[index] === kind),
      profiles
    );
  const isNew = (warning: LineWarning): boolean => isNewWarning(warning, coverage);

  return removeDuplicateWarnings([
    ...findWarnings({ ...analysis, matches: [] }, profiles).filter(isNew),
    ...findKindWarnings('addition'),
    // A bought component stays in the dish after every listed line is swapped.
    ...findKindWarnings('component').map(toPossibleWarning),
    ...findKindWarnings('preparedComponent')
      .filter(warning => warning.level === 'contains')
      .map(toPossibleWarning)
      .filter(isNew),
  ]);
}

/** Returns the warnings of a dish's name for the allergies that the ingredient list does not show. */
export function findTitleWarnings(
  title: string,
  isCertain: boolean,
  coverage: ListCoverage,
  profiles: DietaryProfile[]
): LineWarning[] {
  // Replacing "cake" with spaces keeps the offsets, and leaves the walnut of "Walnut cake" to be
  // matched.
  const text = title.replace(/[a-zê]+/gi, word =>
    isRecipeOutput(getHeadNoun(word), coverage) ? ' '.repeat(word.length) : word
  );
  const warnings = findWarnings(matchFoods(text), profiles).filter(warning =>
    isNewWarning(warning, coverage)
  );
  if (!isCertain) {
    return warnings;
  }

  // `brandDependent` contents do not apply to the recipe's own output.
  const definiteIds = warnings.filter(warning => warning.level === 'contains').map(getAllergyId);
  return findUnlistedWarnings(text, coverage, profiles).filter(warning =>
    definiteIds.includes(getAllergyId(warning))
  );
}

/** "For the pesto" names a part of the dish, while "Pesto:" may be an ingredient. */
export function findHeadingWarnings(
  text: string,
  coverage: ListCoverage,
  profiles: DietaryProfile[]
): LineWarning[] {
  return /^for the /i.test(text)
    ? findTitleWarnings(text, true, coverage, profiles)
    : findUnlistedWarnings(text, coverage, profiles);
}
