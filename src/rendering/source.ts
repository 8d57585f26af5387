'worklet';

import type { SkImage } from '@shopify/react-native-skia';

import { computeCroppedSize, type Framing, type Size } from '@/domain/geometry';
import { clampValue } from '@/domain/math';

import { renderProgram, type Program, type Texture } from './graphics/drawProgram';
import type { GraphicsContext, PassTarget } from './graphics/graphicsContext';
import { getImageSize } from './graphics/imagePixels';
import {
  computeExtent,
  scaleCropRect,
  type AffineTransform,
  type Rect,
} from './graphics/pictureSpace';

/** One bilinear read averages two texels on each axis, so it represents a little over two. */
const TEXELS_PER_TAP = 2.2;
const MAX_TAPS_PER_AXIS = 8;

/** A frame, and the one place where it is rotated, cropped and mirrored. */
export interface Source {
  image: SkImage;
  /** The visible picture in source pixels. */
  size: Size;
  /** The visible picture in picture space. */
  extent: Size;
  /** From pixels of `image` to picture space. */
  transform: AffineTransform;
  /** `transform` with the crop rounded to whole pixels. */
  alignedTransform: AffineTransform;
}

export function computeUprightSize(imageSize: Size, clockwiseDegrees: number): Size {
  const isSideways = clockwiseDegrees % 180 !== 0;
  return isSideways ? { width: imageSize.height, height: imageSize.width } : imageSize;
}

function computeRotation({ width, height }: Size, clockwiseDegrees: number): AffineTransform {
  switch (clockwiseDegrees) {
    case 0:
      return [1, 0, 0, 0, 1, 0];
    case 90:
      return [0, -1, height, 1, 0, 0];
    case 180:
      return [-1, 0, width, 0, -1, height];
    case 270:
      return [0, 1, 0, -1, 0, width];
    default:
      throw new Error(`clockwiseDegrees (${clockwiseDegrees}) must be 0, 90, 180 or 270`);
  }
}

function appendCrop(
  rotation: AffineTransform,
  crop: Rect,
  extent: Size,
  isMirrored: boolean,
): AffineTransform {
  const scaleX = (isMirrored ? -extent.width : extent.width) / crop.width;
  const scaleY = extent.height / crop.height;
  return [
    scaleX * rotation[0],
    scaleX * rotation[1],
    scaleX * (rotation[2] - crop.x - crop.width / 2),
    scaleY * rotation[3],
    scaleY * rotation[4],
    scaleY * (rotation[5] - crop.y - crop.height / 2),
  ];
}

export function createSource(image: SkImage, clockwiseDegrees: number, framing: Framing): Source {
  const { cropRect, isMirrored } = framing;
  const imageSize = getImageSize(image);
  const rotation = computeRotation(imageSize, clockwiseDegrees);
  const uprightSize = computeUprightSize(imageSize, clockwiseDegrees);
  const crop = scaleCropRect(cropRect, uprightSize);
  if (!(crop.width > 0 && crop.height > 0)) {
    throw new Error(`cropRect (${cropRect.width}x${cropRect.height}) must have a positive size`);
  }
  const size = computeCroppedSize(uprightSize, cropRect);
  const extent = computeExtent(crop);
  const alignedCrop = { x: Math.round(crop.x), y: Math.round(crop.y), ...size };
  return {
    image,
    size,
    extent,
    transform: appendCrop(rotation, crop, extent, isMirrored),
    alignedTransform: appendCrop(rotation, alignedCrop, extent, isMirrored),
  };
}

function createResampleProgram(tapCount: number): Program {
  return {
    key: `resample/${tapCount}`,
    sksl: `
      uniform shader sourceMap;
      uniform float2 tapSpacing;
      const int TAP_COUNT = ${tapCount};

      float4 main(float2 position) {
        float3 sum = float3(0);
        for (int y = 0; y < TAP_COUNT; y++) {
          for (int x = 0; x < TAP_COUNT; x++) {
            float2 offset = float2(x, y) - 0.5 * float(TAP_COUNT - 1);
            sum += sourceMap.eval(position + offset * tapSpacing).rgb;
          }
        }
        return float4(sum / float(TAP_COUNT * TAP_COUNT), 1);
      }`,
  };
}

/** Scales the visible picture to `target` with a box filter, which also averages out sensor noise. */
export function resampleSource(
  graphics: GraphicsContext,
  source: Source,
  target: PassTarget,
): Texture {
  const { image, extent, transform } = source;
  const { width, height } = target.size;
  const reduction = source.size.width / width;
  const tapCount = clampValue(Math.round(reduction / TEXELS_PER_TAP), 2, MAX_TAPS_PER_AXIS);
  return renderProgram(graphics, target, {
    program: createResampleProgram(tapCount),
    extent,
    uniforms: [extent.width / width / tapCount, extent.height / height / tapCount],
    textures: [{ image, transform, filter: 'linear' }],
  });
}

/** Returns a texture that one read per pixel of `target` samples without blur or aliasing. */
export function prepareSourceTexture(
  graphics: GraphicsContext,
  source: Source,
  target: PassTarget,
): Texture {
  const { image, size } = source;
  if (size.width === target.size.width && size.height === target.size.height) {
    return { image, transform: source.alignedTransform, filter: 'nearest' };
  }
  return size.width / target.size.width > TEXELS_PER_TAP
    ? resampleSource(graphics, source, target)
    : { image, transform: source.transform, filter: 'linear' };
}
