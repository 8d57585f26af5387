'worklet';

import type {
  ImageFormat as SkiaImageFormat,
  SkImage,
  SkPicture,
} from '@shopify/react-native-skia';

import { computeCropRect, type Size } from '@/domain/geometry';
import type { ImageFormat, RenderHost } from '@/rendering/engine/engineTypes';
import { readPixelsInBlocks } from '@/rendering/engine/readPictures';
import {
  renderPass,
  type DrawCallback,
  type GraphicsContext,
  type PassTarget,
  type SkiaApi,
} from '@/rendering/graphics/graphicsContext';
import { createImageFromPixels } from '@/rendering/graphics/imagePixels';
import { scaleCropRect, type Rect } from '@/rendering/graphics/pictureSpace';
import { FILTER_LINEAR, MIPMAP_NONE } from '@/rendering/graphics/skiaConstants';

/** Connects the host to the views. Sizes are in points. */
export interface ViewOutput {
  viewSizes: Map<number, Size>;
  /** The consumer removes and disposes them. */
  pendingPictures: { viewId: number; picture: SkPicture }[];
}

const SKIA_IMAGE_FORMATS: { jpeg: SkiaImageFormat.JPEG; png: SkiaImageFormat.PNG } = {
  jpeg: 3,
  png: 4,
};
const JPEG_QUALITY_PERCENT = 95;

/** The picture holds its own reference to `image`. */
function recordCoverPicture(skia: SkiaApi, image: SkImage, region: Rect, viewSize: Size) {
  const crop = scaleCropRect(computeCropRect(region, viewSize.width / viewSize.height), region);
  const sourceRect = { ...crop, x: region.x + crop.x, y: region.y + crop.y };
  const viewRect = { x: 0, y: 0, width: viewSize.width, height: viewSize.height };
  const recorder = skia.PictureRecorder();
  recorder
    .beginRecording(viewRect)
    .drawImageRectOptions(image, sourceRect, viewRect, FILTER_LINEAR, MIPMAP_NONE);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

function renderCpuImage(graphics: GraphicsContext, target: PassTarget, draw: DrawCallback) {
  const image = renderPass(graphics, target, draw).makeNonTextureImage();
  if (!image) throw new Error(`Reading back surface ${target.name} failed`);
  return image;
}

function encodePixels(skia: SkiaApi, pixels: Uint8Array, size: Size, format: ImageFormat) {
  const image = createImageFromPixels(skia, pixels, size);
  const bytes = image.encodeToBytes(SKIA_IMAGE_FORMATS[format], JPEG_QUALITY_PERCENT);
  image.dispose();
  // The library's type omits the null that it returns on failure.
  if (!bytes) throw new Error(`Encoding ${size.width}x${size.height} as ${format} failed`);
  return bytes as Uint8Array<ArrayBuffer>;
}

/** Frame payloads, in and out, are the images of `convertToImageFrame`. */
export function createNativeRenderHost(skia: SkiaApi, viewOutput: ViewOutput): RenderHost {
  return {
    Skia: skia,
    createSurface: (width, height) => skia.Surface.MakeOffscreen(width, height),
    submitSurface: (surface) => surface.flush(),
    loadFrame: (frame) => frame.payload as SkImage,
    presentViews(graphics, { type, size, regions }, draw) {
      // Views draw with the main thread's GPU context. Skia shares a texture between contexts only
      // through an unstable API without fences or ownership, so the picture is read back once.
      const image = renderCpuImage(graphics, { name: type, size }, draw);
      for (const { viewId, rect } of regions) {
        const viewSize = viewOutput.viewSizes.get(viewId);
        if (!viewSize) continue;
        const picture = recordCoverPicture(skia, image, rect, viewSize);
        viewOutput.pendingPictures.push({ viewId, picture });
      }
      image.dispose();
    },
    createVideoPayload: (graphics, size, draw) =>
      renderCpuImage(graphics, { name: 'video', size }, draw),
    encodeImage: (graphics, size, draw, format) =>
      encodePixels(skia, readPixelsInBlocks(graphics, size, draw), size, format),
  };
}
