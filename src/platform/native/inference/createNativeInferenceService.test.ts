import { describe, expect, test } from 'vitest';

import { createFrameAnalyzer } from '@/vision/createFrameAnalyzer';
import type { ModelName } from '@/vision/models';

import {
  createFaceInput,
  createFakeModels,
} from '../../../../tests/support/vision/createFakeModels';
import { createFakeWorklets } from '../../../../tests/support/worklets/createFakeWorklets';
import { createModuleLoader } from '../../../../tests/support/worklets/createModuleLoader';
import { findClosureFaults } from '../../../../tests/support/worklets/findClosureFaults';
import { markNativeObject } from '../../../../tests/support/worklets/serialization';

const loadModule = createModuleLoader();
const { createNativeInferenceService } = loadModule<
  typeof import('./createNativeInferenceService')
>('@/platform/native/inference/createNativeInferenceService');

function createFixture(unloadableModelNames = new Set<ModelName>()) {
  const { worklets, getCurrentRuntimeName } = createFakeWorklets();
  const { runModel } = createFakeModels();
  const loadedModels: ModelName[] = [];
  const modelRuntimeNames = new Set<string>();

  function createModel(modelName: ModelName) {
    // Like fast-tflite, the model overwrites its output buffers on every call.
    const outputs: Float32Array<ArrayBuffer>[] = [];
    return markNativeObject({
      runSync([input]: ArrayBuffer[]) {
        modelRuntimeNames.add(getCurrentRuntimeName());
        const tensor = new Float32Array<ArrayBuffer>(input);
        return runModel({ modelName, tensor }).map((values, index) => {
          (outputs[index] ??= values).set(values);
          return outputs[index].buffer;
        });
      },
    });
  }

  const service = createNativeInferenceService({
    worklets,
    resolveModelUri: async (modelName) => modelName,
    async loadTensorflowModel(source) {
      const { url: modelName } = source as { url: ModelName };
      if (unloadableModelNames.has(modelName)) throw new Error('Failed to create TFLite model');
      loadedModels.push(modelName);
      return createModel(modelName);
    },
  });
  return { service, loadedModels, modelRuntimeNames };
}

describe('createNativeInferenceService', () => {
  test('computes the results of the shared code on the inference runtime', async () => {
    const { service, modelRuntimeNames } = createFixture();
    const session = service.openSession();
    const analyzer = createFrameAnalyzer();
    for (const [index, x] of [90, 94, 150].entries()) {
      const input = createFaceInput([[x, 96]], index * 50, true);
      const expected = createFakeModels().runTask(analyzer.analyzeFrame(0, input));
      expect(expected.faces).toHaveLength(1);
      expect(await session.analyzeFrame(input)).toEqual(expected);
    }
    expect([...modelRuntimeNames]).toEqual(['inference']);
  });

  test('loads each model once, when a frame first needs it', async () => {
    const { service, loadedModels } = createFixture();
    service.openSession().close();
    expect(loadedModels).toEqual([]);
    await service.openSession().analyzeFrame(createFaceInput([], 0));
    expect(loadedModels).toEqual(['face-detection', 'face-landmarks']);
    await service.openSession().analyzeFrame(createFaceInput([], 0, true));
    expect(loadedModels.slice(2)).toEqual(['person-segmentation']);
  });

  test('still tracks faces when the segmentation model fails to load', async () => {
    const session = createFixture(new Set(['person-segmentation'])).service.openSession();
    await expect(session.analyzeFrame(createFaceInput([], 0, true))).rejects.toThrow('TFLite');
    expect((await session.analyzeFrame(createFaceInput([[96, 96]], 50))).faces).toHaveLength(1);
  });

  test('loads a model again after a failed load', async () => {
    const unloadableModelNames = new Set<ModelName>(['person-segmentation']);
    const { service } = createFixture(unloadableModelNames);
    const input = createFaceInput([[96, 96]], 0, true);
    await expect(service.openSession().analyzeFrame(input)).rejects.toThrow('TFLite');
    unloadableModelNames.clear();
    expect((await service.openSession().analyzeFrame(input)).personMask).not.toBeNull();
  });

  test('captures only worklets and defined values', () => {
    const visionModule = loadModule<Record<string, unknown>>('@/vision/createFrameAnalyzer');
    expect(findClosureFaults(visionModule.createFrameAnalyzer)).toEqual([]);
  });
});
