import type { DecodedFrame } from './createFrameConverter';
import { getErrorName } from '../getErrorName';

/** Returns null before the first frame, although Chromium then already reports current data. */
export function readElementFrame(video: HTMLVideoElement): DecodedFrame | null {
  try {
    const videoFrame: VideoFrame & { rotation?: number; flip?: boolean } = new VideoFrame(video);
    return {
      width: video.videoWidth,
      height: video.videoHeight,
      videoFrame,
      isStoredUpright: !videoFrame.rotation && !videoFrame.flip,
      drawUpright: (context, x, y) => context.drawImage(video, x, y),
    };
  } catch (error) {
    if (getErrorName(error) === 'InvalidStateError') return null;
    throw error;
  }
}
