import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  buildAdrenalineDose,
  listTimerNotifications,
  openPlanAtNoon,
  readUsedDeviceIds,
  recordFirstDose,
  TWO_DEVICES,
} from './emergencyActions';
import { readRecords } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

const QUESTION = 'One injection or two?';

describe('a second dose seconds after the first', () => {
  async function recordPossibleDuplicate() {
    const services = await recordFirstDose(TWO_DEVICES);
    await pressButton(/^Auto-injector.*Bag/);
    await advanceClock(services, '12:00:15');
    await pressButton('Second dose given');
    await screen.findByText(QUESTION);
    return services;
  }

  test('is recorded', async () => {
    expect(await readRecords(await recordPossibleDuplicate(), 'doseLog')).toHaveLength(2);
  });

  test('does not cancel the alarm while it is unconfirmed', async () => {
    const services = await recordPossibleDuplicate();

    await advanceClock(services, '12:05:05');

    expect(services.alarm.announcements).toHaveLength(1);
  });

  test('leaves the second device in the prompt while it is unconfirmed', async () => {
    const services = await recordPossibleDuplicate();

    await advanceClock(services, '12:05:05');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /minutes have passed.*Car/ })).toBeOnTheScreen();
  });

  test('is removed when the parent reports an input error', async () => {
    const services = await recordPossibleDuplicate();

    await pressButton('Only one');

    await screen.findByText('The 12:00 dose was removed.');
    expect(await readRecords(services, 'doseLog')).toMatchObject([{ medicineId: 'bag' }]);
  });

  test('cancels the prompt once it is confirmed', async () => {
    const services = await recordPossibleDuplicate();

    await pressButton('Two were given');

    expect(await listTimerNotifications(services)).toEqual([]);
    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

describe('one injection recorded on two phones', () => {
  function openPlanWithDuplicate(medicineId: string) {
    const usedAt = new Date('2027-03-10T00:00').toISOString();
    return openPlanAtNoon([
      ...TWO_DEVICES,
      { kind: 'update', id: 'bag', fields: { usedAt, mirroredUsedAt: usedAt } },
      buildAdrenalineDose('11:54:30', { medicineId: 'bag', deviceIndex: 0, givenBy: 'Mum' }),
      buildAdrenalineDose('11:56', { medicineId, deviceIndex: 0, givenBy: 'Dad' }),
    ]);
  }

  test('prompts for the second device from the earlier dose', async () => {
    await openPlanWithDuplicate('car');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /5 minutes have passed.*Car/ })).toBeOnTheScreen();
  });

  test('keeps their one device used after the duplicate is removed', async () => {
    const services = await openPlanWithDuplicate('bag');

    await pressButton('Only one');

    expect(await readUsedDeviceIds(services)).toEqual(['bag']);
    expect((await readRecords(services, 'medicine'))[0]!.usedAt).not.toBeNull();
  });
});
