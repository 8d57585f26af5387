'worklet';

import type {
  BlendMode,
  SkCanvas,
  Skia,
  SkImage,
  SkPaint,
  SkRuntimeEffect,
  SkShader,
  SkSurface,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

import type { AffineTransform, Rect } from './pictureSpace';
import { CLIP_INTERSECT } from './skiaConstants';

/** The texture size that every supported GPU offers. */
export const MAX_SURFACE_DIMENSION_PX = 4096;

/** A screen, an export and a thumbnail can render at the same time. */
const MAX_SHARED_TARGET_COUNT = 3;

export type SkiaApi = typeof Skia;
export type DrawCallback = (canvas: SkCanvas) => void;

export interface GraphicsHost {
  Skia: SkiaApi;
  /** Every surface belongs to the same GPU context. */
  createSurface(width: number, height: number): SkSurface | null;
  /** Starts the GPU on everything that has been drawn, and does not wait for it. */
  submitSurface(surface: SkSurface): void;
}

interface RenderTarget {
  surface: SkSurface;
  canvas: SkCanvas;
  size: Size;
  image: SkImage | null;
  contentKey: string | undefined;
  drawnRowCount: number;
}

interface ImageShader {
  transform: AffineTransform;
  shader: SkShader;
}

/** Owns Skia objects. Each stream has its own `targets`, and shares the rest. */
export interface GraphicsContext extends GraphicsHost {
  programs: Map<string, SkRuntimeEffect>;
  paints: Map<BlendMode, SkPaint>;
  images: Map<string, SkImage>;
  /** For each image that the context owns, its shaders by sampling mode. */
  imageShaders: Map<SkImage, Map<string, ImageShader>>;
  /** Least recently used first. */
  sharedTargets: Map<string, RenderTarget>;
  targets: Map<string, RenderTarget>;
}

export interface PassTarget {
  /** Passes with the same name reuse one surface. */
  name: string;
  size: Size;
  /** If set, the pass is skipped while its target holds the result for the same key. */
  contentKey?: string;
  /** Limits this call to the next rows of the result for `contentKey`. */
  maxRowCount?: number;
  /** Lets the GPU run the pass while the CPU continues. Other passes wait for the frame's end. */
  shouldSubmit?: boolean;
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

export function createGraphicsContext(host: GraphicsHost): GraphicsContext {
  return {
    Skia: host.Skia,
    createSurface: (width, height) => host.createSurface(width, height),
    submitSurface: host.submitSurface,
    programs: new Map(),
    paints: new Map(),
    images: new Map(),
    imageShaders: new Map(),
    sharedTargets: new Map(),
    targets: new Map(),
  };
}

function adoptImage(graphics: GraphicsContext, image: SkImage): SkImage {
  graphics.imageShaders.set(image, new Map());
  return image;
}

function releaseImage(graphics: GraphicsContext, image: SkImage): void {
  graphics.imageShaders.get(image)?.forEach(({ shader }) => shader.dispose());
  graphics.imageShaders.delete(image);
  image.dispose();
}

/** Returns an image that all streams share, and creates it on first use. */
export function getSharedImage(
  graphics: GraphicsContext,
  name: string,
  createImage: () => SkImage,
): SkImage {
  const image = graphics.images.get(name) ?? adoptImage(graphics, createImage());
  graphics.images.set(name, image);
  return image;
}

export function releaseTarget(graphics: GraphicsContext, name: string): void {
  const target = graphics.targets.get(name);
  if (target?.image) releaseImage(graphics, target.image);
  target?.surface.dispose();
  graphics.targets.delete(name);
}

export function releaseTargets(graphics: GraphicsContext): void {
  for (const name of Array.from(graphics.targets.keys())) releaseTarget(graphics, name);
}

export function releaseSharedObjects(graphics: GraphicsContext): void {
  releaseTargets({ ...graphics, targets: graphics.sharedTargets });
  graphics.images.forEach((image) => releaseImage(graphics, image));
  graphics.images.clear();
  for (const cache of [graphics.programs, graphics.paints]) {
    cache.forEach((object) => object.dispose());
    cache.clear();
  }
}

/** Returns a context whose target `name` all streams share. It may evict another shared target. */
export function shareTarget(graphics: GraphicsContext, name: string): GraphicsContext {
  const targets = graphics.sharedTargets;
  const shared = { ...graphics, targets };
  const target = targets.get(name);
  if (target) {
    targets.delete(name);
    targets.set(name, target);
  } else if (targets.size >= MAX_SHARED_TARGET_COUNT) {
    releaseTarget(shared, Array.from(targets.keys())[0]);
  }
  return shared;
}

function acquireTarget(graphics: GraphicsContext, name: string, size: Size): RenderTarget {
  const existing = graphics.targets.get(name);
  if (existing?.size.width === size.width && existing.size.height === size.height) return existing;
  validateSize(`Size of surface ${name}`, size, MAX_SURFACE_DIMENSION_PX);
  releaseTarget(graphics, name);
  const surface = graphics.createSurface(size.width, size.height);
  if (!surface) throw new Error(`Allocating surface ${name} (${size.width}x${size.height}) failed`);
  const target = {
    surface,
    canvas: surface.getCanvas(),
    size,
    image: null,
    contentKey: undefined,
    drawnRowCount: 0,
  };
  graphics.targets.set(name, target);
  return target;
}

export function clipCanvas(skia: SkiaApi, canvas: SkCanvas, { x, y, width, height }: Rect): void {
  const bounds = skia.XYWHRect(x, y, width, height);
  canvas.clipRect(bounds, CLIP_INTERSECT, false);
  bounds.dispose();
}

export function isTargetComplete(graphics: GraphicsContext, name: string): boolean {
  const target = graphics.targets.get(name);
  return target !== undefined && target.drawnRowCount === target.size.height;
}

/** Draws offscreen. `graphics` owns the result, which is valid until the target is drawn again. */
export function renderPass(
  graphics: GraphicsContext,
  { name, size, contentKey, maxRowCount = Infinity, shouldSubmit }: PassTarget,
  draw: DrawCallback,
): SkImage {
  const target = acquireTarget(graphics, name, size);
  const isSameContent = contentKey !== undefined && contentKey === target.contentKey;
  const firstRow = target.image && isSameContent ? target.drawnRowCount : 0;
  if (target.image && firstRow === size.height) return target.image;
  const rowCount = Math.min(maxRowCount, size.height - firstRow);
  // Skia copies a surface that is drawn to while its snapshot is alive.
  if (target.image) releaseImage(graphics, target.image);
  target.image = null;
  const { canvas } = target;
  const saveCount = canvas.save();
  try {
    if (rowCount < size.height) {
      clipCanvas(graphics.Skia, canvas, { x: 0, y: firstRow, width: size.width, height: rowCount });
    }
    draw(canvas);
  } finally {
    canvas.restoreToCount(saveCount);
  }
  if (shouldSubmit) graphics.submitSurface(target.surface);
  target.image = adoptImage(graphics, target.surface.makeImageSnapshot());
  target.contentKey = contentKey;
  target.drawnRowCount = firstRow + rowCount;
  return target.image;
}
