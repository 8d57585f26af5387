import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import { FULL_FRAMING } from '@/domain/geometry';
import type { VisionResult } from '@/domain/vision';
import { createRenderEngine } from '@/rendering/engine/createRenderEngine';
import type { ExecuteCommand } from '@/rendering/engine/engineTypes';
import { runCommand } from '@/rendering/engine/runCommand';
import { GLOWS } from '@/rendering/glows';
import { LOOKS } from '@/rendering/looks';
import { createRenderCore } from '@/rendering/service/createRenderCore';
import type { InferenceService } from '@/services/InferenceService';
import {
  DEFAULT_SESSION_OPTIONS,
  type FrameHandle,
  type RenderRequest,
  type RenderService,
} from '@/services/RenderService';
import { VERTEX_REGIONS } from '@/vision/faceTopology';

import { createNativeRenderHost } from './createNativeRenderHost';
import { convertToImageFrame, convertToPixelFrame, type NativeFramePayload } from './framePayload';
import { loadCpuSkia } from '../../../../tests/support/loadCpuSkia';
import {
  createRenderFixture,
  type Picture,
} from '../../../../tests/support/worklets/createRenderFixture';

const CPU_RENDERING_TIMEOUT_MS = 180_000;
const SIZE = { width: 24, height: 32 };
const NO_EFFECT: EffectSettings = { ...DEFAULT_EFFECT_SETTINGS, intensity: 0 };
const FULL_EFFECT: EffectSettings = {
  ...DEFAULT_EFFECT_SETTINGS,
  glowId: 'sparkles',
  backgroundOnly: true,
};
const SESSION_OPTIONS = { ...DEFAULT_SESSION_OPTIONS, randomSeed: 7 };

/** One face whose vertices lie on a spiral, and a person in the right half. */
const VISION_RESULT: VisionResult = {
  faces: [
    {
      positions: Float32Array.from(
        VERTEX_REGIONS.flatMap((_, index) => [Math.cos(index), Math.sin(index)]),
        (value, index) => 0.3 + (value * index) / 4000,
      ),
      normals: Float32Array.from(VERTEX_REGIONS.flatMap(() => [0.6, 0, 0.8])),
      triangleIndices: Uint16Array.from({ length: 1200 }, (_, index) => index / 3 + (index % 3)),
      mouthOpenness: 0,
      opacity: 1,
    },
  ],
  personMask: { width: 2, height: 2, values: Uint8Array.of(0, 255, 0, 255) },
  isPersonDetected: true,
};
const inference: InferenceService = {
  openSession: () => ({ analyzeFrame: async () => VISION_RESULT, close() {} }),
};

const cpuSkia = await loadCpuSkia();
const letterFile = await sharp(
  Buffer.from(
    `<svg width="24" height="32"><path fill="#235" d="M0 0H24V32H0z"/>
      <path fill="#fc8" d="M4 4H20V8H8V14H16V18H8V28H4z"/></svg>`,
  ),
).toBuffer();
const letter = await decodePicture(sharp(letterFile));

async function decodePicture(image: ReturnType<typeof sharp>): Promise<Picture> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: new Uint8Array(data) };
}

function createRequest(
  effect: EffectSettings,
  payload: NativeFramePayload = { kind: 'pixels', pixels: letter.pixels },
): RenderRequest {
  return {
    frame: { ...SIZE, payload },
    framing: FULL_FRAMING,
    effect,
    timeMs: 500,
    tilt: { pitchDegrees: 10, rollDegrees: -5 },
    hasWatermark: effect.intensity > 0,
  };
}

async function startPreview(effect: EffectSettings, isMirrored = false) {
  const fixture = createRenderFixture(cpuSkia, inference);
  const { render, runtimes } = fixture;
  const view = fixture.attachView(render.preview, SIZE);
  const setEffect = (nextEffect: EffectSettings) =>
    render.preview.setParameters({ effect: nextEffect, aspectRatio: SIZE.width / SIZE.height });
  setEffect(effect);
  render.frameSink.startStream({ isMirrored });
  await runtimes.waitUntilIdle();

  async function renderFrame(...frame: Parameters<typeof fixture.deliverFrame>) {
    fixture.deliverFrame(...frame);
    await runtimes.waitUntilIdle();
  }
  return { ...fixture, view, setEffect, renderFrame };
}

describe('sessions', { timeout: CPU_RENDERING_TIMEOUT_MS }, () => {
  test('worklets give the pixels of a direct call, with face, mask, glow and watermark', async () => {
    const renderFrame = (service: RenderService, request: RenderRequest) =>
      service.openSession(SESSION_OPTIONS).renderVideoFrame(request, { width: 96, height: 128 });
    const getPixels = ({ payload }: FrameHandle) => Buffer.from((payload as Picture).pixels);
    const request = createRequest(FULL_EFFECT);

    const host = createNativeRenderHost(cpuSkia, { viewSizes: new Map(), pendingPictures: [] });
    const { commands } = createRenderEngine(host, 0);
    const executeCommand = (async (name, ...values) =>
      runCommand(commands, name, values)) as ExecuteCommand;
    const directFrame = await renderFrame(createRenderCore(executeCommand, inference).service, {
      ...request,
      frame: await convertToImageFrame(cpuSkia, request.frame),
    });
    const expected = getPixels(convertToPixelFrame(directFrame));

    const workletFrame = await renderFrame(createRenderFixture(cpuSkia, inference).render, request);
    expect(getPixels(workletFrame).equals(expected)).toBe(true);
    expect(new Set(expected).size).toBeGreaterThan(100);
  });

  test('a photo file is read once for a view, a tile and an export', async () => {
    const { render, nativeSkia, runtimes, attachView } = createRenderFixture(cpuSkia, inference);
    nativeSkia.files.set('file:///photo', new Uint8Array(letterFile));
    const request = createRequest(NO_EFFECT, { kind: 'file', uri: 'file:///photo' });
    const session = render.openSession(SESSION_OPTIONS);
    const view = attachView(session, { width: 24, height: 16 });
    const tiles = [NO_EFFECT, DEFAULT_EFFECT_SETTINGS].map((effect) =>
      attachView(session, SIZE, effect),
    );
    await session.presentFrame(request);
    const exportedFile = await session.encodeImage(request, SIZE, 'png');
    const jpegFile = await session.encodeImage(request, SIZE, 'jpeg');
    await session.close();
    await runtimes.waitUntilIdle();

    const center = sharp(letterFile).extract({ left: 0, top: 8, width: 24, height: 16 });
    expect(view).toEqual(await decodePicture(center));
    expect(tiles[0].pixels).not.toEqual(tiles[1].pixels);
    expect(await decodePicture(sharp(exportedFile))).toEqual(letter);
    expect(await sharp(jpegFile).metadata()).toMatchObject({ format: 'jpeg', ...SIZE });
    expect(nativeSkia.callCounts.get('Data.fromURI')).toBe(1);
  });

  test('a failed command rejects with its message, and the next one runs', async () => {
    const session = createRenderFixture(cpuSkia, inference).render.openSession(SESSION_OPTIONS);
    const request = createRequest(NO_EFFECT);
    const emptySize = { width: 0, height: 0 };
    await expect(session.renderVideoFrame(request, emptySize)).rejects.toThrow('outputSize (0x0)');
    expect(await session.renderVideoFrame(request, SIZE)).toEqual(request.frame);
  });
});

describe('preview', { timeout: CPU_RENDERING_TIMEOUT_MS }, () => {
  test.each([false, true])(
    'shows every orientation upright, isMirrored: %s',
    async (isMirrored) => {
      const { view, renderFrame } = await startPreview(NO_EFFECT, isMirrored);
      const expected = await decodePicture(sharp(letterFile).flop(isMirrored));
      for (const [index, orientation] of (['up', 'right', 'down', 'left'] as const).entries()) {
        for (const isBufferMirrored of [false, true]) {
          const uprightFile = await sharp(letterFile).flop(isBufferMirrored).toBuffer();
          const buffer = await decodePicture(sharp(uprightFile).rotate(index * 90));
          view.pixels = new Uint8Array();
          await renderFrame(buffer, { orientation, isMirrored: isBufferMirrored });
          expect(view, `${orientation}, isBufferMirrored: ${isBufferMirrored}`).toEqual(expected);
        }
      }
    },
  );

  test('drops a frame that arrives while the renderer is busy or the camera is stopped', async () => {
    const { render, nativeSkia, openHandles, deliverFrame, renderFrame } =
      await startPreview(NO_EFFECT);
    deliverFrame(letter);
    await renderFrame(letter);
    await render.frameSink.stopStream();
    await renderFrame(letter);

    expect(nativeSkia.callCounts.get('Image.MakeImageFromNativeBuffer')).toBe(1);
    expect(openHandles.size).toBe(0);
  });

  test('reports a failed buffer import, releases the frame and recovers', async () => {
    const { render, nativeSkia, openHandles, renderFrame } = await startPreview(NO_EFFECT);
    nativeSkia.failingCallName = 'Image.MakeImageFromNativeBuffer';
    await renderFrame(letter);
    expect(render.preview.getStatus()).toMatchObject({
      hasFrame: false,
      error: { message: 'Image.MakeImageFromNativeBuffer failed' },
    });
    expect(openHandles.size).toBe(0);

    nativeSkia.failingCallName = null;
    await renderFrame(letter);
    expect(render.preview.getStatus()).toMatchObject({ hasFrame: true, error: null });
  });

  test('leaks nothing in 1000 frames with every look and glow and with failing draws', async () => {
    const { render, nativeSkia, openHandles, attachView, setEffect, renderFrame } =
      await startPreview(FULL_EFFECT);
    nativeSkia.isDrawingEnabled = false;
    attachView(render.preview, SIZE, FULL_EFFECT);
    let timeMs = 0;
    vi.spyOn(performance, 'now').mockImplementation(() => timeMs);
    onTestFinished(() => void vi.restoreAllMocks());
    const errorMessages = new Set<string | undefined>();

    async function countResourcesAfter(frameCount: number) {
      for (let index = frameCount - 1; index >= 0; index--) {
        timeMs += 1000 / 30;
        const lookId = LOOKS[index % LOOKS.length].id;
        setEffect({ ...FULL_EFFECT, lookId, glowId: GLOWS[index % GLOWS.length].id });
        nativeSkia.failingCallName = index % 29 === 28 ? 'Canvas.drawPaint' : null;
        await renderFrame(letter);
        errorMessages.add(render.preview.getStatus().error?.message);
      }
      return {
        liveObjectCount: nativeSkia.liveObjects.size,
        compileCount: nativeSkia.callCounts.get('RuntimeEffect.Make'),
      };
    }
    const initialCounts = await countResourcesAfter(100);

    expect(await countResourcesAfter(900)).toEqual(initialCounts);
    expect(openHandles.size).toBe(0);
    expect(errorMessages).toEqual(new Set([undefined, 'Canvas.drawPaint failed']));
    expect([...nativeSkia.callsOutsideRenderRuntime]).toEqual(['ui: Picture.dispose']);
    expect((await render.preview.getSnapshot()).trackingSnapshot).not.toBeNull();
  });
});
