import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import { getFoodName } from '@/domain/foods/foodGraph';
import type { AdaptedRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { countFindings } from '@/domain/recipes/adaptation/countFindings';
import type { Advice } from '@/domain/recipes/adaptation/findAdvice';
import {
  getCheckCoverage,
  listCheckLimitations,
  type CheckLimitation,
} from '@/domain/recipes/checking/checkCoverage';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import type { RecipeCheck } from '@/domain/recipes/checking/swapRecipe';
import type { LineChange } from '@/domain/recipes/saved/compareResults';
import type { LineWarning } from '@/schemas/swapResult';

import { formatCatalogText } from './catalogText';
import { formatAllergenList, formatChildNames, formatList, joinDetails } from './formatters';

const MINUTES_PER_HOUR = 60;
const TITLE_INGREDIENT_COUNT = 2;
const MAX_GENERATED_TITLE_LENGTH = 50;

type ChildAllergen = Pick<LineWarning, 'childId' | 'allergen'>;

export interface Notice extends Pick<CheckLimitation, 'childId'> {
  title: string;
  description: string;
}

/** Returns one label for each allergen. It names the children when several are eating. */
export function formatAllergenLabels(entries: ChildAllergen[], profiles: ChildProfile[]): string[] {
  const getName = (entry: ChildAllergen): string => formatAllergenList([entry.allergen]);
  return [...new Set(entries.map(getName))].map(allergen => {
    const childIds = entries
      .filter(entry => getName(entry) === allergen)
      .map(entry => entry.childId);
    const names = profiles.length > 1 ? formatChildNames(profiles, childIds) : '';
    return names ? t('recipes.warnings.forChildren', { allergen, names }) : allergen;
  });
}

/** Returns one sentence for each reason among `warnings`. */
export function formatWarnings(warnings: LineWarning[], profiles: ChildProfile[]): string {
  return [...new Set(warnings.map(warning => warning.reason))]
    .map(reason => {
      const labels = formatAllergenLabels(
        warnings.filter(warning => warning.reason === reason),
        profiles
      );
      return t(`recipes.warnings.${reason}`, { allergens: formatList(labels) });
    })
    .join(' ');
}

function formatAdvice(advice: Advice): Notice {
  const values =
    advice.kind === 'manyEggs'
      ? { count: advice.eggCount }
      : { dish: advice.dishName, food: formatCatalogText(getFoodName(advice.foodKey)) };
  return {
    title: t(`recipes.advice.${advice.kind}.title`, values),
    description: t(`recipes.advice.${advice.kind}.description`, values),
  };
}

export function formatCheckNotices(
  { check, selectedProfiles }: FamilySwap,
  adapted: AdaptedRecipe
): Notice[] {
  const values = {
    names: formatChildNames(selectedProfiles, check.uncheckedChildIds),
    allergens: formatList(formatAllergenLabels(check.uncheckedAllergies, selectedProfiles)),
    terms: formatList(check.unresolvedTerms.map(term => `“${term}”`)),
    recipes: formatList(check.uncheckedRecipeNames),
  };
  const limitations = listCheckLimitations(check).map(({ kind, childId }) => ({
    title: t(`recipes.notices.${kind}.title`, values),
    description: t(`recipes.notices.${kind}.description`),
    childId,
  }));
  return adapted.advice ? [formatAdvice(adapted.advice), ...limitations] : limitations;
}

export function formatSwapSummary(swap: FamilySwap, adapted: AdaptedRecipe): string {
  const coverage = getCheckCoverage(swap);
  if (coverage === 'none') {
    return t('recipes.summary.notChecked');
  }

  const { ingredientCount, ...counts } = countFindings(swap.check, adapted);
  const total = t('recipes.summary.ingredientCount', { count: ingredientCount });
  const findings = joinDetails(
    ...(Object.keys(counts) as (keyof typeof counts)[]).map(
      name => counts[name] > 0 && t(`recipes.summary.${name}`, { count: counts[name], total })
    )
  );
  return findings || t(`recipes.summary.${coverage === 'partial' ? 'partlyChecked' : 'noMatch'}`);
}

function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [
    hours > 0 && t('recipes.details.hours', { hours }),
    minutes > 0 && t('recipes.details.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "Serves 12 · 50 min" */
export function formatRecipeDetails({
  servingCount,
  isItemYield,
  totalMinutes,
  context,
}: RecipeCheck): string {
  return joinDetails(
    servingCount !== null &&
      t(isItemYield ? 'recipes.details.makes' : 'recipes.details.serves', {
        count: Math.round(servingCount * context.scale),
      }),
    totalMinutes !== null && formatMinutes(totalMinutes)
  );
}

/** Returns `title`, or else the title in the text, or else the first ingredients' names. */
export function formatRecipeTitle(title: string, check: RecipeCheck): string {
  const names = check.lines
    .filter(line => line.state !== 'heading')
    .map(line => line.ingredient.name);
  const ingredients = formatList(names.slice(0, TITLE_INGREDIENT_COUNT)).toLowerCase();
  const generatedTitle =
    ingredients !== '' && ingredients.length <= MAX_GENERATED_TITLE_LENGTH
      ? t('recipes.result.generatedTitle', { ingredients })
      : t('recipes.result.untitled');
  return title || check.title?.text || generatedTitle;
}

function formatOptionChange({ removedSuggestions, addedSuggestions }: LineChange): string {
  const kind = removedSuggestions.length > 0 ? 'removed' : 'added';
  const suggestions = kind === 'removed' ? removedSuggestions : addedSuggestions;
  const names = formatList(
    suggestions.map(({ name }, index) => (index === 0 ? name : name.toLowerCase()))
  );
  return names && t(`recipes.changes.${kind}`, { count: suggestions.length, names });
}

/** States the current warnings first, so that the saved ones are not mistaken for them. */
export function formatLineChange(change: LineChange, profiles: ChildProfile[]): string {
  const { currentWarnings, savedWarnings } = change;
  if (!savedWarnings) {
    return change.hasLapsedChoice ? t('recipes.changes.lapsed') : formatOptionChange(change);
  }
  const savedSentences =
    savedWarnings.length === 0
      ? [t('recipes.changes.noWarning')]
      : [
          t('recipes.changes.warning', { warnings: formatWarnings(savedWarnings, profiles) }),
          formatOptionChange(change),
        ];
  return [formatWarnings(currentWarnings, profiles), ...savedSentences].join(' ').trim();
}
