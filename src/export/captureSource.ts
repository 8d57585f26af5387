import type { Capture } from '@/domain/capture';
import { computeCroppedSize, type Size } from '@/domain/geometry';
import type { VideoReader } from '@/services/MediaService';
import type { RenderRequest, RenderSession, RenderSessionOptions } from '@/services/RenderService';

import { createRenderRequest, createSessionOptions } from './captureRendering';
import type { RenderPlan } from './createExportPlan';
import type { ExportServices } from './exportServices';

function getLongerSide({ width, height }: Size): number {
  return Math.max(width, height);
}

/** A photo reads as a clip of one frame, so its analysis and inference run once. */
export async function openSourceReader(
  { files, media }: ExportServices,
  { sourceType, sourceUri, sourceSize, cropRect }: Capture,
  outputSize: Size,
): Promise<VideoReader> {
  const uri = await files.getFileUri(sourceUri);
  const maxDimensionPx = getLongerSide(outputSize);
  if (sourceType === 'video') return media.openVideoReader({ uri, cropRect, maxDimensionPx });

  const scale = maxDimensionPx / getLongerSide(computeCroppedSize(sourceSize, cropRect));
  const photo = await media.decodePhoto(uri, Math.round(getLongerSide(sourceSize) * scale));
  return { cropRect, readFrame: async () => photo, close: async () => photo.release() };
}

export async function withRenderSession<T>(
  { render }: ExportServices,
  options: RenderSessionOptions,
  runTask: (session: RenderSession) => Promise<T>,
): Promise<T> {
  const session = render.openSession(options);
  try {
    return await runTask(session);
  } finally {
    await session.close();
  }
}

/** Opens the source of `capture` at the resolution that `outputSize` needs. */
export async function withSourceReader<T>(
  services: ExportServices,
  capture: Capture,
  outputSize: Size,
  runTask: (reader: VideoReader) => Promise<T>,
): Promise<T> {
  const reader = await openSourceReader(services, capture, outputSize);
  return runTask(reader).finally(() => reader.close());
}

export function withReaderAndSession<T>(
  services: ExportServices,
  { capture, outputSize }: RenderPlan,
  runTask: (reader: VideoReader, session: RenderSession) => Promise<T>,
): Promise<T> {
  return withSourceReader(services, capture, outputSize, (reader) =>
    withRenderSession(services, createSessionOptions(capture), (session) =>
      runTask(reader, session),
    ),
  );
}

/** Reads the source frame at `readTimeMs`, and describes how `plan` renders it at `sourceTimeMs`. */
export async function readRenderRequest(
  reader: VideoReader,
  { capture, policy, hasWatermark }: RenderPlan,
  sourceTimeMs: number,
  readTimeMs = sourceTimeMs,
): Promise<RenderRequest> {
  const frame = await reader.readFrame(readTimeMs);
  const sourceFrame = { frame, cropRect: reader.cropRect, sourceTimeMs };
  return { ...createRenderRequest(capture, policy, sourceFrame), hasWatermark };
}
