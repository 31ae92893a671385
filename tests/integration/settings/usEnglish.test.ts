import { screen, waitFor } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { createTestServices, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { submitField } from '../recipes/recipeActions';

function renderUsApp() {
  const services = createTestServices({ regionCode: 'US', languageTag: 'en-US' });
  services.notificationScheduler.permission = 'granted';
  return renderApp(
    [
      buildChild('Ada'),
      ...['milk', 'sulphites', 'Prawn'].map(allergen => buildAllergy('ada', allergen)),
      buildActionPlan('ada', { template: 'international' }),
    ],
    services
  );
}

test('Home shows the US names of the allergens', async () => {
  await renderUsApp();

  expect(await screen.findByText('Sulfites')).toBeOnTheScreen();
  expect(screen.getByText('Shrimp')).toBeOnTheScreen();
});

test('the PDF of an international plan says only epinephrine', async () => {
  const { documentExporter } = await renderUsApp();
  await pressButton('Ada’s emergency plan');

  await pressButton('Share as PDF');

  await waitFor(() => expect(documentExporter.documents).toHaveLength(1));
  const text = documentExporter.documents[0]!.html.replace(/<[^>]*>/g, ' ');
  expect(text).toContain('Give epinephrine now');
  expect(text).not.toMatch(/adrenaline/i);
});

test('the timer notification of an international plan says epinephrine', async () => {
  const { notificationScheduler } = await renderUsApp();
  await pressButton('Ada’s emergency plan');

  await pressButton('Epinephrine given');

  await waitFor(() =>
    expect([...notificationScheduler.scheduledNotifications.values()]).toMatchObject([
      { title: '5 minutes since Ada’s epinephrine' },
    ])
  );
});

test('the notes of a substitute have US spelling', async () => {
  await renderUsApp();
  await pressButton(/^Swap a recipe/);

  await submitField('Recipe', '1 cup grated Parmesan');

  expect(await screen.findByText(/savory, nutty/)).toBeOnTheScreen();
});
