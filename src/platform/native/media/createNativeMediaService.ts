import type { MediaService, VideoReader, VideoReaderOptions } from '@/services/MediaService';

import { awaitCodecCall, type MediaDependencies, throwDecodeError } from './codecCalls';
import { createPhotoDecoder } from './createPhotoDecoder';
import { createPlaybackReader } from './createPlaybackReader';
import { createVideoReader } from './createVideoReader';
import { openVideoWriter } from './openVideoWriter';
import { extractAudioRange } from './pcm';
import { computeReaderGeometry } from './readerGeometry';

const PLAYBACK_DIMENSION_PX = 960;

function awaitDecoderCall<T>(call: Promise<T>, operationName: string, uri: string): Promise<T> {
  return awaitCodecCall(call, operationName).catch((error: unknown) =>
    throwDecodeError(uri, error),
  );
}

export function createNativeMediaService(dependencies: MediaDependencies): MediaService {
  const { codec } = dependencies;
  const probeVideo = (uri: string) => awaitDecoderCall(codec.probeVideo(uri), 'probeVideo', uri);

  async function loadReaderFactory(options: VideoReaderOptions): Promise<() => VideoReader> {
    const sourceSize = await probeVideo(options.uri);
    const geometry = computeReaderGeometry(sourceSize, options.cropRect, options.maxDimensionPx);
    return () => createVideoReader(codec, options.uri, geometry);
  }

  return {
    decodePhoto: createPhotoDecoder(dependencies),
    probeVideo,
    async decodeAudio(uri, startMs, endMs) {
      const call = codec.decodeAudio(uri, startMs, endMs);
      const audio = await awaitDecoderCall(call, 'decodeAudio', uri);
      return audio ? extractAudioRange(audio, startMs, endMs) : null;
    },
    async openVideoReader(options) {
      const createReader = await loadReaderFactory(options);
      return createReader();
    },
    openVideoWriter: (options) => openVideoWriter(dependencies, options),
    async openPlaybackReader({ uri, cropRect }) {
      const options = { uri, cropRect, maxDimensionPx: PLAYBACK_DIMENSION_PX };
      return createPlaybackReader(await loadReaderFactory(options));
    },
  };
}
