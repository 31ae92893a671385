import { adaptRecipe } from '@/domain/recipes/adaptation/adaptRecipe';
import { OMIT_CHOICE } from '@/domain/recipes/adaptation/swapChoices';
import { joinSegments } from '@/domain/recipes/adaptation/textEdits';

import { adaptText, checkText } from '../swapFixtures';

const MILK_AND_EGG = ['milk', 'egg'];

function adaptMethod(list, method, settings = {}) {
  return adaptText(`Ingredients\n${list}\nMethod\n${method}`, MILK_AND_EGG, settings).steps.join(
    '\n'
  );
}

describe('amounts', () => {
  test.each([
    [
      'writes the amount at the first mention only',
      'Warm the milk. Pour in the milk.',
      'Warm 200 ml oat drink. Pour in the oat drink.',
    ],
    [
      'writes no amount for a share',
      'Add half the milk, then the rest of the milk.',
      'Add half the oat drink, then the rest of the oat drink.',
    ],
    [
      'writes no amount when a later step takes a share',
      'Add milk. Brush with the remaining milk.',
      'Add oat drink. Brush with the remaining oat drink.',
    ],
    [
      'writes no amount before another noun',
      'Stir the milk mixture.',
      'Stir the oat drink mixture.',
    ],
    [
      'writes no amount in the label of a step',
      'Warm milk: Pour the milk into a pan.',
      'Warm oat drink: Pour 200 ml oat drink into a pan.',
    ],
    [
      'keeps the amount that a step gives',
      'Add 2 tablespoons of the milk.',
      'Add 2 tbsp oat drink.',
    ],
  ])('%s', (_, method, expected) => {
    expect(adaptMethod('200 ml milk', method)).toBe(expected);
  });

  test('converts the amount that a step gives', () => {
    expect(adaptMethod('3 eggs', 'Add 1 egg.')).toBe('Add 1 tbsp ground flaxseed + 3 tbsp water.');
  });

  test('scales the amount of a listed food, but not a time or a portion', () => {
    const method = 'Add 50 g of the sugar and cook for 5 minutes. Put 1 tsp sugar on each.';

    expect(adaptMethod('100 g sugar', method, { scale: 2 })).toBe(method.replace('50 g', '100 g'));
  });
});

describe('references', () => {
  test.each([
    [
      'a dish that only describes a part',
      '1 naan\n9 g flour\n50 g Cheddar or pizza blend cheese',
      'Bake the pizza.',
      'Bake the pizza.',
    ],
    [
      'an output that a purpose names',
      '9 g flour\n90 ml milk for the batter',
      'Rest the batter.',
      'Rest the batter.',
    ],
    ['a group', '50 g Cheddar', 'Top with cheese.', 'Top with 50 g coconut-based cheese.'],
    ['the yolk of a whole egg', '2 fried eggs', 'Salt the yolks.', 'Salt the sliced firm tofu.'],
    ['a loosely named food', '90 g rice noodles', 'Now add noodles.', 'Now add rice noodles.'],
    [
      'a shortened name',
      '100 ml evaporated milk',
      'Stir in the milk.',
      'Stir in 100 ml tinned coconut milk.',
    ],
    [
      'a listed free-from food',
      '50 g dairy-free butter',
      'Melt the butter.',
      'Melt the dairy-free butter.',
    ],
    [
      'two alternatives',
      '1 tbsp butter or margarine',
      'Add the butter or margarine.',
      'Add 1 tbsp olive oil.',
    ],
    [
      'a component that the recipe makes',
      '2 eggs\n300 ml milk',
      'Chill the custard.',
      'Chill the home-made custard.',
    ],
    [
      'the section that the step names',
      'Dough:\n100 ml milk\nGlaze:\n20 ml milk',
      'For the glaze, boil the milk.',
      'For the glaze, boil 20 ml oat drink.',
    ],
    [
      'two parts with different substitutes',
      'Sauce:\n20 g butter\nIcing:\n100 g butter',
      'Add the butter.',
      'Add the olive oil or dairy-free sunflower spread (as listed).',
    ],
    [
      'the food, and not a remark',
      '100 ml cream (30% milk fat)\n50 ml milk',
      'Add the milk.',
      'Add 50 ml oat drink.',
    ],
  ])('resolves %s', (_, list, method, expected) => {
    expect(adaptMethod(list, method)).toBe(expected);
  });

  test.each([
    ['a listed food without a substitute', '1 tbsp whey\nStir in the whey.', 'whey'],
    ['a yolk that is added to the listed eggs', '2 eggs\nStir, then coat with yolk.', 'yolk'],
  ])('marks %s with a warning', (_, text, expected) => {
    const [step] = adaptRecipe(checkText(text, MILK_AND_EGG)).steps;

    expect(step.segments).toContainEqual({ text: expected, mark: 'warning' });
    expect(step.warnings).not.toEqual([]);
  });

  test('marks a listed name whose first word is the allergen', () => {
    const [step] = adaptRecipe(
      checkText('2 slices walnut bread\nAdd the walnut bread.', ['treeNuts'])
    ).steps;

    expect(step.segments).toContainEqual({ text: 'walnut bread', mark: 'warning' });
  });

  test('swaps a food between a coating verb and a dish', () => {
    const text = '20 g butter\n2 slices bread\nButter the bread and lay it on a tray.';

    expect(adaptText(text, ['milk', 'gluten']).steps[0]).toMatch(/gluten-free/);
  });

  test('rewords flour as a verb', () => {
    expect(adaptText('300 g flour\nFlour the worktop.', ['gluten']).steps[0]).toMatch(
      /^Dust the worktop with gluten-free/
    );
  });

  test('says that an omitted food is left out', () => {
    const check = checkText('50 g walnuts\nFold in the walnuts.', ['treeNuts']);

    const [step] = adaptRecipe(check, { choices: { '1:50 g walnuts': OMIT_CHOICE } }).steps;

    expect(joinSegments(step.segments)).toBe('Fold in the walnuts (leave out).');
  });
});

describe('a possible match', () => {
  function adaptFirstStep(text, choices = {}) {
    return adaptRecipe(checkText(text, ['milk']), { choices }).steps[0];
  }

  test.each([
    ['its own name', '50 g dark chocolate\nMelt the chocolate.', 'chocolate'],
    ['another name', '50 g margarine\nMelt the butter.', 'margarine'],
    ['a verb', '50 g margarine\nButter the tin.', 'margarine'],
  ])('is marked where a step refers to it by %s', (_, text, expected) => {
    expect(adaptFirstStep(text).segments).toContainEqual({ text: expected, mark: 'possible' });
  });

  test('does not repeat its warning in a step', () => {
    expect(adaptFirstStep('50 g dark chocolate\nMelt the chocolate.').warnings).toEqual([]);
  });

  test('is not marked once it is omitted', () => {
    const { segments } = adaptFirstStep('50 g dark chocolate\nMelt the chocolate.', {
      '1:50 g dark chocolate': OMIT_CHOICE,
    });

    expect(segments.map(segment => segment.mark)).toEqual([null, 'changed', null]);
  });
});

describe('wording', () => {
  test.each([
    ['1 tbsp unsalted butter', 'Melt the unsalted butter.', 'Heat 1 tbsp olive oil.'],
    ['1 tbsp butter', 'Butter a deep dish.', 'Grease a deep dish with olive oil.'],
    ['1 tbsp butter', 'Butter and line a tin.', 'Using olive oil, grease and line a tin.'],
    [
      '1 tbsp butter',
      'Lightly grease and line a tin.',
      'Using olive oil, lightly grease and line a tin.',
    ],
    ['1 tbsp butter', 'Tip into a buttered dish.', 'Tip into a greased dish (use olive oil).'],
    ['1 tbsp butter', 'Butter a tin with butter.', 'Grease a tin with 1 tbsp olive oil.'],
    ['1 tbsp butter', 'Butter the toast.', 'Spread the toast with olive oil.'],
    ['3 tbsp butter', 'Add 2 Tbsp. butter and a leek.', 'Add 2 tbsp olive oil and a leek.'],
    ['1 tbsp butter', 'Grease a dish or pan.', 'Grease a dish or pan with olive oil.'],
    [
      '4 buttermilk biscuits\n4 drop biscuits',
      'Split the biscuits.',
      'Split the listed milk-free, egg-free biscuits.',
    ],
    ['1 leek', 'Grease the tin.', 'Grease the tin (no butter).'],
    [
      '1 leek',
      'Pour off the fat and grease, then stir.',
      'Pour off the fat and grease, then stir.',
    ],
    ['1 egg, to glaze', 'Egg-wash the tops.', 'Brush the tops with unsweetened soya drink.'],
    ['3 eggs', 'Add a beaten egg.', 'Add 1 tbsp ground flaxseed + 3 tbsp water.'],
    ['Milk', 'Stir. Milk is added last.', 'Stir. Oat drink is added last.'],
    [
      '1 tbsp butter',
      'Whisk in butter a little at a time.',
      'Whisk in 1 tbsp olive oil a little at a time.',
    ],
    ['1 tbsp butter', 'Grease the tin.', 'Grease the tin with olive oil.'],
    ['1 tbsp butter', 'Grease the tin with lard.', 'Grease the tin with lard.'],
    ['50 g Cheddar', 'Add the grated Cheddar cheese.', 'Add 50 g grated coconut-based cheese.'],
    [
      '2 eggs\n1 tsp baking powder',
      'Crack in the eggs, one by one.',
      'Measure in 6 tbsp aquafaba, a little at a time.',
    ],
  ])('with %j, %j becomes %j', (list, method, expected) => {
    expect(adaptMethod(list, method)).toBe(expected);
  });
});

test.each([
  ['omitted', '50 g butter', { choices: { '1:50 g butter': OMIT_CHOICE } }, ' (no butter)'],
  ['only a possible match', '50 g margarine', {}, ' (no butter)'],
  ['kept', '50 g butter', { ladderKey: 'milk' }, ''],
])('specifies the greasing when the listed fat is %s', (_, line, inputs, expectedSuffix) => {
  const [step] = adaptRecipe(checkText(`${line}\nGrease the tin.`, ['milk']), inputs).steps;

  expect(joinSegments(step.segments)).toBe(`Grease the tin${expectedSuffix}.`);
});

test('numbers the steps, but not their headings or the notes', () => {
  const text = '1 leek\nMethod\nFor the soup:\nChop it.\nBoil it.\nNotes\nFreezes well.';

  expect(adaptRecipe(checkText(text, [])).steps.map(step => step.number)).toEqual([
    null,
    1,
    2,
    null,
  ]);
});

test.each([
  ['a variety of hops', '20 g Magnum hops', 'Add the Magnum and boil for an hour.'],
  ['a method of leavening', '500 g flour', 'Wait four hours for the sourdough version.'],
])('%s has no warning', (_, ingredient, step) => {
  const { steps } = checkText(`Ingredients\n${ingredient}\nMethod\n${step}`, ['milk', 'egg']);

  expect(steps.map(({ warnings }) => warnings)).toEqual([[]]);
});
