import { computePictureSize, type Capture } from '@/domain/capture';
import type { ExportPolicy } from '@/domain/exportPolicy';
import type { Size } from '@/domain/geometry';
import { writeCompleteFile } from '@/storage/deleteOnFailure';

import { readRenderRequest, withReaderAndSession } from './captureSource';
import type { ImagePlan } from './createExportPlan';
import type { ExportServices } from './exportServices';

/** Covers a Gallery cell on a 3x screen, also for a picture as tall as the screen. */
const THUMBNAIL_BOUNDS: Size = { width: 720, height: 840 };

/** Renders a photo, or the first frame of a clip's trim range. */
export function encodeStillImage(
  services: ExportServices,
  plan: ImagePlan,
): Promise<Uint8Array<ArrayBuffer>> {
  return withReaderAndSession(services, plan, async (reader, session) => {
    const request = await readRenderRequest(reader, plan, plan.capture.trimStartMs);
    return session.encodeImage(request, plan.outputSize, plan.format);
  });
}

/** Writes a small JPEG with the effect and without the watermark. */
export async function writeThumbnail(
  services: ExportServices,
  capture: Capture,
  policy: ExportPolicy,
  outputPath: string,
): Promise<void> {
  const bytes = await encodeStillImage(services, {
    capture,
    policy,
    hasWatermark: false,
    outputSize: computePictureSize(capture, THUMBNAIL_BOUNDS),
    format: 'jpeg',
  });
  await writeCompleteFile(services.files, outputPath, bytes);
}
