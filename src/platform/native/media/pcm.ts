import type { PcmAudio } from '@/services/MediaService';

import type { DecodedAudio } from '../../../../modules/media-codec/MediaCodecModule';

const FULL_SCALE = 32768;

/** Cuts `audio` to exactly the range, with silence where it has no samples. */
export function extractAudioRange(audio: DecodedAudio, startMs: number, endMs: number): PcmAudio {
  const { sampleRate, channelCount, pcmBytes } = audio;
  const countSamples = (durationMs: number) =>
    Math.round((durationMs * sampleRate) / 1000) * channelCount;

  const source = new Int16Array(pcmBytes.buffer, pcmBytes.byteOffset, pcmBytes.byteLength >> 1);
  const samples = new Float32Array(countSamples(endMs - startMs));
  const sourceOffset = countSamples(startMs - audio.startMs);
  const endIndex = Math.min(samples.length, source.length - sourceOffset);
  for (let index = Math.max(0, -sourceOffset); index < endIndex; index++) {
    samples[index] = source[index + sourceOffset] / FULL_SCALE;
  }
  return { sampleRate, channelCount, samples };
}

/** Returns 16-bit samples. Values outside -1 to 1 clip instead of wrapping. */
export function encodePcmBytes(samples: Float32Array): Uint8Array {
  const output = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    // Inline, because Hermes interprets this loop and a clip has millions of samples.
    const sample = samples[index];
    output[index] = sample >= 1 ? FULL_SCALE - 1 : sample <= -1 ? -FULL_SCALE : sample * FULL_SCALE;
  }
  return new Uint8Array(output.buffer);
}
