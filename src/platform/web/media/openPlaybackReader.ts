import { AppError } from '@/domain/errors';
import { FULL_FRAMING } from '@/domain/geometry';
import type { MediaService, PlaybackReader } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

import { getErrorName } from '../getErrorName';
import { createFrameConverter, type DecodedFrame } from './createFrameConverter';

type PlaybackReaderOptions = Parameters<MediaService['openPlaybackReader']>[0];

/** Chromium reports current data on a paused element before it has presented a frame. */
function captureVideoFrame(video: HTMLVideoElement): VideoFrame | null {
  try {
    return new VideoFrame(video);
  } catch (error) {
    if (getErrorName(error) === 'InvalidStateError') return null;
    throw error;
  }
}

function describeFrame(
  video: HTMLVideoElement,
  videoFrame: VideoFrame & { rotation?: number; flip?: boolean },
): DecodedFrame {
  return {
    width: video.videoWidth,
    height: video.videoHeight,
    videoFrame,
    isStoredUpright: !videoFrame.rotation && !videoFrame.flip,
    drawUpright: (context, x, y) => context.drawImage(video, x, y),
  };
}

/** The player's own element is decoder and clock, so picture and sound cannot drift apart. */
export function openPlaybackReader({ cropRect, player }: PlaybackReaderOptions): PlaybackReader {
  const convertFrame = createFrameConverter(cropRect);
  let current: { timestamp: number; frame: FrameHandle } | undefined;

  return {
    setPlaybackState: () => undefined,
    async readCurrentFrame() {
      const video = player.nativeHtmlVideoRef?.current;
      if (video?.error) throw new AppError('media-undecodable', video.error.message);
      if (!video || video.readyState < video.HAVE_CURRENT_DATA) return null;
      const videoFrame = captureVideoFrame(video);
      if (!videoFrame) return null;
      const sourceTimeMs = video.currentTime * 1000;
      const { timestamp } = videoFrame;
      // Keeping the handle of an unchanged frame lets the renderer skip upload and analysis.
      if (current?.timestamp === timestamp) videoFrame.close();
      else current = { timestamp, frame: await convertFrame(describeFrame(video, videoFrame)) };
      return { frame: current.frame, cropRect: FULL_FRAMING.cropRect, sourceTimeMs };
    },
    close: async () => undefined,
  };
}
