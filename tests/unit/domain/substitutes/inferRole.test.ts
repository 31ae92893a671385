import { getSuggestionNames } from '../recipes/swapFixtures';

test.each([
  ['the default', '1 egg', 'Ground flaxseed'],
  ['the line', '1 egg, for brushing', 'Whole milk'],
  ['the line before the title', 'Sponge cake\n\n1 egg, to glaze', 'Whole milk'],
  ['a section heading', 'For the custard:\n2 eggs', 'Blended silken tofu'],
  ['the title', 'Ham omelette\n6 eggs', 'Gram flour'],
  ['the method', '2 egg whites\nWhisk the whites to stiff peaks.', 'Aquafaba (chickpea water)'],
  ['a step that brushes it on', '1 egg\n90 g flour\nBrush the lid with egg.', 'Whole milk'],
  ['a step that scrambles it', '2 eggs\n1 tsp sugar\nNow scramble the eggs.', 'Gram flour'],
  ['a title that names it', 'Egg wraps\nIngredients\n2 eggs\n1 flour tortilla', 'Gram flour'],
  ['a raising agent', '2 eggs\n100 g self-raising flour', 'Aquafaba (chickpea water)'],
  ['savoury foods without a bindable food', '3 eggs\n1 onion\nsalt', 'Gram flour'],
])('takes the role of egg from %s', (_, text, expected) => {
  expect(getSuggestionNames(text, ['egg'])[0]).toBe(expected);
});

test.each([
  ['pastry', 'Jam tarts\n100 g butter', 'Dairy-free sunflower baking block'],
  ['a white sauce', '30 g butter\n30 g flour\n400 ml milk', 'Dairy-free sunflower spread'],
  ['a cake', 'Lemon cake\n100 g butter', 'Dairy-free sunflower spread'],
  ['a fried dish', '1 onion\n25 g butter', 'Olive oil'],
  [
    'a line with an additional amount for greasing',
    '150 g butter, plus extra for greasing',
    'Dairy-free sunflower spread',
  ],
])('replaces butter in %s', (_, text, expected) => {
  expect(getSuggestionNames(text, ['milk'])[0]).toBe(expected);
});

test('infers the thickener role for 2 tbsp of flour in a savoury recipe', () => {
  expect(getSuggestionNames('1 onion\n2 tbsp flour', ['gluten'])[0]).toBe('Cornflour');
});
