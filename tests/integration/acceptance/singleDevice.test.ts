import { screen } from '@testing-library/react-native';

import { lightTheme } from '@/styles/theme';

import { buildAllergy } from '../../../dev/fixtures/children';
import { buildContact } from '../../../dev/fixtures/emergency';
import { launchApp, readRecords, restartApp, setDeviceState } from '../../support/renderApp';
import {
  fillField,
  pickDate,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../support/userActions';
import { openEmergencyPlan } from '../emergency/emergencyActions';
import { fillNewInjector, renderMedicineFamily } from '../medicines/medicineActions';
import {
  ADA_WITH_MILK_ALLERGY,
  OFFLINE_MESSAGE,
  openSavedRecipe,
  openSwapInput,
  PANCAKES_URL,
  saveRecipe,
  submitField,
  swapText,
} from '../recipes/recipeActions';
import { openScanner } from '../scanner/scannerActions';

test('acceptance 1: a fresh install leads to Home with the added child', async () => {
  await launchApp();

  await pressButton('I understand');
  await fillField('Name', 'Ada');
  await pressButton('Add allergy');
  await toggleCheckbox('Milk');
  await selectRadio('Severe');
  await selectRadio(/^Confirmed/);
  await pressButton('Save allergy');
  await pressButton('Save child');

  expect(await screen.findByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
  expect(screen.getByText('Milk')).toBeOnTheScreen();
});

test('acceptance 2: butter is marked as milk and gets a substitute with a quantity', async () => {
  await swapText('100 g butter');

  expect(screen.getByText('milk')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /^Option 1/ })).toHaveTextContent(/\d+ (g|ml)/);
});

test('acceptance 3: an unconfirmed tree nut allergy removes the cashew option', async () => {
  await swapText('200 g cream cheese', [
    ...ADA_WITH_MILK_ALLERGY,
    buildAllergy('ada', 'treeNuts', { confirmed: false }),
  ]);

  expect(screen.getByText('Option 1')).toBeOnTheScreen();
  expect(screen.queryByText(/cashew/i)).not.toBeOnTheScreen();
});

test('acceptance 4: the cashew option is labelled as a common allergen', async () => {
  await swapText('200 g cream cheese');

  expect(screen.getByRole('radio', { name: /cashew/i })).toHaveTextContent(
    /Common allergen: tree nuts/
  );
});

test('acceptance 5: offline, a link gives the offline message and text still swaps', async () => {
  await setDeviceState(await openSwapInput(), { isOnline: false });

  await submitField('Paste link', PANCAKES_URL);
  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  await submitField('Recipe', '100 g butter');
  expect(await screen.findByText('Option 1')).toBeOnTheScreen();
});

test('acceptance 6: a recipe saved from a link shows its photo offline', async () => {
  const services = await openSwapInput();
  await submitField('Paste link', PANCAKES_URL);
  await saveRecipe();

  await setDeviceState(services, { isOnline: false });
  await restartApp(services);
  await openSavedRecipe(/^Banana pancakes/);

  expect(await screen.findByLabelText('Photo of Banana pancakes')).toBeOnTheScreen();
});

test('acceptance 7: traces of milk give an amber card and a history entry', async () => {
  await openScanner();

  await pressButton('Crisps');

  expect(await screen.findByText('May contain milk')).toHaveStyle({
    color: lightTheme.tones.warning.text,
  });
  await pressButton('Scan history');
  expect(await screen.findByRole('button', { name: /^Sea salt crisps/ })).toHaveTextContent(
    /May contain milk/
  );
});

test('acceptance 8: an unknown product is saved as unresolved and offers manual entry', async () => {
  const services = await openScanner();

  await pressButton('Unknown');

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Type the ingredients' })).toBeOnTheScreen();
  expect(await readRecords(services, 'scan')).toMatchObject([{ status: 'unresolved' }]);
});

test('acceptance 9: an auto-injector that expires in 10 days raises a banner', async () => {
  await renderMedicineFamily([]);

  await fillNewInjector();
  await selectRadio('Exact day');
  await pickDate('Expiry date', '19/01/2027');
  await fillField('Days of warning', '30');
  await pressButton('Save medicine');
  await screen.findByText('Expires in 10 days');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Junior pen expires in 10 days/ })).toHaveStyle(
    { backgroundColor: lightTheme.tones.warning.fill }
  );
});

test('acceptance 12: tapping a contact opens the dialler with that number', async () => {
  const services = await openEmergencyPlan([
    buildContact('ada', 'Mum', { phone: '07700 900456' }),
    buildContact('ada', 'Dad', { phone: '+44 (0)7700 900-123', order: 1 }),
  ]);

  await pressButton(/^Call Dad/);

  expect(services.dialer.dialedNumbers).toEqual(['+447700900123']);
});
