import { millisecondsInDay } from 'date-fns/constants';

import { buildDelete } from '@/domain/records/recordChanges';

import { createBackupDevices, eraseRecord, readFamily, WHOLE_FAMILY } from './backupDevices';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { syncDevices } from '../../../support/syncDevice';

describe('a child who is imported on a new phone', () => {
  test('survives an earlier deletion in the cloud, with a reaction logged before sync', async () => {
    const { phone, archive, newPhone } = await createBackupDevices();
    await phone.runSync();
    await eraseRecord(phone, 'ada');
    await phone.runSync();
    newPhone.device.setState({ clockOffsetMs: -60_000 });
    await newPhone.importBackup(archive);
    await newPhone.writeRecords(buildReaction('ada', { food: 'Yoghurt' }));

    await syncDevices(newPhone, phone);

    const expected = { ...WHOLE_FAMILY, foods: ['Cake', 'Yoghurt'] };
    expect(await readFamily(newPhone)).toEqual(expected);
    expect(await readFamily(phone)).toEqual(expected);
    expect(await newPhone.listDeletedItems()).toEqual([]);
  });

  test('is removed by a later deletion', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    phone.device.setState({ clockOffsetMs: 2 * millisecondsInDay });
    await phone.writeRecords(buildDelete('ada'));

    await syncDevices(phone, otherPhone);

    expect(await otherPhone.listProfiles()).toEqual([]);
  });

  test('is removed by a deletion just after the first sync', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await syncDevices(phone, otherPhone);
    await phone.writeRecords(buildDelete('ada'));

    await syncDevices(phone, otherPhone);

    expect(await otherPhone.listProfiles()).toEqual([]);
  });

  test('stays deleted when that phone deletes her before its first sync', async () => {
    const { phone, otherPhone } = await createBackupDevices();
    await otherPhone.writeRecords(buildDelete('ada'));

    await syncDevices(phone, otherPhone);

    expect(await otherPhone.listProfiles()).toEqual([]);
  });
});
