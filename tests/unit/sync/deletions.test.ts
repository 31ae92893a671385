import { addDays } from 'date-fns/addDays';
import { strFromU8 } from 'fflate';

import { selectDeletionPreview } from '@/database/deletionPreview';
import { eraseDeletedItem, eraseExpiredItems, startRetention } from '@/database/recentlyDeleted';
import { buildDelete } from '@/domain/records/recordChanges';
import { getProductKey } from '@/domain/scanner/productIdentity';
import { createFamilyRule } from '@/domain/substitutes/familyRule';
import type { RecordType } from '@/schemas/records';
import { mergeRecords } from '@/sync/mergeRecords';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildFamilySubstitute, buildRecipe } from '../../../dev/fixtures/recipes';
import { buildScan } from '../../../dev/fixtures/scanner';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import {
  createSyncDevice,
  createSyncedDevices,
  listFileNames,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';

const OIT_PLAN = { id: 'oit', childId: 'ada' };
const TAKEN_AT = '2026-05-01T17:30:00.000Z';
const FAMILY = [
  buildChild('Ada'),
  buildAllergy('ada', 'milk'),
  buildActionPlan('ada'),
  buildReaction('ada', { id: 'rash' }),
  buildOitPlan(OIT_PLAN),
];

function buildDoses(count: number) {
  return Array.from({ length: count }, () => buildOitDose(OIT_PLAN, TAKEN_AT));
}

function listRecords<T extends RecordType>(device: SyncDevice, recordType: T) {
  return device.repository.listRecords({ recordType });
}

function listNotices(device: SyncDevice) {
  return device.listDeletedItems({ hasNotice: true });
}

async function readReactionPhotos(device: SyncDevice) {
  const photoNames = (await listRecords(device, 'reaction')).flatMap(record => record.photoNames);
  return Promise.all(
    photoNames.map(async name => strFromU8(await device.services.photoStorage.readBytes(name)))
  );
}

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

describe('a recipe for Ada and Theo', () => {
  function createSiblings() {
    return createSyncedDevices([
      ...FAMILY,
      buildChild('Theo'),
      buildRecipe('ada', 'Soup'),
      { ...buildRecipe('ada', 'Pancakes', { siblingIds: ['theo'] }), id: 'pancakes' },
    ]);
  }

  test('is counted apart from the records that the deletion removes', async () => {
    const { phone } = await createSiblings();

    const preview = await phone.database.runExclusive(connection =>
      selectDeletionPreview(connection, 'ada')
    );

    expect(preview).toMatchObject({
      removedCounts: { recipe: 1, allergy: 1 },
      sharedCounts: { recipe: 1 },
    });
  });

  test('stays for Theo, with its photo, when Ada is deleted', async () => {
    const { phone, tablet } = await createSiblings();
    await phone.setPhoto('pancakes', 'plate');

    await phone.writeRecords(buildDelete('ada'));
    await syncDevices(phone, tablet);

    expect(await listRecords(tablet, 'recipe')).toMatchObject([
      { title: 'Pancakes', childId: 'theo', photoNames: ['pancakes-r1.plate.jpg'] },
    ]);
    expect(await tablet.services.photoStorage.listPhotoNames()).toEqual(['pancakes-r1.plate.jpg']);
  });

  test.each(['phone', 'tablet'] as const)(
    'stays linked to a ladder step of Theo that was added on the %s',
    async deviceName => {
      const devices = await createSiblings();
      const ladder = { id: 'ladder', childId: 'theo' };
      await devices[deviceName].writeRecords(
        buildFoodTrial(ladder, 'Egg', { kind: 'ladder' }),
        buildLadderStep(ladder, 0, 'Pancake', { recipeId: 'pancakes' })
      );

      await devices.phone.writeRecords(buildDelete('ada'));
      await syncDevices(devices.phone, devices.tablet);

      expect(await listRecords(devices.phone, 'ladderStep')).toMatchObject([
        { recipeId: 'pancakes-r1' },
      ]);
    }
  );

  test.each(['ada', 'theo'])('is for both again when %s is restored', async id => {
    const { phone, tablet } = await createSiblings();
    await phone.writeRecords(buildDelete(id));
    await syncDevices(phone, tablet);

    await phone.restoreItem(id);
    await syncDevices(phone, tablet);

    const childIds = (await listRecords(tablet, 'child')).map(child => child.id);
    const recipes = (await listRecords(tablet, 'recipe')).filter(
      ({ title }) => title === 'Pancakes'
    );
    expect(recipes.map(recipe => [recipe.childId, ...recipe.siblingIds].sort())).toEqual([
      childIds.sort(),
    ]);
  });
});
