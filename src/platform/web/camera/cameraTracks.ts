import type { CameraFacing } from '@/domain/captureSettings';
import { AppError, getErrorMessage, type ErrorCode } from '@/domain/errors';

import { getErrorName } from '../getErrorName';
import type { CameraDevices } from './cameraDevices';

export interface CameraTrack {
  track: MediaStreamTrack;
  isMirrored: boolean;
  canSwitchFacing: boolean;
}

/** Plain values are preferences: the browser chooses the nearest format that the camera has. */
const VIDEO_FORMAT = { width: 1920, height: 1080, frameRate: 30 };

/** These filters are tuned for calls, and remove music and ambient sound. */
const AUDIO_FORMAT = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

const FACING_MODES: Record<CameraFacing, string> = { front: 'user', rear: 'environment' };

const ERROR_CODES_BY_NAME: Partial<Record<string, ErrorCode>> = {
  NotAllowedError: 'camera-denied',
  SecurityError: 'camera-denied',
  NotFoundError: 'camera-missing',
  OverconstrainedError: 'camera-missing',
  NotReadableError: 'camera-busy',
  AbortError: 'camera-busy',
};

async function requestVideoTrack(
  devices: CameraDevices,
  selector: MediaTrackConstraints,
): Promise<MediaStreamTrack> {
  try {
    const stream = await devices.getUserMedia({ video: { ...VIDEO_FORMAT, ...selector } });
    return stream.getVideoTracks()[0];
  } catch (cause) {
    const errorName = getErrorName(cause);
    throw new AppError(
      ERROR_CODES_BY_NAME[errorName] ?? 'camera-failed',
      `getUserMedia(${JSON.stringify(selector)}) failed: ${errorName}: ${getErrorMessage(cause)}`,
      { cause },
    );
  }
}

export async function openCameraTrack(
  devices: CameraDevices,
  facing: CameraFacing,
): Promise<CameraTrack> {
  let track = await requestVideoTrack(devices, { facingMode: FACING_MODES[facing] });
  const { deviceId, facingMode } = track.getSettings();
  const cameraIds = await devices.listCameraIds();
  const canSwitchFacing = cameraIds.length > 1;

  // Webcams report no facing mode: the default one is the front camera, the next one the rear.
  if (facing === 'rear' && facingMode !== FACING_MODES.rear && canSwitchFacing) {
    track.stop();
    const otherCameraId = cameraIds.find((cameraId) => cameraId !== deviceId);
    track = await requestVideoTrack(devices, { deviceId: { exact: otherCameraId } });
  }
  const openedFacingMode = track.getSettings().facingMode || FACING_MODES[facing];
  return { track, isMirrored: openedFacingMode === FACING_MODES.front, canSwitchFacing };
}

/** Resolves to null if the microphone is denied, missing or busy. Clips are then silent. */
export function openMicrophoneTrack(devices: CameraDevices): Promise<MediaStreamTrack | null> {
  return devices.getUserMedia({ audio: AUDIO_FORMAT }).then(
    (stream) => stream.getAudioTracks()[0],
    () => null,
  );
}
