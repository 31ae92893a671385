import { getAllergenId } from '@/schemas/allergenKeys';
import { getProductId, type Recipe } from '@/schemas/recipe';
import type { CheckedText, LineWarning, Suggestion, SwapResult } from '@/schemas/swapResult';

import { toSavedResult } from './savedResult';
import { resolveSwap } from '../adaptation/swapChoices';
import type { CheckedLine } from '../checking/checkLine';
import { getAllergyId, includesWarning } from '../checking/findWarnings';
import { findStoredOption, listOtherOptions } from '../checking/suggestSubstitutes';
import type { FamilySwap } from '../checking/swapForFamily';
import type { RecipeCheck } from '../checking/swapRecipe';
import { indexLines } from '../parsing/indexLines';
import { isInside } from '../parsing/textSpans';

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

interface ComparedLine extends CheckedText {
  suggestions: Suggestion[];
}

function indexResult({
  title,
  titleWarnings,
  lines,
  method,
}: SwapResult): Map<string, ComparedLine> {
  const otherTexts = [{ text: title ?? '', warnings: titleWarnings }, ...method];
  return indexLines([
    // The options of a possible match are not shown until one is chosen.
    ...lines.map(line => ({
      ...line,
      suggestions: line.state === 'clash' ? line.suggestions : [],
    })),
    ...otherTexts.map(line => ({ ...line, suggestions: [] })),
  ]);
}

/** An earlier release can have divided the same text into other lines. */
function mergeOverlappingLines(line: ComparedLine, savedLines: ComparedLine[]): ComparedLine {
  const lines = savedLines.filter(
    ({ text }) => line.text.includes(text) || text.includes(line.text)
  );
  const warningIds = lines.flatMap(({ warnings }) => warnings.map(getWarningId));
  return {
    ...line,
    warnings: line.warnings.filter(warning => warningIds.includes(getWarningId(warning))),
  };
}

function getWarningId(warning: LineWarning): string {
  return `${getAllergyId(warning)}:${warning.level}`;
}

function subtractWarnings(from: LineWarning[], others: LineWarning[]): LineWarning[] {
  return from.filter(
    warning => !others.some(other => getWarningId(other) === getWarningId(warning))
  );
}

function subtractSuggestions(from: Suggestion[], others: { ruleId: string }[]): Suggestion[] {
  return from.filter(
    ({ ruleId }) => !others.some(other => getProductId(other.ruleId) === getProductId(ruleId))
  );
}

function isStillChecked({ childId, allergen }: LineWarning, { context }: RecipeCheck): boolean {
  return context.selectedProfiles.some(
    profile =>
      profile.childId === childId &&
      profile.allergies.some(
        allergy => allergy.confirmed && getAllergenId(allergy) === getAllergenId(allergen)
      )
  );
}

/** Returns the `suggestions` that `line` cannot use, in any role. */
function findWithdrawnSuggestions(
  suggestions: Suggestion[],
  line: CheckedLine,
  { context }: RecipeCheck
): Suggestion[] {
  const targets = suggestions.length > 0 ? line.swaps.flatMap(swap => swap.target ?? []) : [];
  return subtractSuggestions(
    suggestions,
    targets.flatMap(target => [
      ...listOtherOptions(target, [], context),
      ...suggestions.flatMap(({ ruleId }) => findStoredOption(ruleId, target, context) ?? []),
    ])
  );
}

/** Returns true when only a purpose caused `warning`: the pancakes of "oil, to fry the pancakes". */
function isInPurpose({ spans }: LineWarning, { parts }: CheckedLine): boolean {
  const purposes = parts.flatMap(part => part.purposes);
  return spans.length > 0 && spans.every(span => purposes.some(purpose => isInside(span, purpose)));
}

/**
 * Returns the lines whose warnings or options in `check` differ from `savedResult`. A new order or role
 * of the same options is no change, and neither is a step, heading or purpose that is now read as
 * less harmful.
 */
export function compareResults(savedResult: SwapResult, check: RecipeCheck): LineChange[] {
  const savedLines = indexResult(savedResult);
  const ingredientsByText = new Map(
    check.lines.filter(line => line.state !== 'heading').map(line => [line.text, line])
  );

  return [...indexResult(toSavedResult(check))].flatMap(([key, current]) => {
    const { text, warnings, suggestions } = current;
    const ingredient = ingredientsByText.get(text);
    const saved = savedLines.get(key) ?? mergeOverlappingLines(current, [...savedLines.values()]);
    const endedWarnings = subtractWarnings(saved.warnings, warnings);
    const hasOtherWarnings =
      warnings.some(warning => !includesWarning(saved.warnings, warning)) ||
      endedWarnings.some(
        warning =>
          !isStillChecked(warning, check) || (ingredient && !isInPurpose(warning, ingredient))
      );
    const removedSuggestions =
      ingredient && (hasOtherWarnings || warnings.length > 0)
        ? findWithdrawnSuggestions(
            subtractSuggestions(saved.suggestions, suggestions),
            ingredient,
            check
          )
        : [];
    const addedSuggestions = saved.suggestions.length === 0 ? suggestions : [];
    if (!hasOtherWarnings && removedSuggestions.length === 0 && addedSuggestions.length === 0) {
      return [];
    }
    const savedWarnings = hasOtherWarnings ? saved.warnings : null;
    return { text, currentWarnings: warnings, savedWarnings, removedSuggestions, addedSuggestions };
  });
}

/** Returns how today's check of a saved recipe differs from what the parent saved. */
export function listRecipeChanges(
  { result, choices }: Pick<Recipe, 'result' | 'choices'>,
  { check, selectedProfiles }: FamilySwap
): LineChange[] {
  const changes = compareResults(result, check);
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
