import { screen, waitFor } from '@testing-library/react-native';

import { lightTheme } from '@/styles/theme';

import { buildInjector, buildSyrup, renderMedicineFamily } from './medicineActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import {
  advanceTime,
  restartApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const CLOCK_POLL_INTERVAL_MS = 30_000;
const DANGER_STYLE = { backgroundColor: lightTheme.tones.danger.fill };
const WARNING_STYLE = { backgroundColor: lightTheme.tones.warning.fill };

function findBanner(name: RegExp) {
  return screen.findByRole('button', { name });
}

function buildInjectors(count: number, expiry: string) {
  return Array.from({ length: count }, () => buildMedicine('ada', { expiry }));
}

async function advancePastMidnight(services: FakeServices) {
  services.device.setNow('2027-01-09T23:59:50');
  await advanceTime(2 * CLOCK_POLL_INTERVAL_MS);
}

test('the banner of an unselected child opens that child’s medicine', async () => {
  await renderMedicineFamily([buildMedicine('theo', { expiry: '2026-12' })]);

  await pressButton(/^Auto-injector has expired.*Theo/);

  expect(await screen.findByText('Expired December 2026')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Theo’s medicine' })).toBeOnTheScreen();
});

test('an adrenaline device without an expiry shows a warning banner', async () => {
  await renderMedicineFamily([buildInjector({ expiry: null })]);

  expect(await findBanner(/has no expiry date recorded/)).toHaveStyle(WARNING_STYLE);
});

test('a banner appears when the date changes with the app open', async () => {
  const services = await renderMedicineFamily([buildInjector({ expiry: '2027-02-09' })]);
  await waitForIdleDatabase();
  expect(screen.queryByText(/expires/)).not.toBeOnTheScreen();

  await advancePastMidnight(services);

  expect(await findBanner(/expires in 30 days/)).toBeOnTheScreen();
});

test('a banner changes to the danger tone at the end of the expiry day', async () => {
  const services = await renderMedicineFamily([buildInjector({ expiry: '2027-01-09' })]);
  await findBanner(/expires today/);

  await advancePastMidnight(services);

  expect(await findBanner(/has expired/)).toHaveStyle(DANGER_STYLE);
});

test('logging a dose removes the overdue banner', async () => {
  await renderMedicineFamily([buildSyrup({ dailyTimes: ['08:00'] })]);

  await pressButton(/^Cetirizine syrup: no dose recorded for 08:00/);
  await pressButton('Log a dose');
  await pressButton('Save dose');
  await screen.findByText('Dose recorded.');
  await pressButton('Back');

  await waitForIdleDatabase();
  expect(screen.queryByText(/no dose recorded/)).not.toBeOnTheScreen();
});

test('the collapsed banner list includes the danger banner', async () => {
  await renderMedicineFamily([...buildInjectors(4, '2027-01'), ...buildInjectors(1, '2026-12')]);

  await screen.findByRole('button', { name: 'Show 3 more' });

  expect(screen.getByText('Auto-injector has expired')).toBeOnTheScreen();
});

test('the expand button counts the hidden danger banners', async () => {
  await renderMedicineFamily([...buildInjectors(1, '2027-01'), ...buildInjectors(3, '2026-12')]);

  await pressButton('Show 2 more (1 urgent)');

  expect(screen.getAllByText('Auto-injector has expired')).toHaveLength(3);
});

test('a medicine with a newer schemaVersion shows a banner', async () => {
  const services = await renderMedicineFamily([buildInjector()]);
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
    const services = await renderMedicineFamily([buildInjector({ expiry: '2026-12' })]);
    await findBanner(/has expired/);
    await setDeviceState(services, { storageMode: 'failingReads' });
    await advancePastMidnight(services);
    return services;
  }

  test('a failure banner is shown with the cached banners', async () => {
    await renderFailedLoad();

    expect(await findBanner(/^Medicine warnings may be missing/)).toHaveStyle(WARNING_STYLE);
    expect(screen.getByText('Auto-injector has expired')).toBeOnTheScreen();
  });

  test('pressing the failure banner retries the query', async () => {
    const services = await renderFailedLoad();
    await findBanner(/^Medicine warnings may be missing/);
    await setDeviceState(services, { storageMode: 'normal' });

    await pressButton(/^Medicine warnings may be missing/);

    await waitFor(() =>
      expect(screen.queryByText('Medicine warnings may be missing')).not.toBeOnTheScreen()
    );
  });
});
