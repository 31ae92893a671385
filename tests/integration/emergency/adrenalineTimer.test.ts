import { screen } from '@testing-library/react-native';

import { getDefaultSteps } from '@/domain/emergency/planSteps';
import { buildDelete, type RecordChange } from '@/domain/records/recordChanges';

import { openPlan } from './openPlan';
import type { FakeServices } from '../../../dev/fakes';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import {
  advanceTime,
  createTestServices,
  readRecords,
  restartApp,
  setDeviceState,
} from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

const TWO_DEVICES = [
  buildMedicine('ada', { id: 'bag', location: 'Bag' }),
  buildMedicine('ada', { id: 'car', location: 'Car' }),
];

function setTime(services: FakeServices, timeOfDay: string) {
  services.device.setNow(`2027-03-10T${timeOfDay}`);
}

function openPlanAtNoon(changes: RecordChange[] = []) {
  const services = createTestServices();
  setTime(services, '12:00');
  return openPlan(changes, services);
}

async function recordFirstDose(changes: RecordChange[] = []) {
  const services = await openPlanAtNoon(changes);
  await pressButton('Adrenaline given');
  await screen.findByText(/Saved$/);
  return services;
}

async function recordSecondDose(services: FakeServices) {
  setTime(services, '12:06');
  await pressButton('Second dose given');
  await screen.findByRole('button', { name: 'Edit dose 2' });
}

async function getUsedDeviceIds(services: FakeServices) {
  await advanceTime(100);
  const medicines = await readRecords(services, 'medicine');
  return medicines.filter(medicine => medicine.usedAt !== null).map(medicine => medicine.id);
}

test('one tap records the dose and starts a diary entry', async () => {
  const services = await recordFirstDose();

  const [reaction] = await readRecords(services, 'reaction');
  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { isAdrenaline: true, reactionId: reaction!.id },
  ]);
});

test('the timer counts the time spent in a phone call', async () => {
  const services = await recordFirstDose();

  await setDeviceState(services, { isInForeground: false });
  setTime(services, '12:04:30');
  await setDeviceState(services, { isInForeground: true });

  expect(screen.getByRole('timer')).toHaveAccessibleName('4 min since adrenaline');
});

test('after a restart Home leads back to the running timer', async () => {
  const services = await recordFirstDose();
  setTime(services, '12:07:30');

  await restartApp(services);
  await pressButton(/^Ada had adrenaline at 12:00/);

  expect(await screen.findByRole('timer')).toHaveAccessibleName('7 min since adrenaline');
});

test('the diary tile on Home shows the new entry', async () => {
  await recordFirstDose();

  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByText('Last: today')).toBeOnTheScreen();
});

test('a dose from hours ago starts no timer', async () => {
  await openPlanAtNoon([buildDoseLog('ada', new Date('2027-03-10T07:30'), { isAdrenaline: true })]);

  expect(screen.getByRole('button', { name: 'Adrenaline given' })).toBeOnTheScreen();
  expect(screen.queryByText(/Ada had adrenaline/)).toBeNull();
});

test('the timer quotes the second-dose step as the parent edited it', async () => {
  const text = 'Second dose after 10 minutes';
  const severeSteps = getDefaultSteps('international', 'severeSteps').map(step =>
    step.key === 'secondDose' ? { ...step, text } : step
  );

  await recordFirstDose([buildActionPlan('ada', { severeSteps })]);

  expect(screen.getAllByText(text)).not.toHaveLength(0);
  expect(screen.queryByText(/5 minutes/)).toBeNull();
});

test('a second dose is listed with the first and joins its diary entry', async () => {
  const services = await recordFirstDose();

  await recordSecondDose(services);

  expect(screen.getByText('Dose 1 at 12:00')).toBeOnTheScreen();
  expect(screen.getByText('Dose 2 at 12:06')).toBeOnTheScreen();
  expect(await readRecords(services, 'reaction')).toHaveLength(1);
});

test('a second dose is saved when the entry of the first was deleted', async () => {
  const services = await openPlanAtNoon([
    buildReaction('ada', { id: 'entry' }),
    buildDoseLog('ada', new Date('2027-03-10T11:58'), { isAdrenaline: true, reactionId: 'entry' }),
    buildDelete('entry'),
  ]);

  await recordSecondDose(services);

  expect(await readRecords(services, 'reaction')).toHaveLength(1);
});

test('a double tap records one dose', async () => {
  const services = await recordFirstDose();

  await pressButton('Second dose given');

  expect(await screen.findByText('A dose was recorded a moment ago.')).toBeOnTheScreen();
  expect(await readRecords(services, 'doseLog')).toHaveLength(1);
});

test('the only device is marked as used', async () => {
  const services = await recordFirstDose(TWO_DEVICES.slice(0, 1));

  expect(await getUsedDeviceIds(services)).toEqual(['bag']);
});

test('the only device returns to stock when a different one was used', async () => {
  const services = await recordFirstDose(TWO_DEVICES.slice(0, 1));

  await pressButton('It was a different device');

  expect(await getUsedDeviceIds(services)).toEqual([]);
});

test('of several devices only the one that the parent names is marked as used', async () => {
  const services = await recordFirstDose(TWO_DEVICES);
  expect(await getUsedDeviceIds(services)).toEqual([]);

  await pressButton(/^Auto-injector.*Car/);

  expect(await getUsedDeviceIds(services)).toEqual(['car']);
});

test('a second dose is not assumed to come from the remaining device', async () => {
  const services = await recordFirstDose(TWO_DEVICES);
  await pressButton(/^Auto-injector.*Car/);

  await recordSecondDose(services);

  expect(await getUsedDeviceIds(services)).toEqual(['car']);
});

test('Undo removes the dose and its blank entry and restores the device', async () => {
  const services = await recordFirstDose(TWO_DEVICES.slice(0, 1));

  await pressButton('Undo dose 1');

  expect(await getUsedDeviceIds(services)).toEqual([]);
  expect(await readRecords(services, 'doseLog')).toEqual([]);
  expect(await readRecords(services, 'reaction')).toEqual([]);
});

async function undoDoseOfDetailedEntry() {
  const services = await openPlanAtNoon([
    buildReaction('ada', { id: 'entry', food: 'Cake' }),
    buildDoseLog('ada', new Date('2027-03-10T11:58'), { isAdrenaline: true, reactionId: 'entry' }),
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

test('a dose that is put back rejoins its entry', async () => {
  const services = await undoDoseOfDetailedEntry();

  await pressButton('Put back');

  await advanceTime(100);
  expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: 'entry' }]);
});

test('an undone dose can be put back with its original time', async () => {
  const services = await recordFirstDose();
  const [originalDose] = await readRecords(services, 'doseLog');
  setTime(services, '12:03');
  await pressButton('Undo dose 1');

  await pressButton('Put back');

  await advanceTime(100);
  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { givenAt: originalDose!.givenAt },
  ]);
});

test('the first dose stays listed for as long as the second', async () => {
  await openPlanAtNoon([
    buildDoseLog('ada', new Date('2027-03-10T07:50'), { isAdrenaline: true }),
    buildDoseLog('ada', new Date('2027-03-10T11:45'), { isAdrenaline: true }),
  ]);

  await pressButton(/^Ada had adrenaline/);

  expect(await screen.findByText('Dose 1 at 07:50')).toBeOnTheScreen();
});

test('the timer omits another drug that was given the day before', async () => {
  await recordFirstDose([buildDoseLog('ada', new Date('2027-03-09T19:00'))]);

  expect(screen.queryByText(/at 19:00/)).toBeNull();
});

test('the timer does not link to a deleted entry', async () => {
  await openPlanAtNoon([
    buildDoseLog('ada', new Date('2027-03-10T11:58'), {
      isAdrenaline: true,
      reactionId: 'deleted',
    }),
  ]);

  await pressButton(/^Ada had adrenaline/);

  await advanceTime(100);
  expect(screen.queryByText('Add details to the diary')).toBeNull();
});

test('Undo does not restore a device that was already used before the dose', async () => {
  const services = await openPlanAtNoon([
    buildMedicine('ada', { id: 'bag', usedAt: '2027-01-01T12:00:00.000Z' }),
    buildDoseLog('ada', new Date('2027-03-10T11:58'), { isAdrenaline: true, medicineId: 'bag' }),
  ]);
  await pressButton(/^Ada had adrenaline/);

  await pressButton('Undo dose 1');

  expect(await getUsedDeviceIds(services)).toEqual(['bag']);
});

test('changing the device in the dose form returns the first one to stock', async () => {
  const services = await recordFirstDose(TWO_DEVICES);
  await pressButton(/^Auto-injector.*Car/);
  await screen.findByText('It was a different device');

  await pressButton('Edit dose 1');
  await selectRadio('Auto-injector · Bag');
  await pressButton('Save dose');

  expect(await getUsedDeviceIds(services)).toEqual(['bag']);
});

describe('hours after a dose whose device was not named', () => {
  const PROMPT = /^Which of Ada’s devices was used/;

  async function openHomeInEvening() {
    const services = await recordFirstDose(TWO_DEVICES);
    setTime(services, '20:00');
    await restartApp(services);
    await screen.findByText(PROMPT);
    return services;
  }

  test('the banner on Home leads to marking the device as used', async () => {
    const services = await openHomeInEvening();

    await pressButton(PROMPT);
    await selectRadio('Auto-injector · Car');
    await pressButton('Save dose');

    expect(await getUsedDeviceIds(services)).toEqual(['car']);
  });

  test('replacing a device removes the banner', async () => {
    const services = await openHomeInEvening();

    await pressButton(/^Medicines/);
    await pressButton(/^Auto-injector.*Car/);
    await pressButton('Replace');
    await fillField('Expiry month', '03/2029');
    await pressButton('Save replacement');
    await screen.findByText('Auto-injector replaced.');
    await restartApp(services);

    await advanceTime(100);
    expect(screen.queryByText(PROMPT)).toBeNull();
  });
});

test('the timer starts while the database is not responding', async () => {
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

  test('returning to the app saves the dose', async () => {
    const services = await recordUnsavedDose();

    await setDeviceState(services, { storageMode: 'normal', isInForeground: false });
    await setDeviceState(services, { isInForeground: true });

    await screen.findByText(/Saved$/);
    expect(await readRecords(services, 'doseLog')).toHaveLength(1);
  });
});
