import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Each `toastShown` creates a new `toast` object, which restarts the timer for an equal message. */
const initialState: { toast: { message: string } | null } = { toast: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<string>) => ({ toast: { message: action.payload } }),
    toastExpired: () => initialState,
  },
  selectors: { selectToast: (state) => state.toast },
});

export const { toastShown, toastExpired } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
