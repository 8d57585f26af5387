import type { CameraFrameOutput } from 'react-native-vision-camera';

import { createNativeCameraService } from '@/platform/native/camera/createNativeCameraService';
import type { FrameSink } from '@/platform/native/camera/FrameSink';
import type { NativePlatform } from '@/platform/native/NativePlatform';
import type { CameraService } from '@/services/CameraService';
import type { FileService } from '@/services/FileService';

import { createFileFixture } from './createFakeFileSystem';
import { createFakeVisionCamera, type FakeVisionCamera } from './createFakeVisionCamera';

interface FakeFrameSink extends FrameSink {
  outputs: CameraFrameOutput[];
  stream: { isMirrored: boolean } | null;
}

export function createCameraFixture(platform: NativePlatform): {
  camera: CameraService;
  files: FileService;
  frameSink: FakeFrameSink;
  visionCamera: FakeVisionCamera;
} {
  const { fileSystem, files } = createFileFixture();
  const visionCamera = createFakeVisionCamera(platform, fileSystem);
  const frameSink: FakeFrameSink = {
    outputs: [],
    stream: null,
    attachOutput: (output) => void frameSink.outputs.push(output),
    startStream: (stream) => void (frameSink.stream = stream),
    stopStream: async () => void (frameSink.stream = null),
  };
  const camera = createNativeCameraService({
    visionCamera: visionCamera.library,
    platform,
    files,
    frameSink,
    isMicrophoneSilenced: () => platform.os === 'android' && visionCamera.microphone === 'busy',
  });
  return { camera, files, frameSink, visionCamera };
}
