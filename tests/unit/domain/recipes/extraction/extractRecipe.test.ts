import * as fc from 'fast-check';

import { buildScript, extractWithProperties, readPage, RECIPE } from './pageFixtures';

const RECIPE_JSON = JSON.stringify(RECIPE);
const EXPECTED = { title: 'Omelette', ingredients: ['3 eggs', '10 g butter'] };

describe('JSON-LD', () => {
  test.each([
    ['a top-level array', buildScript([{ '@type': 'WebSite' }, RECIPE])],
    ['a graph', buildScript({ '@graph': [{ '@type': 'Person', name: 'Jo' }, RECIPE] })],
    ['a main entity', buildScript({ '@type': 'WebPage', mainEntity: RECIPE })],
    ['a type array', buildScript({ ...RECIPE, '@type': ['Article', 'Recipe'] })],
    ['a type URL', buildScript({ ...RECIPE, '@type': 'https://schema.org/Recipe' })],
    [
      'an empty recipe first',
      buildScript({ ...RECIPE, recipeIngredient: [null] }) + buildScript(RECIPE),
    ],
    ['an unquoted attribute', buildScript(RECIPE, 'id=a type=application/ld+json')],
    ['an escaped attribute', buildScript(RECIPE, 'type="application/ld&#x2B;json"')],
    [
      'a children attribute',
      buildScript(
        '',
        `children="${JSON.stringify({ '@context': '', ...RECIPE }).replaceAll('"', '&quot;')}"`
      ),
    ],
    ['a trailing comma', buildScript(RECIPE_JSON.replace(']', ',]'))],
    ['a raw line break', buildScript(RECIPE_JSON.replace('Omelette', 'Omelette\n'))],
    ['a CDATA wrapper', buildScript(`//<![CDATA[\n${RECIPE_JSON};\n//]]>`)],
  ])('reads a page with %s', (_, html) => {
    expect(readPage(html)).toMatchObject(EXPECTED);
  });

  test.each([
    ['nested lists', [['3 eggs'], ['10 g butter']]],
    ['one string with line breaks', '3 eggs<br>10 g butter'],
    ['one string with commas', '3 eggs, 10 g butter'],
    ['one string without separators', '3 eggs10 g butter'],
    ['markup and entities', ['3&nbsp;<b>eggs</b>', '10&amp;#32;g butter']],
    [
      'property values',
      [
        { value: 3, name: 'eggs' },
        { value: 10, unitText: 'g', name: 'butter' },
      ],
    ],
    ['an item list', { itemListElement: ['3 eggs', { item: '10 g butter' }] }],
  ])('reads ingredients that are %s', (_, recipeIngredient) => {
    expect(extractWithProperties({ recipeIngredient })).toMatchObject(EXPECTED);
  });

  test('keeps non-tag text in angle brackets', () => {
    const recipeIngredient = ['3 eggs', 'oil <peanut or sesame>', 'stock &lt;fish&gt;'];

    expect(extractWithProperties({ recipeIngredient })?.ingredients).toEqual([
      '3 eggs',
      'oil <peanut or sesame>',
      'stock <fish>',
    ]);
  });

  test.each([
    ['one string', '<p>Beat.</p><p>Fry.</p>'],
    ['steps', [{ name: 'One', text: 'Beat.' }, { name: 'Fry.' }]],
    ['sections', [{ name: 'Eggs', itemListElement: [{ text: 'Beat.' }, { text: 'Fry.' }] }]],
  ])('reads a method that is %s', (_, recipeInstructions) => {
    expect(extractWithProperties({ recipeInstructions })?.steps).toEqual(['Beat.', 'Fry.']);
  });

  test('accepts any JSON value in any property', async () => {
    const value = fc.jsonValue();
    const properties = fc.record({ name: value, image: value, recipeInstructions: value });

    await fc.assert(
      fc.property(properties, values => {
        expect(extractWithProperties(values)?.ingredients).toEqual(EXPECTED.ingredients);
      }),
      { seed: 1 }
    );
  });
});

describe('microdata', () => {
  const html = `<div itemscope itemtype="https://schema.org/Recipe">
    <p itemscope itemtype="https://schema.org/Person"><span itemprop="name">Jo</span></p>
    <h1 itemprop="name">Omelette</h1><img itemprop="image" src="/a.jpg">
    <li itemprop="recipeIngredient">3
      <a>eggs</a></li>
    <li itemprop="ingredients"><div>10 g</div><div>butter</div></li>
    <ol itemprop="recipeInstructions"><li>Beat.</li><li>Fry.</li></ol></div>`;

  test('is read when a page has no JSON-LD recipe', () => {
    expect(readPage(html)).toMatchObject({
      ...EXPECTED,
      steps: ['Beat.', 'Fry.'],
      imageUrl: 'https://example.test/a.jpg',
    });
  });

  test('is read from a content attribute that holds markup', () => {
    const metaHtml = `<div itemtype="http://schema.org/Recipe">
      <meta itemprop="ingredients" content="<p>3 eggs<br>10 g butter</p>"></div>`;

    expect(readPage(metaHtml)?.ingredients).toEqual(EXPECTED.ingredients);
  });

  test('is read once when a page repeats the recipe', () => {
    expect(readPage(html + html)).toMatchObject(EXPECTED);
  });
});

describe('photo', () => {
  test.each([
    ['the original after a thumbnail', ['/a-225x225.jpg', '/a.jpg?w=300', '/a.jpg']],
    [
      'the widest image object',
      [
        { url: '/b.jpg', width: 500 },
        { url: '/a.jpg', width: '900' },
      ],
    ],
    ['an http URL as https', 'http://example.test/a.jpg'],
    ['a web URL only', ['file:///b.jpg', '//example.test/a.jpg']],
  ])('selects %s', (_, image) => {
    expect(extractWithProperties({ image })?.imageUrl).toBe('https://example.test/a.jpg');
  });

  test('resolves a reference to another node', () => {
    const html = buildScript([
      { ...RECIPE, image: { '@id': '#a' } },
      { '@id': '#a', url: '/a.jpg' },
    ]);

    expect(readPage(html)?.imageUrl).toBe('https://example.test/a.jpg');
  });

  test('prefers the Open Graph image to a thumbnail', () => {
    const metaTag = '<meta content="/a.jpg?x=1&amp;y=2" property="og:image">';

    expect(extractWithProperties({ image: '/a-150x150.jpg' }, metaTag)?.imageUrl).toBe(
      'https://example.test/a.jpg?x=1&y=2'
    );
  });
});

describe('a page with only headings', () => {
  const LIST_HTML = `<h2>Ingredients</h2><button>Print</button><p>1x 2x</p>
    <ul><li><b>3</b> eggs</li><li>10 g butter</li></ul>`;
  const PAGE_HTML = `<h1>Omelette</h1>${LIST_HTML}<h2>Method</h2><p>Fry.</p>`;

  test('returns the title, the list and the method', () => {
    expect(readPage(`${PAGE_HTML}<h2>Comments</h2>`)).toMatchObject({
      ...EXPECTED,
      steps: ['Fry.'],
    });
  });

  test('joins the lists of two parts', () => {
    const sauceHtml = '<h2>Ingredients</h2><p>1 tsp tahini<br>1 lemon</p><h2>Method</h2>';

    expect(readPage(PAGE_HTML + sauceHtml)?.ingredients).toEqual([
      ...EXPECTED.ingredients,
      '1 tsp tahini',
      '1 lemon',
    ]);
  });

  test('returns null when no method heading ends the list', () => {
    expect(readPage(LIST_HTML)).toBeNull();
  });
});

test.each([
  ['no markup', '<h1>Ingredients</h1>'],
  ['a menu', '<li>Ingredients</li><li>Eggs</li><li>Fish</li><li>Method</li>'],
  ['a product', buildScript({ '@type': 'Product', ingredients: ['milk'] })],
  ['a truncated script', buildScript(RECIPE).split('"10 g')[0]!],
])('returns null for a page with %s', (_, html) => {
  expect(readPage(html)).toBeNull();
});
