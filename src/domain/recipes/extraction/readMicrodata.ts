import { DomUtils, parseDocument } from 'htmlparser2';

import { getHtmlLines, getNodeLines, type HtmlElement, type HtmlNode } from './htmlText';
import type { RecipeMarkup } from './types';

const RECIPE_SCOPE_PATTERN = /itemtype ?= ?["']?https?:\/\/[\w.-]{1,40}\/Recipe\b/i;
const INGREDIENT_PROPERTY_PATTERN = /\b(?:recipeIngredient|ingredient)s?\b/i;
const MAX_PROPERTY_LENGTH = 100_000;
/** Parsing more than this blocks the interface for several seconds. */
const MAX_REGION_LENGTH = 1_000_000;

function findProperties(nodes: HtmlNode[], namePattern: RegExp): HtmlElement[] {
  return DomUtils.findAll(({ attribs }) => namePattern.test(attribs.itemprop ?? ''), nodes);
}

/** Returns false for a property of a nested item, such as the `name` of the author. */
function isRecipeProperty({ parent }: HtmlElement): boolean {
  if (!parent || !('attribs' in parent)) {
    return true;
  }
  const { itemtype } = parent.attribs;
  return itemtype === undefined ? isRecipeProperty(parent) : /\/Recipe\b/i.test(itemtype);
}

function readLines(element: HtmlElement): string[] {
  const { content } = element.attribs;
  return content ? getHtmlLines(content) : getNodeLines(element);
}

/** One element can hold a whole list. Otherwise its blocks are the columns of one ingredient. */
function readIngredients(element: HtmlElement, isOnlyElement: boolean): string[] {
  const lines = readLines(element);
  const isList =
    isOnlyElement || DomUtils.existsOne(({ name }) => /^(?:li|br)$/.test(name), element.children);
  return isList || lines.length === 0 ? lines : [lines.join(' ')];
}

/** Some pages hold a second copy of the recipe for printing. */
function removeDuplicatedHalf(lines: string[]): string[] {
  const firstHalf = lines.slice(0, lines.length / 2);
  return firstHalf.join('\n') === lines.slice(firstHalf.length).join('\n') ? firstHalf : lines;
}

/** Returns the part of `html` that holds a recipe's properties, or null if none or too much does. */
function findRecipeRegion(html: string): string | null {
  const scopeIndex = html.search(RECIPE_SCOPE_PATTERN);
  if (scopeIndex < 0) {
    return null;
  }
  // An unmatched end tag often closes the scope early, so the region ends at the page's last
  // property.
  const end = html.toLowerCase().lastIndexOf('itemprop') + MAX_PROPERTY_LENGTH;
  const region = html.slice(html.lastIndexOf('<', scopeIndex), end);
  return region.length > MAX_REGION_LENGTH ? null : region;
}

export function readMicrodata(html: string): RecipeMarkup | null {
  const { children } = parseDocument(findRecipeRegion(html) ?? '');
  const ingredientElements = findProperties(children, INGREDIENT_PROPERTY_PATTERN);
  const ingredients = ingredientElements
    .filter(element => findProperties(element.children, INGREDIENT_PROPERTY_PATTERN).length === 0)
    .flatMap(element => readIngredients(element, ingredientElements.length === 1));
  if (ingredients.length === 0) {
    return null;
  }

  const nameElement = findProperties(children, /\bname\b/).find(isRecipeProperty);
  return {
    title: nameElement ? readLines(nameElement).join(' ') : '',
    ingredients: removeDuplicatedHalf(ingredients),
    steps: removeDuplicatedHalf(
      findProperties(children, /\b(?:recipeI|i)nstructions\b/).flatMap(readLines)
    ),
    images: findProperties(children, /\b(?:image|photo)\b/)
      .filter(isRecipeProperty)
      .map(({ attribs }) => ({
        url: attribs.content ?? attribs['data-src'] ?? attribs.src ?? attribs.href ?? '',
      })),
  };
}
