import { buildDelete } from '@/domain/records/recordChanges';
import { countOwnedRecords, getRemovedIds, isEmptyPreview } from '@/domain/sync/importPreview';

import { createBackupDevices } from './backupDevices';
import { buildChild } from '../../../../dev/fixtures/children';
import { buildRecipe } from '../../../../dev/fixtures/recipes';
import { createSyncDevice } from '../../../support/syncDevice';

test('lists what a backup adds, without storing it', async () => {
  const { archive, newPhone } = await createBackupDevices();

  expect(await newPhone.previewBackup(archive)).toMatchObject({
    addedChildren: [{ name: 'Ada' }],
    addedAllergies: [{ allergenKey: 'milk' }],
    addedCounts: { reaction: 1 },
    addedPhotoCount: 1,
  });
  expect(await newPhone.listStoredRecords()).toEqual([]);
});

test('is empty for a backup that was already imported', async () => {
  const { archive, otherPhone } = await createBackupDevices();

  expect(isEmptyPreview(await otherPhone.previewBackup(archive))).toBe(true);
});

test('is empty when only the automatic allergy ids differ', async () => {
  const { phone, otherPhone } = await createBackupDevices();
  await phone.runSync();

  expect(isEmptyPreview(await otherPhone.previewBackup(await phone.exportBackup()))).toBe(true);
});

test('lists an earlier edit of another field as a change', async () => {
  const { phone, otherPhone } = await createBackupDevices();
  await phone.updateRecord('ada-milk', { severity: 'anaphylaxisRisk' });
  await otherPhone.updateRecord('ada-milk', { notes: 'Hives' });

  const { changes } = await otherPhone.previewBackup(await phone.exportBackup());

  expect(changes).toMatchObject([
    { merged: { severity: 'anaphylaxisRisk', notes: 'Hives' }, hasConflict: false },
  ]);
});

test('lists an earlier edit of the same field as a conflict', async () => {
  const { phone, otherPhone } = await createBackupDevices();
  await phone.updateRecord('ada', { weightKg: 26 });
  otherPhone.device.setState({ clockOffsetMs: 60_000 });
  await otherPhone.updateRecord('ada', { weightKg: 15 });

  const { changes } = await otherPhone.previewBackup(await phone.exportBackup());

  expect(changes).toMatchObject([{ merged: { weightKg: 15 }, hasConflict: true }]);
});

test.each([
  ['ada', 2],
  ['ada-milk', 0],
  ['rash', 0],
])('lists the deletion of %s, with %d owned records, on either side', async (id, ownedCount) => {
  const { phone, archive, otherPhone } = await createBackupDevices();
  await phone.writeRecords(buildDelete(id));
  const expected = [{ record: { id }, ownedRecords: { length: ownedCount } }];

  expect((await phone.previewBackup(archive)).deletedOnDevice).toMatchObject(expected);
  expect(
    (await otherPhone.previewBackup(await phone.exportBackup())).deletedInBackup
  ).toMatchObject(expected);
});

test('is empty on both sides for a child who was deleted and restored', async () => {
  const { phone, archive, otherPhone } = await createBackupDevices();
  await phone.writeRecords(buildDelete('ada'));
  await phone.restoreItem('ada');

  expect(isEmptyPreview(await phone.previewBackup(archive))).toBe(true);
  expect(isEmptyPreview(await otherPhone.previewBackup(await phone.exportBackup()))).toBe(true);
});

test.each([
  { deletedIds: ['ada'], keptIds: [], expectedCount: 1 },
  { deletedIds: ['theo', 'ada'], keptIds: ['theo'], expectedCount: 1 },
  { deletedIds: ['theo', 'ada'], keptIds: [], expectedCount: 2 },
  { deletedIds: ['ada', 'theo'], keptIds: [], expectedCount: 2 },
  { deletedIds: ['soup', 'ada'], keptIds: [], expectedCount: 2 },
  { deletedIds: ['ada', 'soup-r1'], keptIds: [], expectedCount: 2 },
])(
  'counts a shared recipe only if the import removes it: deletedIds=$deletedIds keptIds=$keptIds',
  async ({ deletedIds, keptIds, expectedCount }) => {
    const recipes = [
      buildRecipe('ada', 'Pancakes'),
      { ...buildRecipe('ada', 'Soup', { siblingIds: ['theo'] }), id: 'soup' },
    ];
    const family = [buildChild('Ada'), buildChild('Theo'), ...recipes];
    const phone = await createSyncDevice(undefined, family);
    const otherPhone = await createSyncDevice();
    await otherPhone.importBackup(await phone.exportBackup());
    for (const [index, id] of deletedIds.entries()) {
      phone.device.setState({ clockOffsetMs: (index + 1) * 60_000 });
      await phone.writeRecords(buildDelete(id));
    }
    const archive = await phone.exportBackup();

    const preview = await otherPhone.previewBackup(archive);
    await otherPhone.importBackup(archive, keptIds);

    const deletion = preview.deletedInBackup.find(({ record }) => record.id === 'ada')!;
    expect(countOwnedRecords(deletion, getRemovedIds(preview, new Set(keptIds)))).toEqual({
      recipe: expectedCount,
    });
    expect(await otherPhone.repository.listRecords({ recordType: 'recipe' })).toHaveLength(
      recipes.length - expectedCount
    );
  }
);
