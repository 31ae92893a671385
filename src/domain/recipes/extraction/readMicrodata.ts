import { DomUtils } from 'htmlparser2';

import { getHtmlLines, getNodeLines, parseHtml, type HtmlElement, type HtmlNode } from './htmlText';
import { readLabelledDetails, readTotalMinutes } from './recipeDetails';
import { toIngredientEntry, type RecipeMarkup } from './types';

const RECIPE_SCOPE_PATTERN = /itemtype ?= ?["']?https?:\/\/[\w.-]{1,40}\/Recipe\b/i;
const INGREDIENT_PROPERTY_PATTERN = /\b(?:recipeIngredient|ingredient)s?\b/i;
const MAX_PROPERTY_LENGTH = 100_000;
/** Parsing more than this blocks the interface for several seconds. */
const MAX_REGION_LENGTH = 1_000_000;

function filterProperties(properties: HtmlElement[], namePattern: RegExp): HtmlElement[] {
  return properties.filter(({ attribs }) => namePattern.test(attribs.itemprop ?? ''));
}

/** Maps each of `elements` that is nested in another to the nearest such ancestor. */
function mapEnclosingElements(elements: HtmlElement[]): Map<HtmlElement, HtmlElement> {
  const candidates = new Set<HtmlNode>(elements);
  const enclosingElements = new Map<HtmlElement, HtmlElement>();
  for (const element of elements) {
    let ancestor = element.parent;
    while (ancestor && !candidates.has(ancestor)) {
      ancestor = ancestor.parent;
    }
    if (ancestor) {
      enclosingElements.set(element, ancestor as HtmlElement);
    }
  }
  return enclosingElements;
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
  const content = element.attribs.content ?? element.attribs.datetime;
  return content ? getHtmlLines(content) : getNodeLines(element);
}

/** One element can hold a whole list. Otherwise its blocks are the columns of one ingredient. */
function readIngredients(element: HtmlElement, isOnlyElement: boolean): string[] {
  const lines = readLines(element);
  const isList =
    isOnlyElement || DomUtils.existsOne(({ name }) => /^(?:li|br)$/.test(name), element.children);
  return isList || lines.length === 0 ? lines : [lines.join(' ')];
}

/**
 * An ingredient inside another with the same tag follows a missing end tag, so both are read. Any
 * other enclosing element is the container of the list.
 */
function readIngredientList(elements: HtmlElement[]): string[] {
  const containers = new Set<HtmlElement>();
  for (const [element, enclosingElement] of mapEnclosingElements(elements)) {
    if (element.name === enclosingElement.name && element.next === null) {
      DomUtils.removeElement(element);
    } else {
      containers.add(enclosingElement);
    }
  }
  return elements
    .filter(element => !containers.has(element))
    .flatMap(element => readIngredients(element, elements.length === 1));
}

function readSteps(elements: HtmlElement[]): string[] {
  const enclosingElements = mapEnclosingElements(elements);
  return elements.filter(element => !enclosingElements.has(element)).flatMap(readLines);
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
  const region = findRecipeRegion(html) ?? '';
  const properties = DomUtils.findAll(({ attribs }) => 'itemprop' in attribs, parseHtml(region));
  const ingredients = readIngredientList(filterProperties(properties, INGREDIENT_PROPERTY_PATTERN));
  if (ingredients.length === 0) {
    return null;
  }

  function readProperty(name: string): string {
    const element = filterProperties(properties, new RegExp(`\\b${name}\\b`)).find(
      isRecipeProperty
    );
    return element ? readLines(element).join(' ') : '';
  }

  const labelledDetails = readLabelledDetails(region);
  return {
    title: readProperty('name'),
    entries: removeDuplicatedHalf(ingredients).map(toIngredientEntry),
    steps: removeDuplicatedHalf(
      readSteps(filterProperties(properties, /\b(?:recipeI|i)nstructions\b/))
    ),
    yieldTexts: [readProperty('recipeYield'), readProperty('yield'), ...labelledDetails.yieldTexts],
    totalMinutes: readTotalMinutes(readProperty) ?? labelledDetails.totalMinutes,
    images: filterProperties(properties, /\b(?:image|photo)\b/)
      .filter(isRecipeProperty)
      .map(({ attribs }) => ({
        url: attribs.content ?? attribs['data-src'] ?? attribs.src ?? attribs.href ?? '',
      })),
  };
}
