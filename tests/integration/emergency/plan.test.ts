import { screen, waitFor } from '@testing-library/react-native';

import { openEmergencyPlan } from './emergencyActions';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import {
  createTestServices,
  readRecords,
  renderApp,
  restartApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

describe('an unedited plan, offline in Australia', () => {
  function openOfflinePlan() {
    const services = createTestServices({ regionCode: 'AU', languageTag: 'en-US' });
    services.device.setState({ isOnline: false });
    return openEmergencyPlan([buildAllergy('ada', 'milk')], services);
  }

  test('lists the allergies', async () => {
    await openOfflinePlan();

    expect(screen.getByText('Milk')).toBeOnTheScreen();
  });

  test('shows the default steps', async () => {
    await openOfflinePlan();

    expect(screen.getAllByText(/^\d$/)).toHaveLength(11);
    expect(screen.getByText('Antihistamine does not treat anaphylaxis.')).toBeOnTheScreen();
  });

  test('dials 000', async () => {
    const services = await openOfflinePlan();

    await pressButton('Call 000');

    expect(services.dialer.dialedNumbers).toEqual(['000']);
  });
});

test('opening a plan stores nothing', async () => {
  const services = await openEmergencyPlan();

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
    await waitForIdleDatabase();
    return services;
  }

  test('the steps are shown', async () => {
    await openUnloadedPlan();

    expect(screen.getByText('Give the adrenaline auto-injector now')).toBeOnTheScreen();
  });

  test('the emergency number can be dialled', async () => {
    const services = await openUnloadedPlan();

    await pressButton('Call 999');

    expect(services.dialer.dialedNumbers).toEqual(['999']);
  });

  test('medicines and contacts are not reported as missing', async () => {
    await openUnloadedPlan();

    expect(screen.getAllByText('Auto-injector · 0.15 mg')).not.toHaveLength(0);
    expect(screen.queryByText(/No device is recorded|Add a contact/)).toBeNull();
  });
});

test('a medicine with a newer schemaVersion is reported as missing', async () => {
  const services = await openEmergencyPlan([buildMedicine('ada', { id: 'device' })]);
  const connection = await services.openSqlConnection();
  await connection.executeScript(
    "UPDATE records SET payload = json_set(payload, '$.schemaVersion', 99) WHERE id = 'device'"
  );
  await restartApp(services);

  await pressButton('Ada’s emergency plan');

  expect(await screen.findByText(/missing here, because they need a newer/)).toBeOnTheScreen();
});

test('without a dialler the number is shown to copy', async () => {
  const services = await openEmergencyPlan([buildContact('ada', 'Mum')]);
  await setDeviceState(services, { arePermissionsDenied: true });

  await pressButton(/^Call Mum/);
  await pressButton('Copy number');

  expect(await screen.findByText('Number copied.')).toBeOnTheScreen();
  expect(await services.clipboard.readText()).toBe('07700 900123');
});

test('the wake lock is held only while the full-screen plan is open', async () => {
  const { wakeLock } = await openEmergencyPlan();

  await pressButton('Show full screen');
  expect(wakeLock.tags.size).toBe(1);

  await pressButton('Back');
  expect(wakeLock.tags.size).toBe(0);
});

test('the shared plan contains the contacts and medicines', async () => {
  const services = await openEmergencyPlan([buildContact('ada', 'Mum'), buildMedicine('ada')]);

  await pressButton('Share as PDF');

  await waitFor(() => expect(services.documentExporter.documents).toHaveLength(1));
  expect(services.documentExporter.documents[0]?.html).toMatch(/0\.15 mg.*07700 900123/s);
});

test('a plan whose records cannot be read is not shared', async () => {
  const services = await openEmergencyPlan();
  await setDeviceState(services, { storageMode: 'failingReads' });

  await pressButton('Share as PDF');

  expect(await screen.findByText(/The PDF couldn’t be made/)).toBeOnTheScreen();
  expect(services.documentExporter.documents).toEqual([]);
});

test.each([
  ['Call 999 now', '999'],
  ['Phone Mum', '07700900123'],
])('the step button "%s" dials %s', async (buttonName, expected) => {
  const services = await openEmergencyPlan([
    buildAllergy('ada', 'milk', { type: 'intolerance' }),
    buildContact('ada', 'Nina', { role: 'Mum' }),
  ]);

  await pressButton(buttonName);

  expect(services.dialer.dialedNumbers).toEqual([expected]);
});
