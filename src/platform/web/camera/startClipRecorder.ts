import { AppError } from '@/domain/errors';
import type { ZoomSample } from '@/domain/zoom';

export interface RecordedClip {
  /** Runs past `durationMs`, unless the recording was interrupted. */
  blob: Blob;
  durationMs: number;
}

export interface ClipRecorder {
  /** Rejects if the recorder ends without having started. */
  started: Promise<void>;
  /** Resolves however the recorder ends, with all the data that it produced. */
  stopped: Promise<RecordedClip>;
  zoomSamples: readonly ZoomSample[];
  setZoom(zoomFactor: number): void;
  /** Ends the clip at the current recorded time. Idempotent. */
  stop(): void;
  /** Stops without the overrun, because the tracks are about to end. */
  interrupt(): void;
}

/** MediaRecorder drops the data inside its encoders when it stops, so it runs past the clip's end. */
const OVERRUN_MS = 300;

const MIME_TYPES_WITH_AUDIO = ['video/mp4;codecs=avc1,opus', 'video/mp4', 'video/webm'];
const MIME_TYPES_WITHOUT_AUDIO = ['video/mp4;codecs=avc1', 'video/mp4', 'video/webm'];

const ENCODER_OPTIONS = {
  videoBitsPerSecond: 12_000_000,
  audioBitsPerSecond: 128_000,
  // Bounds the decoding work of a seek while a trim handle is dragged.
  videoKeyFrameIntervalDuration: 1000,
};

/**
 * Records the camera track directly, and therefore without zoom: frames that pass through a canvas
 * are dropped whenever the main thread is busy.
 */
export function startClipRecorder(
  Recorder: typeof MediaRecorder,
  stream: MediaStream,
  options: { maxDurationMs: number; zoomFactor: number },
): ClipRecorder {
  const hasAudio = stream.getAudioTracks().length > 0;
  const mimeTypes = hasAudio ? MIME_TYPES_WITH_AUDIO : MIME_TYPES_WITHOUT_AUDIO;
  const mimeType = mimeTypes.find((candidate) => Recorder.isTypeSupported(candidate));
  const recorder = new Recorder(stream, { ...ENCODER_OPTIONS, mimeType });

  const chunks: Blob[] = [];
  const zoomSamples = [{ timeMs: 0, zoomFactor: options.zoomFactor }];
  let durationMs = options.maxDurationMs;
  let startTimeMs: number | null = null;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function getRecordedMs(): number {
    return startTimeMs === null ? 0 : Math.ceil(performance.now() - startTimeMs);
  }

  function scheduleStop(): void {
    clearTimeout(stopTimer);
    stopTimer = setTimeout(() => recorder.stop(), durationMs + OVERRUN_MS - getRecordedMs());
  }

  recorder.addEventListener('dataavailable', ({ data }) => chunks.push(data));
  const started = new Promise<void>((resolve, reject) => {
    recorder.addEventListener('start', () => {
      startTimeMs = performance.now();
      scheduleStop();
      resolve();
    });
    recorder.addEventListener('stop', () => {
      reject(new AppError('camera-failed', `MediaRecorder (${mimeType}) ended before it started`));
    });
  });
  // An `error` event is followed by `dataavailable` and `stop`, so it needs no listener.
  const stopped = new Promise<RecordedClip>((resolve) => {
    recorder.addEventListener('stop', () => {
      clearTimeout(stopTimer);
      resolve({ blob: new Blob(chunks), durationMs });
    });
  });
  recorder.start();

  return {
    started,
    stopped,
    zoomSamples,
    setZoom: (zoomFactor) => void zoomSamples.push({ timeMs: getRecordedMs(), zoomFactor }),
    stop() {
      if (recorder.state === 'inactive') return;
      durationMs = Math.min(durationMs, getRecordedMs());
      scheduleStop();
    },
    interrupt: () => recorder.stop(),
  };
}
