import type { SkPicture } from '@shopify/react-native-skia';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';

import type { EffectSettings } from '@/domain/effects';
import type { Size } from '@/domain/geometry';
import type * as RenderServiceModule from '@/platform/native/render/createNativeRenderService';
import type { SkiaApi } from '@/rendering/graphics/graphicsContext';
import { createImageFromPixels, readImagePixels } from '@/rendering/graphics/imagePixels';
import type { InferenceService } from '@/services/InferenceService';
import type { RenderOutput } from '@/services/RenderService';

import { createFakeNativeSkia, type FakeNativeSkia } from './createFakeNativeSkia';
import { createFakeWorklets, type FakeWorklets } from './createFakeWorklets';
import { createModuleLoader } from './createModuleLoader';
import { markNativeObject } from './serialization';
import { createPartialFake } from '../createPartialFake';

export interface Picture extends Size {
  pixels: Uint8Array;
}

type FrameMetadata = Partial<Pick<Frame, 'orientation' | 'isMirrored'>>;

export interface RenderFixture {
  render: RenderServiceModule.NativeRenderService;
  nativeSkia: FakeNativeSkia;
  runtimes: FakeWorklets;
  /** Camera frames and native buffers that were not released. */
  openHandles: Set<object>;
  /** Returns the picture that the view shows, updated in place. */
  attachView(output: RenderOutput, size: Size, tileEffect?: EffectSettings): Picture;
  deliverFrame(picture: Picture, metadata?: FrameMetadata): void;
}

/** The phone's `RenderService`, compiled by Babel, with each worklet runtime in its own context. */
export function createRenderFixture(
  cpuSkia: SkiaApi,
  inference: InferenceService,
  requireModule = createModuleLoader(),
): RenderFixture {
  const runtimes = createFakeWorklets();
  const nativeSkia = createFakeNativeSkia(cpuSkia, runtimes.getCurrentRuntimeName);
  const views: Picture[] = [];
  const openHandles = new Set<object>();

  function setJsiProperty(viewId: number, _name: string, picture: unknown) {
    const view = views[viewId];
    const surface = cpuSkia.Surface.Make(view.width, view.height)!;
    surface.getCanvas().drawPicture(nativeSkia.unwrapValue(picture) as SkPicture);
    const image = surface.makeImageSnapshot();
    view.pixels = readImagePixels(image);
    image.dispose();
    surface.dispose();
  }

  function openHandle() {
    const releaseHandle = () => {
      if (!openHandles.delete(releaseHandle)) throw new Error('A handle was released twice');
    };
    openHandles.add(releaseHandle);
    return releaseHandle;
  }

  const { createNativeRenderService } = requireModule<typeof RenderServiceModule>(
    '@/platform/native/render/createNativeRenderService',
  );
  const render = createNativeRenderService(
    { ...runtimes, skia: nativeSkia.skia, skiaViewApi: markNativeObject({ setJsiProperty }) },
    inference,
    1,
  );
  const frameOutput = createPartialFake<CameraFrameOutput>({ thread: undefined });
  render.frameSink.attachOutput(frameOutput);

  return {
    render,
    nativeSkia,
    runtimes,
    openHandles,
    attachView(output, { width, height }, tileEffect) {
      const viewId = views.push({ width, height, pixels: new Uint8Array() }) - 1;
      const view = { viewId, width, height, tileEffect: tileEffect ?? null };
      render.attachView(output, view, { width, height });
      return views[viewId];
    },
    deliverFrame(picture, { orientation = 'up', isMirrored = false } = {}) {
      const createImage: unknown = () => createImageFromPixels(cpuSkia, picture.pixels, picture);
      const frame = createPartialFake<Frame>({
        orientation,
        isMirrored,
        dispose: openHandle(),
        getNativeBuffer: () => ({ pointer: createImage as bigint, release: openHandle() }),
      });
      runtimes.deliverFrame(frameOutput, frame);
    },
  };
}
