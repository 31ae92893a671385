import { act, screen } from '@testing-library/react-native';

import { DATABASE_TIMEOUT_MS, PROMPT_POLL_INTERVAL_MS } from '@/store/emergency/promptListener';

import {
  advanceClock,
  buildAdrenalineDose,
  listTimerNotifications,
  openPlanAtNoon,
  recordFirstDose,
  setTime,
} from './emergencyActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildActionPlan } from '../../../dev/fixtures/emergency';
import { rewordSteps } from '../../support/planSteps';
import {
  advanceTime,
  readRecords,
  restartApp,
  setDeviceState,
  waitForIdleDatabase,
} from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const PROMPT = /minutes have passed$/;

test('nothing prompts before five minutes', async () => {
  const services = await recordFirstDose();

  await advanceClock(services, '12:04:55');

  expect(screen.queryByText(PROMPT)).toBeNull();
  expect(services.alarm.announcements).toEqual([]);
});

test('the alarm fires once at five minutes', async () => {
  const services = await recordFirstDose();

  await advanceClock(services, '12:05:05');
  await advanceClock(services, '12:10:05');

  expect(services.alarm.announcements).toEqual([
    '5 minutes since Ada’s adrenaline. No better after 5 minutes, or symptoms return? Give a second dose',
  ]);
});

test.each([
  ['before', '12:03'],
  ['after', '12:06'],
])('the alarm fires once with a restart %s five minutes', async (_order, restartTime) => {
  const services = await recordFirstDose();
  await advanceClock(services, restartTime);

  await restartApp(services);
  await advanceClock(services, '12:07');

  expect(services.alarm.announcements).toHaveLength(1);
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

test('the timer, the plan and Home show the prompt', async () => {
  const services = await recordFirstDose();

  await advanceClock(services, '12:05:05');

  expect(screen.getByText('5 minutes have passed')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('5 minutes have passed')).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByText('5 minutes have passed')).toBeOnTheScreen();
});

test('a time-sensitive notification is scheduled five minutes after the dose', async () => {
  const services = await recordFirstDose();

  const [dose] = await readRecords(services, 'doseLog');
  expect(await listTimerNotifications(services)).toMatchObject([
    { isTimeSensitive: true, trigger: { date: new Date(Date.parse(dose!.givenAt) + 300_000) } },
  ]);
});

test('a tap on the notification opens the timer', async () => {
  const services = await recordFirstDose();
  const [notification] = await listTimerNotifications(services);
  await restartApp(services);

  await act(async () => services.notificationScheduler.tapNotification(notification!.target));

  expect(await screen.findByRole('timer')).toBeOnTheScreen();
});

test('Undo cancels the notification', async () => {
  const services = await recordFirstDose();
  expect(await listTimerNotifications(services)).toHaveLength(1);

  await pressButton('Undo dose 1');

  expect(await listTimerNotifications(services)).toEqual([]);
});

test('Undo cancels the alarm', async () => {
  const services = await recordFirstDose();

  await pressButton('Undo dose 1');

  await advanceClock(services, '12:05:05');
  expect(services.alarm.announcements).toEqual([]);
});

test('a second dose cancels the notification', async () => {
  const services = await recordFirstDose();
  await advanceClock(services, '12:04');

  await pressButton('Second dose given');

  expect(await listTimerNotifications(services)).toEqual([]);
});

test('a dose that failed to save still prompts', async () => {
  const services = await openPlanAtNoon();
  await setDeviceState(services, { storageMode: 'failingWrites' });

  await pressButton('Adrenaline given');

  expect(await listTimerNotifications(services)).toHaveLength(1);
  await advanceClock(services, '12:05:05');
  expect(services.alarm.announcements).toHaveLength(1);
});

describe.each(['stalled', 'failingReads'] as const)('with storageMode=%s', storageMode => {
  async function recordDose(services: FakeServices, buttonName: string) {
    await setDeviceState(services, { storageMode });
    await pressButton(buttonName);
    await advanceTime(DATABASE_TIMEOUT_MS);
    return [...services.notificationScheduler.scheduledNotifications.values()];
  }

  test('a first dose schedules the notification, in the plan’s wording', async () => {
    const severeSteps = rewordSteps({ secondDose: 'Use the spare pen' });
    const services = await openPlanAtNoon([buildActionPlan('ada', { severeSteps })]);

    expect(await recordDose(services, 'Adrenaline given')).toMatchObject([
      { title: '5 minutes since Ada’s adrenaline', body: 'Use the spare pen' },
    ]);
  });

  test('the alarm fires once at five minutes, also after the database recovers', async () => {
    const services = await openPlanAtNoon();
    await recordDose(services, 'Adrenaline given');

    setTime(services, '12:05:05');
    await advanceTime(PROMPT_POLL_INTERVAL_MS);

    expect(services.alarm.announcements).toHaveLength(1);
    await setDeviceState(services, { storageMode: 'normal' });
    await advanceClock(services, '12:06');
    expect(services.alarm.announcements).toHaveLength(1);
  });

  test('a second dose cancels the notification of a stored first dose', async () => {
    const services = await recordFirstDose();
    await advanceClock(services, '12:04');
    expect(await listTimerNotifications(services)).toHaveLength(1);

    expect(await recordDose(services, 'Second dose given')).toEqual([]);
  });
});

test('recording a dose never asks for the notification permission', async () => {
  const services = await openPlanAtNoon();
  services.notificationScheduler.permission = 'requestable';

  await pressButton('Adrenaline given');

  await waitForIdleDatabase();
  expect(services.notificationScheduler.permission).toBe('requestable');
});

describe('a dose dated hours in the future', () => {
  test('has a warning', async () => {
    await openPlanAtNoon([buildAdrenalineDose('15:00')]);

    expect(screen.getByText('Time looks wrong')).toBeOnTheScreen();
  });

  test('does not hide the first-dose button', async () => {
    await openPlanAtNoon([buildAdrenalineDose('15:00')]);

    expect(screen.getByRole('button', { name: 'Adrenaline given' })).toBeOnTheScreen();
  });
});

test.each(['15:00', '12:14'])('a dose dated %s does not stop a timer from 12:00', async time => {
  const services = await recordFirstDose([buildAdrenalineDose(time)]);

  await advanceClock(services, '12:05:05');

  expect(screen.getByRole('timer')).toHaveAccessibleName('5 min since adrenaline');
  expect(services.alarm.announcements).toHaveLength(1);
});
