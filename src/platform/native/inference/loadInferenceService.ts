import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { InferenceService } from '@/services/InferenceService';
import type { ModelName } from '@/vision/models';

import { createNativeInferenceService } from './createNativeInferenceService';

const MODEL_ASSET_IDS: Record<ModelName, number> = {
  'face-detection': require('../../../../assets/models/face-detection.tflite'),
  'face-landmarks': require('../../../../assets/models/face-landmarks.tflite'),
  'person-segmentation': require('../../../../assets/models/person-segmentation.tflite'),
};

/** fast-tflite cannot open a resource of an Android release build; expo-asset copies it to a file. */
async function resolveModelUri(modelName: ModelName): Promise<string> {
  const { localUri } = await Asset.fromModule(MODEL_ASSET_IDS[modelName]).downloadAsync();
  if (!localUri) throw new Error(`The asset of modelName (${modelName}) has no localUri`);
  return localUri;
}

export function loadInferenceService(): InferenceService {
  return createNativeInferenceService({
    worklets: { createWorkletRuntime, runOnRuntimeAsync },
    loadTensorflowModel,
    resolveModelUri,
  });
}
