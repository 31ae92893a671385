import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { deleteChild, eraseDeletedItem } from './childActions';
import { buildChild } from '../../../dev/fixtures/children';
import {
  readRecords,
  renderApp,
  restartApp,
  setDeviceState,
  waitForAsync,
} from '../../support/renderApp';
import { fillField, pickDate, pressButton, selectRadio } from '../../support/userActions';

async function openNewChildForm() {
  const services = await renderApp([buildChild('Ada')]);
  await pressButton('Add a child');
  await fillField('Name', 'Theo');
  return services;
}

async function addPhoto() {
  await pressButton('Add a photo');
  await pressButton('Choose a photo');
}

test('requires a name', async () => {
  await openNewChildForm();

  await fillField('Name', '  ');
  await pressButton('Save child');

  expect(await screen.findByText('Enter your child’s name.')).toBeOnTheScreen();
});

test('announces a validation error to screen readers', async () => {
  await openNewChildForm();

  await fillField('Weight in kg', 'heavy');
  await pressButton('Save child');

  await screen.findByRole('alert');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a number, such as 12 or 0.5.'
  );
});

test('rejects a future date of birth', async () => {
  await openNewChildForm();

  await pickDate('Date of birth', '01/01/2099');
  await pressButton('Save child');

  expect(await screen.findByText('A date of birth can’t be in the future.')).toBeOnTheScreen();
});

test('rejects an out-of-range weight', async () => {
  await openNewChildForm();

  await fillField('Weight in kg', '1650');
  await pressButton('Save child');

  expect(await screen.findByText('Enter a number from 0.5 to 200 kg.')).toBeOnTheScreen();
});

test('parses a decimal comma in the weight', async () => {
  await openNewChildForm();

  await fillField('Weight in kg', '16,5');
  await pressButton('Save child');

  expect(await screen.findByText('16.5 kg')).toBeOnTheScreen();
});

test('keeps the draft when leaving is cancelled', async () => {
  await openNewChildForm();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theo');
});

test('stores nothing when the draft is discarded', async () => {
  const services = await openNewChildForm();

  await pressButton('Back');
  await pressButton('Discard');

  await screen.findByRole('heading', { name: 'Ada' });
  expect(await readRecords(services, 'child')).toHaveLength(1);
});

test('keeps the draft and shows a message when saving fails', async () => {
  const services = await openNewChildForm();
  await setDeviceState(services, { storageMode: 'failingWrites' });

  await pressButton('Save child');

  expect(await screen.findByText(/That didn’t save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Theo');
});

test('saves once on a double tap', async () => {
  const services = await openNewChildForm();
  const saveButton = screen.getByRole('button', { name: 'Save child' });
  await setDeviceState(services, { storageMode: 'stalled' });

  await fireEvent.press(saveButton);
  await fireEvent.press(saveButton);
  await setDeviceState(services, { storageMode: 'normal' });

  await screen.findByRole('heading', { name: 'Theo' });
  expect(await readRecords(services, 'child')).toHaveLength(2);
});

test('reports a denied photo permission', async () => {
  const services = await openNewChildForm();
  await setDeviceState(services, { arePermissionsDenied: true });

  await addPhoto();

  expect(await screen.findByText('Pipkin isn’t allowed to open your photos.')).toBeOnTheScreen();
});

test('deletes the photo of an unsaved draft at the next launch', async () => {
  const services = await openNewChildForm();
  await addPhoto();
  await screen.findByRole('button', { name: 'Change photo' });
  expect(await services.photoStorage.listPhotoNames()).toHaveLength(1);

  await restartApp(services);

  await waitForAsync(async () => expect(await services.photoStorage.listPhotoNames()).toEqual([]));
});

test('deletes the photo file when the deleted child is erased', async () => {
  const services = await openNewChildForm();
  await addPhoto();
  await screen.findByRole('button', { name: 'Change photo' });
  expect(await services.photoStorage.listPhotoNames()).toHaveLength(1);
  await pressButton('Save child');

  await deleteChild('Theo');
  await eraseDeletedItem('Theo');

  await waitForAsync(async () => expect(await services.photoStorage.listPhotoNames()).toEqual([]));
});

test('returns to the first-run form when the last child is deleted', async () => {
  await renderApp([buildChild('Ada')]);

  await deleteChild('Ada');

  expect(await screen.findByRole('heading', { name: 'Add your child' })).toBeOnTheScreen();
});

test('selecting pounds converts the stored weight', async () => {
  await renderApp([buildChild('Ada', { weightKg: 16.5 })]);
  await pressButton('Edit Ada');

  await selectRadio('lb');

  expect(screen.getByLabelText('Weight in lb')).toHaveDisplayValue('36.4');
});
