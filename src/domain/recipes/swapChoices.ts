import type { SwapChoices } from '@/schemas/recipe';
import type { IngredientLine, Suggestion, SwapResult } from '@/schemas/swapResult';

export interface ResolvedLine {
  key: string;
  line: IngredientLine;
  /** The suggestion that replaces the line, or undefined when the line stays. */
  chosenSuggestion: Suggestion | undefined;
}

/** Keys each line by its text and occurrence number, so that a key survives edits to other lines. */
export function indexLines<TLine extends { text: string }>(lines: TLine[]): Map<string, TLine> {
  const occurrenceCounts = new Map<string, number>();
  return new Map(
    lines.map(line => {
      const occurrenceCount = (occurrenceCounts.get(line.text) ?? 0) + 1;
      occurrenceCounts.set(line.text, occurrenceCount);
      return [`${occurrenceCount}:${line.text}`, line];
    })
  );
}

/**
 * Applies the `choices` that `result` still offers. Without one, a clash takes Option 1 and a
 * possible match stays as it is.
 */
export function resolveChoices(result: SwapResult, choices: SwapChoices): ResolvedLine[] {
  return [...indexLines(result.lines)].map(([key, line]) => {
    const defaultSuggestion = line.state === 'clash' ? line.suggestions[0] : undefined;
    const suggestion = line.suggestions.find(({ ruleId }) => ruleId === choices[key]);
    return { key, line, chosenSuggestion: suggestion ?? defaultSuggestion };
  });
}

/** A null `ruleId` removes the choice for `lineKey`. */
export function updateChoices(
  choices: SwapChoices,
  lineKey: string,
  ruleId: string | null
): SwapChoices {
  const otherEntries = Object.entries(choices).filter(([key]) => key !== lineKey);
  return Object.fromEntries(ruleId === null ? otherEntries : [...otherEntries, [lineKey, ruleId]]);
}
