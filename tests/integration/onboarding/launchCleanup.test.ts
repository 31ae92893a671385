import { clearAllListeners } from '@reduxjs/toolkit';

import { createStore } from '@/store/createStore';
import { appStarted } from '@/store/events';
import { importPhoto } from '@/store/photoThunks';
import { createStoreContext } from '@/store/storeContext';

import { SAMPLE_PHOTO_URIS } from '../../../dev/fixtures/photos';
import { advanceTime, createTestServices } from '../../support/renderApp';

test('keeps a draft’s photo that is imported while the launch cleanup awaits the database', async () => {
  const services = createTestServices();
  const store = await createStore(await createStoreContext(services));
  services.device.setState({ storageMode: 'stalled' });
  store.dispatch(appStarted());

  const photoName = await store.dispatch(importPhoto('draft', SAMPLE_PHOTO_URIS.portrait));
  services.device.setState({ storageMode: 'normal' });
  await advanceTime(1000);
  store.dispatch(clearAllListeners());

  expect(await services.photoStorage.listPhotoNames()).toEqual([photoName]);
});
