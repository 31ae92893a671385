/** @jest-environment ./tests/support/timeZoneEnvironment.js */
import type { RecordChange } from '@/domain/records/recordChanges';

import { createReconciler, inhaler, injector } from './testReconciler';
import { buildMedicine } from '../../../../dev/fixtures/medicines';
import { buildOitPlan } from '../../../../dev/fixtures/oit';

beforeEach(() => setTimeZone('America/Los_Angeles'));

test('an expiry notification names the child, the medicine and its location', async () => {
  const { runReconciliation, listNotifications } = await createReconciler([injector]);

  await runReconciliation();

  expect(listNotifications()).toMatchObject([
    {
      title: 'Ada: Auto-injector expires in 30 days',
      body: 'Red bag · Time to arrange a replacement.',
    },
    { title: 'Ada: Auto-injector expires today' },
  ]);
});

test('a second run schedules nothing', async () => {
  const { runReconciliation, scheduleSpy } = await createReconciler([injector, inhaler]);
  await runReconciliation();
  scheduleSpy.mockClear();

  await runReconciliation();

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('a new process schedules a listed notification again', async () => {
  const { runReconciliation, scheduleCache, scheduleSpy } = await createReconciler([inhaler]);
  await runReconciliation();

  scheduleCache.clear();
  await runReconciliation();

  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

test('a change of time zone moves an expiry reminder to the new 09:00', async () => {
  const { runReconciliation, listNotifications } = await createReconciler([injector]);
  await runReconciliation();

  setTimeZone('Pacific/Auckland');
  await runReconciliation();

  expect(listNotifications()[1]?.trigger).toEqual({
    type: 'date',
    date: new Date('2027-03-31T09:00+13:00'),
  });
});

test('a change of time zone that skips 09:00 keeps the unfired reminder', async () => {
  const { device, runReconciliation, listNotifications } = await createReconciler([injector]);
  await runReconciliation();

  setTimeZone('Europe/London');
  device.setNow('2027-03-01T12:00Z');
  await runReconciliation();

  expect(listNotifications()[0]?.trigger).toMatchObject({ date: new Date('2027-03-01T17:00Z') });
});

test('a change of time zone schedules a daily reminder again', async () => {
  const { runReconciliation, scheduleSpy } = await createReconciler([inhaler]);
  await runReconciliation();

  setTimeZone('Pacific/Auckland');
  await runReconciliation();

  expect(scheduleSpy).toHaveBeenCalledTimes(2);
});

test('renaming a child updates the notification text', async () => {
  const { runReconciliation, repository, listNotifications } = await createReconciler([inhaler]);
  await runReconciliation();

  await repository.writeRecords([{ kind: 'update', id: 'ada', fields: { name: 'Addie' } }]);
  await runReconciliation();

  expect(listNotifications()).toMatchObject([{ title: 'Addie: Inhaler' }]);
});

test('a failed read cancels nothing', async () => {
  const { runReconciliation, device, listNotifications } = await createReconciler([injector]);
  await runReconciliation();

  device.setState({ storageMode: 'failingReads' });

  await expect(runReconciliation()).rejects.toThrow('Simulated SQLite failure');
  expect(listNotifications()).toHaveLength(2);
});

test('a denied permission is no failure while there is nothing to schedule', async () => {
  const { runReconciliation, device } = await createReconciler([]);
  device.setState({ arePermissionsDenied: true });

  expect(await runReconciliation()).toBeNull();
});

describe('triggers', () => {
  async function listTriggers(change: RecordChange) {
    const { runReconciliation, listNotifications } = await createReconciler([change]);
    await runReconciliation();
    return listNotifications().map(({ trigger }) =>
      trigger.type === 'date' ? trigger.date : trigger.timeOfDay
    );
  }

  test.each([
    [
      'an expiry month',
      { expiry: '2027-03' },
      ['2027-03-01T09:00-08:00', '2027-03-31T09:00-07:00'],
    ],
    ['a past warning date', { expiry: '2027-01-19' }, ['2027-01-19T09:00-08:00']],
    ['no advance warning', { expiry: '2027-02', remindDaysBefore: 0 }, ['2027-02-28T09:00-08:00']],
    ['an expired medicine', { expiry: '2027-01-08' }, []],
    ['a finished medicine', { dailyTimes: ['08:00'], usedAt: '2027-01-01T09:00:00.000Z' }, []],
  ])('of %s', async (_name, fields, expectedInstants) => {
    expect(await listTriggers(buildMedicine('ada', fields))).toEqual(
      expectedInstants.map(instant => new Date(instant))
    );
  });

  test.each([
    [true, ['08:00', '17:30']],
    [false, []],
  ])('of an OIT plan with active=%s', async (active, expectedTimes) => {
    const fields = { doseTimes: ['08:00', '17:30'], active };

    expect(await listTriggers(buildOitPlan({ id: 'plan', childId: 'ada' }, fields))).toEqual(
      expectedTimes
    );
  });
});

test.each([
  ['two packs of one drug', [inhaler, inhaler]],
  [
    'two possibly duplicate plans',
    ['first', 'second'].map(id => buildOitPlan({ id, childId: 'ada' }, { doseTimes: ['17:30'] })),
  ],
])('%s with one daily time have one notification', async (_name, changes) => {
  const { runReconciliation, listNotifications } = await createReconciler(changes);

  await runReconciliation();

  expect(listNotifications()).toHaveLength(1);
});

describe('a rejected notification', () => {
  async function reconcileWithRejection() {
    const reconciler = await createReconciler([injector, inhaler]);
    reconciler.scheduleSpy.mockRejectedValueOnce(new Error('Simulated scheduling failure'));
    const failure = await reconciler.runReconciliation();
    return { failure, notifications: reconciler.listNotifications() };
  }

  test('is reported', async () => {
    expect((await reconcileWithRejection()).failure).toBe('error');
  });

  test('does not block the others', async () => {
    expect((await reconcileWithRejection()).notifications).toHaveLength(2);
  });
});
