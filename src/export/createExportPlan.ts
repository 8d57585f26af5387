import type { Capture } from '@/domain/capture';
import {
  getExportLockReasons,
  needsWatermark,
  resolveEffect,
  type ExportPolicy,
  type LockReason,
} from '@/domain/exportPolicy';
import { computeCroppedSize, limitSize, roundDownToEven, type Size } from '@/domain/geometry';
import { MAX_PHOTO_DIMENSION_PX } from '@/domain/photoLimits';
import { assertValidTrim, computeOutputDurationMs } from '@/domain/trim';

export const OUTPUT_FRAMES_PER_SECOND = 30;

const OUTPUT_FRAME_DURATION_MS = 1000 / OUTPUT_FRAMES_PER_SECOND;
const PHOTO_BOUNDS: Size = { width: MAX_PHOTO_DIMENSION_PX, height: MAX_PHOTO_DIMENSION_PX };
const LANDSCAPE_VIDEO_BOUNDS: Size = { width: 1920, height: 1080 };
const PORTRAIT_VIDEO_BOUNDS: Size = { width: 1080, height: 1920 };

export interface RenderPlan {
  capture: Capture;
  policy: ExportPolicy;
  hasWatermark: boolean;
  outputSize: Size;
}

export interface ImagePlan extends RenderPlan {
  format: 'jpeg' | 'png';
}

export interface FrameTiming {
  outputTimeMs: number;
  /** Drives animation and tilt. */
  sourceTimeMs: number;
  /** Selects the source frame. */
  readTimeMs: number;
}

interface ReusablePlan {
  /** Two plans of one capture have the same key exactly when they produce the same file. */
  key: string;
}

interface PhotoExportPlan extends ImagePlan, ReusablePlan {
  type: 'photo';
}

export interface VideoExportPlan extends RenderPlan, ReusablePlan {
  type: 'video';
  frameTimings: FrameTiming[];
}

export type ExportPlan = PhotoExportPlan | VideoExportPlan;

export interface LockedExport {
  type: 'locked';
  lockReasons: LockReason[];
}

function computePhotoSize({ sourceSize, cropRect }: Capture): Size {
  return computeCroppedSize(limitSize(sourceSize, PHOTO_BOUNDS), cropRect);
}

function computeVideoSize({ sourceSize, cropRect }: Capture): Size {
  const croppedSize = computeCroppedSize(sourceSize, cropRect);
  const isLandscape = croppedSize.width > croppedSize.height;
  const bounds = isLandscape ? LANDSCAPE_VIDEO_BOUNDS : PORTRAIT_VIDEO_BOUNDS;
  return roundDownToEven(limitSize(croppedSize, bounds));
}

function computeFrameTimings(capture: Capture): FrameTiming[] {
  const { trimStartMs, speed } = capture;
  const outputDurationMs = computeOutputDurationMs(capture, speed);
  const frameCount = Math.max(1, Math.round(outputDurationMs / OUTPUT_FRAME_DURATION_MS));
  // A read on a frame boundary would repeat or skip frames whenever source timestamps jitter.
  const readOffsetMs = (OUTPUT_FRAME_DURATION_MS * Math.min(speed, 1)) / 2;
  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const outputTimeMs = (frameIndex * 1000) / OUTPUT_FRAMES_PER_SECOND;
    const sourceTimeMs = trimStartMs + outputTimeMs * speed;
    return { outputTimeMs, sourceTimeMs, readTimeMs: sourceTimeMs + readOffsetMs };
  });
}

/** Covers every input that can change after capture. */
function createExportKey(capture: Capture, policy: ExportPolicy): string {
  const { lookId, intensity, glowId, backgroundOnly } = resolveEffect(capture, policy);
  const { editedTilt, trimStartMs, trimEndMs, speed } = capture;
  return JSON.stringify([
    [lookId, intensity, glowId, backgroundOnly],
    [editedTilt?.pitchDegrees, editedTilt?.rollDegrees],
    [trimStartMs, trimEndMs, speed],
    needsWatermark(policy),
  ]);
}

/** Decides everything about an export without touching a file. Throws on an invalid trim range. */
export function createExportPlan(
  capture: Capture,
  policy: ExportPolicy,
): ExportPlan | LockedExport {
  const lockReasons = getExportLockReasons(capture, policy);
  if (lockReasons.length > 0) return { type: 'locked', lockReasons };

  const key = createExportKey(capture, policy);
  const commonFields = { capture, policy, key, hasWatermark: needsWatermark(policy) };
  if (capture.type === 'photo') {
    return {
      ...commonFields,
      type: 'photo',
      outputSize: computePhotoSize(capture),
      format: 'jpeg',
    };
  }
  assertValidTrim(capture, capture.durationMs ?? 0);
  return {
    ...commonFields,
    type: 'video',
    outputSize: computeVideoSize(capture),
    frameTimings: computeFrameTimings(capture),
  };
}
