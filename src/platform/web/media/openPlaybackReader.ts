import { AppError } from '@/domain/errors';
import type { MediaService, PlaybackReader } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

type PlaybackReaderOptions = Parameters<MediaService['openPlaybackReader']>[0];

/** Unlike `requestVideoFrameCallback`, this does not depend on the element being visible. */
function readFrameTimestamp(video: HTMLVideoElement): number {
  const videoFrame = new VideoFrame(video);
  const { timestamp } = videoFrame;
  videoFrame.close();
  return timestamp;
}

/** The player's own element is decoder and clock, so picture and sound cannot drift apart. */
export function openPlaybackReader({ cropRect, player }: PlaybackReaderOptions): PlaybackReader {
  let current: { timestamp: number; frame: FrameHandle } | undefined;
  return {
    setPlaybackState: () => undefined,
    async readCurrentFrame() {
      const video = player.nativeHtmlVideoRef?.current;
      if (video?.error) throw new AppError('media-undecodable', video.error.message);
      if (!video || video.readyState < video.HAVE_CURRENT_DATA) return null;
      // Keeping the handle of an unchanged frame lets the renderer skip upload and analysis.
      const timestamp = readFrameTimestamp(video);
      if (current?.timestamp !== timestamp) {
        const frame = { width: video.videoWidth, height: video.videoHeight, payload: video };
        current = { timestamp, frame };
      }
      return { frame: current.frame, cropRect, sourceTimeMs: video.currentTime * 1000 };
    },
    close: async () => undefined,
  };
}
