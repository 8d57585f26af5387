import type { VideoRef } from 'react-native-video';

import type { CropRect, Size } from '@/domain/geometry';

import type { FrameHandle } from './RenderService';

export interface DecodedPhoto extends FrameHandle {
  release(): void;
}

/** `width` and `height` are upright. */
export interface VideoInfo extends Size {
  durationMs: number;
  hasAudio: boolean;
}

export interface PcmAudio {
  sampleRate: number;
  channelCount: number;
  /** Interleaved, from -1 to 1. */
  samples: Float32Array<ArrayBuffer>;
}

export interface VideoReaderOptions {
  uri: string;
  cropRect: CropRect;
  /** The reader may scale the cropped region down until its longer side is this long. */
  maxDimensionPx: number;
}

export interface VideoReader {
  /** The part of the requested crop that the reader leaves to the renderer. */
  cropRect: CropRect;
  /**
   * Returns the frame displayed at `timeMs`, valid until the next call. The same source frame gives
   * the same object. Increasing times decode sequentially; an earlier time seeks.
   */
  readFrame(timeMs: number): Promise<FrameHandle>;
  close(): Promise<void>;
}

export interface VideoWriterOptions {
  /** A `FileService` path. */
  outputPath: string;
  size: Size;
  framesPerSecond: number;
  audio: PcmAudio | null;
}

/** Writes an MP4 file with H.264, AAC and BT.709 tags. */
export interface VideoWriter {
  /** The caller may render the next frame as soon as this returns. */
  writeFrame(frame: FrameHandle, timeMs: number): Promise<void>;
  finish(): Promise<void>;
  /** Releases the encoder and the file. The caller deletes the file. */
  cancel(): Promise<void>;
}

export interface PlaybackState {
  /** The position that the player last reported, or that it was sent to. */
  positionMs: number;
  /** 0 while paused. */
  rate: number;
  loopStartMs: number;
  loopEndMs: number;
}

export interface PlaybackFrame {
  frame: FrameHandle;
  /** See `VideoReader.cropRect`. */
  cropRect: CropRect;
  sourceTimeMs: number;
}

/** Supplies the picture for a react-native-video player, which owns sound, rate and clock. */
export interface PlaybackReader {
  setPlaybackState(state: PlaybackState): void;
  /** Returns the frame for the current instant, valid until the next call; null if none is ready. */
  readCurrentFrame(): Promise<PlaybackFrame | null>;
  close(): Promise<void>;
}

/** Decodes and encodes. A file that cannot be read rejects with `media-undecodable`. */
export interface MediaService {
  /**
   * Decodes to upright, opaque sRGB, scaled down to at most `maxDimensionPx` on the longer side.
   * Rejects with `media-too-large` before decoding a file above the import limits.
   */
  decodePhoto(uri: string, maxDimensionPx: number): Promise<DecodedPhoto>;
  probeVideo(uri: string): Promise<VideoInfo>;
  /** Returns exactly the range, with silence where the track has no samples; null without a track. */
  decodeAudio(uri: string, startMs: number, endMs: number): Promise<PcmAudio | null>;
  openVideoReader(options: VideoReaderOptions): Promise<VideoReader>;
  openVideoWriter(options: VideoWriterOptions): Promise<VideoWriter>;
  openPlaybackReader(options: {
    uri: string;
    cropRect: CropRect;
    player: VideoRef;
  }): Promise<PlaybackReader>;
}
