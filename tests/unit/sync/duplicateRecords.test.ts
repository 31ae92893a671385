import { WRITE_PAGE_SIZE } from '@/database/writes/writePages';
import { getFieldValues } from '@/domain/records/fieldValues';
import { buildDelete } from '@/domain/records/recordChanges';

import { addConcurrently } from './concurrentInserts';
import { listRecords, TAKEN_AT } from './deletionFixtures';
import { answerPair, listMedicines, listPairIds, mergeProfiles } from './duplicateFixtures';
import { buildChild } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { createFormat1Phone } from '../../support/format1Phone';
import { syncDevices, type SyncDevice } from '../../support/syncDevice';

const FIRST_PLAN = { id: 'a', childId: 'ada' };
const SECOND_PLAN = { id: 'b', childId: 'ada2' };
const PLANS = [buildOitPlan(FIRST_PLAN), buildOitPlan(SECOND_PLAN, { food: 'peanuts' })];
const PENS = [buildMedicine('ada', { id: 'a' }), buildMedicine('ada2', { id: 'b' })];

describe('after two children are merged, every device', () => {
  test.each([
    ['a pen of each', PENS],
    ['an OIT plan of each for one food', PLANS],
    ['differently named pens', [PENS[0]!, buildMedicine('ada2', { id: 'b', name: 'Jext' })]],
    [
      'one number under two names',
      [
        { ...buildContact('ada', 'Mum'), id: 'a' },
        { ...buildContact('ada2', 'Nina', { phone: '+44 7700 900123' }), id: 'b' },
      ],
    ],
  ])('asks about %s', async (_name, changes) => {
    const { phone, tablet } = await mergeProfiles(changes);

    expect(await listPairIds(phone)).toEqual(['a.b']);
    expect(await listPairIds(tablet)).toEqual(['a.b']);
  });

  test.each([
    ['two pens of the surviving child', [buildMedicine('ada'), buildMedicine('ada')]],
    ['two pens of the merged child', [buildMedicine('ada2'), buildMedicine('ada2')]],
    [
      'a pen and a syrup',
      [PENS[0]!, buildMedicine('ada2', { name: 'Syrup', kind: 'antihistamine' })],
    ],
    ['an ended plan', [PLANS[0]!, buildOitPlan(SECOND_PLAN, { active: false })]],
    ['a shared number in one profile', [buildContact('ada', 'Mum'), buildContact('ada', 'Dad')]],
  ])('does not ask about %s', async (_name, changes) => {
    const { tablet } = await mergeProfiles(changes);

    expect(await listPairIds(tablet)).toEqual([]);
  });

  test('shows a contact with the same name and number once, without a question', async () => {
    const { tablet } = await mergeProfiles([
      buildContact('ada', 'Nina'),
      buildContact('ada2', 'nina', { phone: '07700900123', role: 'Mum' }),
    ]);

    expect(await listRecords(tablet, 'contact')).toMatchObject([{ role: 'Mum' }]);
    expect(await tablet.listDisputes()).toEqual([]);
  });

  test('reduces two pairs of pens to two pens, matched by their details', async () => {
    const { phone } = await mergeProfiles([
      buildMedicine('ada', { id: 'a', location: 'Home' }),
      buildMedicine('ada', { id: 'd', location: 'School' }),
      buildMedicine('ada2', { id: 'b', location: 'School' }),
      buildMedicine('ada2', { id: 'c', location: 'Home' }),
    ]);
    expect(await listPairIds(phone)).toEqual(['a.c', 'b.d']);

    await answerPair(phone, true, 'a.c');
    await answerPair(phone, true, 'b.d');

    expect(await listPairIds(phone)).toEqual([]);
    expect(await listMedicines(phone)).toHaveLength(2);
  });
});

test('an OIT plan that two devices each added for one child is a possible duplicate', async () => {
  const { phone } = await addConcurrently(
    [PLANS[0]!],
    [buildOitPlan({ id: 'b', childId: 'ada' })],
    [buildChild('Ada')]
  );

  expect(await listPairIds(phone)).toEqual(['a.b']);
});

test('two pens that a parent calls different stay two without a question, also after a restoration', async () => {
  const { phone, tablet } = await mergeProfiles(PENS);

  await answerPair(phone, false);
  await phone.writeRecords(buildDelete('ada'));
  await phone.restoreItem('ada');
  await syncDevices(phone, tablet);

  expect(await listMedicines(tablet)).toHaveLength(2);
  expect(await listPairIds(tablet)).toEqual([]);
});

describe('two pens that a parent calls the same', () => {
  test.each([
    ['merges them too', (tablet: SyncDevice) => answerPair(tablet, true)],
    ['deletes the survivor', (tablet: SyncDevice) => tablet.writeRecords(buildDelete('a'))],
    ['deletes the duplicate', (tablet: SyncDevice) => tablet.writeRecords(buildDelete('b'))],
  ])('leave exactly one when another device %s', async (_name, writeConcurrently) => {
    const { phone, tablet } = await mergeProfiles(PENS);

    await answerPair(phone, true);
    await writeConcurrently(tablet);
    await syncDevices(phone, tablet);

    expect(await listMedicines(phone)).toHaveLength(1);
    expect(await tablet.listStoredRecords()).toEqual(await phone.listStoredRecords());
  });

  test('are asked about again when a concurrent deletion of the survivor is reverted', async () => {
    const { phone, tablet } = await mergeProfiles(PENS);
    await answerPair(phone, true);
    await tablet.writeRecords(buildDelete('a'));
    await syncDevices(phone, tablet);

    await phone.restoreItem('a');

    expect(await listPairIds(phone)).toEqual(['a.b']);
  });

  test('dispute a differing dose', async () => {
    const { phone } = await mergeProfiles([
      PENS[0]!,
      buildMedicine('ada2', { id: 'b', prescribedDose: '0.3 mg' }),
    ]);

    await answerPair(phone, true);

    const [pen] = await listMedicines(phone);
    expect(getFieldValues(pen!, 'prescribedDose').sort()).toEqual(['0.15 mg', '0.3 mg']);
  });

  test.each([
    [3, TAKEN_AT],
    [1, null],
  ])(
    'count a late dose from device %d of the duplicate as usedAt=%s',
    async (deviceIndex, usedAt) => {
      const { phone, tablet } = await mergeProfiles([
        buildMedicine('ada', { id: 'a', deviceIndex: 1 }),
        buildMedicine('ada2', { id: 'b', deviceIndex: 3 }),
      ]);
      await answerPair(phone, true);

      await tablet.writeRecords(
        buildDoseLog('ada', new Date(TAKEN_AT), {
          medicineId: 'b',
          isAdrenaline: true,
          deviceIndex,
        })
      );
      await syncDevices(tablet, phone);

      expect(await listMedicines(tablet)).toMatchObject([{ id: 'a', usedAt }]);
    }
  );

  test('stay one, with the edit, when a format 1 phone edits the duplicate', async () => {
    const { account, phone, tablet } = await mergeProfiles(PENS);
    const format1Phone = createFormat1Phone(account, tablet.services);
    format1Phone.runSync();
    await answerPair(phone, true);

    format1Phone.updateRecord('b', { location: 'School' });
    format1Phone.runSync();
    await phone.runSync();
    format1Phone.runSync();

    expect(await listMedicines(phone)).toMatchObject([{ id: 'a', location: 'School' }]);
    expect(format1Phone.records.get('b')).toMatchObject({ parentId: 'merged' });
  });

  test('are deleted together, as one item', async () => {
    const { phone, tablet } = await mergeProfiles(PENS);
    await answerPair(phone, true);
    await syncDevices(phone, tablet);

    await phone.writeRecords(buildDelete('a'));
    await syncDevices(phone, tablet);

    expect(await tablet.readStoredRecord('b')).toMatchObject({ deleted: true });
    expect(await tablet.listDeletedItems()).toMatchObject([{ id: 'a' }]);
  });

  test('are counted and restored as one with their child', async () => {
    const { phone, tablet } = await mergeProfiles(PENS);
    await answerPair(phone, true);
    await syncDevices(phone, tablet);
    await phone.writeRecords(buildDelete('ada'));
    expect(await phone.listDeletedItems()).toMatchObject([{ ownedCounts: { medicine: 1 } }]);

    await phone.restoreItem('ada');
    await syncDevices(phone, tablet);

    expect(await listMedicines(tablet)).toMatchObject([{ id: 'a-r1' }]);
  });
});

test('two OIT plans that a parent calls the same keep every dose, also a late one', async () => {
  const { phone, tablet } = await mergeProfiles([
    ...PLANS,
    buildOitDose(FIRST_PLAN, TAKEN_AT),
    ...Array.from({ length: WRITE_PAGE_SIZE + 1 }, () => buildOitDose(SECOND_PLAN, TAKEN_AT)),
  ]);

  await answerPair(phone, true);
  await tablet.writeRecords(buildOitDose({ id: 'b', childId: 'ada' }, TAKEN_AT));
  await syncDevices(tablet, phone);

  expect(await listRecords(tablet, 'oitPlan')).toMatchObject([{ id: 'a', food: 'Peanut' }]);
  expect(await tablet.repository.countRecords({ recordType: 'oitDose', parentId: 'a' })).toBe(
    WRITE_PAGE_SIZE + 3
  );
  expect(await tablet.listDisputes()).toEqual([]);
});
