import { z } from 'zod';

import { openDatabase } from '@/database/database';
import { selectSyncCounts } from '@/database/sync/syncState';
import { contactSchema } from '@/schemas/actionPlan';
import { defineRecord } from '@/schemas/recordDefinition';
import { RECORD_DEFINITIONS } from '@/schemas/records';

import { buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { createSyncDevice, readCloudRecord, type SyncDevice } from '../../support/syncDevice';

const CONTACT = { ...buildContact('ada', 'Nina', { role: 'Mum' }), id: 'nina' };

/** Defines a next contact version, which replaces `role` with a searchable `relation`. */
function raiseContactVersion() {
  const definition = defineRecord(
    contactSchema.omit({ role: true }).extend({ relation: z.string() }),
    {
      version: RECORD_DEFINITIONS.contact.version + 1,
      upgradeRecord: ({ role, ...record }) => ({ ...record, relation: z.string().parse(role) }),
      sortField: 'order',
      searchFields: ['relation'],
      transferPriority: 'emergency',
      deletionRule: 'revivable',
    }
  );
  return jest.replaceProperty(RECORD_DEFINITIONS, 'contact', definition as never);
}

function createPhone() {
  return createSyncDevice(undefined, [buildChild('Ada'), CONTACT]);
}

async function reopenDatabase({ services }: SyncDevice) {
  await openDatabase(await services.openSqlConnection());
}

function listContacts({ repository }: SyncDevice, searchText?: string) {
  return repository.listRecords({ recordType: 'contact', searchText });
}

afterEach(() => jest.restoreAllMocks());

test('upgrades a stored record when the database opens', async () => {
  const phone = await createPhone();
  raiseContactVersion();

  await reopenDatabase(phone);

  expect(await listContacts(phone, 'mum')).toMatchObject([{ relation: 'Mum' }]);
});

test('upgrades a record that is read from the cloud', async () => {
  const phone = await createPhone();
  await phone.runSync();
  raiseContactVersion();
  const newPhone = await createSyncDevice(phone.cloud.account);

  await newPhone.runSync();

  expect(await listContacts(newPhone, 'mum')).toMatchObject([{ relation: 'Mum' }]);
});

test('upgrades a record that is read from a backup', async () => {
  const archive = await (await createPhone()).exportBackup();
  raiseContactVersion();
  const newPhone = await createSyncDevice();

  await newPhone.importBackup(archive);

  expect(await listContacts(newPhone, 'mum')).toMatchObject([{ relation: 'Mum' }]);
});

test('keeps the records of other types readable', async () => {
  const phone = await createPhone();
  raiseContactVersion();

  await reopenDatabase(phone);

  expect(await phone.listProfiles()).toMatchObject([{ child: { name: 'Ada' } }]);
});

test('leaves the cloud file readable by the earlier release', async () => {
  const phone = await createPhone();
  await phone.runSync();
  raiseContactVersion();
  await reopenDatabase(phone);

  await phone.runSync();

  expect(readCloudRecord(phone.cloud.account, 'nina')).toMatchObject({ role: 'Mum' });
});

test('an upgrade that throws leaves that record stored and unreadable', async () => {
  const phone = await createPhone();
  await phone.writeStoredRecord({ ...(await phone.readStoredRecord('nina')), role: 7 });
  raiseContactVersion();

  await reopenDatabase(phone);

  expect(await phone.repository.getRecordPage({ recordType: 'contact' })).toEqual({
    records: [],
    rowCount: 1,
  });
});

test('a file from a later release stops counting as incompatible after the update', async () => {
  const phone = await createPhone();
  const schemaVersion = RECORD_DEFINITIONS.contact.version + 1;
  const record = await phone.readStoredRecord('nina');
  await phone.writeStoredRecord({ ...record, schemaVersion, relation: 'Mum' });
  await phone.runSync();
  const getCounts = () => phone.database.runExclusive(selectSyncCounts);
  expect(await getCounts()).toMatchObject({ incompatibleFileCount: 1 });
  raiseContactVersion();

  await reopenDatabase(phone);

  expect(await getCounts()).toMatchObject({ incompatibleFileCount: 0 });
});
