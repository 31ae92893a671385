import { t } from 'i18next';

import { resolveChoices, type ResolvedLine } from '@/domain/recipes/swapChoices';
import type { FamilySwap } from '@/domain/recipes/swapForFamily';
import type { RecipeDraft, SwapChoices } from '@/schemas/recipe';
import type { CheckedText } from '@/schemas/swapResult';

import { formatChildNames, formatList, joinDetails } from './formatters';
import {
  formatCheckNotices,
  formatCommonAllergenLabels,
  formatUnsuitableLabel,
  formatWarnings,
} from './recipesText';

function appendNotes(text: string, ...notes: Parameters<typeof joinDetails>): string {
  const details = joinDetails(...notes);
  return details ? `${text} [${details}]` : text;
}

function formatLine({ line, chosenSuggestion }: ResolvedLine, swap: FamilySwap): string {
  if (chosenSuggestion) {
    return appendNotes(
      chosenSuggestion.adaptedText,
      ...formatCommonAllergenLabels(chosenSuggestion),
      formatUnsuitableLabel(chosenSuggestion, swap),
      chosenSuggestion.isShopBought && t('recipes.result.shopBought'),
      line.hasUnrecognizedText && t('recipes.result.partlyUnrecognized')
    );
  }
  return appendNotes(
    line.text,
    formatWarnings(line.warnings, swap.selectedProfiles),
    line.state === 'clash' && t('recipes.result.noSubstitute'),
    line.state === 'unrecognized' && t('recipes.copy.unrecognized'),
    line.warnings.length > 0 && line.hasUnrecognizedText && t('recipes.result.partlyUnrecognized')
  );
}

/** The steps still name the original ingredients, which the copied list no longer shows. */
function formatMethodSwaps(lines: ResolvedLine[]): string | null {
  const swaps = lines.flatMap(({ line, chosenSuggestion }) =>
    chosenSuggestion
      ? t('recipes.copy.methodSwap', {
          substitute: chosenSuggestion.name.toLowerCase(),
          original: line.name,
        })
      : []
  );
  return swaps.length > 0 ? t('recipes.copy.methodSwaps', { swaps: formatList(swaps) }) : null;
}

/** Returns the recipe with the chosen swaps, and every warning and notice that the screen shows. */
export function formatAdaptedRecipe(
  { title, sourceUrl }: Pick<RecipeDraft, 'title' | 'sourceUrl'>,
  swap: FamilySwap,
  choices: SwapChoices
): string {
  const { result, selectedProfiles } = swap;
  const lines = resolveChoices(result, choices);
  const formatText = ({ text, warnings }: CheckedText): string =>
    appendNotes(text, formatWarnings(warnings, selectedProfiles));
  const incompleteNames = formatChildNames(
    selectedProfiles.filter(profile => profile.isAllergyListIncomplete)
  );

  const sections = [
    [formatText({ text: title || (result.title ?? ''), warnings: result.titleWarnings })],
    lines.map(line => formatLine(line, swap)),
    result.method.length > 0
      ? [t('recipes.result.method'), formatMethodSwaps(lines), ...result.method.map(formatText)]
      : [],
    [
      t('recipes.copy.adaptedFor', { names: formatChildNames(selectedProfiles) }),
      ...formatCheckNotices(swap).map(notice => `${notice.title}. ${notice.description}`),
      incompleteNames && t('allergies.incompleteDescription', { names: incompleteNames }),
      t('recipes.result.footnote'),
      sourceUrl,
    ],
  ];
  return sections
    .map(section => section.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
