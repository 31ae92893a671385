import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import type { FakeServices } from '../../../dev/fakes';
import { buildChild } from '../../../dev/fixtures/children';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import {
  createTestServices,
  renderApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';

export const PLAN = { id: 'plan', childId: 'theo' };
export const plan = buildOitPlan(PLAN, {
  doseTimes: ['17:30'],
  restHours: 2,
  clinicRules: 'No dose with a fever.',
});

/** Ada is selected, and the clock starts at 19:30 on 9 January 2027. */
export async function renderHome(changes: RecordChange[]) {
  const services = createTestServices();
  services.device.setNow('2027-01-09T19:30');
  await renderApp([buildChild('Ada'), buildChild('Theo'), ...changes], services);
  await screen.findByText('Medicines');
  await waitForIdleDatabase();
  return services;
}

export async function resumeAt(services: FakeServices, localTime: string) {
  await setDeviceState(services, { isInForeground: false });
  services.device.setNow(localTime);
  await setDeviceState(services, { isInForeground: true });
}
