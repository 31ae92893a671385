import { buildDelete } from '@/domain/records/recordChanges';

import { editConcurrently, FAMILY } from './concurrentEdits';
import { createSyncedDevices, syncDevices, type SyncDevice } from '../../support/syncDevice';

const BAKED = {
  formKey: 'baked',
  customName: '',
  clinician: 'Dr Singh',
  allowedDate: '2026-05-01',
};
const LECITHIN = { ...BAKED, formKey: 'lecithin' };

async function listAllergies(device: SyncDevice) {
  return (await device.listProfiles())[0]!.allergies;
}

describe('a disputed allergy', () => {
  test.each([
    ['the stronger severity', { severity: 'anaphylaxisRisk' }, { severity: 'mild' }],
    ['the more urgent kind', { subtype: 'fpies' }, { type: 'intolerance' }],
  ])('counts with %s', async (_reading, cautiousFields, laterFields) => {
    const { tablet } = await editConcurrently('ada-milk', cautiousFields, laterFields);

    expect((await listAllergies(tablet))[0]).toMatchObject(cautiousFields);
  });

  test.each([
    ['confirmed', { confirmed: true }, { confirmed: false }],
    ['quick', { subtype: null }, { subtype: 'delayed' }],
  ])('counts as %s if either version is', async (_reading, cautiousFields, otherFields) => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.updateRecord('ada-milk', otherFields);
    await phone.updateRecord('ada-milk', cautiousFields);
    await tablet.updateRecord('ada-milk', otherFields);

    await syncDevices(phone, tablet);

    expect((await listAllergies(tablet))[0]).toMatchObject(cautiousFields);
  });

  test('counts for both foods', async () => {
    const { tablet } = await editConcurrently(
      'ada-milk',
      { allergenKey: 'soy' },
      { allergenKey: 'fish' }
    );

    expect((await listAllergies(tablet)).map(allergy => allergy.allergenKey)).toEqual([
      'fish',
      'soy',
      'egg',
    ]);
  });

  test('has only the tolerated forms that both versions list', async () => {
    const { tablet } = await editConcurrently(
      'ada-milk',
      { toleratedForms: [BAKED] },
      { toleratedForms: [BAKED, LECITHIN] }
    );

    expect((await listAllergies(tablet))[0]!.toleratedForms).toEqual([BAKED]);
  });

  test.each([
    ['earlier', { outgrownDate: '2026-06-01' }, { notes: 'Hives' }],
    ['later', { notes: 'Hives' }, { outgrownDate: '2026-06-01' }],
  ])(
    'stays current when "outgrown" is the %s of two edits',
    async (_order, phoneFields, tabletFields) => {
      const { phone } = await editConcurrently('ada-milk', phoneFields, tabletFields);

      expect((await listAllergies(phone))[0]).toMatchObject({
        allergenKey: 'milk',
        conflicts: [{ unitKey: 'outgrownDate' }],
      });
    }
  );

  test('is outgrown when that write saw every other edit', async () => {
    const { phone, tablet } = await editConcurrently(
      'ada-milk',
      { notes: 'Hives' },
      { severity: 'mild' }
    );

    await phone.updateRecord('ada-milk', { outgrownDate: '2026-06-01' });
    await syncDevices(phone, tablet);

    expect(await listAllergies(tablet)).toMatchObject([{ allergenKey: 'egg' }]);
  });
});

describe('a deletion that a later edit overrode', () => {
  async function overrideDeletion() {
    const devices = await createSyncedDevices(FAMILY);
    await devices.phone.updateRecord('ada-milk', { severity: 'severe' });
    await devices.phone.writeRecords(buildDelete('ada-milk'));
    await devices.tablet.updateRecord('ada-milk', { notes: 'Hives' });
    await syncDevices(devices.phone, devices.tablet);
    return devices;
  }

  test('is offered on both devices', async () => {
    const { phone, tablet } = await overrideDeletion();

    for (const device of [phone, tablet]) {
      expect(await device.listDisputes()).toMatchObject([{ conflicts: [{ unitKey: 'deleted' }] }]);
    }
  });

  test('restores the unsynced edits of the deleting device', async () => {
    const { tablet } = await overrideDeletion();

    expect(await tablet.readStoredRecord('ada-milk')).toMatchObject({
      severity: 'severe',
      notes: 'Hives',
    });
  });

  test('is no longer offered once a parent keeps the record', async () => {
    const { phone, tablet } = await overrideDeletion();

    await tablet.resolveFirstConflict(0);
    await syncDevices(tablet, phone);

    expect(await phone.listDisputes()).toEqual([]);
  });
});
