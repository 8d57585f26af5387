import { clampValue } from '@/domain/math';
import type {
  PlaybackFrame,
  PlaybackReader,
  PlaybackState,
  VideoReader,
} from '@/services/MediaService';

import { isSequentialRead } from './createVideoReader';

/** A progress report this far behind the picture is jitter: the picture waits instead of seeking. */
const MAX_CLOCK_JITTER_MS = 250;

/**
 * Follows a player's clock with two readers. One decodes the current frame and skips late ones. The
 * other waits at the start of the loop, so that looping costs no seek.
 */
export function createPlaybackReader(createReader: () => VideoReader): PlaybackReader {
  let activeReader = createReader();
  let standbyReader = createReader();
  let activeTimeMs: number | null = null;
  let standbyTimeMs: number | null = null;
  let report: { state: PlaybackState; receivedAtMs: number } | null = null;
  let pendingRead: Promise<PlaybackFrame> | null = null;
  let isClosed = false;

  function selectReader(timeMs: number): void {
    if (activeTimeMs === null || isSequentialRead(activeTimeMs, timeMs)) return;
    if (standbyTimeMs === null || !isSequentialRead(standbyTimeMs, timeMs)) return;
    [activeReader, standbyReader] = [standbyReader, activeReader];
    standbyTimeMs = null;
  }

  function prepareLoop({ rate, loopStartMs }: PlaybackState): void {
    // Dragging a trim handle pauses playback, and would otherwise seek both readers.
    if (isClosed || rate === 0 || standbyTimeMs === loopStartMs) return;
    standbyTimeMs = loopStartMs;
    // A lasting failure recurs, and is reported, when this reader becomes the active one.
    standbyReader.readFrame(loopStartMs).catch(() => undefined);
  }

  async function readFrameAt(clockMs: number, state: PlaybackState): Promise<PlaybackFrame> {
    const shownMs = activeTimeMs ?? clockMs;
    const isJitter = state.rate > 0 && shownMs > clockMs && shownMs - clockMs < MAX_CLOCK_JITTER_MS;
    const sourceTimeMs = isJitter ? shownMs : clockMs;
    selectReader(sourceTimeMs);
    activeTimeMs = sourceTimeMs;
    const frame = await activeReader.readFrame(sourceTimeMs);
    prepareLoop(state);
    return { frame, cropRect: activeReader.cropRect, sourceTimeMs };
  }

  return {
    setPlaybackState(state) {
      report = { state, receivedAtMs: performance.now() };
    },
    async readCurrentFrame() {
      if (isClosed || !report) return null;
      const clockMs = extrapolatePosition(report.state, performance.now() - report.receivedAtMs);
      pendingRead ??= readFrameAt(clockMs, report.state).finally(() => {
        pendingRead = null;
      });
      return pendingRead;
    },
    async close() {
      isClosed = true;
      await Promise.all([activeReader.close(), standbyReader.close()]);
    },
  };
}

/** Stops at the end of the loop until the player seeks, which keeps the picture with the sound. */
function extrapolatePosition(state: PlaybackState, elapsedMs: number): number {
  if (state.rate === 0) return state.positionMs;
  return clampValue(state.positionMs + elapsedMs * state.rate, state.loopStartMs, state.loopEndMs);
}
