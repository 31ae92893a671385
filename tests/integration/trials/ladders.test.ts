import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import type { RecordFields } from '@/schemas/records';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import { buildFoodTrial, buildLadderStep } from '../../../dev/fixtures/trials';
import { readRecords, renderApp, setDeviceState } from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

const LADDER = { id: 'ladder', childId: 'ada' };
const DONE = { doneAt: new Date(2020, 2, 1, 9).toISOString() };

async function openLadder(steps: Record<string, Partial<RecordFields<'ladderStep'>>>) {
  const services = await renderApp([
    buildChild('Ada'),
    buildAllergy('ada', 'milk'),
    buildAllergy('ada', 'egg'),
    buildFoodTrial(LADDER, 'Milk', { kind: 'ladder' }),
    ...Object.entries(steps).map(([description, fields], order) =>
      buildLadderStep(LADDER, order, description, fields)
    ),
  ]);
  await pressButton(/^Food trials/);
  await pressButton(/^Milk ladder/);
  await screen.findByRole('button', { name: 'Edit ladder' });
  return services;
}

async function pauseCurrentStep(reason: string) {
  await pressButton('Pause');
  await selectRadio(reason);
  await pressButton('Pause step');
  await screen.findByRole('button', { name: 'Resume' });
}

function findStep(name: RegExp) {
  return screen.findByRole('button', { name });
}

async function createEggLadder() {
  await renderApp([buildChild('Ada')]);
  await pressButton(/^Food trials/);
  await pressButton('Add a ladder');
  await fillField('Food', 'Egg');
  await pressButton('Save ladder');
}

test('a new ladder has no steps', async () => {
  await createEggLadder();

  expect(await screen.findByRole('heading', { name: 'No steps yet' })).toBeOnTheScreen();
});

test('a new ladder offers only the outline for its food', async () => {
  await createEggLadder();

  expect(await screen.findByRole('button', { name: /outline/ })).toHaveTextContent(
    'Use the egg outline'
  );
});

test('an outline can be added again after Undo', async () => {
  await openLadder({});
  await pressButton('Use the milk outline');
  await screen.findByText('Step 1 of 6');
  await pressButton('Undo');

  await pressButton('Use the milk outline');

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test('adds a step with a target date at the end', async () => {
  await openLadder({ Muffin: {} });

  await pressButton('Add a step');
  await fillField('Food and amount', 'Yoghurt');
  await pickDate('Target date', '01/03/2099');
  await pressButton('Save step');

  expect(await findStep(/^Step 2: Yoghurt. Target 1 Mar 2099/)).toBeOnTheScreen();
});

test('editing a done step keeps its completion time', async () => {
  const services = await openLadder({ Muffin: DONE });

  await pressButton(/^Step 1: Muffin/);
  await fillField('Food and amount', 'Half a muffin');
  await pressButton('Save step');
  await findStep(/^Step 1: Half a muffin/);

  expect(await readRecords(services, 'ladderStep')).toMatchObject([DONE]);
});

test('a past target date is not shown as overdue', async () => {
  await openLadder({ Muffin: { targetDate: '2020-03-01' } });

  expect(screen.getByText('Target 1 Mar 2020')).toBeOnTheScreen();
});

test('warns about the child’s other allergens in the current step', async () => {
  await openLadder({ Pancake: {} });

  expect(screen.getByText('Contains egg')).toBeOnTheScreen();
});

test('moves a step with its button', async () => {
  await openLadder({ Muffin: {}, Pancake: {}, Yoghurt: {} });

  await pressButton('Reorder');
  await pressButton('Move Yoghurt up');
  await pressButton('Done reordering');

  expect(await findStep(/^Step 2: Yoghurt/)).toBeOnTheScreen();
});

test('Undo reverts marking a step done', async () => {
  await openLadder({ Muffin: {}, Pancake: {} });
  await pressButton('Mark done');
  await screen.findByText('Step 2 of 2');

  await pressButton('Undo');

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});

test('a failed write shows an error instead of advancing the step', async () => {
  const services = await openLadder({ Muffin: {} });
  await setDeviceState(services, { storageMode: 'failingWrites' });

  await pressButton('Mark done');

  expect(await screen.findByText(/^That didn’t work/)).toBeOnTheScreen();
  expect(screen.getByText('Step 1 of 1')).toBeOnTheScreen();
});

test('reopens the last done step', async () => {
  await openLadder({ Muffin: DONE, Pancake: {} });

  await pressButton('Reopen Muffin');

  expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
});

test('a paused step shows its reason', async () => {
  await openLadder({ Muffin: {} });

  await pauseCurrentStep('Illness');

  expect(screen.getByText(/^Paused since .* · Illness$/)).toBeOnTheScreen();
});

test('a paused step cannot be marked done', async () => {
  await openLadder({ Muffin: {} });

  await pauseCurrentStep('Illness');

  expect(screen.queryByRole('button', { name: 'Mark done' })).not.toBeOnTheScreen();
});

test('a pause for a reaction stays visible after resuming', async () => {
  await openLadder({ Muffin: {} });
  await pauseCurrentStep('Reaction');

  await pressButton('Resume');

  expect(await screen.findByText(/^Was paused .* · Reaction$/)).toBeOnTheScreen();
});

test('marking the last step done does not finish the ladder', async () => {
  const services = await openLadder({ Muffin: {} });

  await pressButton('Mark done');
  await screen.findByRole('heading', { name: 'All steps done' });

  expect(await readRecords(services, 'foodTrial')).toMatchObject([{ status: 'active' }]);
});

test('finishing a ladder leaves the allergies unchanged', async () => {
  const services = await openLadder({ Muffin: DONE });
  const allergies = await readRecords(services, 'allergy');

  await pressButton('Finish ladder');
  await screen.findByRole('button', { name: 'Reopen ladder' });

  expect(await readRecords(services, 'allergy')).toEqual(allergies);
});

test('Undo restores a deleted step', async () => {
  await openLadder({ Muffin: {}, Pancake: {} });
  await pressButton(/^Step 1: Muffin/);
  await pressButton('Delete step');
  await screen.findByText('Step 1 of 1');

  await pressButton('Undo');

  expect(await findStep(/^Step 1: Muffin/)).toBeOnTheScreen();
});

test('reopening the step before a paused one leaves the ladder paused until Resume', async () => {
  await openLadder({ Muffin: DONE, Pancake: {} });
  await pauseCurrentStep('Reaction');

  await pressButton('Reopen Muffin');
  await screen.findByText('Step 1 of 2');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  await pressButton('Resume');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

describe('a trial entry', () => {
  async function recordStepEntry(outcome: RegExp) {
    await openLadder({ Muffin: {}, Yoghurt: {} });
    await pressButton('Record a try');
    await selectRadio(outcome);
    await fillField('Amount', 'A crumb');
    await pressButton('Save entry');
    await screen.findByText(/^A crumb/);
  }

  test('is listed on its step', async () => {
    await recordStepEntry(/^No reaction seen/);

    expect(screen.getByText('A crumb · No reaction seen')).toBeOnTheScreen();
  });

  test('does not advance the ladder', async () => {
    await recordStepEntry(/^No reaction seen/);

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('with a reaction stays visible after its step is done', async () => {
    await recordStepEntry(/^Reaction/);

    await pressButton('Mark done');

    expect(await screen.findByText(/^Reaction on/)).toBeOnTheScreen();
  });

  test('is kept when its step is deleted', async () => {
    await recordStepEntry(/^No reaction seen/);
    await pressButton(/^Step 1: Muffin/);
    await pressButton('Delete step');

    await pressButton('Show 1 try');

    expect(screen.getByText('A crumb · No reaction seen')).toBeOnTheScreen();
  });
});

describe('pausing after a trial entry with a reaction', () => {
  async function openPauseForm(delayDayCount: number) {
    const services = await openLadder({ Muffin: {} });
    await pressButton('Record a try');
    await selectRadio(/^Reaction/);
    await pressButton('Save entry');
    await screen.findByRole('button', { name: /^Today.*Reaction/ });
    services.device.setNow(addDays(services.clock.getNow(), delayDayCount));
    await pressButton('Pause');
  }

  test('preselects the reason on the next day', async () => {
    await openPauseForm(1);

    expect(await screen.findByRole('radio', { name: 'Reaction' })).toBeChecked();
  });

  test('preselects no reason after two days', async () => {
    await openPauseForm(2);

    expect(await screen.findByRole('radio', { name: 'Reaction' })).not.toBeChecked();
  });

  test('links to the diary entry of that reaction', async () => {
    await openPauseForm(0);

    expect(await screen.findByText('Open in the reaction diary')).toBeOnTheScreen();
  });
});
