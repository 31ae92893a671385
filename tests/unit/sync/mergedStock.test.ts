import { millisecondsInHour } from 'date-fns/constants';

import { buildDeviceAssignment, getReplacementStock } from '@/domain/medicines/stockChanges';

import { answerPair, listMedicines, mergeProfiles } from './duplicateFixtures';
import { buildDoseLog, buildMedicine } from '../../../dev/fixtures/medicines';
import { syncDevices, type SyncDevice } from '../../support/syncDevice';

const PENS = [
  buildMedicine('ada', { id: 'a', deviceIndex: 1 }),
  buildMedicine('ada2', { id: 'b', deviceIndex: 3 }),
];

function setClock({ device, services }: SyncDevice, offsetHours: number) {
  device.setState({ clockOffsetMs: offsetHours * millisecondsInHour });
  return services.clock.getNow();
}

async function readPen(device: SyncDevice, id: string) {
  return (await listMedicines(device)).find(pen => pen.id === id)!;
}

/** Returns the `givenAt` of the dose. */
async function logInjection(device: SyncDevice, penId: string, offsetHours: number) {
  const now = setClock(device, offsetHours);
  const dose = { id: `dose-${offsetHours}`, givenAt: now.toISOString() };
  await device.writeRecords(
    buildDoseLog('ada', now, dose),
    ...buildDeviceAssignment(dose, await readPen(device, penId))
  );
  return dose.givenAt;
}

async function replacePen(device: SyncDevice, penId: string, offsetHours: number) {
  const now = setClock(device, offsetHours);
  await device.updateRecord(penId, getReplacementStock(await readPen(device, penId), now));
}

async function expectMergedPen(devices: SyncDevice[], usedAt: string | null) {
  await syncDevices(...devices);
  for (const device of devices) {
    expect(await listMedicines(device)).toMatchObject([{ id: 'a', usedAt }]);
  }
  expect(await devices[0]!.listStoredRecords()).toEqual(await devices[1]!.listStoredRecords());
}

describe.each([
  { usedId: 'a', replacedId: 'a' },
  { usedId: 'a', replacedId: 'b' },
  { usedId: 'b', replacedId: 'a' },
  { usedId: 'b', replacedId: 'b' },
])(
  'a merge with pen $usedId used and pen $replacedId replaced offline',
  ({ usedId, replacedId }) => {
    async function replaceDuringMerge() {
      const { phone, tablet } = await mergeProfiles(PENS);
      await logInjection(phone, usedId, 1);
      await syncDevices(phone, tablet);
      await replacePen(tablet, replacedId, 2);
      setClock(phone, 3);
      await phone.updateRecord('b', { location: 'School' });
      await answerPair(phone, true);
      return { phone, tablet };
    }

    test.each(['merging', 'replacing'])(
      'leaves the pen in stock when the %s device syncs first',
      async firstRole => {
        const { phone, tablet } = await replaceDuringMerge();

        await expectMergedPen(firstRole === 'merging' ? [phone, tablet] : [tablet, phone], null);
        expect(await phone.listDisputes()).toEqual([]);
      }
    );

    test('leaves the pen used by a dose from the new device', async () => {
      const { phone, tablet } = await replaceDuringMerge();

      const givenAt = await logInjection(tablet, replacedId, 4);

      await expectMergedPen([phone, tablet], givenAt);
    });

    test('leaves the pen used by a later dose from a slow clock', async () => {
      const { phone, tablet } = await replaceDuringMerge();
      await syncDevices(phone, tablet);

      const givenAt = await logInjection(phone, 'a', 0);

      await expectMergedPen([phone, tablet], givenAt);
    });
  }
);

test('a replacement before the other pen’s dose leaves the merged pen used', async () => {
  const { phone, tablet } = await mergeProfiles(PENS);
  await replacePen(phone, 'b', 1);
  await answerPair(phone, true);

  const givenAt = await logInjection(tablet, 'a', 2);

  await expectMergedPen([phone, tablet], givenAt);
});

test('a replacement after the other pen was finished leaves the merged pen in stock', async () => {
  const { phone, tablet } = await mergeProfiles(PENS);
  await phone.updateRecord('b', { usedAt: setClock(phone, 1).toISOString() });
  await answerPair(phone, true);

  await replacePen(tablet, 'a', 2);

  await expectMergedPen([phone, tablet], null);
});
