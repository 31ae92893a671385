import { act, screen, waitFor } from '@testing-library/react-native';

import { FAMILY, renderSyncedApp, returnToForeground } from './syncActions';
import { buildChild } from '../../../dev/fixtures/children';
import { waitForIdleDatabase } from '../../support/renderApp';
import { createSyncDevice } from '../../support/syncDevice';
import { deleteChild, eraseDeletedItem } from '../children/childActions';

test('a photo whose download completes after its child was erased is discarded', async () => {
  const services = await renderSyncedApp([...FAMILY, buildChild('Theo')]);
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
  await eraseDeletedItem('Ada');
  await screen.findByText('Nothing deleted lately');

  await act(() => download.resolve(new Uint8Array(photoName.length)));

  await waitForIdleDatabase();
  expect(await services.photoStorage.listPhotoNames()).toEqual([]);
});
