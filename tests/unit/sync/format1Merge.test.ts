import { openDatabase } from '@/database/database';
import { selectDisputedRecords } from '@/database/queries/disputedRecords';
import { selectUnreferencedPhotoNames } from '@/database/recordQueries';
import { selectStoredRecord } from '@/database/recordRows';
import { selectDeletedItems } from '@/database/writes/recentlyDeleted';
import { getFieldValues } from '@/domain/records/fieldValues';
import { getNextUpdatedAt } from '@/domain/sync/versionOrder';
import { envelopeSchema, type StoredRecord } from '@/schemas/recordEnvelope';
import type { SqlConnection } from '@/services/core';
import { mergeRecords } from '@/sync/mergeRecords';

import { readFormatFixture } from './formatFixtures';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { createFormat1Phone, editInFormat1 } from '../../support/format1Phone';
import { createSyncDevice, createSyncedDevices, syncDevices } from '../../support/syncDevice';

describe('with a format 1 phone in the family', () => {
  /** The format 1 phone's clock is a minute ahead of the phone's. */
  async function createMixedFamily() {
    const { account, phone, tablet } = await createSyncedDevices([
      buildChild('Ada'),
      buildAllergy('ada', 'milk'),
      buildOitPlan({ id: 'oit', childId: 'ada' }, { doseMg: 100 }),
    ]);
    const oldPhone = createFormat1Phone(account, tablet.services);
    oldPhone.runSync();
    return {
      phone,
      tablet,
      oldPhone,
      syncAll: async () => {
        oldPhone.runSync();
        await syncDevices(phone, tablet);
        oldPhone.runSync();
      },
      listDoses: async () => {
        const [plan] = await phone.repository.listRecords({ recordType: 'oitPlan' });
        return getFieldValues(plan!, 'doseMg');
      },
    };
  }

  test('both phones show edits of different fields, without a conflict', async () => {
    const { phone, oldPhone, syncAll, listDoses } = await createMixedFamily();
    await phone.updateRecord('oit', { doseMg: 40 });
    oldPhone.updateRecord('oit', { doseTimes: ['17:30'] });

    await syncAll();

    expect(oldPhone.records.get('oit')).toMatchObject({ doseMg: 40, doseTimes: ['17:30'] });
    expect(oldPhone.conflictCopies).toEqual([]);
    expect(await listDoses()).toEqual([40]);
  });

  test('its change of a top-level value replaces the version that it saw', async () => {
    const { phone, oldPhone, syncAll, listDoses } = await createMixedFamily();
    await phone.updateRecord('oit', { doseMg: 40 });
    await syncAll();

    oldPhone.updateRecord('oit', { doseMg: 100 });
    await syncAll();

    expect(await listDoses()).toEqual([100]);
  });

  test('its second edit does not restore the replaced value of its first', async () => {
    const { phone, oldPhone, syncAll, listDoses } = await createMixedFamily();
    await phone.updateRecord('oit', { doseMg: 110 });
    await syncAll();
    oldPhone.updateRecord('oit', { doseMg: 120 });
    await syncAll();
    await phone.updateRecord('oit', { doseMg: 40 });
    oldPhone.updateRecord('oit', { doseTimes: ['17:30'] });

    await syncAll();

    expect(await listDoses()).toEqual([40]);
  });

  test('edits of one field are a conflict', async () => {
    const { phone, oldPhone, syncAll, listDoses } = await createMixedFamily();
    await phone.updateRecord('oit', { doseMg: 40 });
    oldPhone.updateRecord('oit', { doseMg: 120 });

    await syncAll();

    expect(await listDoses()).toEqual([120, 40]);
  });

  test('its edit keeps a disputed value that it could not show', async () => {
    const { phone, tablet, oldPhone, syncAll, listDoses } = await createMixedFamily();
    await phone.updateRecord('oit', { doseMg: 40 });
    await tablet.updateRecord('oit', { doseMg: 120 });
    await syncAll();

    oldPhone.updateRecord('oit', { doseMg: 130 });
    await syncAll();

    expect(await listDoses()).toEqual([130, 40]);
  });

  test('its 18 increases replace a synced dose without a conflict', async () => {
    const { oldPhone, syncAll, listDoses } = await createMixedFamily();
    for (let doseMg = 101; doseMg <= 118; doseMg += 1) {
      oldPhone.updateRecord('oit', { doseMg });
    }

    await syncAll();

    expect(await listDoses()).toEqual([118]);
  });

  test('its concurrent note keeps an outgrown allergy current', async () => {
    const { phone, oldPhone, syncAll } = await createMixedFamily();
    await phone.updateRecord('ada-milk', { outgrownDate: '2026-06-01' });
    oldPhone.updateRecord('ada-milk', { notes: 'Hives today' });

    await syncAll();

    expect(await phone.listProfiles()).toMatchObject([{ allergies: [{ notes: 'Hives today' }] }]);
  });
});

describe('a format 1 database', () => {
  const { loadDump } = readFormatFixture('format1');

  function editRecord(record: StoredRecord, changeTag: string, fields: object) {
    return editInFormat1(record, fields, { changeTag, updatedAt: getNextUpdatedAt(record) });
  }

  function writeRow(connection: SqlConnection, record: StoredRecord) {
    const payload = Object.entries(record).filter(([name]) => !(name in envelopeSchema.shape));
    return connection.runStatement(
      `UPDATE records SET payload = ?, deleted = ?, change_tag = ?, updated_at = ?, ancestor_tags = ?,
         is_local_edit = 1 WHERE id = ?`,
      [
        JSON.stringify(record.deleted ? {} : Object.fromEntries(payload)),
        Number(record.deleted),
        record.changeTag,
        Date.parse(record.updatedAt),
        JSON.stringify(record.ancestorTags),
        record.id,
      ]
    );
  }

  /** Stores `winningFields` in the record with `id`, and `losingFields` in a conflict copy. */
  async function migrateWithCopy(id: string, losingFields: object, winningFields: object) {
    const connection = await loadDump();
    const record = (await selectStoredRecord(connection, id))!;
    await writeRow(connection, editRecord(record, 'winner', winningFields));
    await connection.runStatement(
      'INSERT INTO conflict_copies (record_id, child_id, record) VALUES (?, ?, ?)',
      [id, record.childId, JSON.stringify(editRecord(record, 'loser', losingFields))]
    );
    await openDatabase(connection);
    return connection;
  }

  async function listDisputedFields(connection: SqlConnection) {
    const conflicts = (await selectDisputedRecords(connection)).flatMap(
      dispute => dispute.conflicts
    );
    return conflicts.flatMap(conflict => conflict.options.map(option => option.fields));
  }

  test('offers a conflict copy as a conflict of the differing field', async () => {
    const connection = await migrateWithCopy(
      'ada-milk',
      { severity: 'moderate' },
      { severity: 'mild' }
    );

    expect(await listDisputedFields(connection)).toEqual([
      { severity: 'mild' },
      { severity: 'moderate' },
    ]);
  });

  test('keeps the photo of a conflict copy', async () => {
    const connection = await migrateWithCopy(
      'ada',
      { photoNames: ['ada.new.jpg'] },
      { weightKg: 26 }
    );

    expect(await selectUnreferencedPhotoNames(connection, ['ada.new.jpg'])).toEqual([]);
  });

  test('moves a copy that lost to a deletion to Recently deleted, with a notice', async () => {
    const connection = await migrateWithCopy('ada-cake', { food: 'Cupcake' }, { deleted: true });

    expect(await selectDeletedItems(connection, { hasNotice: true })).toMatchObject([
      { record: { food: 'Cupcake' } },
    ]);
  });

  test('offers a deletion that lost to an edit', async () => {
    const connection = await migrateWithCopy('ada-milk', { deleted: true }, { notes: 'Hives' });

    expect(await selectDisputedRecords(connection)).toMatchObject([
      { conflicts: [{ unitKey: 'deleted' }] },
    ]);
  });

  test('shows a conflict that it received as an unknown field', async () => {
    const { phone, tablet } = await createSyncedDevices([
      buildChild('Ada'),
      buildAllergy('ada', 'milk'),
    ]);
    await phone.updateRecord('ada-milk', { notes: 'Hives' });
    await tablet.updateRecord('ada-milk', { notes: 'Vomiting' });
    await syncDevices(phone, tablet);
    const connection = await loadDump();
    await writeRow(connection, await phone.readStoredRecord('ada-milk'));

    await openDatabase(connection);

    expect(await listDisputedFields(connection)).toEqual([
      { notes: 'Vomiting' },
      { notes: 'Hives' },
    ]);
  });

  test('keeps an unsynced edit when the other copy is 18 edits ahead', async () => {
    const connection = await loadDump();
    let record = (await selectStoredRecord(connection, 'ada-milk'))!;
    await writeRow(connection, editRecord(record, 'local', { notes: 'Unsynced' }));
    await openDatabase(connection);
    for (let index = 1; index <= 18; index += 1) {
      record = editRecord(record, `remote${index}`, { notes: `Edit ${index}` });
    }

    await mergeRecords({ ...(await createSyncDevice()).services, connection }, [record]);

    expect(await listDisputedFields(connection)).toEqual([
      { notes: 'Edit 18' },
      { notes: 'Unsynced' },
    ]);
  });
});
