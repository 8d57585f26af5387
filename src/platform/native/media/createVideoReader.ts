import { FULL_FRAMING } from '@/domain/geometry';
import { createTaskQueue } from '@/domain/taskQueue';
import type { VideoReader } from '@/services/MediaService';
import type { FrameHandle } from '@/services/RenderService';

import { awaitCodecCall, throwDecodeError } from './codecCalls';
import type {
  MediaCodecModule,
  ReaderGeometry,
} from '../../../../modules/media-codec/MediaCodecModule';
import type { NativeFramePayload } from '../render/framePayload';

/** Recordings have a key frame about every second, so a longer jump is faster as a seek. */
const MAX_SEQUENTIAL_GAP_MS = 1000;

/** Whether a reader at `fromMs` reaches `toMs` without a seek. */
export function isSequentialRead(fromMs: number, toMs: number): boolean {
  return toMs >= fromMs && toMs - fromMs <= MAX_SEQUENTIAL_GAP_MS;
}

/** The native decoder opens with the first read. */
export function createVideoReader(
  codec: MediaCodecModule,
  uri: string,
  geometry: ReaderGeometry,
): VideoReader {
  const enqueueTask = createTaskQueue();
  let readerId: number | null = null;
  let lastRead: { timeMs: number; frame: FrameHandle } | null = null;
  let isClosed = false;

  function createFrame(pixels: Uint8Array): FrameHandle {
    const payload: NativeFramePayload = { kind: 'pixels', pixels };
    return { width: geometry.outputWidth, height: geometry.outputHeight, payload };
  }

  async function decodeFrame(timeMs: number): Promise<FrameHandle> {
    readerId ??= await codec.openReader(uri, geometry);
    if (!lastRead || !isSequentialRead(lastRead.timeMs, timeMs)) {
      await codec.seekReader(readerId, timeMs);
    }
    const pixels = await codec.readFrame(readerId, timeMs);
    const frame = pixels ? createFrame(pixels) : lastRead?.frame;
    if (!frame) throw new Error(`the video track has no frame at timeMs (${timeMs})`);
    lastRead = { timeMs, frame };
    return frame;
  }

  async function releaseDecoder(): Promise<void> {
    const releasedId = readerId;
    readerId = null;
    lastRead = null;
    if (releasedId !== null) await codec.closeReader(releasedId);
  }

  /** Both platforms revoke the decoders of an app in the background, so a new one gets one try. */
  async function decodeFrameWithRetry(timeMs: number): Promise<FrameHandle> {
    const wasOpen = readerId !== null;
    try {
      return await decodeFrame(timeMs);
    } catch (error) {
      await releaseDecoder();
      return wasOpen ? decodeFrameWithRetry(timeMs) : throwDecodeError(uri, error);
    }
  }

  return {
    cropRect: FULL_FRAMING.cropRect,
    async readFrame(timeMs) {
      if (isClosed) throw new Error(`readFrame was called after close for uri (${uri})`);
      const read = enqueueTask(() =>
        lastRead?.timeMs === timeMs ? lastRead.frame : decodeFrameWithRetry(timeMs),
      );
      return awaitCodecCall(read, 'readFrame');
    },
    close() {
      isClosed = true;
      return awaitCodecCall(enqueueTask(releaseDecoder), 'closeReader');
    },
  };
}
