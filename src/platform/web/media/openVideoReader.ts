import { VideoSampleSink, type Input, type VideoSample } from 'mediabunny';

import { FULL_FRAMING, type CropRect } from '@/domain/geometry';
import type { VideoReader, VideoReaderOptions } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

import { assertDecodable, createInput, readTracks } from './clipInput';
import { computePixelRect, createFrameConverter, type DecodedFrame } from './createFrameConverter';
import { createSampleCursor } from './createSampleCursor';
import { runDecoder } from './mediaErrors';
import { normalizeColorTags } from './normalizeColorTags';

/** Exceeds the rounding error of any container's timestamps. */
const TIMESTAMP_TOLERANCE_SECONDS = 0.001;

function createDecodedFrame(sample: VideoSample): DecodedFrame {
  return {
    width: sample.displayWidth,
    height: sample.displayHeight,
    videoFrame: sample.toVideoFrame(),
    isStoredUpright: sample.rotation === 0 && !sample.flip,
    drawUpright: (context, x, y) => sample.draw(context, x, y),
  };
}

async function createVideoReader(input: Input, cropRect: CropRect): Promise<VideoReader> {
  const { videoTrack, originSeconds } = await readTracks(input);
  await assertDecodable(videoTrack);
  const cursor = createSampleCursor(new VideoSampleSink(videoTrack));
  const colorTags = await videoTrack.getColorSpace();
  const convertFrame = createFrameConverter();
  let current: { sample: VideoSample; frame: FrameHandle } | undefined;

  async function convertSample(sample: VideoSample): Promise<FrameHandle> {
    const taggedSample = await normalizeColorTags(sample, colorTags);
    const frame = createDecodedFrame(taggedSample);
    return convertFrame(frame, computePixelRect(frame, cropRect)).finally(() =>
      taggedSample.close(),
    );
  }

  return {
    cropRect: FULL_FRAMING.cropRect,
    async readFrame(timeMs) {
      const timeSeconds = originSeconds + timeMs / 1000 + TIMESTAMP_TOLERANCE_SECONDS;
      const sample = await runDecoder(() => cursor.readSample(timeSeconds));
      if (current?.sample !== sample) current = { sample, frame: await convertSample(sample) };
      return current.frame;
    },
    close: () => cursor.close().finally(() => input.dispose()),
  };
}

export function openVideoReader({ uri, cropRect }: VideoReaderOptions): Promise<VideoReader> {
  return runDecoder(async () => {
    const input = await createInput(uri);
    try {
      return await createVideoReader(input, cropRect);
    } catch (error) {
      input.dispose();
      throw error;
    }
  });
}
