import '@/translations/i18n';

import { listPrescriptions, toPrescriptionFields } from '@/domain/oit/prescriptions';
import { buildUpdate } from '@/domain/records/recordChanges';
import { formatPrescribedDose } from '@/presenters/oitText';

import { buildChild } from '../../../dev/fixtures/children';
import { buildOitPlan } from '../../../dev/fixtures/oit';
import { createSyncedDevices, syncDevices, type SyncDevice } from '../../support/syncDevice';

async function readPlan({ repository }: SyncDevice) {
  return (await repository.listRecords({ recordType: 'oitPlan' }))[0]!;
}

async function addPrescription(device: SyncDevice, doseMg: number, dailyDoseCount = 1) {
  const plan = await readPlan(device);
  const prescription = {
    doseMg,
    dailyDoseCount,
    measuredAmount: '',
    startedAt: '2027-01-05T10:00:00.000Z',
  };
  await device.writeRecords(
    buildUpdate(plan, toPrescriptionFields([...listPrescriptions(plan), prescription]))
  );
}

let phone: SyncDevice;
let tablet: SyncDevice;

async function syncPlans() {
  await syncDevices(phone, tablet);
  return Promise.all([phone, tablet].map(readPlan));
}

beforeEach(async () => {
  ({ phone, tablet } = await createSyncedDevices([
    buildChild('Theo'),
    buildOitPlan({ id: 'plan', childId: 'theo' }),
  ]));
});

test('a lowered dose and a concurrent dose time are both kept', async () => {
  await addPrescription(phone, 40);
  await tablet.updateRecord('plan', { doseTimes: ['17:30'] });

  const expected = { doseMg: 40, doseTimes: ['17:30'] };
  expect(await syncPlans()).toMatchObject([expected, expected]);
});

test('concurrent prescriptions show both doses on both devices', async () => {
  await addPrescription(phone, 40);
  await addPrescription(tablet, 160);

  expect((await syncPlans()).map(formatPrescribedDose)).toEqual([
    '40 or 160 mg protein',
    '40 or 160 mg protein',
  ]);
});

test('the dose of one prescription is never combined with the frequency of another', async () => {
  await addPrescription(phone, 300);
  await addPrescription(tablet, 120, 2);

  const [plan] = await syncPlans();

  expect([
    [300, 1],
    [120, 2],
  ]).toContainEqual([plan!.doseMg, plan!.dailyDoseCount]);
});
