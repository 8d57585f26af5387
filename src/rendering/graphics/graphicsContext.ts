'worklet';

import type {
  ImageInfo,
  SkCanvas,
  Skia,
  SkImage,
  SkRuntimeEffect,
  SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

import { ALPHA_PREMULTIPLIED, COLOR_RGBA_8888 } from './skiaConstants';

/** The texture size that every supported GPU offers. */
export const MAX_SURFACE_DIMENSION_PX = 4096;

export type SkiaApi = typeof Skia;
export type DrawCallback = (canvas: SkCanvas) => void;

export interface GraphicsHost {
  Skia: SkiaApi;
  /** Every surface belongs to the same GPU context. */
  createSurface(width: number, height: number): SkSurface | null;
}

interface RenderTarget {
  surface: SkSurface;
  image: SkImage | null;
  contentKey: string | undefined;
}

/** Owns Skia objects. All streams share `programs` and `images`; each has its own `targets`. */
export interface GraphicsContext extends GraphicsHost {
  programs: Map<string, SkRuntimeEffect>;
  images: Map<string, SkImage>;
  targets: Map<string, RenderTarget>;
}

export interface PassTarget {
  /** Passes with the same name reuse one surface. */
  name: string;
  size: Size;
  /** If set, the pass is skipped while its target holds the result for the same key. */
  contentKey?: string;
}

export function validateSize(name: string, size: Size, maxDimensionPx: number): void {
  const isValid = [size.width, size.height].every(
    (length) => Number.isInteger(length) && length >= 1 && length <= maxDimensionPx,
  );
  if (!isValid) {
    throw new Error(
      `${name} (${size.width}x${size.height}) must have integer sides from 1 to ${maxDimensionPx}`,
    );
  }
}

export function releaseTarget(graphics: GraphicsContext, name: string): void {
  const target = graphics.targets.get(name);
  target?.image?.dispose();
  target?.surface.dispose();
  graphics.targets.delete(name);
}

export function releaseTargets(graphics: GraphicsContext): void {
  for (const name of Array.from(graphics.targets.keys())) releaseTarget(graphics, name);
}

function acquireTarget(graphics: GraphicsContext, name: string, size: Size): RenderTarget {
  const existing = graphics.targets.get(name);
  if (existing?.surface.width() === size.width && existing.surface.height() === size.height) {
    return existing;
  }
  validateSize(`Size of surface ${name}`, size, MAX_SURFACE_DIMENSION_PX);
  releaseTarget(graphics, name);
  const surface = graphics.createSurface(size.width, size.height);
  if (!surface) throw new Error(`Allocating surface ${name} (${size.width}x${size.height}) failed`);
  const target = { surface, image: null, contentKey: undefined };
  graphics.targets.set(name, target);
  return target;
}

/** Draws offscreen. `graphics` owns the result, which is valid until the target is drawn again. */
export function renderPass(
  graphics: GraphicsContext,
  { name, size, contentKey }: PassTarget,
  draw: DrawCallback,
): SkImage {
  const target = acquireTarget(graphics, name, size);
  if (target.image && contentKey !== undefined && contentKey === target.contentKey) {
    return target.image;
  }
  // Skia copies a surface that is drawn to while its snapshot is alive.
  target.image?.dispose();
  target.image = null;
  const canvas = target.surface.getCanvas();
  const saveCount = canvas.save();
  try {
    draw(canvas);
  } finally {
    canvas.restoreToCount(saveCount);
  }
  target.image = target.surface.makeImageSnapshot();
  target.contentKey = contentKey;
  return target.image;
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

export function describePixels({ width, height }: Size): ImageInfo {
  // Surfaces are premultiplied, so this alpha type transfers all four channels unchanged.
  return { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_PREMULTIPLIED };
}

/** Returns tightly packed RGBA. The call waits for the GPU. */
export function readImagePixels(image: SkImage): Uint8Array<ArrayBuffer> {
  const size = getImageSize(image);
  const pixels = image.readPixels(0, 0, describePixels(size));
  if (!pixels) throw new Error(`Reading an image of ${size.width}x${size.height} failed`);
  return pixels as Uint8Array<ArrayBuffer>;
}

/** `pixels` is tightly packed RGBA that fills its buffer. The caller disposes the result. */
export function createImageFromPixels(skia: SkiaApi, pixels: Uint8Array, size: Size): SkImage {
  const data = skia.Data.fromBytes(pixels);
  const image = skia.Image.MakeImage(describePixels(size), data, size.width * 4);
  data.dispose();
  if (!image) throw new Error(`Creating an image of ${size.width}x${size.height} failed`);
  return image;
}
