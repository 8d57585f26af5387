import type { Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';

import type { Size } from '@/domain/geometry';

export interface ClipInfo extends Size {
  /** The end of the longest track. */
  durationMs: number;
  frameCount: number;
  videoCodec: string | null;
  audioCodec: string | null;
}

export async function probeClip(bytes: Uint8Array): Promise<ClipInfo> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw new Error(`The clip of ${bytes.length} bytes has no video track`);
  const audioTrack = await input.getPrimaryAudioTrack();
  return {
    width: await videoTrack.getDisplayWidth(),
    height: await videoTrack.getDisplayHeight(),
    durationMs: Math.round((await input.computeDuration()) * 1000),
    frameCount: (await videoTrack.computePacketStats()).packetCount,
    videoCodec: await videoTrack.getCodec(),
    audioCodec: (await audioTrack?.getCodec()) ?? null,
  };
}

/** Returns the frame at `timeMs` as a PNG file. It uses the browser's player, not the app's decoder. */
export function extractClipFrame(
  page: Page,
  bytes: Uint8Array,
  timeMs: number,
): Promise<Uint8Array> {
  return page.evaluate(
    async (clip) => {
      const video = document.createElement('video');
      video.muted = true;
      video.src = URL.createObjectURL(new Blob([clip.bytes]));
      await new Promise((resolve, reject) => {
        video.addEventListener('error', () => reject(new Error(video.error?.message)));
        video.addEventListener('loadeddata', () => (video.currentTime = clip.timeMs / 1000));
        video.addEventListener('seeked', resolve);
      });
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext('2d', { willReadFrequently: true })!.drawImage(video, 0, 0);
      URL.revokeObjectURL(video.src);
      return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    },
    { bytes: new Uint8Array(bytes), timeMs },
  );
}

/** Measures the first audio channel. `frequencyHz` is meaningful for a single tone only. */
export function measureClipAudio(
  page: Page,
  bytes: Uint8Array,
): Promise<{ durationMs: number; rootMeanSquare: number; frequencyHz: number }> {
  return page.evaluate(async (clipBytes) => {
    const sampleRate = 48_000;
    const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(clipBytes.buffer);
    const samples = audio.getChannelData(0);

    const risingCrossings: number[] = [];
    samples.forEach((sample, index) => {
      const nextSample = samples[index + 1];
      if (sample < 0 && nextSample >= 0)
        risingCrossings.push(index + sample / (sample - nextSample));
    });
    // The median period ignores gaps in the tone.
    const periods = Float64Array.from(
      risingCrossings.slice(1),
      (crossing, index) => crossing - risingCrossings[index],
    ).sort();

    return {
      durationMs: Math.round(audio.duration * 1000),
      rootMeanSquare: Math.sqrt(
        samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length,
      ),
      frequencyHz: sampleRate / periods[periods.length >> 1],
    };
  }, new Uint8Array(bytes));
}
