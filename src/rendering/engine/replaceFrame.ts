'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import type { FrameHandle } from '@/services/RenderService';

import type { RenderHost } from './engineTypes';

/** Loads `frame`, and reuses or disposes `previousImage`. After a failure, the caller still owns it. */
export function replaceFrame(
  host: RenderHost,
  frame: FrameHandle,
  previousImage: SkImage | undefined,
): SkImage {
  const image = host.loadFrame(frame, previousImage);
  if (image !== previousImage) previousImage?.dispose();
  return image;
}
