import { act, screen, waitFor } from '@testing-library/react-native';

import { FAMILY, renderSyncedApp, returnToForeground } from './syncActions';
import { renderApp } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { pressButton } from '../../support/userActions';

async function deleteAda() {
  for (const name of [/^Edit Ada/, 'Delete Ada', 'Delete']) {
    await pressButton(name);
  }
  await screen.findByText('Restore your family instead of adding them again.');
}

test('deleting a child deletes the temporary files', async () => {
  const services = await renderApp(FAMILY);
  await screen.findByText('Milk');
  const deleteTemporaryFiles = jest.spyOn(services, 'deleteTemporaryFiles');

  await deleteAda();

  expect(deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('a photo that arrives after its child was deleted is not kept', async () => {
  const services = await renderSyncedApp();
  const tablet = await createSyncDevice(services.cloud.account!);
  await tablet.runSync();
  const photoName = await tablet.setPhoto('ada', 'portrait');
  await tablet.runSync();
  const download = Promise.withResolvers<Uint8Array>();
  const downloadPhoto = jest.fn(() => download.promise);
  const { readFile } = services.cloud.store;
  services.cloud.store.readFile = file =>
    file.name === photoName ? downloadPhoto() : readFile(file);
  await returnToForeground(services);
  await waitFor(() => expect(downloadPhoto).toHaveBeenCalled());
  await deleteAda();

  await act(() => download.resolve(Uint8Array.of(1)));

  await screen.findByText('Already use Pipkin?');
  expect(await services.photoStorage.listPhotoNames()).toEqual([]);
});
