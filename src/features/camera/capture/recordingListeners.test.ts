import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { resolveEntitlement } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import { computeCroppedSize } from '@/domain/geometry';
import { entitlementChanged } from '@/features/entitlement/entitlementSlice';
import { gatesChanged } from '@/features/gates/gatesSlice';
import { selectToast } from '@/features/toast/toastSlice';
import { strings } from '@/ui/strings';

import { RECORDER_START_TIMEOUT_MS } from './recordClip';
import { selectRecording } from './recordingSlice';
import { launchTestCamera } from '../../../../tests/support/launchTestCamera';
import { changeCaptureSettings, changeStudioLight, switchCamera } from '../cameraThunks';
import { cameraVisibilityChanged, selectPendingReviewId } from '../session/cameraSlice';

let app: Awaited<ReturnType<typeof launchTestCamera>>;

const advanceTime = vi.advanceTimersByTimeAsync;
const tapShutter = () => app.holdShutter(0);
const getToastMessage = () => selectToast(app.store.getState())?.message;

beforeEach(async () => {
  vi.useFakeTimers();
  vi.spyOn(console, 'warn').mockReturnValue();
  app = await launchTestCamera({ mode: 'video' });
});

afterEach(async () => {
  vi.useRealTimers();
  expect(selectRecording(app.store.getState()).status).toBe('idle');
  expect(app.services.camera.overlappingRecordingCount).toBe(0);
  expect(await app.services.files.listDirectory('temporary')).toEqual([]);
});

test.each([false, true])(
  'a photo has the field of view of the screen (studio light: %s)',
  async (on) => {
    app.store.dispatch(changeCaptureSettings({ mode: 'photo' }));
    app.store.dispatch(changeStudioLight({ on }));
    await advanceTime(0);
    await tapShutter();
    const [photo] = await app.getStoredCaptures();
    expect(computeCroppedSize(photo.sourceSize, photo.cropRect)).toEqual({
      width: 1863,
      height: 4032,
    });
    expect(photo.isMirrored).toBe(true);
    expect(selectPendingReviewId(app.store.getState())).toBe(photo.id);
  },
);

test('a clip derives its crop from its own size, and stores the snapshot and tilt samples', async () => {
  const tilt = { pitchDegrees: 5, rollDegrees: 0 };
  const snapshot = { timeMs: 1234, tilt, randomSeed: 7, trackingSnapshot: null };
  vi.spyOn(app.services.render.preview, 'getSnapshot').mockResolvedValue(snapshot);
  app.store.dispatch(changeCaptureSettings({ aspectRatio: '1:1' }));
  setTimeout(() => app.services.motion.emitGravity({ x: 1, y: -1, z: 0 }), 700);
  await app.holdShutter(2000);
  const [clip] = await app.getStoredCaptures();
  expect(computeCroppedSize(clip.sourceSize, clip.cropRect)).toEqual({ width: 1080, height: 1080 });
  expect(clip).toMatchObject({ animationStartMs: 1234, randomSeed: 7, hasAudio: true });
  expect(clip.tiltSamples).toEqual([
    { timeMs: 0, ...tilt },
    { timeMs: 700, pitchDegrees: 0, rollDegrees: 45 },
  ]);
});

test('the cap follows the tier', async () => {
  await app.holdShutter(12_000);
  const purchase = { productId: 'lifetime', expiresAt: null, willRenew: false } as const;
  app.store.dispatch(entitlementChanged(resolveEntitlement([purchase], Date.now())));
  await app.holdShutter(20_000);
  expect(await app.getStoredCaptures()).toMatchObject([
    { durationMs: 15_000 },
    { durationMs: 8000 },
  ]);
});

test.each([
  [0, 'photo', null],
  [50, 'photo', null],
  [499, 'photo', null],
  [500, 'video', 1000],
  [999, 'video', 1000],
  [1000, 'video', 1000],
])('a stop at %i ms stores one %s', async (recordedMs, type, durationMs) => {
  await tapShutter();
  await advanceTime(recordedMs);
  await tapShutter();
  await advanceTime(2000);
  expect(await app.getStoredCaptures()).toMatchObject([{ type, durationMs }]);
  expect(getToastMessage()).toBeUndefined();
});

test('a recorder that writes 0 bytes gives a still and a message', async () => {
  app.services.camera.writesEmptyClips = true;
  await app.holdShutter(2000);
  expect(await app.getStoredCaptures()).toMatchObject([{ type: 'photo' }]);
  expect(getToastMessage()).toBe(strings.camera.clipReplacedByPhoto);
});

test('two stops while the recorder starts give exactly one capture', async () => {
  app.services.camera.recorderStartDelayMs = 800;
  await app.holdShutter(400);
  await tapShutter();
  await advanceTime(20_000);
  expect(await app.getStoredCaptures()).toMatchObject([{ type: 'photo' }]);
});

test('a recorder that never starts times out, and the next recording works', async () => {
  vi.spyOn(app.services.camera, 'startRecording').mockReturnValueOnce(new Promise(() => {}));
  await tapShutter();
  await advanceTime(RECORDER_START_TIMEOUT_MS);
  expect(getToastMessage()).toContain(strings.errors.timeout.title);
  expect(app.services.camera.startCount).toBe(2);
  await app.holdShutter(1500);
  expect(await app.getStoredCaptures()).toMatchObject([{ durationMs: 1500 }]);
});

test('a recorder that starts after its timeout is stopped', async () => {
  app.services.camera.recorderStartDelayMs = RECORDER_START_TIMEOUT_MS + 500;
  await tapShutter();
  await advanceTime(RECORDER_START_TIMEOUT_MS + 500);
  expect(app.services.camera.isRecorderBusy).toBe(false);
  expect(await app.getStoredCaptures()).toEqual([]);
});

test('a press while the previous clip is finalised starts no recorder and keeps that clip', async () => {
  app.services.camera.recorderFinishDelayMs = 1000;
  await app.holdShutter(2000);
  await app.holdShutter(3000);
  expect(await app.getStoredCaptures()).toMatchObject([{ durationMs: 2000 }]);
});

test.each([
  ['the background', 3000, () => app.services.appState.setAppState('background')],
  ['the background', 200, () => app.services.appState.setAppState('background')],
  ['an inactive app', 3000, () => app.services.appState.setAppState('inactive')],
  ['the recorder', 3000, () => app.services.camera.interruptRecording()],
  ['a camera error', 3000, () => app.services.camera.failCamera('camera-busy')],
  ['another screen', 3000, () => app.store.dispatch(cameraVisibilityChanged(false))],
])(
  'an interruption by %s at %i ms keeps the clip',
  async (_cause, durationMs, interruptRecording) => {
    await tapShutter();
    await advanceTime(durationMs);
    interruptRecording();
    await advanceTime(0);
    expect(await app.getStoredCaptures()).toMatchObject([{ type: 'video', durationMs }]);
  },
);

test('a clip survives a recorder error and a renderer error', async () => {
  const { camera, render } = app.services;
  const { startRecording } = camera;
  camera.startRecording = async (options) => {
    const { finished, stop } = await startRecording(options);
    return { stop, finished: finished.then(() => Promise.reject(new Error('Interrupted'))) };
  };
  vi.spyOn(render.preview, 'getSnapshot').mockRejectedValue(new Error('Context lost'));
  await app.holdShutter(3000);
  expect(await app.getStoredCaptures()).toMatchObject([{ durationMs: 3000 }]);
});

test('hasAudio comes from the file when the microphone is granted but busy', async () => {
  app.services.camera.isMicrophoneBusy = true;
  await app.holdShutter(1500);
  expect(await app.getStoredCaptures()).toMatchObject([{ type: 'video', hasAudio: false }]);
});

test.each([0, 10] as const)(
  'under 200 MB a recording is blocked at once (timer: %i s)',
  async (timerSeconds) => {
    app.services.files.availableBytes = 199_999_999;
    app.store.dispatch(changeCaptureSettings({ timerSeconds }));
    await app.holdShutter(2000);
    expect(getToastMessage()).toBe(strings.camera.storageLow);

    app.store.dispatch(changeCaptureSettings({ mode: 'photo', timerSeconds: 0 }));
    await advanceTime(0);
    await tapShutter();
    expect(await app.getStoredCaptures()).toMatchObject([{ type: 'photo' }]);
  },
);

test('every clip has sound through three visits to Review', async () => {
  for (let visitCount = 0; visitCount < 3; visitCount++) {
    await app.holdShutter(1500);
    app.store.dispatch(cameraVisibilityChanged(false));
    // Playback must not share the audio session with a running camera.
    expect(app.services.camera.configuration).toBeNull();
    app.store.dispatch(cameraVisibilityChanged(true));
    await advanceTime(0);
  }
  expect(await app.getStoredCaptures()).toMatchObject(Array(3).fill({ hasAudio: true }));
});

test('a capture that cannot be stored names the cause and leaves no record', async () => {
  vi.spyOn(app.services.files, 'moveFile').mockRejectedValue(
    new AppError('storage-full', 'ENOSPC'),
  );
  await app.holdShutter(1500);
  expect(getToastMessage()).toContain(strings.errors['storage-full'].title);
  expect(await app.getStoredCaptures()).toEqual([]);
});

test('the timer starts the recording after its countdown', async () => {
  app.store.dispatch(changeCaptureSettings({ timerSeconds: 3 }));
  await tapShutter();
  await advanceTime(5000);
  await tapShutter();
  expect(await app.getStoredCaptures()).toMatchObject([{ durationMs: 2000 }]);
});

test.each([
  ['a second press', tapShutter],
  ['the background', () => app.services.appState.setAppState('background')],
])('%s cancels the countdown', async (_cause, cancelCountdown) => {
  app.store.dispatch(changeCaptureSettings({ timerSeconds: 3 }));
  await app.holdShutter(2999);
  await cancelCountdown();
  await advanceTime(20_000);
  expect(await app.getStoredCaptures()).toEqual([]);
  expect(getToastMessage()).toBeUndefined();
});

test('settings cannot change during a recording', async () => {
  await tapShutter();
  app.store.dispatch(switchCamera());
  app.store.dispatch(changeCaptureSettings({ lookId: 'chrome' }));
  await advanceTime(8000);
  expect(app.store.getState().captureSettings).toMatchObject({
    camera: 'front',
    lookId: 'rainbow-sheen',
  });
  expect(await app.getStoredCaptures()).toMatchObject([{ durationMs: 8000 }]);
});

test('the kill switch turns background-only off in the preview and in new captures', async () => {
  app.store.dispatch(changeCaptureSettings({ backgroundOnly: true }));
  const setParameters = vi.spyOn(app.services.render.preview, 'setParameters');
  app.store.dispatch(gatesChanged({ paywallVariant: 'a', isBackgroundOnlyEnabled: false }));
  await app.holdShutter(1500);
  expect(setParameters.mock.calls).toMatchObject([[{ effect: { backgroundOnly: false } }]]);
  expect(await app.getStoredCaptures()).toMatchObject([{ settings: { backgroundOnly: false } }]);
});
