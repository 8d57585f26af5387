// Runs in Chromium, on the production preview engine and inference worker.
import type { SkImage } from '@shopify/react-native-skia';

import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import { FULL_FRAMING, type Size } from '@/domain/geometry';
import { UPRIGHT_TILT } from '@/domain/tilt';
import type { VisionResult } from '@/domain/vision';
import { createWebGlDevice } from '@/platform/web/render/createWebGlDevice';
import { createWebRenderHost } from '@/platform/web/render/createWebRenderHost';
import type { ViewDescription } from '@/rendering/engine/engineTypes';
import { createPreviewEngine } from '@/rendering/engine/previewEngine';
import { readVisionPicture } from '@/rendering/engine/readPictures';
import { replaceFrame } from '@/rendering/engine/replaceFrame';
import {
  advanceTracking,
  createStream,
  getScene,
  setSource,
  setVisionResult,
  type Stream,
} from '@/rendering/engine/stream';
import { drawProgram } from '@/rendering/graphics/drawProgram';
import {
  createGraphicsContext,
  releaseTargets,
  renderPass,
} from '@/rendering/graphics/graphicsContext';
import { readImagePixels } from '@/rendering/graphics/imagePixels';
import { planPersonLayer } from '@/rendering/renderFrame';
import { createSource, prepareSourceTexture } from '@/rendering/source';
import { DEFAULT_SESSION_OPTIONS } from '@/services/RenderService';

import {
  createInferenceService,
  loadCanvasKit,
} from '../../../scripts/browser/page/loadRenderService';

export interface FrameObservation extends Size {
  result: VisionResult;
  /** How much of the source each output pixel keeps, from 0 to 255. */
  matte: Uint8Array;
}

type Png = Uint8Array<ArrayBuffer>;

interface ObservedStream {
  /** Analyses the stream's next frame with background-only on. */
  observeFrame(png: Png, timeMs: number): Promise<FrameObservation>;
  /** Previews a still camera picture, and returns each view at `durationMs` as a data URL. */
  renderPreview(
    png: Png,
    effect: EffectSettings,
    views: ViewDescription[],
    durationMs: number,
  ): Promise<string[]>;
  close(): void;
}

declare global {
  var openObservedStream: () => Promise<ObservedStream>;
}

/** Lets tracking settle. It is odd, because tiles show every second frame. */
const PREVIEW_STEP_COUNT = 5;

const inference = createInferenceService();
const viewCanvases = new Map<number, HTMLCanvasElement>();
const rendererPromise = loadCanvasKit().then((canvasKit) => {
  const device = createWebGlDevice(canvasKit, {
    onContextLost: reportError,
    onContextRestored() {},
  });
  const host = createWebRenderHost(canvasKit, device, viewCanvases);
  return { host, sharedGraphics: createGraphicsContext(host) };
});

/**
 * Returns the alpha of the person layer, drawn on its own. Finished pictures cannot give it: a look
 * leaves some pixels unchanged, and is shaded without the face map behind a person.
 */
function readPersonOpacity(stream: Stream, timeMs: number): Uint8Array {
  const { graphics } = stream;
  const effect = { ...DEFAULT_EFFECT_SETTINGS, glowId: null, backgroundOnly: true };
  const tracking = advanceTracking(stream, {
    effect,
    timeMs,
    tilt: UPRIGHT_TILT,
    hasWatermark: false,
  });
  const scene = getScene(stream);
  const { size } = scene.source;
  const sourceMap = prepareSourceTexture(graphics, scene.source, { name: 'source', size });
  const layer = planPersonLayer(scene, { effect, tracking }, { size, sourceMap, isTile: false });
  const image = renderPass(graphics, { name: 'person/opacity', size }, (canvas) => {
    canvas.clear(new Float32Array(4));
    layer?.calls.forEach((call) => drawProgram(graphics, canvas, size, call));
  });
  return readImagePixels(image).filter((_, index) => index % 4 === 3);
}

globalThis.openObservedStream = async () => {
  const { host, sharedGraphics } = await rendererPromise;
  const stream = createStream(sharedGraphics, DEFAULT_SESSION_OPTIONS);
  const session = inference.openSession();
  let image: SkImage | undefined;

  async function loadImage(png: Png): Promise<SkImage> {
    const bitmap = await createImageBitmap(new Blob([png]));
    const { width, height } = bitmap;
    return (image = replaceFrame(host, { width, height, payload: bitmap }, image));
  }

  return {
    async observeFrame(png, timeMs) {
      const source = createSource(await loadImage(png), 0, FULL_FRAMING);
      setSource(stream, source);
      const input = { ...readVisionPicture(stream), timeMs, needsPersonMask: true };
      const result = await session.analyzeFrame(input);
      setVisionResult(stream, result);
      return { ...source.size, result, matte: readPersonOpacity(stream, timeMs) };
    },
    async renderPreview(png, effect, views, durationMs) {
      const frame = {
        image: await loadImage(png),
        clockwiseDegrees: 0,
        isMirrored: false,
        zoomFactor: 1,
      };
      const { commands, renderPreviewFrame } = createPreviewEngine(host, stream);
      commands.setPreviewParameters(effect, frame.image.width() / frame.image.height());
      stream.views = views;
      for (const { viewId } of views) viewCanvases.set(viewId, document.createElement('canvas'));
      for (let step = 0; step <= PREVIEW_STEP_COUNT; step++) {
        const timeMs = (durationMs * step) / PREVIEW_STEP_COUNT;
        const { visionInput } = renderPreviewFrame({ ...frame, timeMs });
        if (visionInput) setVisionResult(stream, await session.analyzeFrame(visionInput));
        commands.requestPreviewVisionInput();
      }
      return views.map(({ viewId }) => viewCanvases.get(viewId)!.toDataURL());
    },
    close() {
      session.close();
      image?.dispose();
      releaseTargets(stream.graphics);
    },
  };
};
