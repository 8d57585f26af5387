import { describe, expect, test } from 'vitest';

import { FULL_FRAMING } from '@/domain/geometry';
import type { FileService } from '@/services/FileService';
import type { MediaService } from '@/services/MediaService';

import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakeMediaService } from '../../dev/fakes/createFakeMediaService';
import { createPartialFake } from '../support/createPartialFake';
import { CLIP_URI, setUpNativeMedia } from '../support/native/setUpNativeMedia';

interface Fixture {
  media: MediaService;
  files: FileService;
  /** Decodes both as a photo and as a clip. */
  uri: string;
  countOpenCodecs(): number;
}

const PHOTO_SIZE = { width: 3000, height: 4000 };
const CLIP_SIZE = { width: 4, height: 6 };
const DURATION_MS = 10_000;
const { cropRect } = FULL_FRAMING;
const READER_OPTIONS = { cropRect, maxDimensionPx: 1920 };
const WRITER_OPTIONS = {
  outputPath: 'a/clip.mp4',
  size: CLIP_SIZE,
  framesPerSecond: 30,
  audio: null,
};

async function createFakeFixture(hasAudio = true): Promise<Fixture> {
  const files = createFakeFileService();
  await files.writeFile('source', Uint8Array.of(1));
  const media = createFakeMediaService(files);
  media.photoSize = PHOTO_SIZE;
  media.videoInfo = { ...CLIP_SIZE, durationMs: DURATION_MS, hasAudio };
  const uri = await files.getFileUri('source');
  return { media, files, uri, countOpenCodecs: () => media.openResourceCount };
}

async function createNativeFixture(hasAudio = true): Promise<Fixture> {
  const audio = { sampleRate: 48_000, channelCount: 2, startMs: 0, pcmBytes: new Uint8Array(64) };
  const clip = { ...CLIP_SIZE, durationMs: DURATION_MS, audio: hasAudio ? audio : null };
  const { codec, files, media } = setUpNativeMedia(clip);
  codec.photos.set(CLIP_URI, { ...PHOTO_SIZE, byteCount: 1 });
  const countOpenCodecs = () =>
    codec.openReaders.size + codec.writers.filter((writer) => !writer.isClosed).length;
  return { media, files, uri: CLIP_URI, countOpenCodecs };
}

describe.each([
  { name: 'fake', createFixture: createFakeFixture },
  { name: 'native', createFixture: createNativeFixture },
])('MediaService: $name', ({ createFixture }) => {
  test('decodePhoto scales down to maxDimensionPx, and never up', async () => {
    const { media, uri } = await createFixture();
    expect(await media.decodePhoto(uri, 400)).toMatchObject({ width: 300, height: 400 });
    expect(await media.decodePhoto(uri, 8000)).toMatchObject(PHOTO_SIZE);
  });

  test('decodeAudio returns exactly the range, also beyond the last sample', async () => {
    const { media, uri } = await createFixture();
    const { samples, sampleRate, channelCount } = (await media.decodeAudio(uri, 500, 2500))!;
    expect(samples.length).toBe(2 * sampleRate * channelCount);
  });

  test('probeVideo and decodeAudio agree on a clip without sound', async () => {
    const { media, uri } = await createFixture(false);
    expect(await media.probeVideo(uri)).toEqual({
      ...CLIP_SIZE,
      durationMs: DURATION_MS,
      hasAudio: false,
    });
    expect(await media.decodeAudio(uri, 0, 1000)).toBeNull();
  });

  test('every decoder rejects a missing file with media-undecodable', async () => {
    const { media } = await createFixture();
    const uri = 'missing';
    const outcomes = await Promise.allSettled([
      media.decodePhoto(uri, 400),
      media.probeVideo(uri),
      media.decodeAudio(uri, 0, 1000),
      media.openVideoReader({ ...READER_OPTIONS, uri }),
      media.openPlaybackReader({ uri, cropRect, player: createPartialFake({}) }),
    ]);
    for (const outcome of outcomes) {
      expect(outcome).toMatchObject({ reason: { code: 'media-undecodable' } });
    }
  });

  test.each(['finish', 'cancel'] as const)(
    'close and %s release both codecs',
    async (methodName) => {
      const { media, files, uri, countOpenCodecs } = await createFixture();
      const reader = await media.openVideoReader({ ...READER_OPTIONS, uri });
      const writer = await media.openVideoWriter(WRITER_OPTIONS);
      const frame = await reader.readFrame(0);
      await writer.writeFrame(frame, 0);
      expect(frame).toMatchObject(CLIP_SIZE);
      expect(countOpenCodecs()).toBe(2);

      await Promise.all([reader.close(), writer[methodName]()]);
      expect(countOpenCodecs()).toBe(0);
      expect(await files.hasFile(WRITER_OPTIONS.outputPath)).toBe(true);
    },
  );

  test('a paused PlaybackReader returns the frame at positionMs', async () => {
    const { media, uri, countOpenCodecs } = await createFixture();
    const reader = await media.openPlaybackReader({ uri, cropRect, player: createPartialFake({}) });
    for (const positionMs of [3000, 200]) {
      reader.setPlaybackState({ positionMs, rate: 0, loopStartMs: 0, loopEndMs: DURATION_MS });
      expect(await reader.readCurrentFrame()).toMatchObject({
        sourceTimeMs: positionMs,
        frame: CLIP_SIZE,
      });
    }
    await reader.close();
    expect(countOpenCodecs()).toBe(0);
  });
});
