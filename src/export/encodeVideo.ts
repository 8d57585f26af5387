import type { Capture } from '@/domain/capture';
import type { PcmAudio, VideoReader, VideoWriter } from '@/services/MediaService';
import type { FrameHandle, RenderRequest, RenderSession } from '@/services/RenderService';

import { readRenderRequest, withReaderAndSession } from './captureSource';
import { OUTPUT_FRAMES_PER_SECOND, type VideoExportPlan } from './createExportPlan';
import type { ExportServices } from './exportServices';
import { stretchAudio } from './stretchAudio';

export interface ExportOptions {
  /** An unused `FileService` path. */
  outputPath: string;
  signal?: AbortSignal;
  /** Called once per frame with an increasing fraction, and with 1 when the file is in place. */
  onProgress?: (fraction: number) => void;
}

interface Pipeline {
  reader: VideoReader;
  session: RenderSession;
  writer: VideoWriter;
}

async function prepareAudio(
  { files, media }: ExportServices,
  capture: Capture,
  signal: AbortSignal | undefined,
): Promise<PcmAudio | null> {
  if (!capture.hasAudio) return null;
  const uri = await files.getFileUri(capture.sourceUri);
  const audio = await media.decodeAudio(uri, capture.trimStartMs, capture.trimEndMs);
  return audio && stretchAudio(audio, capture.speed, signal);
}

/** Renders each frame while the previous one is encoded and the next one is inferred. */
async function transferFrames(
  { reader, session, writer }: Pipeline,
  plan: VideoExportPlan,
  { signal, onProgress }: ExportOptions,
): Promise<void> {
  const { frameTimings, outputSize } = plan;
  const prefetchedRequests: RenderRequest[] = [];

  async function prefetchFrame(frameIndex: number): Promise<void> {
    if (frameIndex >= frameTimings.length) return;
    const { readTimeMs, sourceTimeMs } = frameTimings[frameIndex];
    const request = await readRenderRequest(reader, plan, sourceTimeMs, readTimeMs);
    await session.prefetchFrame(request);
    prefetchedRequests.push(request);
  }

  async function renderFrame(frameIndex: number): Promise<FrameHandle> {
    const frame = await session.renderVideoFrame(prefetchedRequests.shift()!, outputSize);
    // The GPU draws `frame` meanwhile.
    await prefetchFrame(frameIndex + 2);
    return frame;
  }

  await prefetchFrame(0);
  await prefetchFrame(1);
  let writePreviousFrame = () => Promise.resolve();
  for (const [frameIndex, { outputTimeMs }] of frameTimings.entries()) {
    signal?.throwIfAborted();
    onProgress?.(frameIndex / frameTimings.length);
    const tasks = [writePreviousFrame(), renderFrame(frameIndex)] as const;
    // Both must be idle before a failure of either closes them.
    await Promise.allSettled(tasks);
    const [, frame] = await Promise.all(tasks);
    writePreviousFrame = () => writer.writeFrame(frame, outputTimeMs);
  }
  await writePreviousFrame();
}

export async function encodeVideo(
  services: ExportServices,
  plan: VideoExportPlan,
  options: ExportOptions,
): Promise<void> {
  await withReaderAndSession(services, plan, async (reader, session) => {
    const writer = await services.media.openVideoWriter({
      outputPath: options.outputPath,
      size: plan.outputSize,
      framesPerSecond: OUTPUT_FRAMES_PER_SECOND,
      audio: await prepareAudio(services, plan.capture, options.signal),
    });
    try {
      await transferFrames({ reader, session, writer }, plan, options);
      await writer.finish();
    } catch (error) {
      await writer.cancel();
      throw error;
    }
  });
}
