import { imageDimensionsFromData } from 'image-dimensions';
import type { CameraPhotoOutput, CameraVideoOutput } from 'react-native-vision-camera';

import type { Size } from '@/domain/geometry';
import { awaitWithTimeout } from '@/domain/timeout';
import type { CameraService, Recording } from '@/services/CameraService';

import type { NativeFileService } from '../createNativeFileService';

export type RecordingOptions = Parameters<CameraService['startRecording']>[0];

const CAPTURE_TIMEOUT_MS = 10_000;
/** The camera library takes and returns file-system paths, not URIs. */
const FILE_URI_PREFIX = 'file://';

export async function writePhoto(
  output: CameraPhotoOutput,
  files: NativeFileService,
  outputPath: string,
): Promise<Size> {
  // Distortion correction would move the picture relative to the preview.
  const settings = { flashMode: 'off', enableDistortionCorrection: false } as const;
  const { filePath } = await awaitWithTimeout(
    output.capturePhotoToFile(settings, {}),
    CAPTURE_TIMEOUT_MS,
    'capturePhotoToFile',
  );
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
  { outputPath, maxDurationMs }: RecordingOptions,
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

  function stopRecorder() {
    // iOS recorders share their output, so a late call would stop the next recording.
    if (!canStop) return;
    canStop = false;
    // Android rejects if the recording has just ended by itself, and still reports that end.
    recorder.stopRecording().catch(() => undefined);
  }

  // iOS reports an interruption as an error, although the file is playable.
  const started = recorder.startRecording(handleFinished, handleFinished);
  try {
    // On Android, `started` never settles if the camera closes before the first frame.
    await awaitWithTimeout(Promise.race([started, finished]), CAPTURE_TIMEOUT_MS, 'startRecording');
    return { finished, stop: stopRecorder };
  } catch (error) {
    started.then(stopRecorder, () => undefined);
    throw error;
  }
}
