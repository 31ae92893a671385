import { screen } from '@testing-library/react-native';

import { plan, PLAN, renderHome, resumeAt } from './homeActions';
import { buildAppointment } from '../../../dev/fixtures/clinic';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { buildOitDose, buildOitPlan } from '../../../dev/fixtures/oit';
import { buildDispute } from '../../support/disputes';
import { setDeviceState } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';
import { buildSyrup } from '../medicines/medicineActions';

function buildDose(localTime: string, fields?: Parameters<typeof buildOitDose>[2]) {
  return buildOitDose(PLAN, new Date(localTime).toISOString(), fields);
}

test('is absent when it has no row', async () => {
  await renderHome([buildSyrup(), buildOitPlan(PLAN, { doseTimes: ['17:30'], active: false })]);

  expect(screen.queryByRole('heading', { name: 'Today' })).not.toBeOnTheScreen();
});

describe('an OIT dose', () => {
  test('of the sibling is listed', async () => {
    await renderHome([plan]);

    expect(
      await screen.findByRole('button', { name: /^Theo’s peanut dose.*17:30 · none recorded/ })
    ).toBeOnTheScreen();
  });

  test('is logged in two taps, on a form with the last dose and the clinic’s rules', async () => {
    await renderHome([plan, buildDose('2027-01-08T17:30')]);

    await pressButton('Log Theo’s peanut dose');
    expect(await screen.findByText('Last dose 1 day ago')).toBeOnTheScreen();
    expect(screen.getByText('No dose with a fever.')).toBeOnTheScreen();
    await pressButton('Save dose');

    expect(await screen.findByText('17:30 · recorded at 19:30')).toBeOnTheScreen();
    expect(screen.queryByText('Log')).not.toBeOnTheScreen();
  });

  test('stores the name of this phone', async () => {
    await renderHome([plan]);
    await pressButton('Settings');
    await pressButton(/^Who uses this phone/);
    await fillField('Name (optional)', ' Dad ');
    await pressButton('Save name');
    await pressButton('Back');

    await pressButton('Log Theo’s peanut dose');
    await pressButton('Save dose');

    expect(await screen.findByText('17:30 · recorded at 19:30 by Dad')).toBeOnTheScreen();
  });

  test('keeps givenBy after an edit', async () => {
    await renderHome([plan, buildDose('2027-01-09T17:34', { givenBy: 'Mum' })]);
    await pressButton(/^Theo’s peanut dose/);
    await pressButton(/^Today, 17:34/);

    await fillField('Notes', 'With apple');
    await pressButton('Save dose');

    expect(await screen.findByText(/by Mum · .* With apple$/)).toBeOnTheScreen();
  });

  test('is unrecorded again on the next day', async () => {
    const services = await renderHome([plan, buildDose('2027-01-09T17:34')]);
    await screen.findByText('17:30 · recorded at 17:34');

    await resumeAt(services, '2027-01-10T07:00');

    expect(await screen.findByText('17:30 · none recorded')).toBeOnTheScreen();
  });

  test.each([
    ['00:10', '17:30 · none recorded · night-time dose recorded at 00:10'],
    ['23:00', '17:30 · none recorded · time looks wrong: recorded at 23:00'],
  ])('at %s is shown as uncounted', async (time, expectedText) => {
    await renderHome([plan, buildDose(`2027-01-09T${time}`)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Log')).toBeOnTheScreen();
  });

  test('of the evening is still shown as recorded after midnight', async () => {
    const services = await renderHome([plan, buildDose('2027-01-09T17:34')]);

    await resumeAt(services, '2027-01-10T00:10');

    expect(
      await screen.findByText('17:30 yesterday · recorded at 17:34 yesterday')
    ).toBeOnTheScreen();
    expect(screen.queryByText('Log')).not.toBeOnTheScreen();
  });

  test('of the evening can be logged after midnight', async () => {
    await resumeAt(await renderHome([plan]), '2027-01-10T00:10');

    await pressButton('Log Theo’s peanut dose');
    await pressButton('Save dose');

    expect(await screen.findByText('17:30 yesterday · recorded at 00:10')).toBeOnTheScreen();
  });

  test('with a disputed status shows both values', async () => {
    const dose = { ...buildDose('2027-01-09T17:34'), id: 'dose' };
    const edits = buildDispute(
      dose.id,
      { status: 'given' },
      { status: 'partial' },
      { status: 'skipped' }
    );

    await renderHome([plan, dose, ...edits]);

    expect(await screen.findByText(/skipped.* or partly taken/)).toBeOnTheScreen();
  });

  test('shows the rest period until it ends', async () => {
    const services = await renderHome([plan, buildDose('2027-01-09T17:34')]);
    await screen.findByText('Theo rests until 19:34');

    await resumeAt(services, '2027-01-09T19:35');

    expect(screen.queryByText(/rests until/)).not.toBeOnTheScreen();
  });
});

test('a daily antihistamine is logged in two taps, on a form with the last dose', async () => {
  await renderHome([
    buildSyrup({ dailyTimes: ['08:00', '18:00'] }),
    buildDoseLog('ada', new Date('2027-01-09T13:30'), { givenBy: 'Mum' }),
  ]);

  await pressButton('Log Ada’s Cetirizine syrup');
  expect(await screen.findByText('Last recorded dose 6 hours ago')).toBeOnTheScreen();
  await pressButton('Save dose');

  expect(await screen.findByText('18:00 · recorded at 19:30')).toBeOnTheScreen();
  expect(screen.getByText('08:00 · recorded at 13:30 by Mum')).toBeOnTheScreen();
});

describe('an as-needed antihistamine', () => {
  test('of the sibling is logged in two taps, on a form with the last dose', async () => {
    await renderHome([
      plan,
      { ...buildSyrup(), childId: 'theo' },
      buildDoseLog('theo', new Date('2027-01-06T13:30')),
    ]);

    await pressButton('Log Theo’s Cetirizine syrup');
    expect(await screen.findByText('Last recorded dose 3 days ago')).toBeOnTheScreen();
    await pressButton('Save dose');

    expect(await screen.findByText('Last recorded at 19:30')).toBeOnTheScreen();
  });

  test('is logged in two taps while Today is absent', async () => {
    await renderHome([buildSyrup()]);

    await pressButton(/^Log Ada’s Cetirizine syrup/);
    await pressButton('Save dose');

    expect(
      await screen.findByRole('button', { name: /^Ada’s Cetirizine syrup.*Last recorded at 19:30/ })
    ).toBeOnTheScreen();
  });

  test.each([
    ['present', [plan]],
    ['absent', []],
  ])('has one shortcut while Today is %s', async (_name, changes) => {
    await renderHome([buildSyrup(), ...changes]);

    expect(
      screen.getAllByRole('button', { name: /^Log .*(Cetirizine|antihistamine)/ })
    ).toHaveLength(1);
  });

  test('summarizes the doses of the last 24 hours', async () => {
    await renderHome([
      buildDoseLog('ada', new Date('2027-01-08T20:00')),
      buildDoseLog('ada', new Date('2027-01-08T23:00'), { givenBy: 'Mum' }),
    ]);

    expect(
      await screen.findByText('Last recorded at 23:00 yesterday by Mum · 2 doses in 24 hours')
    ).toBeOnTheScreen();
  });
});

describe('while the rows of a new date load', () => {
  async function resumeWithStalledDatabase() {
    const services = await renderHome([plan]);
    await setDeviceState(services, { storageMode: 'stalled' });
    await resumeAt(services, '2027-01-10T19:00');
  }

  test('the tiles below Today are hidden, so that the rows cannot move them', async () => {
    await resumeWithStalledDatabase();

    expect(screen.queryByText('Medicines')).not.toBeOnTheScreen();
  });

  test('the emergency buttons are available', async () => {
    await resumeWithStalledDatabase();

    expect(screen.getAllByRole('button', { name: /emergency plan/i })).toHaveLength(2);
  });

  test.each(['Swap a recipe', 'Scan a label'])('"%s" is available', async name => {
    await resumeWithStalledDatabase();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('the tiles appear after a timeout', async () => {
    await resumeWithStalledDatabase();

    expect(await screen.findByText('Medicines')).toBeOnTheScreen();
  });
});

test('a failed read replaces the rows with a notice', async () => {
  const services = await renderHome([plan]);
  await setDeviceState(services, { storageMode: 'failingReads' });

  await resumeAt(services, '2027-01-10T19:00');

  expect(await screen.findByText('Today’s list may be incomplete')).toBeOnTheScreen();
  expect(screen.queryByText(/none recorded/)).not.toBeOnTheScreen();
});

test('lists only the appointments of the next seven days', async () => {
  await renderHome(
    ['2027-01-08', '2027-01-12', '2027-01-20'].map(date => buildAppointment('theo', date))
  );

  expect(await screen.findByText(/^Theo’s appointment/)).toHaveTextContent(
    'Theo’s appointment in 3 days'
  );
});
