import * as fc from 'fast-check';

import { createSimulation, FAULTS, type Operation } from './syncSimulation';
import { createSyncDevice, listFileNames, type SyncDevice } from '../../support/syncDevice';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 20);

const operationArbitrary: fc.Arbitrary<Operation> = fc.record({
  kind: fc.oneof(
    { weight: 14, arbitrary: fc.constant('sync' as const) },
    { weight: 10, arbitrary: fc.constant('edit' as const) },
    { weight: 10, arbitrary: fc.constantFrom('insert', 'setPhoto', 'applyDelayedWrite') },
    { weight: 2, arbitrary: fc.constant('delete' as const) },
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

/** Returns the writes that are not present, superseded, deleted by a user or recoverable. */
async function findLostWrites({ devices, writtenVersions, deletedCopies }: Simulation) {
  const deletions = writtenVersions.filter(version => version.deleted);
  const conflicts = (await Promise.all(devices.map(device => device.listConflicts()))).flat();
  const accountedTags = [
    ...(await devices[0]!.listStoredRecords()),
    ...conflicts.map(conflict => conflict.losingRecord),
    ...deletions,
    ...deletedCopies,
  ].flatMap(version => [version.changeTag, ...version.ancestorTags]);

  return writtenVersions.filter(
    ({ changeTag, childId, parentId }) =>
      !accountedTags.includes(changeTag) &&
      !deletions.some(({ id }) => id === childId || id === parentId)
  );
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

/** Returns the writes that their own ancestor replaced, and the child deletions that were undone. */
async function findRevertedWrites({ devices, writtenVersions }: Simulation) {
  const records = await devices[0]!.listStoredRecords();
  return writtenVersions.filter(version => {
    const currentRecord = records.find(record => record.id === version.id)!;
    const isChildDeletion = version.recordType === 'child' && version.deleted;
    return (
      version.ancestorTags.includes(currentRecord.changeTag) ||
      (isChildDeletion && !currentRecord.deleted)
    );
  });
}

async function checkConvergence(operations: Operation[]) {
  const simulation = await createSimulation();
  for (const operation of operations) {
    await simulation.applyOperation(operation);
  }

  await simulation.syncWithoutFaults();
  const newPhone = await createSyncDevice(simulation.account);
  await newPhone.runSync();

  const expectedState = await readDeviceState(newPhone);
  for (const device of simulation.devices) {
    expect(await readDeviceState(device)).toEqual(expectedState);
  }
  expect(await findLostWrites(simulation)).toEqual([]);
  expect(await findRevertedWrites(simulation)).toEqual([]);
  expect(await findOrphans(simulation)).toEqual([]);
}

test.each(Array.from({ length: SEED_COUNT }, (_value, index) => FIRST_SEED + index))(
  'three devices converge without a lost write, seed %d',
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
      }
    )
);
