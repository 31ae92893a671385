import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ProductsState {
  /** The number of starred products that are due for a lookup. */
  dueCount: number;
  /** False while the due products wait for a connection or a retry. */
  isRefreshing: boolean;
}

const initialState: ProductsState = { dueCount: 0, isRefreshing: false };

export const productsSlice = createSlice({
  name: 'products',
  initialState,
  reducers: {
    refreshProgressed: (_state, { payload }: PayloadAction<ProductsState>) => payload,
  },
});

export const { refreshProgressed } = productsSlice.actions;
