import type { CaptureType } from '@/domain/captureSettings';
import { UPRIGHT_TILT, type TiltSample } from '@/domain/tilt';
import { awaitWithTimeout } from '@/domain/timeout';
import type { LivePreview, PreviewSnapshot } from '@/services/RenderService';
import type { Services } from '@/services/Services';
import type { NewCapture } from '@/storage/initializeCapture';

/** A complete source file at its temporary path. */
export interface CapturedSource extends Pick<
  NewCapture,
  'sourceSize' | 'durationMs' | 'hasAudio' | 'zoomSamples'
> {
  type: CaptureType;
  /** The preview at source time 0. */
  snapshot: PreviewSnapshot;
  /** The samples after source time 0. */
  tiltSamples: TiltSample[];
}

/** Long, because a timeout loses the capture. */
export const MEDIA_TIMEOUT_MS = 120_000;
const SNAPSHOT_TIMEOUT_MS = 10_000;

const NEUTRAL_SNAPSHOT: PreviewSnapshot = {
  timeMs: 0,
  tilt: UPRIGHT_TILT,
  randomSeed: 0,
  trackingSnapshot: null,
};

/** Never rejects: a renderer failure must not lose a capture. */
export function readPreviewSnapshot(preview: LivePreview): Promise<PreviewSnapshot> {
  return awaitWithTimeout(preview.getSnapshot(), SNAPSHOT_TIMEOUT_MS, 'getSnapshot').catch(
    (error) => {
      console.warn(error);
      return NEUTRAL_SNAPSHOT;
    },
  );
}

export async function takeStill(
  { camera, render }: Services,
  outputPath: string,
): Promise<CapturedSource> {
  const [snapshot, sourceSize] = await Promise.all([
    readPreviewSnapshot(render.preview),
    awaitWithTimeout(camera.capturePhoto(outputPath), MEDIA_TIMEOUT_MS, 'capturePhoto'),
  ]);
  return {
    type: 'photo',
    sourceSize,
    durationMs: null,
    hasAudio: false,
    snapshot,
    tiltSamples: [],
  };
}
