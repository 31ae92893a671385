import { screen } from '@testing-library/react-native';

import { UNDO_TIMEOUT_MS } from '@/store/recordThunks';

import { openDiary } from './diaryActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { buildFoodTrial, buildTrialEntry } from '../../../dev/fixtures/trials';
import {
  advanceTime,
  readRecords,
  waitForAsync,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

const DOSE_TIME = new Date('2020-03-14T12:40Z');
const ENTRY = buildReaction('ada', { id: 'entry', food: 'Cake' });
const ENTRY_WITH_DOSE = [ENTRY, buildDoseLog('ada', DOSE_TIME, { reactionId: 'entry' })];
const BLANK_ENTRY_WITH_DOSE = [
  buildReaction('ada', { id: 'blank' }),
  buildDoseLog('ada', DOSE_TIME, { reactionId: 'blank' }),
];

async function waitForCommittedDeletion(services: FakeServices, recordId: string) {
  const connection = await services.openSqlConnection();
  await waitForAsync(async () => {
    const rows = await connection.selectRows('SELECT payload FROM records WHERE id = ?', [
      recordId,
    ]);
    expect(rows).toEqual([{ payload: '{}' }]);
  });
}

test('a dose edited from its entry changes in the dose log too', async () => {
  const services = await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);

  await pressButton(/^Cetirizine syrup/);
  await fillField('Amount', '4 ml');
  await pressButton('Save dose');

  expect(await screen.findByText('Cetirizine syrup · 4 ml')).toBeOnTheScreen();
  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { amount: '4 ml', reactionId: 'entry' },
  ]);
});

test('deleting an entry keeps its dose in the dose log', async () => {
  const services = await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);

  await pressButton('Delete entry');
  await screen.findByText('No reactions recorded');
  await advanceTime(UNDO_TIMEOUT_MS);
  await waitForCommittedDeletion(services, 'entry');

  expect(await readRecords(services, 'doseLog')).toHaveLength(1);
});

test.each([
  ['Move', '2020-03-12T12:40:00.000Z'],
  ['Leave as it is', DOSE_TIME.toISOString()],
])('after backdating an entry, "%s" leaves its dose at %s', async (buttonName, givenAt) => {
  const services = await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);
  await pressButton('Finish this entry');
  await pickDate(/^Started/, '12/03/2020');
  await pressButton('Save to Ada’s diary');

  await pressButton(buttonName);

  await screen.findByText('Saved to Ada’s diary.');
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ givenAt }]);
});

test('an entry moves to another child with its dose', async () => {
  const services = await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);

  await pressButton('Move to another child');
  await pressButton('Theo');

  expect(await screen.findByRole('heading', { name: 'Theo’s reaction' })).toBeOnTheScreen();
  expect(await readRecords(services, 'reaction')).toMatchObject([{ childId: 'theo' }]);
  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { childId: 'theo', reactionId: 'entry' },
  ]);
});

test.each([
  ['keeps its device used by default', [], 1],
  ['returns a device that was not used to stock', [/^No, it’s unused/], 0],
])('moving an entry %s', async (_name, radioNames, expectedBannerCount) => {
  await openDiary([
    ENTRY,
    buildMedicine('ada', { id: 'pen' }),
    buildDoseLog('ada', DOSE_TIME, {
      reactionId: 'entry',
      medicineId: 'pen',
      isAdrenaline: true,
      deviceIndex: 0,
    }),
  ]);
  await pressButton(/^Cake/);
  await screen.findByRole('button', { name: 'Move this dose' });
  await pressButton('Move to another child');
  await pressButton('Theo');

  for (const name of radioNames) {
    await selectRadio(name);
  }
  await pressButton('Move entry');

  await screen.findByText('Moved to Theo’s diary.');
  await pressButton('Back');
  await pressButton('Back');
  await waitForIdleDatabase();
  expect(screen.queryAllByRole('button', { name: /auto-injector.*used/i })).toHaveLength(
    expectedBannerCount
  );
});

test('moving the entry of a trial leaves a linked entry with the original child', async () => {
  const trial = { id: 'trial', childId: 'ada' };
  const services = await openDiary([
    buildFoodTrial(trial, 'Salmon'),
    buildTrialEntry(trial, '2020-01-07', { outcome: 'reaction' }),
  ]);
  await pressButton(/^Salmon/);

  await pressButton('Move to another child');
  await pressButton('Theo');

  await waitForAsync(async () =>
    expect(await readRecords(services, 'reaction')).toMatchObject([
      { childId: 'theo', source: null },
      { childId: 'ada', source: { parentId: 'trial' } },
    ])
  );
});

test('moving the only dose of a blank entry removes that entry', async () => {
  const services = await openDiary([ENTRY, ...BLANK_ENTRY_WITH_DOSE]);
  await pressButton(/^Food not recorded/);

  await pressButton('Move this dose');
  await pressButton(/^Cake/);

  await screen.findByText('Dose moved.');
  expect(await readRecords(services, 'reaction')).toMatchObject([{ id: 'entry' }]);
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: 'entry' }]);
});

test('a dose that joined the wrong entry becomes a separate reaction', async () => {
  const services = await openDiary(ENTRY_WITH_DOSE);
  await pressButton(/^Cake/);

  await pressButton('Move this dose');
  await pressButton('A separate reaction');

  await screen.findByText('No dose recorded.');
  const [, newEntry] = await readRecords(services, 'reaction');
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: newEntry.id }]);
});

test.each([
  ['without an entry', null],
  ['of a deleted entry', 'deleted'],
])('a dose %s can be added to an entry', async (_name, reactionId) => {
  const services = await openDiary([ENTRY, buildDoseLog('ada', DOSE_TIME, { reactionId })]);
  await pressButton(/^Cake/);

  await pressButton(/^Add Cetirizine syrup at .* to this entry/);

  await screen.findByRole('button', { name: 'Move this dose' });
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: 'entry' }]);
});

test('deleting a mistaken dose leaves no blank entry', async () => {
  await openDiary(BLANK_ENTRY_WITH_DOSE);
  await pressButton(/^Food not recorded/);
  await pressButton(/^Cetirizine syrup/);

  await pressButton('Delete dose');
  await pressButton('Go back');

  expect(await screen.findByText('No reactions recorded')).toBeOnTheScreen();
});
