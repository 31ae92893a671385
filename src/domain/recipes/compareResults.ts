import { getProductId, type Recipe } from '@/schemas/recipe';
import type { CheckedText, LineWarning, Suggestion, SwapResult } from '@/schemas/swapResult';

import { getAllergyId } from './findWarnings';
import { indexLines } from './indexLines';
import { toSavedResult } from './savedResult';
import { resolveSwap } from './swapChoices';
import type { FamilySwap } from './swapForFamily';

export interface LineChange {
  text: string;
  currentWarnings: LineWarning[];
  /** Null when the warnings are unchanged. */
  savedWarnings: LineWarning[] | null;
  removedSuggestions: Suggestion[];
  addedSuggestions: Suggestion[];
  /** True when the parent's choice for the line is no longer offered. */
  hasLapsedChoice?: boolean;
}

type ComparedLine = CheckedText & { suggestions: Suggestion[] };

function indexResult({
  title,
  titleWarnings,
  lines,
  method,
}: SwapResult): Map<string, ComparedLine> {
  const otherTexts = [{ text: title ?? '', warnings: titleWarnings }, ...method];
  // The options of a possible match are not shown until one is chosen.
  const shownLines = lines.map(line =>
    line.state === 'clash' ? line : { ...line, suggestions: [] }
  );
  return indexLines([...shownLines, ...otherTexts.map(line => ({ ...line, suggestions: [] }))]);
}

function serializeWarnings(warnings: LineWarning[] = []): string {
  return warnings
    .map(warning => `${getAllergyId(warning)}:${warning.level}`)
    .sort()
    .join();
}

function subtractSuggestions(from: Suggestion[] = [], others: Suggestion[] = []): Suggestion[] {
  return from.filter(
    ({ ruleId }) => !others.some(other => getProductId(other.ruleId) === getProductId(ruleId))
  );
}

/** Returns the lines whose warnings or options differ between two checks of the same text. */
export function compareResults(savedResult: SwapResult, currentResult: SwapResult): LineChange[] {
  const savedLines = indexResult(savedResult);
  const currentLines = indexResult(currentResult);

  return [...new Map([...savedLines, ...currentLines])].flatMap(([key, { text }]) => {
    const saved = savedLines.get(key);
    const current = currentLines.get(key);
    const hasSameWarnings =
      serializeWarnings(saved?.warnings) === serializeWarnings(current?.warnings);
    const removedSuggestions = subtractSuggestions(saved?.suggestions, current?.suggestions);
    const addedSuggestions = subtractSuggestions(current?.suggestions, saved?.suggestions);
    if (hasSameWarnings && removedSuggestions.length === 0 && addedSuggestions.length === 0) {
      return [];
    }
    const savedWarnings = hasSameWarnings ? null : (saved?.warnings ?? []);
    const currentWarnings = current?.warnings ?? [];
    return { text, currentWarnings, savedWarnings, removedSuggestions, addedSuggestions };
  });
}

/** Returns how today's check of a saved recipe differs from what the parent saved. */
export function listRecipeChanges(
  { result, choices }: Pick<Recipe, 'result' | 'choices'>,
  { check, selectedProfiles }: FamilySwap
): LineChange[] {
  const changes = compareResults(result, toSavedResult(check));
  const lapsedLines = check.lines.filter(
    ({ text, swaps }) =>
      swaps.some(
        swap =>
          swap.part.key in choices &&
          resolveSwap(swap, check.context, { choices, profiles: selectedProfiles }).hasLapsedChoice
      ) && !changes.some(change => change.text === text)
  );
  return [
    ...changes,
    ...lapsedLines.map(({ text, warnings }) => ({
      text,
      currentWarnings: warnings,
      savedWarnings: null,
      removedSuggestions: [],
      addedSuggestions: [],
      hasLapsedChoice: true,
    })),
  ];
}
