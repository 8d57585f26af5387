import { imageDimensionsFromData } from 'image-dimensions';
import type { CameraPhotoOutput, CameraVideoOutput } from 'react-native-vision-camera';

import type { Size } from '@/domain/geometry';
import type { Recording } from '@/services/CameraService';

import type { NativeFileService } from '../createNativeFileService';

/** The camera library takes and returns file-system paths, not URIs. */
const FILE_URI_PREFIX = 'file://';

export async function writePhoto(
  output: CameraPhotoOutput,
  files: NativeFileService,
  outputPath: string,
): Promise<Size> {
  // Distortion correction would move the picture relative to the preview.
  const settings = { flashMode: 'off', enableDistortionCorrection: false } as const;
  const { filePath } = await output.capturePhotoToFile(settings, {});
  await files.moveExternalFile(FILE_URI_PREFIX + encodeURI(filePath), outputPath);
  const storedSize = imageDimensionsFromData(await files.readFile(outputPath));
  if (!storedSize) throw new Error(`The photo at outputPath (${outputPath}) has no JPEG header`);
  // The header precedes EXIF rotation, which always gives a portrait picture.
  const { width, height } = storedSize;
  return { width: Math.min(width, height), height: Math.max(width, height) };
}

export async function startRecorder(
  output: CameraVideoOutput,
  files: NativeFileService,
  { outputPath, maxDurationMs }: { outputPath: string; maxDurationMs: number },
): Promise<Recording> {
  const outputUri = await files.getFileUri(outputPath);
  const recorder = await output.createRecorder({
    filePath: decodeURIComponent(outputUri.slice(FILE_URI_PREFIX.length)),
    maxDuration: maxDurationMs / 1000,
  });
  let canStop = true;
  let handleFinished = () => {};
  const finished = new Promise<void>((resolve) => {
    handleFinished = () => {
      canStop = false;
      resolve();
    };
  });
  // iOS reports an interruption as an error, although the file is playable.
  const started = recorder.startRecording(handleFinished, handleFinished);
  // On Android, `started` never settles if the camera closes before the first frame.
  await Promise.race([started, finished]);
  return {
    finished,
    stop() {
      // iOS recorders share their output, so a late call would stop the next recording.
      if (!canStop) return;
      canStop = false;
      // Android rejects if the recording has just ended by itself, and still reports that end.
      recorder.stopRecording().catch(() => {});
    },
  };
}
