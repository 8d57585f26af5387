import { AppError } from '@/domain/errors';
import { FULL_FRAMING } from '@/domain/geometry';
import type { MediaService, PlaybackReader } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

import { computePixelRect, createFrameConverter } from './createFrameConverter';
import { readElementFrame } from './readElementFrame';

type PlaybackReaderOptions = Parameters<MediaService['openPlaybackReader']>[0];

/** The player's own element is decoder and clock, so picture and sound cannot drift apart. */
export function openPlaybackReader({ cropRect, player }: PlaybackReaderOptions): PlaybackReader {
  const convertFrame = createFrameConverter();
  let current: { timestamp: number; frame: FrameHandle } | undefined;

  return {
    setPlaybackState: () => undefined,
    async readCurrentFrame() {
      const video = player.nativeHtmlVideoRef?.current;
      if (video?.error) throw new AppError('media-undecodable', video.error.message);
      if (!video || video.readyState < video.HAVE_CURRENT_DATA) return null;
      const decoded = readElementFrame(video);
      if (!decoded) return null;
      const sourceTimeMs = video.currentTime * 1000;
      const { timestamp } = decoded.videoFrame;
      const rect = computePixelRect(decoded, cropRect);
      // Keeping the handle of an unchanged frame lets the renderer skip upload and analysis.
      if (current?.timestamp === timestamp) decoded.videoFrame.close();
      else current = { timestamp, frame: await convertFrame(decoded, rect) };
      return { frame: current.frame, cropRect: FULL_FRAMING.cropRect, sourceTimeMs };
    },
    close: async () => undefined,
  };
}
