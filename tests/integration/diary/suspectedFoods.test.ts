import { screen } from '@testing-library/react-native';

import { openDiary } from './diaryActions';
import { BAKED_FORM, buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildScan } from '../../../dev/fixtures/scanner';
import { SAMPLE_BARCODES } from '../../../dev/fixtures/scanProducts';
import { buildFoodTrial, buildTrialEntry } from '../../../dev/fixtures/trials';
import { readRecords, renderApp, waitForIdleDatabase } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';
import { submitField, swapText } from '../recipes/recipeActions';
import { scanBarcode } from '../scanner/scannerActions';
import { receiveChanges, renderSyncedApp } from '../sync/syncActions';

async function logSoyaReaction(changes = []) {
  const services = await openDiary(changes);
  await pressButton('Log a reaction');
  await fillField('Suspected food', 'soya yogurt');
  await selectRadio('Mild');
  await pressButton('Save to Ada’s diary');
  await screen.findByText('Could it be soy?');
  return services;
}

test('a saved reaction offers its allergen as an unconfirmed allergy', async () => {
  const services = await logSoyaReaction();

  await pressButton('Add as allergy: soy');
  await pressButton('Save allergy');

  await screen.findByRole('heading', { name: 'Ada’s reaction' });
  await waitForIdleDatabase();
  expect(screen.queryByText('Could it be soy?')).toBeNull();
  expect(await readRecords(services, 'allergy')).toMatchObject([
    { allergenKey: 'soy', severity: 'mild', confirmed: false },
  ]);
});

test('ruling a food out can be reversed', async () => {
  await logSoyaReaction();

  await pressButton('Not the cause: soy');
  await pressButton('Suspect soy again');

  expect(await screen.findByText('Could it be soy?')).toBeOnTheScreen();
});

test('a food that is picked from a scan suspects the allergens on its label', async () => {
  await openDiary([buildScan('ada', { barcode: SAMPLE_BARCODES.containsEgg })]);
  await pressButton('Log a reaction');

  await pressButton('Recent scans and recipes');
  await pressButton(/Scanned today/);
  await pressButton('Save to Ada’s diary');

  expect(await screen.findByText('Could it be egg?')).toBeOnTheScreen();
});

test.each([
  ['notes an open suspect', [], 1],
  ['omits a suspect that was ruled out', ['Not the cause: soy'], 0],
])('the next swap %s', async (_name, buttonNames, expectedCount) => {
  await logSoyaReaction([buildAllergy('ada', 'milk')]);
  for (const name of [...buttonNames, 'Back', 'Back', /^Swap a recipe/]) {
    await pressButton(name);
  }

  await submitField('Recipe', '200 g yogurt');

  await screen.findByRole('radio', { name: /soya yogurt/, checked: expectedCount === 0 });
  expect(screen.queryAllByText(/^Ada reacted to soya yogurt/)).toHaveLength(expectedCount);
});

test.each([
  ['reaction', 'Ada reacted to Tofu on 7 Jan 2020'],
  ['unsure', 'Ada may have reacted to Tofu on 7 Jan 2020'],
])('a new trial notes the outcome %s of another', async (outcome, expected) => {
  const trial = { id: 'trial', childId: 'ada' };
  await renderApp([
    buildChild('Ada'),
    buildFoodTrial(trial, 'Tofu'),
    buildTrialEntry(trial, '2020-01-07', { outcome }),
  ]);
  await pressButton(/^Food trials/);
  await pressButton('Add a first taste');

  await fillField('Food', 'Edamame');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a swap shows a tolerated form beside the warning of a swapped line', async () => {
  await swapText('2 eggs', [
    buildChild('Ada'),
    buildAllergy('ada', 'egg', { toleratedForms: [BAKED_FORM] }),
  ]);

  expect(
    await screen.findByText('Ada is allowed baked egg (Dr Rao, 3 Nov 2025)')
  ).toBeOnTheScreen();
});

describe('a trial reaction that arrives without a diary entry', () => {
  function buildTrialReaction(food: string) {
    const trial = { id: 'trial', childId: 'ada' };
    return [
      buildFoodTrial(trial, food),
      buildTrialEntry(trial, '2020-03-01', { outcome: 'reaction' }),
    ];
  }

  test('adds its note to an open scan result', async () => {
    const services = await renderSyncedApp();
    await pressButton(/^Scan a label/);
    await pressButton('Use the camera');
    await scanBarcode(services, SAMPLE_BARCODES.oatDrink);
    await screen.findByText('None of Ada’s allergens are listed');

    await receiveChanges(services, ...buildTrialReaction('oats'));

    expect(await screen.findByText(/^Ada reacted to oats/)).toBeOnTheScreen();
  });

  test('adds its note to an open swap result', async () => {
    const services = await renderSyncedApp();
    await pressButton(/^Swap a recipe/);
    await submitField('Recipe', '200 g yogurt');
    await screen.findByRole('radio', { name: /soya yogurt/ });

    await receiveChanges(services, ...buildTrialReaction('soya yogurt'));

    expect(await screen.findByText(/^Ada reacted to soya yogurt/)).toBeOnTheScreen();
  });
});
