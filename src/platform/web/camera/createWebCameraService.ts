import type { CameraFacing } from '@/domain/captureSettings';
import { createEmitter } from '@/domain/emitter';
import { AppError } from '@/domain/errors';
import { clampValue } from '@/domain/math';
import { createTaskQueue } from '@/domain/taskQueue';
import { awaitWithTimeout } from '@/domain/timeout';
import type { CameraConfiguration, CameraInfo, CameraService } from '@/services/CameraService';
import type { FileService } from '@/services/FileService';

import type { CameraDevices } from './cameraDevices';
import { openCameraTrack, openMicrophoneTrack, type CameraTrack } from './cameraTracks';
import { encodePhoto } from './encodePhoto';
import { playVideoTrack, type PlaybackApis, type TrackPlayer } from './playVideoTrack';
import { startClipRecorder, type ClipRecorder, type RecordedClip } from './startClipRecorder';
import type { PreviewSink } from '../render/createPreviewSink';

export interface WebCameraDependencies {
  browser: PlaybackApis & { MediaRecorder: typeof MediaRecorder };
  devices: CameraDevices;
  files: Pick<FileService, 'writeFile'>;
  finalizeClip: (pendingClip: Promise<RecordedClip>) => Promise<Uint8Array<ArrayBuffer>>;
  previewSink: PreviewSink;
}

interface CameraSession extends CameraTrack {
  facing: CameraFacing;
  player: TrackPlayer;
}

export const RECORDER_START_TIMEOUT_MS = 10_000;
/** Zoom is digital, so that every camera has it. */
const MAX_ZOOM_FACTOR = 4;

export function createWebCameraService(dependencies: WebCameraDependencies): CameraService {
  const { browser, devices, files, finalizeClip, previewSink } = dependencies;
  const enqueueTask = createTaskQueue();
  const errorEmitter = createEmitter<AppError>();
  let session: CameraSession | null = null;
  let microphoneTrack: MediaStreamTrack | null = null;
  let activeRecorder: ClipRecorder | null = null;
  let zoomFactor = 1;

  function getRunningSession(): CameraSession {
    if (!session) throw new AppError('camera-failed', 'The camera is not running');
    return session;
  }

  function closeMicrophone(): void {
    microphoneTrack?.stop();
    microphoneTrack = null;
  }

  async function closeSession(): Promise<void> {
    activeRecorder?.interrupt();
    closeMicrophone();
    session?.player.stop();
    session = null;
  }

  /** A track ends by itself when its camera is unplugged or taken, or its permission is revoked. */
  async function handleTrackEnd(track: MediaStreamTrack): Promise<void> {
    if (session?.track !== track) return;
    await closeSession();
    errorEmitter.emit(new AppError('camera-failed', `The video track "${track.label}" ended`));
  }

  async function openSession(facing: CameraFacing): Promise<CameraSession> {
    previewSink.reset();
    const cameraTrack = await openCameraTrack(devices, facing);
    const { track, isMirrored } = cameraTrack;
    track.addEventListener('ended', () => enqueueTask(() => handleTrackEnd(track)));
    const player = playVideoTrack(browser, track, (video) => {
      previewSink.submitFrame(video, { isMirrored, zoomFactor });
    });
    return { ...cameraTrack, facing, player };
  }

  async function configureSession(configuration: CameraConfiguration): Promise<CameraInfo> {
    if (session?.facing !== configuration.facing) await closeSession();
    zoomFactor = 1;
    session ??= await openSession(configuration.facing);

    const needsMicrophone = configuration.isAudioEnabled && configuration.mode === 'video';
    if (needsMicrophone) microphoneTrack ??= await openMicrophoneTrack(devices);
    else closeMicrophone();

    return {
      isMirrored: session.isMirrored,
      canSwitchFacing: session.canSwitchFacing,
      isMicrophoneUnavailable: needsMicrophone && !microphoneTrack,
      maxZoom: MAX_ZOOM_FACTOR,
    };
  }

  async function startRecorder(maxDurationMs: number): Promise<ClipRecorder> {
    if (activeRecorder) throw new AppError('camera-failed', 'A recording is already in progress');
    const { track } = getRunningSession();
    // An unplugged headset ends its track. The next request opens the new default microphone.
    if (microphoneTrack?.readyState === 'ended') {
      microphoneTrack = await openMicrophoneTrack(devices);
    }
    const stream = new browser.MediaStream(microphoneTrack ? [track, microphoneTrack] : [track]);
    activeRecorder = startClipRecorder(browser.MediaRecorder, stream, {
      maxDurationMs,
      zoomFactor,
    });
    void activeRecorder.stopped.then(() => (activeRecorder = null));
    return activeRecorder;
  }

  return {
    startCamera: (configuration) => enqueueTask(() => configureSession(configuration)),
    stopCamera: () => enqueueTask(closeSession),
    subscribeToErrors: errorEmitter.subscribe,

    setZoom(requestedZoomFactor) {
      zoomFactor = clampValue(requestedZoomFactor, 1, MAX_ZOOM_FACTOR);
      activeRecorder?.setZoom(zoomFactor);
    },

    async capturePhoto(outputPath) {
      const { bytes, size } = await enqueueTask(async () => {
        const { track, player } = getRunningSession();
        const shutterZoomFactor = zoomFactor;
        const still = await devices.takeStill(track);
        return encodePhoto(player.video, still, shutterZoomFactor).finally(() => still?.close());
      });
      await files.writeFile(outputPath, bytes);
      return size;
    },

    async startRecording({ outputPath, maxDurationMs }) {
      const recorder = await enqueueTask(() => startRecorder(maxDurationMs));
      try {
        await awaitWithTimeout(recorder.started, RECORDER_START_TIMEOUT_MS, 'MediaRecorder.start');
      } catch (error) {
        recorder.interrupt();
        throw error;
      }
      const finished = finalizeClip(recorder.stopped).then((bytes) =>
        files.writeFile(outputPath, bytes),
      );
      return { finished, stop: recorder.stop, zoomSamples: recorder.zoomSamples };
    },
  };
}
