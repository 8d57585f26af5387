import { AudioSampleSink, type AudioSample } from 'mediabunny';

import type { PcmAudio } from '@/services/MediaService';

import { assertDecodable, readClip } from './clipInput';

/** Smaller steps between packets are timestamp rounding, and honouring them would cause clicks. */
const MIN_GAP_SECONDS = 0.01;

function createSilence(sampleRate: number, channelCount: number, durationMs: number): PcmAudio {
  const frameCount = Math.round((durationMs * sampleRate) / 1000);
  return { sampleRate, channelCount, samples: new Float32Array(frameCount * channelCount) };
}

/** Copies the part of `sample` that lies inside `audio` when it starts at `frameIndex`. */
function copySample(sample: AudioSample, audio: PcmAudio, frameIndex: number): void {
  const { samples, channelCount } = audio;
  const frameOffset = Math.max(0, -frameIndex);
  const frameCount =
    Math.min(sample.numberOfFrames, samples.length / channelCount - frameIndex) - frameOffset;
  if (frameCount <= 0) return;
  const destination = samples.subarray((frameIndex + frameOffset) * channelCount);
  sample.copyTo(destination, { format: 'f32', planeIndex: 0, frameOffset, frameCount });
}

/** Adds every further channel to both front channels at -3 dB, because speech is in the centre. */
function downmixToStereo({ sampleRate, channelCount, samples }: PcmAudio): PcmAudio {
  const stereoSamples = new Float32Array((samples.length / channelCount) * 2).map((_, index) => {
    const frameStart = (index >> 1) * channelCount;
    let sum = samples[frameStart + (index & 1)];
    for (let channelIndex = 2; channelIndex < channelCount; channelIndex++) {
      sum += Math.SQRT1_2 * samples[frameStart + channelIndex];
    }
    return Math.tanh(sum);
  });
  return { sampleRate, channelCount: 2, samples: stereoSamples };
}

export function decodeAudio(uri: string, startMs: number, endMs: number): Promise<PcmAudio | null> {
  return readClip(uri, async ({ audioTrack, originSeconds }) => {
    if (!audioTrack) return null;
    await assertDecodable(audioTrack);
    const startSeconds = originSeconds + startMs / 1000;
    const endSeconds = originSeconds + endMs / 1000;
    let audio: PcmAudio | undefined;
    let frameIndex = -Infinity;

    for await (const sample of new AudioSampleSink(audioTrack).samples(startSeconds, endSeconds)) {
      // HE-AAC decodes to a higher rate and more channels than its container states.
      audio ??= createSilence(sample.sampleRate, sample.numberOfChannels, endMs - startMs);
      const timestampIndex = Math.round((sample.timestamp - startSeconds) * audio.sampleRate);
      if (Math.abs(timestampIndex - frameIndex) > MIN_GAP_SECONDS * audio.sampleRate) {
        frameIndex = timestampIndex;
      }
      copySample(sample, audio, frameIndex);
      frameIndex += sample.numberOfFrames;
      sample.close();
    }
    if (!audio) return createSilence(await audioTrack.getSampleRate(), 1, endMs - startMs);
    return audio.channelCount > 2 ? downmixToStereo(audio) : audio;
  });
}
