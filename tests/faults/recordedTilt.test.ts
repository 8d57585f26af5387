import { expect, test, vi } from 'vitest';

import { FULL_FRAMING } from '@/domain/geometry';
import { createSessionOptions } from '@/export/captureRendering';
import { captureEdited } from '@/features/captures/captureEditsSlice';
import { selectExportPolicy } from '@/features/entitlement/selectExportPolicy';
import { exportRequested } from '@/features/exportQueue/exportQueueSlice';
import { createCapturePlayer } from '@/features/review/player/createCapturePlayer';
import { createRenderEngine } from '@/rendering/engine/createRenderEngine';
import type { ExecuteCommand } from '@/rendering/engine/engineTypes';
import { runCommand } from '@/rendering/engine/runCommand';
import { createRenderCore } from '@/rendering/service/createRenderCore';
import { DEFAULT_SESSION_OPTIONS } from '@/services/RenderService';

import { setUpFaultTests } from './support/setUpFaultTests';
import { createTestServices } from '../support/createTestServices';
import { launchTestCamera } from '../support/launchTestCamera';
import { loadCpuSkia } from '../support/loadCpuSkia';
import { createCpuHost, createFrameParameters } from '../support/rendering/createCpuHost';
import {
  createPicture,
  measureDifference,
  paintBall,
  type TestPicture,
} from '../support/rendering/testPictures';

vi.mock('@/rendering/graphics/drawProgram', async (importOriginal) =>
  (await import('../support/rendering/limitPassSizes')).limitPassSizes(importOriginal),
);

const SIZE = { width: 16, height: 16 };
const SOURCE_FRAME = createPicture(SIZE, paintBall);
const ANIMATION_START_MS = 7000;

const skia = await loadCpuSkia();

setUpFaultTests();

/** Bypasses the capture record, the export code and the render session. */
function renderExpectedFrame(sourceTimeMs: number, rollDegrees: number): TestPicture {
  const { commands } = createRenderEngine(createCpuHost(skia), 0);
  const timeMs = ANIMATION_START_MS + sourceTimeMs;
  const parameters = createFrameParameters({}, { timeMs, tilt: { pitchDegrees: 0, rollDegrees } });
  commands.openStream(1, DEFAULT_SESSION_OPTIONS);
  commands.setFrame(1, SOURCE_FRAME, { ...FULL_FRAMING, isMirrored: true });
  return commands.renderVideoFrame(1, parameters, SIZE) as TestPicture;
}

/** Sessions render on CPU Skia, and every frame of a clip is `SOURCE_FRAME`. */
async function launchWithRenderer() {
  const host = createCpuHost(skia);
  const { commands } = createRenderEngine(host, 0);
  const executeCommand = (async (name, ...commandArguments) =>
    runCommand(commands, name, commandArguments)) as ExecuteCommand;
  const analyzeFrame = async () => ({ faces: [], personMask: null, isPersonDetected: false });
  const core = createRenderCore(executeCommand, {
    openSession: () => ({ analyzeFrame, close() {} }),
  });

  const services = createTestServices();
  const { media, purchases, render } = services;
  const { getSnapshot } = render.preview;
  render.preview.getSnapshot = async () => ({
    ...(await getSnapshot()),
    timeMs: ANIMATION_START_MS,
  });
  render.openSession = core.service.openSession;
  media.videoInfo = { ...media.videoInfo, ...SIZE };
  media.openVideoReader = async ({ cropRect }) => ({
    cropRect,
    readFrame: async () => SOURCE_FRAME,
    async close() {},
  });
  purchases.addOwnedPurchase('lifetime');
  const app = await launchTestCamera({ mode: 'video', aspectRatio: '1:1' }, services);

  /** Returns what a paused Review shows at `sourceTimeMs`. */
  async function renderReviewFrame(sourceTimeMs: number) {
    const [capture] = await app.getStoredCaptures();
    const policy = selectExportPolicy(app.store.getState());
    const player = createCapturePlayer({
      source: {
        readCurrentFrame: async () => ({
          frame: SOURCE_FRAME,
          cropRect: capture.cropRect,
          sourceTimeMs,
        }),
        setPlaybackState() {},
        seekPlayer() {},
        async close() {},
      },
      session: render.openSession(createSessionOptions(capture)),
      initialInputs: { capture, policy, isPlaying: false, isVisible: true, showsOriginal: false },
      onPosition() {},
      onError() {},
    });
    core.attachView(player.output, { viewId: 1, ...SIZE, tileEffect: null });
    await vi.advanceTimersByTimeAsync(1000);
    void player.close();
    return host.presentations.splice(0).at(-1)!.picture;
  }
  return { ...app, renderReviewFrame };
}

test('the export, Review and the thumbnail have the pixels of the recorded time and tilt', async () => {
  vi.stubGlobal('requestAnimationFrame', (callback: () => void) => setTimeout(callback, 100));
  const { store, services, holdShutter, getStoredCaptures, renderReviewFrame } =
    await launchWithRenderer();
  // Samples this far apart pass the low-pass filter unchanged.
  setTimeout(() => services.motion.emitGravity({ x: 1, y: -1, z: 0 }), 1000);
  setTimeout(() => services.motion.emitGravity({ x: -1, y: -1, z: 0 }), 2000);
  await holdShutter(2200);

  const [{ id: captureId }] = await getStoredCaptures();
  store.dispatch(captureEdited({ captureId, edits: { trimStartMs: 1000, speed: 2 } }));
  store.dispatch(exportRequested({ captureId, target: 'library' }));
  await vi.advanceTimersByTimeAsync(1000);
  const [{ thumbUri }] = await getStoredCaptures();
  const [{ frames }] = services.media.writtenVideos;
  const thumbnail = { ...SIZE, payload: services.files.contents.get(thumbUri!) };

  for (const { sourceTimeMs, rollDegrees, ...outputs } of [
    { sourceTimeMs: 1000, rollDegrees: 45, export: frames[0].frame, thumbnail },
    { sourceTimeMs: 2000, rollDegrees: -45, export: frames[15].frame },
  ]) {
    const expected = renderExpectedFrame(sourceTimeMs, rollDegrees);
    expect(measureDifference(expected, renderExpectedFrame(sourceTimeMs, 0))).toBeGreaterThan(5);
    const review = await renderReviewFrame(sourceTimeMs);
    for (const [name, output] of Object.entries({ ...outputs, review })) {
      const difference = measureDifference(output as TestPicture, expected);
      expect.soft(difference, `${name} at ${sourceTimeMs} ms`).toBeLessThan(0.1);
    }
  }
});
