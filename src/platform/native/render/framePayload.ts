import type { SkData } from '@shopify/react-native-skia';

import { awaitWithTimeout } from '@/domain/timeout';
import type { SkiaApi } from '@/rendering/graphics/graphicsContext';
import type { FrameHandle } from '@/services/RenderService';

interface PixelsPayload {
  kind: 'pixels';
  /**
   * Tightly packed, opaque RGBA that spans its whole buffer. The array is never refilled, because
   * react-native-worklets caches a serialised value by identity.
   */
  pixels: Uint8Array;
}

/** `FrameHandle.payload` on iOS and Android. A file is an upright sRGB JPEG. */
export type NativeFramePayload = PixelsPayload | { kind: 'file'; uri: string };

/** The payload that the render runtime receives. The receiver disposes `data`. */
export type LoadedFramePayload = PixelsPayload | { kind: 'encoded'; data: SkData };

/** On Android, Skia's read of a missing file never settles. */
const READ_TIMEOUT_MS = 5000;

/** Reads a file into native memory, which crosses threads by reference. */
export async function loadFramePayload(skia: SkiaApi, frame: FrameHandle): Promise<FrameHandle> {
  const { width, height } = frame;
  const payload = frame.payload as NativeFramePayload;
  if (payload.kind === 'pixels') return { width, height, payload };
  const data = await awaitWithTimeout(skia.Data.fromURI(payload.uri), READ_TIMEOUT_MS, 'fromURI');
  return { width, height, payload: { kind: 'encoded', data } satisfies LoadedFramePayload };
}
