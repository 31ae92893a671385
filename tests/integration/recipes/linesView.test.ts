import { screen } from '@testing-library/react-native';

import { swapText } from './recipeActions';
import { pressButton, selectRadio } from '../../support/userActions';

async function openLines() {
  await swapText(
    'Leek bake\nServes 4\n50 g butter\n2 leeks\nGreen supper\nBake the leeks until soft.'
  );
  await pressButton('Lines');
}

test('one tap sets the class of a line', async () => {
  await openLines();

  await selectRadio('Step: 2 leeks');

  expect(
    await screen.findByRole('radio', { name: 'Step: 2 leeks', checked: true })
  ).toBeOnTheScreen();
});

test('a line keeps its warning in another class', async () => {
  await openLines();

  await selectRadio('Step: 50 g butter');

  await screen.findByRole('button', { name: /^Undo the correction/ });
  expect(screen.getByText('milk')).toBeOnTheScreen();
});

test('Undo restores the title that a correction replaced', async () => {
  await openLines();
  await selectRadio('Title: Green supper');
  await screen.findByRole('heading', { name: 'Green supper' });

  await pressButton('Undo the correction of Green supper');

  expect(await screen.findByRole('heading', { name: 'Leek bake' })).toBeOnTheScreen();
});
