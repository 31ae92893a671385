import { t } from 'i18next';

import { capitalizeText } from '@/domain/foods/capitalizeText';
import type { AdaptedLine, AdaptedRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { listSelectedOptions, listPackNames } from '@/domain/recipes/adaptation/selectedOptions';
import type { ResolvedSwap } from '@/domain/recipes/adaptation/swapChoices';
import { isDefinite } from '@/domain/recipes/checking/findWarnings';
import type { SwapOption } from '@/domain/recipes/checking/suggestSubstitutes';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import { isPrescribedFormula } from '@/domain/recipes/checking/swapTarget';

import { formatToleratedCondition } from './allergyText';
import { formatChildNames, formatList } from './formatters';

export interface LineNote {
  tone: 'warning' | 'info';
  label: string;
}

/** Keeps a number and the word after it on one line. */
export function insertNonBreakingSpaces(text: string): string {
  return text.replace(/([\d¼-¾⅐-⅞]) /g, '$1\u00a0');
}

export function formatCommonAllergenLabels({ containsCommonAllergens }: SwapOption): string[] {
  return containsCommonAllergens.map(key =>
    t('recipes.result.commonAllergen', { allergen: t(`allergens.${key}`).toLowerCase() })
  );
}

/** "225 g sunflower spread", or "Sunflower spread, same amount" when the line has no amount. */
export function formatOptionTitle({ measure, amountText, productName }: SwapOption): string {
  return measure
    ? `${amountText} ${productName}`
    : `${capitalizeText(productName)}, ${amountText.toLowerCase()}`;
}

/** Returns the cautions that accompany `option` wherever it is shown. */
export function formatOptionNotes(
  { unsuitableChildIds, rule }: SwapOption,
  swap: FamilySwap
): LineNote[] {
  const names = formatChildNames(swap.otherProfiles, unsuitableChildIds);
  const unrecognized = formatList([...(rule.product.unrecognizedIngredients ?? [])]);
  const notes: (LineNote | '')[] = [
    names && { tone: 'warning', label: t('recipes.result.unsuitable', { names }) },
    unrecognized && {
      tone: 'info',
      label: t('recipes.substitute.unrecognized', { names: unrecognized }),
    },
  ];
  return notes.filter(note => note !== '');
}

export function formatKeepLabel({ keepForms }: ResolvedSwap): string {
  return t('recipes.choices.keep', {
    conditions: formatList(keepForms.map(formatToleratedCondition)),
  });
}

/** Says why a part that contains an allergen is still in the recipe. */
function formatUnswappedReason(swap: ResolvedSwap): string | null {
  const { selection, part, suggestions } = swap;
  if (selection.kind === 'keep') {
    return formatKeepLabel(swap);
  }
  if (selection.kind === 'ladder') {
    return t('recipes.ladder.kept');
  }
  if (
    selection.kind !== 'original' ||
    !part.warnings.some(isDefinite) ||
    isPrescribedFormula(part)
  ) {
    return null;
  }
  return t(suggestions.length > 0 ? 'recipes.result.noChoice' : 'recipes.result.noSubstitute');
}

export function formatLineStatus({ line, swaps }: Pick<AdaptedLine, 'line' | 'swaps'>): LineNote[] {
  const reasons = new Set(swaps.flatMap(swap => formatUnswappedReason(swap) ?? []));
  const notes = [...reasons].map((label): LineNote => ({ tone: 'warning', label }));
  if (line.parts.some(isPrescribedFormula)) {
    notes.push({ tone: 'info', label: t('recipes.result.prescribedFormula') });
  }
  if (line.uncheckedReason) {
    const isPartial = line.uncheckedReason === 'unrecognized' && line.warnings.length > 0;
    notes.push({
      tone: 'info',
      label: t(`recipes.result.${isPartial ? 'partlyUnrecognized' : line.uncheckedReason}`),
    });
  }
  return notes;
}

/** Returns the line's status, and the notes of its chosen options. */
export function formatLineNotes(line: AdaptedLine, swap: FamilySwap): LineNote[] {
  return [
    ...formatLineStatus(line),
    ...listSelectedOptions([line]).flatMap(option => formatOptionNotes(option, swap)),
  ];
}

export function formatPackReminder(
  adapted: AdaptedRecipe
): { title: string; description: string } | null {
  const names = listPackNames(adapted);
  return names.length > 0
    ? {
        title: t('recipes.cook.checkPacks', { count: names.length }),
        description: names.join('; '),
      }
    : null;
}
