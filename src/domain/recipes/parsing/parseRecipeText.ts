import { parseAmount } from '@/domain/amounts/parseAmount';
import { matchFoods } from '@/domain/foods/matchFoods';
import { memoizeLast } from '@/domain/foods/memoize';
import type { LineClasses } from '@/schemas/recipe';

import { assignLineClasses, type BodyLineClass } from './assignLineClasses';
import { detectTitle } from './detectHeadings';
import { indexLines, mapKeyedLines } from './indexLines';
import { readRecipeDetails, type RecipeDetails } from './readRecipeDetails';
import { isIngredientList, splitIngredientList } from './splitIngredientList';
import { splitSourceLines, type SourceLine } from './splitSourceLines';
import { UNCHECKED_RECIPES_PATTERN } from '../vocabulary/layoutWords';

export interface RecipeLine extends Pick<SourceLine, 'text' | 'ingredient' | 'analysis'> {
  lineClass: Exclude<BodyLineClass, 'marker'> | 'title';
  /** The key in `LineClasses` of the line of text that this line comes from. */
  sourceKey: string;
  /** The position of that line in the text. */
  sourceIndex: number;
  /** True for a title or a heading that only its position suggests, so it may be an ingredient. */
  isInferred: boolean;
}

export interface ParsedRecipe extends RecipeDetails {
  title: RecipeLine | null;
  /** The ingredients, with their headings and the metadata. */
  lines: RecipeLine[];
  /** The method with its headings, followed by the notes. */
  steps: RecipeLine[];
  /** The further recipes on the source page, which the text leaves out. */
  uncheckedRecipeNames: string[];
}

/** Lets the size check of a form and the swap on the next screen share the costly part of a parse. */
const getSourceLines = memoizeLast(splitSourceLines);

function splitIngredients(line: RecipeLine, isOnlyIngredient: boolean): RecipeLine[] {
  const texts =
    isOnlyIngredient || isIngredientList(line.text) ? splitIngredientList(line.text) : [];
  return texts.length > 1
    ? texts.map(text => ({
        ...line,
        text,
        ingredient: parseAmount(text),
        analysis: matchFoods(text),
      }))
    : [line];
}

/**
 * Splits pasted text into its parts. Only blank lines, separator lines and section markers are
 * omitted. `lineClasses` are the parent's corrections.
 */
export function parseRecipeText(recipeText: string, lineClasses: LineClasses = {}): ParsedRecipe {
  const allLines = getSourceLines(recipeText);
  const noticeLines = new Set(allLines.filter(line => UNCHECKED_RECIPES_PATTERN.test(line.text)));
  const sourceLines = allLines.filter(line => !noticeLines.has(line));
  const titleCertainty = detectTitle(sourceLines, recipeText.trimStart().startsWith('# '));
  const bodyClasses = assignLineClasses(sourceLines.slice(titleCertainty === 'none' ? 0 : 1));
  const chosenTitleKey = Object.values(lineClasses).includes('title')
    ? [...indexLines(sourceLines).keys()].findLast(key => lineClasses[key] === 'title')
    : undefined;

  const recipeLines = mapKeyedLines(
    sourceLines,
    (line, sourceKey, sourceIndex): RecipeLine | null => {
      const assignedClass = lineClasses[sourceKey] ?? bodyClasses.get(line) ?? 'title';
      const isReplacedTitle =
        assignedClass === 'title' && (chosenTitleKey ?? sourceKey) !== sourceKey;
      const lineClass = isReplacedTitle ? 'heading' : assignedClass;
      if (lineClass === 'marker') {
        return null;
      }
      const { ingredient, analysis } = line;
      const isHeading = lineClass === 'heading' || lineClass === 'stepHeading';
      const isUncertain =
        lineClass === 'title' ? titleCertainty !== 'certain' : line.form !== 'heading';
      const text = isHeading ? line.text.replace(/ ?:$/, '') : line.text;
      const isInferred = isUncertain && !lineClasses[sourceKey];
      return { text, ingredient, analysis, lineClass, sourceKey, sourceIndex, isInferred };
    }
  )
    .filter(line => line !== null)
    .map((line, index, lines): RecipeLine => {
      const isStepHeading =
        lineClasses[line.sourceKey] === 'heading' && lines[index + 1]?.lineClass === 'step';
      return isStepHeading ? { ...line, lineClass: 'stepHeading' } : line;
    });

  const filterLines = (...classes: RecipeLine['lineClass'][]): RecipeLine[] =>
    recipeLines.filter(line => classes.includes(line.lineClass));
  const isOnlyIngredient = filterLines('ingredient').length === 1;
  return {
    title: filterLines('title')[0] ?? null,
    lines: filterLines('metadata', 'heading', 'ingredient').flatMap(line =>
      line.lineClass === 'ingredient' ? splitIngredients(line, isOnlyIngredient) : line
    ),
    steps: [...filterLines('stepHeading', 'step'), ...filterLines('note')],
    uncheckedRecipeNames: [...noticeLines].flatMap(
      line => UNCHECKED_RECIPES_PATTERN.exec(line.text)?.[1]?.split('; ') ?? []
    ),
    ...readRecipeDetails(filterLines('metadata').map(line => line.text)),
  };
}
