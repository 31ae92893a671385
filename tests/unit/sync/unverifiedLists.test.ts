import { acceptMissingRecords } from '@/database/writes/allergyIds';
import { mergeChildren } from '@/database/writes/mergedChildren';
import { buildDelete } from '@/domain/records/recordChanges';

import { readFormatFixture } from './formatFixtures';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { createSyncDevice, isListIncomplete, syncDevices } from '../../support/syncDevice';

describe('a format 1 child who is listed before an allergy file', () => {
  async function restoreFormat1WithoutMilk(allergyFileNames = ['allergy.ada.ada-egg.json']) {
    const account = readFormatFixture('format1').createCloudAccount();
    [...account.files.values()]
      .filter(({ name }) => !['child.ada.ada.json', ...allergyFileNames].includes(name))
      .forEach(file => account.deleteFile(file.id));
    const newPhone = await createSyncDevice(account);
    await newPhone.runSync();
    return { account, newPhone };
  }

  test('has an incomplete list on every device that restores her', async () => {
    const { account, newPhone } = await restoreFormat1WithoutMilk();
    const laterPhone = await createSyncDevice(account);

    await syncDevices(newPhone, laterPhone);

    expect(await isListIncomplete(newPhone)).toBe(true);
    expect(await isListIncomplete(laterPhone)).toBe(true);
  });

  test('has an incomplete list after a deletion and a restoration', async () => {
    const { newPhone } = await restoreFormat1WithoutMilk();
    await newPhone.writeRecords(buildDelete('ada'));

    await newPhone.restoreItem('ada');

    expect(await isListIncomplete(newPhone)).toBe(true);
  });

  test('has an incomplete list on a phone that imports a backup of her', async () => {
    const { newPhone } = await restoreFormat1WithoutMilk();
    const otherPhone = await createSyncDevice();

    await otherPhone.importBackup(await newPhone.exportBackup());

    expect(await isListIncomplete(otherPhone)).toBe(true);
  });

  test('keeps a checked list when that backup is imported again', async () => {
    const { newPhone } = await restoreFormat1WithoutMilk();
    const archive = await newPhone.exportBackup();
    await newPhone.runWrite(acceptMissingRecords);

    await newPhone.importBackup(archive);

    expect(await isListIncomplete(newPhone)).toBe(false);
  });

  test.each([
    ['one allergy file', ['allergy.ada.ada-egg.json']],
    ['no allergy file', []],
  ])(
    'has an incomplete list when restored with %s after an edit of her weight',
    async (_name, fileNames) => {
      const { account, newPhone } = await restoreFormat1WithoutMilk(fileNames);
      const weightEntry = { weightKg: 17, unit: 'kg', date: null };
      await newPhone.updateRecord('ada', { weightKg: 17, weightEntry });
      const laterPhone = await createSyncDevice(account);

      await syncDevices(newPhone, laterPhone);

      expect(await isListIncomplete(laterPhone)).toBe(true);
    }
  );

  test.each(['a', 'z'])('has an incomplete list after a merge with the child %s', async id => {
    const { newPhone } = await restoreFormat1WithoutMilk();
    await newPhone.writeRecords(buildChild(id, { name: 'Ada' }), buildAllergy(id, 'soy'));
    await newPhone.runSync();

    await newPhone.runWrite(context => mergeChildren(context, ['ada', id]));
    await newPhone.runSync();

    expect(await newPhone.listProfiles()).toMatchObject([{ isAllergyListIncomplete: true }]);
  });

  test('has a complete list on every device once a parent has checked it', async () => {
    const { account, newPhone } = await restoreFormat1WithoutMilk();
    const laterPhone = await createSyncDevice(account);
    await laterPhone.runSync();

    await newPhone.runWrite(acceptMissingRecords);
    await syncDevices(newPhone, laterPhone);

    expect(await isListIncomplete(newPhone)).toBe(false);
    expect(await isListIncomplete(laterPhone)).toBe(false);
  });

  test('has the whole list once the format 1 device is updated', async () => {
    const { account, newPhone } = await restoreFormat1WithoutMilk();
    const updatedPhone = await createSyncDevice(account);
    await updatedPhone.runSync({ database: await readFormatFixture('format1').openDump() });

    await newPhone.runSync();

    const profile = (await newPhone.listProfiles()).find(({ child }) => child.id === 'ada')!;
    expect(profile.allergies).toHaveLength(3);
    expect(profile.isAllergyListIncomplete).toBe(false);
  });
});
