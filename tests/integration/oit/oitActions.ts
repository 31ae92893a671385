import type { RecordChange } from '@/domain/records/recordChanges';
import type { RecordFields } from '@/schemas/records';

import { buildChild } from '../../../dev/fixtures/children';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { createTestServices, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

export const PLAN = { id: 'plan', childId: 'theo' };

/** Returns an instant in March 2027, in local time. The clock starts on day 20 at 18:00. */
export function getInstant(day: number, hour: number) {
  return new Date(2027, 2, day, hour).toISOString();
}

export function renderOitFamily(changes: RecordChange[]) {
  const services = createTestServices();
  services.device.setNow(getInstant(20, 18));
  return renderApp([buildChild('Theo'), ...changes], services);
}

/** Opens a plan of 120 mg once a day from Home. */
export async function openOitPlan(
  doses: RecordChange[] = [],
  planFields: Partial<RecordFields<'oitPlan'>> = {}
) {
  const services = await renderOitFamily([buildOitPlan(PLAN, planFields), ...doses]);
  await pressButton(/^OIT doses.*Peanut/);
  return services;
}
