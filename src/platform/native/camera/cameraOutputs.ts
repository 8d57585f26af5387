import type {
  CameraDevice,
  CameraFrameOutput,
  CameraOutput,
  CameraPhotoOutput,
  CameraSessionConnection,
  CameraVideoOutput,
  Constraint,
} from 'react-native-vision-camera';

import type { CaptureType } from '@/domain/captureSettings';
import type { Size } from '@/domain/geometry';

import type { NativePlatform } from '../NativePlatform';
import type { VisionCameraLibrary } from './VisionCameraLibrary';

export interface CameraOutputs {
  frames: Record<CaptureType, CameraFrameOutput>;
  photo: CameraPhotoOutput;
  videoWithAudio: CameraVideoOutput;
  silentVideo: CameraVideoOutput;
}

const STILL_RESOLUTION: Size = { width: 3024, height: 4032 };
const STREAM_RESOLUTION_4_3: Size = { width: 1440, height: 1920 };
const STREAM_RESOLUTION_16_9: Size = { width: 1080, height: 1920 };
const SOURCE_JPEG_QUALITY = 0.95;

/** In order of priority. */
const STREAM_CONSTRAINTS: Constraint[] = [
  { videoDynamicRange: { bitDepth: 'sdr-8-bit', colorSpace: 'srgb', colorRange: 'full' } },
  { fps: 30 },
  // Stabilisation would crop the clip more than the preview.
  { videoStabilizationMode: 'off' },
];

/** Every output keeps the default orientation, `up`, because the app is locked to portrait. */
export function createCameraOutputs(
  visionCamera: VisionCameraLibrary,
  platform: NativePlatform,
): CameraOutputs {
  const createFrameOutput = (targetResolution: Size) =>
    visionCamera.createFrameOutput({
      targetResolution,
      // Skia imports both without a copy. iOS's native format can be compressed, which it rejects.
      pixelFormat: platform.os === 'ios' ? 'yuv' : 'native',
      // iOS rotates in hardware. Its metadata names the device's pose, which leaves the direction of
      // rotation open for an unmirrored front camera.
      enablePhysicalBufferRotation: platform.os === 'ios',
      dropFramesWhileBusy: true,
      allowDeferredStart: false,
      enableCameraMatrixDelivery: false,
      enablePreviewSizedOutputBuffers: false,
    });
  // Android's recorder offers HD in 16:9 only, so the preview takes that field of view as well.
  const videoResolution = platform.os === 'ios' ? STREAM_RESOLUTION_4_3 : STREAM_RESOLUTION_16_9;
  const createVideoOutput = (enableAudio: boolean) =>
    visionCamera.createVideoOutput({
      targetResolution: videoResolution,
      fileType: 'mp4',
      enableAudio,
    });
  const photoModeFrames = createFrameOutput(STREAM_RESOLUTION_4_3);

  return {
    frames: {
      photo: photoModeFrames,
      video: platform.os === 'ios' ? photoModeFrames : createFrameOutput(videoResolution),
    },
    photo: visionCamera.createPhotoOutput({
      targetResolution: STILL_RESOLUTION,
      containerFormat: 'jpeg',
      quality: SOURCE_JPEG_QUALITY,
      qualityPrioritization: 'balanced',
    }),
    videoWithAudio: createVideoOutput(true),
    silentVideo: createVideoOutput(false),
  };
}

/** Not every Android camera supports three streams, and CameraX would lower their resolution. */
export function canCapturePhotoInVideoMode(platform: NativePlatform): boolean {
  return platform.os === 'ios';
}

/** The resolution of an earlier output has priority. */
export function createConnection(
  device: CameraDevice,
  outputs: CameraOutput[],
): CameraSessionConnection {
  return {
    input: device,
    outputs: outputs.map((output) => ({ output, mirrorMode: 'off' })),
    constraints: [...STREAM_CONSTRAINTS, ...outputs.map((output) => ({ resolutionBias: output }))],
  };
}
