import { screen, waitFor } from '@testing-library/react-native';

import { waitForNotifications } from './reminderActions';
import { createTestServices, setDeviceState, waitForIdleDatabase } from '../../support/renderApp';
import { pressButton, selectRadio } from '../../support/userActions';
import {
  addInjector,
  buildInjector,
  fillNewInjector,
  renderMedicineFamily,
} from '../medicines/medicineActions';

function createServicesWithRequestablePermission() {
  const services = createTestServices();
  services.notificationScheduler.permission = 'requestable';
  return services;
}

function renderWithDeniedPermission() {
  const services = createTestServices();
  services.device.setState({ arePermissionsDenied: true });
  return renderMedicineFamily([buildInjector({ expiry: '2027-01-19' })], services);
}

describe('permission', () => {
  test('is not requested for a medicine without reminders', async () => {
    const services = await renderMedicineFamily([], createServicesWithRequestablePermission());

    await fillNewInjector();
    await selectRadio('Antihistamine');
    await pressButton('Save medicine');

    await screen.findByText('No expiry date recorded');
    expect(services.notificationScheduler.permission).toBe('requestable');
  });

  test('is requested for an adrenaline device without an expiry', async () => {
    const services = await renderMedicineFamily([], createServicesWithRequestablePermission());

    await addInjector('');

    await waitFor(() => expect(services.notificationScheduler.permission).toBe('granted'));
  });

  test('is requested when the first reminder is saved', async () => {
    const services = await renderMedicineFamily([], createServicesWithRequestablePermission());

    await addInjector('03/2028');

    await waitForNotifications(services, 2);
    expect(services.notificationScheduler.permission).toBe('granted');
  });

  test('a failed request does not fail the save', async () => {
    const services = await renderMedicineFamily([], createServicesWithRequestablePermission());
    jest
      .spyOn(services.notificationScheduler, 'requestPermission')
      .mockRejectedValue(new Error('Simulated prompt failure'));

    await addInjector('03/2028');

    expect(await screen.findByText('Expires March 2028')).toBeOnTheScreen();
  });

  test('can be granted for medicines that another device added', async () => {
    const services = await renderMedicineFamily(
      [buildInjector()],
      createServicesWithRequestablePermission()
    );

    await pressButton(/^Medicines/);
    await screen.findByText('Expires March 2028');
    await pressButton('Turn on reminders');

    await waitForNotifications(services, 2);
    expect(screen.queryByText('Reminders aren’t on yet')).not.toBeOnTheScreen();
  });

  test('when denied, only the banner shows', async () => {
    const services = await renderWithDeniedPermission();

    expect(await screen.findByText('Auto-injector expires in 10 days')).toBeOnTheScreen();
    expect(services.notificationScheduler.scheduledNotifications.size).toBe(0);
  });

  test('when denied, the notice opens the system settings', async () => {
    const services = await renderWithDeniedPermission();

    await pressButton(/expires in 10 days/);
    await pressButton('Open phone settings');

    expect(services.systemUi.openedUrls).toEqual(['app-settings:']);
  });

  test('when granted in the system settings, reminders are scheduled on foreground', async () => {
    const services = await renderWithDeniedPermission();
    await waitForIdleDatabase();

    await setDeviceState(services, { isInForeground: false, arePermissionsDenied: false });
    await setDeviceState(services, { isInForeground: true });

    expect(await waitForNotifications(services, 1)).toMatchObject([
      { title: 'Ada: Auto-injector expires today' },
    ]);
  });
});

describe('exact alarms', () => {
  async function saveInjectorWithInexactAlarms() {
    const services = createTestServices();
    services.notificationScheduler.isExactAlarmGranted = false;
    await renderMedicineFamily([], services);
    await addInjector('03/2028');
    return services;
  }

  test('are requested when an adrenaline device is saved', async () => {
    const { notificationScheduler } = await saveInjectorWithInexactAlarms();

    await pressButton('Open setting');

    await waitFor(() => expect(notificationScheduler.isExactAlarmGranted).toBe(true));
  });

  test('can be allowed later from the notice', async () => {
    await saveInjectorWithInexactAlarms();
    await pressButton('Not now');

    await pressButton('Allow on-time reminders');

    await waitFor(() =>
      expect(screen.queryByText('Reminders may arrive late')).not.toBeOnTheScreen()
    );
  });
});

describe('saving an adrenaline expiry', () => {
  test('offers the hibernation setting', async () => {
    const { systemUi } = await renderMedicineFamily([]);
    await addInjector('03/2028');

    await pressButton('Open app settings');

    expect(systemUi.openedUrls).toEqual(['app-settings:']);
  });

  test('closes the prompt after the calendar event on a phone without hibernation', async () => {
    const services = createTestServices();
    services.notificationScheduler.canHibernate = false;
    await renderMedicineFamily([], services);
    await addInjector('03/2028');

    await pressButton('Add to calendar');

    await waitFor(() => expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen());
  });

  test('shows the prompt below the tools on Home', async () => {
    await renderMedicineFamily([]);
    await addInjector('03/2028');
    await screen.findByText('Add to calendar');

    await pressButton('Back');

    const titles = await screen.findAllByText(/^(Out and about|Add to calendar)$/);
    expect(titles[1]).toHaveTextContent('Add to calendar');
  });

  test('does not show the prompt for a sibling', async () => {
    await renderMedicineFamily([]);
    await addInjector('03/2028');
    await screen.findByText('Add to calendar');

    await pressButton('Back');
    await selectRadio('Theo');
    await waitForIdleDatabase();

    expect(screen.queryByText('Add to calendar')).not.toBeOnTheScreen();
  });

  test('offers a calendar event on the warning day', async () => {
    const { calendar } = await renderMedicineFamily([]);
    await addInjector('03/2028');

    await pressButton('Add to calendar');

    expect(calendar.openedEvents).toMatchObject([
      { title: 'Ada: Junior pen expires March 2028', startDate: new Date('2028-03-01T09:00') },
    ]);
  });
});
