import { act, screen } from '@testing-library/react-native';

import {
  ADA_WITH_MILK_ALLERGY,
  OFFLINE_MESSAGE,
  openSwapper,
  PANCAKES_URL,
  saveRecipe,
  submitField,
} from './recipeActions';
import { SAMPLE_SITE_URL } from '../../../dev/fixtures/recipePages';
import { createTestServices, readRecords, renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

function findPancakesHeading() {
  return screen.findByRole('heading', { name: 'Banana pancakes' });
}

test.each([
  ['slow', 'The site took too long to answer.', OFFLINE_MESSAGE],
  ['members-only', 'The site wouldn’t let Pipkin open this page.', OFFLINE_MESSAGE],
  ['about', 'We couldn’t find a recipe on that page.', /paste them below/],
  ['huge', /over 10 MB/, /paste them below/],
])('shows the failure reason for the page /%s', async (path, expectedTitle, expectedDetail) => {
  await openSwapper();

  await submitField('Paste link', `${SAMPLE_SITE_URL}/${path}`);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

test('rejects a link that is not http or https', async () => {
  await openSwapper();

  await submitField('Paste link', 'ftp://recipes.example.test/pancakes');

  expect(await screen.findByText(/isn’t a web link/)).toBeOnTheScreen();
});

test('saves a recipe whose photo failed to download', async () => {
  const services = await openSwapper();
  services.photoDownloader.downloadPhoto = () => Promise.reject(new Error('status=403'));

  await submitField('Paste link', PANCAKES_URL);
  await saveRecipe();

  expect(await readRecords(services, 'recipe')).toMatchObject([
    { title: 'Banana pancakes', photoNames: [] },
  ]);
});

test('treats a link in the text area as a link', async () => {
  await openSwapper();

  await submitField('Recipe', PANCAKES_URL);

  expect(await findPancakesHeading()).toBeOnTheScreen();
});

test('uses a link that was entered after a text', async () => {
  await openSwapper();
  await fillField('Recipe', '2 leeks');

  await submitField('Paste link', PANCAKES_URL);

  expect(await findPancakesHeading()).toBeOnTheScreen();
});

test('opens the source of an imported recipe', async () => {
  const services = await openSwapper();
  await submitField('Paste link', PANCAKES_URL);

  await pressButton(/^From recipes.example.test/);

  expect(services.systemUi.openedUrls).toEqual([PANCAKES_URL]);
});

describe('sharing into the app', () => {
  test('imports the link that launched the app', async () => {
    const services = createTestServices();
    services.shareReceiver.simulateShare(`The best pancakes ${PANCAKES_URL}`);

    await renderApp(ADA_WITH_MILK_ALLERGY, services);
    await pressButton('Find swaps');

    expect(await findPancakesHeading()).toBeOnTheScreen();
  });

  test('opens text that is shared while another screen is open', async () => {
    const services = await renderApp(ADA_WITH_MILK_ALLERGY);
    await pressButton('Settings');

    await act(async () => services.shareReceiver.simulateShare('100 g butter'));

    expect(await screen.findByLabelText('Recipe')).toHaveDisplayValue('100 g butter');
  });
});
