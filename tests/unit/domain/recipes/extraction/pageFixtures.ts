import { extractRecipe } from '@/domain/recipes/extraction/extractRecipe';

import { buildRecipePage } from '../../../../../dev/fixtures/recipePages';

export const PAGE_URL = 'https://example.test/recipes/omelette';
export const RECIPE = {
  '@type': 'Recipe',
  name: 'Omelette',
  recipeIngredient: ['3 eggs', '10 g butter'],
};
export const MICRODATA_SCOPE = '<div itemscope itemtype="https://schema.org/Recipe">';
export const HEADED_PAGE =
  '<h2>Ingredients</h2><ul><li>3 eggs<li>10 g butter</ul><h2>Method</h2><p>Fry.</p>';

export const MALFORMED_PAGE_BUILDERS = {
  'unescaped quotes': (count: number) =>
    buildScript(JSON.stringify(RECIPE).replace('3 eggs', '9" tin, '.repeat(count))),
  'unresolved image references': (count: number) =>
    buildScript({ ...RECIPE, image: Array(count).fill({ '@id': 'a' }) }),
  'unclosed h1 tags': (count: number) => `${HEADED_PAGE}<footer>${'<h1 '.repeat(count)}>`,
  'unclosed properties': (count: number) =>
    `${MICRODATA_SCOPE}${'<span itemprop=ingredients>egg'.repeat(count / 2)}</div>`,
  'nested tags': (count: number) => `${HEADED_PAGE}${'<b>'.repeat(count)}`,
};

export function buildScript(content: string | object, attributes = 'type="application/ld+json"') {
  return `<script ${attributes}>${typeof content === 'string' ? content : JSON.stringify(content)}</script>`;
}

/** Returns null after any failure. A heading in `ingredients` has the prefix "# ". */
export function readPage(html: string) {
  const extraction = extractRecipe(html, PAGE_URL);
  if (extraction.status !== 'extracted') {
    return null;
  }
  const { recipe } = extraction;
  const ingredients = recipe.entries.map(({ text, isHeading }) => (isHeading ? `# ${text}` : text));
  return { ...recipe, ingredients };
}

export function extractWithProperties(properties: object, otherHtml = '') {
  return readPage(buildRecipePage({ ...RECIPE, ...properties }) + otherHtml);
}
