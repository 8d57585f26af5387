import { getCaptureTilt, type Capture } from '@/domain/capture';
import { needsWatermark, resolveEffect, type ExportPolicy } from '@/domain/exportPolicy';
import type { Tilt } from '@/domain/tilt';
import { getZoomFactor, zoomCropRect } from '@/domain/zoom';
import type { PlaybackFrame } from '@/services/MediaService';
import type { RenderRequest, RenderSessionOptions } from '@/services/RenderService';

import { ANIMATED_PHOTO_DURATION_MS, computeSweepTilt, isAnimatedPhoto } from './animatedPhoto';

function resolveTilt(capture: Capture, sourceTimeMs: number): Tilt {
  if (!isAnimatedPhoto(capture)) return getCaptureTilt(capture, sourceTimeMs);
  return computeSweepTilt(getCaptureTilt(capture, 0), sourceTimeMs);
}

export function createSessionOptions(capture: Capture): RenderSessionOptions {
  return {
    randomSeed: capture.randomSeed,
    trackingSnapshot: capture.trackingSnapshot,
    startTimeMs: capture.animationStartMs,
    loopDurationMs: isAnimatedPhoto(capture) ? ANIMATED_PHOTO_DURATION_MS : null,
  };
}

/** Describes `capture` at one source time. Review, thumbnails and exports all render this. */
export function createRenderRequest(
  capture: Capture,
  policy: ExportPolicy,
  { frame, cropRect, sourceTimeMs }: PlaybackFrame,
): RenderRequest {
  const zoomFactor = getZoomFactor(capture.zoomSamples, sourceTimeMs);
  return {
    frame,
    framing: { cropRect: zoomCropRect(cropRect, zoomFactor), isMirrored: capture.isMirrored },
    effect: resolveEffect(capture, policy),
    timeMs: capture.animationStartMs + sourceTimeMs,
    tilt: resolveTilt(capture, sourceTimeMs),
    hasWatermark: needsWatermark(policy),
  };
}
