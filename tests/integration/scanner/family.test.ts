import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';
import { lightTheme } from '@/styles/theme';

import { openScanner, submitIngredients } from './scannerActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { pressButton } from '../../support/userActions';

const CARD_TITLE_PATTERN = /^(Contains|May contain|This may say|Worth checking:|None of) [^.]+$/;
const THEO = [buildChild('Theo'), buildAllergy('theo', 'sesame')];

async function checkIngredients(text: string, changes: RecordChange[] = []) {
  await openScanner(changes);
  await pressButton('Check the pack');
  await submitIngredients(text);
}

function listCardTitles() {
  return screen.getAllByText(CARD_TITLE_PATTERN).map(({ children }) => children[0]);
}

test('a sibling’s red card precedes the chosen child’s amber card', async () => {
  await checkIngredients('Rice, sesame seeds. May contain milk.', THEO);

  expect(listCardTitles()).toEqual(['Contains sesame', 'May contain milk']);
});

test('a sibling’s warning precedes the chosen child’s "none listed"', async () => {
  await checkIngredients('Rice, salt. May contain sesame.', THEO);

  expect(listCardTitles()).toEqual(['May contain sesame', 'None of Ada’s allergens are listed']);
});

test('a near miss has the warning tone', async () => {
  await checkIngredients('Rice, tomato, mozarela, salt.');

  expect(screen.getByText('This may say milk')).toHaveStyle({
    color: lightTheme.tones.warning.text,
  });
});

test('an inference is a neutral card that replaces "none listed"', async () => {
  await checkIngredients('Rice, margarine, salt.');

  expect(listCardTitles()).toEqual(['Worth checking: margarine']);
  expect(screen.getByText(/^Worth checking/)).toHaveStyle({ color: lightTheme.tones.plain.text });
});

test('an inference shows in the history', async () => {
  await checkIngredients('Rice, margarine, salt.');

  await pressButton('Scan history');

  expect(await screen.findByText('Worth checking for milk')).toBeOnTheScreen();
});

test('a food that the diary suspects is noted', async () => {
  await checkIngredients('Rice, kiwi, salt.', [buildReaction('ada', { food: 'kiwi' })]);

  expect(screen.getByText(/^Ada reacted to kiwi/)).toBeOnTheScreen();
});

test('a tolerated form is shown beside its warning', async () => {
  const form = {
    formKey: 'baked',
    customName: '',
    clinician: 'Dr Rao',
    allowedDate: '2025-11-03',
  } as const;

  await checkIngredients('Rice, egg, salt.', [
    buildAllergy('ada', 'egg', { toleratedForms: [form] }),
  ]);

  expect(screen.getByText('Contains egg')).toBeOnTheScreen();
  expect(screen.getByText(/baked egg \(Dr Rao/)).toBeOnTheScreen();
});
