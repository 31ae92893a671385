import { t } from 'i18next';

import type { AdaptedLine, AdaptedRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import type { AdaptedStep } from '@/domain/recipes/adaptation/adaptSteps';
import { listSelectedOptions } from '@/domain/recipes/adaptation/selectedOptions';
import { joinSegments } from '@/domain/recipes/adaptation/textEdits';
import type { FamilySwap } from '@/domain/recipes/checking/swapForFamily';
import type { RecipeDraft } from '@/schemas/recipe';

import { formatChildNames, formatList, joinDetails } from './formatters';
import { formatCommonAllergenLabels, formatLineNotes, formatPackReminder } from './recipesLineText';
import { formatCheckNotices, formatRecipeDetails, formatWarnings } from './recipesText';

function appendNotes(text: string, ...notes: Parameters<typeof joinDetails>): string {
  const details = joinDetails(...notes);
  return details ? `${text} [${details}]` : text;
}

function formatLine(adaptedLine: AdaptedLine, swap: FamilySwap): string {
  const { line, segments, warnings } = adaptedLine;
  return appendNotes(
    joinSegments(segments) + (line.lineClass === 'heading' ? ':' : ''),
    formatWarnings(warnings, swap.selectedProfiles),
    ...listSelectedOptions([adaptedLine]).flatMap(formatCommonAllergenLabels),
    ...formatLineNotes(adaptedLine, swap).map(note => note.label)
  );
}

function formatStep({ segments, warnings, number }: AdaptedStep, swap: FamilySwap): string {
  const text = (number === null ? '' : `${number}. `) + joinSegments(segments);
  const possibleNames = new Set(
    segments.filter(({ mark }) => mark === 'possible').map(segment => segment.text)
  );
  return appendNotes(
    text,
    formatWarnings(warnings, swap.selectedProfiles),
    possibleNames.size > 0 && t('recipes.copy.possible', { names: formatList([...possibleNames]) })
  );
}

/**
 * Returns the recipe as the Cook view shows it, with every warning and notice. `otherNotices` are
 * those that the check alone does not give.
 */
export function formatAdaptedRecipe(
  { title, sourceUrl, notes }: Pick<RecipeDraft, 'title' | 'sourceUrl' | 'notes'>,
  swap: FamilySwap,
  adapted: AdaptedRecipe,
  otherNotices: string[] = []
): string {
  const { check, selectedProfiles } = swap;
  const incompleteNames = formatChildNames(
    selectedProfiles.filter(profile => profile.isAllergyListIncomplete)
  );
  const packReminder = formatPackReminder(adapted);

  const sections = [
    [
      appendNotes(
        title || (check.title?.text ?? ''),
        formatWarnings(check.title?.warnings ?? [], selectedProfiles)
      ),
      formatRecipeDetails(check),
    ],
    [
      ...formatCheckNotices(swap, adapted).map(notice => `${notice.title}. ${notice.description}`),
      ...otherNotices,
      incompleteNames && t('allergies.incompleteDescription', { names: incompleteNames }),
      check.context.scale !== 1 && t('recipes.cook.scaledHint'),
    ],
    adapted.lines.map(line => formatLine(line, swap)),
    [packReminder && `${packReminder.title}: ${packReminder.description}.`],
    adapted.steps.length > 0
      ? [t('recipes.result.method'), ...adapted.steps.map(step => formatStep(step, swap))]
      : [],
    notes ? [t('recipes.editor.notes'), notes] : [],
    [
      t('recipes.copy.adaptedFor', { names: formatChildNames(selectedProfiles) }),
      t('recipes.result.footnote'),
      sourceUrl,
    ],
  ];
  return sections
    .map(section => section.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
