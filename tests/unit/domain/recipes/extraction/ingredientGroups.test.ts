import { extractWithProperties, HEADED_PAGE, MICRODATA_SCOPE, readPage } from './pageFixtures';

const recipeIngredient = ['3 eggs', '100 g sugar', '50 g butter', '1 lemon'];

test.each([
  ['name and ingredients', { name: 'Sauce', ingredients: ['1 tsp tahini'] }],
  ['title and items', { title: 'Sauce', items: [{ text: '1 tsp tahini' }] }],
  ['text and recipeIngredient', { text: 'Sauce', recipeIngredient: ['1 tsp tahini'] }],
  ['an item list', { '@type': ['ItemList'], name: 'Sauce', itemListElement: ['1 tsp tahini'] }],
])('reads a group object with %s', (_, group) => {
  const recipe = extractWithProperties({ recipeIngredient: ['3 eggs', group] });

  expect(recipe?.ingredients).toEqual(['3 eggs', '# Sauce', '1 tsp tahini']);
});

test('reads lists that are keyed by their group', () => {
  const recipe = extractWithProperties({
    recipeIngredient: { base: ['3 eggs'], sauce: ['1 tsp tahini'] },
  });

  expect(recipe?.ingredients).toEqual(['3 eggs', '1 tsp tahini']);
});

test.each([
  ['a heading element', '</ul><h4>Butter icing</h4><ul>'],
  ['a paragraph before a list', '</ul><p>Butter icing</p><ul>'],
  ['a bold list item', '<li><strong>Butter icing</strong></li>'],
])('takes a group heading from %s in the visible list', (_, headingHtml) => {
  const html = `<div class="ingredients"><h3>Ingredients</h3><ul><li><span>3</span> eggs</li>
    <li>100g sugar</li>${headingHtml}<li>50g butter</li><li>1 lemon</li></ul></div>`;

  expect(extractWithProperties({ recipeIngredient }, html)?.ingredients).toEqual([
    '3 eggs',
    '100 g sugar',
    '# Butter icing',
    '50 g butter',
    '1 lemon',
  ]);
});

test('takes a group heading from a list whose markup spans several chunks', () => {
  const [eggs, sugar, ...otherItems] = recipeIngredient.map(
    text => `<li data-note="${'x'.repeat(3000)}"><span>${text}</span></li>`
  );
  const html = `<ul class="ingredients">${eggs}${sugar}<h4>Icing</h4>${otherItems.join('')}</ul>`;

  expect(extractWithProperties({ recipeIngredient }, html)?.ingredients[2]).toBe('# Icing');
});

test('takes no heading from a visible list of other ingredients', () => {
  const html = '<div class="ingredients"><h4>Popular</h4><ul><li>eggs</li><li>tofu</li></ul></div>';

  expect(extractWithProperties({ recipeIngredient }, html)?.ingredients).toEqual(recipeIngredient);
});

test.each([
  ['an ingredients heading', '<h2>Ingredients</h2><ul><li>1 tsp tahini</li></ul>'],
  ['its own heading', '<h2>For the sauce</h2><ul><li>1 tsp tahini</li><li>1 lemon</li></ul>'],
])('reads a second list with %s and no method', (_, listHtml) => {
  expect(readPage(HEADED_PAGE + listHtml)?.ingredients).toContain('1 tsp tahini');
});

test('omits a nutrition list after the method', () => {
  const listHtml = '<h2>Nutrition</h2><ul><li>12 g protein</li><li>9 g fat</li></ul>';

  expect(readPage(HEADED_PAGE + listHtml)?.ingredients).toEqual(['3 eggs', '10 g butter']);
});

test('reads each microdata ingredient whose end tag is missing', () => {
  const spans = recipeIngredient.map(text => `<span itemprop="recipeIngredient">${text}`);

  expect(readPage(`${MICRODATA_SCOPE}${spans.join('')}</div>`)?.ingredients).toEqual(
    recipeIngredient
  );
});
