import { AppError } from '@/domain/errors';
import { limitSize, type Size } from '@/domain/geometry';
import type { MediaService, VideoInfo, VideoWriterOptions } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

import { FAKE_URI_PREFIX, type FakeFileService } from './createFakeFileService';

const SAMPLE_RATE = 8000;

interface FakeVideo extends VideoWriterOptions {
  frames: { frame: FrameHandle; timeMs: number }[];
}

export interface FakeMediaService extends MediaService {
  /** The size of every photo. */
  photoSize: Size;
  /** The properties of every clip. */
  videoInfo: VideoInfo;
  /** One entry per opened writer. */
  writtenVideos: FakeVideo[];
  /** Photos, readers and writers that were not yet released. */
  openResourceCount: number;
}

/** Decodes any file of `files` that is not empty. A clip frame's payload is its source time. */
export function createFakeMediaService(files: FakeFileService): FakeMediaService {
  function assertDecodable(uri: string) {
    if (files.contents.get(uri.replace(FAKE_URI_PREFIX, ''))?.length) return;
    throw new AppError('media-undecodable', `file at uri (${uri}) is missing or empty`);
  }
  const releaseResource = () => void service.openResourceCount--;

  function createClipFrame(timeMs: number): FrameHandle {
    return { width: service.videoInfo.width, height: service.videoInfo.height, payload: timeMs };
  }

  const service: FakeMediaService = {
    photoSize: { width: 3024, height: 4032 },
    videoInfo: { width: 1080, height: 1920, durationMs: 5000, hasAudio: true },
    writtenVideos: [],
    openResourceCount: 0,
    async decodePhoto(uri, maxDimensionPx) {
      assertDecodable(uri);
      service.openResourceCount++;
      const size = limitSize(service.photoSize, { width: maxDimensionPx, height: maxDimensionPx });
      return { ...size, payload: uri, release: releaseResource };
    },
    async probeVideo(uri) {
      assertDecodable(uri);
      return service.videoInfo;
    },
    async decodeAudio(uri, startMs, endMs) {
      assertDecodable(uri);
      if (!service.videoInfo.hasAudio) return null;
      const samples = new Float32Array(Math.round(((endMs - startMs) * SAMPLE_RATE) / 1000));
      return { sampleRate: SAMPLE_RATE, channelCount: 1, samples };
    },
    async openVideoReader({ uri, cropRect }) {
      assertDecodable(uri);
      service.openResourceCount++;
      return {
        cropRect,
        readFrame: async (timeMs) => createClipFrame(timeMs),
        close: async () => releaseResource(),
      };
    },
    async openVideoWriter(options) {
      const video: FakeVideo = { ...options, frames: [] };
      // As on phones, the file exists before it is complete.
      await files.writeFile(options.outputPath, new Uint8Array());
      service.writtenVideos.push(video);
      service.openResourceCount++;
      return {
        writeFrame: async (frame, timeMs) => void video.frames.push({ frame, timeMs }),
        async finish() {
          await files.writeFile(options.outputPath, new Uint8Array(video.frames.length));
          releaseResource();
        },
        cancel: async () => releaseResource(),
      };
    },
    async openPlaybackReader({ uri, cropRect }) {
      assertDecodable(uri);
      service.openResourceCount++;
      let sourceTimeMs = 0;
      return {
        setPlaybackState: ({ positionMs }) => void (sourceTimeMs = positionMs),
        readCurrentFrame: async () => ({
          frame: createClipFrame(sourceTimeMs),
          cropRect,
          sourceTimeMs,
        }),
        close: async () => releaseResource(),
      };
    },
  };
  return service;
}
