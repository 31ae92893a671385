import { t } from 'i18next';

import type { IngredientLine, LineWarning, SwapResult } from '@/schemas/swapResult';

import { formatAllergenList, joinDetails } from './formatters';

/** The chosen suggestion's `ruleId` by line index. A line without an entry uses Option 1. */
export type SwapChoices = Record<number, string>;

export function formatWarnings(warnings: LineWarning[]): string {
  return (['contains', 'possible'] as const)
    .flatMap(level => {
      const allergens = warnings.filter(item => item.level === level).map(item => item.allergen);
      return allergens.length > 0
        ? t(`recipes.result.${level}`, { allergens: formatAllergenList(allergens) })
        : [];
    })
    .join(' ');
}

export function formatSwapSummary({ lines }: SwapResult): string {
  const countLines = (state: IngredientLine['state']): number =>
    lines.filter(line => line.state === state).length;
  const total = lines.length - countLines('heading');
  const summary = joinDetails(
    ...(['clash', 'possible', 'unrecognized'] as const).map(state => {
      const count = countLines(state);
      return count > 0 && t(`recipes.result.${state}Count`, { count, total });
    })
  );
  return summary || t('recipes.result.noMatch');
}

function appendWarnings({ text, warnings }: { text: string; warnings: LineWarning[] }): string {
  return warnings.length > 0 ? `${text} [${formatWarnings(warnings)}]` : text;
}

export function formatAdaptedRecipe(result: SwapResult, choices: SwapChoices): string {
  const lines = result.lines.map((line, index) => {
    const suggestion =
      line.suggestions.find(({ ruleId }) => ruleId === choices[index]) ?? line.suggestions[0];
    return suggestion?.adaptedText ?? appendWarnings(line);
  });
  return [result.title, lines.join('\n'), result.method.map(appendWarnings).join('\n')]
    .filter(Boolean)
    .join('\n\n');
}
