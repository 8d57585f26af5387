import type { Capture } from '@/domain/capture';
import type { PcmAudio, VideoReader, VideoWriter } from '@/services/MediaService';
import type { RenderSession } from '@/services/RenderService';

import { readRenderRequest, withReaderAndSession } from './captureSource';
import {
  OUTPUT_FRAMES_PER_SECOND,
  type FrameTiming,
  type VideoExportPlan,
} from './createExportPlan';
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
  async function prefetchRequest({ readTimeMs, sourceTimeMs }: FrameTiming) {
    const request = await readRenderRequest(reader, plan, sourceTimeMs, readTimeMs);
    await session.prefetchFrame(request);
    return request;
  }

  const { frameTimings, outputSize } = plan;
  let request = await prefetchRequest(frameTimings[0]);
  let pendingWrite = Promise.resolve();
  let writePreviousFrame = () => Promise.resolve();
  for (const [frameIndex, { outputTimeMs }] of frameTimings.entries()) {
    const nextTiming = frameTimings.at(frameIndex + 1);
    const pendingRequest = nextTiming ? prefetchRequest(nextTiming) : Promise.resolve(request);
    // Both must be idle before a failure of either closes them.
    await Promise.allSettled([pendingRequest, pendingWrite]);
    const [nextRequest] = await Promise.all([pendingRequest, pendingWrite]);
    signal?.throwIfAborted();
    onProgress?.(frameIndex / frameTimings.length);

    const renderedFrame = await session.renderVideoFrame(request, outputSize);
    // The GPU can still be drawing `renderedFrame`, and writing it now would wait for that.
    pendingWrite = writePreviousFrame();
    writePreviousFrame = () => writer.writeFrame(renderedFrame, outputTimeMs);
    request = nextRequest;
  }
  await pendingWrite;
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
