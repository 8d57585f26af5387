import type { VisionInput } from '@/domain/vision';
import { MODEL_INPUTS, type ModelCall, type ModelName, type ModelTask } from '@/vision/models';

import canonicalFace from '../../../assets/models/canonical-face.json';

export const INPUT_DIMENSION_PX = 192;
const FACE_SIZE_PX = 32;
const ANCHOR_STRIDE_PX = 4;
const ANCHOR_GRID_DIMENSION = 48;
const CANONICAL_FACE_HEIGHT_CM = 17.7;

export type Point = [x: number, y: number];

/** A black picture in which each face is a white square. */
export function createFaceInput(
  faceCenters: Point[],
  timeMs: number,
  needsPersonMask = false,
): VisionInput {
  const pixels = new Uint8Array(INPUT_DIMENSION_PX ** 2 * 4);
  for (const [x, y] of faceCenters) {
    for (let row = y - FACE_SIZE_PX / 2; row < y + FACE_SIZE_PX / 2; row++) {
      const start = (row * INPUT_DIMENSION_PX + x - FACE_SIZE_PX / 2) * 4;
      pixels.fill(255, start, start + FACE_SIZE_PX * 4);
    }
  }
  return { pixels, width: INPUT_DIMENSION_PX, height: INPUT_DIMENSION_PX, timeMs, needsPersonMask };
}

/** The landmarks of the neutral face, with z toward the viewer. */
export function createNeutralLandmarks(center: Point, heightPx: number): Float32Array<ArrayBuffer> {
  return Float32Array.from(
    canonicalFace.points,
    (value, index) => (value * heightPx) / CANONICAL_FACE_HEIGHT_CM + (center[index % 3] ?? 0),
  );
}

function isWhite({ modelName, tensor }: ModelCall, x: number, y: number): boolean {
  return tensor[(y * MODEL_INPUTS[modelName].dimensionPx + x) * 3] > 0.5;
}

/** Responds at each anchor around which a whole square is white. */
function detectSquares(call: ModelCall): Float32Array<ArrayBuffer>[] {
  const reach = FACE_SIZE_PX / 2 - ANCHOR_STRIDE_PX;
  const logits = Float32Array.from({ length: ANCHOR_GRID_DIMENSION ** 2 }, (_, anchor) => {
    const x = ((anchor % ANCHOR_GRID_DIMENSION) + 0.5) * ANCHOR_STRIDE_PX;
    const y = (Math.floor(anchor / ANCHOR_GRID_DIMENSION) + 0.5) * ANCHOR_STRIDE_PX;
    return [-reach, 0, reach].every((offset) => isWhite(call, x + offset, y + offset)) ? 5 : -5;
  });
  const boxes = new Float32Array(logits.length * 16);
  logits.forEach((_, anchor) =>
    boxes.set([0, 0, FACE_SIZE_PX, FACE_SIZE_PX, -5, 0, 5], anchor * 16),
  );
  return [boxes, logits];
}

/** Fits the neutral face to the square under the centre of the crop. */
function fitLandmarks(call: ModelCall): Float32Array<ArrayBuffer>[] {
  const middle = MODEL_INPUTS[call.modelName].dimensionPx / 2;
  const measureRun = (stepX: number, stepY: number) => {
    let length = 0;
    while (length < middle && isWhite(call, middle + stepX * length, middle + stepY * length))
      length++;
    return length;
  };
  const [left, right, up, down] = [
    measureRun(-1, 0),
    measureRun(1, 0),
    measureRun(0, -1),
    measureRun(0, 1),
  ];
  const center: Point = [middle + (right - left) / 2, middle + (down - up) / 2];
  const landmarks = createNeutralLandmarks(center, up + down);
  const values = landmarks.map((value, index) => (index % 3 === 2 ? -value : value));
  return [values, Float32Array.of(up > 0 ? 5 : -5)];
}

function segmentWhite({ tensor }: ModelCall): Float32Array<ArrayBuffer>[] {
  return [tensor.filter((_, index) => index % 3 === 0)];
}

const FAKE_MODELS = {
  'face-detection': detectSquares,
  'face-landmarks': fitLandmarks,
  'person-segmentation': segmentWhite,
};

/** Models for pictures from `createFaceInput`, with the tensor layouts of the real ones. */
export function createFakeModels() {
  const calledModels: ModelName[] = [];

  function runModel(call: ModelCall): Float32Array<ArrayBuffer>[] {
    calledModels.push(call.modelName);
    return FAKE_MODELS[call.modelName](call);
  }

  function runTask<Result>(task: ModelTask<Result>): Result {
    let step = task.next();
    while (!step.done) step = task.next(runModel(step.value));
    return step.value;
  }

  return { calledModels, runModel, runTask };
}
