import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import type { Size } from '@/domain/geometry';
import { UPRIGHT_TILT } from '@/domain/tilt';
import type { FrameParameters, RenderHost, ViewLayout } from '@/rendering/engine/engineTypes';
import { readPixelsInBlocks } from '@/rendering/engine/readPictures';
import {
  createGraphicsContext,
  renderPass,
  type DrawCallback,
  type GraphicsContext,
  type SkiaApi,
} from '@/rendering/graphics/graphicsContext';
import { createImageFromPixels, readImagePixels } from '@/rendering/graphics/imagePixels';
import { DEFAULT_SESSION_OPTIONS, type RenderSessionOptions } from '@/services/RenderService';

import type { TestPicture } from './testPictures';

export const SESSION_OPTIONS: RenderSessionOptions = { ...DEFAULT_SESSION_OPTIONS, randomSeed: 1 };

export interface CpuHost extends RenderHost, GraphicsContext {
  presentations: { layout: ViewLayout; picture: TestPicture }[];
}

export function createFrameParameters(
  effect: Partial<EffectSettings> = {},
  changes: Partial<FrameParameters> = {},
): FrameParameters {
  return {
    effect: { ...DEFAULT_EFFECT_SETTINGS, ...effect },
    timeMs: 0,
    tilt: UPRIGHT_TILT,
    hasWatermark: false,
    ...changes,
  };
}

/** A host on CPU Skia. Its frames are `TestPicture`s, and its "encoded" images are raw pixels. */
export function createCpuHost(skia: SkiaApi): CpuHost {
  const readPixels = (graphics: GraphicsContext, size: Size, draw: DrawCallback) =>
    readImagePixels(renderPass(graphics, { name: 'output', size }, draw));
  const host: CpuHost = {
    ...createGraphicsContext({
      Skia: skia,
      createSurface: (width, height) => skia.Surface.Make(width, height),
      submitSurface: (surface) => surface.flush(),
    }),
    presentations: [],
    loadFrame: (frame) => createImageFromPixels(skia, frame.payload as Uint8Array, frame),
    presentViews(graphics, layout, draw) {
      const picture = { ...layout.size, payload: readPixels(graphics, layout.size, draw) };
      host.presentations.push({ layout, picture });
    },
    createVideoPayload: readPixels,
    encodeImage: readPixelsInBlocks,
  };
  return host;
}
