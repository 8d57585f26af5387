import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import type { EffectSettings } from '@/domain/effects';
import { FULL_FRAMING } from '@/domain/geometry';
import type { VisionInput, VisionResult } from '@/domain/vision';

import { createRenderCore } from './createRenderCore';
import {
  createFrameParameters,
  SESSION_OPTIONS,
} from '../../../tests/support/rendering/createCpuHost';
import type { ExecuteCommand } from '../engine/engineTypes';

const SIZE = { width: 2, height: 2 };
const FRAME = { ...SIZE, payload: null };
const REPORT = { isPersonMissing: false, needsRedraw: false };
const RESULT: VisionResult = { faces: [], personMask: null, isPersonDetected: false };

function createRequest(effect: Partial<EffectSettings> = {}) {
  return { ...createFrameParameters(effect), frame: FRAME, framing: FULL_FRAMING };
}

function createFixture() {
  const executeCommand = vi.fn(async (name: string, ..._: unknown[]) =>
    name === 'presentFrame' ? REPORT : {},
  );
  const analyzeFrame = vi.fn(async (_: VisionInput) => RESULT);
  const core = createRenderCore(executeCommand as ExecuteCommand, {
    openSession: () => ({ analyzeFrame, close: vi.fn() }),
  });
  const listCalls = (name: string) => executeCommand.mock.calls.filter((call) => call[0] === name);
  async function reportPreviewFrame(needsPersonMask: boolean) {
    const visionInput = { ...SIZE, pixels: new Uint8Array(16), timeMs: 0, needsPersonMask };
    core.handlePreviewReport({ ...REPORT, visionInput });
    await vi.runAllTimersAsync();
  }
  const session = core.service.openSession(SESSION_OPTIONS);
  return { core, session, executeCommand, analyzeFrame, listCalls, reportPreviewFrame };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('session', () => {
  test('runs calls in order, and uploads and infers one frame once', async () => {
    const { session, executeCommand } = createFixture();
    await Promise.all([
      session.renderVideoFrame(createRequest(), SIZE),
      session.encodeImage(createRequest(), SIZE, 'png'),
      session.close(),
      session.close(),
    ]);
    expect(executeCommand.mock.calls.map(([name]) => name)).toEqual([
      'openStream',
      'setFrame',
      'readVisionPicture',
      'setVisionResult',
      'renderVideoFrame',
      'encodeImage',
      'closeStream',
    ]);
  });

  test('infers a prefetched frame during the rendering of the frame before it', async () => {
    const { session, analyzeFrame, listCalls } = createFixture();
    const nextInference = Promise.withResolvers<VisionResult>();
    const nextResult = { ...RESULT, isPersonDetected: true };
    analyzeFrame.mockResolvedValueOnce(RESULT).mockReturnValueOnce(nextInference.promise);
    const nextRequest = { ...createRequest(), frame: { ...FRAME } };

    await session.prefetchFrame(createRequest());
    await session.prefetchFrame(nextRequest);
    await session.renderVideoFrame(createRequest(), SIZE);
    expect(analyzeFrame).toHaveBeenCalledTimes(2);

    nextInference.resolve(nextResult);
    await session.prefetchFrame(nextRequest);
    await session.renderVideoFrame(nextRequest, SIZE);
    await session.close();
    expect(listCalls('setVisionResult').map((call) => call[2])).toEqual([RESULT, nextResult]);
    expect(listCalls('setFrame')).toHaveLength(2);
    expect(listCalls('closeStream')).toHaveLength(listCalls('openStream').length);
  });

  test('without a visible effect, runs a model only for background-only tiles', async () => {
    const { session, analyzeFrame } = createFixture();
    const maskedRequest = createRequest({ intensity: 0, backgroundOnly: true });
    await session.encodeImage(maskedRequest, SIZE, 'png');
    await session.presentFrame(createRequest({ intensity: 0 }));
    expect(analyzeFrame).not.toHaveBeenCalled();
    await session.presentFrame(maskedRequest);
    await vi.runAllTimersAsync();
    expect(analyzeFrame).toHaveBeenCalledOnce();
  });

  test('presents before inference, and again for the result, a new view and a restore', async () => {
    const { core, session, analyzeFrame, listCalls } = createFixture();
    const inference = Promise.withResolvers<VisionResult>();
    analyzeFrame.mockReturnValueOnce(inference.promise);
    await session.presentFrame(createRequest());
    expect(listCalls('presentFrame')).toHaveLength(1);
    expect(session.getStatus().hasFrame).toBe(false);

    inference.resolve(RESULT);
    await vi.runAllTimersAsync();
    core.attachView(session, { viewId: 1, ...SIZE, tileEffect: null });
    await vi.runAllTimersAsync();
    expect(listCalls('presentFrame')).toHaveLength(3);
    expect(session.getStatus().hasFrame).toBe(true);

    core.restoreSessions();
    await vi.runAllTimersAsync();
    expect(listCalls('setFrame')).toHaveLength(2);
  });

  test('redraws an incomplete first frame before it reports hasFrame', async () => {
    const { core, session, executeCommand } = createFixture();
    core.attachView(session, { viewId: 1, ...SIZE, tileEffect: null });
    await vi.runAllTimersAsync();
    await executeCommand.withImplementation(
      async () => ({ ...REPORT, needsRedraw: true }),
      () => session.presentFrame(createRequest({ intensity: 0 })),
    );
    expect(session.getStatus().hasFrame).toBe(false);

    await vi.runAllTimersAsync();
    expect(session.getStatus().hasFrame).toBe(true);
  });

  test('presents a background-only session only after its first mask', async () => {
    const { session, executeCommand } = createFixture();
    await session.presentFrame(createRequest({ backgroundOnly: true }));
    expect(executeCommand.mock.calls.slice(-2).map(([name]) => name)).toEqual([
      'setVisionResult',
      'presentFrame',
    ]);
  });

  test('without the models, exports the whole frame but rejects background-only', async () => {
    const { session, analyzeFrame } = createFixture();
    analyzeFrame.mockRejectedValue(new Error('model missing'));
    await expect(session.encodeImage(createRequest(), SIZE, 'png')).resolves.toBeDefined();
    await expect(
      session.encodeImage(createRequest({ backgroundOnly: true }), SIZE, 'png'),
    ).rejects.toThrow('backgroundOnly needs a person mask: model missing');
  });
});

describe('preview', () => {
  test('keeps tracking faces after the mask model fails', async () => {
    const { core, analyzeFrame, listCalls, reportPreviewFrame } = createFixture();
    analyzeFrame.mockRejectedValueOnce(new Error('model missing'));
    await reportPreviewFrame(true);
    await reportPreviewFrame(true);
    expect(core.service.preview.getStatus().isBackgroundOnlyAvailable).toBe(false);
    expect(analyzeFrame.mock.lastCall?.[0].needsPersonMask).toBe(false);
    expect(listCalls('requestPreviewVisionInput')).toHaveLength(2);
  });

  test('drops a result for the previous camera', async () => {
    const { core, analyzeFrame, listCalls, reportPreviewFrame } = createFixture();
    analyzeFrame.mockImplementationOnce(async () => {
      core.resetPreview();
      return RESULT;
    });
    await reportPreviewFrame(false);
    expect(listCalls('setVisionResult')).toEqual([['setVisionResult', 0, null]]);
  });

  test('notifies only when the status changes', () => {
    const { core } = createFixture();
    const listener = vi.fn();
    core.service.preview.subscribeToStatus(listener);
    for (let index = 0; index < 3; index++) core.handlePreviewError(new Error('context lost'));
    for (let index = 0; index < 3; index++)
      core.handlePreviewReport({ ...REPORT, visionInput: null });
    expect(listener).toHaveBeenCalledTimes(2);
    expect(core.service.preview.getStatus().error).toBeNull();
  });
});
