import type { SkImage } from '@shopify/react-native-skia';

import type { EffectSettings } from '@/domain/effects';
import type { Framing, Size } from '@/domain/geometry';
import type { Tilt } from '@/domain/tilt';
import type { VisionInput, VisionResult } from '@/domain/vision';
import type {
  FrameHandle,
  PreviewSnapshot,
  RenderRequest,
  RenderSessionOptions,
} from '@/services/RenderService';

import type { DrawCallback, GraphicsContext, GraphicsHost } from '../graphics/graphicsContext';
import type { Rect } from '../graphics/pictureSpace';

export const PREVIEW_STREAM_ID = 0;

export type ImageFormat = 'jpeg' | 'png';
type EncodedImage = Uint8Array<ArrayBuffer>;
export type FrameParameters = Omit<RenderRequest, 'frame' | 'framing'>;
export type VisionPicture = Omit<VisionInput, 'timeMs' | 'needsPersonMask'>;

/** A view on screen. `width` and `height` are in device pixels. */
export interface ViewDescription extends Size {
  viewId: number;
  /** The effect of a tile. Null for a view that shows the stream's own effect. */
  tileEffect: EffectSettings | null;
}

/** One picture for the screen: a single full view, or an atlas of tiles. */
export interface ViewLayout {
  type: 'view' | 'tiles';
  size: Size;
  regions: { viewId: number; rect: Rect }[];
}

/** The platform's part of the engine. `draw` paints from the canvas origin. `graphics` is the stream's. */
export interface RenderHost extends GraphicsHost {
  /** May overwrite and return `reusableImage`. The engine disposes the result. */
  loadFrame(frame: FrameHandle, reusableImage?: SkImage): SkImage;
  presentViews(graphics: GraphicsContext, layout: ViewLayout, draw: DrawCallback): void;
  /** Returns a `FrameHandle.payload` for `VideoWriter`. */
  createVideoPayload(graphics: GraphicsContext, size: Size, draw: DrawCallback): unknown;
  /** Calls `draw` once per block, all before it returns. */
  encodeImage(
    graphics: GraphicsContext,
    size: Size,
    draw: DrawCallback,
    format: ImageFormat,
  ): EncodedImage | Promise<EncodedImage>;
}

export interface FrameReport {
  isPersonMissing: boolean;
  /** True while shader compilation or pattern baking is spread over further frames. */
  needsRedraw: boolean;
}

export interface PreviewReport extends FrameReport {
  /** Set once after each `requestPreviewVisionInput`. */
  visionInput: VisionInput | null;
}

export interface CameraFrame {
  /** Read only during the call. The caller disposes it. */
  image: SkImage;
  /** The rotation that makes `image` upright: 0, 90, 180 or 270. */
  clockwiseDegrees: number;
  /** Mirrors the upright picture. */
  isMirrored: boolean;
  /** Digital zoom. 1 if the camera zooms by itself. */
  zoomFactor: number;
  /** From any monotonic clock. */
  timeMs: number;
}

/** Arguments and results are plain data, so that a call can cross threads. */
export interface RenderCommands {
  openStream(streamId: number, options: RenderSessionOptions): void;
  closeStream(streamId: number): void;
  setViews(streamId: number, views: ViewDescription[]): void;
  /** A null `frame` keeps the current one. */
  setFrame(streamId: number, frame: FrameHandle | null, framing: Framing): void;
  swapFrames(streamId: number, otherStreamId: number): void;
  readVisionPicture(streamId: number): VisionPicture;
  setVisionResult(streamId: number, result: VisionResult | null): void;
  presentFrame(streamId: number, parameters: FrameParameters): FrameReport;
  renderVideoFrame(streamId: number, parameters: FrameParameters, outputSize: Size): FrameHandle;
  encodeImage(
    streamId: number,
    parameters: FrameParameters,
    outputSize: Size,
    format: ImageFormat,
  ): EncodedImage | Promise<EncodedImage>;
  setPreviewParameters(effect: EffectSettings, aspectRatio: number): void;
  setPreviewTilt(tilt: Tilt): void;
  requestPreviewVisionInput(): void;
  getPreviewSnapshot(): PreviewSnapshot;
  resetPreview(): void;
}

export interface RenderEngine {
  commands: RenderCommands;
  renderPreviewFrame(frame: CameraFrame): PreviewReport;
  /** Width / height of the region of a camera frame that is read. Null for the whole frame. */
  getPreviewAspectRatio(): number | null;
  hasPreviewViews(): boolean;
  /** Disposes every Skia object. Streams stay open, and need `setFrame` again. */
  releaseResources(): void;
}

/** Runs `engine.commands[name](...commandArguments)` on the render thread, in call order. */
export type ExecuteCommand = <Name extends keyof RenderCommands>(
  name: Name,
  ...commandArguments: Parameters<RenderCommands[Name]>
) => Promise<Awaited<ReturnType<RenderCommands[Name]>>>;
