import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { buildScan } from '../../../dev/fixtures/scanner';
import { renderApp, restartApp, waitForIdleDatabase, readRecords } from '../../support/renderApp';
import { pressButton, selectRadio } from '../../support/userActions';
import { buildSyrup } from '../medicines/medicineActions';

const CHILD_WITH_SEVEN_ALLERGIES = [
  buildChild('Ada'),
  ...['celery', 'egg', 'fish', 'lupin', 'milk', 'mustard'].map(allergen =>
    buildAllergy('ada', allergen, { severity: 'mild' })
  ),
  buildAllergy('ada', 'sesame', { severity: 'anaphylaxisRisk' }),
];

test('opens a new allergy for the selected child', async () => {
  await renderApp([buildChild('Ada'), buildChild('Theo')]);
  await selectRadio('Theo');

  await pressButton(/^No allergies added yet/);

  expect(await screen.findByRole('heading', { name: 'Theo’s allergy' })).toBeOnTheScreen();
});

test('a sibling without allergies has a button in place of the prompt', async () => {
  await renderApp([buildChild('Ada'), buildChild('Theo'), buildAllergy('theo', 'egg')]);

  expect(await screen.findByRole('button', { name: 'No allergies added yet' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Add them/)).not.toBeOnTheScreen();
});

test('lists recent recipes before the medical shortcuts', async () => {
  await renderApp([buildChild('Ada'), buildSyrup(), buildRecipe('ada', 'Carrot soup')]);
  await screen.findByText('Finish setting up');

  const [firstTitle] = screen.getAllByText(/^(Cook again|Log .*|Clinic visit|Finish setting up)$/);

  expect(firstTitle).toHaveTextContent('Cook again');
});

test('includes the most severe allergy in a truncated list', async () => {
  await renderApp(CHILD_WITH_SEVEN_ALLERGIES);

  expect(screen.getByText('Sesame')).toBeOnTheScreen();
});

test('opens the full list from the count of hidden allergies', async () => {
  await renderApp(CHILD_WITH_SEVEN_ALLERGIES);

  await pressButton('2 more');

  expect(await screen.findByRole('button', { name: /^Mustard/ })).toBeOnTheScreen();
});

test('restores the selected child after a restart', async () => {
  const services = await renderApp([buildChild('Ada'), buildChild('Theo')]);
  await selectRadio('Theo');

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Theo' })).toBeOnTheScreen();
});

test('opens a sibling’s recent recipe', async () => {
  await renderApp([buildChild('Ada'), buildChild('Theo'), buildRecipe('theo', 'Carrot soup')]);

  await pressButton(/^Carrot soup.*Theo/);

  expect(await screen.findByText('2 carrots')).toBeOnTheScreen();
});

describe('the set-up card', () => {
  const family = [buildChild('Ada'), buildAllergy('ada', 'egg'), buildChild('Theo')];

  test('opens the form of a missing device with its kind selected', async () => {
    await renderApp(family);

    await pressButton('Auto-injector, if prescribed');

    expect(await screen.findByRole('radio', { name: 'Auto-injector' })).toBeChecked();
  });

  test('opens the profile at its weight field', async () => {
    await renderApp(family);

    await pressButton('Current weight');

    expect(await screen.findByLabelText('Weight in kg')).toHaveProp('autoFocus', true);
  });

  test('copies a sibling’s contacts', async () => {
    const services = await renderApp([...family, buildContact('theo', 'Nina')]);

    await pressButton('Someone to call');
    await pressButton(/^Copy Theo’s contacts/);
    await screen.findByText('Finish setting up');

    expect(await readRecords(services, 'contact')).toContainEqual(
      expect.objectContaining({ childId: 'ada', name: 'Nina' })
    );
  });

  test('omits the completed tasks', async () => {
    await renderApp([...family, buildMedicine('ada'), buildContact('ada', 'Mum')]);

    await screen.findByText('Current weight');

    expect(screen.queryByText(/if prescribed|Someone to call/)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp(family);
    await pressButton('Hide set-up tips');

    await restartApp(services);
    await screen.findByText('Medicines');
    await waitForIdleDatabase();

    expect(screen.queryByText('Finish setting up')).not.toBeOnTheScreen();
  });

  test('is dismissed for the selected child only', async () => {
    await renderApp(family);
    await pressButton('Hide set-up tips');

    await selectRadio('Theo');

    expect(await screen.findByText(/^Whoever helps Theo/)).toBeOnTheScreen();
  });
});

test('after a week with only recipes and scans, Home has no prompt from another tool', async () => {
  const services = await renderApp([
    buildChild('Ada'),
    buildAllergy('ada', 'egg', { severity: 'moderate' }),
    buildRecipe('ada', 'Carrot soup'),
    buildScan('ada'),
  ]);

  services.device.setNow(addDays(services.clock.getNow(), 7));
  await restartApp(services);
  await screen.findByText('Cook again');
  await waitForIdleDatabase();

  expect(screen.queryByText(/^(Today|Finish setting up|Log .*)$|reminder/i)).not.toBeOnTheScreen();
});
