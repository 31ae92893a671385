import { screen, waitFor } from '@testing-library/react-native';

import { buildAllergy, buildChild } from '../../../dev/fixtures/children';
import {
  buildAppointment,
  buildClinicQuestion,
  buildTestResult,
} from '../../../dev/fixtures/clinic';
import { readRecords, renderApp, waitForAsync } from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

async function openClinicVisit(changes = []) {
  const services = await renderApp([
    buildChild('Ada'),
    buildChild('Theo'),
    buildAllergy('ada', 'milk'),
    ...changes,
  ]);
  await pressButton(/^Clinic visit/);
  return services;
}

function waitForReminders({ notificationScheduler }, expectedIds) {
  return waitForAsync(async () =>
    expect(await notificationScheduler.listScheduledIds()).toEqual(expectedIds)
  );
}

test('a second result of one test is charted as it was typed', async () => {
  await openClinicVisit([buildTestResult('ada', '2020-03-01', { resultText: '12' })]);

  await pressButton('Add a test result');
  await selectRadio('Milk');
  await selectRadio('Blood test (IgE)');
  await fillField('Result in kU/L', '<0,1');
  await pickDate(/^Date/, '01/03/2021');
  await pressButton('Save result');

  expect(
    await screen.findByLabelText('Chart. 1 Mar 2020: 12 kU/L; 1 Mar 2021: <0,1 kU/L')
  ).toBeOnTheScreen();
});

test('a food challenge requires its outcome', async () => {
  const services = await openClinicVisit();

  await pressButton('Add a test result');
  await fillField('Food', 'Baked milk');
  await selectRadio('Food challenge');
  await pressButton('Save result');

  expect(await screen.findByText('Choose a result.')).toBeOnTheScreen();
  expect(await readRecords(services, 'testResult')).toEqual([]);
});

test('an appointment schedules a reminder for the evening before', async () => {
  const services = await openClinicVisit();

  await pressButton('Add an appointment');
  await pickDate('Date', '10/03/2099');
  await pressButton('Save appointment');

  await waitForReminders(services, [expect.stringContaining('appointment.2099-03-09T18:00')]);
});

test('deleting an appointment cancels its reminder', async () => {
  const services = await openClinicVisit([
    buildAppointment('ada', '2099-03-10', { remindDaysBefore: 7 }),
  ]);
  await pressButton(/^10 Mar 2099/);
  await pressButton('Save appointment');
  await waitForReminders(services, [expect.any(String)]);

  await pressButton(/^10 Mar 2099/);
  await pressButton('Delete appointment');

  await waitForReminders(services, []);
});

test('a question that is marked as asked leaves the open list', async () => {
  await openClinicVisit([buildClinicQuestion('ada', 'Test for kiwi?')]);

  await pressButton('Mark as asked: Test for kiwi?');

  expect(await screen.findByText('Already asked (1)')).toBeOnTheScreen();
  expect(screen.queryByText('Test for kiwi?')).toBeNull();
});

test('the report has only the questions of its own child', async () => {
  const { documentExporter } = await openClinicVisit([buildClinicQuestion('theo', 'Start OIT?')]);
  await pressButton('Add a question');
  await fillField('Question', 'Test for kiwi?');
  await pressButton('Save question');

  await pressButton('Clinic report');
  await pressButton('Share Ada’s report');

  await waitFor(() => expect(documentExporter.documents[0]?.html).toContain('Test for kiwi?'));
  expect(documentExporter.documents[0].html).not.toContain('Start OIT?');
});

test('an answer marks its question as asked', async () => {
  await openClinicVisit([buildClinicQuestion('ada', 'Test for kiwi?')]);

  await pressButton(/^Test for kiwi/);
  await fillField('What the clinic said', 'Not yet');
  await pressButton('Save question');

  expect(await screen.findByText('Already asked (1)')).toBeOnTheScreen();
});

test('a past appointment can be corrected', async () => {
  await openClinicVisit([buildAppointment('ada', '2020-03-10')]);
  await pressButton(/^Earlier appointments/);

  await pressButton(/^10 Mar 2020/);
  await fillField('Clinic or doctor', 'Dr Shah');
  await pressButton('Save appointment');

  expect(await screen.findByText('Dr Shah')).toBeOnTheScreen();
});

test('the time of an appointment can be cleared', async () => {
  await openClinicVisit([buildAppointment('ada', '2099-03-10', { time: '10:30' })]);
  await pressButton(/^10 Mar 2099, 10:30/);

  await pressButton('Clear Time');
  await pressButton('Save appointment');

  await screen.findByRole('heading', { name: 'Ada’s clinic visit' });
  expect(await screen.findByText('10 Mar 2099')).toBeOnTheScreen();
});

test.each([
  ['Milk', /^Milk.*On the profile: Severe/],
  ['Cow’s milk', /^Cow’s milk.*On the profile: Milk · Severe/],
])('a test result for "%s" opens the milk allergy', async (food, rowName) => {
  await openClinicVisit([buildTestResult('ada', '2020-03-01', { food, resultText: '12' })]);

  await pressButton(rowName);

  expect(await screen.findByRole('radio', { name: 'Milk' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Mark as outgrown' })).toBeOnTheScreen();
});

test('the report of an only child has no child selector', async () => {
  await renderApp([buildChild('Ada')]);
  await pressButton(/^Clinic visit/);

  await pressButton('Clinic report');
  await screen.findByText('Share Ada’s report');

  expect(screen.queryByRole('radio', { name: 'Ada' })).toBeNull();
});
