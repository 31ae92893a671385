import { screen } from '@testing-library/react-native';

import {
  buildAdrenalineDose,
  openPlanAtNoon,
  readUsedDeviceIds,
  recordFirstDose,
  recordSecondDose,
  setTime,
  TWO_DEVICES,
} from './emergencyActions';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { restartApp, waitForIdleDatabase } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

test('the only device is marked as used', async () => {
  const services = await recordFirstDose(TWO_DEVICES.slice(0, 1));

  expect(await readUsedDeviceIds(services)).toEqual(['bag']);
});

test('the only device returns to stock when a different one was used', async () => {
  const services = await recordFirstDose(TWO_DEVICES.slice(0, 1));
  expect(await readUsedDeviceIds(services)).toEqual(['bag']);

  await pressButton('It was a different device');

  expect(await readUsedDeviceIds(services)).toEqual([]);
});

test('only the selected one of several devices is marked as used', async () => {
  const services = await recordFirstDose(TWO_DEVICES);
  expect(await readUsedDeviceIds(services)).toEqual([]);

  await pressButton(/^Auto-injector.*Car/);

  expect(await readUsedDeviceIds(services)).toEqual(['car']);
});

test('a second dose is not assumed to come from the remaining device', async () => {
  const services = await recordFirstDose(TWO_DEVICES);
  await pressButton(/^Auto-injector.*Car/);

  await recordSecondDose(services);

  expect(await readUsedDeviceIds(services)).toEqual(['car']);
});

test('Undo returns the device to stock', async () => {
  const services = await recordFirstDose(TWO_DEVICES.slice(0, 1));
  expect(await readUsedDeviceIds(services)).toEqual(['bag']);

  await pressButton('Undo dose 1');

  expect(await readUsedDeviceIds(services)).toEqual([]);
});

test('Undo then Put back keeps the chosen device', async () => {
  const services = await recordFirstDose(TWO_DEVICES);
  await pressButton(/^Auto-injector.*Car/);
  await screen.findByText('It was a different device');
  await pressButton('Undo dose 1');

  await pressButton('Put back');

  expect(await readUsedDeviceIds(services)).toEqual(['car']);
});

test('Undo does not restore a device that was already used before the dose', async () => {
  const services = await openPlanAtNoon([
    buildMedicine('ada', { id: 'bag', usedAt: '2027-01-01T12:00:00.000Z' }),
    buildAdrenalineDose('11:58', { medicineId: 'bag' }),
  ]);
  await pressButton(/^Ada had adrenaline/);

  await pressButton('Undo dose 1');

  expect(await readUsedDeviceIds(services)).toEqual(['bag']);
});

test('changing the device in the dose form returns the first one to stock', async () => {
  const services = await recordFirstDose(TWO_DEVICES);
  await pressButton(/^Auto-injector.*Car/);
  await screen.findByText('It was a different device');

  await pressButton('Edit dose 1');
  await selectRadio('Auto-injector · Bag');
  await pressButton('Save dose');

  expect(await readUsedDeviceIds(services)).toEqual(['bag']);
});

describe('eight hours after a dose without a selected device', () => {
  const PROMPT = /^Which of Ada’s devices was used/;

  async function openHomeInEvening() {
    const services = await recordFirstDose(TWO_DEVICES);
    setTime(services, '20:00');
    await restartApp(services);
    await screen.findByText(PROMPT);
    return services;
  }

  test('the Home banner opens the form that marks the device as used', async () => {
    const services = await openHomeInEvening();

    await pressButton(PROMPT);
    await selectRadio('Auto-injector · Car');
    await pressButton('Save dose');

    expect(await readUsedDeviceIds(services)).toEqual(['car']);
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

    await waitForIdleDatabase();
    expect(screen.queryByText(PROMPT)).toBeNull();
  });
});
