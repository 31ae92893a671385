import { t } from 'i18next';

import type { ChildProfile } from '@/domain/children/childProfile';
import {
  getCheckCoverage,
  listCheckLimitations,
  type CheckLimitation,
} from '@/domain/recipes/checkCoverage';
import type { LineChange } from '@/domain/recipes/compareResults';
import { countFindings } from '@/domain/recipes/countFindings';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import type { LineWarning, Suggestion, SwapResult } from '@/schemas/swapResult';

import { formatAllergenList, formatChildNames, formatList, joinDetails } from './formatters';

const TITLE_INGREDIENT_COUNT = 2;
const MAX_GENERATED_TITLE_LENGTH = 50;

type ChildAllergen = Pick<LineWarning, 'childId' | 'allergen'>;

interface Notice extends Pick<CheckLimitation, 'childId'> {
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

export function formatCommonAllergenLabels({ containsCommonAllergens }: Suggestion): string[] {
  return containsCommonAllergens.map(key =>
    t('recipes.result.commonAllergen', { allergen: t(`allergens.${key}`).toLowerCase() })
  );
}

/** Returns null when `suggestion` also suits the children who are not eating. */
export function formatUnsuitableLabel(suggestion: Suggestion, swap: FamilySwap): string | null {
  const names = formatChildNames(swap.otherProfiles, suggestion.unsuitableChildIds);
  return names ? t('recipes.result.unsuitable', { names }) : null;
}

export function formatCheckNotices({ result, selectedProfiles }: FamilySwap): Notice[] {
  const values = {
    names: formatChildNames(selectedProfiles, result.uncheckedChildIds),
    allergens: formatList(formatAllergenLabels(result.uncheckedAllergies, selectedProfiles)),
    terms: formatList(result.unresolvedTerms.map(term => `“${term}”`)),
  };
  return listCheckLimitations(result).map(({ kind, childId }) => ({
    title: t(`recipes.notices.${kind}.title`, values),
    description: t(`recipes.notices.${kind}.description`),
    childId,
  }));
}

export function formatSwapSummary(swap: FamilySwap): string {
  const coverage = getCheckCoverage(swap);
  if (coverage === 'none') {
    return t('recipes.summary.notChecked');
  }

  const { ingredientCount, ...counts } = countFindings(swap.result);
  const total = t('recipes.summary.ingredientCount', { count: ingredientCount });
  const findings = joinDetails(
    ...(Object.keys(counts) as (keyof typeof counts)[]).map(
      name => counts[name] > 0 && t(`recipes.summary.${name}`, { count: counts[name], total })
    )
  );
  return findings || t(`recipes.summary.${coverage === 'partial' ? 'partlyChecked' : 'noMatch'}`);
}

/** Returns `title`, or else the title in the text, or else the first ingredients' names. */
export function formatRecipeTitle(title: string, result: SwapResult): string {
  const names = result.lines.filter(line => line.state !== 'heading').map(line => line.name);
  const ingredients = formatList(names.slice(0, TITLE_INGREDIENT_COUNT)).toLowerCase();
  const generatedTitle =
    ingredients !== '' && ingredients.length <= MAX_GENERATED_TITLE_LENGTH
      ? t('recipes.result.generatedTitle', { ingredients })
      : t('recipes.result.untitled');
  return title || result.title || generatedTitle;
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
    return formatOptionChange(change);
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
