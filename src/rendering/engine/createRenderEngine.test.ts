import { describe, expect, test, vi } from 'vitest';

import { FULL_FRAMING, type Size } from '@/domain/geometry';
import type { RenderSessionOptions } from '@/services/RenderService';
import { createFaceMesh } from '@/vision/faceMesh';

import { loadCpuSkia } from '../../../tests/support/loadCpuSkia';
import {
  createCpuHost,
  createFrameParameters,
  SESSION_OPTIONS,
} from '../../../tests/support/rendering/createCpuHost';
import {
  createPicture,
  createSquarePainter,
  measureDifference,
  paintBall,
  readColor,
  type TestPicture,
} from '../../../tests/support/rendering/testPictures';
import { createNeutralLandmarks } from '../../../tests/support/vision/createFakeModels';
import { LOOKS } from '../looks';
import { createRenderEngine } from './createRenderEngine';
import { PREVIEW_STREAM_ID, type CameraFrame, type FrameParameters } from './engineTypes';

vi.mock('@/rendering/graphics/drawProgram', async (importOriginal) =>
  (await import('../../../tests/support/rendering/limitPassSizes')).limitPassSizes(importOriginal),
);

const skia = await loadCpuSkia();
const SIZE = { width: 96, height: 96 };
const BALL = createPicture(SIZE, paintBall);
const paintSquare = createSquarePainter(0.25, 0.25, 0.5);
const NO_EFFECT = createFrameParameters({ intensity: 0 });

function openSession(picture: TestPicture, options: Partial<RenderSessionOptions> = {}) {
  const { commands } = createRenderEngine(createCpuHost(skia), 0);
  commands.openStream(1, { ...SESSION_OPTIONS, ...options });
  commands.setFrame(1, picture, FULL_FRAMING);
  const renderPicture = (parameters: FrameParameters, { width, height } = SIZE) =>
    commands.renderVideoFrame(1, parameters, { width, height }) as TestPicture;
  return { commands, renderPicture };
}

function openPreview({ effect }: FrameParameters, size = SIZE) {
  const host = createCpuHost(skia);
  const { commands, renderPreviewFrame } = createRenderEngine(host, 7);
  commands.setPreviewParameters(effect, size.width / size.height);
  commands.setViews(PREVIEW_STREAM_ID, [{ viewId: 1, ...size, tileEffect: null }]);
  function submitFrame(picture: TestPicture, changes: Partial<CameraFrame> = {}) {
    const image = host.loadFrame(picture);
    const frame = { image, clockwiseDegrees: 0, isMirrored: false, zoomFactor: 1, timeMs: 0 };
    const report = renderPreviewFrame({ ...frame, ...changes });
    image.dispose();
    return { report, ...host.presentations.at(-1)! };
  }
  return { host, commands, submitFrame };
}

describe('preview', () => {
  const marked = createPicture({ width: 8, height: 4 }, (x, y) => [
    x < 0.25 && y < 0.5 ? 255 : 0,
    0,
    0,
  ]);

  test.each([
    [0, false, 0, 0],
    [90, false, 3, 0],
    [180, false, 7, 3],
    [270, false, 0, 7],
    [0, true, 7, 0],
    [90, true, 0, 0],
    [180, true, 0, 3],
    [270, true, 3, 7],
  ])(
    'rotation %i, mirrored %s moves the first corner to (%i, %i)',
    (clockwiseDegrees, isMirrored, x, y) => {
      const size = clockwiseDegrees % 180 ? { width: 4, height: 8 } : { width: 8, height: 4 };
      const { picture } = openPreview(NO_EFFECT, size).submitFrame(marked, {
        clockwiseDegrees,
        isMirrored,
      });
      expect(readColor(picture, x, y)).toEqual([255, 0, 0]);
    },
  );

  test('zoom crops the centre of the visible region', () => {
    const ramp = createPicture({ width: 200, height: 100 }, (x) => [Math.floor(200 * x), 0, 0]);
    const { picture } = openPreview(NO_EFFECT, { width: 50, height: 50 }).submitFrame(ramp, {
      zoomFactor: 2,
    });
    expect([readColor(picture, 0, 0)[0], readColor(picture, 49, 0)[0]]).toEqual([75, 124]);
  });

  test('a larger still with other noise matches the preview through its snapshot', () => {
    const parameters = createFrameParameters({ glowId: 'sparkles' });
    const preview = openPreview(NO_EFFECT);
    preview.submitFrame(BALL);
    preview.commands.setPreviewParameters(parameters.effect, 1);
    const { picture } = preview.submitFrame(createPicture(SIZE, paintSquare, 1, 1), {
      timeMs: 350,
    });
    const { timeMs, trackingSnapshot } = JSON.parse(
      JSON.stringify(preview.commands.getPreviewSnapshot()),
    );

    // The session has another randomSeed, so only the snapshot can give it the same sparkles.
    const still = createPicture({ width: 288, height: 288 }, paintSquare, 1, 2);
    const { renderPicture } = openSession(still, { trackingSnapshot, startTimeMs: timeMs });
    const withoutGlow = renderPicture(createFrameParameters({}, { timeMs }));
    const difference = measureDifference(renderPicture({ ...parameters, timeMs }), picture);
    expect(difference).toBeLessThan(2);
    // Sparkles in other positions would raise the difference instead.
    expect(difference).toBeLessThan(0.6 * measureDifference(withoutGlow, picture));
  });

  test('at intensity 0, tiles drop the last face and still request the person mask', () => {
    const face = createFaceMesh(createNeutralLandmarks([48, 48], 60), SIZE, 1);
    const [withoutFace, withStaleFace] = [[], [face]].map((faces) => {
      const preview = openPreview(NO_EFFECT);
      const tileEffect = createFrameParameters().effect;
      const result = { faces, personMask: null, isPersonDetected: true };
      preview.commands.setViews(PREVIEW_STREAM_ID, [{ viewId: 1, ...SIZE, tileEffect }]);
      preview.commands.setVisionResult(PREVIEW_STREAM_ID, result);
      expect(preview.submitFrame(BALL).report.visionInput).toBeNull();
      return preview.submitFrame(BALL, { timeMs: 100 }).picture;
    });
    expect(measureDifference(withStaleFace, withoutFace)).toBe(0);

    const masked = openPreview(createFrameParameters({ intensity: 0, backgroundOnly: true }));
    expect(masked.submitFrame(BALL).report.visionInput?.needsPersonMask).toBe(true);
  });

  test('a view shows a look at once, and needs redraws until its large pattern is baked', () => {
    const preview = openPreview(createFrameParameters({ lookId: 'anodised-metal' }));
    const frames = [0, 1, 2, 3].map(() => preview.submitFrame(BALL));

    expect([frames[0], frames[3]].map(({ report }) => report.needsRedraw)).toEqual([true, false]);
    expect(measureDifference(frames[0].picture, BALL)).toBeGreaterThan(10);
  });

  test('inference continues after a draw that throws', () => {
    const preview = openPreview(createFrameParameters({ intensity: 0, backgroundOnly: true }));
    vi.spyOn(preview.host, 'presentViews').mockImplementationOnce(() => {
      throw new Error('The context is lost');
    });
    expect(() => preview.submitFrame(BALL)).toThrow('The context is lost');
    expect(preview.submitFrame(BALL).report.visionInput).not.toBeNull();
    expect(preview.submitFrame(BALL).report.visionInput).toBeNull();
  });

  test('a preview without views requests no inference', () => {
    const preview = openPreview(createFrameParameters({ intensity: 0, backgroundOnly: true }));
    preview.commands.setViews(PREVIEW_STREAM_ID, []);
    expect(preview.submitFrame(BALL).report.visionInput).toBeNull();
  });

  test('tiles share one atlas and compile one look per frame, after the first frame', () => {
    const preview = openPreview(NO_EFFECT);
    const tiles = LOOKS.slice(0, 2).map(({ id, index }) => ({
      viewId: index,
      width: 12,
      height: 16,
      tileEffect: createFrameParameters({ lookId: id }).effect,
    }));
    preview.commands.setViews(PREVIEW_STREAM_ID, tiles);
    const frames = [0, 100, 200, 300].map((timeMs) => preview.submitFrame(BALL, { timeMs }));
    expect(frames.map(({ layout }) => layout?.regions.length)).toEqual([undefined, 1, 1, 2]);
    expect(frames.map(({ report }) => report.needsRedraw)).toEqual([true, true, false, false]);
  });

  test.each([6, 24])('each of %i tiles shows every second frame, from one atlas', (length) => {
    const host = createCpuHost(skia);
    const { commands, renderPreviewFrame } = createRenderEngine(host, 0);
    const tileEffect = createFrameParameters().effect;
    const viewIds = Array.from({ length }, (_, viewId) => viewId);
    commands.setViews(
      PREVIEW_STREAM_ID,
      viewIds.map((viewId) => ({ viewId, width: 96 + viewId, height: 1, tileEffect })),
    );
    const frame = {
      image: host.loadFrame(BALL),
      clockwiseDegrees: 0,
      isMirrored: false,
      zoomFactor: 1,
    };
    for (const timeMs of [0, 33, 67, 100]) renderPreviewFrame({ ...frame, timeMs });

    const presentedIds = host.presentations.map(({ layout }) =>
      layout.regions.map(({ viewId }) => viewId),
    );
    expect(presentedIds).toEqual([viewIds, viewIds]);
  });
});

describe('session', () => {
  test('intensity 0 returns the source', () => {
    expect(measureDifference(openSession(BALL).renderPicture(NO_EFFECT), BALL)).toBe(0);
  });

  test('a loop ends where it starts, and compiles each program once', () => {
    const { renderPicture } = openSession(createPicture(SIZE, paintSquare), {
      startTimeMs: 1234,
      loopDurationMs: 4000,
    });
    const renderAtTime = (timeMs: number) =>
      renderPicture(createFrameParameters({ glowId: 'sparkles' }, { timeMs }));
    const start = renderAtTime(1234);
    using compile = vi.spyOn(skia.RuntimeEffect, 'Make');
    expect(measureDifference(renderAtTime(2000), start)).toBeGreaterThan(2);
    expect(measureDifference(renderAtTime(5233.9), start)).toBeLessThan(0.1);
    expect(compile).not.toHaveBeenCalled();
  });

  test('streams share the three most recent patterns, although their sizes round differently', () => {
    const host = createCpuHost(skia);
    const { commands } = createRenderEngine(host, 0);
    using createSurface = vi.spyOn(host, 'createSurface');
    const countSurfaces = (size: Size) => {
      createSurface.mockClear();
      commands.openStream(1, SESSION_OPTIONS);
      commands.setFrame(1, createPicture(size, paintBall), FULL_FRAMING);
      commands.renderVideoFrame(1, createFrameParameters(), { width: 1, height: 1 });
      commands.closeStream(1);
      return createSurface.mock.calls.length;
    };
    const counts = [100, 150, 200, 101, 250, 150].map((width) =>
      countSurfaces({ width, height: 100 }),
    );
    const isBaked = counts.map((count) => count > Math.min(...counts));
    expect(isBaked).toEqual([true, true, true, false, true, true]);
  });

  // On black, the dark outline in the first row is invisible.
  test.each([
    [0, 26],
    [255, 25],
  ])('the watermark is legible on level %i, at the bottom right', (level, firstRow) => {
    const flat = createPicture({ width: 500, height: 60 }, () => [level, level, level]);
    const output = openSession(flat).renderPicture({ ...NO_EFFECT, hasWatermark: true }, flat);
    const changedIndices = Array.from({ length: 500 * 60 }, (_, index) => index).filter(
      (index) => Math.abs(output.payload[4 * index] - level) > 40,
    );
    const columns = changedIndices.map((index) => index % 500);
    expect([Math.min(...columns), Math.max(...columns)]).toEqual([465, 484]);
    expect(Math.floor(changedIndices[0] / 500)).toBe(firstRow);
  });

  test('an image wider than a surface is assembled from blocks', async () => {
    const wide = createPicture({ width: 8544, height: 3 }, () => [128, 128, 128], 40);
    const payload = await openSession(wide).commands.encodeImage(1, NO_EFFECT, wide, 'png');
    expect(measureDifference({ ...wide, payload }, wide)).toBe(0);
  });

  test.each([0, -1, 1.5, NaN, 20_000])('an output side of %d is rejected', (side) => {
    const { commands } = openSession(BALL);
    expect(() => commands.encodeImage(1, NO_EFFECT, { width: side, height: side }, 'png')).toThrow(
      `outputSize (${side}x${side}) must have integer sides`,
    );
  });

  test('an unknown look is rejected with the allowed values', () => {
    expect(() =>
      openSession(BALL).renderPicture(createFrameParameters({ lookId: 'sepia' })),
    ).toThrow('lookId (sepia) must be one of: rainbow-sheen, chrome');
  });
});
