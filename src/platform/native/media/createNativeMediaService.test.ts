import { afterEach, describe, expect, test, vi } from 'vitest';

import { computeCropRect, FULL_FRAMING } from '@/domain/geometry';

import { CODEC_TIMEOUT_MS } from './codecCalls';
import {
  CLIP_URI,
  getFrameIndex,
  setUpNativeMedia,
} from '../../../../tests/support/native/setUpNativeMedia';

const PHOTO_URI = 'file:///photo.heic';
const READER_OPTIONS = { uri: CLIP_URI, cropRect: FULL_FRAMING.cropRect, maxDimensionPx: 64 };

afterEach(() => vi.useRealTimers());

describe('decodePhoto', () => {
  test('returns a scaled temporary file that release deletes, and deletes earlier leftovers', async () => {
    const { codec, files, media } = setUpNativeMedia();
    codec.photos.set(PHOTO_URI, { width: 4000, height: 3000, byteCount: 3e6 });
    await files.writeFile('decoded-photos/7.jpg', new Uint8Array(1));

    const [first, second] = await Promise.all(
      [1000, 8192].map((maxDimensionPx) => media.decodePhoto(PHOTO_URI, maxDimensionPx)),
    );
    expect(first).toMatchObject({ width: 1000, height: 750, payload: { kind: 'file' } });
    first.release();

    const remainingUris = await Promise.all([...files.contents.keys()].map(files.getFileUri));
    expect(remainingUris.map((uri) => ({ kind: 'file', uri }))).toEqual([second.payload]);
  });

  test.each([
    [{ width: 20_000, height: 12_501, byteCount: 1e6 }, '250 MP'],
    [{ width: 0, height: 0, byteCount: 200e6 + 1 }, '200 MB'],
  ])('refuses %o before decoding and names the limit of %s', async (header, limit) => {
    const { codec, media } = setUpNativeMedia();
    codec.photos.set(PHOTO_URI, header);
    const convertPhoto = vi.spyOn(codec, 'convertPhoto');

    await expect(media.decodePhoto(PHOTO_URI, 1000)).rejects.toMatchObject({
      code: 'media-too-large',
      message: expect.stringContaining(limit),
    });
    expect(convertPhoto).not.toHaveBeenCalled();
  });

  test.each([
    [10e9, 'media-undecodable'],
    [0, 'storage-full'],
  ])('with %d bytes free, fails with %s and leaves no file', async (availableBytes, code) => {
    const { codec, files, media } = setUpNativeMedia();
    codec.photos.set(PHOTO_URI, { width: 0, height: 0, byteCount: 10 });
    files.availableBytes = availableBytes;

    await expect(media.decodePhoto(PHOTO_URI, 1000)).rejects.toMatchObject({ code });
    expect(files.contents.size).toBe(0);
  });
});

describe('decodeAudio', () => {
  const pcmBytes = new Uint8Array(Int16Array.of(8192, -8192, 16384, -32768).buffer);
  const audio = { sampleRate: 1000, channelCount: 2, startMs: 100, pcmBytes };

  test.each([
    [99, 103, [0, 0, 0.25, -0.25, 0.5, -1, 0, 0]],
    [101, 102, [0.5, -1]],
    [100, 101, [0.25, -0.25]],
    [500, 501, [0, 0]],
    [0, 1, [0, 0]],
  ])(
    'returns exactly %d to %d ms of a track that starts late',
    async (startMs, endMs, expected) => {
      const { media } = setUpNativeMedia({ audio });
      const result = await media.decodeAudio(CLIP_URI, startMs, endMs);
      expect(result?.samples).toEqual(Float32Array.from(expected));
    },
  );

  test('returns null without an audio track', async () => {
    expect(await setUpNativeMedia().media.decodeAudio(CLIP_URI, 0, 1000)).toBeNull();
  });
});

describe('openVideoReader', () => {
  test('crops natively to an even size without resampling', async () => {
    const { codec, media } = setUpNativeMedia();
    const cropRect = computeCropRect({ width: 1080, height: 1440 }, 390 / 844);
    const reader = await media.openVideoReader({ uri: CLIP_URI, cropRect, maxDimensionPx: 1920 });

    expect(await reader.readFrame(0)).toMatchObject({ width: 664, height: 1440 });
    expect(codec.openReaders.get(1)?.geometry).toMatchObject({ cropX: 207, cropWidth: 664 });
    expect(reader.cropRect).toEqual(FULL_FRAMING.cropRect);
  });

  test('returns one object per source frame, and seeks only backward or far forward', async () => {
    const { codec, media } = setUpNativeMedia();
    const reader = await media.openVideoReader(READER_OPTIONS);

    const frames = await Promise.all([500, 599, 600, 900, 200, 5000].map(reader.readFrame));

    expect(frames.map(getFrameIndex)).toEqual([5, 5, 6, 9, 2, 50]);
    expect(frames[1]).toBe(frames[0]);
    expect(codec.seekTimesMs).toEqual([500, 200, 5000]);
  });

  test('replaces a decoder that the system revoked', async () => {
    const { codec, media } = setUpNativeMedia();
    const reader = await media.openVideoReader(READER_OPTIONS);
    await reader.readFrame(0);
    for (const nativeReader of codec.openReaders.values()) nativeReader.isRevoked = true;

    expect(getFrameIndex(await reader.readFrame(300))).toBe(3);
    expect([...codec.openReaders.keys()]).toEqual([2]);
  });

  test('rejects a missing file and a track without frames, and leaves no decoder open', async () => {
    const { codec, media } = setUpNativeMedia({ frameTimesMs: [] });
    const missingFile = media.openVideoReader({ ...READER_OPTIONS, uri: 'file:///missing.mp4' });
    await expect(missingFile).rejects.toMatchObject({ code: 'media-undecodable' });

    const reader = await media.openVideoReader(READER_OPTIONS);
    await expect(reader.readFrame(0)).rejects.toMatchObject({ code: 'media-undecodable' });
    expect(codec.openReaders.size).toBe(0);
  });

  test('closes after the read in flight, and opens no decoder afterwards', async () => {
    const { codec, media } = setUpNativeMedia();
    const reader = await media.openVideoReader(READER_OPTIONS);

    await Promise.all([reader.readFrame(0), reader.close()]);

    await expect(reader.readFrame(100)).rejects.toThrow('after close');
    expect(codec.openReaders.size).toBe(0);
  });

  test('times out when the decoder never answers', async () => {
    vi.useFakeTimers();
    const { codec, media } = setUpNativeMedia();
    codec.readFrame = () => new Promise(() => {});
    const reader = await media.openVideoReader(READER_OPTIONS);

    await Promise.all([
      expect(reader.readFrame(0)).rejects.toMatchObject({ code: 'timeout' }),
      vi.advanceTimersByTimeAsync(CODEC_TIMEOUT_MS),
    ]);
  });
});

describe('openVideoWriter', () => {
  const size = { width: 4, height: 2 };
  const options = { outputPath: 'exports/a.mp4', size, framesPerSecond: 30, audio: null };
  const frame = { ...size, payload: { kind: 'pixels', pixels: new Uint8Array(32) } };

  test('writes clipped 16-bit audio and frames in call order, then releases the encoder', async () => {
    const { codec, media } = setUpNativeMedia();
    const samples = Float32Array.of(0.5, 1, 1.5, -1.5);
    const audio = { sampleRate: 48_000, channelCount: 1, samples };
    const writer = await media.openVideoWriter({ ...options, audio });

    await Promise.all([writer.writeFrame(frame, 0), writer.writeFrame(frame, 33), writer.finish()]);

    const [{ pcmBytes, ...state }] = codec.writers;
    expect([...new Int16Array(pcmBytes.buffer)]).toEqual([16384, 32767, 32767, -32768]);
    expect(state).toMatchObject({
      format: { ...size, sampleRate: 48_000, channelCount: 1 },
      frameTimesMs: [0, 33],
      isFinished: true,
      isClosed: true,
    });
  });

  test('cancels after the frame in flight without finishing the file', async () => {
    const { codec, media } = setUpNativeMedia();
    const writer = await media.openVideoWriter(options);

    await Promise.all([writer.writeFrame(frame, 0), writer.cancel()]);

    const expected = { format: { channelCount: 0 }, isFinished: false, isClosed: true };
    expect(codec.writers[0]).toMatchObject(expected);
  });

  test('reports a failure on a full disk as storage-full, and releases the encoder', async () => {
    const { codec, files, media } = setUpNativeMedia();
    const writer = await media.openVideoWriter(options);
    files.availableBytes = 0;
    codec.finishWriter = () => Promise.reject(new Error('Error during stop()'));

    await expect(writer.finish()).rejects.toMatchObject({ code: 'storage-full' });
    expect(codec.writers[0].isClosed).toBe(true);
    await expect(writer.cancel()).resolves.toBeUndefined();
  });

  test.each([641, 0, -2, NaN])(
    'rejects a width of %d before it reaches the encoder',
    async (width) => {
      const { codec, media } = setUpNativeMedia();
      const opening = media.openVideoWriter({ ...options, size: { width, height: 480 } });

      await expect(opening).rejects.toThrow('must be positive and even');
      expect(codec.writers).toEqual([]);
    },
  );
});
