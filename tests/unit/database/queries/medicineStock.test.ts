import { readMedicinePage } from '@/database/queries/medicineStock';
import { getCandidateDevices } from '@/domain/medicines/deviceStock';
import { buildDeviceAssignment, getReplacementStock } from '@/domain/medicines/stockChanges';
import { buildDelete, buildUpdate } from '@/domain/records/recordChanges';

import { buildChild } from '../../../../dev/fixtures/children';
import { buildDoseLog, buildMedicine } from '../../../../dev/fixtures/medicines';
import { buildDispute } from '../../../support/disputes';
import { createTestRepository } from '../../../support/testRepository';

const GIVEN_AT = '2037-03-10T12:00:00.000Z';

async function createUsedDevice() {
  const { repository } = await createTestRepository([
    buildChild('Ada'),
    buildMedicine('ada', { id: 'pen' }),
  ]);
  const readDevice = async () => (await readMedicinePage(repository)).records[0]!;
  const recordDose = async (id: string) =>
    repository.writeRecords([
      buildDoseLog('ada', new Date(GIVEN_AT), { id }),
      ...buildDeviceAssignment({ id, givenAt: GIVEN_AT }, await readDevice()),
    ]);
  await recordDose('dose');
  return { repository, readDevice, recordDose };
}

test('a device is used at the time of the dose that names it', async () => {
  const { readDevice } = await createUsedDevice();

  expect((await readDevice()).usedAt).toBe(GIVEN_AT);
});

test('a format 1 release, which reads the stored usedAt, sees the device as used', async () => {
  const { repository } = await createUsedDevice();

  expect(await repository.listRecords({ recordType: 'medicine' })).toMatchObject([
    { usedAt: expect.any(String) },
  ]);
});

test('deleting the dose alone returns the device to stock', async () => {
  const { repository, readDevice } = await createUsedDevice();

  await repository.writeRecords([buildDelete('dose')]);

  expect((await readDevice()).usedAt).toBeNull();
});

test('a device that a format 1 release replaced is not used by the earlier dose', async () => {
  const { repository, readDevice, recordDose } = await createUsedDevice();
  await repository.writeRecords([{ kind: 'update', id: 'pen', fields: { usedAt: null } }]);

  await recordDose('mistake');
  await repository.writeRecords([buildDelete('mistake')]);

  expect((await readDevice()).usedAt).toBeNull();
});

describe('a replacement', () => {
  async function createReplacement() {
    const { repository, readDevice } = await createUsedDevice();
    const usedDevice = await readDevice();
    await repository.writeRecords([
      buildUpdate(usedDevice, getReplacementStock(usedDevice, new Date('2037-03-11'))),
    ]);
    return readDevice();
  }

  test('is in stock', async () => {
    expect((await createReplacement()).usedAt).toBeNull();
  });

  test('is no candidate for an earlier dose', async () => {
    const dose = { childId: 'ada', givenAt: GIVEN_AT, isAdrenaline: true, medicineId: null };

    expect(getCandidateDevices(dose, [await createReplacement()])).toEqual([]);
  });
});

test.each([
  [['2026-12', '2029-01'], '2026-12'],
  [['2029-01', '2026-12'], '2026-12'],
  [['2026-12-05', '2026-12'], '2026-12-05'],
  [['2026-12', null], '2026-12'],
])('the disputed expiries %j are read as %s', async (expiries, expectedExpiry) => {
  const { repository } = await createTestRepository([
    buildChild('Ada'),
    buildMedicine('ada', { id: 'pen', expiry: '2028-01' }),
    ...buildDispute('pen', { expiry: '2028-01' }, ...expiries.map(expiry => ({ expiry }))),
  ]);

  expect((await readMedicinePage(repository)).records).toMatchObject([{ expiry: expectedExpiry }]);
});
