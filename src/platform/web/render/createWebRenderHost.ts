import type { SkImage } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { CanvasKit } from 'canvaskit-wasm';

import type { Size } from '@/domain/geometry';
import type { RenderHost, ViewLayout } from '@/rendering/engine/engineTypes';
import { listBlocks, MAX_BLOCK_LENGTH_PX } from '@/rendering/engine/readPictures';
import type { DrawCallback } from '@/rendering/graphics/graphicsContext';
import { createFullRect, type Rect } from '@/rendering/graphics/pictureSpace';

import { createVerticesFactory } from './createVerticesFactory';
import type { Pixels, WebGlDevice } from './createWebGlDevice';
import { createCanvasContext } from '../createCanvasContext';

export const JPEG_QUALITY = 0.93;

function resizeCanvas(canvas: HTMLCanvasElement, { width, height }: Size): void {
  // Assigning even the same size clears a canvas.
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}

function reusePixels(pixels: Pixels | undefined, { width, height }: Size): Pixels {
  return pixels?.length === width * height * 4 ? pixels : new Uint8ClampedArray(width * height * 4);
}

export function createWebRenderHost(
  canvasKit: CanvasKit,
  device: WebGlDevice,
  viewCanvases: ReadonlyMap<number, HTMLCanvasElement>,
): RenderHost {
  // Video frames alternate between these two.
  let videoBuffers: Pixels[] = [];

  function renderBitmap(size: Size, draw: DrawCallback): ImageBitmap {
    const surface = new JsiSkSurface(canvasKit, device.getOutputSurface(size));
    draw(surface.getCanvas());
    surface.flush();
    return device.canvas.transferToImageBitmap();
  }

  /** Draws upside down for WebGL's readback, because Skia's own makes three more copies. */
  function renderPixels(region: Rect, draw: DrawCallback, pixels: Pixels): () => Pixels {
    const surface = new JsiSkSurface(canvasKit, device.getOutputSurface(region));
    const canvas = surface.getCanvas();
    canvas.save();
    try {
      canvas.translate(-region.x, region.y + region.height);
      canvas.scale(1, -1);
      draw(canvas);
    } finally {
      canvas.restore();
    }
    surface.flush();
    return device.startReadback(pixels);
  }

  function presentView({ size, regions: [{ viewId }] }: ViewLayout, draw: DrawCallback): void {
    const canvas = viewCanvases.get(viewId);
    if (!canvas) return;
    const bitmap = renderBitmap(size, draw);
    resizeCanvas(canvas, size);
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  }

  function presentTiles({ size, regions }: ViewLayout, draw: DrawCallback): void {
    // Where the atlas fits, the drawing buffer keeps the view's size and is not reallocated.
    const isFitting = size.width <= device.canvas.width && size.height <= device.canvas.height;
    const atlas = renderBitmap(isFitting ? device.canvas : size, draw);
    for (const { viewId, rect } of regions) {
      const canvas = viewCanvases.get(viewId);
      if (!canvas) continue;
      const { x, y, width, height } = rect;
      resizeCanvas(canvas, rect);
      canvas.getContext('2d')?.drawImage(atlas, x, y, width, height, 0, 0, width, height);
    }
    atlas.close();
  }

  return {
    // The package declares its types twice, and TypeScript compares their enums by identity.
    Skia: {
      ...(JsiSkApi(canvasKit) as unknown as RenderHost['Skia']),
      MakeVertices: createVerticesFactory(canvasKit),
    },
    createSurface(width, height) {
      const surface = device.createSurface(width, height);
      return surface && new JsiSkSurface(canvasKit, surface);
    },
    loadFrame(frame, reusableImage): SkImage {
      const source = frame.payload as TexImageSource;
      if (reusableImage?.width() !== frame.width || reusableImage.height() !== frame.height) {
        return new JsiSkImage(canvasKit, device.uploadFrame(source, frame));
      }
      device.updateFrame(JsiSkImage.fromValue(reusableImage), source);
      return reusableImage;
    },
    presentViews: (layout, draw) =>
      (layout.type === 'view' ? presentView : presentTiles)(layout, draw),
    createVideoPayload(size, draw) {
      videoBuffers = [videoBuffers[1], reusePixels(videoBuffers[0], size)];
      return renderPixels(createFullRect(size), draw, videoBuffers[1]);
    },
    async encodeImage(size, draw, format) {
      const context = createCanvasContext(size);
      let pixels: Pixels | undefined;
      for (const block of listBlocks(size, MAX_BLOCK_LENGTH_PX)) {
        pixels = renderPixels(block, draw, reusePixels(pixels, block))();
        context.putImageData(new ImageData(pixels, block.width), block.x, block.y);
      }
      const blob = await context.canvas.convertToBlob({
        type: `image/${format}`,
        quality: JPEG_QUALITY,
      });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
