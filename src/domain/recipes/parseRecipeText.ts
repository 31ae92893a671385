import { matchFoods } from '@/domain/foods/matchFoods';

import { type ClassifiedLine, classifyLine, hasAmount } from './classifyLine';
import { normalizeLine } from './normalizeLine';
import { parseAmount } from './parseAmount';
import { isIngredientList, splitIngredientList } from './splitIngredientList';

export const MAX_RECIPE_LENGTH = 100_000;

export interface RecipeLine {
  text: string;
  /** True for a section heading and for metadata such as "Serves 4". */
  isHeading: boolean;
}

export interface ParsedRecipe {
  title: string | null;
  lines: RecipeLine[];
  /** The method, followed by any introduction. */
  steps: string[];
}

const MAX_TITLE_LENGTH = 80;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const INLINE_MARKER_PATTERN = /(^|\. )(ingredients|method|instructions|directions) ?: (?=\S)/gi;
const SEPARATOR_LINE_PATTERN = /^[-–—_=*~#.,;:| ]*$/;
const DISH_PATTERN =
  /\b(?:bake|bar|biscuit|bite|bolognese|bread|brownie|bun|burger|\w*cake|carbonara|casserole|cookie|cr[eê]pe|crumble|curry|dip|flapjack|fritter|frittata|gratin|lasagn[ae]|loaf|meatball|meringue|mousse|muffin|omelett?e?|pavlova|pie|pizza|pudding|quiche|recipe|risotto|salad|sandwich|scone|shortbread|smoothie|soup|sponge|stew|stir[ -]fry|taco|tart|toast|traybake|waffle)s?\b|^scrambled /i;

function splitLines(text: string): string[] {
  return text
    .trim()
    .split(LINE_BREAK_PATTERN)
    .flatMap(line =>
      normalizeLine(line).replace(INLINE_MARKER_PATTERN, '$1\n$2\n').trim().split('\n')
    );
}

function hasContent({ text }: ClassifiedLine): boolean {
  return !SEPARATOR_LINE_PATTERN.test(text);
}

/** A first line that names a food is an ingredient unless the layout or a dish word says otherwise. */
function hasTitle(lines: ClassifiedLine[], rawLines: string[]): boolean {
  const [first, ...others] = lines;
  if (!first || others.length === 0) return false;
  if (first.kind !== 'ingredient' && first.kind !== 'heading') return false;
  if (first.text.length > MAX_TITLE_LENGTH || first.text.endsWith(':')) return false;
  if (parseAmount(first.text).amount?.unit) return false;
  if (others.some(line => line.kind === 'ingredientsMarker')) return true;
  if (others[0]?.kind === 'metadata' || rawLines[0]?.startsWith('# ')) return true;
  if (/^(?:for|to) /i.test(first.text) || hasAmount(first.text)) return false;
  if (first.isListItem) return false;
  if (others[0]?.isListItem || others[0]?.kind === 'heading') return true;

  const isSeparateParagraph = rawLines[1] === '' && rawLines[3] !== '';
  if (!isSeparateParagraph && !others.some(line => hasAmount(line.text))) return false;
  const foodCount = matchFoods(first.text).matches.length;
  return DISH_PATTERN.test(first.text) || (isSeparateParagraph && foodCount !== 1);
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
  const title = hasTitle(allLines, rawLines) ? (allLines[0]?.text ?? null) : null;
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
      if (text.includes('(')) lines.push({ text, isHeading: true });
    } else if (kind === 'methodMarker' || kind === 'notesMarker') {
      proseSection = steps;
      if (kind === 'notesMarker') steps.push(text);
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
  return { title, lines, steps: steps.concat(introduction) };
}
