import { matchFoods } from '@/domain/foods/matchFoods';

import { type ClassifiedLine, classifyLine, hasAmount } from './classifyLine';
import { detectTitle } from './detectTitle';
import { normalizeLine } from './normalizeLine';
import { separateUnits } from './separateUnits';
import { isIngredientList, splitIngredientList } from './splitIngredientList';

export const MAX_RECIPE_LENGTH = 100_000;

export interface RecipeLine {
  text: string;
  /** True for a section heading and for metadata such as "Serves 4". */
  isHeading: boolean;
}

export interface ParsedRecipe {
  title: string | null;
  /** False when the layout leaves open that `title` is the first ingredient. */
  isTitleCertain: boolean;
  lines: RecipeLine[];
  /** The method, followed by any introduction. */
  steps: string[];
}

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INLINE_MARKER_PATTERN = /(^|\. )(ingredients|method|instructions|directions) ?: (?=\S)/gi;
const SEPARATOR_LINE_PATTERN = /^[-–—_=*~#.,;:| ]*$/;

function splitLines(text: string): string[] {
  return text
    .trim()
    .split(LINE_BREAK_PATTERN)
    .flatMap(line =>
      separateUnits(normalizeLine(line))
        .replace(INLINE_MARKER_PATTERN, '$1\n$2\n')
        .trim()
        .split('\n')
    );
}

function hasContent({ text }: ClassifiedLine): boolean {
  return !SEPARATOR_LINE_PATTERN.test(text);
}

/** Returns true for a line such as "50 g butter" that resumes the list after a part's method. */
function isMeasuredIngredient({ kind, text }: ClassifiedLine): boolean {
  return (
    kind === 'ingredient' &&
    /^[\d¼-¾⅐-⅞]/.test(text) &&
    !/[.!]$/.test(text) &&
    hasAmount(text) &&
    matchFoods(text).matches.length > 0
  );
}

function createIngredientLines(text: string, isOnlyIngredientLine: boolean): RecipeLine[] {
  const texts = isOnlyIngredientLine || isIngredientList(text) ? splitIngredientList(text) : [text];
  return texts.map(ingredientText => ({ text: ingredientText, isHeading: false }));
}

/** Splits pasted text into its parts. Only blank lines, rules and bare section markers are omitted. */
export function parseRecipeText(recipeText: string): ParsedRecipe {
  const rawLines = splitLines(recipeText);
  const allLines = rawLines.map(classifyLine).filter(hasContent);
  const titleCertainty = detectTitle(allLines, rawLines);
  const title = titleCertainty === 'none' ? null : (allLines[0]?.text ?? null);
  const body = allLines.slice(title === null ? 0 : 1);
  const isOnlyIngredientLine = body.filter(line => line.kind === 'ingredient').length === 1;

  const lines: RecipeLine[] = [];
  const steps: string[] = [];
  const introduction: string[] = [];
  // The section that receives prose, or null inside the ingredient list.
  let proseSection = body.some(line => line.kind === 'ingredientsMarker') ? introduction : null;

  for (const line of body) {
    const { kind, text } = line;
    if (kind === 'ingredientsMarker') {
      proseSection = null;
      if (text.includes('(')) {
        lines.push({ text, isHeading: true });
      }
    } else if (kind === 'methodMarker' || kind === 'notesMarker') {
      proseSection = steps;
      if (kind === 'notesMarker') {
        steps.push(text);
      }
    } else if (kind === 'metadata' && proseSection !== steps) {
      lines.push({ text, isHeading: true });
    } else if (proseSection && !isMeasuredIngredient(line)) {
      proseSection.push(text);
    } else if (kind === 'step') {
      steps.push(text);
    } else if (kind === 'heading') {
      lines.push({ text: text.replace(/ ?:$/, ''), isHeading: true });
    } else {
      lines.push(...createIngredientLines(text, isOnlyIngredientLine));
    }
  }
  return {
    title,
    isTitleCertain: titleCertainty === 'certain',
    lines,
    steps: steps.concat(introduction),
  };
}
