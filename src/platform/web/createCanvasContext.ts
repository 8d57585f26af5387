import type { Size } from '@/domain/geometry';

export function createCanvasContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const canvas = new OffscreenCanvas(Math.round(width), Math.round(height));
  // Every drawing is read back by an encoder, so the pixels stay in main memory.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a 2D context of ${canvas.width}x${canvas.height}`);
  return context;
}
