import { DomUtils } from 'htmlparser2';

import { parseAmount } from '@/domain/amounts/parseAmount';

import { getNodeLines, parseHtml } from './htmlText';
import { isControlText } from './pageText';
import { readLabelledDetails } from './recipeDetails';
import { toHeadingEntry, toIngredientEntry, type ListEntry, type RecipeMarkup } from './types';

const INGREDIENTS_HEADING_PATTERN =
  />\s{0,200}(?:Ingr[eé]dient(?:e?s|i)|Zutaten)[:*]?\s{0,200}(?=<)/gi;
const METHOD_HEADING_PATTERN =
  />\s{0,200}(?:Method|Instructions|Directions|Steps|Pr[eé]para[tcz]i[oó]ne?|Zubereitung):?\s{0,200}(?=<)/i;
const METHOD_END_PATTERN =
  /<(?:h[12]|footer|form|aside|nav)\b|<\/(?:article|main)>|<\w+>Ingredients:?</i;
const ARTICLE_END_PATTERN = /<(?:footer|aside|nav)\b|<\/(?:article|main)>/i;
const SECTION_START_PATTERN = /(?=<h[2-6]\b|<(?:p|b|strong)>Ingredients)/i;
const NUTRITION_HEADING_PATTERN = /nutrition|per serving/i;
const DETAIL_LINE_PATTERN =
  /^(?:(?:serves|servings?|makes|yield|(?:prep|cook|total)\w* time):? ?\d|\d+ (?:servings|people)$)/i;
const COMMENTS_HEADING_PATTERN = /^(?:\d+ )?comments?$/i;
/** Above the steps, the same heading is a link or a tab. */
const MIN_STEP_COUNT_BEFORE_COMMENTS = 3;
const CONTROL_TAGS = ['button', 'select', 'svg'];
const MAX_TITLE_LENGTH = 5000;
const MAX_SECTION_LENGTH = 100_000;
const MAX_HEADING_COUNT = 10;
const MIN_AMOUNT_COUNT = 2;
/** A menu or an article can have the same heading, but few of its lines start with an amount. */
const MIN_AMOUNT_RATIO = 0.4;

function readLines(fragment: string): string[] {
  // The wrapper keeps inline elements on one line, and no end tag in a fragment closes it.
  const nodes = parseHtml(`<fragment>${fragment}`);
  for (const control of DomUtils.findAll(({ name }) => CONTROL_TAGS.includes(name), nodes)) {
    control.children = [];
  }
  return nodes.flatMap(getNodeLines);
}

function readFirstElement(html: string, tagName: string): string {
  const start = html.search(new RegExp(`<${tagName}\\b`, 'i'));
  const fragment = start < 0 ? '' : html.slice(start, start + MAX_TITLE_LENGTH);
  const length = fragment.toLowerCase().indexOf(`</${tagName}>`);
  return length < 0 ? '' : readLines(fragment.slice(0, length)).join(' ');
}

function isIngredientText(line: string): boolean {
  return !isControlText(line) && !DETAIL_LINE_PATTERN.test(line);
}

function hasAmount(line: string): boolean {
  return parseAmount(line).amount !== null;
}

function hasMinAmountCount(lines: string[]): boolean {
  const amountCount = lines.filter(hasAmount).length;
  return amountCount >= Math.max(MIN_AMOUNT_COUNT, lines.length * MIN_AMOUNT_RATIO);
}

/** Reads the steps, without the readers' comments below them. */
function readSteps(methodHtml: string): string[] {
  const lines = readLines(methodHtml);
  const commentsIndex = lines.findIndex(line => COMMENTS_HEADING_PATTERN.test(line));
  const steps = lines.slice(0, Math.max(0, commentsIndex));
  const sentenceCount = steps.filter(line => line.endsWith('.')).length;
  return sentenceCount >= MIN_STEP_COUNT_BEFORE_COMMENTS ? steps : lines;
}

/** Reads the headed lists that follow the last method and have no method heading of their own. */
function readTrailingLists(html: string, offset: number, listedLines: Set<string>): ListEntry[] {
  const [region = ''] = html
    .slice(offset, offset + MAX_SECTION_LENGTH)
    .split(ARTICLE_END_PATTERN, 1);
  return region.split(SECTION_START_PATTERN, MAX_HEADING_COUNT).flatMap(section => {
    const [listHtml = ''] = section.split(/<\/ul>/i, 1);
    const [heading = '', ...lines] = readLines(listHtml);
    const isIngredientList = isControlText(heading)
      ? lines.some(hasAmount)
      : hasMinAmountCount(lines) && lines.some(line => parseAmount(line).amount?.unit);
    const isNewList = lines.some(line => !listedLines.has(line));
    if (!isIngredientList || !isNewList || NUTRITION_HEADING_PATTERN.test(heading)) {
      return [];
    }
    return [toHeadingEntry(heading), ...lines.map(toIngredientEntry)].filter(({ text }) =>
      isIngredientText(text)
    );
  });
}

/**
 * Reads a page without schema.org markup. A truncated list could omit an allergen, so each list
 * runs up to a method heading, and the lists of all parts of the page are joined.
 */
export function readHeadedSections(html: string): RecipeMarkup | null {
  // The key merges a second copy of the recipe for printing with the first.
  const parts = new Map<string, { ingredients: string[]; steps: string[] }>();
  let methodOffset = 0;
  let methodEndOffset = 0;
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
      parts.set(ingredients.join(), { ingredients, steps: readSteps(methodHtml) });
      methodOffset = start + methodStart;
      methodEndOffset = methodOffset + methodHtml.length;
    }
  }
  if (parts.size === 0) {
    return null;
  }
  const ingredients = [...parts.values()].flatMap(part => part.ingredients);
  return {
    ...readLabelledDetails(html.slice(0, methodEndOffset)),
    title: readFirstElement(html, 'h1') || readFirstElement(html, 'title'),
    entries: [
      ...ingredients.map(toIngredientEntry),
      ...readTrailingLists(html, methodEndOffset, new Set(ingredients)),
    ],
    steps: [...parts.values()].flatMap(part => part.steps),
    images: [],
  };
}
