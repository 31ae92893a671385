import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { rootReducer } from './rootReducer';
import type { StoreContext } from './storeContext';

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

export type AppThunk<TResult = void> = ThunkAction<
  Promise<TResult>,
  RootState,
  StoreContext,
  UnknownAction
>;

export type StartListening = TypedStartListening<RootState, AppDispatch, StoreContext>;
