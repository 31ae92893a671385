import { strFromU8 } from 'fflate';

import { buildDelete } from '@/domain/records/recordChanges';
import { getProductKey } from '@/domain/scanner/productIdentity';
import { createFamilyRule } from '@/domain/substitutes/familyRule';
import { mergeRecords } from '@/sync/mergeRecords';

import { TAKEN_AT, FAMILY, buildDoses, listRecords, listNotices } from './deletionFixtures';
import { buildAllergy } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { buildFamilySubstitute } from '../../../dev/fixtures/recipes';
import { buildScan } from '../../../dev/fixtures/scanner';
import {
  createSyncDevice,
  createSyncedDevices,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';

async function readReactionPhotos(device: SyncDevice) {
  const photoNames = (await listRecords(device, 'reaction')).flatMap(record => record.photoNames);
  return Promise.all(
    photoNames.map(async name => strFromU8(await device.services.photoStorage.readBytes(name)))
  );
}

describe('a restoration', () => {
  test.each([
    ['ada', 'before'],
    ['ada', 'after'],
    ['oit', 'before'],
    ['oit', 'after'],
  ])('of %s returns 90 entries that were uploaded %s the deletion', async (id, order) => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete(id));
    await tablet.writeRecords(...buildDoses(90));
    await (order === 'before' ? syncDevices(tablet, phone) : syncDevices(phone, tablet));
    expect(await listNotices(tablet)).toMatchObject([{ id, unseenCount: 90 }]);

    await tablet.restoreItem(id);
    await syncDevices(tablet, phone);

    expect(await listRecords(phone, 'oitDose')).toHaveLength(90);
    expect(await phone.listDeletedItems()).toEqual([]);
  });

  test('keeps the id of an allergy, and offers no deletion', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await tablet.writeRecords(buildDelete('ada-milk'));
    await syncDevices(tablet, phone);

    await phone.restoreItem('ada-milk');
    await syncDevices(phone, tablet);

    expect(await listRecords(tablet, 'allergy')).toMatchObject([{ id: 'ada-milk' }]);
    expect(await tablet.listDisputes()).toEqual([]);
  });

  test('of a substitute keeps the product id that saved recipes hold', async () => {
    const phone = await createSyncDevice(undefined, [
      { ...buildFamilySubstitute('Oat spread'), id: 'spread' },
      buildDelete('spread'),
    ]);

    await phone.restoreItem('spread');

    const [substitute] = await listRecords(phone, 'familySubstitute');
    expect(createFamilyRule({ ...substitute!, laterLabels: [] }).product.id).toBe('spread');
  });

  test('of a scan without a barcode keeps its product', async () => {
    const phone = await createSyncDevice(undefined, [...FAMILY, buildScan('ada', { id: 'scan' })]);
    await phone.updateRecord('scan', { barcode: null });
    await phone.writeRecords(buildDelete('scan'));

    await phone.restoreItem('scan');

    expect((await listRecords(phone, 'scan')).map(getProductKey)).toEqual(['scan']);
  });

  test('of a plan is not offered while its child’s tombstone has yet to arrive', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada'));
    const tombstone = await phone.readStoredRecord('plan-ada');

    await tablet.runWrite(context => mergeRecords(context, [tombstone]));

    expect(await tablet.listDeletedItems()).toMatchObject([{ isRestorable: false }]);
  });

  test('revives the tombstone of an allergy that another device restored and deleted', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada'));
    await syncDevices(phone, tablet);
    await phone.restoreItem('ada');
    await phone.writeRecords(buildDelete('ada-milk-r1'));
    const tombstone = await phone.readStoredRecord('ada-milk-r1');
    await tablet.runWrite(context => mergeRecords(context, [tombstone]));

    await tablet.restoreItem('ada');

    expect(await listRecords(tablet, 'allergy')).toMatchObject([{ id: 'ada-milk-r1' }]);
  });

  test('takes the next derived id after each deletion', async () => {
    const { phone } = await createSyncedDevices(FAMILY);

    for (const id of ['ada', 'ada-r1']) {
      await phone.writeRecords(buildDelete(id));
      await phone.restoreItem(id);
    }

    expect(await listRecords(phone, 'actionPlan')).toMatchObject([
      { id: 'plan-ada-r2', childId: 'ada-r2' },
    ]);
  });

  test('on both devices gives one child with a complete allergy list', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada'));
    await syncDevices(phone, tablet);

    await phone.restoreItem('ada');
    await tablet.restoreItem('ada');
    await syncDevices(phone, tablet);

    expect(await phone.listProfiles()).toMatchObject([
      { allergies: [{ allergenKey: 'milk' }], isAllergyListIncomplete: false },
    ]);
  });

  test('by a device that never held one allergy is incomplete until that follows', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await tablet.writeRecords(buildAllergy('ada', 'peanut'), buildDelete('ada'));
    await syncDevices(tablet, phone);

    await phone.restoreItem('ada');

    expect(await phone.listProfiles()).toMatchObject([{ isAllergyListIncomplete: true }]);
    await syncDevices(phone, tablet);
    expect(await phone.listProfiles()).toMatchObject([
      {
        allergies: [{ allergenKey: 'milk' }, { allergenKey: 'peanut' }],
        isAllergyListIncomplete: false,
      },
    ]);
  });

  test('of a child leaves out an entry that was deleted separately', async () => {
    const reaction = buildReaction('ada', { id: 'mistake' });
    const { phone, tablet } = await createSyncedDevices([...FAMILY, ...buildDoses(60), reaction]);
    await phone.writeRecords(buildDelete('mistake'));
    phone.device.setState({ clockOffsetMs: 1000 });
    await phone.writeRecords(buildDelete('ada'));

    await phone.restoreItem('ada');
    await syncDevices(phone, tablet);

    expect(await listRecords(tablet, 'reaction')).toMatchObject([{ id: 'rash-r1' }]);
  });

  test('is followed by a late record and its photo', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada'));
    await phone.restoreItem('ada');
    await tablet.writeRecords(buildReaction('ada', { id: 'late' }));
    const photoContent = await tablet.setPhoto('late', 'arm');

    await syncDevices(phone, tablet);

    expect(await readReactionPhotos(phone)).toEqual([photoContent]);
  });

  test('is followed by stored and late references', async () => {
    const dose = () => buildDoseLog('ada', new Date(TAKEN_AT), { reactionId: 'rash' });
    const { phone, tablet } = await createSyncedDevices([...FAMILY, dose()]);
    await tablet.writeRecords(dose());
    await tablet.runSync();
    await phone.writeRecords(buildDelete('rash'));

    await phone.restoreItem('rash');
    await phone.runSync();

    expect(await listRecords(phone, 'doseLog')).toMatchObject([
      { reactionId: 'rash-r1' },
      { reactionId: 'rash-r1' },
    ]);
  });

  test('has the photo of a late record whose phone never syncs again', async () => {
    const { account, phone, tablet } = await createSyncedDevices(FAMILY);
    await tablet.writeRecords(buildReaction('ada', { id: 'late' }));
    const photoContent = await tablet.setPhoto('late', 'arm');
    await tablet.runSync();
    await phone.writeRecords(buildDelete('ada'));
    await phone.runSync();
    const newPhone = await createSyncDevice(account);

    await phone.restoreItem('ada');
    await syncDevices(phone, newPhone);

    expect(await readReactionPhotos(newPhone)).toEqual([photoContent]);
  });
});
