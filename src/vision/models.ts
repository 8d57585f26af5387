/** The base name of a model's `.tflite` file. */
export type ModelName = 'face-detection' | 'face-landmarks' | 'person-segmentation';

export interface ModelCall {
  modelName: ModelName;
  /** RGB in NHWC order. The buffer is reused by the next call of the same model. */
  tensor: Float32Array<ArrayBuffer>;
}

/**
 * A computation that yields model calls and is resumed with each call's output tensors, which stay
 * valid until the next call. The same code thus runs on LiteRT, which is asynchronous, and on
 * TensorFlow Lite in a worklet, which is synchronous.
 */
export type ModelTask<Result> = Generator<ModelCall, Result, Float32Array[]>;

/** Each model takes a square of `dimensionPx` with channel values from `minimumValue` to 1. */
export const MODEL_INPUTS: Record<ModelName, { dimensionPx: number; minimumValue: number }> = {
  'face-detection': { dimensionPx: 192, minimumValue: -1 },
  'face-landmarks': { dimensionPx: 192, minimumValue: 0 },
  'person-segmentation': { dimensionPx: 256, minimumValue: 0 },
};
