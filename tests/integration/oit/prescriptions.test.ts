import { screen } from '@testing-library/react-native';

import { getInstant, openOitPlan, PLAN } from './oitActions';
import { buildChild } from '../../../dev/fixtures/children';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { readRecords } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { fillField, pickDate, pickTime, pressButton, selectRadio } from '../../support/userActions';
import { renderSyncedApp, returnToForeground } from '../sync/syncActions';

const INCREASED_PLAN = {
  previousPrescriptions: [{ doseMg: 80, dailyDoseCount: 1, replacedAt: getInstant(15, 10) }],
};

async function fillPrescription(buttonName: string | RegExp, doseText: string) {
  await pressButton(buttonName);
  await fillField('Dose in mg of protein', doseText);
}

test('a new prescription leaves earlier doses unmarked', async () => {
  await openOitPlan([buildOitDose(PLAN, getInstant(19, 18))]);

  await fillPrescription('New prescription', '160');
  await pressButton('Save prescription');

  expect(await screen.findByText('160 mg protein')).toBeOnTheScreen();
  expect(screen.getByText('120 mg · No reaction recorded')).toBeOnTheScreen();
  expect(screen.queryByText(/^The plan said/)).not.toBeOnTheScreen();
});

test('a prescription that is entered after the clinic visit covers the clinic’s dose', async () => {
  await openOitPlan([], { doseMg: 3 });
  await fillPrescription('New prescription', '6');
  await pickTime(/^Time/, '10:51');
  await pressButton('Save prescription');

  await pressButton('Log today’s dose');
  await pickTime(/^Time/, '10:51');
  await pressButton('Save dose');

  expect(await screen.findByText('6 mg · No reaction recorded')).toBeOnTheScreen();
  expect(screen.queryByText(/^The plan said/)).not.toBeOnTheScreen();
});

test('the amount warning links to the start time of the later prescription', async () => {
  await openOitPlan([buildOitDose(PLAN, getInstant(15, 9))], INCREASED_PLAN);
  await pressButton(/The plan said 80 mg/);

  await pressButton('Correct its start time');
  await screen.findByText('Save correction');
  await pickTime(/^Time/, '09:00');
  await pressButton('Save correction');
  await pressButton('Save dose');

  await screen.findByText('Saved to the log.');
  expect(screen.queryByText(/^The plan said/)).not.toBeOnTheScreen();
});

test('a correction rewrites the prescription of earlier doses', async () => {
  const services = await openOitPlan([buildOitDose(PLAN, getInstant(19, 18), { doseMg: 12 })]);
  await screen.findByText('The plan said 120 mg');

  await fillPrescription('Correct this prescription', '12');
  await pressButton('Save correction');

  await screen.findByText('12 mg protein');
  expect(screen.queryByText(/^The plan said/)).not.toBeOnTheScreen();
  expect(await readRecords(services, 'oitPlan')).toMatchObject([{ previousPrescriptions: [] }]);
});

test('an earlier prescription is corrected from the log', async () => {
  await openOitPlan([], INCREASED_PLAN);

  await fillPrescription(/^Prescribed 80 mg/, '60');
  await pressButton('Save correction');

  expect(await screen.findByText('Prescribed 60 mg')).toBeOnTheScreen();
  expect(screen.getByText('120 mg protein')).toBeOnTheScreen();
});

test('deleting the current prescription restores the previous one, until Undo', async () => {
  await openOitPlan([], INCREASED_PLAN);
  await pressButton('Correct this prescription');
  await pressButton('Delete prescription');
  await screen.findByText('80 mg protein');

  await pressButton('Undo');

  expect(await screen.findByText('120 mg protein')).toBeOnTheScreen();
});

test('a prescription that starts before the current one says that it is not current', async () => {
  await openOitPlan([], INCREASED_PLAN);
  await fillPrescription('New prescription', '100');

  await pickDate(/^Started on/, '10/03/2027');

  expect(await screen.findByText(/^A later prescription of 120 mg/)).toBeOnTheScreen();
});

test('rejects a start in the future', async () => {
  await openOitPlan();
  await fillPrescription('New prescription', '160');

  await pickDate(/^Started on/, '21/03/2027');
  await pressButton('Save prescription');

  expect(await screen.findByText(/^This is in the future/)).toBeOnTheScreen();
});

test('a lower frequency requires the removal of a dose time', async () => {
  await openOitPlan([], { dailyDoseCount: 2, doseTimes: ['08:00', '17:30'] });
  await fillPrescription('New prescription', '300');
  await selectRadio('Once a day');
  await pressButton('Save prescription');
  await screen.findByText(/more times here than doses/);

  await pressButton('Remove 08:00');
  await pressButton('Save prescription');

  expect(await screen.findByText('Once a day at 17:30')).toBeOnTheScreen();
});

test('warns when the dose changes and the measured amount does not', async () => {
  await openOitPlan([], { measuredAmount: '2 ml' });

  await fillPrescription('Correct this prescription', '80');

  expect(screen.getByText(/^The dose has changed/)).toBeOnTheScreen();
});

test('a start that is marked as in the future disables the prefill', async () => {
  await openOitPlan([], {
    doseMg: 40,
    previousPrescriptions: [{ doseMg: 120, dailyDoseCount: 1, replacedAt: getInstant(25, 10) }],
  });
  await screen.findByText('Time looks wrong');

  await pressButton('Log today’s dose');

  expect(await screen.findByLabelText('Amount in mg of protein')).toHaveDisplayValue('');
});

test('concurrent prescriptions disable the prefill', async () => {
  const services = await renderSyncedApp([buildChild('Theo'), buildOitPlan(PLAN)]);
  const tablet = await createSyncDevice(services.cloud.account!);
  await tablet.runSync();
  await tablet.updateRecord(PLAN.id, { doseMg: 160 });
  await pressButton(/^OIT doses.*Peanut/);
  await fillPrescription('New prescription', '40');
  await pressButton('Save prescription');
  await screen.findByText('40 mg protein');

  await tablet.runSync();
  await returnToForeground(services);
  await screen.findByText('40 or 160 mg protein');
  await pressButton('Log today’s dose');

  expect(await screen.findByLabelText('Amount in mg of protein')).toHaveDisplayValue('');
  expect(screen.getByText('Two phones have different prescriptions')).toBeOnTheScreen();
});

test('a prescription that is opened from the plan form returns to the plan', async () => {
  await openOitPlan();
  await pressButton('Edit plan');
  await screen.findByRole('button', { name: 'Save plan' });

  await fillPrescription('New prescription', '160');
  await pressButton('Save prescription');

  expect(await screen.findByText('160 mg protein')).toBeOnTheScreen();
});
