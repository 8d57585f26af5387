import type { VisionInput, VisionResult } from '@/domain/vision';
import type { InferenceService } from '@/services/InferenceService';

import type { WorkerRequest, WorkerResponse } from './workerProtocol';

export interface WebInferenceOptions {
  /** Starts `inference.worker.ts` as a classic worker. Called when the first frame arrives. */
  createWorker: () => Worker;
  /** URL of the generated `public/vision/` directory, with a trailing slash. */
  assetBaseUrl: string;
}

interface PendingCall {
  resolve: (result: VisionResult) => void;
  reject: (error: Error) => void;
}

/** Runs the models of all sessions in one worker. The calling thread only transfers buffers. */
export function createWebInferenceService({
  createWorker,
  assetBaseUrl,
}: WebInferenceOptions): InferenceService {
  const pendingCalls = new Map<number, PendingCall>();
  let worker: Worker | null = null;
  let nextSessionId = 0;

  function handleResponse({ data: response }: MessageEvent<WorkerResponse>): void {
    const call = pendingCalls.get(response.sessionId);
    pendingCalls.delete(response.sessionId);
    if ('result' in response) call?.resolve(response.result);
    else call?.reject(new Error(response.errorMessage));
  }

  function handleWorkerError(event: ErrorEvent): void {
    worker?.terminate();
    worker = null;
    const error = new Error(`Inference worker failed: ${event.message ?? 'script not loaded'}`);
    for (const call of pendingCalls.values()) call.reject(error);
    pendingCalls.clear();
  }

  function analyzeFrame(sessionId: number, input: VisionInput): Promise<VisionResult> {
    return new Promise((resolve, reject) => {
      worker ??= Object.assign(createWorker(), {
        onmessage: handleResponse,
        onerror: handleWorkerError,
      });
      const request: WorkerRequest = {
        type: 'analyze',
        sessionId,
        input,
        // Metro may start the worker from a blob: URL, against which no path resolves.
        assetBaseUrl: new URL(assetBaseUrl, location.href).href,
      };
      worker.postMessage(request, [input.pixels.buffer]);
      pendingCalls.set(sessionId, { resolve, reject });
    });
  }

  return {
    openSession() {
      const sessionId = nextSessionId++;
      return {
        analyzeFrame: (input) => analyzeFrame(sessionId, input),
        close: () => worker?.postMessage({ type: 'close', sessionId } satisfies WorkerRequest),
      };
    },
  };
}
