import { mergeChildren } from '@/database/writes/mergedChildren';
import { buildDistinctUpdate } from '@/domain/children/duplicateChildren';
import { getFieldValues } from '@/domain/records/fieldValues';
import { buildDelete } from '@/domain/records/recordChanges';

import { addConcurrently } from './concurrentInserts';
import { buildSecondAda, mergeAdas } from './duplicateFixtures';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { buildRecipe } from '../../../dev/fixtures/recipes';
import {
  createSyncDevice,
  createSyncedDevices,
  syncDevices,
  type SyncDevice,
} from '../../support/syncDevice';

describe('two children', () => {
  const addTwoAdas = () =>
    addConcurrently(
      [buildChild('Ada'), buildAllergy('ada', 'milk')],
      [buildSecondAda(), buildAllergy('ada2', 'peanut')]
    );

  test.each([
    [{ name: 'ada ' }, true],
    [{ name: 'Adá', dob: '2022-03-01' }, true],
    [{ dob: '2024-07-09' }, false],
    [{ name: 'Adam' }, false],
  ])('have incomplete lists when the second has %j: %s', async (fields, isIncomplete) => {
    const { phone } = await addConcurrently(
      [buildChild('Ada', { dob: '2022-03-01' })],
      [buildSecondAda(fields)]
    );

    const profiles = await phone.listProfiles();

    expect(profiles.map(profile => profile.isAllergyListIncomplete)).toEqual([
      isIncomplete,
      isIncomplete,
    ]);
  });

  test('are complete on every device once a parent says that they differ', async () => {
    const { phone, tablet } = await addTwoAdas();
    const [first, second] = await phone.listProfiles();

    await phone.writeRecords(buildDistinctUpdate(first!.child, second!.child));
    await syncDevices(phone, tablet);

    expect(await tablet.listProfiles()).toMatchObject([
      { isAllergyListIncomplete: false },
      { isAllergyListIncomplete: false },
    ]);
  });

  test('merge into the lower id, with the allergies of both', async () => {
    const { account, phone } = await addTwoAdas();
    const newPhone = await createSyncDevice(account);

    await mergeAdas(phone);
    await syncDevices(phone, newPhone);

    expect(await newPhone.listProfiles()).toMatchObject([
      {
        child: { id: 'ada' },
        allergies: [{ allergenKey: 'milk' }, { allergenKey: 'peanut' }],
        isAllergyListIncomplete: false,
      },
    ]);
    expect(await newPhone.readStoredRecord('ada2')).toMatchObject({
      deleted: false,
      mergedIntoId: 'ada',
    });
  });

  test('merge on both devices at once without a conflict', async () => {
    const { phone, tablet } = await addTwoAdas();

    await mergeAdas(phone);
    await mergeAdas(tablet);
    await syncDevices(phone, tablet);

    expect(await tablet.listStoredRecords()).toEqual(await phone.listStoredRecords());
    expect(await tablet.listDisputes()).toEqual([]);
  });

  test('fill in each other’s blank fields, and dispute the differing ones', async () => {
    const { phone } = await addConcurrently(
      [buildChild('Ada', { weightKg: 15 })],
      [buildSecondAda({ name: 'ada', weightKg: 16, dob: '2022-03-01', hasAsthma: true })]
    );

    await mergeAdas(phone);

    const { child } = (await phone.listProfiles())[0]!;
    expect(child).toMatchObject({ name: 'Ada', dob: '2022-03-01', hasAsthma: true });
    expect(getFieldValues(child, 'weightKg')).toEqual([16, 15]);
    expect(child.conflicts).toHaveLength(1);
  });

  test('merge their emergency plans and signed pages', async () => {
    const { phone, tablet } = await addConcurrently(
      [buildChild('Ada'), buildActionPlan('ada', { prescriber: 'Dr Singh' })],
      [buildSecondAda(), buildActionPlan('ada2', { reviewDate: '2027-06-01' })]
    );
    await tablet.setPhoto('plan-ada2', 'signed');

    await mergeAdas(phone);
    await syncDevices(phone, tablet);

    expect(
      await phone.repository.listRecords({ recordType: 'actionPlan', childId: 'ada' })
    ).toMatchObject([{ id: 'plan-ada', prescriber: 'Dr Singh', reviewDate: '2027-06-01' }]);
    expect(await phone.services.photoStorage.listPhotoNames()).toContain('plan-ada.signed.jpg');
    expect(await tablet.listDeletedItems()).toEqual([]);
  });

  test('pass on what another device wrote before it received the merge', async () => {
    const { phone, tablet } = await addTwoAdas();
    await mergeAdas(phone);
    await tablet.writeRecords(
      buildAllergy('ada2', 'egg'),
      buildChild('Theo'),
      buildRecipe('theo', 'Soup', { siblingIds: ['ada2'] })
    );
    await tablet.updateRecord('ada2', { weightKg: 17 });

    await tablet.runSync();
    await phone.runSync();

    const profile = (await phone.listProfiles()).find(({ child }) => child.id === 'ada')!;
    expect(profile.child.weightKg).toBe(17);
    expect(profile.allergies).toHaveLength(3);
    expect(await phone.repository.listRecords({ recordType: 'recipe' })).toMatchObject([
      { siblingIds: ['ada'] },
    ]);
  });

  test('pass on a later edit of the merged child’s plan', async () => {
    const { phone, tablet } = await addConcurrently(
      [buildChild('Ada')],
      [buildSecondAda(), buildActionPlan('ada2')]
    );
    await mergeAdas(phone);
    await tablet.updateRecord('plan-ada2', { prescriber: 'Dr Singh' });
    await phone.writeRecords(buildDelete('ada'));
    await phone.restoreItem('ada');

    await syncDevices(phone, tablet);

    expect(await phone.readStoredRecord('plan-ada-r1')).toMatchObject({ prescriber: 'Dr Singh' });
  });

  test('stay merged when another device merges a third into the merged one', async () => {
    const { phone, tablet } = await createSyncedDevices([
      buildChild('Ada'),
      buildSecondAda(),
      buildChild('Ada3', { name: 'Ada' }),
    ]);
    await mergeAdas(phone);
    await tablet.runWrite(context => mergeChildren(context, ['ada2', 'ada3']));

    await syncDevices(phone, tablet);

    expect(await tablet.listProfiles()).toMatchObject([{ child: { id: 'ada' } }]);
  });

  test('leave both survivors visible when two devices merge one child into different ones', async () => {
    const { phone, tablet } = await createSyncedDevices([
      buildChild('Ada'),
      buildSecondAda(),
      buildChild('Ada3', { name: 'Ada' }),
    ]);
    await phone.runWrite(context => mergeChildren(context, ['ada', 'ada3']));
    await tablet.runWrite(context => mergeChildren(context, ['ada2', 'ada3']));

    await syncDevices(phone, tablet);

    expect(await phone.listProfiles()).toHaveLength(2);
  });

  test('pass on a record that is saved for the merged child afterwards', async () => {
    const { phone } = await addTwoAdas();
    await mergeAdas(phone);

    await phone.writeRecords(buildReaction('ada2', { id: 'rash' }));

    expect(await phone.readStoredRecord('rash')).toMatchObject({ childId: 'ada' });
  });

  test('are deleted and restored as one after a merge', async () => {
    const { phone, tablet } = await addTwoAdas();
    await mergeAdas(phone);
    await phone.writeRecords(buildDelete('ada'));
    await syncDevices(phone, tablet);
    expect(await tablet.readStoredRecord('ada2')).toMatchObject({ deleted: true });

    await phone.restoreItem('ada');
    await syncDevices(phone, tablet);

    expect(await tablet.listProfiles()).toMatchObject([
      { allergies: [{ allergenKey: 'milk' }, { allergenKey: 'peanut' }] },
    ]);
    expect(await tablet.listDeletedItems()).toEqual([]);
  });

  test('are restored with an allergy that arrived for the merged child after the deletion', async () => {
    const { phone, tablet } = await addTwoAdas();
    await mergeAdas(phone);
    await phone.writeRecords(buildDelete('ada'));
    await tablet.writeRecords(buildAllergy('ada2', 'egg'));
    await syncDevices(tablet, phone);

    await phone.restoreItem('ada');

    expect((await phone.listProfiles())[0]!.allergies).toHaveLength(3);
  });

  test('keep a restorable allergy when another device deletes the duplicate instead', async () => {
    const { phone, tablet } = await addTwoAdas();
    await mergeAdas(phone);
    await tablet.writeRecords(buildDelete('ada2'));
    await syncDevices(phone, tablet);

    for (const { id } of await phone.listDeletedItems({ hasNotice: true })) {
      await phone.restoreItem(id);
    }
    await syncDevices(phone, tablet);

    expect(await tablet.listProfiles()).toMatchObject([
      {
        allergies: [{ allergenKey: 'milk' }, { allergenKey: 'peanut' }],
        isAllergyListIncomplete: false,
      },
    ]);
  });
});

describe.each([
  ['merging', (phone: SyncDevice, tablet: SyncDevice) => [phone, tablet]],
  ['restoring', (phone: SyncDevice, tablet: SyncDevice) => [tablet, phone]],
])(
  'a merge concurrent with a restoration, when the %s device syncs first',
  (_name, sortDevices) => {
    test.each(['ada', 'ada2'])('leaves one edited dose after %s is restored', async childId => {
      const { phone, tablet } = await createSyncedDevices([
        buildChild('Ada'),
        buildSecondAda(),
        buildDoseLog('ada2', new Date('2027-01-01T08:00Z'), { id: 'dose' }),
      ]);
      await tablet.writeRecords(buildDelete(childId));
      await tablet.restoreItem(childId);
      phone.device.setState({ clockOffsetMs: 120_000 });
      await mergeAdas(phone);
      await phone.updateRecord('dose', { amount: '5 ml' });

      await syncDevices(...sortDevices(phone, tablet));

      for (const { repository, listDisputes } of [phone, tablet]) {
        expect(await repository.listRecords({ recordType: 'doseLog' })).toMatchObject([
          { amount: '5 ml' },
        ]);
        expect(await listDisputes()).toEqual([]);
      }
    });
  }
);
