import { normalizeLine } from '@/domain/amounts/normalizeLine';
import { matchFoods } from '@/domain/foods/matchFoods';
import { memoizeLast } from '@/domain/foods/memoize';

import { type ClassifiedLine, classifyLine, hasAmount } from './classifyLine';
import { detectTitle } from './detectTitle';
import { separateUnits } from './separateUnits';
import { isIngredientList, splitIngredientList } from './splitIngredientList';

interface RecipeLine {
  text: string;
  /** True for a section heading and for metadata such as "Serves 4". */
  isHeading: boolean;
}

export interface ParsedRecipe {
  title: string | null;
  /** False when the layout is ambiguous, so `title` may be the first ingredient. */
  isTitleCertain: boolean;
  lines: RecipeLine[];
  /** The method, followed by any introduction. */
  steps: string[];
}

const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INLINE_MARKER_PATTERN = /(^|\. )(ingredients|method|instructions|directions) ?: (?=\S)/gi;
const SEPARATOR_LINE_PATTERN = /^[-–—_=*~#.,;:| ]*$/;

/** Removes the artifacts that copying from a page or a document leaves in `line`. */
export function cleanLine(line: string): string {
  return separateUnits(normalizeLine(line));
}

function splitLines(text: string): string[] {
  return text
    .trim()
    .split(LINE_BREAK_PATTERN)
    .flatMap(line => cleanLine(line).replace(INLINE_MARKER_PATTERN, '$1\n$2\n').trim().split('\n'));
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

/**
 * Splits pasted text into its parts. Only blank lines, separator lines and section markers are
 * omitted.
 */
export function parseRecipeText(recipeText: string): ParsedRecipe {
  const rawLines = splitLines(recipeText);
  const allLines = rawLines.map(classifyLine).filter(hasContent);
  const titleCertainty = detectTitle(allLines, rawLines);
  const title = titleCertainty === 'none' ? null : (allLines[0]?.text ?? null);
  const body = allLines.slice(title === null ? 0 : 1);
  const isOnlyIngredientLine = body.filter(line => line.kind === 'ingredient').length === 1;
  const listStartIndex = body.findIndex(line => line.kind === 'ingredientsMarker');
  const listEndIndex = body.findIndex(line => line.kind === 'methodMarker');

  const lines: RecipeLine[] = [];
  const steps: string[] = [];
  const introduction: string[] = [];
  // The section that receives prose, or null inside the ingredient list.
  let proseSection = listStartIndex >= 0 ? introduction : null;

  for (const [index, line] of body.entries()) {
    const { kind, text } = line;
    const isBetweenMarkers = listStartIndex >= 0 && index < listEndIndex;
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
    } else if (kind === 'step' && !isBetweenMarkers) {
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

/**
 * Lets the size check of a form and the swap on the next screen use one parse of the same text.
 * Callers must not mutate the result.
 */
export const getParsedRecipe = memoizeLast(parseRecipeText);
