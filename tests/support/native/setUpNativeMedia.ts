import { createNativeMediaService } from '@/platform/native/media/createNativeMediaService';
import type { FrameHandle } from '@/services/RenderService';

import { createFakeMediaCodec, type FakeClip, getFakeFrameIndex } from './createFakeMediaCodec';
import { createFakeFileService } from '../../../dev/fakes/createFakeFileService';

export const CLIP_URI = 'file:///clip.mp4';

/** The clip at `CLIP_URI` is 10 s long by default, with a frame every 100 ms. */
export function setUpNativeMedia(clip: Partial<FakeClip> = {}) {
  const codec = createFakeMediaCodec();
  const files = createFakeFileService();
  codec.clips.set(CLIP_URI, {
    width: 1080,
    height: 1440,
    durationMs: 10_000,
    frameTimesMs: Array.from({ length: 100 }, (_, index) => index * 100),
    audio: null,
    ...clip,
  });
  return { codec, files, media: createNativeMediaService({ codec, files }) };
}

export function getFrameIndex(frame: FrameHandle): number {
  return getFakeFrameIndex((frame.payload as { pixels: Uint8Array }).pixels);
}
