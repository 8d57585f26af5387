import { createCenteredRegion, createModelCall, type TensorSource } from './inputTensor';
import { MODEL_INPUTS, type ModelTask } from './models';

/** A square around a face, in input pixels, turned clockwise to the line through the eyes. */
export interface FaceBox {
  centerX: number;
  centerY: number;
  size: number;
  angleRadians: number;
}

interface Detection extends FaceBox {
  score: number;
}

/** The model predicts one box for each cell of a square grid. */
const ANCHOR_GRID_DIMENSION = 48;
/** Centre, size and six keypoints, of which the first two are the eyes. */
const VALUES_PER_ANCHOR = 16;
/** A probability of 0.5. The landmark model rejects the false positives. */
const MIN_SCORE_LOGIT = 0;
const SAME_FACE_MIN_OVERLAP = 0.5;

/** Whether the boxes share more than half of the smaller one. */
export function isSameFace(first: FaceBox, second: FaceBox): boolean {
  'worklet';
  const smallerSize = Math.min(first.size, second.size);
  const computeOverlap = (distance: number) =>
    Math.max(0, Math.min(1, ((first.size + second.size) / 2 - Math.abs(distance)) / smallerSize));
  const overlap =
    computeOverlap(first.centerX - second.centerX) * computeOverlap(first.centerY - second.centerY);
  return overlap > SAME_FACE_MIN_OVERLAP;
}

/** Weighted non-maximum suppression. Returns one mean box for each face, best score first. */
function mergeDetections(detections: Detection[]): FaceBox[] {
  'worklet';
  const clusters: Detection[][] = [];
  for (const detection of detections.slice().sort((first, second) => second.score - first.score)) {
    const cluster = clusters.find((members) => isSameFace(members[0], detection));
    if (cluster) cluster.push(detection);
    else clusters.push([detection]);
  }
  return clusters.map((members) => {
    const totalScore = members.reduce((sum, member) => sum + member.score, 0);
    const computeMean = (key: keyof FaceBox) =>
      members.reduce((sum, member) => sum + member[key] * member.score, 0) / totalScore;
    return {
      centerX: computeMean('centerX'),
      centerY: computeMean('centerY'),
      size: computeMean('size'),
      angleRadians: computeMean('angleRadians'),
    };
  });
}

/** Finds face candidates in the whole picture, best score first. */
export function* detectFaces(source: TensorSource): ModelTask<FaceBox[]> {
  'worklet';
  const extent = Math.max(source.input.width, source.input.height);
  const region = createCenteredRegion(source.input, { width: extent, height: extent });
  const [values, logits] = yield createModelCall('face-detection', source, region);

  const scale = extent / MODEL_INPUTS['face-detection'].dimensionPx;
  const getAnchorOffset = (cell: number) => ((cell + 0.5) / ANCHOR_GRID_DIMENSION - 0.5) * extent;
  const detections: Detection[] = [];
  for (let anchor = 0; anchor < logits.length; anchor++) {
    if (logits[anchor] <= MIN_SCORE_LOGIT) continue;
    const [x, y, width, height, leftEyeX, leftEyeY, rightEyeX, rightEyeY] = values.subarray(
      anchor * VALUES_PER_ANCHOR,
    );
    const row = Math.floor(anchor / ANCHOR_GRID_DIMENSION);
    detections.push({
      centerX: region.centerX + getAnchorOffset(anchor % ANCHOR_GRID_DIMENSION) + x * scale,
      centerY: region.centerY + getAnchorOffset(row) + y * scale,
      size: Math.max(width, height) * scale,
      angleRadians: Math.atan2(rightEyeY - leftEyeY, rightEyeX - leftEyeX),
      score: 1 / (1 + Math.exp(-logits[anchor])),
    });
  }
  return mergeDetections(detections);
}
