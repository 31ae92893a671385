import type { RecordChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

export async function openDiary(changes: RecordChange[] = []) {
  const services = await renderApp([buildChild('Ada'), buildChild('Theo'), ...changes]);
  await pressButton(/^Reaction diary/);
  return services;
}
