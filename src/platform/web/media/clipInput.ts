import {
  BlobSource,
  EncodedPacketSink,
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

import { runDecoder } from './mediaErrors';
import { resolveBlob } from '../objectUrls';

const DURATION_TOLERANCE_SECONDS = 0.25;

export interface ClipTracks {
  videoTrack: InputVideoTrack;
  audioTrack: InputAudioTrack | null;
  /** The container timestamp of source time 0. */
  originSeconds: number;
}

/** Reads `file`, a blob or its URL, in ranges. With `UrlSource`, memory grows with the file. */
export async function createInput(file: Blob | string): Promise<Input> {
  const blob = file instanceof Blob ? file : await resolveBlob(file);
  return new Input({ source: new BlobSource(blob), formats: [MP4, QTFF, WEBM, MATROSKA] });
}

export async function withInput<T>(
  file: Blob | string,
  runTask: (input: Input) => Promise<T>,
): Promise<T> {
  const input = await createInput(file);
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
  return runDecoder(() => withInput(uri, async (input) => runTask(await readTracks(input))));
}

/** A last frame without a duration, as variable-rate files have, lasts as long as the one before. */
async function readEndSeconds(videoTrack: InputVideoTrack): Promise<number> {
  const packets = new EncodedPacketSink(videoTrack);
  const lastPacket = await packets.getPacket(Infinity);
  if (!lastPacket) throw new Error('the video track has no frames');
  const { timestamp, duration } = lastPacket;
  return timestamp + (duration || (await packets.getPacket(timestamp - 0.001))?.duration || 0);
}

export function probeVideo(uri: string): Promise<VideoInfo> {
  return readClip(uri, async ({ videoTrack, audioTrack, originSeconds }) => {
    const videoEndSeconds = await readEndSeconds(videoTrack);
    const statedEndSeconds = (await videoTrack.getDurationFromMetadata()) ?? 0;
    if (statedEndSeconds > videoEndSeconds + DURATION_TOLERANCE_SECONDS) {
      throw new Error(
        `truncated at ${videoEndSeconds.toFixed(1)} of ${statedEndSeconds.toFixed(1)} s`,
      );
    }
    const audioEndSeconds = (await audioTrack?.computeDuration()) ?? 0;
    return {
      width: await videoTrack.getDisplayWidth(),
      height: await videoTrack.getDisplayHeight(),
      durationMs: Math.round((Math.max(videoEndSeconds, audioEndSeconds) - originSeconds) * 1000),
      hasAudio: audioEndSeconds > 0,
    };
  });
}
