import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createWebCameraService, RECORDER_START_TIMEOUT_MS } from './createWebCameraService';
import type { RecordedClip } from './startClipRecorder';
import { createFakeFileService } from '../../../../dev/fakes/createFakeFileService';
import {
  createFakeCaptureApis,
  RECORDED_BYTES,
} from '../../../../tests/support/web/createFakeCaptureApis';

const VIDEO_CONFIGURATION = { facing: 'front', mode: 'video', isAudioEnabled: true } as const;
const RECORDING_OPTIONS = { outputPath: 'clip.mp4', maxDurationMs: 8000 };

function createTestCamera(cameras?: MediaTrackSettings[]) {
  const apis = createFakeCaptureApis(cameras);
  const dependencies = {
    ...apis,
    files: createFakeFileService(),
    previewSink: { submitFrame: vi.fn(), reset: vi.fn() },
    finalizeClip: vi.fn(async (clip: Promise<RecordedClip>) => (await clip).blob.bytes()),
  };
  return { ...dependencies, camera: createWebCameraService(dependencies) };
}

async function startTestRecording() {
  const context = createTestCamera();
  await context.camera.startCamera(VIDEO_CONFIGURATION);
  return { ...context, recording: await context.camera.startRecording(RECORDING_OPTIONS) };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test.each([
  ['NotAllowedError', 'camera-denied'],
  ['NotFoundError', 'camera-missing'],
  ['NotReadableError', 'camera-busy'],
  ['InvalidStateError', 'camera-failed'],
])('startCamera reports %s as %s, and a retry can succeed', async (errorName, code) => {
  const { camera, faults } = createTestCamera();
  faults.videoErrorName = errorName;
  await expect(camera.startCamera(VIDEO_CONFIGURATION)).rejects.toMatchObject({ code });
  faults.videoErrorName = '';
  expect(await camera.startCamera(VIDEO_CONFIGURATION)).toMatchObject({ canSwitchFacing: false });
});

test('a busy microphone leaves the preview running and the clip silent', async () => {
  const { camera, faults, deliverFrame, previewSink, recorders } = createTestCamera();
  faults.audioErrorName = 'NotReadableError';
  const info = await camera.startCamera(VIDEO_CONFIGURATION);
  deliverFrame();
  await camera.startRecording(RECORDING_OPTIONS);

  expect(info.isMicrophoneUnavailable).toBe(true);
  expect(previewSink.submitFrame).toHaveBeenCalledOnce();
  expect(recorders[0].stream.getAudioTracks()).toEqual([]);
});

test.each([
  [
    'facingMode',
    [
      { deviceId: 'a', facingMode: 'user' },
      { deviceId: 'b', facingMode: 'environment' },
    ],
  ],
  ['deviceId', [{ deviceId: 'a' }, { deviceId: 'b' }]],
])('startCamera selects the rear camera by %s and mirrors only the front', async (_, cameras) => {
  const { camera, getLiveTracks } = createTestCamera(cameras);
  const startFacing = async (facing: 'front' | 'rear') => {
    const info = await camera.startCamera({ facing, mode: 'photo', isAudioEnabled: true });
    return [info.isMirrored, ...getLiveTracks().map((track) => track.getSettings().deviceId)];
  };
  expect(await startFacing('front')).toEqual([true, 'a']);
  expect(await startFacing('rear')).toEqual([false, 'b']);
});

test('photo mode releases the microphone and keeps the video track', async () => {
  const { camera, getLiveTracks } = createTestCamera();
  await camera.startCamera(VIDEO_CONFIGURATION);
  const [videoTrack, audioTrack] = getLiveTracks();
  await camera.startCamera({ ...VIDEO_CONFIGURATION, mode: 'photo' });
  expect([videoTrack.readyState, audioTrack.readyState]).toEqual(['live', 'ended']);
});

test('stopCamera during a pending start releases every track and stops the frames', async () => {
  const { camera, getLiveTracks, deliverFrame, previewSink } = createTestCamera();
  await Promise.all([camera.startCamera(VIDEO_CONFIGURATION), camera.stopCamera()]);
  deliverFrame();
  expect(getLiveTracks()).toEqual([]);
  expect(previewSink.submitFrame).not.toHaveBeenCalled();
});

test('the recorder overruns the cap, and the clip is cut to the cap', async () => {
  const { recording, recorders, finalizeClip } = await startTestRecording();
  await vi.advanceTimersByTimeAsync(8299);
  expect(recorders[0].state).toBe('recording');
  await vi.advanceTimersByTimeAsync(1);
  await recording.finished;
  expect(await finalizeClip.mock.calls[0][0]).toMatchObject({ durationMs: 8000 });
});

test('the first stop call sets the duration, and zoom changes keep their recorded time', async () => {
  const { camera, recording, finalizeClip } = await startTestRecording();
  await vi.advanceTimersByTimeAsync(400);
  camera.setZoom(100);
  await vi.advanceTimersByTimeAsync(600);
  recording.stop();
  await vi.advanceTimersByTimeAsync(200);
  recording.stop();
  await vi.advanceTimersByTimeAsync(100);
  await recording.finished;

  const zoomSamples = [
    { timeMs: 0, zoomFactor: 1 },
    { timeMs: 400, zoomFactor: 4 },
  ];
  expect(await finalizeClip.mock.calls[0][0]).toMatchObject({ durationMs: 1000 });
  expect(recording.zoomSamples).toEqual(zoomSamples);
});

test('stopCamera keeps the recording', async () => {
  const { camera, recording, files } = await startTestRecording();
  await camera.stopCamera();
  await recording.finished;
  expect(files.contents.get('clip.mp4')).toEqual(RECORDED_BYTES);
});

test('a disconnected camera keeps the recording, releases the microphone and reports an error', async () => {
  const { camera, recording, files, getLiveTracks } = await startTestRecording();
  const onError = vi.fn();
  camera.subscribeToErrors(onError);
  getLiveTracks()[0].disconnect();
  await recording.finished;

  expect(files.contents.get('clip.mp4')).toEqual(RECORDED_BYTES);
  expect(getLiveTracks()).toEqual([]);
  expect(onError.mock.calls).toMatchObject([[{ code: 'camera-failed' }]]);
});

test('startRecording rejects while the previous recorder is stopping', async () => {
  const { camera, recording, recorders } = await startTestRecording();
  recording.stop();
  await expect(camera.startRecording(RECORDING_OPTIONS)).rejects.toThrow('already in progress');
  expect(recorders).toHaveLength(1);
});

test('an unresponsive recorder times out without a file, and the next one starts', async () => {
  const { camera, faults, files, recorders } = createTestCamera();
  await camera.startCamera(VIDEO_CONFIGURATION);
  faults.isRecorderUnresponsive = true;
  const result = camera.startRecording(RECORDING_OPTIONS).catch((error: unknown) => error);
  await vi.advanceTimersByTimeAsync(RECORDER_START_TIMEOUT_MS);
  expect(await result).toMatchObject({ code: 'timeout' });
  expect(files.contents.size).toBe(0);

  faults.isRecorderUnresponsive = false;
  await camera.startRecording(RECORDING_OPTIONS);
  expect(recorders.map(({ state }) => state)).toEqual(['inactive', 'recording']);
});
