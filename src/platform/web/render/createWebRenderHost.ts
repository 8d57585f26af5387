import type { SkImage } from '@shopify/react-native-skia';
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import type { CanvasKit } from 'canvaskit-wasm';

import type { Size } from '@/domain/geometry';
import type { RenderHost, ViewLayout } from '@/rendering/engine/engineTypes';
import { renderBlocks } from '@/rendering/engine/readPictures';
import {
  renderPass,
  type DrawCallback,
  type GraphicsContext,
} from '@/rendering/graphics/graphicsContext';

import { createPixelReader } from './createPixelReader';
import { createVerticesFactory } from './createVerticesFactory';
import type { WebGlDevice } from './createWebGlDevice';
import { createCanvasContext } from '../createCanvasContext';

export const JPEG_QUALITY = 0.93;

function resizeCanvas(canvas: HTMLCanvasElement, { width, height }: Size): void {
  // Assigning even the same size clears a canvas.
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
}

export function createWebRenderHost(
  canvasKit: CanvasKit,
  device: WebGlDevice,
  viewCanvases: ReadonlyMap<number, HTMLCanvasElement>,
): RenderHost {
  const readPixels = createPixelReader(canvasKit);

  function readImage(image: SkImage): ImageData {
    device.assertAvailable();
    const pixels = readPixels(image);
    // A context that is lost during the read reports no error.
    device.assertAvailable();
    return pixels;
  }

  function presentView({ size, regions: [{ viewId }] }: ViewLayout, draw: DrawCallback): void {
    const canvas = viewCanvases.get(viewId);
    if (!canvas) return;
    const surface = new JsiSkSurface(canvasKit, device.getOutputSurface(size));
    draw(surface.getCanvas());
    surface.flush();
    const bitmap = device.canvas.transferToImageBitmap();
    resizeCanvas(canvas, size);
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
  }

  /** One small readback costs less than a GPU copy for each tile. */
  function presentTiles(
    graphics: GraphicsContext,
    { size, regions }: ViewLayout,
    draw: DrawCallback,
  ): void {
    const atlas = readImage(renderPass(graphics, { name: 'tiles', size }, draw));
    for (const { viewId, rect } of regions) {
      const canvas = viewCanvases.get(viewId);
      if (!canvas) continue;
      const { x, y, width, height } = rect;
      resizeCanvas(canvas, rect);
      canvas
        .getContext('2d', { alpha: false, willReadFrequently: true })
        ?.putImageData(atlas, -x, -y, x, y, width, height);
    }
  }

  return {
    // The package declares its types twice, and TypeScript compares their enums by identity.
    Skia: {
      ...(JsiSkApi(canvasKit) as unknown as RenderHost['Skia']),
      MakeVertices: createVerticesFactory(canvasKit),
    },
    createSurface: (width, height) =>
      new JsiSkSurface(canvasKit, device.createSurface(width, height)),
    submitSurface(surface) {
      surface.flush();
      device.submitCommands();
    },
    loadFrame(frame, reusableImage): SkImage {
      const source = frame.payload as TexImageSource;
      if (reusableImage?.width() !== frame.width || reusableImage.height() !== frame.height) {
        return new JsiSkImage(canvasKit, device.uploadFrame(source, frame));
      }
      device.updateFrame(JsiSkImage.fromValue(reusableImage), source);
      return reusableImage;
    },
    presentViews: (graphics, layout, draw) =>
      layout.type === 'view' ? presentView(layout, draw) : presentTiles(graphics, layout, draw),
    createVideoPayload(graphics, size, draw) {
      const image = renderPass(graphics, { name: 'video', size, shouldSubmit: true }, draw);
      return () => readImage(image).data;
    },
    async encodeImage(graphics, size, draw, format) {
      const context = createCanvasContext(size);
      renderBlocks(graphics, size, draw, (image, { x, y }) => {
        context.putImageData(readImage(image), x, y);
      });
      const blob = await context.canvas.convertToBlob({
        type: `image/${format}`,
        quality: JPEG_QUALITY,
      });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
