import type { Page } from '@playwright/test';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

import type { Size } from '@/domain/geometry';

import { decodeDataUrl } from '../../tests/support/images';

export interface ClipInfo extends Size {
  /** The end of the longest track. */
  durationMs: number;
  frameCount: number;
  videoCodec: string | null;
  audioCodec: string | null;
}

async function openClip(bytes: Uint8Array) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw new Error(`The clip of ${bytes.length} bytes has no video track`);
  return { input, videoTrack };
}

export async function probeClip(bytes: Uint8Array): Promise<ClipInfo> {
  const { input, videoTrack } = await openClip(bytes);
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

/** Returns the frames at `timesMs` as PNG files. Node has no H.264 decoder, so the page decodes. */
export async function extractClipFrames(
  page: Page,
  bytes: Uint8Array,
  timesMs: number[],
): Promise<Buffer[]> {
  const { videoTrack } = await openClip(bytes);
  const config = (await videoTrack.getDecoderConfig())!;
  config.description &&= new Uint8Array(config.description as Uint8Array);
  const chunks = await Array.fromAsync(new EncodedPacketSink(videoTrack).packets(), (packet) => ({
    type: packet.type,
    timestamp: packet.microsecondTimestamp,
    data: new Uint8Array(packet.data),
  }));
  const timestamps = timesMs.map(
    (timeMs) =>
      (chunks.findLast((chunk) => chunk.timestamp <= timeMs * 1000) ?? chunks[0]).timestamp,
  );

  const dataUrls = await page.evaluate(
    async (clip) => {
      const canvas = document.createElement('canvas');
      const dataUrlsByTimestamp: Record<number, string> = {};
      const decoder = new VideoDecoder({
        output(frame) {
          if (clip.timestamps.includes(frame.timestamp)) {
            Object.assign(canvas, { width: frame.displayWidth, height: frame.displayHeight });
            canvas.getContext('2d', { willReadFrequently: true })!.drawImage(frame, 0, 0);
            dataUrlsByTimestamp[frame.timestamp] = canvas.toDataURL();
          }
          frame.close();
        },
        // `flush` rejects with the same error.
        error() {},
      });
      decoder.configure(clip.config);
      for (const chunk of clip.chunks) decoder.decode(new EncodedVideoChunk(chunk));
      await decoder.flush();
      decoder.close();
      return clip.timestamps.map((timestamp) => dataUrlsByTimestamp[timestamp]);
    },
    { config, chunks, timestamps },
  );
  return dataUrls.map(decodeDataUrl);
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
