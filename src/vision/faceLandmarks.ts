import type { FaceBox } from './faceDetection';
import { LANDMARK_COUNT, LANDMARKS } from './faceTopology';
import { createModelCall, type TensorSource } from './inputTensor';
import { MODEL_INPUTS, type ModelTask } from './models';

/** x right, y down and z toward the viewer for each landmark, in input pixels. */
export type LandmarkPoints = Float32Array<ArrayBuffer>;

export interface FaceLandmarks {
  points: LandmarkPoints;
  /** Where to look in the next frame. */
  box: FaceBox;
}

/** The model was trained on crops with a margin of 25% on each side of the face. */
const CROP_SCALE = 1.5;
const MIN_PRESENCE_LOGIT = 0;

function computeFaceBox(points: LandmarkPoints): FaceBox {
  'worklet';
  const leftEye = LANDMARKS.leftEyeOuterCorner * 3;
  const rightEye = LANDMARKS.rightEyeOuterCorner * 3;
  const angleRadians = Math.atan2(
    points[rightEye + 1] - points[leftEye + 1],
    points[rightEye] - points[leftEye],
  );
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let index = 0; index < points.length; index += 3) {
    const x = points[index] * cosine + points[index + 1] * sine;
    const y = points[index + 1] * cosine - points[index] * sine;
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return {
    centerX: ((left + right) * cosine - (top + bottom) * sine) / 2,
    centerY: ((left + right) * sine + (top + bottom) * cosine) / 2,
    size: Math.max(right - left, bottom - top),
    angleRadians,
  };
}

/** Fits the landmarks to the face in `box`. Returns null if the model finds no face there. */
export function* locateLandmarks(
  source: TensorSource,
  { centerX, centerY, size, angleRadians }: FaceBox,
): ModelTask<FaceLandmarks | null> {
  'worklet';
  const extent = size * CROP_SCALE;
  const region = { centerX, centerY, width: extent, height: extent, angleRadians };
  const [values, presenceLogits] = yield createModelCall('face-landmarks', source, region);
  if (presenceLogits[0] <= MIN_PRESENCE_LOGIT) return null;

  const { dimensionPx } = MODEL_INPUTS['face-landmarks'];
  const scale = extent / dimensionPx;
  const cosine = Math.cos(angleRadians) * scale;
  const sine = Math.sin(angleRadians) * scale;
  const points = new Float32Array(LANDMARK_COUNT * 3);
  for (let index = 0; index < points.length; index += 3) {
    const x = values[index] - dimensionPx / 2;
    const y = values[index + 1] - dimensionPx / 2;
    points[index] = centerX + x * cosine - y * sine;
    points[index + 1] = centerY + x * sine + y * cosine;
    points[index + 2] = -values[index + 2] * scale;
  }
  return { points, box: computeFaceBox(points) };
}
