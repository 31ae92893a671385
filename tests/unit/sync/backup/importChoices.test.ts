import * as fc from 'fast-check';

import { getOriginalId } from '@/domain/records/derivedIds';
import { buildDelete } from '@/domain/records/recordChanges';

import { buildAllergy, buildChild } from '../../../../dev/fixtures/children';
import { buildReaction } from '../../../../dev/fixtures/diary';
import { buildOitDose, buildOitPlan } from '../../../../dev/fixtures/oit';
import { createSyncDevice, type SyncDevice } from '../../../support/syncDevice';
import { listVisibleRecords } from '../simulatedUser';

const RUN_COUNT = Number(process.env.IMPORT_RUN_COUNT ?? 15);
const PLAN = { id: 'peanut', childId: 'ada' };

const operationArbitrary = fc.record({
  kind: fc.constantFrom('delete', 'restore', 'insert', 'importKeepingAll', 'importKeepingNone'),
  deviceIndex: fc.nat(1),
  selector: fc.nat(1000),
});

async function listVisibleIds(device: SyncDevice) {
  return (await listVisibleRecords(device)).map(record => getOriginalId(record.id)).sort();
}

async function checkImport(device: SyncDevice, source: SyncDevice, keepsAll: boolean) {
  const archive = await source.exportBackup();
  const preview = await device.previewBackup(archive);
  const deletions = [...preview.deletedInBackup, ...preview.deletedOnDevice];
  const shownIds = deletions
    .flatMap(({ record, ownedRecords }) => [record, ...ownedRecords])
    .map(record => getOriginalId(record.id));
  const allIds = new Set([...(await listVisibleIds(device)), ...(await listVisibleIds(source))]);

  await device.importBackup(archive, keepsAll ? deletions.map(({ record }) => record.id) : []);

  const expected = [...allIds].filter(id => keepsAll || !shownIds.includes(id));
  // A record that is in neither set can follow its owner back from Recently deleted.
  expect((await listVisibleIds(device)).filter(id => allIds.has(id))).toEqual(expected.sort());
}

test('an import leaves the records of both phones, less the deletions that the user accepted', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 1, maxLength: 16, size: 'max' }),
      async operations => {
        const devices = [
          await createSyncDevice(undefined, [
            buildChild('Ada'),
            buildAllergy('ada', 'milk'),
            buildOitPlan(PLAN),
            { ...buildOitDose(PLAN, '2027-01-01T08:00:00.000Z'), id: 'dose' },
          ]),
          await createSyncDevice(),
        ];
        await devices[1]!.importBackup(await devices[0]!.exportBackup());

        for (const [index, { kind, deviceIndex, selector }] of operations.entries()) {
          const device = devices[deviceIndex]!;
          device.device.setState({ clockOffsetMs: (index + 1) * 60_000 });
          const records = await listVisibleRecords(device);
          const record = records[selector % records.length];
          const items = (await device.listDeletedItems()).filter(item => item.isRestorable);
          const item = items[selector % items.length];
          if (kind === 'delete' && record) {
            await device.writeRecords(buildDelete(record.id));
          } else if (kind === 'insert' && record) {
            await device.writeRecords(buildReaction(record.childId, { id: `entry${index}` }));
          } else if (kind === 'restore' && item) {
            await device.restoreItem(item.id);
          } else if (kind.startsWith('import')) {
            await checkImport(device, devices[1 - deviceIndex]!, kind === 'importKeepingAll');
          }
        }
        await Promise.all(devices.map(device => device.database.close()));
      }
    ),
    { seed: 1, numRuns: RUN_COUNT, plugins: [fc.unbiased()] }
  ));
