'worklet';

import type {
  BlendMode,
  SkCanvas,
  SkImage,
  SkPaint,
  SkPoint,
  SkRuntimeEffect,
  SkShader,
} from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';

import { renderPass, type GraphicsContext, type PassTarget, type SkiaApi } from './graphicsContext';
import { getImageSize } from './imagePixels';
import { computeCoverTransform, type AffineTransform, type Rect } from './pictureSpace';
import {
  BLEND_SOURCE,
  BLEND_SOURCE_OVER,
  FILTER_LINEAR,
  FILTER_NEAREST,
  MIPMAP_LINEAR,
  MIPMAP_NEAREST,
  MIPMAP_NONE,
  TILE_CLAMP,
  TILE_REPEAT,
  VERTEX_TRIANGLES,
} from './skiaConstants';

/** By filter. `mipmap` reads one level, at half the cost of `trilinear`. */
const MIPMAP_MODES = {
  nearest: MIPMAP_NONE,
  linear: MIPMAP_NONE,
  mipmap: MIPMAP_NEAREST,
  trilinear: MIPMAP_LINEAR,
};

export interface Program {
  /** Identifies `sksl`, which is compiled on first use. */
  key: string;
  /** The source, or its parts in order. */
  sksl: string | string[];
}

export interface Texture {
  image: SkImage;
  /** From pixels of `image` to the coordinates that the shader passes to `eval`. */
  transform: AffineTransform;
  filter: keyof typeof MIPMAP_MODES;
  isRepeated?: boolean;
}

export interface ProgramCall {
  program: Program;
  /** The size of the picture in picture space. */
  extent: Size;
  /** In order of declaration. */
  uniforms: number[];
  /** In order of declaration. */
  textures: Texture[];
  /** Limits drawing to these rectangles of picture space. */
  area?: Rect[];
  /** Draws the premultiplied result over the canvas. */
  isBlended?: boolean;
}

export type TrackObject = <T extends { dispose(): void }>(object: T) => T;

/** Disposes every object that `operation` passes to `track`, also when it throws. */
export function runWithDisposal(operation: (track: TrackObject) => void): void {
  const objects: { dispose(): void }[] = [];
  try {
    operation((object) => {
      objects.push(object);
      return object;
    });
  } finally {
    for (const object of objects) object.dispose();
  }
}

/** Describes an image that covers the whole picture. */
export function createPictureTexture(image: SkImage, extent: Size): Texture {
  return { image, transform: computeCoverTransform(getImageSize(image), extent), filter: 'linear' };
}

export function disableFiltering(texture: Texture): Texture {
  return { ...texture, filter: 'nearest' };
}

function createTextureShader(
  skia: SkiaApi,
  { image, transform, filter, isRepeated }: Texture,
  track: TrackObject,
): SkShader {
  const tileMode = isRepeated ? TILE_REPEAT : TILE_CLAMP;
  return image.makeShaderOptions(
    tileMode,
    tileMode,
    filter === 'nearest' ? FILTER_NEAREST : FILTER_LINEAR,
    MIPMAP_MODES[filter],
    track(skia.Matrix(transform.concat(0, 0, 1))),
  );
}

/** All passes share the shader of an image that `graphics` owns. Any other is passed to `track`. */
export function getTextureShader(
  graphics: GraphicsContext,
  texture: Texture,
  track: TrackObject,
): SkShader {
  const shaders = graphics.imageShaders.get(texture.image);
  if (!shaders) return track(createTextureShader(graphics.Skia, texture, track));
  const { transform, filter, isRepeated } = texture;
  const samplingMode = isRepeated ? `${filter}/repeated` : filter;
  const cached = shaders.get(samplingMode);
  if (cached?.transform.every((value, index) => value === transform[index])) return cached.shader;
  const shader = createTextureShader(graphics.Skia, texture, track);
  if (cached) track(cached.shader);
  shaders.set(samplingMode, { transform, shader });
  return shader;
}

/** Calls `draw` with the context's paint for `blendMode`. */
export function drawWithShader(
  graphics: GraphicsContext,
  shader: SkShader,
  blendMode: BlendMode,
  draw: (paint: SkPaint) => void,
): void {
  let paint = graphics.paints.get(blendMode);
  if (!paint) {
    paint = graphics.Skia.Paint();
    paint.setBlendMode(blendMode);
    paint.setAntiAlias(false);
    graphics.paints.set(blendMode, paint);
  }
  paint.setShader(shader);
  try {
    draw(paint);
  } finally {
    // The shader would keep its images alive.
    paint.setShader(null);
  }
}

/** Uses one draw call, because Skia sets up a runtime shader again for each. */
function drawRects(skia: SkiaApi, canvas: SkCanvas, rects: Rect[], paint: SkPaint): void {
  if (rects.length === 0) return;
  const points: SkPoint[] = [];
  for (const { x, y, width, height } of rects) {
    const topRight = { x: x + width, y };
    const bottomLeft = { x, y: y + height };
    points.push({ x, y }, topRight, bottomLeft, bottomLeft, topRight, {
      x: x + width,
      y: y + height,
    });
  }
  runWithDisposal((track) => {
    canvas.drawVertices(track(skia.MakeVertices(VERTEX_TRIANGLES, points)), BLEND_SOURCE, paint);
  });
}

function compileProgram(graphics: GraphicsContext, { key, sksl }: Program): SkRuntimeEffect {
  const effect =
    graphics.programs.get(key) ?? graphics.Skia.RuntimeEffect.Make([sksl].flat().join('\n'));
  if (!effect) throw new Error(`Compiling SkSL program ${key} failed`);
  graphics.programs.set(key, effect);
  return effect;
}

/**
 * Replaces all four channels inside the canvas's clip. `main` receives positions in picture space,
 * for a picture of `size` pixels at the canvas origin.
 */
export function drawProgram(
  graphics: GraphicsContext,
  canvas: SkCanvas,
  size: Size,
  { program, extent, uniforms, textures, area, isBlended }: ProgramCall,
): void {
  const effect = compileProgram(graphics, program);
  runWithDisposal((track) => {
    const children = textures.map((texture) => getTextureShader(graphics, texture, track));
    const shader = track(effect.makeShaderWithChildren(uniforms, children));
    canvas.save();
    canvas.translate(size.width / 2, size.height / 2);
    canvas.scale(size.width / extent.width, size.height / extent.height);
    drawWithShader(graphics, shader, isBlended ? BLEND_SOURCE_OVER : BLEND_SOURCE, (paint) => {
      if (area) drawRects(graphics.Skia, canvas, area, paint);
      else canvas.drawPaint(paint);
    });
    canvas.restore();
  });
}

/** Runs a program over a whole offscreen target. See `renderPass` for the result's lifetime. */
export function renderProgram(
  graphics: GraphicsContext,
  target: PassTarget,
  call: ProgramCall,
): Texture {
  const image = renderPass(graphics, target, (canvas) => {
    drawProgram(graphics, canvas, target.size, call);
  });
  return createPictureTexture(image, call.extent);
}
