import { screen } from '@testing-library/react-native';

import { buildDelete } from '@/domain/records/recordChanges';

import {
  buildAdrenalineDose,
  openEmergencyPlan,
  openPlanAtNoon,
  recordFirstDose,
  recordSecondDose,
  setTime,
} from './emergencyActions';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { rewordSteps } from '../../support/planSteps';
import {
  createTestServices,
  readRecords,
  restartApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

test('one tap stores a dose that references a new diary entry', async () => {
  const services = await recordFirstDose();

  const [reaction] = await readRecords(services, 'reaction');
  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { isAdrenaline: true, reactionId: reaction!.id },
  ]);
});

test('the timer includes the time that the app was in the background', async () => {
  const services = await recordFirstDose();

  await setDeviceState(services, { isInForeground: false });
  setTime(services, '12:04:30');
  await setDeviceState(services, { isInForeground: true });

  expect(screen.getByRole('timer')).toHaveAccessibleName('4 min since adrenaline');
});

test('Home links to the running timer after a restart', async () => {
  const services = await recordFirstDose();
  setTime(services, '12:07:30');

  await restartApp(services);
  await pressButton(/^Ada had adrenaline at 12:00/);

  expect(await screen.findByRole('timer')).toHaveAccessibleName('7 min since adrenaline');
});

test('the diary lists the new entry', async () => {
  await recordFirstDose();

  await pressButton('Back');
  await pressButton('Back');
  await pressButton(/^Reaction diary/);

  expect(await screen.findByRole('button', { name: /Today/ })).toBeOnTheScreen();
});

test('a dose older than four hours starts no timer', async () => {
  await openPlanAtNoon([buildAdrenalineDose('07:30')]);

  expect(screen.getByRole('button', { name: 'Adrenaline given' })).toBeOnTheScreen();
  expect(screen.queryByText(/Ada had adrenaline/)).toBeNull();
});

test('the timer shows the edited text of the second-dose step', async () => {
  const text = 'Second dose after 10 minutes';
  const severeSteps = rewordSteps({ secondDose: text });

  await recordFirstDose([buildActionPlan('ada', { severeSteps })]);

  expect(screen.getAllByText(text)).not.toHaveLength(0);
  expect(screen.queryByText(/5 minutes/)).toBeNull();
});

test('on a US phone, the timer of a British plan and dose says only epinephrine', async () => {
  const services = createTestServices({ regionCode: 'US' });
  setTime(services, '12:00');
  await openEmergencyPlan(
    [buildActionPlan('ada'), buildAdrenalineDose('11:58', { drug: 'Adrenaline' })],
    services
  );

  await pressButton(/^Ada had epinephrine/);

  expect(await screen.findByText(/^Epinephrine · /)).toBeOnTheScreen();
  expect(screen.queryAllByText(/adrenaline/i)).toEqual([]);
});

test('a second dose is listed with the first', async () => {
  const services = await recordFirstDose();

  await recordSecondDose(services);

  expect(screen.getByText('Dose 1 at 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Dose 2 at 12:06')).toBeOnTheScreen();
});

test('a second dose references the diary entry of the first', async () => {
  const services = await recordFirstDose();

  await recordSecondDose(services);

  const reactions = await readRecords(services, 'reaction');
  const expectedDose = { reactionId: reactions[0]!.id };
  expect(reactions).toHaveLength(1);
  expect(await readRecords(services, 'doseLog')).toMatchObject([expectedDose, expectedDose]);
});

test('a second dose is saved when the entry of the first was deleted', async () => {
  const services = await openPlanAtNoon([
    buildReaction('ada', { id: 'entry' }),
    buildAdrenalineDose('11:58', { reactionId: 'entry' }),
    buildDelete('entry'),
  ]);

  await recordSecondDose(services);

  expect(await readRecords(services, 'doseLog')).toHaveLength(2);
  expect(await readRecords(services, 'reaction')).toHaveLength(1);
});

test('a double tap records one dose', async () => {
  const services = await recordFirstDose();

  await pressButton('Second dose given');

  expect(await screen.findByText('A dose was recorded a moment ago.')).toBeOnTheScreen();
  expect(await readRecords(services, 'doseLog')).toHaveLength(1);
});

test.each([
  ['the dose', 'doseLog'],
  ['the empty diary entry', 'reaction'],
] as const)('Undo deletes %s', async (_description, recordType) => {
  const services = await recordFirstDose();
  expect(await readRecords(services, recordType)).toHaveLength(1);

  await pressButton('Undo dose 1');

  await screen.findByText('The 12:00 dose was removed.');
  expect(await readRecords(services, recordType)).toEqual([]);
});

async function undoDoseOfDetailedEntry() {
  const services = await openPlanAtNoon([
    buildReaction('ada', { id: 'entry', food: 'Cake' }),
    buildAdrenalineDose('11:58', { reactionId: 'entry' }),
  ]);
  await pressButton(/^Ada had adrenaline/);
  await pressButton('Undo dose 1');
  await screen.findByText('The 11:58 dose was removed.');
  return services;
}

test('Undo keeps an entry that has details', async () => {
  const services = await undoDoseOfDetailedEntry();

  expect(await readRecords(services, 'reaction')).toMatchObject([{ food: 'Cake' }]);
});

test('a restored dose keeps its reactionId', async () => {
  const services = await undoDoseOfDetailedEntry();

  await pressButton('Put back');

  await screen.findByRole('button', { name: 'Second dose given' });
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: 'entry' }]);
});

test('a restored dose keeps its original givenAt', async () => {
  const services = await recordFirstDose();
  const [originalDose] = await readRecords(services, 'doseLog');
  setTime(services, '12:03');
  await pressButton('Undo dose 1');
  await screen.findByRole('button', { name: 'Adrenaline given' });

  await pressButton('Put back');

  await screen.findByRole('button', { name: 'Second dose given' });
  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { givenAt: originalDose!.givenAt },
  ]);
});

test('a first dose older than four hours is listed with a recent second dose', async () => {
  await openPlanAtNoon([buildAdrenalineDose('07:50'), buildAdrenalineDose('11:45')]);

  await pressButton(/^Ada had adrenaline/);

  expect(await screen.findByText('Dose 1 at 07:50')).toBeOnTheScreen();
});

test('the timer omits another drug that was given the day before', async () => {
  await recordFirstDose([buildDoseLog('ada', new Date('2027-03-09T19:00'))]);

  expect(screen.queryByText(/at 19:00/)).toBeNull();
});

test('the timer does not link to a deleted entry', async () => {
  await openPlanAtNoon([buildAdrenalineDose('11:58', { reactionId: 'deleted' })]);

  await pressButton(/^Ada had adrenaline/);

  await screen.findByText('Dose 1 at 11:58');
  await waitForIdleDatabase();
  expect(screen.queryByText('Add details to the diary')).toBeNull();
});

test('the timer starts while the database is stalled', async () => {
  const services = await openPlanAtNoon();
  await setDeviceState(services, { storageMode: 'stalled' });

  await pressButton('Adrenaline given');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});

describe('when the write fails', () => {
  async function recordUnsavedDose() {
    const services = await openPlanAtNoon();
    await setDeviceState(services, { storageMode: 'failingWrites' });
    await pressButton('Adrenaline given');
    await screen.findByText(/^Not saved/);
    return services;
  }

  test('the time of the dose is kept after leaving the timer', async () => {
    await recordUnsavedDose();

    await pressButton('Back');

    expect(screen.getByText('Ada had adrenaline at 12:00')).toBeOnTheScreen();
  });

  test('a retry saves the original time', async () => {
    const services = await recordUnsavedDose();
    await setDeviceState(services, { storageMode: 'normal' });
    setTime(services, '12:03');

    await pressButton('Try again');

    await screen.findByText(/Saved$/);
    expect(screen.getByText('Dose 1 at 12:00')).toBeOnTheScreen();
  });

  test('the write is retried on foreground', async () => {
    const services = await recordUnsavedDose();

    await setDeviceState(services, { storageMode: 'normal', isInForeground: false });
    await setDeviceState(services, { isInForeground: true });

    await screen.findByText(/Saved$/);
    expect(await readRecords(services, 'doseLog')).toHaveLength(1);
  });
});
