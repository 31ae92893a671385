import { act, screen, waitFor } from '@testing-library/react-native';

import { renderSyncedApp, returnToForeground } from './syncActions';
import { waitForIdleDatabase } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { deleteChild } from '../children/childActions';

test('a photo whose download completes after its child was deleted is discarded', async () => {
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
  await deleteChild('Ada');
  await screen.findByRole('heading', { name: 'Add your child' });

  await act(() => download.resolve(Uint8Array.of(1)));

  await screen.findByText('Already use Pipkin?');
  await waitForIdleDatabase();
  expect(await services.photoStorage.listPhotoNames()).toEqual([]);
});
