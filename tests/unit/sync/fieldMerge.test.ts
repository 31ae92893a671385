import { getFieldValues } from '@/domain/records/fieldValues';
import { buildDraftUpdate, buildMove, buildUpdate } from '@/domain/records/recordChanges';
import type { RecordType } from '@/schemas/records';

import { editConcurrently, FAMILY, OIT_PLAN } from './concurrentEdits';
import { buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildOitDose } from '../../../dev/fixtures/oit';
import { rewordSteps } from '../../support/planSteps';
import {
  createSyncDevice,
  createSyncedDevices,
  listFileNames,
  overwriteRecordFile,
  readCloudRecord,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';

async function readRecord<T extends RecordType>(device: SyncDevice, recordType: T, id?: string) {
  return (await device.repository.listRecords({ recordType, id }))[0]!;
}

async function exchangeBackups(phone: SyncDevice, tablet: SyncDevice) {
  const phoneBackup = await phone.exportBackup();
  await phone.importBackup(await tablet.exportBackup());
  await tablet.importBackup(phoneBackup);
}

describe.each([
  ['sync', syncDevices],
  ['backup file', exchangeBackups],
])('edits of different fields, exchanged by %s,', (_name, exchangeEdits) => {
  test.each([
    ['a lower OIT dose and a reminder time', 'oit', { doseMg: 40 }, { doseTimes: ['17:30'] }],
    [
      'a raised severity and a note',
      'ada-milk',
      { severity: 'anaphylaxisRisk' },
      { notes: 'Hives' },
    ],
  ])('keep %s', async (_edits, id, phoneFields, tabletFields) => {
    const { phone, tablet } = await editConcurrently(id, phoneFields, tabletFields, exchangeEdits);

    for (const device of [phone, tablet]) {
      expect(await device.readStoredRecord(id)).toMatchObject({ ...phoneFields, ...tabletFields });
      expect(await device.listDisputes()).toEqual([]);
    }
  });

  test('keep a weight and a photo', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    await phone.updateRecord('ada', { weightKg: 26 });
    const photoName = await tablet.setPhoto('ada', 'portrait');

    await exchangeEdits(phone, tablet);

    expect(await readRecord(phone, 'child')).toMatchObject({
      weightKg: 26,
      photoNames: [photoName],
    });
    expect(await phone.services.photoStorage.listPhotoNames()).toEqual([photoName]);
  });

  test.each([
    ['a stored plan', [buildActionPlan('ada')]],
    ['a plan that both devices insert', []],
  ])('keep two reworded steps of %s', async (_plan, planChanges) => {
    const { phone, tablet } = await createSyncedDevices([...FAMILY, ...planChanges]);
    await phone.writeRecords(
      buildActionPlan('ada', {
        severeSteps: rewordSteps({ position: 'Lie flat' }),
        prescriber: 'Dr Singh',
      })
    );
    await tablet.writeRecords(
      buildActionPlan('ada', { severeSteps: rewordSteps({ hospital: 'Go to A&E' }) })
    );

    await exchangeEdits(phone, tablet);

    const { severeSteps, prescriber } = await readRecord(tablet, 'actionPlan');
    expect(severeSteps!.flatMap(step => step.text ?? [])).toEqual(['Lie flat', 'Go to A&E']);
    expect(prescriber).toBe('Dr Singh');
    expect(await tablet.listDisputes()).toEqual([]);
  });
});

test('an edit is kept after the phone that made it is replaced', async () => {
  const { account, phone, tablet } = await createSyncedDevices(FAMILY);
  await phone.updateRecord('ada-egg', { confirmed: true });
  await phone.runSync();
  const newPhone = await createSyncDevice(account);
  await tablet.updateRecord('ada-egg', { notes: 'Baked is fine' });

  await syncDevices(tablet, newPhone);

  expect(await newPhone.readStoredRecord('ada-egg')).toMatchObject({
    confirmed: true,
    notes: 'Baked is fine',
  });
});

test('a phone that is 18 increases behind offers no old dose', async () => {
  const { phone, tablet } = await createSyncedDevices(FAMILY);
  await phone.updateRecord('oit', { doseMg: 1 });
  await syncDevices(phone, tablet);
  for (let doseMg = 2; doseMg <= 19; doseMg += 1) {
    await tablet.updateRecord('oit', { doseMg });
  }

  await syncDevices(tablet, phone);

  expect(getFieldValues(await readRecord(phone, 'oitPlan'), 'doseMg')).toEqual([19]);
});

test('a moved record takes the records that it owns, and a concurrent edit', async () => {
  const dose = buildOitDose(OIT_PLAN, '2026-05-01T17:30:00.000Z');
  const { account, phone, tablet } = await createSyncedDevices([
    ...FAMILY,
    buildChild('Theo'),
    dose,
  ]);
  await phone.writeRecords(buildMove('oit', 'theo'));
  await tablet.updateRecord('oit', { doseMg: 40 });

  await syncDevices(phone, tablet);

  expect(await readRecord(tablet, 'oitPlan')).toMatchObject({ childId: 'theo', doseMg: 40 });
  expect(await readRecord(tablet, 'oitDose')).toMatchObject({ childId: 'theo' });
  expect(listFileNames(account)).not.toContain('oitPlan.ada.oit.json');
});

test('a file with malformed version data is repaired like any corrupt file', async () => {
  const { account, phone } = await createSyncedDevices([...FAMILY, buildActionPlan('ada')]);
  await phone.updateRecord('plan-ada', { prescriber: 'Dr Singh' });
  await phone.runSync();
  const record = readCloudRecord(account, 'plan-ada');
  const version = { changeTag: 'other', updatedAt: record.updatedAt, value: null };
  record.versions.units['severeSteps.added:x'] = { liveVersions: [version], replacedTags: {} };
  overwriteRecordFile(account, 'plan-ada', JSON.stringify({ ...record, changeTag: 'other' }));

  await phone.runSync();

  expect(readCloudRecord(account, 'plan-ada')).toEqual(await phone.readStoredRecord('plan-ada'));
});

describe('a list of photos', () => {
  test('keeps the photo that each device added', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    const photoNames = [await phone.setPhoto('rash', 'leg'), await tablet.setPhoto('rash', 'arm')];

    await syncDevices(phone, tablet);

    expect(await readRecord(phone, 'reaction')).toMatchObject({ photoNames });
    expect(await phone.listDisputes()).toEqual([]);
  });

  test('keeps a photo that arrived after the writer read the list', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    const initialReaction = await readRecord(phone, 'reaction');
    const photoName = await tablet.setPhoto('rash', 'arm');
    await syncDevices(tablet, phone);

    await phone.writeRecords(buildUpdate(initialReaction, { photoNames: ['rash.leg.jpg'] }));

    expect((await readRecord(phone, 'reaction')).photoNames).toEqual(['rash.leg.jpg', photoName]);
  });
});

describe('edits of one field', () => {
  test('are a conflict on a phone that made neither', async () => {
    const { account } = await editConcurrently('ada', { weightKg: 17 }, { weightKg: 18 });
    const newPhone = await createSyncDevice(account);

    await newPhone.runSync();

    expect(getFieldValues(await readRecord(newPhone, 'child'), 'weightKg')).toEqual([18, 17]);
  });

  test('are no conflict when their values are equal', async () => {
    const { phone } = await editConcurrently('ada', { weightKg: 18 }, { weightKg: 18 });

    expect(await phone.listDisputes()).toEqual([]);
  });

  test('never mix one dose with the measured amount of another', async () => {
    const { phone } = await editConcurrently('oit', { doseMg: 40 }, { measuredAmount: '1 peanut' });

    expect((await readRecord(phone, 'oitPlan')).conflicts![0]!.options).toMatchObject([
      { fields: { doseMg: 120, measuredAmount: '1 peanut' } },
      { fields: { doseMg: 40, measuredAmount: '' } },
    ]);
  });

  test('stay a conflict after an edit of another field', async () => {
    const { phone } = await editConcurrently('ada', { weightKg: 17 }, { weightKg: 18 });

    await phone.updateRecord('ada', { hasAsthma: true });

    expect(getFieldValues(await readRecord(phone, 'child'), 'weightKg')).toEqual([18, 17]);
  });

  test.each([
    [0, 18],
    [1, 17],
  ])('are resolved on every device by option %d', async (optionIndex, weightKg) => {
    const { phone, tablet } = await editConcurrently('ada', { weightKg: 17 }, { weightKg: 18 });

    await phone.resolveFirstConflict(optionIndex);
    await syncDevices(phone, tablet);

    expect(getFieldValues(await readRecord(tablet, 'child'), 'weightKg')).toEqual([weightKg]);
  });

  test('are a conflict when one arrives while the form of the other is open', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    const initialChild = await readRecord(phone, 'child');
    await tablet.updateRecord('ada', { weightKg: 18 });
    await syncDevices(tablet, phone);

    await phone.writeRecords(buildDraftUpdate(initialChild, { weightKg: 17 }));

    expect(getFieldValues(await readRecord(phone, 'child'), 'weightKg')).toEqual([17, 18]);
  });

  test('keep both portraits until one is chosen', async () => {
    const { phone, tablet } = await createSyncedDevices(FAMILY);
    const photoName = await phone.setPhoto('ada', 'garden');
    await tablet.setPhoto('ada', 'beach');
    await syncDevices(phone, tablet);

    await tablet.resolveFirstConflict(1);

    expect(await tablet.services.photoStorage.listPhotoNames()).toEqual([photoName]);
  });
});
