import type { Emitter } from '@/domain/emitter';
import { getErrorCode } from '@/domain/errors';
import { computeCropRect } from '@/domain/geometry';
import { hasSpaceToRecord } from '@/domain/recordingLimits';
import type { Tilt } from '@/domain/tilt';
import { toastShown } from '@/features/toast/toastSlice';
import { getTemporaryPath } from '@/storage/capturePaths';
import type { NewCapture } from '@/storage/initializeCapture';
import type { ListenerApi, RootState } from '@/store/types';
import { strings } from '@/ui/strings';

import { captureStored } from '../cameraActions';
import { selectCaptureSettings } from '../captureSettingsSlice';
import { takeStill, type CapturedSource } from './capturedSource';
import { recordClip } from './recordClip';
import { recordingEventOccurred, selectRecording } from './recordingSlice';
import {
  selectCanContinueCapture,
  selectPreviewEffect,
  selectVisibleAspectRatio,
} from '../session/cameraSelectors';
import { selectCameraInfo } from '../session/cameraSlice';

/** Returns whether a recording may start, and tells the user if it may not. */
export async function checkRecordingSpace({ dispatch, extra }: ListenerApi): Promise<boolean> {
  const hasSpace = hasSpaceToRecord(await extra.services.files.getAvailableBytes());
  if (!hasSpace) dispatch(toastShown(strings.camera.storageLow));
  return hasSpace;
}

/** Prefers the type that the state machine chose. If that fails, keeps the other type. */
async function captureInVideoMode(
  api: ListenerApi,
  id: string,
  tiltEmitter: Emitter<Tilt>,
): Promise<CapturedSource> {
  const pendingClip = recordClip(api, getTemporaryPath(id, 'video'), tiltEmitter);
  const clip = await pendingClip.catch((error) => {
    // A timeout restarts the camera, which therefore cannot take a still.
    if (getErrorCode(error) === 'timeout') throw error;
    return null;
  });
  const recording = selectRecording(api.getState());
  const canTakeStill = recording.status === 'saving' && selectCanContinueCapture(api.getState());
  if (!canTakeStill) return pendingClip;
  if (clip && recording.captureType === 'video') return clip;

  const pendingStill = takeStill(api.extra.services, getTemporaryPath(id, 'photo'));
  if (clip) return pendingStill.catch(() => clip);
  const still = await pendingStill;
  if (recording.captureType === 'video') {
    api.dispatch(toastShown(strings.camera.clipReplacedByPhoto));
  }
  return still;
}

/** Resolves to null if a recording is blocked, or is interrupted before the recorder is called. */
async function captureSource(
  api: ListenerApi,
  id: string,
  tiltEmitter: Emitter<Tilt>,
): Promise<CapturedSource | null> {
  const getRecording = () => selectRecording(api.getState());
  if (getRecording().status === 'starting' && !(await checkRecordingSpace(api))) return null;
  const recording = getRecording();
  if (recording.status !== 'saving') return captureInVideoMode(api, id, tiltEmitter);
  if (recording.captureType === 'video') return null;
  return takeStill(api.extra.services, getTemporaryPath(id, 'photo'));
}

function createCaptureFields(
  { snapshot, tiltSamples, ...source }: CapturedSource,
  shutterState: RootState,
): Omit<NewCapture, 'id' | 'createdAt'> {
  return {
    ...source,
    sourceType: source.type,
    settings: { ...selectCaptureSettings(shutterState), ...selectPreviewEffect(shutterState) },
    cropRect: computeCropRect(source.sourceSize, selectVisibleAspectRatio(shutterState)),
    isMirrored: selectCameraInfo(shutterState)?.isMirrored ?? false,
    tiltSamples: [{ ...snapshot.tilt, timeMs: 0 }, ...tiltSamples],
    animationStartMs: snapshot.timeMs,
    randomSeed: snapshot.randomSeed,
    trackingSnapshot: snapshot.trackingSnapshot,
  };
}

function describeFailure(error: unknown): string {
  const errorCode = getErrorCode(error);
  if (errorCode === 'unknown' || errorCode === 'media-undecodable') {
    return strings.camera.captureFailed;
  }
  return strings.camera.formatCaptureFailure(strings.errors[errorCode].title);
}

/** Takes and stores at most one capture, and always returns the state machine to `idle`. */
export async function runCapture(api: ListenerApi, tiltEmitter: Emitter<Tilt>): Promise<void> {
  const { services, captureRepository } = api.extra;
  const shutterState = api.getState();
  const id = services.ids.createId();
  const createdAt = new Date(services.clock.getEpochMs()).toISOString();
  try {
    const source = await captureSource(api, id, tiltEmitter);
    if (!source) return;
    await captureRepository.addCapture({
      id,
      createdAt,
      ...createCaptureFields(source, shutterState),
    });
    api.dispatch(captureStored({ id, type: source.type, durationMs: source.durationMs }));
  } catch (error) {
    console.warn(error);
    services.haptics.playHaptic('error');
    api.dispatch(toastShown(describeFailure(error)));
  } finally {
    api.dispatch(recordingEventOccurred({ type: 'settled' }));
    await services.files.deletePath(getTemporaryPath(id, 'video'));
    await services.files.deletePath(getTemporaryPath(id, 'photo'));
  }
}
