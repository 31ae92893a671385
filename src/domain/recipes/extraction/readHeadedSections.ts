import { parseDocument } from 'htmlparser2';

import { getNodeLines } from './htmlText';
import type { RecipeMarkup } from './types';
import { classifyLine, hasAmount } from '../classifyLine';

const INGREDIENTS_HEADING_PATTERN =
  />\s{0,200}(?:Ingr[eé]dient(?:e?s|i)|Zutaten)[:*]?\s{0,200}(?=<)/gi;
const METHOD_HEADING_PATTERN =
  />\s{0,200}(?:Method|Instructions|Directions|Steps|Pr[eé]para[tcz]i[oó]ne?|Zubereitung):?\s{0,200}(?=<)/i;
const METHOD_END_PATTERN =
  /<(?:h[12]|footer|form|aside|nav)\b|<\/(?:article|main)>|<\w+>Ingredients:?</i;
const TITLE_PATTERNS = [/<h1\b[^>]*>(.{1,5000}?)<\/h1>/is, /<title\b[^>]*>([^<]{1,500})</i];
const CONTROL_PATTERN = /<(button|select|svg)\b.{0,5000}?<\/\1>/gis;
/** The labels of the unit and scale switches of recipe cards. */
const CONTROL_TEXT_PATTERN =
  /^(?:scale|serves|metric|imperial|us(?: customary)?|cook mode\b.{0,40}|(?:[\d/.½]{1,3}x ?){1,5})$/i;
const MAX_SECTION_LENGTH = 100_000;
const MAX_HEADING_COUNT = 10;
const MIN_AMOUNT_COUNT = 2;
/** A menu or an article can have the same heading, but few of its lines start with an amount. */
const MIN_AMOUNT_RATIO = 0.4;

function readLines(fragment: string): string[] {
  // The wrapper keeps inline elements on one line, and no end tag in a fragment closes it.
  const html = `<fragment>${fragment.replace(CONTROL_PATTERN, '')}`;
  return parseDocument(html).children.flatMap(getNodeLines);
}

function readTitle(html: string): string {
  const titles = TITLE_PATTERNS.map(pattern => readLines(pattern.exec(html)?.[1] ?? '').join(' '));
  return titles.find(Boolean) ?? '';
}

function isIngredientText(line: string): boolean {
  return !CONTROL_TEXT_PATTERN.test(line) && classifyLine(line).kind !== 'metadata';
}

function hasMinAmountCount(lines: string[]): boolean {
  const amountCount = lines.filter(hasAmount).length;
  return amountCount >= Math.max(MIN_AMOUNT_COUNT, lines.length * MIN_AMOUNT_RATIO);
}

/**
 * Reads a page without schema.org markup. A truncated list could omit an allergen, so each list
 * runs up to a method heading, and the lists of all parts of the page are joined.
 */
export function readHeadedSections(html: string): RecipeMarkup | null {
  // The key merges a second copy of the recipe for printing with the first.
  const parts = new Map<string, Pick<RecipeMarkup, 'ingredients' | 'steps'>>();
  let methodOffset = 0;
  for (const heading of [...html.matchAll(INGREDIENTS_HEADING_PATTERN)].slice(
    0,
    MAX_HEADING_COUNT
  )) {
    const start = heading.index + heading[0].length;
    const region = html.slice(start, start + MAX_SECTION_LENGTH);
    const methodHeading = start > methodOffset && METHOD_HEADING_PATTERN.exec(region);
    if (!methodHeading) {
      continue;
    }
    const ingredients = readLines(region.slice(0, methodHeading.index + 1)).filter(
      isIngredientText
    );
    if (hasMinAmountCount(ingredients)) {
      const methodStart = methodHeading.index + methodHeading[0].length;
      const [methodHtml = ''] = region.slice(methodStart).split(METHOD_END_PATTERN, 1);
      parts.set(ingredients.join(), { ingredients, steps: readLines(methodHtml) });
      methodOffset = start + methodStart;
    }
  }
  if (parts.size === 0) {
    return null;
  }
  return {
    title: readTitle(html),
    ingredients: [...parts.values()].flatMap(part => part.ingredients),
    steps: [...parts.values()].flatMap(part => part.steps),
    images: [],
  };
}
