import type { CaptureSettings, CaptureType } from './captureSettings';
import { pickEffectSettings, type EffectSettings } from './effects';
import { computeCroppedSize, limitSize, type Framing, type Size } from './geometry';
import { interpolateTilt, type Tilt, type TiltSample } from './tilt';
import type { TrackingSnapshot } from './trackingSnapshot';
import type { ZoomSample } from './zoom';

export const SPEEDS = [0.5, 1, 2] as const;
export type Speed = (typeof SPEEDS)[number];

export type ExportState = 'none' | 'exporting' | 'done' | 'failed';

/** A photo or clip with everything that rendering needs. Each `*Uri` is relative to the app directory. */
export interface Capture extends Framing {
  id: string;
  type: CaptureType;
  /** ISO 8601, UTC. */
  createdAt: string;
  /** The unprocessed file. */
  sourceUri: string;
  /** Differs from `type` only for an animated photo, which is a video rendered from a photo. */
  sourceType: CaptureType;
  /** Upright size of the source, before `cropRect`. */
  sourceSize: Size;
  /** Null until the thumbnail is rendered, which follows the capture in the background. */
  thumbUri: string | null;
  durationMs: number | null;
  hasAudio: boolean;
  /** The settings at capture time. They never change. */
  settings: CaptureSettings;
  /** Overrides `settings` after an edit in Review. */
  editedEffect: EffectSettings | null;
  /** Overrides `tiltSamples` after the light of a photo was moved in Review. */
  editedTilt: Tilt | null;
  trimStartMs: number;
  trimEndMs: number;
  speed: Speed;
  lastExportUri: string | null;
  /** Identifies the export plan that produced `lastExportUri`. */
  lastExportKey: string | null;
  exportState: ExportState;
  tiltSamples: TiltSample[];
  /** Digital zoom inside `cropRect`. Empty if the source holds the zoomed picture. */
  zoomSamples: ZoomSample[];
  /** Effect time of the first source frame. */
  animationStartMs: number;
  randomSeed: number;
  /** The tracking state that was on screen; null for a capture that had no preview. */
  trackingSnapshot: TrackingSnapshot | null;
}

export function getCaptureEffect(
  capture: Pick<Capture, 'editedEffect' | 'settings'>,
): EffectSettings {
  return capture.editedEffect ?? pickEffectSettings(capture.settings);
}

export function getCaptureTilt(capture: Capture, sourceTimeMs: number): Tilt {
  return capture.editedTilt ?? interpolateTilt(capture.tiltSamples, sourceTimeMs);
}

/** Returns the size of the visible picture, scaled down to fit `bounds`. */
export function computePictureSize({ sourceSize, cropRect }: Capture, bounds: Size): Size {
  return limitSize(computeCroppedSize(sourceSize, cropRect), bounds);
}
