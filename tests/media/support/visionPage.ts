// Runs in Chromium, on the production renderer and inference worker.
import { DEFAULT_EFFECT_SETTINGS, type EffectSettings } from '@/domain/effects';
import { FULL_FRAMING, type Size } from '@/domain/geometry';
import type { VisionResult } from '@/domain/vision';
import { createWebRenderService } from '@/platform/web/render/createWebRenderService';
import type { InferenceService } from '@/services/InferenceService';
import {
  DEFAULT_SESSION_OPTIONS,
  type FrameHandle,
  type RenderService,
  type RenderSession,
} from '@/services/RenderService';

import {
  createInferenceService,
  loadCanvasKit,
} from '../../../scripts/browser/page/loadRenderService';

export interface FrameObservation extends Size {
  result: VisionResult;
  /** How much of the source each output pixel keeps, from 0 to 255. */
  matte: Uint8Array;
}

declare global {
  var observeFrame: (png: Uint8Array<ArrayBuffer>, timeMs: number) => Promise<FrameObservation>;
}

/** Together these change almost every pixel. */
const PROBE_LOOK_IDS = ['chrome', 'pearl'];

const inference = createInferenceService();
let lastMaskResult: VisionResult;

const observedInference: InferenceService = {
  openSession() {
    const session = inference.openSession();
    return {
      ...session,
      async analyzeFrame(input) {
        const result = await session.analyzeFrame(input);
        if (input.needsPersonMask) lastMaskResult = result;
        return result;
      },
    };
  },
};

let render: RenderService;
let sessions: RenderSession[] = [];

async function restartSessions(): Promise<void> {
  render ??= createWebRenderService({
    canvasKit: await loadCanvasKit(),
    inference: observedInference,
  });
  await Promise.all(sessions.map((session) => session.close()));
  sessions = [
    render.openSession(DEFAULT_SESSION_OPTIONS),
    render.openSession(DEFAULT_SESSION_OPTIONS),
  ];
}

async function renderPixels(
  frame: FrameHandle,
  timeMs: number,
  changes: Partial<EffectSettings>,
): Promise<Uint8Array> {
  const effect = { ...DEFAULT_EFFECT_SETTINGS, intensity: 100, glowId: null, ...changes };
  const tilt = { pitchDegrees: 0, rollDegrees: 0 };
  const request = { frame, framing: FULL_FRAMING, effect, timeMs, tilt, hasWatermark: false };
  const { payload } = await sessions[Number(effect.backgroundOnly)].renderVideoFrame(
    request,
    frame,
  );
  return (payload as Uint8Array).slice();
}

/** A `timeMs` of 0 starts a new stream. */
globalThis.observeFrame = async (png, timeMs) => {
  if (timeMs === 0) await restartSessions();
  const bitmap = await createImageBitmap(new Blob([png]));
  const { width, height } = bitmap;
  const frame = { width, height, payload: bitmap };
  const source = await renderPixels(frame, timeMs, { intensity: 0 });

  // Solves masked = mix(whole, source, matte) for each pixel by least squares.
  const products = new Float32Array(width * height);
  const squares = new Float32Array(width * height);
  for (const lookId of PROBE_LOOK_IDS) {
    const whole = await renderPixels(frame, timeMs, { lookId });
    const masked = await renderPixels(frame, timeMs, { lookId, backgroundOnly: true });
    whole.forEach((value, index) => {
      products[index >> 2] += (masked[index] - value) * (source[index] - value);
      squares[index >> 2] += (source[index] - value) ** 2;
    });
  }
  const matte = new Uint8ClampedArray(width * height);
  squares.forEach((square, index) => {
    // A pixel that no look changes reveals nothing, and takes its neighbour's value.
    matte[index] = square > 0 ? (255 * products[index]) / square : matte[index - 1];
  });
  return { width, height, result: lastMaskResult, matte: new Uint8Array(matte.buffer) };
};
