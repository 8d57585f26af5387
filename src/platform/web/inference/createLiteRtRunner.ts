import { loadAndCompile, loadLiteRt, Tensor, type CompiledModel } from '@litertjs/core';

import type { ModelCall, ModelName } from '@/vision/models';

export type ModelRunner = (call: ModelCall) => Promise<Float32Array[]>;

/** Loads LiteRT from `assetBaseUrl`. The runner loads each model from there on its first call. */
export async function createLiteRtRunner(assetBaseUrl: string): Promise<ModelRunner> {
  // LiteRT passes this global to Emscripten, which would look for its .wasm file beside the worker
  // script and log LiteRT's informational messages as errors.
  Object.assign(globalThis, {
    Module: { locateFile: (fileName: string) => assetBaseUrl + fileName, printErr: console.debug },
  });
  await loadLiteRt(assetBaseUrl);
  const models: Partial<Record<ModelName, CompiledModel>> = {};

  return async ({ modelName, tensor }) => {
    const modelUrl = `${assetBaseUrl}${modelName}.tflite`;
    const model = (models[modelName] ??= await loadAndCompile(modelUrl, { accelerator: 'wasm' }));
    const input = new Tensor(tensor, model.getInputDetails()[0].shape);
    const outputs = await model.run(input).finally(() => input.delete());
    return outputs.map((output) => {
      const values = output.toTypedArray() as Float32Array;
      output.delete();
      return values;
    });
  };
}
