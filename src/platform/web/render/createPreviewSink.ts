import { computeCropRect, type Size } from '@/domain/geometry';
import type { Rect } from '@/rendering/graphics/pictureSpace';
import type { PreviewEvents } from '@/rendering/service/createLivePreview';
import type { FrameHandle } from '@/services/RenderService';

import { canCopyPixels, createFrameConverter } from '../media/createFrameConverter';
import { readElementFrame } from '../media/readElementFrame';

export interface CameraState {
  isMirrored: boolean;
  zoomFactor: number;
}

/** Receives the camera's frames. A failure appears in the preview's status. */
export interface PreviewSink {
  /** Drops the current frame of `video` while the previous one is in progress. */
  submitFrame(video: HTMLVideoElement, camera: CameraState): void;
  /** Forgets the previous camera's frames. */
  reset(): void;
}

interface SinkDependencies {
  events: PreviewEvents;
  getAspectRatio(): number | null;
  needsFrame(): boolean;
  renderFrame(frame: FrameHandle, camera: CameraState): void;
}

/** The visible region, widened on both sides to whole chroma samples so that it stays centred. */
function computeVisibleRect(size: Size, aspectRatio: number | null): Rect {
  const cropRect = computeCropRect(size, aspectRatio ?? size.width / size.height);
  const x = 2 * Math.floor((size.width * cropRect.x) / 2);
  const y = 2 * Math.floor((size.height * cropRect.y) / 2);
  return { x, y, width: size.width - 2 * x, height: size.height - 2 * y };
}

export function createPreviewSink({
  events,
  getAspectRatio,
  needsFrame,
  renderFrame,
}: SinkDependencies): PreviewSink {
  const convertFrame = createFrameConverter();
  let isBusy = false;
  let resetCount = 0;

  async function readFrame(video: HTMLVideoElement): Promise<FrameHandle> {
    const frame = readElementFrame(video);
    if (frame && canCopyPixels(frame)) {
      return convertFrame(frame, computeVisibleRect(frame, getAspectRatio()));
    }
    // Phone browsers deliver rotated frames, which their GPU converts faster than a canvas does.
    frame?.videoFrame.close();
    return { width: video.videoWidth, height: video.videoHeight, payload: video };
  }

  return {
    submitFrame(video, camera) {
      if (isBusy || !needsFrame()) return;
      isBusy = true;
      const initialResetCount = resetCount;
      readFrame(video)
        .then((frame) => resetCount === initialResetCount && renderFrame(frame, camera))
        .finally(() => (isBusy = false))
        .catch(events.handlePreviewError);
    },
    reset() {
      resetCount++;
      events.resetPreview();
    },
  };
}
