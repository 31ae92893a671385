import { getHtmlLines } from './htmlText';
import { parseJsonLdScripts } from './parseJsonLdScripts';
import { readTotalMinutes } from './recipeDetails';
import {
  MarkupLimitError,
  toHeadingEntry,
  toIngredientEntry,
  type ImageCandidate,
  type ListEntry,
  type RecipeMarkup,
} from './types';

type JsonObject = Record<string, unknown>;

const RECIPE_TYPE_PATTERN = /(?:^|[/:,])recipe(?:,|$)/i;
const MAX_NESTING_DEPTH = 12;
/** Each pair of recipes is searched for a reference. */
const MAX_RECIPE_COUNT = 50;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Lists depth first, which covers `@graph`, `mainEntity` and top-level arrays. */
function listObjects(value: unknown, depth = 0): JsonObject[] {
  return isJsonObject(value) && depth <= MAX_NESTING_DEPTH
    ? [value, ...Object.values(value).flatMap(child => listObjects(child, depth + 1))]
    : [];
}

/** Reads a string, a list, an ItemList, a HowToSection, a HowToStep or a PropertyValue. */
function readLines(value: unknown, depth = 0): string[] {
  if (typeof value === 'string' || typeof value === 'number') {
    return getHtmlLines(String(value));
  }
  if (!isJsonObject(value) || depth > MAX_NESTING_DEPTH) {
    return [];
  }
  if (Array.isArray(value) || '0' in value) {
    return Object.values(value).flatMap(item => readLines(item, depth + 1));
  }

  const content = value.itemListElement ?? value.item ?? value.text ?? value['@value'];
  if (content) {
    return readLines(content, depth + 1);
  }
  const parts = [
    value.value ?? value.amount ?? value.quantity,
    value.unitText ?? value.unit,
    value.name ?? value.ingredient ?? value.description,
  ];
  const line = readLines(parts, depth + 1).join(' ');
  return line ? [line] : [];
}

/** Sites name the list of a group freely, so every list in an object is read as ingredients. */
function readEntries(value: unknown, depth = 0): ListEntry[] {
  if (!isJsonObject(value) || depth > MAX_NESTING_DEPTH) {
    return readLines(value).map(toIngredientEntry);
  }
  if (Array.isArray(value) || '0' in value) {
    return Object.values(value).flatMap(item => readEntries(item, depth + 1));
  }

  const lists = Object.entries(value).filter(
    ([key, list]) => Array.isArray(list) && list.length > 0 && !key.startsWith('@')
  );
  const ownProperties = { ...value, ...Object.fromEntries(lists.map(([key]) => [key, null])) };
  const ownLines = readLines({
    name: value.title ?? value.heading ?? value.group,
    ...ownProperties,
  });
  return [
    ...ownLines.map(line =>
      lists.length > 0 && !/^\d/.test(line) ? toHeadingEntry(line) : toIngredientEntry(line)
    ),
    ...lists.flatMap(([, list]) => readEntries(list, depth + 1)),
  ];
}

function hasUrl(object: JsonObject): boolean {
  return 'url' in object || 'contentUrl' in object;
}

function readImages(value: unknown, imagesById: Map<unknown, JsonObject>): ImageCandidate[] {
  return [value].flat(2).flatMap((image: unknown): ImageCandidate[] => {
    if (!isJsonObject(image)) {
      return typeof image === 'string' ? [{ url: image }] : [];
    }
    const definition = hasUrl(image) ? image : imagesById.get(image['@id']);
    const [url] = [definition?.contentUrl ?? definition?.url].flat();
    return typeof url === 'string' ? [{ url, width: Number(definition?.width) || undefined }] : [];
  });
}

function getIngredientsValue(object: JsonObject): unknown {
  return object.recipeIngredient ?? object.recipeIngredients ?? object.ingredients;
}

function isRecipe(object: JsonObject): boolean {
  return (
    getIngredientsValue(object) !== undefined &&
    RECIPE_TYPE_PATTERN.test(readLines(object['@type']).join())
  );
}

/** Returns the JSON-LD recipes in `html` that have ingredients, or null when there are none. */
export function readJsonLd(html: string): RecipeMarkup[] | null {
  const objects = listObjects(parseJsonLdScripts(html));
  const recipeObjects = objects.filter(isRecipe);
  if (recipeObjects.length > MAX_RECIPE_COUNT) {
    throw new MarkupLimitError(`recipeCount=${recipeObjects.length} exceeds ${MAX_RECIPE_COUNT}`);
  }
  const imagesById = new Map(
    objects.filter(object => '@id' in object && hasUrl(object)).map(image => [image['@id'], image])
  );
  const recipes = recipeObjects
    .map(recipe => ({
      title: readLines(recipe.name ?? recipe.headline).join(' '),
      entries: readEntries(getIngredientsValue(recipe)),
      steps: readLines(recipe.recipeInstructions),
      images: readImages(recipe.image ?? recipe.thumbnailUrl, imagesById),
      yieldTexts: readLines(recipe.recipeYield ?? recipe.yield),
      totalMinutes: readTotalMinutes(name => readLines(recipe[name])[0] ?? ''),
    }))
    .filter(recipe => recipe.entries.length > 0);
  return recipes.length > 0 ? recipes : null;
}
