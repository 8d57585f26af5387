import type { Capture } from '@/domain/capture';
import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { computeCroppedSize, type Framing, type Size } from '@/domain/geometry';
import { MAX_PHOTO_DIMENSION_PX } from '@/domain/photoLimits';
import { UPRIGHT_TILT } from '@/domain/tilt';
import { DEFAULT_SESSION_OPTIONS, type RenderRequest } from '@/services/RenderService';
import { writeCompleteFile } from '@/storage/deleteOnFailure';

import { withRenderSession } from './captureSource';
import type { ExportServices } from './exportServices';

const UNPROCESSED_REQUEST: Omit<RenderRequest, 'frame' | 'framing'> = {
  effect: { ...DEFAULT_EFFECT_SETTINGS, intensity: 0, glowId: null, backgroundOnly: false },
  timeMs: 0,
  tilt: UPRIGHT_TILT,
  hasWatermark: false,
};

/** Writes the photo at `uri` as a JPEG without effect or metadata, and returns its size. */
export async function transcodePhoto(
  services: ExportServices,
  uri: string,
  { cropRect, isMirrored }: Framing,
  outputPath: string,
): Promise<Size> {
  const frame = await services.media.decodePhoto(uri, MAX_PHOTO_DIMENSION_PX);
  const outputSize = computeCroppedSize(frame, cropRect);
  const request = { ...UNPROCESSED_REQUEST, frame, framing: { cropRect, isMirrored } };
  const bytes = await withRenderSession(services, DEFAULT_SESSION_OPTIONS, (session) =>
    session.encodeImage(request, outputSize, 'jpeg'),
  ).finally(() => frame.release());
  await writeCompleteFile(services.files, outputPath, bytes);
  return outputSize;
}

/** Writes the photo as it was framed. The source file is not copied, because it can hold a location. */
export async function writeOriginalPhoto(
  services: ExportServices,
  capture: Capture,
  outputPath: string,
): Promise<void> {
  const uri = await services.files.getFileUri(capture.sourceUri);
  await transcodePhoto(services, uri, capture, outputPath);
}
