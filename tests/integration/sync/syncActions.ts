import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import type { FakeServices } from '../../../dev/fakes';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import {
  createTestServices,
  renderApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { pressButton } from '../../support/userActions';

export const FAMILY = [buildChild('Ada'), buildAllergy('ada', 'milk'), buildAllergy('ada', 'egg')];

export function createICloudServices() {
  const services = createTestServices();
  Object.assign(services.cloud, { id: 'iCloud', signIn: undefined });
  return services;
}

export function findSyncIndicator(status: string) {
  return screen.findByRole('button', { name: `Sync status: ${status}` });
}

/** Launches the app, turns sync on, and returns to Home once it is up to date. */
export async function renderSyncedApp(
  changes: RecordChange[] = FAMILY,
  services = createTestServices()
) {
  await renderApp(changes, services);
  await pressButton('Sync status: Sync off');
  await pressButton('Sync with Google Drive');
  await screen.findByText('Up to date');
  await pressButton('Back');
  return services;
}

export async function returnToForeground(services: FakeServices) {
  await setDeviceState(services, { isInForeground: false });
  await setDeviceState(services, { isInForeground: true });
}

/** Writes `changes` on another device of the same cloud account, and syncs them to the app. */
export async function receiveChanges(services: FakeServices, ...changes: RecordChange[]) {
  const otherDevice = await createSyncDevice(services.cloud.account!);
  await otherDevice.runSync();
  await otherDevice.writeRecords(...changes);
  await otherDevice.runSync();
  await returnToForeground(services);
  await waitForIdleDatabase();
}

export async function openRestoreScreen() {
  await pressButton('I understand');
  await pressButton(/^Already use Pipkin/);
}
