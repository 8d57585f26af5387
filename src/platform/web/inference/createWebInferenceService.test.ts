import { beforeEach, describe, expect, test, vi } from 'vitest';

import type { VisionResult } from '@/domain/vision';

import { createWebInferenceService } from './createWebInferenceService';
import type { WorkerResponse } from './workerProtocol';
import { createFaceInput } from '../../../../tests/support/vision/createFakeModels';

const RESULT: VisionResult = { faces: [], personMask: null, isPersonDetected: false };

function createFixture() {
  const createWorker = vi.fn(
    () => ({ postMessage: vi.fn(), terminate: vi.fn() }) as unknown as Worker,
  );
  const getWorker = (): Worker => createWorker.mock.results.at(-1)?.value;
  const sendResponse = (data: WorkerResponse) =>
    getWorker().onmessage?.(new MessageEvent('message', { data }));
  const service = createWebInferenceService({ createWorker, assetBaseUrl: '/vision/' });
  return { service, createWorker, getWorker, sendResponse };
}

describe('createWebInferenceService', () => {
  beforeEach(() => void vi.stubGlobal('location', new URL('http://localhost/review/1')));

  test('starts the worker at the first frame and transfers the pixels', () => {
    const { service, createWorker, getWorker } = createFixture();
    service.openSession().close();
    expect(createWorker).not.toHaveBeenCalled();

    const input = createFaceInput([], 0);
    void service.openSession().analyzeFrame(input);
    const [request, transferList] = vi.mocked(getWorker().postMessage).mock.calls[0];
    expect(request.assetBaseUrl).toBe('http://localhost/vision/');
    expect(transferList).toContain(input.pixels.buffer);
  });

  test('delivers each response to its own session', async () => {
    const { service, sendResponse } = createFixture();
    const calls = [0, 1].map(() => service.openSession().analyzeFrame(createFaceInput([], 0)));
    sendResponse({ sessionId: 1, result: RESULT });
    sendResponse({ sessionId: 0, errorMessage: 'Failed to load model' });
    await expect(calls[0]).rejects.toThrow('Failed to load model');
    await expect(calls[1]).resolves.toEqual(RESULT);
  });

  test('rejects when the worker fails, and starts another for the next frame', async () => {
    const { service, createWorker, getWorker } = createFixture();
    const session = service.openSession();
    const call = session.analyzeFrame(createFaceInput([], 0));
    getWorker().onerror?.(new Event('error') as ErrorEvent);
    await expect(call).rejects.toThrow('Inference worker failed');
    void session.analyzeFrame(createFaceInput([], 0));
    expect(createWorker).toHaveBeenCalledTimes(2);
  });
});
