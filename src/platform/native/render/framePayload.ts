import type { SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/domain/errors';
import { awaitWithTimeout } from '@/domain/timeout';
import type { SkiaApi } from '@/rendering/graphics/graphicsContext';
import { createImageFromPixels, readImagePixels } from '@/rendering/graphics/imagePixels';
import type { FrameHandle } from '@/services/RenderService';

/** `FrameHandle.payload` on iOS and Android. */
export type NativeFramePayload =
  /** Tightly packed, opaque RGBA that spans its whole buffer. */
  | { kind: 'pixels'; pixels: Uint8Array }
  /** An upright sRGB JPEG. */
  | { kind: 'file'; uri: string };

/** On Android, Skia's read of a missing file never settles. */
const READ_TIMEOUT_MS = 5000;

async function loadImageFile(skia: SkiaApi, uri: string) {
  const data = await awaitWithTimeout(skia.Data.fromURI(uri), READ_TIMEOUT_MS, 'Data.fromURI');
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('media-undecodable', `Skia cannot decode uri (${uri})`);
  return image;
}

/**
 * Returns the frame with a CPU image as its payload. Such an image belongs to no GPU context and
 * crosses runtimes by reference, whereas a typed array is copied twice. The receiver disposes it.
 */
export async function convertToImageFrame(skia: SkiaApi, frame: FrameHandle): Promise<FrameHandle> {
  const payload = frame.payload as NativeFramePayload;
  const image =
    payload.kind === 'pixels'
      ? createImageFromPixels(skia, payload.pixels, frame)
      : await loadImageFile(skia, payload.uri);
  return { ...frame, payload: image };
}

/** The inverse of `convertToImageFrame`. Disposes the image. */
export function convertToPixelFrame(frame: FrameHandle): FrameHandle {
  const image = frame.payload as SkImage;
  try {
    const payload: NativeFramePayload = { kind: 'pixels', pixels: readImagePixels(image) };
    return { ...frame, payload };
  } finally {
    image.dispose();
  }
}

export function getFramePixels(frame: FrameHandle): Uint8Array {
  const payload = frame.payload as NativeFramePayload;
  if (payload.kind === 'pixels') return payload.pixels;
  throw new Error('frame must come from renderVideoFrame or a VideoReader');
}
