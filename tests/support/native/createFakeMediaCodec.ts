import { limitSize } from '@/domain/geometry';

import type {
  DecodedAudio,
  MediaCodecModule,
  PhotoHeader,
  ReaderGeometry,
  WriterFormat,
} from '../../../modules/media-codec/MediaCodecModule';

export interface FakeClip {
  width: number;
  height: number;
  durationMs: number;
  frameTimesMs: number[];
  audio: DecodedAudio | null;
}

interface FakeReader {
  clip: FakeClip;
  geometry: ReaderGeometry;
  /** The frame at the read position. Null before the first seek. */
  frameIndex: number | null;
  hasReturnedFrame: boolean;
  isRevoked: boolean;
}

interface FakeWriter {
  format: WriterFormat;
  pcmBytes: Uint8Array;
  frameTimesMs: number[];
  isFinished: boolean;
  isClosed: boolean;
}

export interface FakeMediaCodec extends MediaCodecModule {
  /** Files by URI. */
  photos: Map<string, PhotoHeader>;
  clips: Map<string, FakeClip>;
  openReaders: Map<number, FakeReader>;
  /** The index is the writer id. */
  writers: FakeWriter[];
  seekTimesMs: number[];
}

/** Returns the index of the source frame that the fake decoded into `pixels`. */
export function getFakeFrameIndex(pixels: Uint8Array): number {
  return new Uint32Array(pixels.buffer)[0];
}

function getEntry<Key, Value>(entries: Map<Key, Value>, key: Key): Value {
  const value = entries.get(key);
  if (!value) throw new Error(`Cannot open ${String(key)}`);
  return value;
}

function findFrameIndex({ frameTimesMs }: FakeClip, timeMs: number): number {
  const frameIndex = frameTimesMs.findLastIndex((frameTimeMs) => frameTimeMs <= timeMs);
  return Math.max(0, frameIndex);
}

/** Follows `MediaCodecModule`'s contract, and rejects overlapping calls on one reader or writer. */
export function createFakeMediaCodec(): FakeMediaCodec {
  const busyResources = new Set<unknown>();
  let lastReaderId = 0;

  async function runExclusively<Resource, T>(resource: Resource, task: (resource: Resource) => T) {
    if (busyResources.has(resource)) throw new Error('Calls with the same id overlap');
    busyResources.add(resource);
    await Promise.resolve();
    busyResources.delete(resource);
    return task(resource);
  }

  const accessReader = async <T>(readerId: number, task: (reader: FakeReader) => T) =>
    runExclusively(getEntry(codec.openReaders, readerId), (reader) => {
      if (reader.isRevoked) throw new Error('Operation Interrupted');
      return task(reader);
    });

  const accessWriter = (writerId: number, task: (writer: FakeWriter) => void) =>
    runExclusively(codec.writers[writerId], (writer) => {
      if (writer.isClosed) throw new Error(`id (${writerId}) is not open`);
      task(writer);
    });

  const codec: FakeMediaCodec = {
    photos: new Map(),
    clips: new Map(),
    openReaders: new Map(),
    writers: [],
    seekTimesMs: [],
    getNoBackupDirectory: () => 'file:///media/',
    isMicrophoneSilenced: () => false,

    probePhoto: async (uri) => getEntry(codec.photos, uri),
    async convertPhoto(uri, _outputUri, maxDimensionPx) {
      const header = getEntry(codec.photos, uri);
      if (header.width === 0) throw new Error('Failed to create image decoder');
      return limitSize(header, { width: maxDimensionPx, height: maxDimensionPx });
    },

    async probeVideo(uri) {
      const { width, height, durationMs, audio } = getEntry(codec.clips, uri);
      return { width, height, durationMs, hasAudio: audio !== null };
    },
    decodeAudio: async (uri) => getEntry(codec.clips, uri).audio,

    async openReader(uri, geometry) {
      const clip = getEntry(codec.clips, uri);
      const reader = {
        clip,
        geometry,
        frameIndex: null,
        hasReturnedFrame: false,
        isRevoked: false,
      };
      codec.openReaders.set(++lastReaderId, reader);
      return lastReaderId;
    },
    seekReader: (readerId, timeMs) =>
      accessReader(readerId, (reader) => {
        codec.seekTimesMs.push(timeMs);
        reader.frameIndex = findFrameIndex(reader.clip, timeMs);
        reader.hasReturnedFrame = false;
      }),
    readFrame: (readerId, timeMs) =>
      accessReader(readerId, (reader) => {
        if (reader.frameIndex === null || reader.clip.frameTimesMs.length === 0) return null;
        const frameIndex = Math.max(reader.frameIndex, findFrameIndex(reader.clip, timeMs));
        if (reader.hasReturnedFrame && frameIndex === reader.frameIndex) return null;
        reader.frameIndex = frameIndex;
        reader.hasReturnedFrame = true;
        const pixels = new Uint32Array(reader.geometry.outputWidth * reader.geometry.outputHeight);
        pixels[0] = frameIndex;
        return new Uint8Array(pixels.buffer);
      }),
    closeReader: (readerId) =>
      runExclusively(
        codec.openReaders.get(readerId),
        () => void codec.openReaders.delete(readerId),
      ),

    async openWriter(_outputUri, format, pcmBytes) {
      const writer = { format, pcmBytes, frameTimesMs: [], isFinished: false, isClosed: false };
      return codec.writers.push(writer) - 1;
    },
    writeFrame: (writerId, pixels, timeMs) =>
      accessWriter(writerId, ({ format, frameTimesMs }) => {
        const expectedByteCount = format.width * format.height * 4;
        if (pixels.length !== expectedByteCount) {
          throw new Error(`pixels has ${pixels.length} bytes, expected ${expectedByteCount}`);
        }
        frameTimesMs.push(timeMs);
      }),
    finishWriter: (writerId) =>
      accessWriter(writerId, (writer) => {
        if (writer.frameTimesMs.length === 0) throw new Error('The encoder produced no frames');
        writer.isFinished = true;
      }),
    closeWriter: (writerId) =>
      runExclusively(codec.writers[writerId], (writer) => {
        writer.isClosed = true;
      }),
  };
  return codec;
}
