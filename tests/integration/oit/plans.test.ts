import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getInstant, openOitPlan, PLAN, renderOitFamily } from './oitActions';
import { buildDailyOitDoses, buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { setDeviceState } from '../../support/renderApp';
import { fillField, pickTime, pressButton, selectRadio } from '../../support/userActions';

async function fillNewPlan(doseText: string) {
  const services = await renderOitFamily([]);
  await pressButton(/^OIT doses/);
  await pressButton('Add a plan');
  await fillField('Food', 'Peanut');
  await fillField('Dose in mg of protein', doseText);
  return services;
}

test('parses "0,5" as 0.5 mg', async () => {
  await fillNewPlan('0,5');

  await pressButton('Save plan');

  expect(await screen.findByText('0.5 mg protein')).toBeOnTheScreen();
});

test('requests notification permission when a plan has a dose time', async () => {
  const services = await fillNewPlan('3');
  services.notificationScheduler.permission = 'requestable';

  await pickTime('Add a time', '17:30');
  await pressButton('Save plan');

  await waitFor(() => expect(services.notificationScheduler.permission).toBe('granted'));
});

test('rejects more dose times than daily doses', async () => {
  await fillNewPlan('3');

  await pickTime('Add a time', '08:00');
  await pickTime('Add a time', '17:30');
  await pressButton('Save plan');

  expect(await screen.findByText(/more times here than doses/)).toBeOnTheScreen();
});

test('an ended plan does not prompt for today’s dose', async () => {
  await openOitPlan();

  await pressButton('Edit plan');
  await selectRadio('Ended');
  await pressButton('Save plan');

  expect(await screen.findByText('This plan has ended')).toBeOnTheScreen();
  expect(screen.queryByText('Log today’s dose')).not.toBeOnTheScreen();
});

test('the tile opens the list when two plans are active', async () => {
  await renderOitFamily([
    buildOitPlan(PLAN),
    buildOitPlan({ ...PLAN, id: 'egg' }, { food: 'Egg' }),
  ]);

  await pressButton(/^OIT doses.*Peanut · Egg/);

  expect(await screen.findByRole('button', { name: /^Egg OIT/ })).toBeOnTheScreen();
});

test('an ended plan is reachable from the only active plan', async () => {
  await openOitPlan([buildOitPlan({ ...PLAN, id: 'egg' }, { food: 'Egg', active: false })]);

  await pressButton('All plans');

  expect(await screen.findByRole('button', { name: /^Egg OIT.*Ended/ })).toBeOnTheScreen();
});

test('Undo restores a deleted plan with its doses', async () => {
  await openOitPlan([buildOitDose(PLAN, getInstant(19, 18))]);
  await pressButton('Edit plan');
  await pressButton('Delete plan and its doses');
  await screen.findByRole('button', { name: 'OIT doses' });

  await pressButton('Undo');
  await pressButton(/^OIT doses.*Peanut/);

  expect(await screen.findByText('Yesterday, 18:00')).toBeOnTheScreen();
});

test('a failed read shows the error state instead of the empty state', async () => {
  const services = await renderOitFamily([
    buildOitPlan(PLAN),
    buildOitDose(PLAN, getInstant(20, 8)),
  ]);
  await screen.findByRole('button', { name: /^OIT doses.*Peanut/ });
  await setDeviceState(services, { storageMode: 'failingReads' });

  await pressButton(/^OIT doses/);

  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  expect(screen.queryByText(/^No dose/)).not.toBeOnTheScreen();
});

describe('the chart', () => {
  const doses = [
    buildOitDose(PLAN, getInstant(10, 18), { doseMg: 80, reaction: 'Hives' }),
    buildOitDose(PLAN, getInstant(11, 18), { status: 'skipped', doseMg: 0 }),
    buildOitDose(PLAN, getInstant(19, 18)),
  ];

  test('has a text alternative', async () => {
    await openOitPlan(doses);

    expect(
      await screen.findByText(
        '2 doses, from 80 mg on 10 Mar 2027 to 120 mg on 19 Mar 2027. One reaction, at 80 mg on 10 Mar 2027. 1 skipped.'
      )
    ).toBeOnTheScreen();
  });

  test('describes a reaction on a skipped dose without an amount', async () => {
    await openOitPlan([
      buildOitDose(PLAN, getInstant(11, 18), { status: 'skipped', doseMg: 0, reaction: 'Hives' }),
    ]);

    expect(await screen.findByText(/One reaction, at a skipped dose on 11 Mar/)).toBeOnTheScreen();
  });

  test('renders its dose axis after layout', async () => {
    await openOitPlan(doses);
    await screen.findByText(/^2 doses/);
    const [plot] = screen.container.queryAll(({ props }) => props['aria-hidden'] && props.onLayout);

    await fireEvent(plot!, 'layout', { nativeEvent: { layout: { width: 300 } } });

    expect(await screen.findByText('40', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('loads a long history on request', async () => {
    await openOitPlan(buildDailyOitDoses(PLAN, new Date(getInstant(20, 18)), 100, () => ({})));
    await screen.findByText(/^90 doses/);

    await selectRadio('From the start');

    expect(await screen.findByText(/^100 doses/)).toBeOnTheScreen();
  });
});
