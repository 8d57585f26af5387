import type { CameraFacing, CaptureType } from '@/domain/captureSettings';
import type { Unsubscribe } from '@/domain/emitter';
import type { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { ZoomSample } from '@/domain/zoom';

export interface CameraConfiguration {
  facing: CameraFacing;
  mode: CaptureType;
  isAudioEnabled: boolean;
}

export interface CameraInfo {
  /** Whether the preview is mirrored. Source files never are. */
  isMirrored: boolean;
  canSwitchFacing: boolean;
  /** True when audio was enabled and the microphone could not be opened. */
  isMicrophoneUnavailable: boolean;
  /** 1 when the camera cannot zoom. */
  maxZoom: number;
}

export interface Recording {
  /**
   * Resolves once the file is closed: after `stop`, at `maxDurationMs`, or on an interruption.
   * The file can be missing or empty, so the caller probes it.
   */
  finished: Promise<void>;
  /** The zoom so far, which the file lacks. Absent if the camera records the zoomed picture. */
  zoomSamples?: readonly ZoomSample[];
  /** Idempotent. */
  stop(): void;
}

/** Delivers frames directly to `RenderService.preview`. Output paths are `FileService` paths. */
export interface CameraService {
  /** Starts or reconfigures the camera, and resets the zoom. Rejects with a `camera-*` error. */
  startCamera(configuration: CameraConfiguration): Promise<CameraInfo>;
  /** Ends a recording in progress and keeps its file. Start and stop calls run in call order. */
  stopCamera(): Promise<void>;
  /** Applies to preview, photo and clip, also during a recording. 1 is no zoom. */
  setZoom(zoomFactor: number): void;
  /** Writes an unprocessed JPEG at still resolution, and returns its upright size. */
  capturePhoto(outputPath: string): Promise<Size>;
  /** Writes an unprocessed clip. Resolves when the recorder runs. */
  startRecording(options: { outputPath: string; maxDurationMs: number }): Promise<Recording>;
  /** Reports failures of a running camera. */
  subscribeToErrors(listener: (error: AppError) => void): Unsubscribe;
}
