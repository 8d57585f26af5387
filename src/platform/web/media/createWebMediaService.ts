import type { FileService } from '@/services/FileService';
import type { MediaService } from '@/services/MediaService';

import { decodePhoto } from './decodePhoto';
import { loadClipCodecs } from './loadClipCodecs';
import { openPlaybackReader } from './openPlaybackReader';

export function createWebMediaService({ files }: { files: FileService }): MediaService {
  return {
    decodePhoto,
    probeVideo: async (uri) => (await loadClipCodecs()).probeVideo(uri),
    decodeAudio: async (uri, startMs, endMs) =>
      (await loadClipCodecs()).decodeAudio(uri, startMs, endMs),
    openVideoReader: async (options) => (await loadClipCodecs()).openVideoReader(options),
    openVideoWriter: async (options) => (await loadClipCodecs()).openVideoWriter(files, options),
    openPlaybackReader: async (options) => openPlaybackReader(options),
  };
}
