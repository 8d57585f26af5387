import { getErrorMessage } from '@/domain/errors';
import { createTaskQueue } from '@/domain/taskQueue';
import { createFrameAnalyzer } from '@/vision/createFrameAnalyzer';

import { createLiteRtRunner, type ModelRunner } from './createLiteRtRunner';
import type { WorkerRequest, WorkerResponse } from './workerProtocol';

const enqueueTask = createTaskQueue();
const analyzer = createFrameAnalyzer();
let runModel: ModelRunner | undefined;

async function handleRequest(request: WorkerRequest): Promise<void> {
  const { sessionId } = request;
  if (request.type === 'close') return analyzer.closeSession(sessionId);
  try {
    runModel ??= await createLiteRtRunner(request.assetBaseUrl);
    const task = analyzer.analyzeFrame(sessionId, request.input);
    let step = task.next();
    while (!step.done) step = task.next(await runModel(step.value));
    postMessage({ sessionId, result: step.value } satisfies WorkerResponse);
  } catch (error) {
    postMessage({ sessionId, errorMessage: getErrorMessage(error) } satisfies WorkerResponse);
  }
}

addEventListener('message', ({ data: request }: MessageEvent<WorkerRequest>) => {
  void enqueueTask(() => handleRequest(request));
});
