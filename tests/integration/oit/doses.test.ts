import { screen } from '@testing-library/react-native';

import { getInstant, openOitPlan, PLAN } from './oitActions';
import type { FakeServices } from '../../../dev/fakes';
import { buildOitDose } from '../../../dev/fixtures/oit';
import { buildDispute } from '../../support/disputes';
import { readRecords, waitForIdleDatabase } from '../../support/renderApp';
import {
  fillField,
  pickDate,
  pickTime,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../support/userActions';

const AMOUNT_LABEL = 'Amount in mg of protein';
const EXTRA_DOSE_WARNING = /already recorded for this day/;
const INCREASED_PLAN = {
  previousPrescriptions: [{ doseMg: 80, dailyDoseCount: 1, replacedAt: getInstant(20, 10) }],
};

async function openNewDose(...args: Parameters<typeof openOitPlan>) {
  const services = await openOitPlan(...args);
  await pressButton(/^(Log today’s dose|Add to the log)$/);
  await screen.findByLabelText(AMOUNT_LABEL);
  await waitForIdleDatabase();
  return services;
}

async function saveDose(services: FakeServices) {
  await pressButton('Save dose');
  await screen.findByText('Saved to the log.');
  return readRecords(services, 'oitDose');
}

test('logs the prescribed dose in two taps from the plan', async () => {
  await openOitPlan();

  await pressButton('Log today’s dose');
  await pressButton('Save dose');

  expect(await screen.findByText('Today: given at 18:00')).toBeOnTheScreen();
  expect(await screen.findByText('120 mg · No reaction recorded')).toBeOnTheScreen();
});

test('the dose form shows the time since the last dose', async () => {
  await openNewDose([buildOitDose(PLAN, getInstant(19, 20))]);

  expect(screen.getByText('Last dose 22 hours ago')).toBeOnTheScreen();
});

test('the dose form shows every value of disputed clinic rules', async () => {
  const edits = [{ clinicRules: 'No dose with a fever.' }, { clinicRules: 'Rest for 2 hours.' }];

  await openNewDose(buildDispute(PLAN.id, { clinicRules: '' }, ...edits));

  expect(screen.getByText(/No dose with a fever/)).toHaveTextContent(/Rest for 2 hours/);
});

test('missing clinic rules can be added from the dose form', async () => {
  await openNewDose([], { clinicRules: '' });

  await pressButton(/^The clinic’s rules/);
  await fillField('The clinic’s rules', 'Rest for 2 hours.');
  await pressButton('Save plan');
  await screen.findByRole('button', { name: 'Save dose' });

  expect(await screen.findByText('Rest for 2 hours.')).toBeOnTheScreen();
});

test('a skipped dose does not count as the last dose', async () => {
  await openNewDose([
    buildOitDose(PLAN, getInstant(16, 18)),
    buildOitDose(PLAN, getInstant(19, 18), { status: 'skipped', doseMg: 0 }),
  ]);

  expect(screen.getByText('Last dose 4 days ago')).toBeOnTheScreen();
});

test('a second dose on a once-daily plan shows a non-blocking warning', async () => {
  const services = await openNewDose([buildOitDose(PLAN, getInstant(20, 0))]);

  expect(screen.getByText(EXTRA_DOSE_WARNING)).toBeOnTheScreen();
  expect(await saveDose(services)).toHaveLength(2);
});

test.each([
  ['a dose late yesterday', buildOitDose(PLAN, getInstant(19, 23)), 1],
  ['a skipped dose', buildOitDose(PLAN, getInstant(20, 8), { status: 'skipped', doseMg: 0 }), 1],
  ['the first dose of a twice-daily plan', buildOitDose(PLAN, getInstant(20, 8)), 2],
])('%s causes no extra-dose warning', async (_name, dose, dailyDoseCount) => {
  await openNewDose([dose], { dailyDoseCount });

  expect(screen.queryByText(EXTRA_DOSE_WARNING)).not.toBeOnTheScreen();
});

test('warns when a dose is backdated to a day that has one', async () => {
  await openNewDose([buildOitDose(PLAN, getInstant(19, 8))]);

  await pickDate(/^Date/, '19/03/2027');

  expect(await screen.findByText(EXTRA_DOSE_WARNING)).toBeOnTheScreen();
});

test('an amount that differs from the plan shows a non-blocking warning', async () => {
  const services = await openNewDose();

  await fillField(AMOUNT_LABEL, '0,5');

  expect(screen.getByText('This isn’t the prescribed 120 mg')).toBeOnTheScreen();
  expect(await saveDose(services)).toMatchObject([{ doseMg: 0.5 }]);
});

test('an invalid amount fails validation without clearing the field', async () => {
  await openNewDose();

  await fillField(AMOUNT_LABEL, '1,000');
  await pressButton('Save dose');

  expect(await screen.findByText(/^Do you mean 1000 or 1/)).toBeOnTheScreen();
  expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('1,000');
});

test('a partial dose requires its own amount', async () => {
  await openNewDose();

  await selectRadio('Partly taken');
  await pressButton('Save dose');

  expect(await screen.findByText('Enter the amount in mg of protein.')).toBeOnTheScreen();
});

test('records a skipped dose with its cofactor and no amount', async () => {
  const services = await openNewDose();

  await selectRadio('Skipped');
  await toggleCheckbox('Illness');

  expect(await saveDose(services)).toMatchObject([
    { status: 'skipped', doseMg: 0, cofactors: ['illness'] },
  ]);
});

test('rejects a time in the future', async () => {
  await openNewDose();

  await pickTime(/^Time/, '19:00');
  await pressButton('Save dose');

  expect(await screen.findByText('This time is in the future.')).toBeOnTheScreen();
});

test('compares an old dose with the prescription in effect at its time', async () => {
  await openOitPlan([buildOitDose(PLAN, getInstant(19, 18), { doseMg: 80 })], INCREASED_PLAN);
  await pressButton(/^Yesterday/);
  await screen.findByLabelText(AMOUNT_LABEL);
  expect(screen.queryByText(/isn’t the prescribed/)).not.toBeOnTheScreen();

  await fillField(AMOUNT_LABEL, '120');

  expect(screen.getByText('This isn’t the prescribed 80 mg')).toBeOnTheScreen();
});

test('adds a reaction to an earlier dose', async () => {
  await openOitPlan([buildOitDose(PLAN, getInstant(19, 18))]);

  await pressButton(/^Yesterday/);
  await toggleCheckbox(/^There was a reaction/);
  await fillField('What did you notice?', 'Hives');
  await pressButton('Save dose');

  expect(await screen.findByText('Reaction: Hives')).toBeOnTheScreen();
});

test('a reaction offers the emergency plan', async () => {
  await openNewDose();

  await toggleCheckbox(/^There was a reaction/);
  await pressButton('Open emergency plan');

  expect(await screen.findByText('Any one severe sign')).toBeOnTheScreen();
});

test('a deleted dose is restored by Undo', async () => {
  await openOitPlan([buildOitDose(PLAN, getInstant(19, 18))]);
  await pressButton(/^Yesterday/);
  await pressButton('Delete dose');
  await screen.findByText('No doses recorded');

  await pressButton('Undo');

  expect(await screen.findByText('Yesterday, 18:00')).toBeOnTheScreen();
});

describe('backdating to before an increase', () => {
  test('changes an unedited amount', async () => {
    await openNewDose([], INCREASED_PLAN);

    await pickDate(/^Date/, '19/03/2027');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('80');
  });

  test('keeps a typed amount', async () => {
    await openNewDose([], INCREASED_PLAN);
    await fillField(AMOUNT_LABEL, '100');

    await pickDate(/^Date/, '19/03/2027');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('100');
  });

  test('warns about the unchanged amount of a recorded dose', async () => {
    await openOitPlan([buildOitDose(PLAN, getInstant(20, 17))], INCREASED_PLAN);
    await pressButton(/^Today, 17:00/);

    await pickDate(/^Date/, '19/03/2027');

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue('120');
    expect(screen.getByText('This isn’t the prescribed 80 mg')).toBeOnTheScreen();
  });
});

test('a second dose on a once-daily plan is marked in the summary, chart and log', async () => {
  await openOitPlan([
    buildOitDose(PLAN, getInstant(20, 8)),
    buildOitDose(PLAN, getInstant(20, 17)),
  ]);

  expect(await screen.findByText(/One extra dose: 120 mg on 20 Mar/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Today, 17:00.*Extra dose/ })).toBeOnTheScreen();
  expect(screen.getAllByText('Extra dose: the plan says once a day')).toHaveLength(2);
});

describe('a dose at 01:00 on an evening plan', () => {
  const planFields = { doseTimes: ['21:00'] };
  const nightDose = buildOitDose(PLAN, getInstant(20, 1));

  test('counts for the previous day in the summary and the log', async () => {
    await openOitPlan([nightDose], planFields);

    expect(
      await screen.findByText(/^No dose recorded for today · night-time dose .* at 01:00$/)
    ).toBeOnTheScreen();
    expect(await screen.findByText(/^Counts for 19 Mar/)).toBeOnTheScreen();
  });

  test('does not make the next evening’s dose extra', async () => {
    await openNewDose([nightDose], planFields);

    expect(screen.queryByText(EXTRA_DOSE_WARNING)).not.toBeOnTheScreen();
  });

  test('is extra after the previous evening’s dose', async () => {
    await openOitPlan([buildOitDose(PLAN, getInstant(19, 21)), nightDose], planFields);

    expect(await screen.findByText(/One extra dose/)).toBeOnTheScreen();
  });
});
