import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ErrorCode } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { clampValue } from '@/domain/math';
import type { CameraInfo } from '@/services/CameraService';

import { captureStored } from '../cameraActions';

interface CameraState {
  /** True while the camera screen is uncovered, or covered only by one of its sheets. */
  isScreenVisible: boolean;
  /** The size of the camera screen; null before its first layout. */
  viewportSize: Size | null;
  status: 'stopped' | 'starting' | 'running' | 'failed';
  /** From the latest start. It outlives a stop, so that controls do not move during a restart. */
  info: CameraInfo | null;
  isPreviewLive: boolean;
  /** Whether the camera was restarted after an error or a black preview, and has shown no frame since. */
  hasRestartedAutomatically: boolean;
  /** Set in status `failed`, and in status `running` while the preview stays black. */
  errorCode: ErrorCode | null;
  zoomFactor: number;
  /** The capture that the camera screen is to open in Review. */
  pendingReviewId: string | null;
}

const initialState: CameraState = {
  isScreenVisible: false,
  viewportSize: null,
  status: 'stopped',
  info: null,
  isPreviewLive: false,
  hasRestartedAutomatically: false,
  errorCode: null,
  zoomFactor: 1,
  pendingReviewId: null,
};

const getMaxZoom = (state: CameraState) => state.info?.maxZoom ?? 1;

export const cameraSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    cameraVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isScreenVisible = action.payload;
      state.pendingReviewId = null;
    },
    viewportMeasured(state, { payload: size }: PayloadAction<Size>) {
      // A browser measures a covered screen as 0x0.
      if (size.width > 0 && size.height > 0) state.viewportSize = size;
    },
    cameraRestartRequested(state, action: PayloadAction<{ isAutomatic: boolean }>) {
      state.hasRestartedAutomatically = action.payload.isAutomatic;
    },
    cameraStarting(state) {
      state.status = 'starting';
      state.errorCode = null;
      state.zoomFactor = 1;
    },
    cameraStarted(state, action: PayloadAction<CameraInfo>) {
      state.status = 'running';
      state.info = action.payload;
    },
    cameraStopped(state) {
      state.status = 'stopped';
      state.errorCode = null;
      state.hasRestartedAutomatically = false;
    },
    cameraFailed(state, action: PayloadAction<ErrorCode>) {
      state.status = 'failed';
      state.errorCode = action.payload;
    },
    previewLivenessChanged(state, { payload: isLive }: PayloadAction<boolean>) {
      state.isPreviewLive = isLive;
      if (!isLive || state.status === 'failed') return;
      state.errorCode = null;
      state.hasRestartedAutomatically = false;
    },
    previewFailed(state, action: PayloadAction<ErrorCode>) {
      state.errorCode = action.payload;
    },
    zoomRequested(state, { payload: zoomFactor }: PayloadAction<number>) {
      if (state.status !== 'running' || !Number.isFinite(zoomFactor)) return;
      state.zoomFactor = clampValue(zoomFactor, 1, getMaxZoom(state));
    },
  },
  extraReducers(builder) {
    builder.addCase(captureStored, (state, action) => {
      if (state.isScreenVisible) state.pendingReviewId = action.payload.id;
    });
  },
  selectors: {
    selectViewportSize: (state) => state.viewportSize,
    selectCameraInfo: (state) => state.info,
    // If the first start fails, the other camera may still work.
    selectCanSwitchCamera: (state) => state.info?.canSwitchFacing ?? true,
    selectMaxZoom: getMaxZoom,
    selectCameraErrorCode: (state) => state.errorCode,
    selectIsCameraOn: (state) => state.status === 'starting' || state.status === 'running',
    selectIsCameraRunning: (state) => state.status === 'running',
    selectIsPreviewLive: (state) => state.isPreviewLive,
    selectZoomFactor: (state) => state.zoomFactor,
    selectPendingReviewId: (state) => state.pendingReviewId,
  },
});

export const {
  cameraVisibilityChanged,
  viewportMeasured,
  cameraRestartRequested,
  cameraStarting,
  cameraStarted,
  cameraStopped,
  cameraFailed,
  previewLivenessChanged,
  previewFailed,
  zoomRequested,
} = cameraSlice.actions;
export const {
  selectViewportSize,
  selectCameraInfo,
  selectCanSwitchCamera,
  selectMaxZoom,
  selectCameraErrorCode,
  selectIsCameraOn,
  selectIsCameraRunning,
  selectIsPreviewLive,
  selectZoomFactor,
  selectPendingReviewId,
} = cameraSlice.selectors;
