import { buildDelete, type InsertChange } from '@/domain/records/recordChanges';
import type { StoredRecord } from '@/schemas/recordEnvelope';
import type { CloudStore } from '@/services/sync';

import { computeRevision, createFakeCloudAccount } from '../../../dev/fakes/sync/fakeCloudAccount';
import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { createSyncDevice, syncDevices, type SyncDevice } from '../../support/syncDevice';

const DAY_MS = 86_400_000;

export const FAULTS = [
  'none',
  'failed',
  'delayed',
  'timedOut',
  'truncated',
  'duplicated',
  'raced',
] as const;

export interface Operation {
  kind: 'insert' | 'edit' | 'setPhoto' | 'delete' | 'sync' | 'applyDelayedWrite' | 'emptyCloud';
  deviceIndex: number;
  /** Selects the target among the candidates of the moment. */
  selector: number;
  /** One for each cloud call of a sync, in order. */
  faults: (typeof FAULTS)[number][];
}

function selectItem<TItem>(items: TItem[], selector: number) {
  return items[selector % items.length];
}

function listPossibleInserts(id: string, liveRecords: StoredRecord[]): InsertChange[] {
  const children = liveRecords.filter(record => record.recordType === 'child');
  const plans = liveRecords.filter(record => record.recordType === 'oitPlan');
  return [
    buildChild(id),
    ...children.flatMap(child => [
      buildAllergy(child.id, 'milk'),
      buildReaction(child.id),
      buildOitPlan({ id, childId: child.id }),
    ]),
    ...plans.map(plan => buildOitDose(plan, plan.updatedAt)),
  ].map(change => ({ ...change, id }));
}

/** Three devices with clocks a day apart, on one faulty cloud. Time and ids are deterministic. */
export async function createSimulation() {
  const account = createFakeCloudAccount();
  const devices = await Promise.all([0, 1, 2].map(() => createSyncDevice(account)));
  const delayedWrites: (() => unknown)[] = [];
  /** Every version that a user wrote, deletions included. */
  const writtenVersions: StoredRecord[] = [];
  /** The conflict copies that a user deleted along with their record. */
  const deletedCopies: StoredRecord[] = [];
  let operationCount = 0;
  let idCount = 0;
  const createId = () => `id${(++idCount * 7919) % 10_007}`;

  for (const [index, { services }] of devices.entries()) {
    services.clock.getNow = () =>
      new Date(Date.UTC(2027, 0) + index * DAY_MS + operationCount * 1000);
    services.idGenerator.createId = createId;
  }

  function createFaultyStore({ deviceIndex, faults }: Operation): CloudStore {
    const { store } = devices[deviceIndex]!.cloud;
    const remainingFaults = [...faults];

    async function writeFile(name: string, bytes: Uint8Array, fileId?: string) {
      const fault = remainingFaults.shift();
      const revision = computeRevision(bytes);
      if (fault === 'delayed' || fault === 'timedOut') {
        delayedWrites.push(() => account.writeFile(name, bytes, account.files.get(fileId!)?.id));
      }
      if (fault === 'delayed' && fileId) {
        return { id: fileId, name, revision };
      }
      if (fault === 'failed' || fault === 'delayed' || fault === 'timedOut') {
        throw new Error(`Simulated write fault=${fault}`);
      }
      if (fault === 'duplicated') {
        account.writeFile(name, bytes);
      }
      if (fault === 'raced') {
        await syncOtherDevice();
      }
      const content = fault === 'truncated' && name.endsWith('.json') ? bytes.slice(0, -9) : bytes;
      return { ...account.writeFile(name, content, fileId), revision };
    }

    let otherSync: Promise<unknown> = Promise.resolve();
    function syncOtherDevice() {
      otherSync = otherSync.then(() => selectItem(devices, deviceIndex + 1)!.runSync());
      return otherSync;
    }

    return {
      ...store,
      readFile: async file => (remainingFaults.shift() === 'delayed' ? null : store.readFile(file)),
      createFile: writeFile,
      updateFile: (file, bytes) => writeFile(file.name, bytes, file.id),
    };
  }

  async function applyUserWrite(
    device: SyncDevice,
    { kind, selector }: Pick<Operation, 'kind' | 'selector'>
  ) {
    const liveRecords = (await device.listStoredRecords()).filter(record => !record.deleted);
    const candidates = liveRecords.filter(
      record => kind !== 'setPhoto' || record.recordType === 'reaction'
    );
    const id = kind === 'insert' ? createId() : selectItem(candidates, selector)?.id;
    if (!id) {
      return;
    }
    if (kind === 'insert') {
      await device.writeRecords(selectItem(listPossibleInserts(id, liveRecords), selector)!);
    } else if (kind === 'edit') {
      await device.updateRecord(id, { notes: `Edit ${operationCount}` });
    } else if (kind === 'setPhoto') {
      await device.setPhoto(id, createId());
    } else {
      const copies = (await device.listConflicts()).map(conflict => conflict.losingRecord);
      deletedCopies.push(...copies.filter(copy => copy.id === id));
      await device.writeRecords(buildDelete(id));
    }
    writtenVersions.push(await device.readStoredRecord(id));
  }

  async function applyOperation(operation: Operation) {
    const device = devices[operation.deviceIndex]!;
    operationCount += 1;
    switch (operation.kind) {
      case 'sync':
        return device.runSync({ cloudStore: createFaultyStore(operation) });
      case 'applyDelayedWrite':
        return delayedWrites.splice(operation.selector % delayedWrites.length, 1)[0]?.();
      case 'emptyCloud':
        return [...account.files.keys()].forEach(account.deleteFile);
      default:
        return applyUserWrite(device, operation);
    }
  }

  /** Applies the delayed writes, then syncs every device without faults. */
  async function syncWithoutFaults() {
    delayedWrites.splice(0).forEach(applyWrite => applyWrite());
    await syncDevices(...devices);
  }

  // A child with an allergy, a reaction, a plan and a dose.
  for (const selector of [0, 1, 2, 3, 4]) {
    await applyUserWrite(devices[0]!, { kind: 'insert', selector });
  }
  await syncWithoutFaults();

  return { account, devices, writtenVersions, deletedCopies, applyOperation, syncWithoutFaults };
}
