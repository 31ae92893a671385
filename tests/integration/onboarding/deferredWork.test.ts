import { clearAllListeners } from '@reduxjs/toolkit';

import { createStore, type AppStore } from '@/store/createStore';
import { diaryApi } from '@/store/diary/diaryApi';
import { appStarted } from '@/store/events';
import { recordsApi } from '@/store/recordsApi';
import { createStoreContext } from '@/store/storeContext';

import { buildChild } from '../../../dev/fixtures/children';
import { buildReaction } from '../../../dev/fixtures/diary';
import { buildScan } from '../../../dev/fixtures/scanner';
import { seedStorage } from '../../../dev/storage';
import {
  createTestServices,
  readRecords,
  waitForAsync,
  waitForIdleDatabase,
} from '../../support/renderApp';

let services: ReturnType<typeof createTestServices>;
let store: AppStore;

beforeEach(async () => {
  services = createTestServices();
  const changes = [
    buildChild('Ada'),
    buildChild('Theo'),
    buildReaction('ada', { food: 'Salmon' }),
    buildScan('ada', { status: 'pending' }),
  ];
  await seedStorage(services, [{ changes }]);
  store = await createStore(await createStoreContext(services));
});

afterEach(() => void store.dispatch(clearAllListeners()));

async function readScanStatus() {
  return (await readRecords(services, 'scan'))[0]!.status;
}

test('retries a pending scan only after the first screen’s queries have settled', async () => {
  const photoUri = Promise.withResolvers<null>();
  services.photoStorage.getPhotoUri = () => photoUri.promise;
  void store.dispatch(recordsApi.endpoints.getPhotoUri.initiate('ada.0.jpg'));

  store.dispatch(appStarted());
  await waitForIdleDatabase();
  expect(await readScanStatus()).toBe('pending');
  photoUri.resolve(null);

  await waitForAsync(async () => expect(await readScanStatus()).not.toBe('pending'));
});

test.each([[['ada']], [['ada', 'theo']]])(
  'caches the suspected foods of childIds=%j before a screen requests them',
  async childIds => {
    const selectSuspects = diaryApi.endpoints.listSuspectedFoods.select(childIds);

    store.dispatch(appStarted());

    await waitForAsync(async () =>
      expect(selectSuspects(store.getState()).data).toMatchObject([
        { allergen: { allergenKey: 'fish' } },
      ])
    );
  }
);
