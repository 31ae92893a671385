import * as fc from 'fast-check';

import { swapRecipe } from '@/domain/recipes/checking/swapRecipe';
import { swapResultSchema } from '@/schemas/swapResult';

import { checkText, createAllergy, createProfile, swapText } from '../swapFixtures';

function getFlaggedTexts(text, allergies) {
  const { title, titleWarnings, lines, method } = swapText(text, allergies);
  return [{ text: title, warnings: titleWarnings }, ...lines, ...method].flatMap(line =>
    line.warnings.flatMap(({ spans }) => spans.map(({ start, end }) => line.text.slice(start, end)))
  );
}

describe('line states', () => {
  test.each([
    ['100 g butter', 'clash'],
    ['50 g dark chocolate', 'possible'],
    ['2 tbsp zorblax', 'unrecognized'],
    ['75 g caster sugar', 'noMatch'],
  ])('marks "%s" as %s for a milk allergy', (line, expected) => {
    expect(swapText(line, ['milk']).lines[0].state).toBe(expected);
  });

  test.each([
    ['1 cup spiced lentils (recipe follows)', 'separateRecipe'],
    ['1 cup spiced lentils (method below)', 'separateRecipe'],
    ['1 cup spiced lentils (my recipe)', 'separateRecipe'],
    ['1 cup spiced lentils, see page 40', 'separateRecipe'],
    ['1 cup spiced lentils (recipe follows)\nSpiced lentils:\n200 g lentils', null],
  ])('the first line of %j is unchecked for the reason %j', (text, expected) => {
    expect(checkText(text, ['milk']).lines[0].uncheckedReason).toBe(expected);
  });

  test('marks a close relative as possible', () => {
    expect(swapText('50 g pistachios', ['cashew']).lines[0].warnings).toMatchObject([
      { level: 'possible', reason: 'closeRelative' },
    ]);
  });

  test('does not match an unconfirmed allergy', () => {
    const { lines } = swapText('2 eggs', [createAllergy('egg', { confirmed: false })]);

    expect(lines[0].warnings).toEqual([]);
  });

  test('lists an unconfirmed allergy in uncheckedAllergies', () => {
    const result = swapText('2 eggs', ['milk', createAllergy('Kiwi', { confirmed: false })]);

    expect(result.uncheckedAllergies).toEqual([
      { childId: 'ada', allergen: { allergenKey: 'custom', customName: 'Kiwi' } },
    ]);
  });

  test('sets the childId of a warning to the allergic child', () => {
    const profiles = [createProfile(['egg']), createProfile(['milk'], { childId: 'theo' })];

    expect(swapRecipe('1 cup milk', profiles, []).lines[0].warnings).toMatchObject([
      { childId: 'theo' },
    ]);
  });
});

describe('text outside the ingredient list', () => {
  test.each([
    ['a step', '200 ml milk\nGrease the tin with butter.', 'butter'],
    ['a step with a misspelling', '1 leek\nServe the leeks hot, topped with mozarela.', 'mozarela'],
    ['a heading', '200 ml milk\nParmesan:\n1 leek', 'Parmesan'],
    ['a title', 'Butter\nIngredients\n1 leek', 'Butter'],
    ['a yield', 'Serves 4 with yogurt\n1 leek', 'yogurt'],
    ['a note', '1 leek\nNotes\nGood with feta', 'feta'],
    [
      'a step, when the list has a free-from version',
      '50 g dairy-free butter\nBrush with butter.',
      'butter',
    ],
  ])('flags an allergen in %s', (_, text, expected) => {
    expect(getFlaggedTexts(text, ['milk'])).toContain(expected);
  });

  test('flags an unresolved free-text allergy in a step', () => {
    expect(getFlaggedTexts('1 leek\nServe with zorblax.', ['zorblax'])).toEqual(['zorblax']);
  });

  test('does not flag a heading that refers to another section’s output', () => {
    expect(getFlaggedTexts('90 g flour\nTo seal the dough:\n1 tsp oil', ['milk'])).toEqual([]);
  });

  test('flags a pastry that is not made from the listed ingredients', () => {
    expect(getFlaggedTexts('3 apples\nRoll out the pastry.', ['gluten'])).toEqual(['pastry']);
  });

  test.each([
    ['a listed food', '50 g butter\nMelt the butter.'],
    ['the group of a listed food', '50 g Cheddar\nStir in the cheese.'],
    ['a listed free-from food', '50 g dairy-free butter\nMelt the butter.'],
    ['a food as a verb', '50 g lard\nCream the lard. Wrap in foil.'],
    [
      'cooking words that resemble foods',
      '1 leek\nSprinkle with salt and bake until it comes out crisp.',
    ],
    ['a tool', '100 g flour\nAdd batter to the pan and level it with a butter knife.'],
    ['equipment', '1 leek\nSnip it with shears into a stock pot, and set an egg timer.'],
    ['a verb after an opening phrase', '50 g lard\nIn a warm basin cream the lard and sugar.'],
    ['something that a step forms', '400 g lentils\nShape into small cakes and fry the cakes.'],
    ['equipment for a dish', '1 leek\nPack it into a pudding basin on a cookie sheet.'],
    ['a verb before its object', '1 tsp cumin\nOver a gentle flame toast the cumin.'],
    ['a verb after a step number', '50 g lard\nWarm the oven. 2.Cream the lard.'],
    ['a sauce that the list makes', '20 g flour\n90 g Cheddar\nCover the leeks with cheese sauce.'],
    ['the output of the recipe', '100 g flour\nPour the batter into a cake tin.'],
  ])('does not flag a step that names %s', (_, text) => {
    expect(swapText(text, ['milk', 'egg', 'gluten']).method[0].warnings).toEqual([]);
  });

  test.each([
    ['Cheese scones\n\n50 g Cheddar', 'milk'],
    ['Lemon cheesecake\n75 g sugar\n200 g cream cheese', 'egg'],
    ['Flourless chocolate cake\nIngredients\n3 eggs\nMethod\nCool the cake.', 'gluten'],
    ['Cupcakes\nIngredients\n100 g flour\nMethod\nSpoon jam over cooled cupcakes.', 'egg'],
    ['Baked custard\nIngredients\n2 eggs\n1 cup milk\nMethod\nStrain the custard.', 'milk'],
    ['200 g rice flour\nSift the flour, knead the dough and roll gently.', 'gluten'],
    ['Noodle bowls\nIngredients\n200 g rice noodles', 'gluten'],
    ['50 g lard\nRub until it resembles fine breadcrumbs.', 'gluten'],
    ['1 leek\nFor the pesto\n50 g basil\nSpoon the pesto over the leek.', 'milk'],
  ])('does not flag the dish or its parts in %j for %s', (text, allergy) => {
    const { titleWarnings, method } = swapText(text, [allergy]);

    expect([...titleWarnings, ...method.flatMap(step => step.warnings)]).toEqual([]);
  });

  test.each([
    ['Walnut cake\nIngredients\n100 g flour', 'treeNuts', 'Walnut'],
    ['Madeira cake\n200 g strawberries', 'egg', 'Madeira cake'],
    ['Leek soup\nIngredients\n1 tbsp flour\nMethod\nServe with bread.', 'gluten', 'bread'],
    ['1 leek\nHide the leek under filo sheets.', 'gluten', 'filo'],
    ['1 leek\nAdd a brie wheel to the tray.', 'milk', 'brie'],
    ['1 leek\nStir the egg water mixture.', 'egg', 'egg'],
    ['1 leek\nThen cream goes into the leek pan.', 'milk', 'cream'],
    ['1 leek\nBread the leek and fry it.', 'gluten', 'Bread'],
    ['1 leek\nChop it up. Shave parmesean over the leek.', 'milk', 'parmesean'],
    ['90 g rice flour\nBake it, then crush shortbread over it.', 'milk', 'shortbread'],
    ['2 eggs\n50 ml milk\n90 g flour\nServe warm with the custard.', 'milk', 'custard'],
    ['90 g oats\n**Madeira cake**\n3 plums', 'egg', 'Madeira cake'],
    ['1 leek\nalmond\tbutter\tjam', 'milk', 'butter'],
    ['90 ml milk\nNow add the whipped topping.', 'milk', 'whipped topping'],
    ['20 g butter\n1 tsp salt\nNow add ranch seasoning.', 'milk', 'ranch seasoning'],
    ['1 leek\nWhisk in the roux.', 'gluten', 'roux'],
    ['100 g dark chocolate\nSpread with the ganache.', 'milk', 'ganache'],
    ['100 g ricotta\nSprinkle with grated cheese.', 'milk', 'cheese'],
    ['100 ml cream\nServe with sour cream.', 'milk', 'sour cream'],
    ['100 ml milk\nPour the milk and cream into a pan.', 'milk', 'cream'],
    ['100 g tofu\n1 tbsp flour\nStir in the soy sauce.', 'soy', 'soy sauce'],
    ['2 eggs\n1 cup milk\nTop with the shop-bought custard.', 'milk', 'custard'],
    ['1 leek\n\nPuff pastry\n1 tbsp rice flour', 'gluten', 'Puff pastry'],
    ['Pesto\n20 g basil\n200 g rice', 'treeNuts', 'Pesto'],
    ['For the ranch:\n100 g yogurt', 'egg', 'ranch'],
    ['1 leek\n2 tsp low-salt soy', 'gluten', 'soy'],
    ['1 leek\n2 tsp soy', 'gluten', 'soy'],
    ['1 leek\n𝗕𝘂𝘁𝘁𝗲𝗿', 'milk', 'Butter'],
    ['1 tbsp flour\nToast the bread.', 'gluten', 'bread'],
    ['1 burger\nServe in a toasted roll.', 'gluten', 'roll'],
    ['100 g rice flour\nTop with crushed biscuits.', 'gluten', 'biscuits'],
    ['3 apples\nMake the custard as the packet says.', 'milk', 'custard'],
    ['50 g butter\nPour the custard into a jug.', 'milk', 'custard'],
    ['2 boiled eggs\nToss the leaves in the dressing.', 'egg', 'dressing'],
    ['Crumble and custard\nIngredients\n50 g butter\nMethod\nWarm the custard.', 'milk', 'custard'],
    ['2 tbsp peanut butter\nMelt the butter.', 'milk', 'butter'],
    ['1 tbsp flour\nServe with pancakes.', 'egg', 'pancakes'],
    [
      'Chicken pie\nIngredients\n1 tbsp rice flour\nMethod\nUnroll the puff pastry.',
      'gluten',
      'puff pastry',
    ],
  ])('flags the unlisted food in %j for %s', (text, allergy, expected) => {
    expect(getFlaggedTexts(text, [allergy])).toContain(expected);
  });

  test('flags an allergen at any position and in any format', async () => {
    const otherLines = fc.array(
      fc.constantFrom(
        '',
        'Leek soup',
        'Serves 4',
        'Ingredients',
        '1 leek',
        'Method',
        'Stir well.',
        'Notes'
      ),
      { maxLength: 5 }
    );
    const allergenLine = fc.constantFrom(
      'Sesame',
      'SESAME:',
      '# Sesame',
      '- sesame',
      '1. sesame',
      'For the sesame',
      'Add the sesame.',
      'Method: sesame',
      'Ingredients (sesame)'
    );

    await fc.assert(
      fc.property(otherLines, allergenLine, otherLines, (before, line, after) => {
        expect(getFlaggedTexts([...before, line, ...after].join('\n'), ['sesame'])).not.toEqual([]);
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});

test('returns a result that round-trips through JSON for any text', async () => {
  const word = fc.oneof(
    fc.constantFrom(
      '1',
      '0',
      '½',
      '1/0',
      '99999',
      '-',
      'x',
      '(',
      ')',
      ',',
      '\n',
      'cup',
      'g',
      'can',
      'eggs',
      'butter',
      'or'
    ),
    fc.string({ unit: 'binary', maxLength: 3 })
  );

  await fc.assert(
    fc.property(fc.array(word, { maxLength: 12 }), words => {
      const result = swapText(words.join(' '), ['milk', 'egg']);

      expect(swapResultSchema.parse(JSON.parse(JSON.stringify(result)))).toEqual(result);
    }),
    { seed: 1, numRuns: 1000 }
  );
});
