import { createEmitter } from '@/domain/emitter';
import { AppError, type ErrorCode } from '@/domain/errors';
import { waitForDelay } from '@/domain/timeout';
import type { CameraConfiguration, CameraService, Recording } from '@/services/CameraService';

import type { FakeFileService } from './createFakeFileService';
import type { FakeMediaService } from './createFakeMediaService';
import type { FakeRenderService } from './createFakeRenderService';

export interface FakeCameraService extends CameraService {
  /** Null while the camera is off. */
  configuration: CameraConfiguration | null;
  startCount: number;
  zoomFactor: number;
  /** True from `startRecording` until its file is closed. */
  isRecorderBusy: boolean;
  /** Calls of `startRecording` that were rejected because the recorder was busy. */
  overlappingRecordingCount: number;

  /** If set, `startCamera` rejects with it. */
  startErrorCode: ErrorCode | null;
  deliversFrames: boolean;
  isMicrophoneBusy: boolean;
  writesEmptyClips: boolean;
  recorderStartDelayMs: number;
  recorderFinishDelayMs: number;
  /** Ends the recording as a phone call does. */
  interruptRecording(): void;
  /** Stops the camera and reports `errorCode`. */
  failCamera(errorCode: ErrorCode): void;
}

interface FakeCameraDependencies {
  files: FakeFileService;
  /** Its `videoInfo` is set to the properties of each finished clip. */
  media: FakeMediaService;
  render: FakeRenderService;
}

/** An in-memory camera. Clips are as long as the `performance.now()` time that they ran for. */
export function createFakeCameraService(dependencies: FakeCameraDependencies): FakeCameraService {
  const { files, media, render } = dependencies;
  const errorEmitter = createEmitter<AppError>();
  let activeRecording: Recording | null = null;

  function getRunningConfiguration(): CameraConfiguration {
    if (!service.configuration) throw new AppError('camera-failed', 'The camera is not running');
    return service.configuration;
  }

  function runRecorder(outputPath: string, maxDurationMs: number): Recording {
    const hasAudio = getRunningConfiguration().isAudioEnabled && !service.isMicrophoneBusy;
    const startTimeMs = performance.now();
    const { promise: stopped, resolve } = Promise.withResolvers<number>();
    const stop = () => resolve(Math.min(maxDurationMs, performance.now() - startTimeMs));
    const capTimer = setTimeout(stop, maxDurationMs);
    const finished = stopped.then(async (durationMs) => {
      clearTimeout(capTimer);
      if (service.recorderFinishDelayMs > 0) await waitForDelay(service.recorderFinishDelayMs);
      service.isRecorderBusy = false;
      media.videoInfo = { ...media.videoInfo, durationMs, hasAudio };
      const byteCount = service.writesEmptyClips ? 0 : Math.round(durationMs);
      await files.writeFile(outputPath, new Uint8Array(byteCount));
    });
    return { finished, stop };
  }

  const service: FakeCameraService = {
    configuration: null,
    startCount: 0,
    zoomFactor: 1,
    isRecorderBusy: false,
    overlappingRecordingCount: 0,
    startErrorCode: null,
    deliversFrames: true,
    isMicrophoneBusy: false,
    writesEmptyClips: false,
    recorderStartDelayMs: 0,
    recorderFinishDelayMs: 0,
    subscribeToErrors: errorEmitter.subscribe,
    setZoom: (zoomFactor) => void (service.zoomFactor = zoomFactor),
    interruptRecording: () => activeRecording?.stop(),
    failCamera(errorCode) {
      void service.stopCamera();
      errorEmitter.emit(new AppError(errorCode, 'Simulated failure of a running camera'));
    },
    async startCamera(configuration) {
      service.startCount++;
      if (service.startErrorCode) throw new AppError(service.startErrorCode, 'Simulated failure');
      service.configuration = configuration;
      service.zoomFactor = 1;
      render.preview.setStatus({ hasFrame: service.deliversFrames });
      return {
        isMirrored: configuration.facing === 'front',
        canSwitchFacing: true,
        isMicrophoneUnavailable: configuration.isAudioEnabled && service.isMicrophoneBusy,
        maxZoom: 4,
      };
    },
    async stopCamera() {
      activeRecording?.stop();
      service.configuration = null;
    },
    async capturePhoto(outputPath) {
      getRunningConfiguration();
      await files.writeFile(outputPath, new Uint8Array(1));
      return media.photoSize;
    },
    async startRecording({ outputPath, maxDurationMs }) {
      if (service.isRecorderBusy) {
        service.overlappingRecordingCount++;
        throw new AppError('camera-failed', 'A recording is already in progress');
      }
      service.isRecorderBusy = true;
      if (service.recorderStartDelayMs > 0) await waitForDelay(service.recorderStartDelayMs);
      service.isRecorderBusy = service.configuration !== null;
      activeRecording = runRecorder(outputPath, maxDurationMs);
      return activeRecording;
    },
  };
  return service;
}
