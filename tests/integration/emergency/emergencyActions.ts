import { screen } from '@testing-library/react-native';

import { openDatabase } from '@/database/database';
import { readMedicinePage } from '@/database/queries/medicineStock';
import { createRecordRepository } from '@/database/recordRepository';
import type { RecordChange } from '@/domain/records/recordChanges';
import { PROMPT_POLL_INTERVAL_MS } from '@/store/emergency/promptListener';

import type { FakeServices } from '../../../dev/fakes';
import { buildChild } from '../../../dev/fixtures/children';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import {
  advanceTime,
  createTestServices,
  renderApp,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

export const TWO_DEVICES = [
  buildMedicine('ada', { id: 'bag', location: 'Bag' }),
  buildMedicine('ada', { id: 'car', location: 'Car' }),
];

/** Opens Ada's plan and waits until its records have loaded. */
export async function openEmergencyPlan(
  changes: RecordChange[] = [],
  services = createTestServices()
) {
  await renderApp([buildChild('Ada'), ...changes], services);
  await pressButton('Ada’s emergency plan');
  await screen.findByRole('button', { name: 'Edit this plan' });
  await waitForIdleDatabase();
  return services;
}

export function setTime(services: FakeServices, timeOfDay: string) {
  services.device.setNow(`2027-03-10T${timeOfDay}`);
}

export function openPlanAtNoon(changes: RecordChange[] = []) {
  const services = createTestServices();
  setTime(services, '12:00');
  return openEmergencyPlan(changes, services);
}

export async function recordFirstDose(changes: RecordChange[] = []) {
  const services = await openPlanAtNoon(changes);
  await pressButton('Adrenaline given');
  await screen.findByText(/Saved$/);
  return services;
}

export async function recordSecondDose(services: FakeServices) {
  setTime(services, '12:06');
  await pressButton('Second dose given');
  await screen.findByRole('button', { name: 'Edit dose 2' });
}

export async function readUsedDeviceIds(services: FakeServices) {
  await waitForIdleDatabase();
  const { records } = await readMedicinePage(
    createRecordRepository(await openDatabase(await services.openSqlConnection()), services)
  );
  return records.filter(medicine => medicine.usedAt !== null).map(medicine => medicine.id);
}

export async function advanceClock(services: FakeServices, timeOfDay: string) {
  await waitForIdleDatabase();
  setTime(services, timeOfDay);
  await advanceTime(PROMPT_POLL_INTERVAL_MS);
}

export async function listTimerNotifications({ notificationScheduler }: FakeServices) {
  await waitForIdleDatabase();
  return [...notificationScheduler.scheduledNotifications.values()].filter(
    ({ category }) => category === 'adrenalineTimer'
  );
}

export function buildAdrenalineDose(
  timeOfDay: string,
  fields: Parameters<typeof buildDoseLog>[2] = {}
) {
  return buildDoseLog('ada', new Date(`2027-03-10T${timeOfDay}`), {
    isAdrenaline: true,
    ...fields,
  });
}
