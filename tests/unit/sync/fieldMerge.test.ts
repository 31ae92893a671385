import { getFieldValues } from '@/domain/records/fieldValues';
import {
  buildDelete,
  buildDraftUpdate,
  buildMove,
  buildUpdate,
} from '@/domain/records/recordChanges';
import { STEP_KEYS } from '@/schemas/actionPlan';
import type { RecordType } from '@/schemas/records';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import {
  createSyncDevice,
  createSyncedDevices,
  listFileNames,
  overwriteRecordFile,
  readCloudRecord,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';

const OIT_PLAN = { id: 'oit', childId: 'ada' };
const FAMILY = [
  buildChild('Ada', { weightKg: 15 }),
  buildAllergy('ada', 'milk', { severity: 'moderate' }),
  buildAllergy('ada', 'egg', { confirmed: false }),
  buildOitPlan(OIT_PLAN, { doseMg: 120 }),
  buildReaction('ada', { id: 'rash' }),
];
const BAKED = {
  formKey: 'baked',
  customName: '',
  clinician: 'Dr Singh',
  allowedDate: '2026-05-01',
};
const LECITHIN = { ...BAKED, formKey: 'lecithin' };

async function readRecord<T extends RecordType>(device: SyncDevice, recordType: T, id?: string) {
  return (await device.repository.listRecords({ recordType, id }))[0]!;
}

async function listAllergies(device: SyncDevice) {
  return (await device.listProfiles())[0]!.allergies;
}

function rewordStep(stepKey: string, text: string) {
  const keys = STEP_KEYS.international.severeSteps;
  return { severeSteps: keys.map(key => ({ key, text: key === stepKey ? text : null })) };
}

async function exchangeBackups(phone: SyncDevice, tablet: SyncDevice) {
  const phoneBackup = await phone.exportBackup();
  await phone.importBackup(await tablet.exportBackup());
  await tablet.importBackup(phoneBackup);
}

/** The tablet's edit is the later one. */
async function editConcurrently(
  id: string,
  phoneFields: object,
  tabletFields: object,
  exchangeEdits = syncDevices as typeof exchangeBackups
) {
  const devices = await createSyncedDevices(FAMILY);
  await devices.phone.updateRecord(id, phoneFields);
  await devices.tablet.updateRecord(id, tabletFields);
  await exchangeEdits(devices.phone, devices.tablet);
  return devices;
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
      buildActionPlan('ada', { ...rewordStep('position', 'Lie flat'), prescriber: 'Dr Singh' })
    );
    await tablet.writeRecords(buildActionPlan('ada', rewordStep('hospital', 'Go to A&E')));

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
