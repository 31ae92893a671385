import { screen } from '@testing-library/react-native';

import { openPlanAtNoon, readUsedDeviceIds, recordFirstDose } from './emergencyActions';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { readRecords, restartApp, waitForIdleDatabase } from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

const DEVICE = buildMedicine('ada', { id: 'bag', location: 'Bag' });

const SYRUPS = [
  buildMedicine('ada', { name: 'Cetirizine', kind: 'antihistamine', prescribedDose: '5 ml' }),
  buildMedicine('ada', { name: 'Loratadine', kind: 'antihistamine', prescribedDose: '10 ml' }),
];

async function openMedicine(name: RegExp, changes: Parameters<typeof openPlanAtNoon>[0]) {
  const services = await openPlanAtNoon(changes);
  for (const buttonName of ['Back', /^Medicines/, name]) {
    await pressButton(buttonName);
  }
  return services;
}

async function deleteFirstDose() {
  await pressButton('Edit dose 1');
  await pressButton('Delete dose');
  await screen.findByText('Dose deleted.');
  await waitForIdleDatabase();
}

describe('the amount', () => {
  test('follows the medicine until it is typed', async () => {
    await openMedicine(/^Cetirizine/, SYRUPS);
    await pressButton('Log a dose');

    await pressButton('Change');
    await selectRadio('Loratadine');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10 ml');
  });

  test('stays as typed when the medicine changes', async () => {
    await openMedicine(/^Cetirizine/, SYRUPS);
    await pressButton('Log a dose');
    await fillField('Amount', '2.5 ml');

    await pressButton('Change');
    await selectRadio('Loratadine');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2.5 ml');
  });

  test('of a saved dose stays when its medicine is corrected', async () => {
    const dose = buildDoseLog('ada', new Date('2027-03-10T09:00'), { drug: 'Cetirizine' });
    await openMedicine(/^Cetirizine/, [...SYRUPS, dose]);
    await pressButton(/^Cetirizine · 2.5 ml/);

    await selectRadio('Loratadine');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2.5 ml');
  });
});

test('an antihistamine is finished, never marked as used', async () => {
  await openMedicine(/^Cetirizine/, SYRUPS);

  await pressButton('Finished');

  expect(await screen.findByText('Finished 10 Mar 2027')).toBeOnTheScreen();
});

test('a dose from last year does not use the current device', async () => {
  const services = await openMedicine(/^Auto-injector/, [DEVICE]);
  await pressButton('Log a dose');

  await pickDate(/^Date/, '14/03/2026');
  await pressButton('Save dose');

  await screen.findByText('Dose recorded.');
  expect(await readUsedDeviceIds(services)).toEqual([]);
});

test('moving an old dose from a replaced device does not use the other device', async () => {
  const services = await openMedicine(/^Old pen/, [
    DEVICE,
    buildMedicine('ada', { id: 'old', name: 'Old pen', deviceIndex: 1 }),
    buildDoseLog('ada', new Date('2026-03-14T12:00'), {
      drug: 'Old pen',
      isAdrenaline: true,
      medicineId: 'old',
      deviceIndex: 0,
    }),
  ]);
  await pressButton('Back');
  await pressButton('Dose log');
  await pressButton(/^Old pen · 2.5 ml/);

  await selectRadio('Auto-injector');
  await pressButton('Save dose');

  await screen.findByText('Dose recorded.');
  expect(await readUsedDeviceIds(services)).toEqual([]);
});

describe('deleting a mistaken dose in its editor', () => {
  test('returns the device to stock, with its reminders', async () => {
    const services = await recordFirstDose([DEVICE]);
    expect(await readUsedDeviceIds(services)).toEqual(['bag']);

    await deleteFirstDose();

    expect(await readUsedDeviceIds(services)).toEqual([]);
    expect([...services.notificationScheduler.scheduledNotifications.values()]).toMatchObject([
      { category: 'adrenalineExpiry' },
      { category: 'adrenalineExpiry' },
    ]);
  });

  test('returns a device that a format 1 dose used', async () => {
    const givenAt = new Date('2027-03-10T11:58');
    const services = await openPlanAtNoon([
      buildMedicine('ada', { id: 'bag', usedAt: givenAt.toISOString() }),
      buildDoseLog('ada', givenAt, { isAdrenaline: true, medicineId: 'bag' }),
    ]);
    await pressButton(/^Ada had adrenaline/);

    await deleteFirstDose();

    expect(await readUsedDeviceIds(services)).toEqual([]);
  });

  test('leaves no blank diary entry', async () => {
    const services = await recordFirstDose();
    expect(await readRecords(services, 'reaction')).toHaveLength(1);

    await deleteFirstDose();

    expect(await readRecords(services, 'reaction')).toEqual([]);
  });

  test('uses the device again after a restore from Recently deleted', async () => {
    const services = await recordFirstDose([DEVICE]);
    await deleteFirstDose();
    await restartApp(services);

    for (const buttonName of ['Settings', /^Recently deleted/, /^Restore.*Auto-injector/]) {
      await pressButton(buttonName);
    }

    await screen.findByText(/restored\.$/);
    expect(await readUsedDeviceIds(services)).toEqual(['bag']);
  });

  test('uses the device again after Undo', async () => {
    const services = await recordFirstDose([DEVICE]);
    await deleteFirstDose();

    await pressButton('Undo');

    expect(await readUsedDeviceIds(services)).toEqual(['bag']);
  });
});

describe.each([
  ['2027-03-10T11:52', true],
  ['2027-03-09T19:00', false],
])('with a diary entry at %s', (time, isLinked) => {
  const entry = buildReaction('ada', {
    id: 'entry',
    food: 'Hummus wrap',
    occurredAt: new Date(time).toISOString(),
  });

  test(`a dose from the plan at noon has isLinked=${isLinked}`, async () => {
    const [dose] = await readRecords(await recordFirstDose([entry]), 'doseLog');

    expect(dose!.reactionId === 'entry').toBe(isLinked);
  });

  test(`a dose from the form at noon has isLinked=${isLinked}`, async () => {
    const services = await openMedicine(/^Cetirizine/, [...SYRUPS, entry]);
    await pressButton('Log a dose');

    await pressButton('Save dose');

    await screen.findByText('Dose recorded.');
    const [dose] = await readRecords(services, 'doseLog');
    expect(dose!.reactionId === 'entry').toBe(isLinked);
  });
});
