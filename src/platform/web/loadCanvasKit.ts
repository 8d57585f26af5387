import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { CanvasKit } from 'canvaskit-wasm';
import { Asset } from 'expo-asset';

/** React Native Skia's package root reads the global `CanvasKit` when it is imported. */
export async function loadCanvasKit(): Promise<CanvasKit> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro registers assets by require.
  const { uri } = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm'));
  await LoadSkiaWeb({ locateFile: () => uri });
  return globalThis.CanvasKit;
}
