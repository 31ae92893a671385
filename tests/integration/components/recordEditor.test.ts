import { screen, waitFor } from '@testing-library/react-native';
import { Mutex } from 'async-mutex';

import { buildDelete } from '@/domain/records/recordChanges';

import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import {
  createTestServices,
  readRecords,
  renderApp,
  setDeviceState,
} from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';
import { buildSyrup, openMedicine } from '../medicines/medicineActions';
import { receiveChanges, renderSyncedApp } from '../sync/syncActions';

const PLAN = { id: 'plan', childId: 'ada' };

const RECORDS = [
  buildChild('Ada'),
  buildOitPlan(PLAN),
  buildReaction('ada', { id: 'entry', food: 'Cake' }),
  buildDoseLog('ada', new Date('2020-03-14T12:40Z'), { reactionId: 'entry' }),
];

async function startOitDose() {
  await pressButton(/^OIT doses.*Peanut/);
  await pressButton('Log today’s dose');
  await fillField('Notes', 'With yoghurt');
}

/** Each SQL query first awaits `interceptQuery`, which can delay or reject it. */
function createInterceptedServices(interceptQuery: (parameters: unknown[]) => Promise<void>) {
  const services = createTestServices();
  const { openSqlConnection } = services;
  services.openSqlConnection = async () => {
    const connection = await openSqlConnection();
    return {
      ...connection,
      selectRows: async (sql, parameters) => {
        await interceptQuery([...(parameters ?? [])]);
        return connection.selectRows(sql, parameters);
      },
    };
  };
  return services;
}

/** A query fails while its record type is in `failingRecordTypes`. */
function createServicesWithQueryFaults(failingRecordTypes: Set<unknown>) {
  return createInterceptedServices(async parameters => {
    if (parameters.some(parameter => failingRecordTypes.has(parameter))) {
      throw new Error('Simulated query failure');
    }
  });
}

describe('a form that opens during the refetch after a write', () => {
  /** Queries of `recordType` are suspended while the returned mutex is locked. */
  async function renderWithQueryMutex(recordType: string) {
    const mutex = new Mutex();
    await renderApp(
      [...RECORDS, buildSyrup()],
      createInterceptedServices(async parameters =>
        parameters.includes(recordType) ? mutex.waitForUnlock() : undefined
      )
    );
    return mutex;
  }

  test('shows the written record', async () => {
    const mutex = await renderWithQueryMutex('oitPlan');
    await pressButton(/^OIT doses.*Peanut/);
    await pressButton('Edit plan');
    await fillField('Food', 'Cashew');
    await mutex.acquire();

    await pressButton('Save plan');
    await pressButton('Edit plan');
    mutex.release();

    expect(await screen.findByLabelText('Food')).toHaveDisplayValue('Cashew');
  });

  test('is prefilled from the written related record', async () => {
    const mutex = await renderWithQueryMutex('medicine');
    await openMedicine(/^Cetirizine syrup/);
    await pressButton('Edit medicine');
    await fillField(/^Prescribed dose/, '5 ml');
    await mutex.acquire();

    await pressButton('Save medicine');
    await pressButton('Log a dose');
    mutex.release();

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('5 ml');
  });
});

test('a form whose record failed to load opens after a retry', async () => {
  const services = await renderApp(RECORDS);
  await pressButton(/^OIT doses.*Peanut/);
  await screen.findByRole('button', { name: 'Log today’s dose' });
  await setDeviceState(services, { storageMode: 'failingReads' });
  await pressButton('Edit plan');
  await screen.findByText('This didn’t load');

  await setDeviceState(services, { storageMode: 'normal' });
  await pressButton('Try again');

  expect(await screen.findByLabelText('Food')).toHaveDisplayValue('Peanut');
});

test('a failed refetch keeps the draft', async () => {
  const failingRecordTypes = new Set();
  const services = await renderSyncedApp(
    RECORDS,
    createServicesWithQueryFaults(failingRecordTypes)
  );
  await startOitDose();

  failingRecordTypes.add('oitDose');
  await receiveChanges(services, buildOitDose(PLAN, '2020-03-14T12:00:00.000Z'));

  await waitFor(() =>
    expect(services.logger.entries.map(entry => entry.operation)).toContain('listRecords')
  );
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('With yoghurt');
});

test('a remote deletion of a related record keeps the draft', async () => {
  const services = await renderSyncedApp(RECORDS);
  await startOitDose();

  await receiveChanges(services, buildDelete(PLAN.id));

  await screen.findByText('This was deleted');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('With yoghurt');
});

test('a draft is saved after its deleted plan is restored', async () => {
  const services = await renderSyncedApp(RECORDS);
  await startOitDose();
  await receiveChanges(services, buildDelete(PLAN.id));

  await pressButton('Restore it');
  await pressButton('Save dose');

  await screen.findByRole('heading', { name: 'Peanut OIT' });
  expect(await readRecords(services, 'oitDose')).toMatchObject([
    { parentId: 'plan-r1', notes: 'With yoghurt' },
  ]);
});

test('a form shows a remote update of a related record', async () => {
  const services = await renderSyncedApp(RECORDS);
  await startOitDose();

  await receiveChanges(services, { kind: 'update', id: PLAN.id, fields: { food: 'Cashew' } });

  expect(await screen.findByRole('heading', { name: 'Cashew dose for Ada' })).toBeOnTheScreen();
});

describe('after a remote deletion of the edited record', () => {
  async function editDeletedEntry({ hasNewPhoto = false } = {}) {
    const services = await renderSyncedApp(RECORDS);
    await pressButton(/^Reaction diary/);
    await pressButton(/Cake/);
    await pressButton('Finish this entry');
    await fillField('Suspected food', 'Walnut cake');
    if (hasNewPhoto) {
      await pressButton('Add a photo');
      await pressButton('Take a photo');
      await screen.findByRole('button', { name: 'Remove photo 1' });
    }
    await receiveChanges(services, buildDelete('entry'));
    await screen.findByText(/Saving adds it again/);
    return services;
  }

  async function saveEntry() {
    await pressButton('Save to Ada’s diary');
    await screen.findByText('Saved to Ada’s diary.');
  }

  test('saving returns to a details screen that shows the draft', async () => {
    await editDeletedEntry();

    await saveEntry();

    await screen.findByRole('button', { name: 'Finish this entry' });
    expect(screen.getByText('Walnut cake')).toBeOnTheScreen();
  });

  test('the doses of a diary entry reference its new id', async () => {
    const services = await editDeletedEntry();

    await saveEntry();

    const [reaction] = await readRecords(services, 'reaction');
    expect(await readRecords(services, 'doseLog')).toMatchObject([{ reactionId: reaction!.id }]);
  });

  test('a photo in the draft is stored under the new id', async () => {
    const services = await editDeletedEntry({ hasNewPhoto: true });

    await saveEntry();

    const [reaction] = await readRecords(services, 'reaction');
    expect(reaction!.photoNames).toEqual([expect.stringContaining(`${reaction!.id}.`)]);
    expect(await services.photoStorage.listPhotoNames()).toContain(reaction!.photoNames[0]);
  });
});
