import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';

import type { InferenceService } from '@/services/InferenceService';
import type { ModelName } from '@/vision/models';

import { createNativeInferenceService } from './createNativeInferenceService';
import faceDetectionAssetId from '../../../../assets/models/face-detection.tflite';
import faceLandmarksAssetId from '../../../../assets/models/face-landmarks.tflite';
import personSegmentationAssetId from '../../../../assets/models/person-segmentation.tflite';

const MODEL_ASSET_IDS: Record<ModelName, number> = {
  'face-detection': faceDetectionAssetId,
  'face-landmarks': faceLandmarksAssetId,
  'person-segmentation': personSegmentationAssetId,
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
