import type { ModelSource, TensorflowModelDelegate, TfliteModel } from 'react-native-fast-tflite';
import type * as Worklets from 'react-native-worklets';

import { createTaskQueue } from '@/domain/taskQueue';
import type { VisionInput, VisionResult } from '@/domain/vision';
import type { InferenceService } from '@/services/InferenceService';
import {
  createFrameAnalyzer,
  listRequiredModels,
  type FrameAnalyzer,
} from '@/vision/createFrameAnalyzer';
import type { ModelName } from '@/vision/models';

type NativeModel = Pick<TfliteModel, 'runSync'>;

export interface NativeInferenceOptions {
  worklets: Pick<typeof Worklets, 'createWorkletRuntime' | 'runOnRuntimeAsync'>;
  loadTensorflowModel: (
    source: ModelSource,
    delegates: TensorflowModelDelegate[],
  ) => Promise<NativeModel>;
  /** Returns the file:// URI of a model that ships with the app. */
  resolveModelUri: (modelName: ModelName) => Promise<string>;
}

declare global {
  /** Exists on the inference runtime only. A worklet's closure is copied on every call. */
  var inferenceState: {
    analyzer: FrameAnalyzer;
    models: Partial<Record<ModelName, NativeModel>>;
  };
}

function installModel(modelName: ModelName, model: NativeModel): void {
  'worklet';
  globalThis.inferenceState ??= { analyzer: createFrameAnalyzer(), models: {} };
  globalThis.inferenceState.models[modelName] = model;
}

function analyzeFrame(sessionId: number, input: VisionInput): VisionResult {
  'worklet';
  const { analyzer, models } = globalThis.inferenceState;
  const task = analyzer.analyzeFrame(sessionId, input);
  let step = task.next();
  while (!step.done) {
    const { modelName, tensor } = step.value;
    const model = models[modelName];
    if (!model) throw new Error(`modelName (${modelName}) is not installed`);
    step = task.next(model.runSync([tensor.buffer]).map((output) => new Float32Array(output)));
  }
  return step.value;
}

function closeSession(sessionId: number): void {
  'worklet';
  globalThis.inferenceState.analyzer.closeSession(sessionId);
}

/** Runs tensor conversion, the models and tracking on a worklet runtime with its own thread. */
export function createNativeInferenceService({
  worklets,
  loadTensorflowModel,
  resolveModelUri,
}: NativeInferenceOptions): InferenceService {
  const modelLoads = new Map<ModelName, Promise<void>>();
  let runtime: Worklets.WorkletRuntime | undefined;
  let nextSessionId = 0;

  function runWorklet<Values extends unknown[], Result>(
    worklet: (...parameters: Values) => Result,
    ...parameters: Values
  ): Promise<Result> {
    runtime ??= worklets.createWorkletRuntime({ name: 'inference' });
    return worklets.runOnRuntimeAsync(runtime, worklet, ...parameters);
  }

  async function loadModel(modelName: ModelName): Promise<void> {
    // No delegate: the models are small, and the GPU is busy with the preview.
    const model = await loadTensorflowModel({ url: await resolveModelUri(modelName) }, []);
    await runWorklet(installModel, modelName, model);
  }

  function loadModelOnce(modelName: ModelName): Promise<void> {
    const modelLoad =
      modelLoads.get(modelName) ??
      loadModel(modelName).catch((error: unknown) => {
        // Android copies the model to the cache, which fails only until storage is freed.
        modelLoads.delete(modelName);
        throw error;
      });
    modelLoads.set(modelName, modelLoad);
    return modelLoad;
  }

  return {
    openSession() {
      const sessionId = nextSessionId++;
      const enqueueTask = createTaskQueue();
      return {
        analyzeFrame: (input) =>
          enqueueTask(async () => {
            await Promise.all(listRequiredModels(input).map(loadModelOnce));
            return runWorklet(analyzeFrame, sessionId, input);
          }),
        close: () => void enqueueTask(() => runtime && runWorklet(closeSession, sessionId)),
      };
    },
  };
}
