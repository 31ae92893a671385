import { screen } from '@testing-library/react-native';

import type { RecordChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { createTestServices, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

/** Opens Ada's plan and waits until its records have loaded. */
export async function openPlan(changes: RecordChange[] = [], services = createTestServices()) {
  await renderApp([buildChild('Ada'), ...changes], services);
  await pressButton('Ada’s emergency plan');
  await screen.findByRole('heading', { name: 'Edit this plan' });
  return services;
}
