import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { AppError } from '@/domain/errors';
import { selectIsGatePassed } from '@/features/permissions/permissionsSlice';

import { selectCanStartCapture } from './cameraSelectors';
import {
  cameraRestartRequested,
  cameraVisibilityChanged,
  selectCameraErrorCode,
  selectCameraInfo,
  selectZoomFactor,
} from './cameraSlice';
import { launchTestCamera } from '../../../../tests/support/launchTestCamera';
import { changeCaptureSettings, scaleZoom, switchCamera } from '../cameraThunks';

let app: Awaited<ReturnType<typeof launchTestCamera>>;

const advanceTime = vi.advanceTimersByTimeAsync;
const getErrorCode = () => selectCameraErrorCode(app.store.getState());

async function returnToForeground(from: 'background' | 'inactive' = 'background') {
  app.services.appState.setAppState(from);
  app.services.appState.setAppState('active');
  await advanceTime(0);
}

beforeEach(async () => {
  vi.useFakeTimers();
  app = await launchTestCamera();
});
afterEach(() => void vi.useRealTimers());

test('the camera and the wake lock are held only while the screen is visible in the foreground', async () => {
  const { appState, camera, keepAwake } = app.services;
  const releaseWakeLock = vi.fn();
  const acquireWakeLock = vi.spyOn(keepAwake, 'acquireWakeLock').mockReturnValue(releaseWakeLock);

  appState.setAppState('background');
  expect(camera.configuration).toBeNull();
  await returnToForeground();
  expect(camera.configuration).toEqual({ facing: 'front', mode: 'photo', isAudioEnabled: true });
  expect(releaseWakeLock).not.toHaveBeenCalled();

  app.store.dispatch(cameraVisibilityChanged(false));
  await returnToForeground();
  expect(camera.configuration).toBeNull();
  expect(acquireWakeLock).toHaveBeenCalledOnce();
  expect(releaseWakeLock).toHaveBeenCalledOnce();
});

test('an effect change or an inactive app does not restart the camera', async () => {
  app.store.dispatch(changeCaptureSettings({ lookId: 'pearl', intensity: 5, aspectRatio: '1:1' }));
  await returnToForeground('inactive');
  await advanceTime(60_000);
  expect(app.services.camera.startCount).toBe(1);
});

test('a start that settles after the screen was left does not mark the camera as running', async () => {
  app.store.dispatch(switchCamera());
  app.store.dispatch(cameraVisibilityChanged(false));
  await advanceTime(0);
  expect(app.store.getState().camera.status).toBe('stopped');
});

test('a failed start reports its cause until Retry succeeds', async () => {
  app.services.camera.startErrorCode = 'camera-busy';
  await returnToForeground();
  expect(getErrorCode()).toBe('camera-busy');

  app.services.camera.startErrorCode = null;
  app.store.dispatch(cameraRestartRequested({ isAutomatic: false }));
  await advanceTime(0);
  expect(getErrorCode()).toBeNull();
  expect(selectCanStartCapture(app.store.getState())).toBe(true);
});

test('an error restarts the camera once, and a second error waits for the foreground', async () => {
  app.services.camera.failCamera('camera-busy');
  await advanceTime(0);
  expect(selectCanStartCapture(app.store.getState())).toBe(true);
  app.services.camera.failCamera('camera-busy');
  expect(getErrorCode()).toBe('camera-busy');
  await returnToForeground('inactive');
  expect(selectCanStartCapture(app.store.getState())).toBe(true);
});

test('a camera permission that is revoked while the camera runs leads to the gate', async () => {
  app.services.permissions.setStatus('camera', 'denied');
  app.services.camera.startErrorCode = 'camera-denied';
  app.services.camera.failCamera('camera-failed');
  await advanceTime(0);
  expect(selectIsGatePassed(app.store.getState())).toBe(false);
});

test('a busy microphone leaves the camera usable, and is retried after the call', async () => {
  app.services.camera.isMicrophoneBusy = true;
  await returnToForeground();
  expect(selectCameraInfo(app.store.getState())?.isMicrophoneUnavailable).toBe(true);
  expect(selectCanStartCapture(app.store.getState())).toBe(true);

  app.services.camera.isMicrophoneBusy = false;
  await returnToForeground('inactive');
  expect(selectCameraInfo(app.store.getState())?.isMicrophoneUnavailable).toBe(false);
});

test('a black preview restarts after 2 s, fails 2 s later, and recovers with a frame', async () => {
  const { camera, render } = app.services;
  camera.deliversFrames = false;
  await returnToForeground();
  await advanceTime(1999);
  expect(camera.startCount).toBe(2);
  await advanceTime(1);
  expect([camera.startCount, getErrorCode()]).toEqual([3, null]);
  await advanceTime(2000);
  expect([camera.startCount, getErrorCode()]).toEqual([3, 'camera-failed']);

  render.preview.setStatus({ hasFrame: true });
  expect(getErrorCode()).toBeNull();
});

test.each([
  ['camera-failed', 1],
  ['graphics-unavailable', 0],
] as const)('a %s render error is shown after %i restarts', async (errorCode, restartCount) => {
  app.services.render.preview.setStatus({ error: new AppError(errorCode, 'Simulated failure') });
  await advanceTime(60_000);
  expect([app.services.camera.startCount - 1, getErrorCode()]).toEqual([restartCount, errorCode]);
});

test('zoom is clamped to the range of the camera, and reset by a switch', async () => {
  for (const scale of [0.5, 3, NaN, 3]) app.store.dispatch(scaleZoom(scale));
  expect(app.services.camera.zoomFactor).toBe(4);
  app.store.dispatch(switchCamera());
  await advanceTime(0);
  expect(app.services.camera.configuration?.facing).toBe('rear');
  expect(selectZoomFactor(app.store.getState())).toBe(1);
});

test('tilt reaches the preview filtered, without invalid samples and without a store update', async () => {
  const { motion, render } = app.services;
  await advanceTime(1000);
  const previousState = app.store.getState();
  motion.emitGravity({ x: 0, y: -1, z: 0 });
  await advanceTime(120);
  motion.emitGravity({ x: NaN, y: 0, z: 0 });
  motion.emitGravity({ x: 0, y: 0, z: 0 });
  motion.emitGravity({ x: 1, y: -1, z: 0 });
  expect((await render.preview.getSnapshot()).tilt.rollDegrees).toBeCloseTo(32.3, 1);
  expect(app.store.getState()).toBe(previousState);
});
