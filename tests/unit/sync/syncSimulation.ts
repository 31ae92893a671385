import { millisecondsInDay } from 'date-fns/constants';

import type { CloudStore } from '@/services/sync';
import { mergeRecords } from '@/sync/mergeRecords';

import { createSimulatedUser, selectItem, type UserAction } from './simulatedUser';
import { computeRevision, createFakeCloudAccount } from '../../../dev/fakes/sync/fakeCloudAccount';
import { createFormat1Phone } from '../../support/format1Phone';
import { createSyncDevice, syncDevices } from '../../support/syncDevice';

const MAX_SYNC_ROUND_COUNT = 5;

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
  kind:
    | UserAction
    | 'sync'
    | 'importBackup'
    | 'editInFormat1'
    | 'syncFormat1'
    | 'applyDelayedWrite'
    | 'emptyCloud';
  deviceIndex: number;
  /** Selects the target among the candidates of the moment. */
  selector: number;
  /** One for each cloud call of a sync, in order. */
  faults: (typeof FAULTS)[number][];
}

/**
 * Three devices with clocks a day apart, and a format 1 phone, on one faulty cloud. Time and ids
 * are deterministic.
 */
export async function createSimulation() {
  const account = createFakeCloudAccount();
  const devices = await Promise.all([0, 1, 2].map(() => createSyncDevice(account)));
  const delayedWrites: (() => unknown)[] = [];
  let operationCount = 0;
  let idCount = 0;
  const createId = () => `id${(++idCount * 7919) % 10_007}`;

  for (const [index, { services }] of devices.entries()) {
    services.clock.getNow = () =>
      new Date(Date.UTC(2027, 0) + index * millisecondsInDay + operationCount * 1000);
    services.idGenerator.createId = createId;
  }

  const format1Phone = createFormat1Phone(account, devices[1]!.services);
  const user = createSimulatedUser(createId);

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

  async function applyOperation(operation: Operation) {
    const device = devices[operation.deviceIndex]!;
    operationCount += 1;
    switch (operation.kind) {
      case 'sync':
        return device.runSync({ cloudStore: createFaultyStore(operation) });
      case 'importBackup':
        return device.runWrite(async context =>
          mergeRecords(
            context,
            await selectItem(devices, operation.deviceIndex + 1)!.listStoredRecords()
          )
        );
      case 'editInFormat1':
        return user.editOnFormat1Phone(format1Phone, operation.selector);
      case 'syncFormat1':
        return format1Phone.runSync();
      case 'applyDelayedWrite':
        return delayedWrites.splice(operation.selector % delayedWrites.length, 1)[0]?.();
      case 'emptyCloud':
        return [...account.files.keys()].forEach(account.deleteFile);
      default:
        return user.actions[operation.kind](device, operation.selector);
    }
  }

  /** Applies the delayed writes, then syncs every device without faults. */
  async function syncWithoutFaults() {
    delayedWrites.splice(0).forEach(applyWrite => applyWrite());
    const readCloudState = () =>
      [...account.files.values()].map(file => file.name + file.revision).join();
    for (let roundCount = 0; roundCount < MAX_SYNC_ROUND_COUNT; roundCount += 1) {
      const previousState = readCloudState();
      await syncDevices(...devices);
      const uploadCount = format1Phone.runSync();
      if (uploadCount === 0 && readCloudState() === previousState) {
        return;
      }
    }
    throw new Error(`The cloud still changes after ${MAX_SYNC_ROUND_COUNT} rounds`);
  }

  // A child with an allergy, a reaction, an OIT plan and a dose, and a child with an allergy.
  for (const selector of [0, 1, 2, 3, 4, 0, 4]) {
    await user.actions.insert(devices[0]!, selector);
  }
  await syncWithoutFaults();

  return { account, devices, format1Phone, user, applyOperation, syncWithoutFaults };
}
