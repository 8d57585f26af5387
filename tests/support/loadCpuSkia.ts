import { createRequire } from 'node:module';

import type { SkiaApi } from '@/rendering/graphics/graphicsContext';

const requirePackage = createRequire(import.meta.url);

/** Returns React Native Skia's API on CanvasKit's CPU back end. */
export async function loadCpuSkia(): Promise<SkiaApi> {
  const canvasKit = await requirePackage('canvaskit-wasm/bin/full/canvaskit')();
  // Parts of the library read the global instead of their argument.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  return requirePackage('@shopify/react-native-skia/lib/commonjs/skia/web').JsiSkApi(canvasKit);
}
