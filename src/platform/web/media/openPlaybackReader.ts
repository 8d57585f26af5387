import { AppError } from '@/domain/errors';
import { FULL_FRAMING } from '@/domain/geometry';
import type { MediaService, PlaybackReader } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

import { createFrameConverter, describeElementFrame } from './createFrameConverter';

type PlaybackReaderOptions = Parameters<MediaService['openPlaybackReader']>[0];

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
      const sourceTimeMs = video.currentTime * 1000;
      const decodedFrame = describeElementFrame(video);
      const { timestamp } = decodedFrame.videoFrame;
      // Keeping the handle of an unchanged frame lets the renderer skip upload and analysis.
      if (current?.timestamp === timestamp) decodedFrame.videoFrame.close();
      else current = { timestamp, frame: await convertFrame(decodedFrame) };
      return { frame: current.frame, cropRect: FULL_FRAMING.cropRect, sourceTimeMs };
    },
    close: async () => undefined,
  };
}
