import type { CheckedText, IngredientLine, SwapResult } from '@/schemas/swapResult';

interface Findings {
  ingredientCount: number;
  clashCount: number;
  possibleCount: number;
  unrecognizedCount: number;
  stepWarningCount: number;
  /** Includes the title. */
  headingWarningCount: number;
}

export function countFindings({ titleWarnings, lines, method }: SwapResult): Findings {
  const filterLines = (state: IngredientLine['state']): IngredientLine[] =>
    lines.filter(line => line.state === state);
  const countWarned = (texts: Pick<CheckedText, 'warnings'>[]): number =>
    texts.filter(text => text.warnings.length > 0).length;
  const headings = filterLines('heading');

  return {
    ingredientCount: lines.length - headings.length,
    clashCount: filterLines('clash').length,
    possibleCount: filterLines('possible').length,
    unrecognizedCount: filterLines('unrecognized').length,
    stepWarningCount: countWarned(method),
    headingWarningCount: countWarned([{ warnings: titleWarnings }, ...headings]),
  };
}
