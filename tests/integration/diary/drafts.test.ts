import { screen } from '@testing-library/react-native';

import { openDiary } from './diaryActions';
import { buildReaction } from '../../../dev/fixtures/diary';
import {
  readRecords,
  restartApp,
  waitForAsync,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { fillField, pressButton, toggleCheckbox } from '../../support/userActions';
import { deleteChild } from '../children/childActions';

const BANNER_TITLE = /^Ada’s diary entry isn’t saved yet/;

async function startDraft() {
  const services = await openDiary();
  await pressButton('Log a reaction');
  await fillField('Suspected food', 'Pesto');
  await toggleCheckbox('A few hives');
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  return services;
}

async function restartWhenIdle(services) {
  await waitForIdleDatabase();
  await restartApp(services);
  await waitForIdleDatabase();
}

test('a draft is saved with its photo after a restart', async () => {
  const services = await startDraft();
  await restartWhenIdle(services);

  await pressButton(BANNER_TITLE);
  await pressButton('Save to Ada’s diary');

  await screen.findByText('Saved to Ada’s diary.');
  const photoNames = await services.photoStorage.listPhotoNames();
  expect(photoNames).toHaveLength(1);
  expect(await readRecords(services, 'reaction')).toMatchObject([
    { food: 'Pesto', symptoms: ['fewHives'], photoNames },
  ]);
});

test('an unsaved edit of a stored entry is restored', async () => {
  const services = await openDiary([buildReaction('ada', { food: 'Cake' })]);
  await pressButton(/^Cake/);
  await pressButton('Finish this entry');
  await fillField('Outcome', 'Settled');
  await restartWhenIdle(services);

  await pressButton(BANNER_TITLE);

  expect(await screen.findByLabelText('Outcome')).toHaveDisplayValue('Settled');
  expect(screen.getByLabelText('Suspected food')).toHaveDisplayValue('Cake');
});

test.each([
  ['saved', ['Save to Ada’s diary']],
  ['discarded', ['Back', 'Discard']],
])('a %s draft is not offered again', async (_name, buttonNames) => {
  const services = await startDraft();
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  await restartWhenIdle(services);

  expect(screen.queryByText(BANNER_TITLE)).toBeNull();
});

test('deleting the child deletes the photo of a stored draft', async () => {
  const services = await startDraft();
  await restartWhenIdle(services);
  expect(await services.photoStorage.listPhotoNames()).toHaveLength(1);

  await deleteChild('Ada');

  await waitForAsync(async () => expect(await services.photoStorage.listPhotoNames()).toEqual([]));
});
