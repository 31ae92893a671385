import { screen } from '@testing-library/react-native';

import { RECENT_DOSE_LIMIT } from '@/database/queries/recentDoses';

import { buildInjector, buildSyrup, openMedicine, renderMedicineFamily } from './medicineActions';
import { buildDoseLog } from '../../../dev/fixtures/medicines';
import { readRecords, restartApp } from '../../support/renderApp';
import {
  fillField,
  pickTime,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../support/userActions';

const doseTime = new Date('2027-01-09T08:20');

async function pressInDoseLog(buttonName: string | RegExp) {
  await pressButton(/^Medicines/);
  await pressButton('Dose log');
  await pressButton(buttonName);
}

async function openNewDose(medicineName: string) {
  await pressInDoseLog('Log a dose');
  await selectRadio(medicineName);
}

async function saveDose() {
  await pressButton('Save dose');
  await screen.findByText('Dose recorded.');
}

test('prefills a dose from the chosen medicine', async () => {
  await renderMedicineFamily([buildSyrup()]);
  await openNewDose('Cetirizine syrup');

  await saveDose();

  expect(
    await screen.findByRole('button', { name: /^Cetirizine syrup · 2.5 ml.*Today, 12:0/ })
  ).toBeOnTheScreen();
});

describe('with a preselected medicine', () => {
  async function openPreselectedDose() {
    await renderMedicineFamily([buildSyrup(), buildInjector()]);
    await pressButton(/^Log Ada’s Cetirizine syrup/);
  }

  test('the other options are collapsed', async () => {
    await openPreselectedDose();

    expect(await screen.findByRole('radio', { name: 'Cetirizine syrup' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Auto-injector' })).not.toBeOnTheScreen();
  });

  test('another medicine can be selected', async () => {
    await openPreselectedDose();

    await pressButton('Change');
    await selectRadio('Auto-injector');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.15 mg');
  });
});

test('records a drug that is not in the medicine list', async () => {
  await renderMedicineFamily([]);
  await pressInDoseLog('Log a dose');

  await fillField('Medicine name', 'Paracetamol');
  await fillField('Amount', '7,5 ml');
  await saveDose();

  expect(await screen.findByText('Paracetamol · 7,5 ml')).toBeOnTheScreen();
});

test('shows the time since the last recorded dose, rounded down', async () => {
  await renderMedicineFamily([buildSyrup(), buildDoseLog('ada', doseTime)]);

  await openNewDose('Cetirizine syrup');

  expect(await screen.findByText('Last recorded dose 3 hours ago')).toBeOnTheScreen();
});

test('shows a recent dose that was recorded under another name', async () => {
  await renderMedicineFamily([
    buildSyrup(),
    buildDoseLog('ada', doseTime, { drug: 'Allergy syrup' }),
  ]);

  await openNewDose('Cetirizine syrup');

  expect(await screen.findByText('Allergy syrup · 2.5 ml · Today, 08:20')).toBeOnTheScreen();
});

test('does not show a sibling’s dose as the last one', async () => {
  await renderMedicineFamily([buildSyrup(), buildDoseLog('theo', doseTime)]);

  await openNewDose('Cetirizine syrup');

  expect(await screen.findByText('No dose recorded')).toBeOnTheScreen();
});

test('does not say "No dose recorded" before a medicine is chosen', async () => {
  await renderMedicineFamily([buildSyrup(), buildDoseLog('ada', doseTime)]);

  await pressInDoseLog('Log a dose');

  expect(await screen.findByText(/2.5 ml · Today, 08:20/)).toBeOnTheScreen();
  expect(screen.queryByText('No dose recorded')).not.toBeOnTheScreen();
});

test('states the searched period when older doses were not read', async () => {
  const doses = Array.from({ length: RECENT_DOSE_LIMIT }, () =>
    buildDoseLog('ada', new Date('2026-12-01T08:00'), { drug: 'Inhaler' })
  );
  await renderMedicineFamily([buildSyrup(), ...doses]);

  await openMedicine(/^Cetirizine/);

  expect(await screen.findByText('No dose recorded since 1 Dec 2026')).toBeOnTheScreen();
});

test('keeps the draft when the amount is negative', async () => {
  await renderMedicineFamily([buildSyrup()]);
  await openNewDose('Cetirizine syrup');

  await fillField('Amount', '-5 ml');
  await pressButton('Save dose');

  expect(await screen.findByText('The amount must be more than zero.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('-5 ml');
});

test('rejects a time in the future', async () => {
  await renderMedicineFamily([buildSyrup()]);
  await openNewDose('Cetirizine syrup');

  await pickTime(/^Time/, '18:00');
  await pressButton('Save dose');

  expect(await screen.findByText('This time is in the future.')).toBeOnTheScreen();
});

test('an adrenaline dose shows the instruction to call emergency services', async () => {
  await renderMedicineFamily([buildInjector()]);

  await openNewDose('Auto-injector');

  expect(screen.getByText('After adrenaline, call emergency services')).toBeOnTheScreen();
});

test('an adrenaline dose marks its device as used', async () => {
  await renderMedicineFamily([buildInjector()]);
  await openNewDose('Auto-injector');

  await saveDose();
  await pressButton('Medicines');

  expect(await screen.findByText('Used 9 Jan 2027')).toBeOnTheScreen();
});

test('an adrenaline dose leaves its device unused when the checkbox is cleared', async () => {
  const services = await renderMedicineFamily([buildInjector()]);
  await openNewDose('Auto-injector');

  await toggleCheckbox(/^Mark this device as used/);
  await saveDose();

  expect(await readRecords(services, 'medicine')).toMatchObject([{ usedAt: null }]);
});

test('an edit keeps the references of a dose whose medicine was deleted', async () => {
  const fields = {
    medicineId: 'deleted',
    reactionId: 'reaction',
    drug: 'Junior pen',
    isAdrenaline: true,
  };
  const services = await renderMedicineFamily([buildDoseLog('ada', doseTime, fields)]);
  await pressInDoseLog(/^Junior pen/);

  await fillField('Amount', '0.15 mg');
  await saveDose();

  expect(await readRecords(services, 'doseLog')).toMatchObject([
    { ...fields, amount: '0.15 mg', givenAt: doseTime.toISOString() },
  ]);
});

test('Undo restores a deleted dose', async () => {
  await renderMedicineFamily([buildDoseLog('ada', doseTime)]);
  await pressInDoseLog(/^Cetirizine/);
  await pressButton('Delete dose');
  await screen.findByText('No doses recorded');

  await pressButton('Undo');

  expect(await screen.findByText('Cetirizine syrup · 2.5 ml')).toBeOnTheScreen();
});

test('a dose with a newer schemaVersion is reported as missing', async () => {
  const services = await renderMedicineFamily([buildSyrup(), buildDoseLog('ada', doseTime)]);
  const connection = await services.openSqlConnection();
  await connection.executeScript(`UPDATE records SET payload = json_set(payload, '$.schemaVersion', 99)
     WHERE record_type = 'doseLog'`);
  await restartApp(services);

  await openMedicine(/^Cetirizine/);

  expect(await screen.findByText('Some doses may be missing here')).toBeOnTheScreen();
});

test('a dose can be opened from its medicine', async () => {
  await renderMedicineFamily([buildSyrup(), buildDoseLog('ada', doseTime)]);
  await openMedicine(/^Cetirizine/);

  await pressButton(/^Cetirizine syrup · 2.5 ml.*08:20/);

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('2.5 ml');
});
