'worklet';

import { DEFAULT_EFFECT_SETTINGS } from '@/domain/effects';
import { computeCropRect } from '@/domain/geometry';
import { UPRIGHT_TILT } from '@/domain/tilt';
import type { VisionInput } from '@/domain/vision';
import { zoomCropRect } from '@/domain/zoom';

import { getImageSize } from '../graphics/imagePixels';
import { isEffectVisible, needsScreenInference } from '../renderFrame';
import { computeUprightSize, createSource, type Source } from '../source';
import type { CameraFrame, RenderCommands, RenderEngine, RenderHost } from './engineTypes';
import { presentViews } from './presentViews';
import { readVisionPicture } from './readPictures';
import { setSource, setVisionResult, type Stream } from './stream';
import { createTrackingSnapshot } from '../tracking/trackingState';

/** Tiles skip every second interval, so they show every second frame of a 30 fps camera. */
const MIN_TILE_INTERVAL_MS = 25;

type PreviewCommandName = Extract<keyof RenderCommands, `${string}Preview${string}`>;

export interface PreviewEngine extends Pick<
  RenderEngine,
  'renderPreviewFrame' | 'getPreviewAspectRatio' | 'hasPreviewViews'
> {
  commands: Pick<RenderCommands, PreviewCommandName>;
}

/** A null `aspectRatio` shows the whole frame. */
function createCameraSource(frame: CameraFrame, aspectRatio: number | null): Source {
  const { image, clockwiseDegrees, isMirrored, zoomFactor } = frame;
  const size = computeUprightSize(getImageSize(image), clockwiseDegrees);
  const unzoomedRect = computeCropRect(size, aspectRatio ?? size.width / size.height);
  const cropRect = zoomCropRect(unzoomedRect, zoomFactor);
  return createSource(image, clockwiseDegrees, { cropRect, isMirrored });
}

export function createPreviewEngine(host: RenderHost, stream: Stream): PreviewEngine {
  let effect = DEFAULT_EFFECT_SETTINGS;
  let aspectRatio: number | null = null;
  let tilt = UPRIGHT_TILT;
  let presented = { timeMs: 0, tilt };
  let firstFrameTimeMs: number | null = null;
  let intervalStartMs = -Infinity;
  let intervalCount = 0;
  let isVisionInputRequested = true;

  // The first frame has no tiles.
  const takeTileUpdate = (timeMs: number): boolean => {
    if (Math.abs(timeMs - intervalStartMs) < MIN_TILE_INTERVAL_MS) return false;
    intervalStartMs = timeMs;
    return ++intervalCount % 2 === 0;
  };

  const hasPreviewViews = () => stream.views.length > 0;

  const readVisionInput = (timeMs: number): VisionInput | null => {
    if (!isVisionInputRequested || !needsScreenInference(effect) || !hasPreviewViews()) return null;
    return { ...readVisionPicture(stream), timeMs, needsPersonMask: effect.backgroundOnly };
  };

  return {
    getPreviewAspectRatio: () => aspectRatio,
    hasPreviewViews,
    renderPreviewFrame(frame) {
      firstFrameTimeMs ??= frame.timeMs;
      const timeMs = frame.timeMs - firstFrameTimeMs;
      try {
        setSource(stream, createCameraSource(frame, aspectRatio));
        // Before the frame is drawn, so that the readback does not wait for it.
        const visionInput = readVisionInput(timeMs);
        const parameters = { effect, timeMs, tilt, hasWatermark: false };
        const report = presentViews(host, stream, parameters, takeTileUpdate(timeMs));
        presented = { timeMs, tilt };
        // A draw that throws delivers no input, so the request holds until here.
        if (visionInput) isVisionInputRequested = false;
        return { ...report, visionInput };
      } finally {
        setSource(stream, null);
      }
    },
    commands: {
      setPreviewParameters(nextEffect, nextAspectRatio) {
        effect = nextEffect;
        aspectRatio = nextAspectRatio;
      },
      setPreviewTilt(nextTilt) {
        tilt = nextTilt;
      },
      requestPreviewVisionInput() {
        isVisionInputRequested = true;
      },
      getPreviewSnapshot: () => ({
        ...presented,
        randomSeed: stream.options.randomSeed,
        // Tracking pauses without a visible effect, so its state would be out of date.
        trackingSnapshot:
          stream.tracking && isEffectVisible(effect)
            ? createTrackingSnapshot(stream.tracking)
            : null,
      }),
      resetPreview() {
        setVisionResult(stream, null);
        stream.tracking = null;
      },
    },
  };
}
