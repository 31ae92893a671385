import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildFoodTrial, buildTrialEntry } from '../../../dev/fixtures/trials';
import { renderApp, waitForIdleDatabase } from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

const TRIAL = { id: 'trial', childId: 'ada' };

async function openTrials(changes: RecordChange[] = []) {
  await renderApp([buildChild('Ada'), ...changes]);
  await pressButton(/^Food trials/);
}

async function typeNewFood(food: string, changes: RecordChange[] = []) {
  await openTrials(changes);
  await pressButton('Add a first taste');
  await fillField('Food', food);
}

async function openSalmonTrial(changes: RecordChange[] = []) {
  await openTrials([buildFoodTrial(TRIAL, 'Salmon'), ...changes]);
  await pressButton(/^Salmon/);
}

test('records a first taste in four taps from Home', async () => {
  await renderApp([buildChild('Ada')]);

  await pressButton(/^Food trials/);
  await pressButton('Add a first taste');
  expect(await screen.findByLabelText('Food')).toHaveProp('autoFocus', true);
  await fillField('Food', 'Salmon');
  await selectRadio(/^No reaction seen/);
  await pressButton('Save food');

  expect(await screen.findByRole('button', { name: /^Today.*No reaction seen/ })).toBeOnTheScreen();
});

test('a first taste of an existing food is added to its trial', async () => {
  await typeNewFood(' salmon', [
    buildFoodTrial(TRIAL, 'Salmon'),
    buildTrialEntry(TRIAL, '2020-03-01'),
  ]);

  await selectRadio(/^No reaction seen/);
  await pressButton('Save food');

  expect(await screen.findByText('1 Mar 2020')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('a food that was not offered yet has no entry', async () => {
  await typeNewFood('Salmon');

  await selectRadio(/^Not offered yet/);
  await pressButton('Save food');

  expect(await screen.findByText('Nothing recorded yet')).toBeOnTheScreen();
});

describe('"Ate it again today"', () => {
  test('adds one entry for today', async () => {
    await openSalmonTrial([buildTrialEntry(TRIAL, '2020-03-01')]);

    await pressButton('Ate it again today');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
    await waitForIdleDatabase();
    expect(screen.queryByText('Ate it again today')).not.toBeOnTheScreen();
  });

  test.each(['reaction', 'unsure'] as const)(
    'is absent after an earlier outcome=%s',
    async outcome => {
      await openSalmonTrial([
        buildTrialEntry(TRIAL, '2020-03-01', { outcome }),
        buildTrialEntry(TRIAL, '2020-03-08'),
      ]);

      await screen.findByText('8 Mar 2020');
      await waitForIdleDatabase();

      expect(screen.queryByText('Ate it again today')).not.toBeOnTheScreen();
    }
  );
});

test('warns about a new food that contains an unconfirmed allergen', async () => {
  await typeNewFood('Yoghurt', [buildAllergy('ada', 'milk', { confirmed: false })]);

  expect(screen.getByText('Contains milk')).toBeOnTheScreen();
});

test('reports an unrecognized food as unchecked', async () => {
  await typeNewFood('Zumbly', [buildAllergy('ada', 'milk')]);

  expect(screen.getByText('Not fully checked against Ada’s list')).toBeOnTheScreen();
});

test('warns about a listed food on each later entry', async () => {
  await openSalmonTrial([buildTrialEntry(TRIAL, '2020-03-01'), buildAllergy('ada', 'fish')]);

  await pressButton('Record how it went');
  await screen.findByText('How did it go?');

  expect(screen.getByText('Contains fish')).toBeOnTheScreen();
});

test('shows a past reaction before another entry', async () => {
  await openSalmonTrial([
    buildTrialEntry(TRIAL, '2020-03-01', { outcome: 'reaction' }),
    buildTrialEntry(TRIAL, '2020-03-08'),
  ]);

  await pressButton('Record how it went');
  await screen.findByText('How did it go?');

  expect(await screen.findByText('Reaction on 1 Mar 2020')).toBeOnTheScreen();
});

test('requires an explicit outcome', async () => {
  await openSalmonTrial();

  await pressButton('Record how it went');
  await pressButton('Save entry');

  expect(await screen.findByText('Choose how it went.')).toBeOnTheScreen();
});

test('rejects an entry in the future', async () => {
  await openSalmonTrial();

  await pressButton('Record how it went');
  await pickDate(/^Date/, '01/01/2099');
  await pressButton('Save entry');

  expect(await screen.findByText('This date is in the future.')).toBeOnTheScreen();
});

test('a saved reaction links to its diary entry', async () => {
  await openSalmonTrial();
  await pressButton('Record how it went');
  await selectRadio(/^Reaction/);
  await pressButton('Save entry');

  await pressButton(/^Today/);

  expect(await screen.findByText('Open in the reaction diary')).toBeOnTheScreen();
});

test('keeps the draft of a possible reaction while the emergency plan is open', async () => {
  await openSalmonTrial();
  await pressButton('Record how it went');
  await selectRadio(/^Possible reaction/);

  await pressButton('Open emergency plan');
  await screen.findByText('Any one severe sign');
  await pressButton('Back');

  expect(await screen.findByRole('radio', { name: /^Possible reaction/ })).toBeChecked();
});

test('edits an entry', async () => {
  await openSalmonTrial([buildTrialEntry(TRIAL, '2020-03-01')]);

  await pressButton(/^1 Mar 2020/);
  await selectRadio(/^Reaction/);
  await pressButton('Save entry');

  expect(await screen.findByText('1 teaspoon · Reaction')).toBeOnTheScreen();
});

test('Undo restores a deleted entry', async () => {
  await openSalmonTrial([buildTrialEntry(TRIAL, '2020-03-01')]);
  await pressButton(/^1 Mar 2020/);
  await pressButton('Delete entry');
  await screen.findByText('Nothing recorded yet');

  await pressButton('Undo');

  expect(await screen.findByText('1 Mar 2020')).toBeOnTheScreen();
});

test('Undo restores a deleted food with its entries', async () => {
  await openSalmonTrial([buildTrialEntry(TRIAL, '2020-03-01')]);
  await pressButton('Edit food');
  await pressButton('Delete food and its history');
  await screen.findByText('No food trials yet');

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Salmon.*Last tried/ })).toBeOnTheScreen();
});

test('the common allergens show only this child’s entries', async () => {
  const siblingTrial = { id: 'sibling-trial', childId: 'theo' };
  await openTrials([
    buildFoodTrial(TRIAL, 'Salmon'),
    buildTrialEntry(TRIAL, '2020-03-01'),
    buildChild('Theo'),
    buildFoodTrial(siblingTrial, 'Omelette'),
    buildTrialEntry(siblingTrial, '2020-03-01'),
  ]);

  await pressButton(/^Common allergens/);

  expect(await screen.findByRole('button', { name: /^Fish.*Salmon/ })).toBeOnTheScreen();
  expect(screen.queryByText(/Omelette/)).not.toBeOnTheScreen();
});

test('an untried common allergen opens a first taste of it', async () => {
  await openTrials([buildFoodTrial(TRIAL, 'Salmon')]);
  await pressButton(/^Common allergens/);

  await pressButton('Add a first taste: Sesame');

  expect(await screen.findByLabelText('Food')).toHaveDisplayValue('Sesame');
});

test('a listed allergy has no button for a first taste', async () => {
  await openTrials([buildFoodTrial(TRIAL, 'Salmon'), buildAllergy('ada', 'sesame')]);

  await pressButton(/^Common allergens/);
  await screen.findByRole('button', { name: 'Add a first taste: Egg' });

  expect(screen.queryByRole('button', { name: 'Add a first taste: Sesame' })).toBeNull();
});
