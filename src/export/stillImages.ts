import type { Capture } from '@/domain/capture';
import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import type { ExportPolicy } from '@/domain/exportLock';
import { computeCroppedSize, limitSize, type Framing, type Size } from '@/domain/geometry';
import { MAX_PHOTO_DIMENSION_PX } from '@/domain/photoLimits';
import { UPRIGHT_TILT } from '@/domain/tilt';
import type { VideoReader } from '@/services/MediaService';
import type { RenderRequest, RenderSessionOptions } from '@/services/RenderService';
import { deleteOnFailure } from '@/storage/deleteOnFailure';

import { withReaderAndSession, withRenderSession } from './captureSource';
import { createPlannedRequest, type ImagePlan } from './createExportPlan';
import type { ExportServices } from './exportServices';

/** Covers a Gallery cell on a 3x screen, also for a picture as tall as the screen. */
const THUMBNAIL_BOUNDS: Size = { width: 720, height: 840 };

const UNPROCESSED_SESSION: RenderSessionOptions = {
  randomSeed: 0,
  trackingSnapshot: null,
  startTimeMs: 0,
  loopDurationMs: null,
};

const UNPROCESSED_REQUEST: Omit<RenderRequest, 'frame' | 'framing'> = {
  effect: { ...DEFAULT_EFFECT_SETTINGS, intensity: 0, glowId: null, backgroundOnly: false },
  timeMs: 0,
  tilt: UPRIGHT_TILT,
  hasWatermark: false,
};

function writeImage({ files }: ExportServices, outputPath: string, bytes: Uint8Array<ArrayBuffer>) {
  return deleteOnFailure(files, outputPath, () => files.writeFile(outputPath, bytes));
}

/** Describes a photo, or the first frame of a clip's trim range. */
export async function readStillRequest(
  reader: VideoReader,
  plan: ImagePlan,
): Promise<RenderRequest> {
  const sourceTimeMs = plan.capture.trimStartMs;
  const frame = await reader.readFrame(sourceTimeMs);
  return createPlannedRequest(plan, { frame, cropRect: reader.cropRect, sourceTimeMs });
}

export function encodeStillImage(
  services: ExportServices,
  plan: ImagePlan,
): Promise<Uint8Array<ArrayBuffer>> {
  return withReaderAndSession(services, plan, async (reader, session) =>
    session.encodeImage(await readStillRequest(reader, plan), plan.outputSize, plan.format),
  );
}

/** Writes a small JPEG with the effect and without the watermark. */
export async function writeThumbnail(
  services: ExportServices,
  capture: Capture,
  policy: ExportPolicy,
  outputPath: string,
): Promise<void> {
  const croppedSize = computeCroppedSize(capture.sourceSize, capture.cropRect);
  const bytes = await encodeStillImage(services, {
    capture,
    policy,
    hasWatermark: false,
    outputSize: limitSize(croppedSize, THUMBNAIL_BOUNDS),
    format: 'jpeg',
  });
  await writeImage(services, outputPath, bytes);
}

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
  const bytes = await withRenderSession(services, UNPROCESSED_SESSION, (session) =>
    session.encodeImage(request, outputSize, 'jpeg'),
  ).finally(() => frame.release());
  await writeImage(services, outputPath, bytes);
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
