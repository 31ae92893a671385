import { act, screen } from '@testing-library/react-native';

import {
  ADA_WITH_MILK_ALLERGY,
  OFFLINE_MESSAGE,
  openSwapInput,
  PANCAKES_URL,
  saveRecipe,
  submitField,
} from './recipeActions';
import { buildChild } from '../../../dev/fixtures/children';
import { SAMPLE_SITE_URL } from '../../../dev/fixtures/recipePages';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import {
  createTestServices,
  readRecords,
  renderApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';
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
  await openSwapInput();

  await submitField('Paste link', `${SAMPLE_SITE_URL}/${path}`);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
});

test('rejects a link that is not http or https', async () => {
  await openSwapInput();

  await submitField('Paste link', 'ftp://recipes.example.test/pancakes');

  expect(await screen.findByText(/isn’t a web link/)).toBeOnTheScreen();
});

test('saves a recipe whose photo failed to download', async () => {
  const services = await openSwapInput();
  services.photoDownloader.downloadPhoto = () => Promise.reject(new Error('status=403'));

  await submitField('Paste link', PANCAKES_URL);
  await saveRecipe();

  expect(await readRecords(services, 'recipe')).toMatchObject([
    { title: 'Banana pancakes', photoNames: [] },
  ]);
});

test('treats a link in the text area as a link', async () => {
  await openSwapInput();

  await submitField('Recipe', PANCAKES_URL);

  expect(await findPancakesHeading()).toBeOnTheScreen();
});

test('uses a link that was entered after a text', async () => {
  await openSwapInput();
  await fillField('Recipe', '2 leeks');

  await submitField('Paste link', PANCAKES_URL);

  expect(await findPancakesHeading()).toBeOnTheScreen();
});

test('opens the source of an imported recipe', async () => {
  const services = await openSwapInput();
  await submitField('Paste link', PANCAKES_URL);

  await pressButton(/^From recipes.example.test/);

  expect(services.systemUi.openedUrls).toEqual([PANCAKES_URL]);
});

describe('sharing into the app', () => {
  test('imports the link that launched the app', async () => {
    const services = createTestServices();
    services.shareReceiver.simulateShare(`The best pancakes ${PANCAKES_URL}`);

    await renderApp(ADA_WITH_MILK_ALLERGY, services);

    expect(await findPancakesHeading()).toBeOnTheScreen();
  });

  test('asks who is eating when there are siblings', async () => {
    const services = createTestServices();
    services.shareReceiver.simulateShare(PANCAKES_URL);
    const fetchPage = jest.spyOn(services.pageFetcher, 'fetchPage');

    await renderApp([...ADA_WITH_MILK_ALLERGY, buildChild('Theo')], services);
    await screen.findByText('Who’s eating?');
    await waitForIdleDatabase();

    expect(fetchPage).not.toHaveBeenCalled();
  });

  test('opens text that is shared while another screen is open', async () => {
    const services = await renderApp(ADA_WITH_MILK_ALLERGY);
    await pressButton('Settings');

    await act(async () => services.shareReceiver.simulateShare('100 g butter'));

    expect(await screen.findByLabelText('Recipe')).toHaveDisplayValue('100 g butter');
  });
});

describe('a link that is already saved', () => {
  const family = [
    ...ADA_WITH_MILK_ALLERGY,
    buildRecipe('ada', 'Our pancakes', { sourceUrl: PANCAKES_URL }),
  ];

  test.each([true, false])('leads to the saved recipe when isOnline is %s', async isOnline => {
    const services = await openSwapInput(family);
    await setDeviceState(services, { isOnline });
    await submitField('Paste link', PANCAKES_URL);

    await pressButton(/^Already in your recipes/);

    expect(await screen.findByRole('heading', { name: 'Our pancakes' })).toBeOnTheScreen();
  });

  test('is not offered for another link', async () => {
    await openSwapInput(family);

    await submitField('Paste link', `${SAMPLE_SITE_URL}/tomato-soup`);
    await screen.findByRole('button', { name: 'Save recipe' });
    await waitForIdleDatabase();

    expect(screen.queryByText('Already in your recipes')).not.toBeOnTheScreen();
  });
});
