import type { Capture } from '@/domain/capture';
import type { ExportPolicy } from '@/domain/exportPolicy';
import type { Tilt } from '@/domain/tilt';
import { createRenderRequest } from '@/export/captureRendering';
import type { PlaybackFrame } from '@/services/MediaService';
import type { RenderOutput, RenderRequest, RenderSession } from '@/services/RenderService';

import type { FrameSource } from './frameSources';

/** A seek can land this far before its target. */
const SEEK_TOLERANCE_MS = 100;
/** A progress report this soon after a seek can predate it. */
const SEEK_LATENCY_MS = 300;

export interface PlayerInputs {
  capture: Capture;
  policy: ExportPolicy;
  isPlaying: boolean;
  /** False suspends decoding and rendering. */
  isVisible: boolean;
  showsOriginal: boolean;
}

export interface CapturePlayer {
  output: RenderOutput;
  setInputs(inputs: PlayerInputs): void;
  /** Shows `tilt` until the next `setInputs`, so that a drag causes no React render. */
  previewTilt(tilt: Tilt): void;
  seekTo(positionMs: number): void;
  /** Passes on a progress report of react-native-video. */
  reportPosition(positionMs: number): void;
  /** Resolves once the source and the session are closed. */
  close(): Promise<void>;
}

interface PlayerOptions {
  source: FrameSource;
  session: RenderSession;
  initialInputs: PlayerInputs;
  onPosition: (positionMs: number) => void;
  onError: (error: unknown) => void;
}

function createRequest(inputs: PlayerInputs, frame: PlaybackFrame): RenderRequest {
  const request = createRenderRequest(inputs.capture, inputs.policy, frame);
  if (!inputs.showsOriginal) return request;
  const effect = { ...request.effect, intensity: 0, glowId: null };
  return { ...request, effect, hasWatermark: false };
}

function isOutsideTrimRange({ trimStartMs, trimEndMs }: Capture, timeMs: number): boolean {
  return timeMs >= trimEndMs || timeMs < trimStartMs - SEEK_TOLERANCE_MS;
}

/** Presents the source's current frame whenever it or the inputs change, and loops the trim range. */
export function createCapturePlayer(options: PlayerOptions): CapturePlayer {
  const { source, session, onPosition, onError } = options;
  let inputs = options.initialInputs;
  let positionMs = inputs.capture.trimStartMs;
  let pendingSeekMs = positionMs > 0 ? positionMs : null;
  let lastSeekAtMs = -Infinity;
  let presented: (PlaybackFrame & { inputs: PlayerInputs }) | undefined;
  let isClosed = false;
  let resumeLoop: (() => void) | undefined;

  function setPosition(newPositionMs: number) {
    positionMs = newPositionMs;
    const { speed, trimStartMs: loopStartMs, trimEndMs: loopEndMs } = inputs.capture;
    const rate = inputs.isPlaying ? speed : 0;
    source.setPlaybackState({ positionMs, rate, loopStartMs, loopEndMs });
  }

  function setInputs(newInputs: PlayerInputs) {
    inputs = newInputs;
    setPosition(positionMs);
    resumeLoop?.();
  }

  function applyPendingSeek() {
    if (pendingSeekMs === null) return;
    source.seekPlayer(pendingSeekMs);
    setPosition(pendingSeekMs);
    pendingSeekMs = null;
    lastSeekAtMs = performance.now();
  }

  async function presentIfChanged(frame: PlaybackFrame) {
    const isSameFrame =
      frame.frame === presented?.frame && frame.sourceTimeMs === presented.sourceTimeMs;
    if (isSameFrame && inputs === presented?.inputs) return;
    presented = { ...frame, inputs };
    positionMs = frame.sourceTimeMs;
    onPosition(positionMs);
    await session.presentFrame(createRequest(inputs, frame));
  }

  async function advanceFrame() {
    const frame = await source.readCurrentFrame();
    if (!frame || isClosed) return;
    if (inputs.isPlaying && isOutsideTrimRange(inputs.capture, frame.sourceTimeMs)) {
      pendingSeekMs ??= inputs.capture.trimStartMs;
    } else if (presented || pendingSeekMs === null) {
      await presentIfChanged(frame);
    }
    // One seek per decoded frame: a seek on every drag event would leave no time to decode any.
    if (!isClosed) applyPendingSeek();
  }

  async function runFrameLoop() {
    setPosition(positionMs);
    while (!isClosed) {
      if (inputs.isVisible) await advanceFrame();
      const isStill = inputs.capture.type === 'photo' && inputs === presented?.inputs;
      if (!isClosed && (isStill || !inputs.isVisible)) {
        await new Promise<void>((resolve) => (resumeLoop = resolve));
      }
      if (!isClosed) await new Promise(requestAnimationFrame);
    }
  }

  // A session also redraws by itself, and reports a failure of that only in its status.
  const unsubscribeFromStatus = session.subscribeToStatus(() => {
    const { error } = session.getStatus();
    if (error) onError(error);
  });

  const closed = runFrameLoop()
    .catch((error) => isClosed || onError(error))
    .then(() => session.close())
    .finally(() => source.close())
    .catch(console.warn);

  return {
    output: session,
    setInputs,
    previewTilt: (editedTilt) =>
      setInputs({ ...inputs, capture: { ...inputs.capture, editedTilt } }),
    seekTo(targetMs) {
      pendingSeekMs = targetMs;
    },
    reportPosition(reportedMs) {
      if (!inputs.isPlaying || performance.now() - lastSeekAtMs < SEEK_LATENCY_MS) return;
      const { capture } = inputs;
      if (isOutsideTrimRange(capture, reportedMs)) pendingSeekMs ??= capture.trimStartMs;
      else setPosition(reportedMs);
    },
    close() {
      isClosed = true;
      unsubscribeFromStatus();
      resumeLoop?.();
      return closed;
    },
  };
}
