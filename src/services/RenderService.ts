import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { EffectSettings } from '@/domain/effects';
import type { Unsubscribe } from '@/domain/emitter';
import type { AppError } from '@/domain/errors';
import type { Framing, Size } from '@/domain/geometry';
import type { Tilt } from '@/domain/tilt';
import type { TrackingSnapshot } from '@/domain/trackingSnapshot';

/** An upright picture. Only the platform that created `payload` can read it. */
export interface FrameHandle extends Size {
  readonly payload: unknown;
}

export interface RenderRequest {
  /** Upload, frame analysis and inference are reused while this is the same object. */
  frame: FrameHandle;
  framing: Framing;
  effect: EffectSettings;
  /** Effect time. It may move backward, as it does when playback loops. */
  timeMs: number;
  tilt: Tilt;
  hasWatermark: boolean;
}

export interface RenderStatus {
  /** Whether a view of a session shows a frame, or the running camera has delivered one. */
  hasFrame: boolean;
  /** True while background-only is on and no person is found. */
  isPersonMissing: boolean;
  /** False once the segmentation model has failed to load. */
  isBackgroundOnlyAvailable: boolean;
  /** The cause while frames cannot be rendered. */
  error: AppError | null;
}

/** A stream of rendered frames that `PreviewView` and `EffectTileView` can show. */
export interface RenderOutput {
  /** Returns the same object until a field changes. */
  getStatus(): RenderStatus;
  subscribeToStatus(listener: () => void): Unsubscribe;
}

export interface PreviewSnapshot {
  timeMs: number;
  tilt: Tilt;
  randomSeed: number;
  trackingSnapshot: TrackingSnapshot | null;
}

/** Renders the frames of `CameraService`, without a watermark. */
export interface LivePreview extends RenderOutput {
  /** `aspectRatio` is width / height of the visible region, which is centred in each frame. */
  setParameters(parameters: { effect: EffectSettings; aspectRatio: number }): void;
  setTilt(tilt: Tilt): void;
  /** Returns the state of the frame that is on screen. */
  getSnapshot(): Promise<PreviewSnapshot>;
}

export interface RenderSessionOptions {
  randomSeed: number;
  /** The tracking state at `startTimeMs`. Null derives a settled state from the first frame. */
  trackingSnapshot: TrackingSnapshot | null;
  startTimeMs: number;
  /** If set, all animation repeats seamlessly with this period, starting at `startTimeMs`. */
  loopDurationMs: number | null;
}

export const DEFAULT_SESSION_OPTIONS: RenderSessionOptions = {
  randomSeed: 0,
  trackingSnapshot: null,
  startTimeMs: 0,
  loopDurationMs: null,
};

/** Renders stored media with its own tracking state. Calls run in call order. */
export interface RenderSession extends RenderOutput {
  /** Draws to the session's views with the newest finished inference result. */
  presentFrame(request: RenderRequest): Promise<void>;
  /**
   * Uploads a frame and starts its inference, which then overlaps the rendering of the frame before
   * it. Call it at most one frame ahead. The frame's pixels are not read again.
   */
  prefetchFrame(request: RenderRequest): Promise<void>;
  /** Awaits inference. Pass the result to `VideoWriter` before the next call. */
  renderVideoFrame(request: RenderRequest, outputSize: Size): Promise<FrameHandle>;
  /** Awaits inference, and returns an sRGB file without metadata. */
  encodeImage(
    request: RenderRequest,
    outputSize: Size,
    format: 'jpeg' | 'png',
  ): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
}

/** Owns every Skia object. Without a GPU context its calls fail with `graphics-unavailable`. */
export interface RenderService {
  preview: LivePreview;
  openSession(options: RenderSessionOptions): RenderSession;
}

export interface PreviewViewProps {
  output: RenderOutput;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** A paused view keeps its last picture and costs no rendering time. */
  isPaused?: boolean;
}

interface EffectTileViewProps extends PreviewViewProps {
  effect: EffectSettings;
}

/** Each view scales its picture to cover its bounds, and updates without a React render. */
export interface RenderViews {
  PreviewView: ComponentType<PreviewViewProps>;
  /** A small live view of `output`'s frame with another look and no glow. Tiles share its analysis. */
  EffectTileView: ComponentType<EffectTileViewProps>;
}
