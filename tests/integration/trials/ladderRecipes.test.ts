import { screen } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import { renderApp } from '../../support/renderApp';
import { pressButton, selectRadio } from '../../support/userActions';

const LADDER = { id: 'ladder', childId: 'ada' };

async function openLinkedRecipe(ladderFood = 'Milk') {
  await renderApp([
    buildChild('Ada'),
    buildAllergy('ada', 'milk'),
    buildAllergy('ada', 'egg'),
    buildChild('Theo'),
    buildAllergy('theo', 'milk'),
    buildRecipe('ada', 'Muffins', { rawText: '250 ml milk\n1 egg', siblingIds: ['theo'] }),
    buildFoodTrial(LADDER, ladderFood, { kind: 'ladder' }),
    buildLadderStep(LADDER, 0, 'Muffin'),
  ]);
  for (const name of [/^Food trials/, /^Milk ladder/, /^Step 1/]) {
    await pressButton(name);
  }
  await selectRadio('Muffins');
  await pressButton('Save step');
  await pressButton('Recipe: Muffins');
}

test.each(['Milk', 'Milk ladder'])(
  'a recipe of the ladder "%s" keeps milk for that child alone',
  async food => {
    await openLinkedRecipe(food);

    expect(await screen.findByText('For Ada’s ladder only: milk is kept')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'For Ada' })).toBeOnTheScreen();
  }
);

test('the child’s other allergen is still replaced', async () => {
  await openLinkedRecipe();

  expect(await screen.findByText(/instead of .*egg/)).toBeOnTheScreen();
  expect(screen.queryByText(/instead of .*milk/)).not.toBeOnTheScreen();
});

test('the same recipe replaces milk when it is opened from Home', async () => {
  await openLinkedRecipe();
  await screen.findByText(/^For Ada’s ladder only/);

  for (const name of ['Back', 'Back', 'Back', /^Muffins/]) {
    await pressButton(name);
  }

  expect(await screen.findByText('2 of 2 ingredients swapped')).toBeOnTheScreen();
});
