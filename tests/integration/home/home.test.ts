import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import { renderApp, restartApp, waitForIdleDatabase, readRecords } from '../../support/renderApp';
import { pressButton, selectRadio } from '../../support/userActions';

const CHILD_WITH_SEVEN_ALLERGIES = [
  buildChild('Ada'),
  ...['celery', 'egg', 'fish', 'lupin', 'milk', 'mustard'].map(allergen =>
    buildAllergy('ada', allergen, { severity: 'mild' })
  ),
  buildAllergy('ada', 'sesame', { severity: 'anaphylaxisRisk' }),
];

test('prompts for the allergies of a child who has none', async () => {
  await renderApp([buildChild('Ada')]);

  await pressButton(/^No allergies added yet/);

  expect(await screen.findByRole('heading', { name: 'Ada’s allergy' })).toBeOnTheScreen();
});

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

test('lists recent recipes before the clinic and the set-up card', async () => {
  await renderApp([buildChild('Ada'), buildRecipe('ada', 'Carrot soup')]);
  await screen.findByText('Finish setting up');

  const [firstTitle] = screen.getAllByText(/^(Cook again|Clinic visit|Finish setting up)$/);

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

test('a recent recipe of the sibling names that child and opens', async () => {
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

  test('copies a sibling’s contacts and returns to Home', async () => {
    const services = await renderApp([...family, buildContact('theo', 'Nina')]);

    await pressButton('Someone to call');
    await pressButton(/^Copy Theo’s contacts/);
    await screen.findByText('Finish setting up');

    expect(await readRecords(services, 'contact')).toContainEqual(
      expect.objectContaining({ childId: 'ada', name: 'Nina' })
    );
  });

  test.each([
    { severity: 'moderate', dayCount: 6, isVisible: true },
    { severity: 'moderate', dayCount: 7, isVisible: false },
    { severity: 'severe', dayCount: 30, isVisible: true },
  ] as const)(
    'isVisible is $isVisible after $dayCount days with a $severity allergy',
    async ({ severity, dayCount, isVisible }) => {
      const services = await renderApp([
        buildChild('Ada'),
        buildAllergy('ada', 'egg', { severity }),
      ]);

      services.device.setNow(addDays(services.clock.getNow(), dayCount));
      await restartApp(services);
      await screen.findByText('Swap a recipe');

      expect(screen.queryByText('Finish setting up') !== null).toBe(isVisible);
    }
  );

  test('omits a recorded device and contact', async () => {
    await renderApp([...family, buildMedicine('ada'), buildContact('ada', 'Mum')]);

    await screen.findByText('Current weight');

    expect(screen.queryByText(/if prescribed|Someone to call/)).not.toBeOnTheScreen();
  });

  test('omits the device for an intolerance', async () => {
    await renderApp([
      buildChild('Ada'),
      buildAllergy('ada', 'milk', { type: 'intolerance', severity: 'mild' }),
    ]);

    await screen.findByText('Current weight');

    expect(screen.queryByText(/if prescribed/)).not.toBeOnTheScreen();
  });

  test('stays dismissed after a restart, for that child only', async () => {
    const services = await renderApp(family);
    await pressButton('Hide set-up tips');

    await restartApp(services);
    await waitForIdleDatabase();

    expect(screen.queryByText('Finish setting up')).not.toBeOnTheScreen();
    await selectRadio('Theo');
    expect(await screen.findByText('Finish setting up')).toBeOnTheScreen();
  });
});
