import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CaptureChanges } from '@/storage/createCaptureRepository';

export type CaptureEdits = Omit<CaptureChanges, 'exportState' | 'thumbUri'>;

const initialState: Partial<Record<string, CaptureEdits>> = {};

/**
 * The edits made since launch, by capture id. They are never older than the stored record, so a
 * reader that applies them over the record does not wait for the debounced write.
 */
export const captureEditsSlice = createSlice({
  name: 'captureEdits',
  initialState,
  reducers: {
    captureEdited(state, action: PayloadAction<{ captureId: string; edits: CaptureEdits }>) {
      const { captureId, edits } = action.payload;
      state[captureId] = { ...state[captureId], ...edits };
    },
  },
  selectors: { selectCaptureEdits: (state, captureId: string) => state[captureId] },
});

export const { captureEdited } = captureEditsSlice.actions;
export const { selectCaptureEdits } = captureEditsSlice.selectors;
