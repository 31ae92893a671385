import { clearAllListeners } from '@reduxjs/toolkit';

import { restoreDeletedItem } from '@/database/writes/restoreRecords';
import { buildDelete } from '@/domain/records/recordChanges';
import { createStore } from '@/store/createStore';
import { appStarted } from '@/store/events';
import { importPhoto } from '@/store/photoThunks';
import { createStoreContext } from '@/store/storeContext';

import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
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

test('finishes a restoration that was interrupted after its first transaction', async () => {
  const context = await createStoreContext(createTestServices());
  const { database, recordRepository, services } = context;
  const reactions = Array.from({ length: 150 }, () => buildReaction('ada'));
  const countReactions = async () =>
    (await recordRepository.listRecords({ recordType: 'reaction' })).length;
  await recordRepository.writeRecords([buildChild('Ada'), ...reactions, buildDelete('ada')]);
  await database.runTransaction(connection =>
    restoreDeletedItem({ ...services, connection, deferWrite: () => undefined }, 'ada')
  );
  expect(await countReactions()).toBeLessThan(reactions.length);
  const store = await createStore(context);

  store.dispatch(appStarted());

  await waitForAsync(async () => expect(await countReactions()).toBe(reactions.length));
  store.dispatch(clearAllListeners());
});
