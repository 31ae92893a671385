import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { registerListeners } from './listeners';
import { recordsApi } from './recordsApi';
import { rootReducer } from './rootReducer';
import type { StoreContext } from './storeContext';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export async function createStore(context: StoreContext): Promise<AppStore> {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, StoreContext>({
    extra: context,
    onError: error => context.services.logger.logError('Store listener', error),
  });
  registerListeners(listenerMiddleware.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: { settings: await context.settingsRepository.readSettings() },
    middleware: getDefaultMiddleware =>
      // Both development checks traverse every cached record on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(recordsApi.middleware),
    // The default waits for an animation frame, which delays every query result by up to 16 ms.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
