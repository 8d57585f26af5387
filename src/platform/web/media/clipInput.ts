import {
  BlobSource,
  Input,
  MATROSKA,
  MP4,
  QTFF,
  WEBM,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
} from 'mediabunny';

import type { VideoInfo } from '@/services/MediaService';

import { fetchBlob } from './fetchBlob';
import { runDecoder } from './mediaErrors';

export interface ClipTracks {
  videoTrack: InputVideoTrack;
  audioTrack: InputAudioTrack | null;
  /** The container timestamp of source time 0. */
  originSeconds: number;
}

export function createInput(blob: Blob): Input {
  return new Input({ source: new BlobSource(blob), formats: [MP4, QTFF, WEBM, MATROSKA] });
}

export function withInput<T>(blob: Blob, runTask: (input: Input) => Promise<T>): Promise<T> {
  const input = createInput(blob);
  return runTask(input).finally(() => input.dispose());
}

export async function readTracks(input: Input): Promise<ClipTracks> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw new Error('the container has no video track');
  const audioTrack = await input.getPrimaryAudioTrack();
  // Negative timestamps are encoder priming or trimmed frames, which players skip.
  return { videoTrack, audioTrack, originSeconds: Math.max(0, await input.getFirstTimestamp()) };
}

export async function assertDecodable(track: InputTrack): Promise<void> {
  if (await track.canDecode()) return;
  const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  const isHdr = track.isVideoTrack() && (await track.hasHighDynamicRange());
  throw new Error(`no decoder for ${isHdr ? 'HDR ' : ''}${codec.toUpperCase()} ${track.type}`);
}

export function readClip<T>(uri: string, runTask: (tracks: ClipTracks) => Promise<T>): Promise<T> {
  return runDecoder(async () =>
    withInput(await fetchBlob(uri), async (input) => runTask(await readTracks(input))),
  );
}

export function probeVideo(uri: string): Promise<VideoInfo> {
  return readClip(uri, async ({ videoTrack, audioTrack, originSeconds }) => {
    const videoEndSeconds = await videoTrack.computeDurationOrNull();
    if (videoEndSeconds === null) throw new Error('the video track has no frames');
    const audioEndSeconds = (await audioTrack?.computeDuration()) ?? 0;
    return {
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationMs: Math.round((Math.max(videoEndSeconds, audioEndSeconds) - originSeconds) * 1000),
      hasAudio: audioEndSeconds > 0,
    };
  });
}
