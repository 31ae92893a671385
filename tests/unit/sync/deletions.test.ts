import { addDays } from 'date-fns/addDays';

import { batchRecordReads } from '@/database/batchRecordReads';
import { deleteRecordTree } from '@/database/writes/deletionCascade';
import {
  eraseDeletedItem,
  eraseExpiredItems,
  startRetention,
} from '@/database/writes/recentlyDeleted';
import { WRITE_PAGE_SIZE } from '@/database/writes/writePages';
import { buildDelete } from '@/domain/records/recordChanges';

import { FAMILY, buildDoses, listNotices } from './deletionFixtures';
import { buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import {
  createSyncDevice,
  createSyncedDevices,
  listFileNames,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';

function eraseExpiredAfter(device: SyncDevice, dayCount: number) {
  return device.runWrite(({ connection, clock }) =>
    eraseExpiredItems(connection, addDays(clock.getNow(), dayCount))
  );
}

describe('Recently deleted', () => {
  test('lists a child as one item on the device that received the deletion', async () => {
    const { phone, tablet } = await createSyncedDevices([...FAMILY, ...buildDoses(60)]);
    await phone.writeRecords(buildDelete('ada'));

    await syncDevices(phone, tablet);

    expect(await tablet.listDeletedItems()).toMatchObject([
      { record: { name: 'Ada' }, ownedCounts: { allergy: 1, oitDose: 60 }, unseenCount: 0 },
    ]);
  });

  test.each([
    [29, 1],
    [31, 0],
  ])('after %d days holds %d item and photo', async (dayCount, expectedCount) => {
    const { phone } = await createSyncedDevices(FAMILY);
    await phone.setPhoto('rash', 'arm');
    await phone.writeRecords(buildDelete('rash'));

    await eraseExpiredAfter(phone, dayCount);

    expect(await phone.listDeletedItems()).toHaveLength(expectedCount);
    expect(await phone.services.photoStorage.listPhotoNames()).toHaveLength(expectedCount);
  });

  test('erases, with a child, the records that were deleted before the child', async () => {
    const { phone } = await createSyncedDevices(FAMILY);
    await phone.setPhoto('rash', 'arm');
    await phone.writeRecords(buildDelete('rash'), buildDelete('ada'));

    await phone.runWrite(({ connection }) => eraseDeletedItem(connection, 'ada'));

    expect(await phone.listDeletedItems()).toEqual([]);
    expect(await phone.services.photoStorage.listPhotoNames()).toEqual([]);
  });

  test('keeps nothing in the cloud', async () => {
    const { account, phone, tablet } = await createSyncedDevices(FAMILY);
    const photoName = await phone.setPhoto('rash', 'arm');
    await syncDevices(phone, tablet);

    await phone.writeRecords(buildDelete('rash'));
    await syncDevices(phone, tablet);

    expect(listFileNames(account)).not.toContain(photoName);
  });
});

describe('during the deletion of a child with several pages of records', () => {
  function createLargeFamily() {
    return createSyncDevice(undefined, [
      ...FAMILY,
      ...buildDoses(3 * WRITE_PAGE_SIZE),
      buildChild('Theo'),
      buildActionPlan('theo'),
    ]);
  }

  test('a sibling’s plan is read before the deletion ends', async () => {
    const phone = await createLargeFamily();
    const repository = batchRecordReads(phone.repository, phone.database);

    const firstResult = await Promise.race([
      repository.writeRecords([buildDelete('ada')]),
      repository.listRecords({ recordType: 'actionPlan', childId: 'theo' }),
    ]);

    expect(firstResult).toMatchObject([{ id: 'plan-theo' }]);
  });

  test('a query for that child sees none of a deletion that is rolled back', async () => {
    const { repository, runWrite } = await createLargeFamily();
    const deletion = runWrite(async context => {
      await deleteRecordTree(context, 'ada');
      await context.runWaitingQueries!(['theo']);
      throw new Error('Simulated write failure');
    });

    const allergies = repository.listRecords({ recordType: 'allergy', childId: 'ada' });

    await expect(deletion).rejects.toThrow('Simulated write failure');
    expect(await allergies).toMatchObject([{ allergenKey: 'milk' }]);
  });
});

describe('the notice', () => {
  test.each([
    ['a child', 'ada', 1],
    ['an allergy', 'ada-milk', 1],
    ['a synced diary entry', 'rash', 0],
    ['a synced OIT plan with its doses', 'oit', 0],
  ])('for %s (%s) appears %d times on the other device', async (_name, id, expectedCount) => {
    const { phone, tablet } = await createSyncedDevices([...FAMILY, ...buildDoses(60)]);
    await phone.writeRecords(buildDelete(id));

    await syncDevices(phone, tablet);

    expect(await listNotices(tablet)).toHaveLength(expectedCount);
    expect(await listNotices(phone)).toEqual([]);
  });

  test('does not appear on a device that was only behind', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await tablet.updateRecord('rash', { food: 'Cake' });
    await syncDevices(tablet, phone);
    await phone.updateRecord('rash', { food: 'Cupcake' });
    await phone.writeRecords(buildDelete('rash'));

    await syncDevices(phone, tablet);

    expect(await listNotices(tablet)).toEqual([]);
  });

  test('appears for an edit that the deleting device had not seen', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('rash'));
    await tablet.updateRecord('rash', { food: 'Cake' });

    await syncDevices(phone, tablet);

    expect(await listNotices(tablet)).toMatchObject([{ record: { food: 'Cake' } }]);
  });

  test('starts the 30 days when it is opened', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.writeRecords(buildDelete('ada'));
    await syncDevices(phone, tablet);
    const openedAt = addDays(new Date(), 100);
    await eraseExpiredAfter(tablet, 100);

    await tablet.database.runExclusive(connection => startRetention(connection, ['ada'], openedAt));

    await eraseExpiredAfter(tablet, 129);
    expect(await tablet.listDeletedItems()).toMatchObject([{ ownedCounts: { reaction: 1 } }]);
    await eraseExpiredAfter(tablet, 131);
    expect(await tablet.listDeletedItems()).toEqual([]);
  });
});
