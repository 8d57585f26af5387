import { VideoSampleSink, type Input, type VideoSample } from 'mediabunny';

import type { CropRect } from '@/domain/geometry';
import type { VideoReader, VideoReaderOptions } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

import { assertDecodable, createInput, readTracks } from './clipInput';
import { fetchBlob } from './fetchBlob';
import { runDecoder } from './mediaErrors';
import { createCanvasContext } from '../camera/createCanvasContext';

/** Exceeds the rounding error of any container's timestamps. */
const TIMESTAMP_TOLERANCE_SECONDS = 0.001;

/** Finds the sample on display at a time. It holds the next one too, as durations can be absent. */
function createSampleCursor(sink: VideoSampleSink) {
  let samples: AsyncGenerator<VideoSample, void> | undefined;
  let currentSample: VideoSample | undefined;
  let nextSample: VideoSample | undefined;
  let positionSeconds = Infinity;

  const readNextSample = async () => (await samples?.next())?.value ?? undefined;

  async function close() {
    currentSample?.close();
    nextSample?.close();
    await samples?.return();
  }

  async function readSample(timeSeconds: number): Promise<VideoSample> {
    if (timeSeconds < positionSeconds) {
      await close();
      samples = sink.samples(timeSeconds);
      currentSample = await readNextSample();
      nextSample = await readNextSample();
    }
    positionSeconds = timeSeconds;
    while (nextSample && nextSample.timestamp <= timeSeconds) {
      currentSample?.close();
      currentSample = nextSample;
      nextSample = await readNextSample();
    }
    if (!currentSample) throw new Error(`no frame could be decoded at ${timeSeconds.toFixed(2)} s`);
    return currentSample;
  }

  return { readSample, close };
}

async function createVideoReader(input: Input, cropRect: CropRect): Promise<VideoReader> {
  const { videoTrack, originSeconds } = await readTracks(input);
  await assertDecodable(videoTrack);
  const cursor = createSampleCursor(new VideoSampleSink(videoTrack));
  let context: OffscreenCanvasRenderingContext2D | undefined;
  let current: { sample: VideoSample; frame: FrameHandle } | undefined;

  /** A sample that is stored upright goes to the GPU without a copy. */
  function createUprightFrame(sample: VideoSample): FrameHandle {
    const size = { width: sample.displayWidth, height: sample.displayHeight };
    const hasSquarePixels = sample.pixelAspectRatio.num === sample.pixelAspectRatio.den;
    if (sample.rotation === 0 && !sample.flip && hasSquarePixels) {
      return { ...size, payload: sample.toCanvasImageSource() };
    }
    context ??= createCanvasContext(size);
    sample.draw(context, 0, 0, size.width, size.height);
    return { ...size, payload: context.canvas };
  }

  return {
    cropRect,
    async readFrame(timeMs) {
      const timeSeconds = originSeconds + timeMs / 1000 + TIMESTAMP_TOLERANCE_SECONDS;
      const sample = await runDecoder(() => cursor.readSample(timeSeconds));
      if (current?.sample !== sample) current = { sample, frame: createUprightFrame(sample) };
      return current.frame;
    },
    close: () => cursor.close().finally(() => input.dispose()),
  };
}

export function openVideoReader({ uri, cropRect }: VideoReaderOptions): Promise<VideoReader> {
  return runDecoder(async () => {
    const input = createInput(await fetchBlob(uri));
    try {
      return await createVideoReader(input, cropRect);
    } catch (error) {
      input.dispose();
      throw error;
    }
  });
}
