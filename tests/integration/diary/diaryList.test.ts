import { screen, waitFor } from '@testing-library/react-native';

import { openDiary } from './diaryActions';
import { buildReaction } from '../../../dev/fixtures/diary';
import { pressButton, selectRadio } from '../../support/userActions';

const ENTRIES = [
  buildReaction('ada', { food: 'Food A', occurredAt: '2020-01-01T12:00:00.000Z' }),
  buildReaction('ada', { food: 'Food C', occurredAt: '2020-03-01T12:00:00.000Z' }),
  buildReaction('theo', { food: 'Food B', occurredAt: '2020-02-01T12:00:00.000Z' }),
];

function expectListedFoods(expectedFoods: string[]) {
  return waitFor(() => {
    const foods = screen.getAllByText(/^Food [A-C]$/).map(element => element.props.children);
    expect(foods).toEqual(expectedFoods);
  });
}

test('lists the entries of the selected child, newest first', async () => {
  await openDiary(ENTRIES);

  await expectListedFoods(['Food C', 'Food A']);
});

test('lists the entries of all children when the filter is "Everyone"', async () => {
  await openDiary(ENTRIES);

  await selectRadio('Everyone');

  await expectListedFoods(['Food C', 'Food B', 'Food A']);
});

test('prompts for the child of a new entry when the filter is "Everyone"', async () => {
  await openDiary(ENTRIES);
  await selectRadio('Everyone');

  await pressButton('Log a reaction');
  await pressButton('Theo');

  expect(await screen.findByRole('button', { name: 'Save to Theo’s diary' })).toBeOnTheScreen();
});
