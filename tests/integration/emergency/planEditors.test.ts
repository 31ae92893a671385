import { screen } from '@testing-library/react-native';

import { createStoreContext } from '@/store/storeContext';

import { openEmergencyPlan } from './emergencyActions';
import { buildChild } from '../../../dev/fixtures/children';
import { buildActionPlan, buildContact } from '../../../dev/fixtures/emergency';
import { buildMedicine } from '../../../dev/fixtures/medicines';
import { rewordSteps } from '../../support/planSteps';
import { readRecords, restartApp, waitForIdleDatabase } from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

async function openEditor(name: string | RegExp) {
  await pressButton('Edit this plan');
  await pressButton(name);
}

async function saveAndReturn(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByText('Edit Ada’s plan');
  await pressButton('Back');
}

test('saving unchanged steps stores no step text', async () => {
  const services = await openEmergencyPlan();

  await openEditor(/^Severe steps/);
  await saveAndReturn('Save steps');

  await screen.findByText('Any one severe sign');
  expect(await readRecords(services, 'actionPlan')).toMatchObject([
    { id: 'plan-ada', severeSteps: null },
  ]);
});

test('the editable text contains no dose, location or emergency number', async () => {
  await openEmergencyPlan([buildMedicine('ada', { location: 'Nursery bag' })]);

  await openEditor(/^Severe steps/);

  expect(await screen.findByLabelText('Step 2')).toHaveDisplayValue('Give adrenaline now');
  expect(screen.getByLabelText('Step 3')).toHaveDisplayValue(
    'Call emergency services and say “anaphylaxis”'
  );
});

test('an added step appears at the index that it was moved to', async () => {
  await openEmergencyPlan();
  await openEditor(/^Severe steps/);

  await pressButton('Add a step');
  await fillField('Step 7', 'Unlock the front door');
  await pressButton('Move step 7 up');
  await saveAndReturn('Save steps');

  await screen.findByText('Unlock the front door');
  expect(screen.getAllByText(/Start CPR|Unlock|call the parents/)[1]).toHaveTextContent(
    /Unlock the front door/
  );
});

test('an empty step fails validation', async () => {
  await openEmergencyPlan();
  await openEditor(/^Severe steps/);

  await fillField('Step 2', ' ');
  await pressButton('Save steps');

  expect(await screen.findByText('Write this step.')).toBeOnTheScreen();
});

test('reset restores the standard steps', async () => {
  const services = await openEmergencyPlan([
    buildActionPlan('ada', { mildSteps: [{ key: null, text: 'Own step' }] }),
  ]);

  await openEditor(/^Mild steps/);
  await pressButton('Reset to the standard steps');
  await saveAndReturn('Save steps');

  expect(await screen.findByText('Watch for severe signs')).toBeOnTheScreen();
  expect(await readRecords(services, 'actionPlan')).toMatchObject([{ mildSteps: null }]);
});

test('the template applies to one child only', async () => {
  await openEmergencyPlan([buildChild('Theo')]);
  await openEditor(/^Format and prescriber/);
  await selectRadio(/^North America/);
  await saveAndReturn('Save details');
  await screen.findByText('Give epinephrine now');

  await pressButton('Back');
  await pressButton('Theo’s emergency plan');

  expect(await screen.findByText('Give adrenaline now')).toBeOnTheScreen();
});

test('the plan shows the photo of the signed original', async () => {
  await openEmergencyPlan();
  await openEditor(/^Format and prescriber/);

  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await saveAndReturn('Save details');

  await screen.findByText('Any one severe sign');
  expect(await screen.findByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test('a past review date prompts a review', async () => {
  await openEmergencyPlan();
  await openEditor(/^Format and prescriber/);

  await pickDate('Review date', '01/02/2020');
  await saveAndReturn('Save details');

  expect(await screen.findByText('Review due 1 Feb 2020')).toBeOnTheScreen();
});

test('a contact added from the prompt can be called', async () => {
  const services = await openEmergencyPlan();
  await pressButton(/^Add a contact/);
  await fillField('Name', 'Clinic');
  await fillField('Phone number', '020 7946 0321 ext. 24');
  await pressButton('Save contact');

  await pressButton(/^Call Clinic/);

  expect(services.dialer.dialedNumbers).toEqual(['02079460321,24']);
});

test('an incomplete number can be saved despite its warning', async () => {
  await openEmergencyPlan();
  await pressButton(/^Add a contact/);
  await fillField('Name', 'Mum');
  await fillField('Phone number', '07700 9');
  expect(screen.getByText(/^Pipkin will dial 077009/)).toBeOnTheScreen();

  await pressButton('Save contact');

  expect(await screen.findByRole('button', { name: /^Call Mum/ })).toBeOnTheScreen();
});

test('the plan lists contacts in their new order', async () => {
  await openEmergencyPlan([buildContact('ada', 'Mum'), buildContact('ada', 'Dad', { order: 1 })]);
  await openEditor('Edit contacts');

  await pressButton('Move Dad up');
  await waitForIdleDatabase();
  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getAllByRole('button', { name: /^Call (Mum|Dad)/ })[0]).toHaveTextContent(/Dad/);
});

test('Undo restores a deleted contact', async () => {
  await openEmergencyPlan([buildContact('ada', 'Mum')]);
  await openEditor('Edit contacts');
  await pressButton(/^Mum/);
  await pressButton('Delete contact');
  await screen.findByText('No contacts yet');

  await pressButton('Undo');

  expect(await screen.findByText('Mum')).toBeOnTheScreen();
});

test('the confirmation of the emergency number persists across a restart', async () => {
  const services = await openEmergencyPlan();
  await screen.findByText('Is 999 your emergency number?');
  await pressButton('Yes, it’s 999');

  await restartApp(services);
  await pressButton('Ada’s emergency plan');

  await screen.findByText('Any one severe sign');
  expect(screen.queryByText('Is 999 your emergency number?')).toBeNull();
});

test('a changed emergency number is shown and dialled', async () => {
  const services = await openEmergencyPlan();
  await pressButton('Change number');
  await fillField('Number for an ambulance', '112');
  await pressButton('Save number');

  await pressButton('Call 112');

  expect(services.dialer.dialedNumbers).toEqual(['112']);
});

test('a first edit keeps the steps that another device stored concurrently', async () => {
  const mildSteps = [{ key: null, text: 'Own step' }];
  const services = await openEmergencyPlan();
  await openEditor(/^Format and prescriber/);
  await fillField('Prescriber', 'Dr Rao');
  const { recordRepository } = await createStoreContext(services);
  await recordRepository.writeRecords([buildActionPlan('ada', { mildSteps })]);

  await saveAndReturn('Save details');

  await screen.findByText('Any one severe sign');
  expect(await readRecords(services, 'actionPlan')).toMatchObject([
    { prescriber: 'Dr Rao', mildSteps },
  ]);
});

test('a step from a format 1 release follows a rename', async () => {
  const severeSteps = rewordSteps({ position: 'Lay Ada on the floor' });
  await openEmergencyPlan([buildActionPlan('ada', { severeSteps })]);
  await pressButton('Back');
  await pressButton('Edit Ada');
  await fillField('Name', 'Zoë');
  await pressButton('Save child');

  await pressButton('Zoë’s emergency plan');

  expect(await screen.findByText('Lay Zoë on the floor')).toBeOnTheScreen();
});

test('a reworded step follows a rename from another phone', async () => {
  const services = await openEmergencyPlan();
  await openEditor(/^Severe steps/);
  await fillField('Step 1', 'Lay Ada on the floor');
  await saveAndReturn('Save steps');
  const { recordRepository } = await createStoreContext(services);
  await recordRepository.writeRecords([buildChild('Ada', { name: 'Zoë' })]);
  await restartApp(services);

  await pressButton('Zoë’s emergency plan');

  expect(await screen.findByText('Lay Zoë on the floor')).toBeOnTheScreen();
});

test.each([
  ['Home address', '12 Example Road', 'Say where you are now. If at home: 12 Example Road'],
  ['Doctor’s other instructions', 'Bring both pens', 'Bring both pens'],
])('the plan shows the field %s', async (label, text, expectedText) => {
  await openEmergencyPlan();
  await openEditor(/^Format and prescriber/);

  await fillField(label, text);
  await saveAndReturn('Save details');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the adrenaline step opens the photo of the device’s instructions', async () => {
  await openEmergencyPlan([buildMedicine('ada')]);
  await openEditor(/^Photo of the instructions/);
  await pressButton('Add a photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await saveAndReturn('Save photos');

  await pressButton(/Show its instructions/);

  expect(await screen.findByRole('heading', { name: /Device instructions/ })).toBeOnTheScreen();
});

test('copying a sibling’s contacts adds only the missing numbers', async () => {
  const services = await openEmergencyPlan([
    buildChild('Theo'),
    buildContact('ada', 'Nina', { phone: '07700900123' }),
    buildContact('theo', 'Mum'),
    buildContact('theo', 'Dad', { phone: '07700 900456', order: 1 }),
  ]);
  await openEditor('Edit contacts');

  await pressButton(/^Copy Theo’s contacts/);

  await waitForIdleDatabase();
  const contacts = await readRecords(services, 'contact');
  expect(contacts.filter(({ childId }) => childId === 'ada')).toMatchObject([
    { name: 'Nina' },
    { name: 'Dad' },
  ]);
});
