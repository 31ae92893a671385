import { clearAllListeners } from '@reduxjs/toolkit';

import { createStore } from '@/store/createStore';
import { appStarted } from '@/store/events';
import { importPhoto } from '@/store/photoThunks';
import { createStoreContext } from '@/store/storeContext';

import { SAMPLE_PHOTO_URIS } from '../../../dev/fixtures/photos';
import { createTestServices, waitForAsync } from '../../support/renderApp';

test('keeps a draft’s photo that is imported while the launch cleanup awaits the database', async () => {
  const services = createTestServices();
  const store = await createStore(await createStoreContext(services));
  await services.photoStorage.importPhoto(SAMPLE_PHOTO_URIS.rash, 'unreferenced.0.jpg');
  services.device.setState({ storageMode: 'stalled' });
  store.dispatch(appStarted());

  const photoName = await store.dispatch(importPhoto('draft', SAMPLE_PHOTO_URIS.portrait));
  services.device.setState({ storageMode: 'normal' });
  await waitForAsync(async () =>
    expect(await services.photoStorage.listPhotoNames()).not.toContain('unreferenced.0.jpg')
  );
  store.dispatch(clearAllListeners());

  expect(await services.photoStorage.listPhotoNames()).toEqual([photoName]);
});
