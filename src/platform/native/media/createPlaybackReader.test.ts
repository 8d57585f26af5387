import type { VideoRef } from 'react-native-video';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { FULL_FRAMING } from '@/domain/geometry';
import type { PlaybackState } from '@/services/MediaService';

import {
  CLIP_URI,
  getFrameIndex,
  setUpNativeMedia,
} from '../../../../tests/support/native/setUpNativeMedia';

const PLAYING: PlaybackState = { positionMs: 2000, rate: 1, loopStartMs: 2000, loopEndMs: 3000 };

async function setUpPlayback(state: Partial<PlaybackState> = {}) {
  const { codec, media } = setUpNativeMedia();
  const { cropRect } = FULL_FRAMING;
  const reader = await media.openPlaybackReader({
    uri: CLIP_URI,
    cropRect,
    player: {} as VideoRef,
  });
  reader.setPlaybackState({ ...PLAYING, ...state });

  /** Also lets the standby reader settle. */
  async function readIndexAfter(elapsedMs: number) {
    await vi.advanceTimersByTimeAsync(elapsedMs);
    const result = await reader.readCurrentFrame();
    await vi.advanceTimersByTimeAsync(0);
    return result && getFrameIndex(result.frame);
  }
  return { codec, reader, readIndexAfter };
}

describe('openPlaybackReader', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  test('decodes at 960 px', async () => {
    const { reader } = await setUpPlayback();
    const expected = { frame: { width: 720, height: 960 }, sourceTimeMs: 2000 };
    expect(await reader.readCurrentFrame()).toMatchObject(expected);
  });

  test.each([
    [0, 20],
    [0.5, 22],
    [2, 28],
  ])('extrapolates the clock at rate %d and skips to frame %d', async (rate, expectedIndex) => {
    const { readIndexAfter } = await setUpPlayback({ rate });
    expect([await readIndexAfter(0), await readIndexAfter(400)]).toEqual([20, expectedIndex]);
  });

  test('holds the picture without a seek when a report lags the clock', async () => {
    const { codec, reader, readIndexAfter } = await setUpPlayback();
    await readIndexAfter(500);
    codec.seekTimesMs.length = 0;

    reader.setPlaybackState({ ...PLAYING, positionMs: 2380 });

    expect([await readIndexAfter(0), await readIndexAfter(250)]).toEqual([25, 26]);
    expect(codec.seekTimesMs).toEqual([]);
  });

  test('stops at the end of the loop, and restarts each loop without waiting for a seek', async () => {
    const { codec, reader, readIndexAfter } = await setUpPlayback();
    for (let loopIndex = 0; loopIndex < 3; loopIndex++) {
      await readIndexAfter(0);
      expect(await readIndexAfter(1300)).toBe(30);

      const seekGate = Promise.withResolvers<void>();
      const { seekReader } = codec;
      codec.seekReader = (...parameters) => seekGate.promise.then(() => seekReader(...parameters));
      reader.setPlaybackState(PLAYING);
      expect(await readIndexAfter(0)).toBe(20);
      seekGate.resolve();
    }
    expect(codec.openReaders.size).toBe(2);
  });

  test('follows a trim handle backward with one decoder while paused', async () => {
    const { codec, reader, readIndexAfter } = await setUpPlayback({ rate: 0 });
    await readIndexAfter(0);

    reader.setPlaybackState({ ...PLAYING, rate: 0, positionMs: 1900, loopStartMs: 1900 });

    expect(await readIndexAfter(0)).toBe(19);
    expect(codec.openReaders.size).toBe(1);
  });

  test('never queues a read behind the one in flight', async () => {
    const { reader } = await setUpPlayback();
    const firstRead = reader.readCurrentFrame();
    vi.advanceTimersByTime(300);

    expect(await reader.readCurrentFrame()).toBe(await firstRead);
  });

  test('releases both decoders, also when closed during a read', async () => {
    const { codec, reader, readIndexAfter } = await setUpPlayback();
    await readIndexAfter(0);
    reader.setPlaybackState({ ...PLAYING, positionMs: 2500, loopStartMs: 2500 });

    await Promise.all([reader.readCurrentFrame(), reader.close()]);

    expect(await readIndexAfter(100)).toBeNull();
    expect(codec.openReaders.size).toBe(0);
  });
});
