import { afterEach, describe, expect, test, vi } from 'vitest';

import type { CameraConfiguration } from '@/services/CameraService';

import { createCameraFixture } from '../../../../tests/support/native/createCameraFixture';
import { ANDROID, IOS, PLATFORMS } from '../../../../tests/support/native/platforms';

const PHOTO_MODE: CameraConfiguration = { facing: 'front', mode: 'photo', isAudioEnabled: true };
const VIDEO_MODE: CameraConfiguration = { ...PHOTO_MODE, mode: 'video' };
const CLIP = { outputPath: 'temporary/clip.mp4', maxDurationMs: 8000 };

afterEach(() => void vi.useRealTimers());

describe.each(PLATFORMS)('on $os', (platform) => {
  test.each([PHOTO_MODE, VIDEO_MODE])(
    '$mode mode binds unmirrored SDR streams with one field of view',
    async (configuration) => {
      const { camera, frameSink, visionCamera } = createCameraFixture(platform);
      await camera.startCamera(configuration);

      const { outputs, constraints } = visionCamera.connection!;
      const [capture, frames] = outputs.map(({ output }) =>
        visionCamera.outputOptions.get(output)!,
      );
      expect(outputs).toHaveLength(platform.os === 'ios' && configuration.mode === 'video' ? 3 : 2);
      expect(outputs.every(({ mirrorMode }) => mirrorMode === 'off')).toBe(true);
      expect(capture.targetResolution.width / capture.targetResolution.height).toBe(
        frames.targetResolution.width / frames.targetResolution.height,
      );
      expect(frames.pixelFormat).toBe(platform.os === 'ios' ? 'yuv' : 'native');
      expect(constraints.slice(0, 3)).toMatchObject([
        { videoDynamicRange: { bitDepth: 'sdr-8-bit' } },
        { fps: 30 },
        { videoStabilizationMode: 'off' },
      ]);
      expect(frameSink.outputs.filter((output) => output === outputs[1].output).length).toBe(1);
      expect(frameSink.stream).toEqual({ isMirrored: true });
    },
  );

  test('capturePhoto returns the upright size of a still that is stored sideways', async () => {
    const { camera } = createCameraFixture(platform);
    await camera.startCamera(PHOTO_MODE);
    expect(await camera.capturePhoto('photo.jpg')).toEqual({ width: 3024, height: 4032 });
  });

  test('startCamera uses the rear camera, unmirrored, where there is no front camera', async () => {
    const { camera, visionCamera } = createCameraFixture(platform);
    visionCamera.positions = ['back'];
    const info = await camera.startCamera(PHOTO_MODE);
    expect(info).toMatchObject({ isMirrored: false, canSwitchFacing: false });
  });

  test.each([
    { code: 'camera-denied', state: { permissions: { camera: 'denied' } } },
    { code: 'camera-missing', state: { positions: [] } },
    { code: 'camera-busy', state: { isCameraBusy: true } },
  ])('startCamera rejects with $code and leaves no stream', async ({ code, state }) => {
    vi.useFakeTimers();
    const { camera, frameSink, visionCamera } = createCameraFixture(platform);
    Object.assign(visionCamera, state);
    await Promise.all([
      expect(camera.startCamera(VIDEO_MODE)).rejects.toMatchObject({ code }),
      vi.runAllTimersAsync(),
    ]);
    expect(frameSink.stream).toBeNull();
  });

  test('setZoom clamps to the range of the camera, and startCamera resets it', async () => {
    const { camera, visionCamera } = createCameraFixture(platform);
    const { maxZoom } = await camera.startCamera(PHOTO_MODE);
    camera.setZoom(0.5);
    camera.setZoom(1000);
    expect([maxZoom, visionCamera.zoom]).toEqual(platform.os === 'ios' ? [8, 8] : [4, 4]);
    await camera.startCamera(VIDEO_MODE);
    expect(visionCamera.zoom).toBe(1);
  });

  test('a still in video mode keeps the zoom, and the next clip has sound', async () => {
    const { camera, visionCamera } = createCameraFixture(platform);
    await camera.startCamera(VIDEO_MODE);
    camera.setZoom(2);
    await camera.capturePhoto('photo.jpg');
    const [{ output }] = visionCamera.connection!.outputs;
    expect(visionCamera.outputOptions.get(output)?.enableAudio).toBe(true);
    expect([visionCamera.lastPhotoZoom, visionCamera.zoom]).toEqual([2, 2]);
  });

  test('records silently without the microphone permission', async () => {
    const { camera, visionCamera } = createCameraFixture(platform);
    visionCamera.permissions.microphone = 'denied';
    expect((await camera.startCamera(VIDEO_MODE)).isMicrophoneUnavailable).toBe(true);
    await camera.startRecording(CLIP);
    expect(visionCamera.activeRecording?.settings.maxDuration).toBe(8);
  });

  test('an interruption keeps the clip and reports camera-busy', async () => {
    const { camera, files, visionCamera } = createCameraFixture(platform);
    const errorCodes: string[] = [];
    camera.subscribeToErrors(({ code }) => errorCodes.push(code));
    await camera.startCamera(VIDEO_MODE);
    const { finished } = await camera.startRecording(CLIP);
    visionCamera.interruptSession('video-device-in-use-by-another-client');
    await finished;
    expect(await files.hasFile(CLIP.outputPath)).toBe(true);
    expect(errorCodes).toEqual(['camera-busy']);
  });

  test('a recording that starts during finalisation waits for the previous clip', async () => {
    const { camera, files } = createCameraFixture(platform);
    await camera.startCamera(VIDEO_MODE);
    (await camera.startRecording(CLIP)).stop();
    await camera.startRecording({ ...CLIP, outputPath: 'next.mp4' });
    expect(await files.hasFile(CLIP.outputPath)).toBe(true);
  });

  test('stopping a recording that reached its cap does not stop the next one', async () => {
    const { camera, visionCamera } = createCameraFixture(platform);
    await camera.startCamera(VIDEO_MODE);
    const cappedRecording = await camera.startRecording(CLIP);
    visionCamera.activeRecording?.finish();
    await camera.startRecording({ ...CLIP, outputPath: 'next.mp4' });
    cappedRecording.stop();
    await new Promise(setImmediate);
    expect(visionCamera.activeRecording).not.toBeNull();
  });
});

test.each(['busy', 'missing'] as const)(
  'iOS previews without sound when the microphone is %s',
  async (microphone) => {
    const { camera, visionCamera } = createCameraFixture(IOS);
    visionCamera.microphone = microphone;
    expect((await camera.startCamera(VIDEO_MODE)).isMicrophoneUnavailable).toBe(true);
    expect(visionCamera.isRunning).toBe(true);
    visionCamera.microphone = 'available';
    expect((await camera.startCamera(VIDEO_MODE)).isMicrophoneUnavailable).toBe(false);
  },
);

test('Android reports a microphone that a call has silenced', async () => {
  const { camera, visionCamera } = createCameraFixture(ANDROID);
  visionCamera.microphone = 'busy';
  expect((await camera.startCamera(VIDEO_MODE)).isMicrophoneUnavailable).toBe(true);
  visionCamera.microphone = 'available';
  expect((await camera.startCamera(VIDEO_MODE)).isMicrophoneUnavailable).toBe(false);
});

test('iOS takes a still in video mode without reconfiguring the session', async () => {
  const { camera, visionCamera } = createCameraFixture(IOS);
  await camera.startCamera(VIDEO_MODE);
  const { connection } = visionCamera;
  await camera.capturePhoto('photo.jpg');
  expect(visionCamera.connection === connection).toBe(true);
});

test('iOS restarts without sound after a call took the microphone', async () => {
  const { camera, visionCamera } = createCameraFixture(IOS);
  await camera.startCamera(VIDEO_MODE);
  visionCamera.interruptSession('audio-device-in-use-by-another-client');
  expect((await camera.startCamera(VIDEO_MODE)).isMicrophoneUnavailable).toBe(true);
});

test('iOS reports no error for an interruption by the background', async () => {
  const { camera, visionCamera } = createCameraFixture(IOS);
  const listener = vi.fn();
  camera.subscribeToErrors(listener);
  await camera.startCamera(PHOTO_MODE);
  visionCamera.interruptSession('video-device-not-available-in-background');
  expect(listener).not.toHaveBeenCalled();
});

test('a recorder that does not respond times out, and the camera still stops', async () => {
  const { camera, visionCamera } = createCameraFixture(IOS);
  await camera.startCamera(VIDEO_MODE);
  vi.useFakeTimers();
  visionCamera.isRecorderResponsive = false;
  await Promise.all([
    expect(camera.startRecording(CLIP)).rejects.toMatchObject({ code: 'timeout' }),
    camera.stopCamera(),
    vi.runAllTimersAsync(),
  ]);
  expect(visionCamera.isRunning).toBe(false);
});

test('Android starts again after its activity was recreated', async () => {
  const { camera, visionCamera } = createCameraFixture(ANDROID);
  await camera.startCamera(PHOTO_MODE);
  await camera.stopCamera();
  visionCamera.activityId++;
  await camera.startCamera(PHOTO_MODE);
  expect(visionCamera.isRunning).toBe(true);
});

test('Android starts once the previous client has closed the camera', async () => {
  vi.useFakeTimers();
  const { camera, visionCamera } = createCameraFixture(ANDROID);
  visionCamera.isCameraBusy = true;
  const info = camera.startCamera(PHOTO_MODE);
  await vi.advanceTimersByTimeAsync(1000);
  visionCamera.resumeSession();
  expect(await info).toMatchObject({ isMirrored: true });
});

test('Android finishes a recording that ends before its first frame', async () => {
  const { camera, files, visionCamera } = createCameraFixture(ANDROID);
  await camera.startCamera(VIDEO_MODE);
  visionCamera.isRunning = false;
  const { finished } = await camera.startRecording(CLIP);
  await finished;
  expect(await files.hasFile(CLIP.outputPath)).toBe(false);
});
