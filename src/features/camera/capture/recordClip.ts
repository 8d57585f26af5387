import type { Emitter } from '@/domain/emitter';
import { AppError, getErrorCode } from '@/domain/errors';
import { RECORDING_CAP_MS_BY_TIER } from '@/domain/recordingLimits';
import type { Tilt, TiltSample } from '@/domain/tilt';
import { awaitWithTimeout } from '@/domain/timeout';
import { selectTier } from '@/features/entitlement/entitlementSlice';
import type { Recording } from '@/services/CameraService';
import type { Services } from '@/services/Services';
import type { ListenerApi } from '@/store/types';

import { MEDIA_TIMEOUT_MS, readPreviewSnapshot, type CapturedSource } from './capturedSource';
import { recordingEventOccurred, selectRecording } from './recordingSlice';
import { cameraRestartRequested } from '../session/cameraSlice';

export const RECORDER_START_TIMEOUT_MS = 10_000;

/** Restarts the camera on a timeout. That ends the unresponsive recorder before another starts. */
async function awaitRecorder<T>(api: ListenerApi, step: Promise<T>, timeoutMs: number): Promise<T> {
  try {
    return await awaitWithTimeout(step, timeoutMs, 'The recorder');
  } catch (error) {
    if (getErrorCode(error) === 'timeout') {
      api.dispatch(cameraRestartRequested({ isAutomatic: false }));
    }
    throw error;
  }
}

async function startRecorder(api: ListenerApi, outputPath: string): Promise<Recording> {
  const { camera, files } = api.extra.services;
  const capMs = RECORDING_CAP_MS_BY_TIER[selectTier(api.getState())];
  const pendingRecording = camera.startRecording({ outputPath, maxDurationMs: capMs });
  try {
    const recording = await awaitRecorder(api, pendingRecording, RECORDER_START_TIMEOUT_MS);
    api.dispatch(
      recordingEventOccurred({ type: 'recorder-started', timeMs: performance.now(), capMs }),
    );
    return recording;
  } catch (error) {
    const discardLateRecording = (recording: Recording) => {
      recording.stop();
      return recording.finished.finally(() => files.deletePath(outputPath));
    };
    pendingRecording.then(discardLateRecording).catch(() => undefined);
    throw error;
  }
}

async function probeClip({ files, media }: Services, path: string) {
  const probe = media.probeVideo(await files.getFileUri(path));
  const { width, height, hasAudio, ...info } = await awaitWithTimeout(
    probe,
    MEDIA_TIMEOUT_MS,
    'probeVideo',
  );
  const durationMs = Math.round(info.durationMs);
  if (durationMs > 0) return { sourceSize: { width, height }, durationMs, hasAudio };
  throw new AppError('media-undecodable', `durationMs (${durationMs}) of ${path} must be positive`);
}

/** Records until the state machine or the recorder ends the clip. Rejects unless it is playable. */
export async function recordClip(
  api: ListenerApi,
  outputPath: string,
  tiltEmitter: Emitter<Tilt>,
): Promise<CapturedSource> {
  const { services } = api.extra;
  const stopRequested = api.take((_action, state) => selectRecording(state).status === 'saving');
  const recording = await startRecorder(api, outputPath);
  const startTimeMs = performance.now();
  const pendingSnapshot = readPreviewSnapshot(services.render.preview);
  const tiltSamples: TiltSample[] = [];
  const stopSampling = tiltEmitter.subscribe((tilt) => {
    tiltSamples.push({ ...tilt, timeMs: Math.round(performance.now() - startTimeMs) });
  });

  await Promise.race([stopRequested, Promise.allSettled([recording.finished])]);
  // Has no effect after a requested stop.
  api.dispatch(recordingEventOccurred({ type: 'interrupted' }));
  stopSampling();
  recording.stop();

  // A recorder that reports an error can still have written a playable file.
  const [outcome] = await Promise.allSettled([
    awaitRecorder(api, recording.finished, MEDIA_TIMEOUT_MS),
  ]);
  const clipInfo = await probeClip(services, outputPath).catch((error) => {
    throw outcome.status === 'rejected' ? outcome.reason : error;
  });
  const zoomSamples = recording.zoomSamples?.slice();
  return { type: 'video', ...clipInfo, snapshot: await pendingSnapshot, tiltSamples, zoomSamples };
}
