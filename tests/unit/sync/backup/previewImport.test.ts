import { buildDelete } from '@/domain/records/recordChanges';
import { isEmptyPreview } from '@/domain/sync/importPreview';

import { createBackupDevices } from './backupDevices';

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
