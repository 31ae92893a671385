import type { LineClass, LineClasses } from '@/schemas/recipe';

import type { CheckedLine } from './checkLine';
import type { RecipeCheck } from './swapRecipe';

/** One line of the recipe's text. */
export interface CorrectableLine {
  sourceKey: string;
  /** Null for the servings, the time and a note, which are not among the parent's choices. */
  lineClass: LineClass | null;
  /** Has several entries for a line that lists several ingredients. */
  lines: CheckedLine[];
}

const CHOICE_BY_CLASS: Record<CheckedLine['lineClass'], LineClass | null> = {
  title: 'title',
  heading: 'heading',
  stepHeading: 'heading',
  ingredient: 'ingredient',
  step: 'step',
  metadata: null,
  note: null,
};

/** Returns the lines in the order of the text, which no correction changes. */
export function listCorrectableLines({ title, lines, steps }: RecipeCheck): CorrectableLine[] {
  const checkedLines = [...(title ? [title] : []), ...lines, ...steps];
  const entries: CorrectableLine[] = [];
  for (const line of checkedLines.sort((first, second) => first.sourceIndex - second.sourceIndex)) {
    const { sourceKey, lineClass } = line;
    const previous = entries.at(-1);
    if (previous?.sourceKey === sourceKey) {
      previous.lines.push(line);
    } else {
      entries.push({ sourceKey, lineClass: CHOICE_BY_CLASS[lineClass], lines: [line] });
    }
  }
  return entries;
}

/** A null `lineClass` removes the correction for `sourceKey`. A new title replaces an earlier one. */
export function updateLineClasses(
  lineClasses: LineClasses,
  sourceKey: string,
  lineClass: LineClass | null
): LineClasses {
  const otherEntries = Object.entries(lineClasses).filter(
    ([key, otherClass]) => key !== sourceKey && !(lineClass === 'title' && otherClass === 'title')
  );
  return Object.fromEntries(lineClass ? [...otherEntries, [sourceKey, lineClass]] : otherEntries);
}
