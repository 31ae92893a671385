import { jsonrepair } from 'jsonrepair';

import { getHtmlLines, stripMarkup } from './htmlText';
import type { ImageCandidate, RecipeMarkup } from './types';

type JsonObject = Record<string, unknown>;

const SCRIPT_START_PATTERN = /<script\b[^<>]{0,500}?ld(?:\+|&#x2b;|&#43;)json[^<>]{0,500}>/gi;
const SCRIPT_END_PATTERN = /<\/script/gi;
/** Some Nuxt sites render a script's content as its `children` attribute. */
const SCRIPT_ATTRIBUTE_PATTERN = / children="(\{&quot;@context[^"]*)"/g;
const RECIPE_TYPE_PATTERN = /(?:^|[/:,])recipe(?:,|$)/i;
const MAX_NESTING_DEPTH = 12;

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

/** Scans for the script elements, because parsing the whole page is far slower. */
function* findScriptContents(html: string): Generator<string> {
  let offset = 0;
  while (offset < html.length) {
    SCRIPT_START_PATTERN.lastIndex = offset;
    if (!SCRIPT_START_PATTERN.test(html)) {
      return;
    }
    const contentStart = SCRIPT_START_PATTERN.lastIndex;
    SCRIPT_END_PATTERN.lastIndex = contentStart;
    const scriptEnd = SCRIPT_END_PATTERN.exec(html);
    // An unclosed script is a truncated page, whose ingredient list may be incomplete.
    if (!scriptEnd) {
      return;
    }
    offset = scriptEnd.index;
    yield html.slice(contentStart, offset);
  }
}

function* findJsonLdScripts(html: string): Generator<string> {
  yield* findScriptContents(html);
  for (const [, escapedJson = ''] of html.matchAll(SCRIPT_ATTRIBUTE_PATTERN)) {
    yield stripMarkup(escapedJson);
  }
}

/** Returns null when `script` cannot be repaired. */
function parseMalformedJson(script: string): unknown {
  // The slice drops CDATA markers and trailing code, and the brackets join consecutive objects.
  const objects = script.slice(script.indexOf('{'), script.lastIndexOf('}') + 1);
  try {
    return JSON.parse(jsonrepair(`[${objects}]`));
  } catch {
    return null;
  }
}

function parseScript(script: string): unknown {
  try {
    return JSON.parse(script);
  } catch {
    return parseMalformedJson(script);
  }
}

/** Searches depth first, which covers `@graph`, `mainEntity` and top-level arrays. */
function findObject(
  value: unknown,
  isMatch: (object: JsonObject) => boolean,
  depth = 0
): JsonObject | undefined {
  if (!isJsonObject(value) || depth > MAX_NESTING_DEPTH) {
    return undefined;
  }
  if (isMatch(value)) {
    return value;
  }
  for (const child of Object.values(value)) {
    const match = findObject(child, isMatch, depth + 1);
    if (match) {
      return match;
    }
  }
  return undefined;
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
  return [...(line ? [line] : []), ...readLines(value.ingredients, depth + 1)];
}

function readImages(value: unknown, root: unknown): ImageCandidate[] {
  return [value].flat(2).flatMap((image: unknown): ImageCandidate[] => {
    if (!isJsonObject(image)) {
      return typeof image === 'string' ? [{ url: image }] : [];
    }
    const hasUrl = (object: JsonObject): boolean => 'url' in object || 'contentUrl' in object;
    const definition = hasUrl(image)
      ? image
      : findObject(
          root,
          object => '@id' in object && object['@id'] === image['@id'] && hasUrl(object)
        );
    const [url] = [definition?.contentUrl ?? definition?.url].flat();
    return typeof url === 'string' ? [{ url, width: Number(definition?.width) || undefined }] : [];
  });
}

function getIngredientsValue(object: JsonObject): unknown {
  return object.recipeIngredient ?? object.recipeIngredients ?? object.ingredients;
}

function isRecipeWithIngredients(object: JsonObject): boolean {
  const ingredients = getIngredientsValue(object);
  return (
    ingredients !== undefined &&
    [ingredients].flat().some(Boolean) &&
    RECIPE_TYPE_PATTERN.test(readLines(object['@type']).join())
  );
}

/** Returns the first JSON-LD recipe in `html` that has ingredients. */
export function readJsonLd(html: string): RecipeMarkup | null {
  for (const script of findJsonLdScripts(html)) {
    const root = script.includes('ngredient') ? parseScript(script) : null;
    const recipe = findObject(root, isRecipeWithIngredients);
    const ingredients = recipe ? readLines(getIngredientsValue(recipe)) : [];
    if (recipe && ingredients.length > 0) {
      return {
        title: readLines(recipe.name ?? recipe.headline).join(' '),
        ingredients,
        steps: readLines(recipe.recipeInstructions),
        images: readImages(recipe.image ?? recipe.thumbnailUrl, root),
      };
    }
  }
  return null;
}
