import { screen } from '@testing-library/react-native';

import { buildReaction } from '../../../dev/fixtures/diary';
import { createTestServices, renderApp, waitForIdleDatabase } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { ADA_WITH_MILK_ALLERGY, submitField } from '../recipes/recipeActions';
import { submitIngredients } from '../scanner/scannerActions';

/** Launches the app with `selectFoodRows` in place of the query for the diary's foods. */
function renderWithDiaryQuery(selectFoodRows) {
  const services = createTestServices();
  const { openSqlConnection } = services;
  services.openSqlConnection = async () => {
    const connection = await openSqlConnection();
    return {
      ...connection,
      selectRows: (sql, parameters) =>
        sql.includes('INDEXED BY reaction_foods')
          ? selectFoodRows()
          : connection.selectRows(sql, parameters),
    };
  };
  return renderApp(
    [...ADA_WITH_MILK_ALLERGY, buildReaction('ada', { food: 'soya yogurt' })],
    services
  );
}

function rejectQuery() {
  return Promise.reject(new Error('Simulated failure of selectReactionFoods'));
}

async function checkPack(ingredientsText) {
  await renderWithDiaryQuery(rejectQuery);
  for (const name of [/^Scan a label/, 'Use the camera', 'Check the pack']) {
    await pressButton(name);
  }
  await submitIngredients(ingredientsText);
}

test.each([
  ['is loading', () => new Promise(() => undefined), 'Loading…'],
  ['failed to load', rejectQuery, 'This didn’t load'],
])('a swap offers no option while the diary %s', async (_name, selectFoodRows, expected) => {
  await renderWithDiaryQuery(selectFoodRows);
  await pressButton(/^Swap a recipe/);

  await submitField('Recipe', '200 g yogurt');

  await waitForIdleDatabase();
  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /soya yogurt/ })).toBeNull();
});

test('a scan withholds "none listed" when the diary failed to load', async () => {
  await checkPack('Water, soya beans, sugar.');

  expect(screen.getByText('Couldn’t check the reaction diary')).toBeOnTheScreen();
  expect(screen.queryByText(/^None of/)).toBeNull();
});

test('a scan shows its warning when the diary failed to load', async () => {
  await checkPack('Milk, sugar.');

  expect(screen.getByText('Contains milk')).toBeOnTheScreen();
});

test('the scan history withholds "none listed" when the diary failed to load', async () => {
  await checkPack('Water, soya beans, sugar.');

  await pressButton('Scan history');

  await screen.findByRole('button', { name: /^More for/ });
  expect(screen.queryByText(/^None/)).toBeNull();
});
