import { createTaskQueue } from '@/domain/taskQueue';
import type { VideoWriter, VideoWriterOptions } from '@/services/MediaService';

import {
  awaitCodecCall,
  createOutputFile,
  type MediaDependencies,
  throwWriteError,
} from './codecCalls';
import { encodePcmBytes } from './pcm';
import type { WriterFormat } from '../../../../modules/media-codec/MediaCodecModule';
import { getFramePixels } from '../render/framePayload';

/** 15.6 Mbit/s at 1080p30. Glitter and grain compress worse than camera footage. */
const BITS_PER_PIXEL = 0.25;
const MIN_BITS_PER_SECOND = 2e6;

function createWriterFormat({ size, framesPerSecond, audio }: VideoWriterOptions): WriterFormat {
  const bitsPerSecond = Math.round(size.width * size.height * framesPerSecond * BITS_PER_PIXEL);
  return {
    width: size.width,
    height: size.height,
    framesPerSecond,
    bitsPerSecond: Math.max(MIN_BITS_PER_SECOND, bitsPerSecond),
    sampleRate: audio?.sampleRate ?? 0,
    channelCount: audio?.channelCount ?? 0,
  };
}

export async function openVideoWriter(
  { codec, files }: MediaDependencies,
  options: VideoWriterOptions,
): Promise<VideoWriter> {
  const { width, height } = options.size;
  // AVAssetWriterInput terminates the app on an invalid size.
  if (![width, height].every((length) => length > 0 && length % 2 === 0)) {
    throw new RangeError(`size (${width}x${height}) must be positive and even`);
  }

  const enqueueTask = createTaskQueue();
  const callWriter = <T>(operationName: string, call: () => Promise<T>) =>
    awaitCodecCall(enqueueTask(call), operationName).catch((error: unknown) =>
      throwWriteError(files, error),
    );

  const outputUri = await createOutputFile(files, options.outputPath);
  const pcmBytes = encodePcmBytes(options.audio?.samples ?? new Float32Array(0));
  const writerId = await callWriter('openWriter', () =>
    codec.openWriter(outputUri, createWriterFormat(options), pcmBytes),
  );
  const closeWriter = () => callWriter('closeWriter', () => codec.closeWriter(writerId));

  return {
    writeFrame: (frame, timeMs) =>
      callWriter('writeFrame', () => codec.writeFrame(writerId, getFramePixels(frame), timeMs)),
    finish: () =>
      callWriter('finishWriter', () => codec.finishWriter(writerId)).finally(closeWriter),
    cancel: closeWriter,
  };
}
