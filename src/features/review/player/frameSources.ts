import type { VideoRef } from 'react-native-video';

import { computePictureSize, type Capture } from '@/domain/capture';
import type { Size } from '@/domain/geometry';
import { openSourceReader } from '@/export/captureSource';
import type { ExportServices } from '@/export/exportServices';
import type { PlaybackReader } from '@/services/MediaService';

export interface FrameSource extends PlaybackReader {
  /** Moves the sound. `setPlaybackState` moves the picture. */
  seekPlayer(positionMs: number): void;
}

/** Decodes the photo once, to fit `boundsPx`, and gives it a clock for when it is animated. */
export async function openPhotoSource(
  services: ExportServices,
  capture: Capture,
  boundsPx: Size,
): Promise<FrameSource> {
  const size = computePictureSize(capture, boundsPx);
  const reader = await openSourceReader(services, capture, size);
  let clock = { positionMs: 0, rate: 0, updatedAtMs: 0 };
  return {
    seekPlayer: () => undefined,
    setPlaybackState({ positionMs, rate }) {
      clock = { positionMs, rate, updatedAtMs: performance.now() };
    },
    readCurrentFrame: async () => ({
      frame: await reader.readFrame(0),
      cropRect: reader.cropRect,
      sourceTimeMs: clock.positionMs + (performance.now() - clock.updatedAtMs) * clock.rate,
    }),
    close: () => reader.close(),
  };
}

export async function openClipSource(
  { media }: ExportServices,
  { cropRect }: Capture,
  uri: string,
  player: VideoRef,
): Promise<FrameSource> {
  const reader = await media.openPlaybackReader({ uri, cropRect, player });
  return { ...reader, seekPlayer: (positionMs) => player.seek(positionMs / 1000, 0) };
}
