import { afterEach, assert, beforeEach, expect, test, vi } from 'vitest';

import type { Capture } from '@/domain/capture';
import { DEFAULT_CAPTURE_SETTINGS } from '@/domain/captureSettings';
import { AppError } from '@/domain/errors';
import type { ExportPolicy } from '@/domain/exportPolicy';

import { createAnimatedPhoto } from './animatedPhoto';
import { createExportPlan } from './createExportPlan';
import type { ExportOptions } from './encodeVideo';
import { executeExportPlan } from './executeExportPlan';
import { importPhoto } from './importPhoto';
import { writeThumbnail } from './stillImages';
import { writeOriginalPhoto } from './transcodePhoto';
import { createFakeFileService } from '../../dev/fakes/createFakeFileService';
import { createFakeMediaService } from '../../dev/fakes/createFakeMediaService';
import { createFakeRenderService } from '../../dev/fakes/createFakeRenderService';
import { createTestClip, createTestPhoto } from '../../tests/support/createTestCapture';

const FREE: ExportPolicy = { tier: 'free', isBackgroundOnlyEnabled: true };
const OUTPUT_PATH = 'temporary/output';
const TILT_SAMPLES = [
  { timeMs: 0, pitchDegrees: 0, rollDegrees: 0 },
  { timeMs: 5000, pitchDegrees: 0, rollDegrees: 50 },
];

function createServices() {
  const sourcePaths = [createTestClip().sourceUri, createTestPhoto().sourceUri];
  const files = createFakeFileService(new Map(sourcePaths.map((path) => [path, Uint8Array.of(1)])));
  return { files, media: createFakeMediaService(files), render: createFakeRenderService() };
}

let services: ReturnType<typeof createServices>;

function exportCapture(capture: Capture, options: Partial<ExportOptions> = {}) {
  const plan = createExportPlan(capture, FREE);
  assert(plan.type !== 'locked');
  return executeExportPlan(services, plan, { outputPath: OUTPUT_PATH, ...options });
}

beforeEach(() => {
  services = createServices();
});

afterEach(() => {
  expect(services.media.openResourceCount).toBe(0);
  expect(services.render.sessions.filter((session) => !session.isClosed)).toEqual([]);
});

test('a clip trimmed to 4 s at 2x gives 2 s with sound, watermark and the recorded tilt', async () => {
  const clip = createTestClip({
    trimStartMs: 1000,
    speed: 2,
    animationStartMs: 70_000,
    tiltSamples: TILT_SAMPLES,
  });
  const fractions: number[] = [];
  const outcome = await exportCapture(clip, { onProgress: (value) => fractions.push(value) });

  expect(outcome).toBe('completed');
  const [{ frames, audio }] = services.media.writtenVideos;
  expect(frames).toHaveLength(60);
  expect(audio!.samples.length / audio!.channelCount / audio!.sampleRate).toBe(2);
  expect(frames[30]).toMatchObject({
    timeMs: 1000,
    frame: { payload: { timeMs: 73_000, tilt: { rollDegrees: 30 }, hasWatermark: true } },
  });
  expect(fractions).toEqual(Array.from({ length: 61 }, (_, index) => index / 60));
});

test('each frame of a clip is cropped by the zoom that was set at its source time', async () => {
  const cropRect = { x: 0.25, y: 0, width: 0.5, height: 1 };
  const zoomSamples = [{ timeMs: 1000, zoomFactor: 2 }];
  await exportCapture(createTestClip({ cropRect, zoomSamples }));
  const { requests } = services.render.sessions[0];
  expect(requests[29].framing.cropRect).toEqual(cropRect);
  expect(requests[30].framing.cropRect).toEqual({ x: 0.375, y: 0.25, width: 0.25, height: 0.5 });
});

test.each([0, 0.5, 149 / 150])('cancelling at progress %d leaves no file', async (limit) => {
  const controller = new AbortController();
  const outcome = await exportCapture(createTestClip(), {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= limit && controller.abort(),
  });
  expect(outcome).toBe('cancelled');
  expect(services.render.sessions[0].requests).toHaveLength(Math.round(limit * 150) + 1);
  expect(await services.files.hasFile(OUTPUT_PATH)).toBe(false);
});

test.each(['readFrame', 'renderVideoFrame', 'writeFrame', 'finish'])(
  'a failure of %s is reported, leaves no file and keeps the source',
  async (methodName) => {
    const error = new AppError('storage-full', methodName);
    const fault = { [methodName]: () => Promise.reject(error) };
    const { media, render, files } = services;
    const { openVideoReader, openVideoWriter } = media;
    const { openSession } = render;
    media.openVideoReader = async (options) => ({ ...(await openVideoReader(options)), ...fault });
    media.openVideoWriter = async (options) => ({ ...(await openVideoWriter(options)), ...fault });
    render.openSession = (options) => ({ ...openSession(options), ...fault });

    const clip = createTestClip();
    await expect(exportCapture(clip)).rejects.toBe(error);
    expect(await files.hasFile(OUTPUT_PATH)).toBe(false);
    expect(await files.hasFile(clip.sourceUri)).toBe(true);
  },
);

test('a photo export that fills the disk leaves no partial file', async () => {
  vi.spyOn(services.files, 'writeFile').mockImplementation(async (path) => {
    services.files.contents.set(path, Uint8Array.of(1));
    throw new AppError('storage-full', 'disk is full');
  });
  await expect(exportCapture(createTestPhoto())).rejects.toMatchObject({ code: 'storage-full' });
  expect(await services.files.hasFile(OUTPUT_PATH)).toBe(false);
});

test('an animated photo renders one frame handle, and its sweep starts at the edited tilt', async () => {
  const editedTilt = { pitchDegrees: 5, rollDegrees: -10 };
  await exportCapture(createAnimatedPhoto(createTestPhoto({ editedTilt })));
  const [{ options, requests }] = services.render.sessions;
  expect(options.loopDurationMs).toBe(4000);
  expect(requests).toHaveLength(120);
  expect(new Set(requests.map((request) => request.frame)).size).toBe(1);
  expect(requests[0].tilt).toEqual(editedTilt);
});

test('writeThumbnail renders the first trimmed frame with the effect and no watermark', async () => {
  const clip = createTestClip({ trimStartMs: 2000, tiltSamples: TILT_SAMPLES });
  await writeThumbnail(services, clip, FREE, OUTPUT_PATH);
  expect(services.render.sessions[0].requests).toMatchObject([
    {
      frame: { payload: 2000 },
      effect: { intensity: 70 },
      tilt: { rollDegrees: 20 },
      hasWatermark: false,
    },
  ]);
});

test('writeOriginalPhoto keeps the framing and drops effect and watermark', async () => {
  const framing = { cropRect: { x: 0.25, y: 0, width: 0.5, height: 1 }, isMirrored: true };
  await writeOriginalPhoto(services, createTestPhoto(framing), OUTPUT_PATH);
  expect(services.render.sessions[0].requests).toMatchObject([
    { framing, effect: { intensity: 0, glowId: null }, hasWatermark: false },
  ]);
});

test('importPhoto leaves no file when the photo is rejected', async () => {
  const result = importPhoto(services, 'memory:missing', OUTPUT_PATH, DEFAULT_CAPTURE_SETTINGS);
  await expect(result).rejects.toMatchObject({ code: 'media-undecodable' });
  expect(await services.files.hasFile(OUTPUT_PATH)).toBe(false);
});
