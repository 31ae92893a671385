import { restoreDeletedItem, resumeRestorations } from '@/database/writes/restoreRecords';
import { runWriteTransactions } from '@/database/writes/writeContext';
import { WRITE_PAGE_SIZE } from '@/database/writes/writePages';
import { buildDelete } from '@/domain/records/recordChanges';
import type { RecordType } from '@/schemas/records';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { createSyncDevice, syncDevices, type SyncDevice } from '../../support/syncDevice';

const REACTION_COUNT = 2 * WRITE_PAGE_SIZE;
const OIT_PLAN = { id: 'peanut', childId: 'ada' };
const FAMILY = [
  buildChild('Ada'),
  buildOitPlan(OIT_PLAN),
  ...Array.from({ length: REACTION_COUNT }, () => buildReaction('ada')),
  buildOitDose(OIT_PLAN, '2027-01-01T08:00:00.000Z'),
  buildAllergy('ada', 'milk'),
  buildActionPlan('ada'),
];

async function countRecords({ repository }: SyncDevice, recordType: RecordType) {
  return (await repository.listRecords({ recordType })).length;
}

async function createPhoneWithDeletedChild() {
  const phone = await createSyncDevice(undefined, FAMILY);
  const archive = await phone.exportBackup();
  await phone.writeRecords(buildDelete('ada'));
  return { phone, archive };
}

function restoreChild(device: SyncDevice, onFirstCommit: () => Promise<void>) {
  return runWriteTransactions(
    device.context,
    context => restoreDeletedItem(context, 'ada'),
    jest.fn().mockImplementationOnce(onFirstCommit)
  );
}

async function interruptRestoration() {
  const { phone } = await createPhoneWithDeletedChild();
  await expect(
    restoreChild(phone, () => Promise.reject(new Error('Simulated interruption')))
  ).rejects.toThrow('interruption');
  return phone;
}

/** Returns an array that receives the number of restored reactions after each later transaction. */
function recordRestoredCounts({ database, repository }: SyncDevice) {
  const counts = [0];
  const { runTransaction } = database;
  database.runTransaction = operation =>
    runTransaction(operation).finally(async () =>
      counts.push(
        (await repository.listRecords({ recordType: 'reaction', childId: 'ada-r1' })).length
      )
    );
  return counts;
}

function expectPagedRestoration(counts: number[]) {
  const pageSizes = counts.slice(1).map((count, index) => count - counts[index]!);
  expect(Math.max(...pageSizes)).toBeLessThanOrEqual(WRITE_PAGE_SIZE);
  expect(counts.at(-1)).toBe(REACTION_COUNT);
}

describe('a restoration that is interrupted after its first transaction', () => {
  test('shows the child with her allergies and plan', async () => {
    const phone = await interruptRestoration();

    expect(await phone.listProfiles()).toMatchObject([{ allergies: [{ allergenKey: 'milk' }] }]);
    expect(await countRecords(phone, 'actionPlan')).toBe(1);
    expect(await countRecords(phone, 'reaction')).toBeLessThan(REACTION_COUNT);
  });

  test('is resumed with every record under its owner', async () => {
    const phone = await interruptRestoration();

    await phone.runWrite(resumeRestorations);

    expect(await countRecords(phone, 'reaction')).toBe(REACTION_COUNT);
    expect(await phone.repository.listRecords({ recordType: 'oitDose' })).toMatchObject([
      { childId: 'ada-r1', parentId: 'peanut-r1' },
    ]);
    expect(await phone.listDeletedItems()).toEqual([]);
  });
});

test('a child who is deleted again between two pages retains every record', async () => {
  const { phone } = await createPhoneWithDeletedChild();

  await restoreChild(phone, () => phone.writeRecords(buildDelete('ada-r1')));

  expect((await phone.listStoredRecords()).filter(record => !record.deleted)).toEqual([]);
  expect(await phone.listDeletedItems()).toMatchObject([
    { id: 'ada-r1', ownedCounts: { reaction: REACTION_COUNT, oitDose: 1 } },
  ]);
});

describe('no transaction restores more than one page', () => {
  test('when an import keeps a child whom the backup deleted', async () => {
    const { phone, archive } = await createPhoneWithDeletedChild();
    const otherPhone = await createSyncDevice();
    await otherPhone.importBackup(archive);
    const counts = recordRestoredCounts(otherPhone);

    await otherPhone.importBackup(await phone.exportBackup(), ['ada']);

    expectPagedRestoration(counts);
  });

  test('when the cloud has an earlier deletion of an imported child', async () => {
    const { phone, archive } = await createPhoneWithDeletedChild();
    await phone.runSync();
    const newPhone = await createSyncDevice(phone.cloud.account);
    await newPhone.importBackup(archive);
    const counts = recordRestoredCounts(newPhone);

    await newPhone.runSync();

    expectPagedRestoration(counts);
  });

  test('when another device has restored the child', async () => {
    const phone = await createSyncDevice(undefined, FAMILY);
    const tablet = await createSyncDevice(phone.cloud.account);
    await syncDevices(phone, tablet);
    await phone.writeRecords(buildDelete('ada'));
    await syncDevices(phone, tablet);
    await phone.restoreItem('ada');
    await phone.runSync();
    const counts = recordRestoredCounts(tablet);

    await tablet.runSync();

    expectPagedRestoration(counts);
  });
});
