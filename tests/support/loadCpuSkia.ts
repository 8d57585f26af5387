import { createRequire } from 'node:module';

import type { SkiaApi } from '@/rendering/graphics/graphicsContext';

const SKIA_WEB_DIRECTORY = '@shopify/react-native-skia/lib/commonjs/skia/web';
const requirePackage = createRequire(import.meta.url);

/** Returns React Native Skia's API on CanvasKit's CPU back end. */
export async function loadCpuSkia(): Promise<SkiaApi> {
  const canvasKit = await requirePackage('canvaskit-wasm/bin/full/canvaskit')();
  // Parts of the library read the global instead of their argument.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  const skia: SkiaApi = requirePackage(SKIA_WEB_DIRECTORY).JsiSkApi(canvasKit);
  const { JsiSkSurface } = requirePackage(`${SKIA_WEB_DIRECTORY}/JsiSkSurface`);
  // CanvasKit's default surface is unpremultiplied, which corrupts passes that store data in alpha.
  skia.Surface.Make = (width, height) => {
    const memory = canvasKit.Malloc(Uint8Array, 4 * width * height);
    memory.toTypedArray().fill(0);
    const { AlphaType, ColorSpace, ColorType } = canvasKit;
    const format = {
      alphaType: AlphaType.Premul,
      colorSpace: ColorSpace.SRGB,
      colorType: ColorType.RGBA_8888,
    };
    const surface = canvasKit.MakeRasterDirectSurface(
      { width, height, ...format },
      memory,
      4 * width,
    );
    return Object.assign(new JsiSkSurface(canvasKit, surface), {
      dispose() {
        surface.delete();
        canvasKit.Free(memory);
      },
    });
  };
  return skia;
}
