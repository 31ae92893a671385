import { buildDelete } from '@/domain/records/recordChanges';
import { FAMILY_ID } from '@/schemas/recordEnvelope';

import { buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { createSyncDevice, createSyncedDevices, syncDevices } from '../../support/syncDevice';

const FAMILY = [buildChild('Ada'), buildContact(FAMILY_ID, 'Clinic')];
const QUERY = { recordType: 'contact', childId: FAMILY_ID } as const;

test('a family record survives the deletion of the only child on every device', async () => {
  const { phone, tablet } = await createSyncedDevices(FAMILY);

  await phone.writeRecords(buildDelete('ada'));
  await syncDevices(phone, tablet);

  expect(await phone.repository.listRecords(QUERY)).toMatchObject([{ name: 'Clinic' }]);
  expect(await tablet.repository.listRecords(QUERY)).toMatchObject([{ name: 'Clinic' }]);
});

test('a backup restores a family record', async () => {
  const phone = await createSyncDevice(undefined, FAMILY);
  const newPhone = await createSyncDevice();

  await newPhone.importBackup(await phone.exportBackup());

  expect(await newPhone.repository.listRecords(QUERY)).toMatchObject([{ name: 'Clinic' }]);
});
