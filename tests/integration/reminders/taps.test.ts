import { act, screen } from '@testing-library/react-native';

import type { ReminderTarget } from '@/schemas/reminderTarget';

import { oitPlan, theoInjector, theoTarget, waitForNotifications } from './reminderActions';
import type { FakeServices } from '../../../dev/fakes';
import { createTestServices, restartApp, waitForIdleDatabase } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { fillNewInjector, renderMedicineFamily } from '../medicines/medicineActions';

function tapNotification(services: FakeServices, target: ReminderTarget) {
  return act(async () => services.notificationScheduler.tapNotification(target));
}

function launchFromTap(target: ReminderTarget) {
  const services = createTestServices();
  services.notificationScheduler.tapNotification(target);
  return renderMedicineFamily([theoInjector], services);
}

describe('a tap', () => {
  test('that launches the app opens the medicine of its child', async () => {
    await launchFromTap(theoTarget);

    expect(await screen.findByText('School office')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Theo’s medicine' })).toBeOnTheScreen();
  });

  test('is not replayed at the next launch', async () => {
    const services = await launchFromTap(theoTarget);
    await screen.findByText('School office');

    await restartApp(services);
    await waitForIdleDatabase();

    expect(screen.getByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
  });

  test('on an OIT reminder opens the plan', async () => {
    const services = await renderMedicineFamily([oitPlan]);
    const [notification] = await waitForNotifications(services, 1);

    await tapNotification(services, notification!.target);

    expect(await screen.findByRole('heading', { name: 'Peanut OIT' })).toBeOnTheScreen();
  });

  test.each([{ recordId: 'deleted' }, { childId: 'deleted' }])(
    'with %j shows the deleted state, which links to Home',
    async ids => {
      await launchFromTap({ ...theoTarget, ...ids });
      await screen.findByText('This was deleted');

      await pressButton('Go back');

      expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
    }
  );

  test('keeps an open draft', async () => {
    const services = await renderMedicineFamily([theoInjector]);
    await fillNewInjector();

    await tapNotification(services, theoTarget);
    await screen.findByText('School office');
    await pressButton('Back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Junior pen');
  });
});
