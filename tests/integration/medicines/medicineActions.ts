import type { RecordChange } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { createTestServices, renderApp } from '../../support/renderApp';
import { fillField, pressButton, selectRadio } from '../../support/userActions';

type MedicineFields = Parameters<typeof buildMedicine>[1];

export function buildInjector(fields?: MedicineFields) {
  return buildMedicine('ada', { id: 'injector', expiry: '2028-03', ...fields });
}

export function buildSyrup(fields?: MedicineFields) {
  return buildMedicine('ada', {
    id: 'syrup',
    name: 'Cetirizine syrup',
    kind: 'antihistamine',
    prescribedDose: '2.5 ml',
    expiry: null,
    ...fields,
  });
}

/** Launches the app at 12:00 local time on 9 January 2027, with Ada selected and Theo stored. */
export function renderMedicineFamily(changes: RecordChange[], services = createTestServices()) {
  services.device.setNow('2027-01-09T12:00');
  return renderApp([buildChild('Ada'), buildChild('Theo'), ...changes], services);
}

export async function openMedicine(name: RegExp) {
  await pressButton(/^Medicines/);
  await pressButton(name);
}

export async function fillNewInjector() {
  await pressButton(/^Medicines/);
  await pressButton('Add medicine');
  await selectRadio('Auto-injector');
  await fillField('Name', 'Junior pen');
}

export async function addInjector(expiryMonth: string) {
  await fillNewInjector();
  await fillField('Expiry month', expiryMonth);
  await pressButton('Save medicine');
}

export async function deleteInjector() {
  await openMedicine(/^Auto-injector/);
  await pressButton('Edit medicine');
  await pressButton('Delete medicine');
}
