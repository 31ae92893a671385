import { screen } from '@testing-library/react-native';

import { openPlan } from './openPlan';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import {
  advanceTime,
  createTestServices,
  readRecords,
  renderApp,
  restartApp,
  setDeviceState,
} from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

test('acceptance 12: tapping a contact opens the dialler with that number', async () => {
  const services = await openPlan([
    buildContact('ada', 'Mum', { phone: '07700 900456' }),
    buildContact('ada', 'Dad', { phone: '+44 (0)7700 900-123', order: 1 }),
  ]);

  await pressButton(/^Call Dad/);

  expect(services.dialer.dialedNumbers).toEqual(['+447700900123']);
});

test('an unedited plan in Australia is complete offline and dials 000', async () => {
  const services = createTestServices({ regionCode: 'AU', languageTag: 'en-US' });
  services.device.setState({ isOnline: false });
  await openPlan([buildAllergy('ada', 'milk')], services);

  await pressButton('Call 000');

  expect(screen.getByText('Milk')).toBeOnTheScreen();
  expect(screen.getAllByRole('listitem')).toHaveLength(11);
  expect(screen.getByText('Call 000 and say “anaphylaxis”')).toBeOnTheScreen();
  expect(screen.getByText('Antihistamine does not treat anaphylaxis.')).toBeOnTheScreen();
  expect(services.dialer.dialedNumbers).toEqual(['000']);
});

test('opening a plan stores nothing', async () => {
  const services = await openPlan();

  expect(await readRecords(services, 'actionPlan')).toEqual([]);
});

test('Home opens the plan of a child who is not the selected one', async () => {
  await renderApp([buildChild('Ada'), buildChild('Theo')]);

  await pressButton('Theo’s emergency plan');

  expect(await screen.findByText('Lay Theo flat, legs raised')).toBeOnTheScreen();
});

test('changing the weight changes no dose', async () => {
  await renderApp([buildChild('Ada', { weightKg: 12 }), buildMedicine('ada')]);
  await pressButton('Edit Ada');
  await fillField('Weight in kg', '45');
  await pressButton('Save child');

  await pressButton('Ada’s emergency plan');

  await screen.findByText('0.15 mg');
  expect(screen.getByText('45 kg')).toBeOnTheScreen();
  expect(screen.getAllByText(/\d mg/)).toEqual(screen.getAllByText(/0\.15 mg/));
});

describe.each(['stalled', 'failingReads'] as const)('with storageMode=%s', storageMode => {
  async function openUnloadedPlan() {
    const services = await renderApp([
      buildChild('Ada'),
      buildChild('Theo'),
      buildMedicine('theo'),
    ]);
    await setDeviceState(services, { storageMode });
    await pressButton('Theo’s emergency plan');
    await advanceTime(100);
    return services;
  }

  test('the steps and the emergency call still work', async () => {
    const services = await openUnloadedPlan();

    await pressButton('Call 999');

    expect(screen.getByText('Give adrenaline now')).toBeOnTheScreen();
    expect(services.dialer.dialedNumbers).toEqual(['999']);
  });

  test('medicines and contacts are not reported as missing', async () => {
    await openUnloadedPlan();

    expect(screen.getAllByText(/medicine list hasn’t loaded/)).not.toHaveLength(0);
    expect(screen.queryByText(/No device is recorded|Add a contact/)).toBeNull();
  });
});

test('a medicine that only a later release can read is reported as missing', async () => {
  const services = await openPlan([buildMedicine('ada', { id: 'device' })]);
  const connection = await services.openSqlConnection();
  await connection.executeScript(
    "UPDATE records SET payload = json_set(payload, '$.schemaVersion', 99) WHERE id = 'device'"
  );
  await restartApp(services);

  await pressButton('Ada’s emergency plan');

  expect(await screen.findByText(/missing here, because they need a newer/)).toBeOnTheScreen();
});

test('without a dialler the number is shown to copy', async () => {
  const services = await openPlan([buildContact('ada', 'Mum')]);
  await setDeviceState(services, { arePermissionsDenied: true });

  await pressButton(/^Call Mum/);
  await pressButton('Copy number');

  expect(await screen.findByText('Number copied.')).toBeOnTheScreen();
  expect(await services.clipboard.readText()).toBe('07700 900123');
});

test('the screen stays awake only while the full-screen plan is open', async () => {
  const { wakeLock } = await openPlan();

  await pressButton('Show full screen');
  expect(wakeLock.tags.size).toBe(1);

  await pressButton('Back');
  expect(wakeLock.tags.size).toBe(0);
});

test('the shared plan holds the contacts and medicines', async () => {
  const services = await openPlan([buildContact('ada', 'Mum'), buildMedicine('ada')]);

  await pressButton('Share as PDF');
  await advanceTime(100);

  expect(services.documentExporter.documents[0]?.html).toMatch(/0\.15 mg.*07700 900123/s);
});

test('a plan whose records cannot be read is not shared', async () => {
  const services = await openPlan();
  await setDeviceState(services, { storageMode: 'failingReads' });

  await pressButton('Share as PDF');

  expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
  expect(services.documentExporter.documents).toEqual([]);
});
