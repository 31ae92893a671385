import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import type { FakeServices } from '../../../dev/fakes';
import { buildChild } from '../../../dev/fixtures/children';
import { createTestServices, renderApp, waitForIdleDatabase } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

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
