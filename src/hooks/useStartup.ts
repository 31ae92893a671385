import { clearAllListeners } from '@reduxjs/toolkit';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { getRegionDefaults } from '@/domain/emergency/regionDefaults';
import type { Services } from '@/services';
import { createStore, type AppStore } from '@/store/createStore';
import { recordsApi } from '@/store/recordsApi';
import { createStoreContext } from '@/store/storeContext';
import { FONT_FILES } from '@/styles/fonts';
import { setEnglishVariant } from '@/translations/englishVariant';

interface Startup {
  /** Null until the database is open. */
  store: AppStore | null;
  hasFailed: boolean;
  retryStartup: () => void;
}

async function openStore(services: Services): Promise<AppStore> {
  const context = await createStoreContext(services);
  try {
    return await createStore(context);
  } catch (error) {
    await context.database.close();
    throw error;
  }
}

async function startApp(services: Services): Promise<AppStore> {
  setEnglishVariant(getRegionDefaults(services.deviceInfo.regionCode).englishVariant);
  // A font failure falls back to the system font, so it must not block the emergency plan.
  const fontLoading = loadFonts(FONT_FILES).catch((error: unknown) =>
    services.logger.logError('loadFonts', error)
  );
  try {
    const store = await openStore(services);
    // Overlaps the font loading and the providers' render. `FamilyProvider` waits for the result.
    void store.dispatch(recordsApi.util.prefetch('listChildProfiles', undefined, {}));
    return store;
  } finally {
    await fontLoading;
  }
}

export function useStartup(services: Services): Startup {
  const [store, setStore] = useState<AppStore | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) {
      startApp(services).then(setStore, (error: unknown) => {
        services.logger.logError('startApp', error);
        setHasFailed(true);
      });
    }
  }, [services, hasFailed]);

  useEffect(
    () => () => {
      store?.dispatch(clearAllListeners());
      store?.dispatch(recordsApi.util.resetApiState());
    },
    [store]
  );

  return { store, hasFailed, retryStartup: () => setHasFailed(false) };
}
