import { screen } from '@testing-library/react-native';

import { createStore } from '@/store/createStore';
import { publishWriteResult } from '@/store/recordThunks';
import { createStoreContext } from '@/store/storeContext';

import { oitPlan, theoInjector, theoTarget, waitForNotifications } from './reminderActions';
import { buildChild } from '../../../dev/fixtures/children';
import { createTestServices, waitForIdleDatabase } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { deleteChild } from '../children/childActions';
import {
  buildInjector,
  deleteInjector,
  openMedicine,
  renderMedicineFamily,
} from '../medicines/medicineActions';

test('deleting a medicine cancels its reminders', async () => {
  const services = await renderMedicineFamily([buildInjector(), theoInjector]);
  await waitForNotifications(services, 4);

  await deleteInjector();

  expect(await waitForNotifications(services, 2)).toMatchObject([
    { target: theoTarget },
    { target: theoTarget },
  ]);
});

test('deleting a child cancels their medicine and OIT reminders', async () => {
  const services = await renderMedicineFamily([buildInjector(), oitPlan, theoInjector]);
  await waitForNotifications(services, 5);

  await deleteChild('Ada');

  expect(await waitForNotifications(services, 2)).toMatchObject([
    { target: theoTarget },
    { target: theoTarget },
  ]);
});

test('a synced medicine gets its reminders', async () => {
  const services = createTestServices();
  const context = await createStoreContext(services);
  const store = await createStore(context);
  const result = await context.recordRepository.writeRecords([buildChild('Theo'), theoInjector]);

  await store.dispatch(publishWriteResult(result, 'cloud'));

  const [notification] = await waitForNotifications(services, 2);
  expect(notification?.target).toEqual(theoTarget);
});

test('a change during a slow reconciliation leaves no stale reminder', async () => {
  const services = createTestServices();
  const permission = Promise.withResolvers<'granted'>();
  jest
    .spyOn(services.notificationScheduler, 'getPermission')
    .mockReturnValueOnce(permission.promise);
  await renderMedicineFamily([buildInjector()], services);
  await openMedicine(/^Auto-injector/);
  await pressButton('Mark as used');
  await screen.findByText('Used 9 Jan 2027');

  permission.resolve('granted');
  await waitForIdleDatabase();

  expect(services.notificationScheduler.scheduledNotifications.size).toBe(0);
});
