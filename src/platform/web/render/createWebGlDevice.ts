import type { CanvasKit, GrDirectContext, Image, Surface } from 'canvaskit-wasm';

import { AppError } from '@/domain/errors';
import { limitSize, type Size } from '@/domain/geometry';

import { createImageInfo } from './createImageInfo';
import { createCanvasContext } from '../createCanvasContext';

/** The app's one WebGL context, created on first use. Without it, calls throw `graphics-unavailable`. */
export interface WebGlDevice {
  /** Holds the pixels of the surface from `getOutputSurface`. */
  canvas: OffscreenCanvas;
  assertAvailable(): void;
  createSurface(width: number, height: number): Surface;
  /** Resizes `canvas`. The result is valid until the next call. */
  getOutputSurface(size: Size): Surface;
  /** Sends the commands of flushed surfaces to the GPU now, instead of at the end of the task. */
  submitCommands(): void;
  /** The caller deletes the result. */
  uploadFrame(source: TexImageSource, size: Size): Image;
  /** Overwrites a result of `uploadFrame` that has the size of `source`. */
  updateFrame(image: Image, source: TexImageSource): void;
}

export interface DeviceListeners {
  /** Must dispose every object of the lost context. */
  onContextLost(error: AppError): void;
  onContextRestored(): void;
}

interface Connection {
  handle: number;
  gl: WebGL2RenderingContext;
  grContext: GrDirectContext;
  maxTextureSize: Size;
}

const CONTEXT_OPTIONS = { antialias: 0, depth: 0, stencil: 0 };

function createContextLostError(): AppError {
  return new AppError('graphics-unavailable', 'The WebGL context is lost');
}

function connectContext(canvasKit: CanvasKit, canvas: OffscreenCanvas): Connection {
  const handle = canvasKit.GetWebGLContext(canvas as unknown as HTMLCanvasElement, CONTEXT_OPTIONS);
  const gl = handle ? canvas.getContext('webgl2') : null;
  const grContext = gl && canvasKit.MakeWebGLContext(handle);
  if (!grContext) throw new AppError('graphics-unavailable', 'Creating a WebGL 2 context failed');
  const maxDimensionPx: number = gl.getParameter(gl.MAX_TEXTURE_SIZE);
  return {
    handle,
    gl,
    grContext,
    maxTextureSize: { width: maxDimensionPx, height: maxDimensionPx },
  };
}

function scaleFrame(source: TexImageSource, size: Size): OffscreenCanvas {
  const context = createCanvasContext(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source as CanvasImageSource, 0, 0, size.width, size.height);
  return context.canvas;
}

export function createWebGlDevice(canvasKit: CanvasKit, listeners: DeviceListeners): WebGlDevice {
  const canvas = new OffscreenCanvas(1, 1);
  let connection: Connection | null = null;
  let outputSurface: Surface | null = null;
  let isLost = false;

  canvas.addEventListener('webglcontextlost', (event) => {
    // The browser restores the context only if the event is cancelled.
    event.preventDefault();
    isLost = true;
    connection?.grContext.releaseResourcesAndAbandonContext();
    listeners.onContextLost(createContextLostError());
    outputSurface?.delete();
    outputSurface = null;
    connection?.grContext.delete();
    if (connection) canvasKit.deleteContext(connection.handle);
    connection = null;
  });
  canvas.addEventListener('webglcontextrestored', () => {
    isLost = false;
    listeners.onContextRestored();
  });

  function getConnection(): Connection {
    if (isLost || connection?.gl.isContextLost()) throw createContextLostError();
    connection ??= connectContext(canvasKit, canvas);
    return connection;
  }

  function getOutputSurface({ width, height }: Size): Surface {
    const { grContext } = getConnection();
    if (outputSurface && canvas.width === width && canvas.height === height) return outputSurface;
    outputSurface?.delete();
    canvas.width = width;
    canvas.height = height;
    const { SRGB } = canvasKit.ColorSpace;
    outputSurface = canvasKit.MakeOnScreenGLSurface(grContext, width, height, SRGB);
    if (outputSurface) return outputSurface;
    throw new AppError('graphics-unavailable', `Allocating a ${width}x${height} canvas failed`);
  }

  return {
    canvas,
    assertAvailable: () => void getConnection(),
    // `MakeRenderTarget` would add mipmaps, which Skia regenerates before every readback.
    createSurface: (width, height) =>
      getOutputSurface(canvas).makeSurface(createImageInfo(canvasKit, { width, height })),
    getOutputSurface,
    submitCommands: () => getConnection().gl.flush(),
    updateFrame(image, source) {
      // Frames are opaque, so declaring them premultiplied only skips a conversion.
      getOutputSurface(canvas).updateTextureFromSource(image, source as ImageBitmap, true);
    },
    uploadFrame(source, frameSize) {
      const size = limitSize(frameSize, getConnection().maxTextureSize);
      const isScaled = size.width !== frameSize.width || size.height !== frameSize.height;
      const image = getOutputSurface(canvas).makeImageFromTextureSource(
        // CanvasKit's type omits some sources that it passes on to texImage2D.
        (isScaled ? scaleFrame(source, size) : source) as ImageBitmap,
        {
          ...size,
          colorType: canvasKit.ColorType.RGBA_8888,
          alphaType: canvasKit.AlphaType.Opaque,
        },
      );
      if (image) return image;
      throw new AppError('graphics-unavailable', `Uploading ${size.width}x${size.height} failed`);
    },
  };
}
