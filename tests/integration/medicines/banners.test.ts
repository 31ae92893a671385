import { screen } from '@testing-library/react-native';

import { lightTheme } from '@/styles/theme';

import { buildInjector, buildSyrup, fillNewInjector, renderFamily } from './medicineSupport';
import type { FakeServices } from '../../../dev/fakes';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { advanceTime, restartApp, setDeviceState } from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

const RED_STYLE = { backgroundColor: lightTheme.tones.danger.fill };
const AMBER_STYLE = { backgroundColor: lightTheme.tones.warning.fill };

function findBanner(name: RegExp) {
  return screen.findByRole('button', { name });
}

function buildInjectors(count: number, expiry: string) {
  return Array.from({ length: count }, () => buildMedicine('ada', { expiry }));
}

async function advancePastMidnight(services: FakeServices) {
  services.device.setNow('2027-01-09T23:59:50');
  await advanceTime(60_000);
}

test('acceptance 9: an auto-injector that expires in 10 days raises a banner', async () => {
  await renderFamily([]);

  await fillNewInjector();
  await selectRadio('Exact day');
  await pickDate('Expiry date', '19/01/2027');
  await fillField('Days of warning', '30');
  await pressButton('Save medicine');
  await screen.findByText('Expires in 10 days');
  await pressButton('Back');

  expect(await findBanner(/^Junior pen expires in 10 days/)).toHaveStyle(AMBER_STYLE);
});

test('the banner of an unselected child opens that child’s medicine', async () => {
  await renderFamily([buildMedicine('theo', { expiry: '2026-12' })]);

  await pressButton(/^Auto-injector has expired.*Theo/);

  expect(await screen.findByText('Expired December 2026')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Theo’s medicine' })).toBeOnTheScreen();
});

test('an adrenaline device without an expiry raises an amber banner', async () => {
  await renderFamily([buildInjector({ expiry: null })]);

  expect(await findBanner(/has no expiry date recorded/)).toHaveStyle(AMBER_STYLE);
});

test('a banner appears when the date changes with the app open', async () => {
  const services = await renderFamily([buildInjector({ expiry: '2027-02-09' })]);
  await screen.findByText('1 medicine');
  expect(screen.queryByText(/expires/)).not.toBeOnTheScreen();

  await advancePastMidnight(services);

  expect(await findBanner(/expires in 30 days/)).toBeOnTheScreen();
});

test('a banner turns red at the end of the expiry day', async () => {
  const services = await renderFamily([buildInjector({ expiry: '2027-01-09' })]);
  await findBanner(/expires today/);

  await advancePastMidnight(services);

  expect(await findBanner(/has expired/)).toHaveStyle(RED_STYLE);
});

test('logging a dose removes the overdue banner', async () => {
  await renderFamily([buildSyrup({ dailyTimes: ['08:00'] })]);

  await pressButton(/^Cetirizine syrup: no dose recorded for 08:00/);
  await pressButton('Log a dose');
  await pressButton('Save dose');
  await screen.findByText('Dose recorded.');
  await pressButton('Back');

  await screen.findByText('1 medicine');
  expect(screen.queryByText(/no dose recorded/)).not.toBeOnTheScreen();
});

test('collapsed banners keep the red one in view', async () => {
  await renderFamily([...buildInjectors(4, '2027-01'), ...buildInjectors(1, '2026-12')]);

  await screen.findByRole('button', { name: 'Show 3 more' });

  expect(screen.getByText('Auto-injector has expired')).toBeOnTheScreen();
});

test('the expand button counts the red banners that it reveals', async () => {
  await renderFamily([...buildInjectors(1, '2027-01'), ...buildInjectors(3, '2026-12')]);

  await pressButton('Show 2 more (1 urgent)');

  expect(screen.getAllByText('Auto-injector has expired')).toHaveLength(3);
});

test('a medicine that this release cannot read raises a banner', async () => {
  const services = await renderFamily([buildInjector()]);
  const connection = await services.openSqlConnection();
  await connection.runStatement(
    `UPDATE records SET payload = json_set(payload, '$.schemaVersion', 99) WHERE id = ?`,
    ['injector']
  );

  await restartApp(services);

  expect(await screen.findByText('Medicine warnings may be missing')).toBeOnTheScreen();
});

describe('after a failed load', () => {
  async function renderFailedLoad() {
    const services = await renderFamily([buildInjector({ expiry: '2026-12' })]);
    await findBanner(/has expired/);
    await setDeviceState(services, { storageMode: 'failingReads' });
    await advancePastMidnight(services);
    return services;
  }

  test('a failure banner joins the known banners', async () => {
    await renderFailedLoad();

    expect(await findBanner(/^Medicine warnings may be missing/)).toHaveStyle(AMBER_STYLE);
    expect(screen.getByText('Auto-injector has expired')).toBeOnTheScreen();
  });

  test('pressing the failure banner loads again', async () => {
    const services = await renderFailedLoad();
    await findBanner(/^Medicine warnings may be missing/);
    await setDeviceState(services, { storageMode: 'normal' });

    await pressButton(/^Medicine warnings may be missing/);
    await advanceTime(0);

    expect(screen.queryByText('Medicine warnings may be missing')).not.toBeOnTheScreen();
  });
});
