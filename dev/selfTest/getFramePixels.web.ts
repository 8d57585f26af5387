import type { FrameHandle } from '@/services/RenderService';

export function getFramePixels(frame: FrameHandle): Uint8Array {
  const readPixels = frame.payload as () => Uint8ClampedArray;
  return new Uint8Array(readPixels());
}
