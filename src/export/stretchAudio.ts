import { FifoSampleBuffer, Stretch } from '@soundtouchjs/core';

import type { Speed } from '@/domain/capture';
import { waitForDelay } from '@/domain/timeout';
import type { PcmAudio } from '@/services/MediaService';

// `Stretch` splices overlapping sequences of the input. Its default sequences are so long that
// sound leads the picture by over 100 ms at 0.5x.
const SEQUENCE_MS = 40;
const SEEK_WINDOW_MS = 15;
const OVERLAP_MS = 8;

/** `Stretch` takes only stereo. */
const CHANNEL_COUNT = 2;
const CHUNK_FRAME_COUNT = 4096;
const MAX_BLOCKING_MS = 30;

/** How far, on average, a sequence is ahead of the input position that its output time maps to. */
function computeLeadMs(speed: Speed): number {
  return Math.max(0, OVERLAP_MS + SEEK_WINDOW_MS / 2 + (SEQUENCE_MS / 2) * (1 - speed));
}

/** Fills `chunk` from the first two channels of `audio`, and with silence outside its range. */
function readStereoChunk(audio: PcmAudio, startFrameIndex: number, chunk: Float32Array): void {
  const { samples, channelCount } = audio;
  const rightChannelIndex = Math.min(1, channelCount - 1);
  for (let frameIndex = 0; frameIndex < CHUNK_FRAME_COUNT; frameIndex++) {
    const sampleIndex = (startFrameIndex + frameIndex) * channelCount;
    const isInRange = sampleIndex >= 0 && sampleIndex < samples.length;
    chunk[frameIndex * CHANNEL_COUNT] = isInRange ? samples[sampleIndex] : 0;
    chunk[frameIndex * CHANNEL_COUNT + 1] = isInRange
      ? samples[sampleIndex + rightChannelIndex]
      : 0;
  }
}

/** Changes the duration by exactly `1 / speed` and keeps the pitch. Yields, so the UI responds. */
export async function stretchAudio(
  audio: PcmAudio,
  speed: Speed,
  signal?: AbortSignal,
): Promise<PcmAudio> {
  if (speed === 1) return audio;
  const { sampleRate } = audio;
  const inputBuffer = new FifoSampleBuffer();
  const outputBuffer = new FifoSampleBuffer();
  const stretch = Object.assign(new Stretch(), { inputBuffer, outputBuffer, tempo: speed });
  stretch.setParameters(sampleRate, SEQUENCE_MS, SEEK_WINDOW_MS, OVERLAP_MS);

  const outputFrameCount = Math.round(audio.samples.length / audio.channelCount / speed);
  const samples = new Float32Array(outputFrameCount * CHANNEL_COUNT);
  const chunk = new Float32Array(CHUNK_FRAME_COUNT * CHANNEL_COUNT);
  // Leading silence cancels the lead. Trailing silence stands in for the flush that `Stretch` lacks.
  let inputFrameIndex = -Math.round((computeLeadMs(speed) * sampleRate) / 1000);
  let outputFrameIndex = 0;
  let lastYieldTimeMs = performance.now();

  while (outputFrameIndex < outputFrameCount) {
    signal?.throwIfAborted();
    readStereoChunk(audio, inputFrameIndex, chunk);
    inputFrameIndex += CHUNK_FRAME_COUNT;
    inputBuffer.putSamples(chunk, 0, CHUNK_FRAME_COUNT);
    stretch.process();

    const frameCount = Math.min(outputBuffer.frameCount, outputFrameCount - outputFrameIndex);
    outputBuffer.receiveSamples(samples.subarray(outputFrameIndex * CHANNEL_COUNT), frameCount);
    outputFrameIndex += frameCount;

    if (performance.now() - lastYieldTimeMs > MAX_BLOCKING_MS) {
      await waitForDelay(0);
      lastYieldTimeMs = performance.now();
    }
  }
  return { sampleRate, channelCount: CHANNEL_COUNT, samples };
}
