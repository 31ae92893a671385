import * as fc from 'fast-check';

import { selectSuccessors } from '@/database/successorIds';
import { getPlanId } from '@/domain/emergency/actionPlan';
import { getOriginalId } from '@/domain/records/derivedIds';
import { getFieldValues } from '@/domain/records/fieldValues';

import { listVisibleRecords } from './simulatedUser';
import { createSimulation, FAULTS, type Operation } from './syncSimulation';
import { createSyncDevice, listFileNames, type SyncDevice } from '../../support/syncDevice';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  kind: fc.oneof(
    { weight: 14, arbitrary: fc.constant('sync' as const) },
    { weight: 10, arbitrary: fc.constant('edit' as const) },
    { weight: 10, arbitrary: fc.constantFrom('insert', 'setPhoto', 'applyDelayedWrite') },
    { weight: 6, arbitrary: fc.constantFrom('editInFormat1', 'syncFormat1') },
    { weight: 8, arbitrary: fc.constantFrom('delete', 'restore', 'resolve', 'importBackup') },
    { weight: 3, arbitrary: fc.constantFrom('mergeChildren', 'restore') },
    { weight: 1, arbitrary: fc.constant('emptyCloud' as const) }
  ),
  deviceIndex: fc.nat(2),
  selector: fc.nat(1000),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 8 }),
});

type Simulation = Awaited<ReturnType<typeof createSimulation>>;

/** Returns the device's records, with those of their photos that are on the device. */
async function readDeviceState(device: SyncDevice) {
  const records = await device.listStoredRecords();
  const storedNames = await device.services.photoStorage.listPhotoNames();
  const listedNames = records.flatMap(record => record.photoNames ?? []);
  return { records, photoNames: listedNames.filter(name => storedNames.includes(name)) };
}

/** Returns the id of the record that stands for `id` after restorations and merges of children. */
async function getCurrentId({ database }: SyncDevice, id: string): Promise<string> {
  const ownerId = id.replace(/^plan-/, '');
  const successors = await database.runExclusive(connection =>
    selectSuccessors(connection, [ownerId])
  );
  const successorId = successors.get(ownerId)!.id;
  return id.replace(ownerId, successorId);
}

/** Returns the edits that `device` neither shows nor offers, and that no write has seen. */
async function findLostEdits({ user, format1Phone }: Simulation, device: SyncDevice) {
  const records = await listVisibleRecords(device);
  const disputedIds = (await device.listDisputes()).map(dispute => dispute.id);
  const currentIds = await Promise.all(user.edits.map(edit => getCurrentId(device, edit.id)));
  return user.edits.filter(({ fieldName, value }, index) => {
    const copies = records.filter(
      ({ id }) => getOriginalId(id) === getOriginalId(currentIds[index]!)
    );
    const isKept =
      copies.length === 0 ||
      copies.some(
        record =>
          record[fieldName] === value ||
          (disputedIds.includes(record.id) && getFieldValues(record, fieldName).includes(value))
      );
    return (
      !isKept &&
      !user.replacedValues.has(value) &&
      !format1Phone.conflictCopies.some(
        copy => copy[fieldName] === value && user.format1Values.has(value)
      )
    );
  });
}

/** Restores every item of Recently deleted on every device. */
async function restoreAllItems({ devices, syncWithoutFaults }: Simulation) {
  for (const device of [...devices, ...devices]) {
    const findItem = async () => (await device.listDeletedItems()).find(item => item.isRestorable);
    let item = await findItem();
    if (item) {
      while (item) {
        await device.restoreItem(item.id);
        item = await findItem();
      }
      await syncWithoutFaults();
    }
  }
}

/** Returns the live records and the cloud photos whose owner is deleted. */
async function findOrphans({ devices, account }: Simulation) {
  const records = await devices[0]!.listStoredRecords();
  const isDeleted = (id?: string | null) =>
    records.some(record => record.id === id && record.deleted);
  return [
    ...records.filter(
      record => !record.deleted && [record.childId, record.parentId].some(isDeleted)
    ),
    ...listFileNames(account).filter(name => isDeleted(name.split('.')[0])),
  ];
}

async function expectConvergence(simulation: Simulation, newPhone: SyncDevice) {
  await newPhone.runSync();
  const expectedState = await readDeviceState(newPhone);
  for (const device of simulation.devices) {
    expect(await readDeviceState(device)).toEqual(expectedState);
    expect(await findLostEdits(simulation, device)).toEqual([]);
  }
  expect(await findLostEdits(simulation, newPhone)).toEqual([]);
  expect(await findOrphans(simulation)).toEqual([]);
}

async function expectEachRecordOnce({ user }: Simulation, device: SyncDevice) {
  const records = await listVisibleRecords(device);
  const mergedChildren = (await device.listStoredRecords()).filter(record => record.mergedIntoId);
  const listIds = (recordType: string) =>
    records
      .filter(record => record.recordType === recordType)
      .map(record => record.id)
      .sort();
  const insertedRecords = [...records, ...mergedChildren].filter(
    ({ recordType }) => recordType !== 'actionPlan'
  );

  expect(insertedRecords.map(({ id }) => getOriginalId(id)).sort()).toEqual(
    user.insertedIds.sort()
  );
  expect(listIds('actionPlan')).toEqual(listIds('child').map(getPlanId));
}

async function checkConvergence(operations: Operation[]) {
  const simulation = await createSimulation();
  for (const operation of operations) {
    await simulation.applyOperation(operation);
  }

  await simulation.syncWithoutFaults();
  const newPhone = await createSyncDevice(simulation.account);
  await expectConvergence(simulation, newPhone);

  await restoreAllItems(simulation);
  await expectConvergence(simulation, newPhone);
  await expectEachRecordOnce(simulation, newPhone);

  await Promise.all([...simulation.devices, newPhone].map(device => device.database.close()));
}

test.each(Array.from({ length: SEED_COUNT }, (_value, index) => FIRST_SEED + index))(
  'devices converge, lose no edit and can restore every record, seed %d',
  seed =>
    fc.assert(
      fc.asyncProperty(
        fc.array(operationArbitrary, { minLength: 30, maxLength: 60, size: 'max' }),
        checkConvergence
      ),
      {
        seed,
        numRuns: 1,
        unbiased: true,
        endOnFailure: true,
      }
    )
);
