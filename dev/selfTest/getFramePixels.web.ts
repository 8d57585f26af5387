import type { FrameHandle } from '@/services/RenderService';

export function getFramePixels(frame: FrameHandle): Uint8Array {
  return frame.payload as Uint8Array;
}
