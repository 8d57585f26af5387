import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  applyRecordingEvent,
  IDLE_RECORDING,
  type RecordingEvent,
  type RecordingState,
} from '@/domain/recording';

export const recordingSlice = createSlice({
  name: 'recording',
  initialState: (): RecordingState => IDLE_RECORDING,
  reducers: {
    recordingEventOccurred: (state, action: PayloadAction<RecordingEvent>) =>
      applyRecordingEvent(state, action.payload),
  },
  selectors: {
    selectRecording: (state) => state,
    selectIsShutterIdle: (state) => state.status === 'idle',
  },
});

export const { recordingEventOccurred } = recordingSlice.actions;
export const { selectRecording, selectIsShutterIdle } = recordingSlice.selectors;
