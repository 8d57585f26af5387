import type { Page } from '@playwright/test';
import { BufferSource, EncodedPacketSink, Input, MP4 } from 'mediabunny';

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

/** Returns the frame at `timeMs` as a PNG file, decoded by WebCodecs in the page. */
export async function extractClipFrame(
  page: Page,
  bytes: Uint8Array,
  timeMs: number,
): Promise<Uint8Array> {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const track = (await input.getPrimaryVideoTrack())!;
  const config = (await track.getDecoderConfig())!;
  config.description &&= new Uint8Array(config.description as Uint8Array);
  const sink = new EncodedPacketSink(track);
  const timeSeconds = Math.max(timeMs / 1000, await track.getFirstTimestamp());
  const framePacket = (await sink.getPacket(timeSeconds))!;
  const chunks: EncodedVideoChunkInit[] = [];
  for await (const packet of sink.packets((await sink.getKeyPacket(timeSeconds))!)) {
    const { type, microsecondTimestamp: timestamp } = packet;
    chunks.push({ type, timestamp, data: new Uint8Array(packet.data) });
    if (packet.sequenceNumber === framePacket.sequenceNumber) break;
  }

  return page.evaluate(
    async (clip) => {
      let canvas: OffscreenCanvas | undefined;
      const decoder = new VideoDecoder({
        output(frame) {
          if (frame.timestamp === clip.timestamp) {
            canvas = new OffscreenCanvas(frame.displayWidth, frame.displayHeight);
            canvas.getContext('2d', { willReadFrequently: true })!.drawImage(frame, 0, 0);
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
      if (!canvas) throw new Error(`No frame has timestamp (${clip.timestamp})`);
      return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    },
    { config, chunks, timestamp: framePacket.microsecondTimestamp },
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
