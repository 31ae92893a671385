import { screen } from '@testing-library/react-native';
import { subMinutes } from 'date-fns/subMinutes';

import { UNDO_TIMEOUT_MS } from '@/store/recordThunks';

import { openDiary } from './diaryActions';
import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { buildFoodTrial, buildLadderStep, buildTrialEntry } from '../../../dev/fixtures/trials';
import { advanceTime, readRecords, renderApp, waitForAsync } from '../../support/renderApp';
import { pressButton, selectRadio } from '../../support/userActions';

const TRIAL = { id: 'trial', childId: 'ada' };
const SALMON_REACTION = [
  buildFoodTrial(TRIAL, 'Salmon'),
  buildTrialEntry(TRIAL, '2020-01-07', { outcome: 'reaction' }),
];

test('a trial entry that is changed to a reaction appears in the diary', async () => {
  const services = await renderApp([
    buildChild('Ada'),
    buildFoodTrial(TRIAL, 'Salmon'),
    buildTrialEntry(TRIAL, '2020-01-07'),
  ]);
  await pressButton(/^Food trials/);
  await pressButton(/^Salmon/);
  await pressButton(/7 Jan 2020/);

  await selectRadio(/^Reaction/);
  await pressButton(/^Save/);

  await waitForAsync(async () =>
    expect(await readRecords(services, 'reaction')).toMatchObject([{ food: 'Salmon' }])
  );
});

test('a diary entry and its trial entry link to each other', async () => {
  await openDiary(SALMON_REACTION);
  await pressButton(/^Salmon.*7 Jan 2020/);

  await pressButton(/^Salmon trial/);
  await pressButton(/^7 Jan 2020/);
  await pressButton(/^Open in the reaction diary/);

  expect(await screen.findByRole('heading', { name: 'Ada’s reaction' })).toBeOnTheScreen();
});

test('deleting a trial that was opened from its diary entry returns to that entry', async () => {
  await openDiary(SALMON_REACTION);
  for (const name of [/^Salmon/, /^Salmon trial/, 'Edit food']) {
    await pressButton(name);
  }

  await pressButton('Delete food and its history');

  expect(await screen.findByRole('heading', { name: 'Ada’s reaction' })).toBeOnTheScreen();
});

test('a ladder pause and its diary entry link to each other', async () => {
  await renderApp([
    buildChild('Ada'),
    buildFoodTrial(TRIAL, 'Egg', { kind: 'ladder' }),
    buildLadderStep(TRIAL, 0, 'Pancake'),
  ]);
  for (const name of [/^Food trials/, /^Egg ladder/, 'Pause']) {
    await pressButton(name);
  }
  await selectRadio('Reaction');
  await pressButton('Pause step');

  await pressButton(/^Step 1: Pancake/);
  await pressButton(/^Open in the reaction diary/);

  expect(
    await screen.findByRole('button', { name: /^Egg ladder.*Reaction recorded/ })
  ).toBeOnTheScreen();
});

test('a trial entry adds its deleted diary entry again on request', async () => {
  await openDiary(SALMON_REACTION);
  await pressButton(/^Salmon/);
  await pressButton('Delete entry');
  await screen.findByText('No reactions recorded');
  await advanceTime(UNDO_TIMEOUT_MS);
  for (const name of ['Back', /^Food trials/, /^Salmon/, /^7 Jan 2020/]) {
    await pressButton(name);
  }

  await pressButton('Add to the reaction diary');

  expect(await screen.findByText('Open in the reaction diary')).toBeOnTheScreen();
});

test('the allergens tried show reactions from the diary and from a ladder', async () => {
  const pause = {
    reason: 'reaction',
    notes: '',
    pausedAt: '2020-01-07T12:00:00.000Z',
    resumedAt: null,
  };
  await renderApp([
    buildChild('Ada'),
    buildReaction('ada', { food: 'Salmon' }),
    buildFoodTrial(TRIAL, 'Egg', { kind: 'ladder' }),
    buildLadderStep(TRIAL, 0, 'Step one', { pauses: [pause] }),
  ]);

  await pressButton(/^Food trials/);
  await pressButton(/^Common allergens/);

  expect(
    await screen.findByRole('button', { name: /^Fish.*Reaction on 14 Mar 2020/ })
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Egg.*Reaction on 7 Jan 2020/ })
  ).toBeOnTheScreen();
});

test('adrenaline from the plan joins the entry that was saved eight minutes earlier', async () => {
  const occurredAt = subMinutes(new Date(), 8).toISOString();
  const services = await renderApp([
    buildChild('Ada'),
    buildReaction('ada', { id: 'entry', food: 'Hummus wrap', occurredAt }),
  ]);
  await pressButton(/emergency plan/i);

  await pressButton('Adrenaline given');

  await waitForAsync(async () =>
    expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: 'entry' }])
  );
  expect(await readRecords(services, 'reaction')).toHaveLength(1);
});

test.each([
  [8, 'entry'],
  [24 * 60, null],
])(
  'a dose that is logged %i minutes after an entry has the reactionId %s',
  async (minuteCount, reactionId) => {
    const services = await renderApp([
      buildChild('Ada'),
      buildMedicine('ada', { name: 'Cetirizine', kind: 'antihistamine' }),
      buildReaction('ada', {
        id: 'entry',
        occurredAt: subMinutes(new Date(), minuteCount).toISOString(),
      }),
    ]);
    for (const name of [/^Medicines/, 'Dose log', 'Log a dose']) {
      await pressButton(name);
    }

    await selectRadio('Cetirizine');
    await pressButton('Save dose');

    await waitForAsync(async () =>
      expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId }])
    );
  }
);
