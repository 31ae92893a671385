import { screen } from '@testing-library/react-native';

import {
  addInjector,
  buildInjector,
  buildSyrup,
  deleteInjector,
  openMedicine,
  renderMedicineFamily,
} from './medicineActions';
import { readRecords } from '../../support/renderApp';
import { fillField, pickTime, pressButton } from '../../support/userActions';

const usedInjector = buildInjector({ usedAt: new Date('2027-01-02T10:00').toISOString() });

async function replaceUsedInjector(expiryMonth: string) {
  const services = await renderMedicineFamily([usedInjector]);
  await pressButton(/needs replacing/);
  await pressButton('Replace');
  await fillField('Expiry month', expiryMonth);
  await pressButton('Save replacement');
  return services;
}

test('stores a typed month with 30 days of warning', async () => {
  const services = await renderMedicineFamily([]);

  await addInjector('MAR 28');

  await screen.findByText('Expires March 2028');
  expect(await readRecords(services, 'medicine')).toMatchObject([
    { expiry: '2028-03', remindDaysBefore: 30 },
  ]);
});

test('keeps the draft when the expiry cannot be parsed', async () => {
  await renderMedicineFamily([]);

  await addInjector('13/28');

  expect(await screen.findByText(/^Enter a month and year/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Junior pen');
});

test('adds a daily reminder time to a medicine', async () => {
  await renderMedicineFamily([buildSyrup()]);
  await openMedicine(/^Cetirizine/);

  await pressButton('Edit medicine');
  await pickTime('Add a time', '19:30');
  await pressButton('Save medicine');

  await screen.findByRole('heading', { name: 'Ada’s medicine' });
  expect(await screen.findByText('19:30')).toBeOnTheScreen();
});

test('Undo restores a deleted medicine to the list', async () => {
  await renderMedicineFamily([buildInjector()]);
  await deleteInjector();
  await screen.findByText('No medicines yet');

  await pressButton('Undo');

  expect(await screen.findByText('Expires March 2028')).toBeOnTheScreen();
});

test.each(['Undo', 'Mark as not used'])('"%s" reverts "Mark as used"', async buttonName => {
  await renderMedicineFamily([buildInjector()]);
  await openMedicine(/^Auto-injector/);
  await pressButton('Mark as used');
  await screen.findByText('Used 9 Jan 2027');

  await pressButton(buttonName);

  expect(await screen.findByText('Expires March 2028')).toBeOnTheScreen();
});

test('a replaced device shows its new expiry', async () => {
  await replaceUsedInjector('06/2028');

  expect(await screen.findByText('Expires June 2028')).toBeOnTheScreen();
});

test('a replacement requires its own expiry', async () => {
  await replaceUsedInjector('');

  expect(await screen.findByText(/^Enter a month and year/)).toBeOnTheScreen();
});

test('Undo restores the replaced device', async () => {
  const services = await replaceUsedInjector('06/2028');
  await screen.findByText('Expires June 2028');

  await pressButton('Undo');

  await screen.findByText('Used 2 Jan 2027');
  expect(await readRecords(services, 'medicine')).toMatchObject([usedInjector.fields]);
});

test('a second device copies only the kind, name and dose of the first', async () => {
  const services = await renderMedicineFamily([
    buildInjector({ name: 'Junior pen', prescribedDose: '0.15 mg', location: 'Bag' }),
  ]);
  await pressButton(/^Medicines/);
  await pressButton('Add medicine');

  await pressButton('Another Junior pen · 0.15 mg');
  await pressButton('Save medicine');
  await screen.findByText('No expiry date recorded');

  const medicines = await readRecords(services, 'medicine');
  expect(medicines.find(({ id }) => id !== 'injector')).toMatchObject({
    kind: 'autoInjector',
    name: 'Junior pen',
    prescribedDose: '0.15 mg',
    location: '',
    expiry: null,
  });
});

test('the plan’s prompt replaces a used device instead of adding one', async () => {
  const services = await renderMedicineFamily([usedInjector]);
  await pressButton('Ada’s emergency plan');

  await pressButton(/^Replace Ada’s used adrenaline device/);
  await fillField('Expiry month', '06/2028');
  await pressButton('Save replacement');
  await screen.findByText('Auto-injector replaced.');

  expect(await readRecords(services, 'medicine')).toMatchObject([
    { expiry: '2028-06', usedAt: null },
  ]);
});
